import {memo, useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {koreaDay} from '../../../../rules/koreaTime.js';
import {PagedList, Text} from '../../components';
import useNow from '../../hooks/useNow';
import {ANSWER_ONLY} from '../../store/api';
import {
  useEventCountsQuery,
  useFoundEventsInfiniteQuery,
} from '../../store/exploreApi';
import {itemsOf} from '../../store/paging';
import EventTile from '../../components/event/EventTile';
import AppliedFilters from './AppliedFilters';
import NothingFound from './NothingFound';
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
          {t('explore.total', {count: total})}
        </Text>
      )}
    </View>
  );
}

const typeOfRow = ({heading, photoIds}) =>
  heading ? 'heading' : `event:${photoIds.length > 0}`;

function FoundEvents({filters, near, onChange}) {
  const {language} = useTranslation().i18n;
  const today = koreaDay(useNow());
  const found = useFoundEventsInfiniteQuery({...filters, near});
  // A position changes the order only, so the counts need none.
  const counts = useEventCountsQuery(filters, ANSWER_ONLY);
  const rows = useMemo(
    () => withHeadings(itemsOf(found.currentData), today),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The headings are worded in the language.
    [found.currentData, today, language],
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
            total={index === 0 ? counts.currentData?.total : undefined}
          />
        ) : (
          <EventTile event={item} />
        )
      }
      getItemType={typeOfRow}
      onRefresh={counts.refetch}
      header={<AppliedFilters filters={filters} onChange={onChange} />}
      empty={
        <NothingFound
          filters={filters}
          loosenings={counts.currentData?.loosenings}
          onChange={onChange}
        />
      }
    />
  );
}

export default memo(FoundEvents);

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
