// What an edit means for the people who have applied. Events here are whole, before and after.
import {fieldNames, genderFields, ruleOf} from './eventFields.js';
import {GENDERS} from './fields.js';
import {HOUR_MS, MINUTE_MS, toMs} from './koreaTime.js';
import {foldText} from './text.js';

const LEAST_NOTICE_MS = 24 * HOUR_MS;
const HARMLESS_CUT_MS = 30 * MINUTE_MS;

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

export function isSameValue(one, other, name) {
  const [first, second] = [one, other].map(event =>
    JSON.stringify(comparable(event[name], ruleOf(name))),
  );
  return first === second;
}

/** A field that a gender may override counts as each gender meets it. */
export function changesField(before, after, name) {
  const metBy = (event, gender) => event.genders[gender]?.[name] ?? event[name];
  return name in genderFields
    ? GENDERS.some(gender => metBy(before, gender) !== metBy(after, gender))
    : !isSameValue(before, after, name);
}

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

/** Whether the venue is described in new words. Adding a missing address does not count. */
export const rewordsVenue = (before, after) =>
  ['venueName', 'venueArea', 'address'].some(
    field =>
      lettersOf(before[field]) !== '' &&
      lettersOf(before[field]) !== lettersOf(after[field]),
  );

const venueWords = ({venueName, venueArea}) => `${venueName} (${venueArea})`;

/**
 * What one applicant is told of an edit, as `{field, was, now}` each, and whether it moves the
 * event for them. The end is measured from the one they agreed to, so that small cuts add up.
 */
export function changesFor(
  {before, after, venueMoved},
  {agreedEnd, hasTicket},
) {
  const seesAddress = event => hasTicket || event.addressPublic;
  const known = {
    ...before,
    endsAt: new Date(agreedEnd),
    address: seesAddress(before) ? before.address : null,
  };
  const change = field =>
    changesField(known, after, field) && {
      field,
      was: known[field],
      now: after[field],
    };
  const isMove =
    venueMoved ||
    ['startsAt', 'type'].some(change) ||
    toMs(after.endsAt) < toMs(agreedEnd) - HARMLESS_CUT_MS;
  const changes = [
    change('startsAt'),
    isMove && change('endsAt'),
    change('type'),
    venueMoved && {
      field: 'venue',
      was: venueWords(before),
      now: venueWords(after),
    },
    seesAddress(after) && (venueMoved || !before.address) && change('address'),
  ];
  return {isMove, changes: changes.filter(Boolean)};
}

export const givesTooLittleNotice = (before, after, now) =>
  toMs(after.startsAt) < toMs(before.startsAt) &&
  toMs(after.startsAt) < toMs(now) + LEAST_NOTICE_MS;

const TERMS = fieldNames(field => field.isTerm);

/** Whether something that a guest agrees to by applying has changed, moves aside. */
export const changesTerms = (before, after) =>
  TERMS.some(name => changesField(before, after, name));
