// Readers for what people type. Each gives the clean value, or null.
import {isDay} from './koreaTime.js';
import {foldText} from './text.js';

const twoDigits = number => String(number).padStart(2, '0');

/** 19960305, 1996.3.5, 1996. 3. 5., 1996/03/05 or 1996년 3월 5일, as YYYY-MM-DD. */
export function readDay(typed) {
  const text = foldText(typed);
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text) ??
    /^(\d{4})[년./\-– ]+(\d\d?)[월./\-– ]+(\d\d?)[일생. ]*$/.exec(text);
  const day =
    parts && `${parts[1]}-${twoDigits(parts[2])}-${twoDigits(parts[3])}`;
  return day && isDay(day) ? day : null;
}

const HALF_DAY = /오전|오후|새벽|저녁|밤|am|pm/;

function to24Hours(hour, halfDay) {
  if (!halfDay || hour > 12) {
    return hour;
  }
  // 밤 9시 is in the evening, while 밤 12시 and 밤 1시 are after midnight.
  const isAfternoon =
    halfDay === '밤' ? hour % 12 >= 6 : /오후|저녁|pm/.test(halfDay);
  return (hour % 12) + (isAfternoon ? 12 : 0);
}

/** 19:30, 1930, 19.30, 7:30 pm, 19시 30분 or 오후 7시 반, as HH:mm. */
export function readTime(typed) {
  const text = foldText(typed);
  const digits = text.replace(HALF_DAY, '').replace('반', '30').trim();
  const parts =
    /^(\d\d?)(\d\d)$/.exec(digits) ??
    /^(\d\d?)(?:[:. ]+(\d\d)| ?시 ?(?:(\d\d?) ?분?)?)?$/.exec(digits);
  if (!parts) {
    return null;
  }
  const hour = to24Hours(Number(parts[1]), HALF_DAY.exec(text)?.[0]);
  const minute = Number(parts[2] ?? parts[3] ?? 0);
  return minute < 60 && hour * 60 + minute <= 24 * 60
    ? `${twoDigits(hour % 24)}:${twoDigits(minute)}`
    : null;
}

/** 1200, 1,200 or 1 200, with or without a unit such as 명, % or 년생. */
export function readWholeNumber(typed) {
  const parts =
    /^(\d{1,12}|\d{1,3}(?:[, ]\d{3}){1,3}) ?(?:명|%|년생?|시간)?$/.exec(
      foldText(typed),
    );
  return parts ? Number(parts[1].replace(/\D/g, '')) : null;
}

/** 30000, 30,000원, ₩30,000, 3만원, 3.5만 or 3만 5천원, as whole won. */
export function readWon(typed) {
  const text = foldText(typed).replace(/^(₩|\\|krw) ?| ?(원|won|krw)$/g, '');
  if (/^(무료|free)$/.test(text)) {
    return 0;
  }
  const parts =
    /^(?=\d.*[만천])(?:(\d{1,4}(?:\.\d{1,3})?) ?만)? ?(?:(\d) ?천)? ?(\d{3}|\d,?\d{3})?$/.exec(
      text,
    );
  if (!parts) {
    return /\d$/.test(text) ? readWholeNumber(text) : null;
  }
  const [, tenThousands = 0, thousands = 0, rest = '0'] = parts;
  return (
    Math.round(tenThousands * 10_000) + thousands * 1000 + readWholeNumber(rest)
  );
}
