import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {remindersAhead} from '../../../../rules/notifications.js';
import useLiveEvent from '../../hooks/useLiveEvent';
import useObservable from '../../hooks/useObservable';
import PushService from '../../services/PushService';
import {clockOffsetMs, serverNow} from '../../services/serverClock';
import {api} from '../../store/api';
import {
  SOONEST_APPLICATIONS,
  useSoonestApplicationsQuery,
} from '../../store/notificationsApi';
import {trayNote} from './kinds';

// Notifee refuses a time that has passed by the moment it is asked.
const LEAD_MS = 10_000;

function remindersOf({id, event: {title, startsAt}}, offsetMs) {
  const note = trayNote({
    kind: 'reminder',
    targetId: id,
    data: {eventTitle: title, startsAt},
  });
  return remindersAhead(startsAt, serverNow() + LEAD_MS).map(
    ({hoursBefore, atMs}) => ({
      ...note,
      id: `${note.id}:${hoursBefore}`,
      atMs: atMs - offsetMs,
    }),
  );
}

/** Keeps the device's scheduled reminders equal to the person's approved applications. */
export default function useReminders() {
  const {language} = useTranslation().i18n;
  const offsetMs = useObservable(clockOffsetMs);
  const dispatch = useDispatch();
  const applications = useSoonestApplicationsQuery().currentData?.items;

  const refresh = () =>
    dispatch(api.util.invalidateTags([SOONEST_APPLICATIONS]));
  const refreshIfMine = ({eventId}) =>
    applications?.some(each => each.eventId === eventId) && refresh();
  useLiveEvent(
    'notification:new',
    ({kind}) => kind === 'approved' && refresh(),
  );
  useLiveEvent('application:changed', refreshIfMine);
  useLiveEvent('event:changed', refreshIfMine);

  useEffect(() => {
    if (!applications) return;
    PushService.schedule(
      applications
        .filter(({status}) => status === 'approved')
        .flatMap(application => remindersOf(application, offsetMs)),
    );
  }, [applications, offsetMs, language]);
}
