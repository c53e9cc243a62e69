import moment from 'moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea has no daylight saving, so a fixed offset is exact.
const KOREA_OFFSET_MINUTES = 540;

/** An instant (Date, ISO text or epoch milliseconds) as epoch milliseconds. */
export const toMs = instant => new Date(instant).getTime();

/** An instant as a moment that reads in Korea time. */
export const inKorea = instant =>
  moment(toMs(instant)).utcOffset(KOREA_OFFSET_MINUTES);

/** The Korea calendar day of an instant, counted from 1970-01-01. */
export const koreaDayNumber = instant =>
  Math.floor((toMs(instant) + KOREA_OFFSET_MINUTES * MINUTE_MS) / DAY_MS);

export const twoDigits = number => String(number).padStart(2, '0');

// Not toISOString, which takes several times as long.
export function dayOfNumber(dayNumber) {
  const date = new Date(dayNumber * DAY_MS);
  const [month, day] = [date.getUTCMonth() + 1, date.getUTCDate()];
  return `${date.getUTCFullYear()}-${twoDigits(month)}-${twoDigits(day)}`;
}

/** The Korea calendar day of an instant, as YYYY-MM-DD. */
export const koreaDay = instant => dayOfNumber(koreaDayNumber(instant));

/** The instant at which Korean clocks show `time` (HH:mm) on `day`. */
export const koreaInstant = (day, time = '00:00') =>
  new Date(`${day}T${time}:00+09:00`);

export const addDays = (day, count) =>
  koreaDay(toMs(koreaInstant(day)) + count * DAY_MS);

/** Whether text is a YYYY-MM-DD day that exists, from 1900 to 2199. */
export function isDay(text) {
  if (!/^(19|20|21)\d\d-\d\d-\d\d$/.test(text)) {
    return false;
  }
  const start = koreaInstant(text);
  return !Number.isNaN(start.getTime()) && koreaDay(start) === text;
}

/** Whether text is an ISO 8601 instant with its offset. */
export const isInstant = text =>
  /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/.test(text) &&
  isDay(text.slice(0, 10)) &&
  !Number.isNaN(toMs(text));
