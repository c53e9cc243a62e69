import {
  byGender,
  genderFields,
  publicFieldSchemas,
} from '../../rules/eventFields.js';
import {
  flag,
  id,
  integer,
  listOf,
  number,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';

const genderTerms = shape(
  {approvedCount: integer},
  {...genderFields, heldCount: integer},
);

// Lists leave out the terms that the application froze.
const myApplication = shape(
  {id, status: string, endReason: orNull(string)},
  {
    feeKrw: integer,
    doorFeeKrw: integer,
    conditions: string,
    refundRules: publicFieldSchemas.refundRules,
    refundInReview: flag,
    fullRefundOffered: flag,
  },
);

const EVENT_FIELDS = {
  id,
  businessId: id,
  ...publicFieldSchemas,
  genders: shape(byGender(() => genderTerms)),
  approvedCount: integer,
  seatsLeft: integer,
  cancelReason: orNull(string),
  hidden: flag,
  version: integer,
  termsVersion: integer,
  business: shape({
    id,
    name: string,
    ratingAvg: number,
    reviewCount: integer,
    logoPhotoId: orNull(id),
  }),
  myFeeKrw: integer,
  myPriceKrw: integer,
  myApplication: orNull(myApplication),
  saved: flag,
};

/** The response schema of an Event with more fields. */
export const eventSchemaWith = (required, optional) =>
  shape({...EVENT_FIELDS, ...required}, {address: orNull(string), ...optional});

/** `address` is there only for approved guests and the business's staff, unless it is public. */
export const eventSchema = eventSchemaWith();

export const foundEventSchema = eventSchemaWith({}, {distanceBand: integer});

export const eventsSchema = listOf(eventSchema);

const countsByKey = {type: 'object', additionalProperties: integer};

export const countsSchema = shape({
  total: integer,
  regions: countsByKey,
  districts: countsByKey,
  types: countsByKey,
  days: countsByKey,
  presets: countsByKey,
  joinable: integer,
  free: integer,
  loosenings: listOf(
    shape({
      kind: string,
      count: integer,
      change: {type: 'object', additionalProperties: true},
    }),
  ),
});
