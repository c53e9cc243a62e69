import {HOUR_MS, toMs} from '../../../../rules/koreaTime.js';
import {REMINDER_HOURS} from '../../../../rules/notifications.js';
import useLocalReminders from '../../services/notifications/useLocalReminders';
import {useTickets} from '../../store/ticketApi';

const remindersOf = ({id, event: {title, startsAt}}) =>
  REMINDER_HOURS.map(hoursBefore => ({
    targetId: id,
    key: hoursBefore,
    at: toMs(startsAt) - hoursBefore * HOUR_MS,
    data: {eventTitle: title, startsAt},
  }));

/** Keeps the device's scheduled reminders equal to the person's approved applications. */
export default function useReminders() {
  useLocalReminders('reminder', useTickets().currentData?.flatMap(remindersOf));
}
