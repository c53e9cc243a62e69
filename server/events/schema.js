import {
  flag,
  id,
  instant,
  integer,
  listOf,
  number,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';

const genderTerms = shape(
  {approvedCount: integer},
  {capacity: integer, feeKrw: integer, bornFrom: integer, bornTo: integer},
);

const EVENT_FIELDS = {
  id,
  businessId: id,
  title: string,
  description: string,
  type: string,
  region: string,
  district: string,
  venueName: string,
  venueArea: string,
  approxLat: number,
  approxLng: number,
  startsAt: instant,
  endsAt: instant,
  applyUntil: instant,
  answerBy: instant,
  conditions: string,
  capacity: integer,
  approvedCount: integer,
  seatsLeft: integer,
  feeKrw: integer,
  myFeeKrw: integer,
  refundRules: listOf(shape({hoursBeforeStart: integer, percent: integer})),
  genders: shape({female: genderTerms, male: genderTerms}),
  photoIds: listOf(id),
  status: string,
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
  myApplication: orNull(shape({id, status: string, endReason: orNull(string)})),
};

/** The response schema of an Event with more fields. */
export const eventSchemaWith = (required, optional) =>
  shape({...EVENT_FIELDS, ...required}, {address: orNull(string), ...optional});

/** `address` is there only for approved guests and the business's staff. */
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
