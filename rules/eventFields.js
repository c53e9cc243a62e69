// Everything that a host says about an event. Schemas, columns, copies, change detection and
// the form's defaults all derive from the tables here.
import {
  GENDERS,
  eventType,
  flag,
  id,
  instant,
  listOf,
  oneOf,
  orNull,
  region,
  shape,
  text,
  whole,
  won,
} from './fields.js';

const MAX_SEATS = 10_000;

/** What may be set for one gender. Each has a column per gender, such as `femaleFeeKrw`. */
export const genderFields = {
  capacity: whole(0, MAX_SEATS),
  feeKrw: won,
  doorFeeKrw: won,
  bornFrom: whole(1900, 2199),
  bornTo: whole(1900, 2199),
};

export const refundRuleFields = {
  hoursBeforeStart: whole(0, 365 * 24),
  percent: whole(0, 100),
};

export const keyedBy = (keys, valueOf) =>
  Object.fromEntries(keys.map(key => [key, valueOf(key)]));

export const byGender = valueOf => keyedBy(GENDERS, valueOf);

const WHERE = {
  region: {rule: region, required: true},
  district: {rule: text(1, 40)},
  venueName: {rule: text(1, 60), required: true},
  venueArea: {rule: text(1, 60), required: true},
  // Korea and its seas, which also catches the two being swapped.
  approxLat: {rule: {type: 'number', minimum: 30, maximum: 44}},
  approxLng: {rule: {type: 'number', minimum: 120, maximum: 135}},
  address: {rule: orNull(text(0, 300)), fallback: null, isPrivate: true},
  addressPublic: {rule: flag, fallback: false},
};

/**
 * - `rule`: its JSON Schema.
 * - `required`: a new event must name it. Otherwise it gets `fallback`, or the server works it out.
 * - `formDefault`: what the form starts with, where that is not the fallback.
 * - `isTerm`: a guest agrees to it by applying, so a change raises `termsVersion`.
 * - `isJson`: its column is jsonb.
 * - `isPrivate`: not every viewer is sent it.
 */
export const EVENT_FIELDS = {
  title: {rule: text(1, 80), required: true},
  type: {rule: eventType, required: true, isTerm: true},
  description: {rule: text(0, 4000), fallback: ''},
  photoIds: {rule: {...listOf(id, 5), uniqueItems: true}, fallback: []},
  status: {rule: oneOf(['draft', 'open', 'closed']), required: true},

  startsAt: {rule: instant, required: true, isTerm: true},
  endsAt: {rule: instant, required: true, isTerm: true},
  // Null puts a deadline back to the start.
  applyUntil: {rule: orNull(instant)},
  answerBy: {rule: orNull(instant)},

  ...WHERE,

  capacity: {rule: whole(1, MAX_SEATS), required: true},
  genders: {
    rule: shape(
      {},
      byGender(() => shape({}, genderFields)),
    ),
    fallback: {},
  },
  conditions: {rule: text(1, 2000), required: true, isTerm: true},
  approval: {
    rule: oneOf(['review', 'instant']),
    fallback: 'review',
    isTerm: true,
  },
  waitingList: {rule: flag, fallback: false, formDefault: true},
  questions: {
    rule: listOf(text(1, 100), 3),
    fallback: [],
    isTerm: true,
    isJson: true,
  },

  feeKrw: {rule: won, required: true, isTerm: true},
  doorFeeKrw: {rule: won, fallback: 0, isTerm: true},
  refundInReview: {
    rule: flag,
    fallback: false,
    formDefault: true,
    isTerm: true,
  },
  refundRules: {
    rule: listOf(shape(refundRuleFields), 6),
    required: true,
    isTerm: true,
    isJson: true,
  },
};

/** The names of the fields that pass `test`, or of all. */
export const fieldNames = (test = () => true) =>
  Object.keys(EVENT_FIELDS).filter(name => test(EVENT_FIELDS[name]));

export const VENUE_FIELDS = Object.keys(WHERE);

export const ruleOf = name => EVENT_FIELDS[name].rule;

export const requiredEventFields = keyedBy(
  fieldNames(field => field.required),
  ruleOf,
);
export const optionalEventFields = keyedBy(
  fieldNames(field => !field.required),
  ruleOf,
);

export const EVENT_FALLBACKS = keyedBy(
  fieldNames(field => 'fallback' in field),
  name => EVENT_FIELDS[name].fallback,
);

/** An event without its counts, versions and whatever else its host did not say. */
export const pickFields = (event, names = fieldNames()) =>
  keyedBy(names, name => event[name]);

// What is stored may predate a limit, and has statuses that no host can set.
const withoutLimits = ({type, format, items, properties}) =>
  properties
    ? shape(
        keyedBy(Object.keys(properties), name =>
          withoutLimits(properties[name]),
        ),
      )
    : {
        type,
        ...(format && {format}),
        ...(items && {items: withoutLimits(items)}),
      };

/** The fields that every viewer is sent and that have one column each, under the same name. */
export const PUBLIC_FIELDS = fieldNames(field => !field.isPrivate).filter(
  name => name !== 'genders',
);

/** The response schemas of PUBLIC_FIELDS. */
export const publicFieldSchemas = keyedBy(PUBLIC_FIELDS, name =>
  withoutLimits(ruleOf(name)),
);
