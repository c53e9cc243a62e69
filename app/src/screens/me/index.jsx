import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {LastUpdated, Page, QueryView} from '../../components';
import {useMeQuery} from '../../store/api';
import BlockedPerson from '../../components/safety/BlockedPerson';
import FiledReport from '../../components/safety/FiledReport';
import PaymentLine from './PaymentLine';
import Profile from './Profile';
import Recent from './Recent';
import SettingRows from './SettingRows';

// The tab stays mounted, and payments made meanwhile must show on return.
function useRefetchOnReturn(refetch) {
  const visited = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (visited.current) refetch();
      visited.current = true;
    }, [refetch]),
  );
}

export default function Me() {
  const {t} = useTranslation();
  const query = useMeQuery();
  useRefetchOnReturn(query.refetch);
  return (
    <Page headerContent={<Profile />} onRefresh={query.refetch}>
      <LastUpdated query={query} />
      <QueryView query={query} skeleton="row">
        {({payments, blocks, reports}) => (
          <>
            <Recent
              title={t('me.payments.title')}
              emptyText={t('me.payments.empty')}
              items={payments}
              Item={PaymentLine}
              screen="Payments"
            />
            <Recent
              title={t('safety.blocks.title')}
              emptyText={t('safety.blocks.empty')}
              items={blocks}
              Item={BlockedPerson}
              screen="Blocks"
            />
            <Recent
              title={t('safety.reports.title')}
              emptyText={t('safety.reports.empty')}
              items={reports}
              Item={FiledReport}
              screen="Reports"
            />
          </>
        )}
      </QueryView>
      <SettingRows />
    </Page>
  );
}
