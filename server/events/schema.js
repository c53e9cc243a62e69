import {
  byGender,
  genderFields,
  publicFieldSchemas,
} from '../../rules/eventFields.js';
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
import {pageSchema} from '../http/paging.js';
import {countFields} from './filters.js';

const genderTerms = shape(
  {approvedCount: integer},
  {...genderFields, heldCount: integer},
);

const myApplication = shape({
  id,
  status: string,
  endReason: orNull(string),
  feeKrw: integer,
  doorFeeKrw: integer,
  conditions: string,
  refundRules: publicFieldSchemas.refundRules,
  refundInReview: flag,
  fullRefundOffered: flag,
  heldUntil: orNull(instant),
  waitUntil: orNull(instant),
  // Only a charge whose outcome is not known yet.
  payment: orNull(shape({status: string})),
});

const SHARED_FIELDS = {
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
};

const OWN_FIELDS = {
  myFeeKrw: integer,
  myPriceKrw: integer,
  myApplication: orNull(myApplication),
  saved: flag,
};

export const sharedSchema = shape(SHARED_FIELDS);
export const ownSchema = shape(OWN_FIELDS, {
  shareUrl: string,
  distanceBand: integer,
});

/** The response schema of an Event with more fields. */
export const eventSchemaWith = (required, optional) =>
  shape(
    {...SHARED_FIELDS, ...OWN_FIELDS, ...required},
    {shareUrl: string, address: orNull(string), ...optional},
  );

/** `address` is there only for approved guests and the business's staff, unless it is public. */
export const eventSchema = eventSchemaWith();

export const eventsSchema = listOf(eventSchema);

const loosening = shape({
  kind: string,
  count: integer,
  change: {type: 'object', additionalProperties: true},
});

export const countsSchema = shape(
  {total: integer, ...countFields, loosenings: listOf(loosening)},
  {searchedInstead: string},
);

export const eventPageSchema = pageSchema(
  eventSchemaWith({}, ownSchema.properties),
  {searchedInstead: string, counts: countsSchema},
);
