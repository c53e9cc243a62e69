import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Fact,
  Notice,
  Page,
  PagedList,
  Text,
} from '../../components';
import useOnline from '../../hooks/useOnline';
import {useHostEventQuery, useTakingsInfiniteQuery} from '../../store/hostApi';
import {itemsOf} from '../../store/paging';
import {space} from '../../theme';
import {formatWon} from '../../utils/format';
import ApplicantCard from './applicants/ApplicantCard';
import RefundSheet from './RefundSheet';
import useCsvExport from './useCsvExport';

function Totals({event, totals}) {
  const {t} = useTranslation();
  const sheet = useCsvExport(event, 'takings');
  const online = useOnline();
  const line = (name, sign = 1) => (
    <Fact
      label={t(`host.takings.${name}`)}
      value={formatWon(sign * totals[`${name}Krw`])}
      total={name === 'net'}
    />
  );
  return (
    <Card style={styles.totals}>
      {line('charged')}
      {line('refunded', -1)}
      {line('owed', -1)}
      {line('net')}
      <Text variant="caption" tone="muted">
        {t('host.takings.note', {count: totals.paymentCount})}
      </Text>
      <Notice
        tone="warning"
        text={totals.owedKrw > 0 && t('host.takings.owedHint')}
      />
      <Button
        small
        variant="secondary"
        icon="download-outline"
        title={t('host.takings.export')}
        busy={sheet.busy}
        disabled={!online || !event}
        onPress={sheet.run}
      />
    </Card>
  );
}

export default function Takings({route}) {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const event = useHostEventQuery(eventId).currentData;
  const query = useTakingsInfiniteQuery(eventId);
  const totals = query.currentData?.pages[0].totals;
  const [refundingId, setRefundingId] = useState(null);
  const refunding = itemsOf(query.currentData).find(
    ({id}) => id === refundingId,
  );

  return (
    <Page
      back
      scroll={false}
      title={t('host.event.takings')}
      subtitle={event?.title}>
      <PagedList
        query={query}
        skeleton="row"
        header={
          totals?.paymentCount > 0 && <Totals event={event} totals={totals} />
        }
        renderItem={({item}) => (
          <ApplicantCard
            applicant={{...item, message: null}}
            onRefund={({id}) => setRefundingId(id)}
          />
        )}
        empty={{
          icon: 'wallet-outline',
          title: t('host.takings.empty'),
          hint: t('host.takings.emptyHint'),
        }}
      />
      {refunding && (
        <RefundSheet
          applicant={refunding}
          onClose={() => setRefundingId(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  totals: {marginHorizontal: space.md, marginVertical: space.ms},
});
