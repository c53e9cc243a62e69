// An event on other days. Events here are whole.
import {withDeadlines} from './event.js';
import {changesField, followingDeadlines, isSameValue} from './eventEdits.js';
import {
  VENUE_FIELDS,
  byGender,
  fieldNames,
  genderFields,
  pickFields,
} from './eventFields.js';
import {day, id, listOf, whole} from './fields.js';
import {
  DAY_MS,
  addDays,
  inKorea,
  koreaDayNumber,
  koreaInstant,
  toMs,
} from './koreaTime.js';

const setOf = (item, most) => ({
  ...listOf(item, most),
  minItems: 1,
  uniqueItems: true,
});

export const copyDays = setOf(day, 60);
export const weekCopyFields = {eventIds: setOf(id, 50), weeks: whole(1, 8)};

const DEADLINES = ['applyUntil', 'answerBy'];
const INSTANTS = ['startsAt', 'endsAt', ...DEADLINES];

const shifted = (event, names, byMs) =>
  Object.fromEntries(
    names.map(name => [name, new Date(toMs(event[name]) + byMs)]),
  );

const wholeDaysMs = (from, to) =>
  (koreaDayNumber(to) - koreaDayNumber(from)) * DAY_MS;

/** The event as it would be if it started on another Korea day. */
export const copyOnto = (event, otherDay) => ({
  ...event,
  ...shifted(
    event,
    INSTANTS,
    wholeDaysMs(event.startsAt, koreaInstant(otherDay)),
  ),
});

/** 0 is Sunday. */
export const weekdayOf = anyDay => inKorea(koreaInstant(anyDay)).day();

/** The days of the `weeks` after `lastDay` that fall on one of `weekdays`. */
export const weeklyDays = (lastDay, weeks, weekdays = [weekdayOf(lastDay)]) =>
  Array.from({length: 7 * weeks}, (_, index) =>
    addDays(lastDay, index + 1),
  ).filter(each => weekdays.includes(weekdayOf(each)));

function carriedSchedule(before, after, copy) {
  const times = ['startsAt', 'endsAt'].filter(
    name => !isSameValue(before, after, name),
  );
  const carried = shifted(
    after,
    times,
    wholeDaysMs(before.startsAt, copy.startsAt),
  );
  // A deadline that only followed the start is left to follow the copy's.
  const followed = withDeadlines({
    ...after,
    ...followingDeadlines(before, after),
  });
  const deadlines = DEADLINES.filter(
    name => !isSameValue(followed, after, name),
  );
  const {startsAt} = {...copy, ...carried};
  return {
    ...carried,
    ...shifted(after, deadlines, toMs(startsAt) - toMs(after.startsAt)),
  };
}

// A total and its shares by gender only make sense together.
function carriedByGender(before, after, copy) {
  const names = Object.keys(genderFields).filter(
    name =>
      changesField(before, after, name) ||
      (name === 'capacity' && before.capacity !== after.capacity),
  );
  return {
    ...pickFields(
      after,
      names.filter(name => name in after),
    ),
    genders: byGender(gender => ({
      ...copy.genders[gender],
      ...pickFields(after.genders[gender] ?? {}, names),
    })),
  };
}

const NOT_ONE_BY_ONE = [
  'status',
  'genders',
  ...INSTANTS,
  ...VENUE_FIELDS,
  ...Object.keys(genderFields),
];
const SPOT = ['region', 'district', 'approxLat', 'approxLng'];

/** The edit that does to `copy` what turned `before` into `after`. A copy held elsewhere keeps its venue. */
export function carriedEdit(before, after, copy) {
  const changed = fieldNames().filter(
    name => !isSameValue(before, after, name),
  );
  const sharesVenue = ['district', 'venueName'].every(name =>
    isSameValue(before, copy, name),
  );
  const venue = [
    ...changed.filter(name => VENUE_FIELDS.includes(name)),
    ...(SPOT.some(name => changed.includes(name)) ? SPOT : []),
  ];
  return {
    ...pickFields(
      after,
      changed.filter(name => !NOT_ONE_BY_ONE.includes(name)),
    ),
    ...(sharesVenue && pickFields(after, venue)),
    ...carriedByGender(before, after, copy),
    ...carriedSchedule(before, after, copy),
  };
}
