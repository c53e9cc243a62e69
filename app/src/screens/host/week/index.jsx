import {useTranslation} from 'react-i18next';
import {isManager} from '../../../../../rules/staff.js';
import {LastUpdated, Notice, Page, QueryView} from '../../../components';
import UnsentScans from '../../../components/door/UnsentScans';
import useIsWide from '../../../hooks/useIsWide';
import useRefresh from '../../../hooks/useRefresh';
import useUser from '../../../hooks/useUser';
import {useHostDeskQuery} from '../../../store/hostApi';
import DayEvents from './DayEvents';
import DayStrip from './DayStrip';
import DeskBar from './DeskBar';
import DeskLinks from './DeskLinks';
import QueueBanner from './QueueBanner';
import useWeek from './useWeek';
import WeekGrid from './WeekGrid';

export default function Week() {
  const {t} = useTranslation();
  const manages = isManager(useUser());
  const isWide = useIsWide();
  const refresh = useRefresh();
  const desk = useHostDeskQuery().currentData;
  const week = useWeek(desk?.nextStartsAt);

  function reload() {
    refresh('HostEvents');
    return week.query.refetch();
  }

  return (
    <Page
      onRefresh={reload}
      headerContent={
        <DeskBar desk={desk} week={week} manages={manages} isWide={isWide}>
          {!isWide && <DayStrip week={week} />}
        </DeskBar>
      }>
      <UnsentScans explained />
      <LastUpdated query={week.query} />
      {manages && desk?.pendingCount > 0 && <QueueBanner desk={desk} />}
      <QueryView query={week.query} skeleton="row">
        {({hasMore}) => (
          <>
            <Notice text={hasMore && t('host.week.tooMany')} />
            {isWide ? (
              <WeekGrid week={week} />
            ) : (
              <DayEvents week={week} manages={manages} />
            )}
          </>
        )}
      </QueryView>
      {manages && desk && <DeskLinks desk={desk} week={week} isWide={isWide} />}
    </Page>
  );
}
