import {
  addDays,
  HOUR_MS,
  inKorea,
  koreaDay,
  koreaInstant,
  toMs,
} from './koreaTime.js';

export const MAX_SEARCH_LENGTH = 100;
export const MAX_SEARCH_WORDS = 8;

const NIGHT_ENDS_HOUR = 6;

/** The day whose night an instant belongs to: the day before, until 06:00. */
const nightOf = instant => koreaDay(toMs(instant) - NIGHT_ENDS_HOUR * HOUR_MS);

/** For a start before 06:00, the day to name in "Sat 00:30 (Fri night)". Otherwise null. */
export const nightLabelDay = startsAt =>
  nightOf(startsAt) === koreaDay(startsAt) ? null : nightOf(startsAt);

/** The next 06:00. Tonight's events start before it. */
export const tonightEndsAt = now =>
  koreaInstant(addDays(nightOf(now), 1), `0${NIGHT_ENDS_HOUR}:00`);

export const DATE_PRESETS = ['tonight', 'tomorrow', 'weekend', 'week', 'month'];

/** The query parameters that a preset stands for right now. */
export function presetFilter(preset, now) {
  if (preset === 'tonight') {
    return {when: 'tonight'};
  }
  const daysToSunday = 7 - inKorea(now).isoWeekday();
  const [first, last] = {
    tomorrow: [1, 1],
    weekend: [Math.max(daysToSunday - 1, 0), daysToSunday],
    week: [0, 6],
    month: [0, 29],
  }[preset];
  const today = koreaDay(now);
  return {dateFrom: addDays(today, first), dateTo: addDays(today, last)};
}
