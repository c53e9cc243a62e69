import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Page,
  PagedList,
  SearchCapsule,
  SelectAll,
} from '../../../components';
import useEditMode from '../../../hooks/useEditMode';
import useOnline from '../../../hooks/useOnline';
import {
  useApplicantsInfiniteQuery,
  useHostEventQuery,
} from '../../../store/hostApi';
import {itemsOf} from '../../../store/paging';
import {space} from '../../../theme';
import RefundSheet from '../RefundSheet';
import ApplicantCard from './ApplicantCard';
import ListHead, {countNameOf} from './ListHead';
import OutcomeSheet from './OutcomeSheet';
import useDecisions from './useDecisions';

function BulkButtons({edit, decisions}) {
  const {t} = useTranslation();
  const online = useOnline();
  const count = edit.ticked.length;
  return (
    <View style={styles.buttons}>
      {['reject', 'approve'].map(decision => (
        <Button
          key={decision}
          variant={decision === 'reject' ? 'secondary' : 'primary'}
          title={t(`host.decide.${decision}Ticked`, {count})}
          disabled={!online || !count || edit.loadingAll || decisions.busy}
          onPress={async () => {
            if (await decisions.decideMany(decision, edit.ticked)) edit.stop();
          }}
          style={styles.button}
        />
      ))}
    </View>
  );
}

export default function Applicants({route}) {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const eventQuery = useHostEventQuery(eventId);
  const event = eventQuery.currentData;
  const [filter, setFilter] = useState({status: 'pending_review'});
  const [typed, setTyped] = useState('');
  const q = typed.trim() || undefined;
  const query = useApplicantsInfiniteQuery({eventId, ...filter, q});
  const items = useMemo(() => itemsOf(query.currentData), [query.currentData]);
  const edit = useEditMode(query, items);
  const decisions = useDecisions(eventId);
  const [refundingId, setRefundingId] = useState(null);
  const refunding = items.find(({id}) => id === refundingId);
  const canSelect = filter.status === 'pending_review' && edit.canEdit;
  const emptyWords =
    q || filter.gender ? 'noMatch' : countNameOf(filter.status);

  return (
    <Page
      scroll={false}
      back={!edit.editing}
      title={t('host.event.applicants')}
      subtitle={event?.title}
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
      footer={
        edit.editing && <BulkButtons edit={edit} decisions={decisions} />
      }>
      <PagedList
        query={query}
        skeleton="row"
        onRefresh={eventQuery.refetch}
        header={
          event && (
            <ListHead
              event={event}
              filter={filter}
              onFilter={change => {
                setRefundingId(null);
                setFilter({...filter, ...change});
              }}
              editing={edit.editing}
              decisions={decisions}
            />
          )
        }
        renderItem={({item}) => (
          <ApplicantCard
            applicant={item}
            edit={edit}
            decisions={decisions}
            onRefund={({id}) => setRefundingId(id)}
          />
        )}
        empty={{
          icon: 'people-outline',
          title: t(`host.applicants.${emptyWords}.empty`),
          hint: t(`host.applicants.${emptyWords}.hint`),
        }}
      />
      {refunding && (
        <RefundSheet
          applicant={refunding}
          onClose={() => setRefundingId(null)}
        />
      )}
      {decisions.outcome && (
        <OutcomeSheet
          {...decisions.outcome}
          onClose={decisions.dismissOutcome}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  switch: {paddingHorizontal: 0},
  buttons: {flexDirection: 'row', gap: space.sm},
  button: {flex: 1},
});
