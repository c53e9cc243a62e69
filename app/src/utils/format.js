import {inKorea} from '../../../rules/koreaTime.js';
import {wordsIn} from '../../../rules/wording/index.js';
import i18n from '../locales';
import {serverNow} from '../services/connection/serverClock';

/** The wording that the public pages share, in the app's language. */
export const words = () => wordsIn(i18n.language);

/** 1월 8일 (금) · Fri, Jan 8 */
export const formatDay = when => words().day(when);

/** 1월 8일 금요일 · Friday, Jan 8 */
export const formatDayLong = when => words().dayLong(when);

/** 2027년 1월 8일 · Jan 8, 2027 */
export const formatDate = when => words().date(when);

/** 2027년 1월 · Jan 2027 */
export const formatMonth = when => words().month(when);

/** 금 · Fri */
export const formatWeekday = when => words().weekday(when);

/** 1/8, or 1/8–1/10 */
export const formatDayRange = (from, to = from) =>
  [...new Set([from, to].map(day => inKorea(day).format('M/D')))].join('–');

/** 19:30 */
export const formatTime = when => words().time(when);

/** 1월 8일 (금) 19:30 */
export const formatDayTime = when => words().dayTime(when);

/** 19:30 today, and with its day otherwise. */
export const formatMoment = when =>
  inKorea(when).isSame(inKorea(serverNow()), 'day')
    ? formatTime(when)
    : formatDayTime(when);

/** 금요일 밤 · Fri night, for a start before 06:00; otherwise null. */
export const formatNight = when => words().night(when);

/** Sat 00:30 (Fri night) */
export const formatStart = startsAt => words().start(startsAt);

/** The day and the times from start to end, with the night of a start before 06:00. */
export const formatSchedule = (startsAt, endsAt) =>
  words().schedule(startsAt, endsAt);

/** For list rows: the time today, "yesterday", then the day. */
export function formatRecent(when, now = serverNow()) {
  const then = inKorea(when);
  const today = inKorea(now);
  if (then.isSame(today, 'day')) return formatTime(when);
  if (then.isSame(today.clone().subtract(1, 'day'), 'day'))
    return i18n.t('common.time.yesterday');
  return then.isSame(today, 'year') ? words().dayShort(when) : formatDate(when);
}

/** 30,000 */
export const formatNumber = value => words().number(value);

/** 30,000원 · ₩30,000 */
export const formatWon = amountKrw => words().won(amountKrw);

/** As formatWon, but nothing to pay reads "free". */
export const formatFee = feeKrw => words().fee(feeKrw);

/** All that {feeKrw, doorFeeKrw} come to: 25,000원, 현장 15,000원, or "free" if both are 0. */
export const formatPrice = fees => words().price(fees);

/** 예약금 10,000원 + 현장 15,000원, or null unless both are paid. */
export const formatPriceSplit = fees => words().priceSplit(fees);
