import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {remindersAhead} from '../../../../rules/notifications.js';
import useObservable from '../../hooks/useObservable';
import PushService from '../../services/notifications/PushService';
import {clockOffsetMs, serverNow} from '../../services/connection/serverClock';
import {useTickets} from '../../store/ticketApi';
import {trayNote} from './kinds';

// Notifee refuses a time that has passed by the moment it is asked.
const LEAD_MS = 10_000;
// With two reminders each, this is within what either phone lets an app schedule.
const MAX_TICKETS = 20;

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
  const tickets = useTickets().currentData;

  useEffect(() => {
    if (!tickets) return;
    PushService.schedule(
      tickets
        .slice(0, MAX_TICKETS)
        .flatMap(ticket => remindersOf(ticket, offsetMs)),
    );
  }, [tickets, offsetMs, language]);
}
