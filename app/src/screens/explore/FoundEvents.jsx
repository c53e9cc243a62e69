import {memo, useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {koreaDay} from '../../../../rules/koreaTime.js';
import {Notice, PagedList, Text} from '../../components';
import useNow from '../../hooks/useNow';
import {countsOf, useFoundEventsInfiniteQuery} from '../../store/exploreApi';
import {itemsOf} from '../../store/paging';
import {space} from '../../theme';
import EventTile from '../../components/event/EventTile';
import NothingFound from './NothingFound';
import QuickFilters from './QuickFilters';
import {withHeadings} from './wording';

function Heading({title, total}) {
  const {t} = useTranslation();
  return (
    <View style={styles.heading}>
      <Text variant="section" heading style={styles.title}>
        {title}
      </Text>
      {total !== undefined && (
        <Text variant="caption" tone="muted" aria-live="polite">
          {t('explore.count', {count: total})}
        </Text>
      )}
    </View>
  );
}

const typeOfRow = ({heading}) => (heading ? 'heading' : 'event');

function FoundEvents({filters, near, onChange, onOpen}) {
  const {t, i18n} = useTranslation();
  const today = koreaDay(useNow());
  const found = useFoundEventsInfiniteQuery({...filters, near});
  const counts = countsOf(found.currentData);
  const instead = counts?.searchedInstead;
  const rows = useMemo(
    () => withHeadings(itemsOf(found.currentData), today),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The headings are worded in the language.
    [found.currentData, today, i18n.language],
  );

  const list = useRef(null);
  const searchKey = JSON.stringify([filters, near]);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [searchKey]);

  return (
    <PagedList
      ref={list}
      testID="found-events"
      query={found}
      rows={rows}
      renderItem={({item, index}) =>
        item.heading ? (
          <Heading
            title={item.heading}
            total={index === 0 ? counts?.total : undefined}
          />
        ) : (
          <EventTile event={item} underItsDay={!near} />
        )
      }
      getItemType={typeOfRow}
      gap={10}
      header={
        <>
          <QuickFilters filters={filters} onChange={onChange} onOpen={onOpen} />
          <Notice
            text={
              instead &&
              t('explore.search.instead', {typed: filters.q, instead})
            }
            style={styles.instead}
          />
        </>
      }
      empty={
        <NothingFound
          filters={filters}
          loosenings={counts?.loosenings}
          onChange={onChange}
        />
      }
    />
  );
}

export default memo(FoundEvents);

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  title: {flexGrow: 1, flexShrink: 1},
  instead: {marginHorizontal: space.md, marginBottom: space.sm},
});
