import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Page, PagedList} from '../../../components';
import {
  useHostEventQuery,
  useTakingsInfiniteQuery,
} from '../../../store/hostApi';
import {itemsOf} from '../../../store/paging';
import {space} from '../../../theme';
import ApplicantCard from '../applicants/ApplicantCard';
import useApplicantActions from '../applicants/useApplicantActions';
import useCsvExport, {eventSheet} from '../useCsvExport';
import Totals from './Totals';

function EventTotals({event, totals}) {
  const sheet = useCsvExport(eventSheet(event, 'takings'));
  return <Totals totals={totals} sheet={sheet} style={styles.totals} />;
}

export default function Takings({route}) {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const event = useHostEventQuery(eventId).currentData;
  const query = useTakingsInfiniteQuery(eventId);
  const totals = query.currentData?.pages[0].totals;
  const actions = useApplicantActions(itemsOf(query.currentData));
  const tookMoney = totals?.paymentCount > 0 || totals?.doorKrw > 0;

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
          event && tookMoney && <EventTotals event={event} totals={totals} />
        }
        renderItem={({item}) => (
          <ApplicantCard
            applicant={{...item, message: null, questions: []}}
            actions={actions}
          />
        )}
        empty={{
          icon: 'wallet-outline',
          title: t('host.takings.empty'),
          hint: t('host.takings.emptyHint'),
        }}
      />
      {actions.sheets}
    </Page>
  );
}

const styles = StyleSheet.create({
  totals: {marginHorizontal: space.md, marginVertical: space.ms},
});
