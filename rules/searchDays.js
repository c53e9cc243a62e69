// The ways of naming a day in a search. Texts are in search form: lower case, no spaces.
import {presetFilter, weekdayOf} from './finding.js';
import {addDays, isDay, koreaDay, twoDigits} from './koreaTime.js';

const KOREAN_WEEKDAYS = '월화수목금토일';
const ENGLISH_WEEKDAYS = 'mon tue wed thu fri sat sun'.split(' ');
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?<month>${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`;

const between = (dateFrom, dateTo = dateFrom) => ({dateFrom, dateTo});
const preset = (name, now) => {
  const {dateFrom, dateTo} = presetFilter(name, now);
  return {preset: name, ...(dateFrom && between(dateFrom, dateTo))};
};
const inDays = (count, now) => addDays(koreaDay(now), count);

function weekdaysNamed(name) {
  if (/주말|weekend/.test(name)) {
    return [6, 7];
  }
  if (/평일|주중|weekday/.test(name)) {
    return [1, 2, 3, 4, 5];
  }
  return /[a-z]/.test(name)
    ? [ENGLISH_WEEKDAYS.indexOf(name.slice(0, 3)) + 1]
    : [...name.replace(/요일|욜|[불/·]/g, '')].map(
        letter => KOREAN_WEEKDAYS.indexOf(letter) + 1,
      );
}

/** Monday to Sunday. */
function weekNamed(name, now) {
  const weeks = /^다다/.test(name) ? 2 : Number(/^(다|담|차|next)/.test(name));
  const monday = 7 * weeks + 1 - weekdayOf(now);
  return between(inDays(Math.max(monday, 0), now), inDays(monday + 6, now));
}

function inWeek({week, days}, now) {
  const isThisWeek = !week || /^(이번|요번|금|this)/.test(week);
  if (isThisWeek && /주말|weekend/.test(days)) {
    return preset('weekend', now);
  }
  const weekdays = weekdaysNamed(days);
  if (!week) {
    return {weekdays};
  }
  // Said on a Sunday, "this Friday" is the one to come.
  const isOver = isThisWeek && Math.max(...weekdays) < weekdayOf(now);
  return {weekdays, ...weekNamed(isOver ? 'next' : week, now)};
}

/** The next such day or month, where the year or the month is left out. */
function onDate({year, month, day}, now) {
  const today = koreaDay(now);
  const thisYear = Number(today.slice(0, 4));
  const years = year ? [`20${year}`] : [thisYear, thisYear + 1];
  const months = month
    ? [MONTHS.indexOf(month) + 1 || month]
    : MONTHS.map((_, at) => at + 1);
  const last = years
    .flatMap(each => months.map(one => `${each}-${twoDigits(one)}-`))
    .map(start =>
      (day ? [day] : [31, 30, 29, 28])
        .map(one => start + twoDigits(one))
        .find(isDay),
    )
    .find(each => year || each >= today);
  return last && between(day ? last : `${last.slice(0, 8)}01`, last);
}

const NTH = '첫둘셋넷';

/** A month's first week is the one with its first Thursday. */
function nthWeek({month, nth}, now) {
  const first = onDate({month}, now)?.dateFrom;
  if (first) {
    const fourth = addDays(first, 3);
    const monday = addDays(
      fourth,
      1 - weekdayOf(fourth) + 7 * NTH.indexOf(nth),
    );
    return between(monday, addDays(monday, 6));
  }
}

const WEEK =
  '(?<week>(?:이번|요번|다다음|다음|담)주?|[금차]주|(?:this|next)(?:week)?)';
const WEEKDAYS =
  '(?<days>주말|평일|주중|week(?:end|day)s?|(?:[월화수목금토일](?:요일|욜))+|불[금토]|목금토?|금토일?|토일' +
  '|[월화수목금토일](?:[/·][월화수목금토일])+(?:요일)?' +
  '|(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?)';
const SHORT_WEEKDAY = '(?<days>[월화수목금토일])';
const DAY_OF_MONTH = '(?<day>\\d\\d?)';
const ORDINAL = `${DAY_OF_MONTH}(?:st|nd|rd|th)?`;

/** Each is a pattern, and what its named groups mean at `now`. */
export const DAY_PATTERNS = [
  ['오늘밤|오밤|tonight|tonite|지금', (_, now) => preset('tonight', now)],
  ['오늘|금일|당일|today', (_, now) => between(inDays(0, now))],
  ['내일|낼|tomorrow|tmrw?', (_, now) => preset('tomorrow', now)],
  ['(?:내일|낼)?모레', (_, now) => between(inDays(2, now))],
  [`${WEEK}?${WEEKDAYS}`, inWeek],
  [`${WEEK}?${SHORT_WEEKDAY}`, inWeek],
  [`(?=.*(?:주|week)$)${WEEK}`, ({week}, now) => weekNamed(week, now)],
  [
    `(?:(?:20)?(?<year>\\d\\d)[년./-])?(?<month>\\d\\d?)[월./-]${DAY_OF_MONTH}[일.]?(?:\\(.\\))?`,
    onDate,
  ],
  ['20(?<year>\\d\\d)(?<month>\\d\\d)(?<day>\\d\\d)', onDate],
  ['(?<month>0[1-9]|1[0-2])(?<day>[0-3]\\d)', onDate],
  [`(?<month>\\d\\d?)월(?<nth>[${NTH}])째?주`, nthWeek],
  [`${MONTH}${ORDINAL}`, onDate],
  [`${ORDINAL}${MONTH}`, onDate],
  [`(?<month>\\d\\d?)월|${DAY_OF_MONTH}일`, onDate],
  [
    '이번달|thismonth',
    (_, now) => onDate({month: koreaDay(now).slice(5, 7)}, now),
  ],
  [
    '(?:다음|담)달|nextmonth',
    (_, now) => onDate({month: (koreaDay(now).slice(5, 7) % 12) + 1}, now),
  ],
];
