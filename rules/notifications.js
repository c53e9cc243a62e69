import {id, listOf} from './fields.js';
import {HOUR_MS, toMs} from './koreaTime.js';

export const notificationIds = {...listOf(id, 500), minItems: 1};

export const REMINDER_HOURS = [24, 2];

/** The reminders of a start that are still to come, each with its time. */
export const remindersAhead = (startsAt, now) =>
  REMINDER_HOURS.map(hoursBefore => ({
    hoursBefore,
    atMs: toMs(startsAt) - hoursBefore * HOUR_MS,
  })).filter(({atMs}) => atMs > toMs(now));
