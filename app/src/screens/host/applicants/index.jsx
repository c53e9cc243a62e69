import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {IN_REVIEW} from '../../../../../rules/application.js';
import {
  Button,
  Page,
  PagedList,
  SearchCapsule,
  SelectAll,
  Text,
} from '../../../components';
import useEditMode from '../../../hooks/useEditMode';
import useIsWide from '../../../hooks/useIsWide';
import useOnline from '../../../hooks/useOnline';
import {
  useApplicantsInfiniteQuery,
  useHostEventQuery,
} from '../../../store/hostApi';
import {itemsOf} from '../../../store/paging';
import {space} from '../../../theme';
import ApplicantCard from './ApplicantCard';
import ApplicantLine, {ApplicantColumns} from './ApplicantLine';
import ListHead, {SEGMENTS, canBeAnswered} from './ListHead';
import SeatsCard from './SeatsCard';
import useApplicantActions from './useApplicantActions';

function BulkButtons({edit, actions}) {
  const {t} = useTranslation();
  const online = useOnline();
  const count = edit.ticked.length;
  return (
    <>
      {edit.hiddenCount > 0 && (
        <Text variant="caption" tone="muted" center>
          {t('host.decide.hiddenTicks', {count: edit.hiddenCount})}
        </Text>
      )}
      <View style={styles.buttons}>
        {['rejectTicked', 'approveTicked'].map(action => (
          <Button
            key={action}
            variant={action === 'rejectTicked' ? 'secondary' : 'primary'}
            title={t(`host.decide.${action}`, {count})}
            disabled={!online || !count || edit.loadingAll || actions.busy}
            onPress={() => actions[action](edit)}
            style={styles.fill}
          />
        ))}
      </View>
    </>
  );
}

export default function Applicants({route}) {
  const {t} = useTranslation();
  const {eventId, status = IN_REVIEW} = route.params;
  const isWide = useIsWide();
  const eventQuery = useHostEventQuery(eventId);
  const event = eventQuery.currentData;
  const [filter, setFilter] = useState({status});
  const [typed, setTyped] = useState('');
  const q = typed.trim() || undefined;
  const query = useApplicantsInfiniteQuery({eventId, ...filter, q});
  const items = useMemo(() => itemsOf(query.currentData), [query.currentData]);
  const edit = useEditMode(query, items);
  const actions = useApplicantActions(items);
  const canSelect = canBeAnswered(filter) && edit.canEdit;
  const emptyWords = q || filter.gender ? 'noMatch' : SEGMENTS[filter.status];
  const Applicant = isWide ? ApplicantLine : ApplicantCard;
  const seats = event && (
    <SeatsCard event={event} actions={actions} whole={isWide} />
  );

  return (
    <Page
      scroll={false}
      back={!edit.editing}
      title={t('host.event.applicants')}
      subtitle={!isWide && event?.title}
      left={edit.editing && <SelectAll edit={edit} />}
      right={
        (edit.editing || canSelect) && (
          <Button
            small
            variant="text"
            title={t(edit.editing ? 'common.done' : 'host.applicants.select')}
            onPress={edit.editing ? edit.stop : edit.start}
            style={styles.switch}
          />
        )
      }
      headerContent={
        <SearchCapsule
          placeholder={t('host.applicants.search')}
          value={typed}
          onChangeText={setTyped}
          onClear={() => setTyped('')}
        />
      }
      footer={edit.editing && <BulkButtons edit={edit} actions={actions} />}>
      <View style={styles.panes}>
        {isWide && (
          <ScrollView
            style={styles.side}
            contentContainerStyle={styles.sideBody}>
            {seats}
          </ScrollView>
        )}
        <View style={styles.fill}>
          <PagedList
            query={query}
            skeleton="row"
            gap={isWide ? 0 : undefined}
            onRefresh={eventQuery.refetch}
            header={
              event && (
                <View style={styles.head}>
                  {!isWide && seats}
                  <ListHead
                    event={event}
                    filter={filter}
                    onFilter={change => setFilter({...filter, ...change})}
                    editing={edit.editing}
                    actions={actions}
                  />
                  {isWide && items.length > 0 && <ApplicantColumns />}
                </View>
              )
            }
            renderItem={({item}) => (
              <Applicant applicant={item} edit={edit} actions={actions} />
            )}
            empty={{
              icon: 'people-outline',
              title: t(`host.applicants.${emptyWords}.empty`),
              hint: t(`host.applicants.${emptyWords}.hint`),
            }}
          />
        </View>
      </View>
      {actions.sheets}
    </Page>
  );
}

const styles = StyleSheet.create({
  switch: {paddingHorizontal: 0},
  buttons: {flexDirection: 'row', gap: space.sm},
  fill: {flex: 1},
  panes: {flex: 1, flexDirection: 'row'},
  side: {flexGrow: 0, width: '27%'},
  sideBody: {
    paddingVertical: space.ms,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  head: {paddingHorizontal: space.md, paddingTop: space.ms, gap: space.sm},
});
