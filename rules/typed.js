// Readers for what people type. Each gives the clean value, or null.
import moment from 'moment';
import {isDay, twoDigits} from './koreaTime.js';
import {foldText} from './text.js';
import {numberIn} from './typedNumbers.js';

// Two digits reach from the oldest guests' births to the furthest day that anyone plans.
const fullYear = year =>
  year >= 100 ? year : year + (year < 40 ? 2000 : 1900);

const APOSTROPHES = /['‘’`′]/g;
const WEEKDAY = /\(\p{L}{1,9}\)|[월화수목금토일]요일/u;
const DAY_FORMS = [
  /^(\d{4} ?|\d\d)(\d\d)(\d\d) ?생?$/,
  /^(\d{4}|\d\d)[년 ]+(\d\d?)[월 ]+(\d\d?)[일생 ]*$/,
];
const ENGLISH_DAYS = ['MMM', 'MMMM'].flatMap(month => [
  `${month} D YYYY`,
  `D ${month} YYYY`,
]);

/** 19960305, 960305, 96.3.5, 1996/03/05, 1996년 3월 5일 (화) or 5 March 1996, as YYYY-MM-DD. */
export function readDay(typed) {
  const spaced = foldText(typed)
    .replace(WEEKDAY, '')
    .replace(/[\p{P}\p{S} ]+/gu, ' ')
    .trim();
  const english = moment(
    spaced.replace(/\b0?(\d\d?)(st|nd|rd|th)?\b/, '$1'),
    ENGLISH_DAYS,
    'en',
    true,
  );
  const text = english.isValid() ? english.format('YYYYMMDD') : spaced;
  const parts = DAY_FORMS.map(form => form.exec(text)).find(Boolean);
  const day =
    parts &&
    `${fullYear(Number(parts[1]))}-${twoDigits(parts[2])}-${twoDigits(parts[3])}`;
  return day && isDay(day) ? day : null;
}

/** A reader of a number, with `around` dropped from it, or of one of the `words`. */
const numberReader =
  (around, words = {}) =>
  typed => {
    const text = foldText(typed)
      .replace(/[.~-]+$/, '')
      .replace(around, '')
      .trim()
      .replace(/\.00?$/, '');
    return Object.keys(words).includes(text) ? words[text] : numberIn(text);
  };

/** 20, 1,200 or 스무, with or without a unit such as 명, 인, 석 or %. */
export const readWholeNumber = numberReader(
  /^(총|최대|각|선착순|정원)|(명|인|석|좌석|자리|분|사람|people|persons?|guests?|seats?|spots?|ppl|pax|%|프로|퍼센트|년생?|시간) ?(까지|이하|한정)?$/g,
);

/** 50, 50%, 50프로 or 전액. */
export const readPercent = numberReader(
  /환불|refund$|(%|프로|퍼센트|퍼|per ?cent)( ?(환불|refund))?$/g,
  {
    전액: 100,
    full: 100,
    절반: 50,
    반액: 50,
    half: 50,
    불가: 0,
    없음: 0,
    no: 0,
    none: 0,
  },
);

/** 30000, 30,000원, ₩30,000, 삼만원, 3.5만, 2만9천9백원 or 무료, as whole won. */
export const readWon = typed =>
  readAmount(foldText(typed).replace(/(\d) ?k\b/, '$1천'));

const readAmount = numberReader(
  /^(1?인당|1인|참가비|입장료)? ?(₩|\\|krw|금)?| ?(원 ?정?|won|krw|₩)? ?(\/ ?(1?인|명))?$/g,
  {무료: 0, 공짜: 0, 없음: 0, free: 0, none: 0},
);

const readYear = numberReader(/^~|(년도?)? ?생? ?(부터|까지)?$/g);

/** 1992, 92, '92 or 92년생. */
export function readBirthYear(typed) {
  const year = readYear(foldText(typed).replace(APOSTROPHES, ''));
  return year === null ? null : fullYear(year);
}

const SPAN_WORDS = {
  당일: '0일',
  하루: '1일',
  전날: '1일',
  전일: '1일',
  이틀: '2일',
  사흘: '3일',
  나흘: '4일',
  닷새: '5일',
  열흘: '10일',
  보름: '15일',
};
const SPAN_WORD = new RegExp(Object.keys(SPAN_WORDS).join('|'));
// Only a lone count may go without its unit, or the 이 of a stray word would be two hours.
const SPAN =
  /^(?:(.+?)(?:주일?|weeks?|w))?(?:(.+?)(?:일|days?|d))?(?:(.+?)(?:시간|hours?|hrs?|h))?$/;
const HOURS_IN = [7 * 24, 24, 1];

/** 72, 72시간, 3일 전, 사흘, D-3, 1일 12시간 or 1 week, as hours. */
export function readHours(typed) {
  const text = foldText(typed)
    .replace(SPAN_WORD, word => SPAN_WORDS[word])
    .replace(/^(행사 ?)?(시작 ?)?| ?(이?전|before)? ?(까지)?\.?$/g, '')
    .replace(/^d ?[\p{Pd}−] ?(\d+)$/u, '$1일');
  const span = text && SPAN.exec(text);
  if (!span) {
    return numberIn(text);
  }
  const counts = span
    .slice(1)
    .map(count => (count === undefined ? 0 : numberIn(count.trim())));
  return counts.includes(null)
    ? null
    : counts.reduce((hours, count, unit) => hours + count * HOURS_IN[unit], 0);
}
