// Times as hosts write them, counted in minutes from the midnight that begins the event's day.
import {foldText} from './text.js';
import {numberIn} from './typedNumbers.js';

export const DAY_MINUTES = 24 * 60;
const HALF_DAY_MINUTES = DAY_MINUTES / 2;
// Bars write 25:00 for one in the morning, and so on until the night ends.
const LATEST_HOUR = 30;

// Each word covers the twelve hours from this one: 밤 9시 is 21:00, and 밤 12시 is 24:00.
const FIRST_HOURS = {
  오전: 0,
  am: 0,
  새벽: 0,
  아침: 1,
  낮: 8,
  점심: 8,
  오후: 12,
  pm: 12,
  저녁: 15,
  밤: 18,
  심야: 18,
  야간: 18,
};
const PART_OF_DAY = new RegExp(Object.keys(FIRST_HOURS).join('|'));
const NEXT_DAY =
  /익일|명일|내일|다음 ?날|담날|이튿날|next day|\+ ?1(?!\d) ?(일|day|d)?/;
const FILLER =
  /[()~]|부터|까지|시작|종료|kst|정각|쯤|경$|당일|오늘|o['’]clock|\.$/g;
const CLOCK_FORMS = [
  /^(\d\d?)(\d\d)$/,
  /^(\d\d?)(?:[:;.∶ ]+(\d\d)(?::00| ?[시분h])?)?$/,
  /^(.+?) ?[시h] ?(?:(.+?) ?[분m]?)?$/,
];

function readClock(typed) {
  const text = foldText(typed)
    .replace(/([ap])(\. ?m\.?|$)/, '$1m')
    .replace(/(밤 ?)?자정( ?12시)?|(12 ?)?midnight/, '밤 12시')
    .replace(/(낮 ?)?정오( ?12시)?|(12 ?)?noon/, '낮 12시')
    .replace('반', '30');
  const word = PART_OF_DAY.exec(text)?.[0];
  const clock = [NEXT_DAY, PART_OF_DAY, FILLER]
    .reduce((rest, pattern) => rest.replace(pattern, ''), text)
    .trim();
  const parts = CLOCK_FORMS.map(form => form.exec(clock)).find(Boolean);
  const [hour, minute] = [parts?.[1] ?? '', parts?.[2] ?? '0'].map(numberIn);
  if (hour === null || minute === null || hour > LATEST_HOUR || minute > 59) {
    return null;
  }
  const first = FIRST_HOURS[word];
  const fullHour =
    word && hour <= 12 ? first + ((hour + 24 - first) % 12) : hour;
  const isNextDay = NEXT_DAY.test(text);
  const isBare = !word && !isNextDay && hour <= 12 && !clock.startsWith('0');
  return {
    minutes: fullHour * 60 + minute,
    isNextDay,
    isWorded: Boolean(word),
    isBare,
    // 10:00 is how the 24-hour clock writes the morning, while 10시 and 9:30 may be either.
    looksExact: /^\d\d\D*\d\d/.test(clock) && !clock.includes('시'),
    // People disagree on which of 오전 12시 and 오후 12시 is midnight.
    isDisputed: hour === 12 && first % 12 === 0,
  };
}

const onItsDay = ({minutes, isNextDay}) =>
  isNextDay && minutes < DAY_MINUTES ? minutes + DAY_MINUTES : minutes;

/** Minutes as HH:mm, whatever day they fall on. */
export const clockText = minutes =>
  new Date(minutes * 60_000).toISOString().slice(11, 16);

/** 19:30, 1930, 7:30 p.m., 저녁 7시 반, 자정, 25:00 or 익일 02:00, as HH:mm. Otherwise null. */
export function readTime(typed) {
  const clock = readClock(typed);
  return clock && clockText(clock.minutes);
}

const mayBeEitherHalf = (clock, other) =>
  clock.isBare && (!clock.looksExact || other.isWorded);

const firstAfter = (from, minutes, step) =>
  from + ((((minutes - from) % step) + step) % step);

function endAfter(startMinutes, end, start) {
  const minutes = onItsDay(end);
  if (end.isNextDay) {
    return minutes;
  }
  const isOpen = end.isDisputed || mayBeEitherHalf(end, start);
  const soonest = isOpen && firstAfter(startMinutes, minutes, HALF_DAY_MINUTES);
  return soonest > startMinutes
    ? soonest
    : firstAfter(startMinutes, minutes, DAY_MINUTES);
}

/**
 * A start and an end read together, as `{start, end, isStartUnsure}`, or null. The end is the
 * first such time after the start, unless it is said to fall `nights` days later.
 */
export function readTimes(typedStart, typedEnd, nights = 0) {
  const [from, to] = [typedStart, typedEnd].map(readClock);
  if (!from || !to) {
    return null;
  }
  const spanFrom = start => ({
    start,
    end: nights ? nights * DAY_MINUTES + to.minutes : endAfter(start, to, from),
    isStartUnsure: false,
  });
  const asTyped = spanFrom(onItsDay(from));
  if (!from.isBare || from.looksExact) {
    return asTyped;
  }
  // 7시 to 밤 10시 starts in the evening. With 7시 to 10시, nothing says so.
  const isLong = !nights && asTyped.end - asTyped.start > HALF_DAY_MINUTES;
  return isLong
    ? spanFrom(asTyped.start + HALF_DAY_MINUTES)
    : {...asTyped, isStartUnsure: nights > 0 || to.isBare};
}
