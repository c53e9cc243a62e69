import {
  awaitsAnswer,
  hasTicket,
  isOnWaitingList,
} from '../../../../rules/application.js';
import {HOUR_MS, toMs} from '../../../../rules/koreaTime.js';
import {NOTIFICATION_KINDS} from '../../../../rules/notificationKinds.js';
import {REMINDER_HOURS} from '../../../../rules/notifications.js';
import {clockOffsetMs, serverNow} from '../connection/serverClock';
import PushService from './PushService';
import {trayNote} from './wording';

// Notifee refuses a time that has passed by the moment it is asked.
const LEAD_MS = 10_000;

/**
 * Makes `reminders` all that the device has scheduled of their kind. Each is
 * `{targetId, at, data, key?}`, with `at` on the server's clock.
 */
export const scheduleReminders = (kind, reminders) =>
  PushService.schedule(
    kind,
    reminders
      .filter(({at}) => toMs(at) > serverNow() + LEAD_MS)
      .sort((a, b) => toMs(a.at) - toMs(b.at))
      .slice(0, NOTIFICATION_KINDS[kind].deviceSlots)
      .map(({targetId, at, data, key = toMs(at)}) => {
        const note = trayNote({kind, targetId, data});
        const atMs = toMs(at) - clockOffsetMs.get();
        return {...note, id: `${note.id}:${key}`, atMs};
      }),
  );

const beforeStart = ({id, event: {title, startsAt}}) =>
  REMINDER_HOURS.map(hoursBefore => ({
    targetId: id,
    key: hoursBefore,
    at: toMs(startsAt) - hoursBefore * HOUR_MS,
    data: {eventTitle: title, startsAt},
  }));

// A closed app may hear of no answer, so the device says when there is sure to be one.
const whenAnswered = ({id, answerDueAt, event}) => ({
  targetId: id,
  at: answerDueAt,
  data: {eventTitle: event.title},
});

const isWithHost = each => awaitsAnswer(each) && !isOnWaitingList(each);

/** The reminders, by kind, that a person's upcoming applications call for. */
export const remindersOf = applications => ({
  reminder: applications.filter(hasTicket).flatMap(beforeStart),
  answer_due: applications.filter(isWithHost).map(whenAnswered),
  wait_ends: applications.filter(isOnWaitingList).map(whenAnswered),
});
