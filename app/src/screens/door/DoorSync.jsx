import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {todaysEvent} from '../../../../rules/scan.js';
import useLiveEvent from '../../hooks/useLiveEvent';
import useNow from '../../hooks/useNow';
import useRefresh from '../../hooks/useRefresh';
import useUser from '../../hooks/useUser';
import {
  applyCheckIn,
  dropOldGuestLists,
  guestListTag,
  useDoorEventsQuery,
  useGuestListQuery,
} from '../../store/doorApi';

function StaffSync({nowMs}) {
  const dispatch = useDispatch();
  const refresh = useRefresh();
  const events = useDoorEventsQuery().currentData?.items ?? [];
  const todaysId = todaysEvent(events, nowMs)?.id;
  useGuestListQuery(todaysId, {skip: !todaysId});

  useLiveEvent('event:changed', () => refresh('Door'));
  useLiveEvent('application:changed', ({eventId}) =>
    refresh(guestListTag(eventId)),
  );
  useLiveEvent('checkin:changed', change => dispatch(applyCheckIn(change)));
  return null;
}

/** Keeps today's guest list on staff phones before they reach the basement, and drops old ones. */
export default function DoorSync() {
  const dispatch = useDispatch();
  const isStaff = Boolean(useUser()?.businessId);
  const nowMs = useNow();
  // Someone who is no longer staff keeps none.
  useEffect(() => {
    dispatch(dropOldGuestLists(isStaff ? nowMs : Infinity));
  }, [dispatch, isStaff, nowMs]);
  return isStaff ? <StaffSync nowMs={nowMs} /> : null;
}
