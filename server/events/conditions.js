// Each filter as SQL over a listing `l` and the viewer `v`, or null when it is not set.
import {districtsStartingWith} from '../../rules/regions.js';
import {AREAS_BY_LATIN_NAME} from './areaNames.js';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

export const allOf = (...conditions) =>
  conditions.filter(Boolean).join(' and ') || 'true';

/**
 * The conditions as one test that the planner cannot see into. It guesses that each
 * condition drops most rows, and so would plan for a handful where there are thousands.
 */
export const opaquely = (...conditions) =>
  `coalesce(${allOf(...conditions)}, false)`;

const forOwnGender = condition =>
  `case when v.is_female then ${condition('female')} else ${condition('male')} end`;

/** rules/eligibility.js as SQL, except that an event stays listed once one has applied. */
export const CAN_JOIN = `(l.business_id is distinct from v.business_id and ${forOwnGender(
  gender =>
    `l.${gender}_seat and v.birth_year between l.${gender}_born_from and l.${gender}_born_to`,
)} and l.id <> all(array(
  select event_id from applications where user_id = v.id and end_reason = 'declined')))`;

export const IS_FREE = forOwnGender(gender => `l.${gender}_free`);

/** A report hides an event from its reporter until it is dismissed. */
export const REPORTED_EVENTS = `
  select target_id from reports where target_type = 'event' and status <> 'dismissed'`;

export const isOffered = (bind, now) =>
  `l.closes_at > ${bind(now, 'timestamptz')} and l.id <> all(v.reported_events)`;

export const isOneOf = (bind, column, values) =>
  `l.${column} = any(${bind(values, 'text[]')}::text[])`;

function matchesWord(bind, word) {
  const has = text =>
    `strpos(l.search_text, (select search_form(${bind(text, 'text')}))) > 0`;
  const districts = districtsStartingWith(word).map(({id}) => id);
  const area = AREAS_BY_LATIN_NAME.get(word) ?? null;
  return `(${has(word)} or ${has(area)} or ${isOneOf(bind, 'district', districts)})`;
}

export const matchesWords = (bind, {words}) =>
  words.map(word => matchesWord(bind, word)).join(' and ');

export const hasType = (bind, {types}) =>
  types.length > 0 ? isOneOf(bind, 'type', types) : null;

export const isInPlaces = (bind, {regions, districts}) =>
  regions.length + districts.length > 0
    ? `(${isOneOf(bind, 'region', regions)} or ${isOneOf(bind, 'district', districts)})`
    : null;

/** Listings from the first day wanted, or from just after the cursor if that is later. */
export function startsAfter(bind, {from}, cursor) {
  const [startsAt, lastId] =
    cursor && (!from || new Date(cursor[0]) >= from)
      ? [new Date(cursor[0]), cursor[1]]
      : [from ?? '-infinity', LOWEST_ID];
  return `(l.starts_at, l.id) > (${bind(startsAt, 'timestamptz')}, ${bind(lastId, 'uuid')})`;
}

export const startsBefore = (bind, {before}) =>
  `l.starts_at < ${bind(before ?? 'infinity', 'timestamptz')}`;

export const passesSwitches = ({joinable, free}) =>
  allOf(joinable && CAN_JOIN, free && IS_FREE);
