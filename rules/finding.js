import {
  addDays,
  dayOfNumber,
  HOUR_MS,
  koreaDay,
  koreaDayNumber,
  koreaInstant,
  toMs,
} from './koreaTime.js';

export const MAX_SEARCH_LENGTH = 100;
export const MAX_SEARCH_WORDS = 8;
export const MAX_SAVED_EVENTS = 500;
export const MAX_FOLLOWS = 500;

const NIGHT_ENDS_HOUR = 6;

/** The number of the day whose night an instant belongs to: the day before, until 06:00. */
export const nightNumber = instant =>
  koreaDayNumber(toMs(instant) - NIGHT_ENDS_HOUR * HOUR_MS);

const nightOf = instant => dayOfNumber(nightNumber(instant));

/** For a start before 06:00, the day to name in "Sat 00:30 (Fri night)". Otherwise null. */
export const nightLabelDay = startsAt =>
  nightOf(startsAt) === koreaDay(startsAt) ? null : nightOf(startsAt);

/** The next 06:00. Tonight's events start before it. */
export const tonightEndsAt = now =>
  koreaInstant(addDays(nightOf(now), 1), `0${NIGHT_ENDS_HOUR}:00`);

/** From 1 for Monday to 7, in Korea. Day number 0 was a Thursday. */
export const weekdayOf = instant => ((koreaDayNumber(instant) + 3) % 7) + 1;

const koreaHour = instant => (new Date(instant).getUTCHours() + 9) % 24;

export const TIMES_OF_DAY = ['day', 'evening', 'late'];

export function timeOfHour(hour) {
  if (hour >= NIGHT_ENDS_HOUR && hour < 21) {
    return hour < 17 ? 'day' : 'evening';
  }
  return 'late';
}

export const timeOfDay = startsAt => timeOfHour(koreaHour(startsAt));

/** The limits on price that are offered, and counted. */
export const PRICE_STEPS_KRW = [10_000, 20_000, 30_000, 50_000];

export const DATE_PRESETS = ['tonight', 'tomorrow', 'weekend', 'week', 'month'];

/** The query parameters that a preset stands for right now. */
export function presetFilter(preset, now) {
  if (preset === 'tonight') {
    return {when: 'tonight'};
  }
  const daysToSunday = 7 - weekdayOf(now);
  const [first, last] = {
    tomorrow: [1, 1],
    weekend: [Math.max(daysToSunday - 1, 0), daysToSunday],
    week: [0, 6],
    month: [0, 29],
  }[preset];
  const today = koreaDayNumber(now);
  return {
    dateFrom: dayOfNumber(today + first),
    dateTo: dayOfNumber(today + last),
  };
}
