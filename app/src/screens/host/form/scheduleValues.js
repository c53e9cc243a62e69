// Between an event's four instants and the form's day, typed times and leads.
import {withDeadlines} from '../../../../../rules/event.js';
import {
  MINUTE_MS,
  koreaDay,
  koreaDayNumber,
  koreaInstant,
  toMs,
} from '../../../../../rules/koreaTime.js';
import {DAY_MINUTES, readTimes} from '../../../../../rules/typedTimes.js';
import {formatTime} from '../../../utils/format';

export const UNTIL_END = 'end';

export const BLANK_SCHEDULE = {
  day: '',
  startTime: '',
  endTime: '',
  // With none, the end is the first such time after the start.
  nights: 0,
  // Each deadline is milliseconds before the start, so that it moves with the day.
  applyUntil: 0,
  answerBy: 0,
};

const minuteOf = instant => Math.floor(toMs(instant) / MINUTE_MS);

export const lengthMinutes = ({startsAt, endsAt}) =>
  minuteOf(endsAt) - minuteOf(startsAt);

export function scheduleValues(event) {
  const {startsAt, endsAt, applyUntil, answerBy} = event;
  const lead = deadline => toMs(startsAt) - toMs(deadline);
  const ownLead = applyUntil === answerBy ? 0 : lead(applyUntil);
  return {
    day: koreaDay(startsAt),
    startTime: formatTime(startsAt),
    endTime: formatTime(endsAt),
    nights:
      lengthMinutes(event) < DAY_MINUTES
        ? 0
        : koreaDayNumber(endsAt) - koreaDayNumber(startsAt),
    applyUntil: applyUntil === endsAt ? UNTIL_END : ownLead,
    answerBy: lead(answerBy),
  };
}

export const timesOf = ({startTime, endTime, nights}) =>
  readTimes(startTime, endTime, nights);

/** The four instants, or null until the day and times can be read. `event` is the stored one. */
export function scheduleOf(values, event) {
  const times = timesOf(values);
  if (!values.day || !times) return null;
  // The form shows whole minutes, and dropping an event's seconds would count as moving it.
  const msAt = (minutes, stored) => {
    const minute = minuteOf(koreaInstant(values.day)) + minutes;
    return minuteOf(stored) === minute ? toMs(stored) : minute * MINUTE_MS;
  };
  const startMs = msAt(times.start, event?.startsAt);
  const endMs = msAt(times.end, event?.endsAt);
  const iso = ms => new Date(ms).toISOString();
  return withDeadlines({
    startsAt: iso(startMs),
    endsAt: iso(endMs),
    applyUntil: iso(
      values.applyUntil === UNTIL_END ? endMs : startMs - values.applyUntil,
    ),
    answerBy: iso(startMs - values.answerBy),
  });
}
