// What an edit means for the people who have applied. Events here are whole, before and after.
import {fieldNames, genderFields, ruleOf} from './eventFields.js';
import {GENDERS} from './fields.js';
import {HOUR_MS, toMs} from './koreaTime.js';
import {foldText} from './text.js';

const LEAST_NOTICE_MS = 24 * HOUR_MS;

// Objects become lists in their rule's order, because jsonb reorders keys.
function comparable(value, {format, items, properties}) {
  if (value == null) {
    return null;
  }
  if (properties) {
    return Object.entries(properties).map(([name, rule]) =>
      comparable(value[name], rule),
    );
  }
  if (items) {
    return value.map(item => comparable(item, items));
  }
  return format === 'date-time' ? toMs(value) : value;
}

// A field that a gender may override counts as each gender meets it.
const meaningOf = (event, name) =>
  JSON.stringify(
    name in genderFields
      ? GENDERS.map(gender => event.genders[gender]?.[name] ?? event[name])
      : comparable(event[name], ruleOf(name)),
  );

export const changesField = (before, after, name) =>
  meaningOf(before, name) !== meaningOf(after, name);

/** The deadlines that `after` has if the host names none: they keep their place in the schedule. */
export function followingDeadlines(before, {startsAt, endsAt}) {
  const shiftMs = toMs(startsAt) - toMs(before.startsAt);
  const shifted = field =>
    new Date(Math.min(toMs(before[field]) + shiftMs, toMs(endsAt)));
  const closesAt = field => toMs(before.applyUntil) === toMs(before[field]);
  const applyUntil = closesAt('endsAt') ? endsAt : shifted('applyUntil');
  return {
    answerBy: shifted('answerBy'),
    applyUntil: closesAt('answerBy') ? null : applyUntil,
  };
}

// A dash between digits stays, because 12-3 and 123 are different addresses.
const lettersOf = words =>
  foldText(words ?? '').replace(/[^\p{L}\p{N}-]|-(?!\d)/gu, '');

/**
 * Whether the start or the place has moved, and whether the venue is described in new
 * words, which only the host can tell from a move. Adding a missing address is neither.
 */
export function movesOf(before, after) {
  const differs = field => before[field] !== after[field];
  const reads = field =>
    lettersOf(before[field]) !== '' &&
    lettersOf(before[field]) !== lettersOf(after[field]);
  return {
    start: changesField(before, after, 'startsAt'),
    place: ['district', 'approxLat', 'approxLng'].some(differs),
    venueWords: ['venueName', 'venueArea', 'address'].some(reads),
  };
}

export const givesTooLittleNotice = (before, after, now) =>
  toMs(after.startsAt) < toMs(before.startsAt) &&
  toMs(after.startsAt) < toMs(now) + LEAST_NOTICE_MS;

const TERMS = fieldNames(field => field.isTerm);

/** Whether something that a guest agrees to by applying has changed, moves aside. */
export const changesTerms = (before, after) =>
  TERMS.some(name => changesField(before, after, name));
