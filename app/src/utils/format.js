import {nightLabelDay} from '../../../rules/finding.js';
import {inKorea} from '../../../rules/koreaTime.js';
import i18n from '../locales';
import {serverNow} from '../services/connection/serverClock';

// `when` is an instant or a YYYY-MM-DD day, whose UTC midnight falls on the same day in Korea.
function wordDay(pattern, when) {
  const day = inKorea(when);
  const name = (list, index) => i18n.t(`common.time.${list}`).split(' ')[index];
  return i18n.t(`common.time.${pattern}`, {
    year: day.year(),
    month: name('months', day.month()),
    date: day.date(),
    weekday: name('weekdays', day.day()),
    weekdayLong: name('weekdaysLong', day.day()),
  });
}

/** 1월 8일 (금) · Fri, Jan 8 */
export const formatDay = when => wordDay('day', when);

/** 1월 8일 금요일 · Friday, Jan 8 */
export const formatDayLong = when => wordDay('dayLong', when);

/** 2027년 1월 8일 · Jan 8, 2027 */
export const formatDate = when => wordDay('date', when);

/** 2027년 1월 · Jan 2027 */
export const formatMonth = when => wordDay('month', when);

/** 금 · Fri */
const formatWeekday = when => wordDay('weekday', when);

/** 1/8, or 1/8–1/10 */
export const formatDayRange = (from, to = from) =>
  [...new Set([from, to].map(day => inKorea(day).format('M/D')))].join('–');

/** 19:30 */
export const formatTime = when => inKorea(when).format('HH:mm');

/** 19:30–22:00 */
export const formatTimeRange = (from, to) =>
  `${formatTime(from)}–${formatTime(to)}`;

/** 1월 8일 (금) 19:30 */
export const formatDayTime = when => `${formatDay(when)} ${formatTime(when)}`;

/** 19:30 today, and with its day otherwise. */
export const formatMoment = when =>
  inKorea(when).isSame(inKorea(serverNow()), 'day')
    ? formatTime(when)
    : formatDayTime(when);

/** 금요일 밤 · Fri night, for a start before 06:00; otherwise null. */
export function formatNight(when) {
  const day = nightLabelDay(when);
  return day && wordDay('night', day);
}

function withNight(text, startsAt) {
  const night = formatNight(startsAt);
  return night ? `${text} (${night})` : text;
}

/** Sat 00:30 (Fri night) */
export const formatStart = startsAt =>
  withNight(`${formatWeekday(startsAt)} ${formatTime(startsAt)}`, startsAt);

/** 1월 8일 (금) 19:30–22:00, with the night after a start before 06:00. */
export const formatSchedule = (startsAt, endsAt) =>
  withNight(
    `${formatDay(startsAt)} ${formatTimeRange(startsAt, endsAt)}`,
    startsAt,
  );

/** For list rows: the time today, "yesterday", then the day. */
export function formatRecent(when, now = serverNow()) {
  const then = inKorea(when);
  const today = inKorea(now);
  if (then.isSame(today, 'day')) return formatTime(when);
  if (then.isSame(today.clone().subtract(1, 'day'), 'day'))
    return i18n.t('common.time.yesterday');
  return wordDay(then.isSame(today, 'year') ? 'dayShort' : 'date', when);
}

/** 30,000 */
export const formatNumber = value =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

/** 30,000원 · ₩30,000 */
export const formatWon = amountKrw =>
  (amountKrw < 0 ? '-' : '') +
  i18n.t('common.won', {amount: formatNumber(Math.abs(amountKrw))});

/** As formatWon, but nothing to pay reads "free". */
export const formatFee = feeKrw =>
  feeKrw ? formatWon(feeKrw) : i18n.t('common.free');
