import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {eventsWithinADay} from '../../../../rules/scan.js';
import useLiveEvent from '../../hooks/useLiveEvent';
import useNow from '../../hooks/useNow';
import useRefresh from '../../hooks/useRefresh';
import useUser from '../../hooks/useUser';
import {reportCrash} from '../../services/device/crashReports';
import {upgradeUnsentScans} from '../../store/door/unsentScans';
import {
  applyCheckIn,
  doorTags,
  dropOldGuestLists,
  useDoorEventsQuery,
  useGuestListQuery,
} from '../../store/doorApi';
import useSubmitReminders from './useSubmitReminders';

function KeptGuestList({eventId}) {
  useGuestListQuery(eventId);
  return null;
}

function StaffSync({nowMs}) {
  const dispatch = useDispatch();
  const refresh = useRefresh();
  const events = useDoorEventsQuery().currentData?.items ?? [];
  useSubmitReminders();

  useLiveEvent('event:changed', ({eventId}) =>
    refresh('Door', ...doorTags(eventId)),
  );
  useLiveEvent('application:changed', ({eventId}) =>
    refresh(...doorTags(eventId)),
  );
  useLiveEvent('checkin:changed', change => dispatch(applyCheckIn(change)));
  return eventsWithinADay(events, nowMs).map(({id}) => (
    <KeptGuestList key={id} eventId={id} />
  ));
}

/** Keeps the coming day's guest lists on staff phones before they reach the basement, and drops old ones. */
export default function DoorSync() {
  const dispatch = useDispatch();
  const businessId = useUser()?.businessId;
  const nowMs = useNow();
  useEffect(() => {
    upgradeUnsentScans().catch(reportCrash);
  }, []);
  useEffect(() => {
    dispatch(dropOldGuestLists(nowMs, businessId));
  }, [dispatch, businessId, nowMs]);
  return businessId ? <StaffSync nowMs={nowMs} /> : null;
}
