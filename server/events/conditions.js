// Each filter as SQL over a listing `l` and the viewer `v`, or null when it is not set.
import {districtsStartingWith} from '../../rules/regions.js';
import {AREAS_BY_LATIN_NAME} from './areaNames.js';

export const allOf = (...conditions) =>
  conditions.filter(Boolean).join(' and ') || 'true';

const forOwnGender = condition =>
  `case when v.is_female then ${condition('female')} else ${condition('male')} end`;

/** rules/eligibility.js as SQL, except that an event stays listed once one has applied. */
export const CAN_JOIN = `(l.business_id is distinct from v.business_id and ${forOwnGender(
  gender =>
    `l.${gender}_seat and v.birth_year between l.${gender}_born_from and l.${gender}_born_to`,
)} and l.id <> all(array(
  select event_id from applications where user_id = v.id and end_reason = 'declined')))`;

export const IS_FREE = forOwnGender(gender => `l.${gender}_free`);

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

export const startsBefore = (bind, {before}) =>
  `l.starts_at < ${bind(before ?? 'infinity', 'timestamptz')}`;

export const passesSwitches = ({joinable, free}) =>
  allOf(joinable && CAN_JOIN, free && IS_FREE);
