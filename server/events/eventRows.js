// The one definition of an Event as a viewer sees it.
import {sql} from 'kysely';
import {feeFor, priceFor} from '../../rules/eligibility.js';
import {PUBLIC_COLUMNS, publicFieldsOf} from '../../rules/eventColumns.js';
import {hasEnded} from '../../rules/event.js';
import {GENDERS} from '../../rules/fields.js';
import {applicationSql} from '../applications/predicates.js';
import {isoText} from '../db/json.js';
import {eventUrl} from '../links/addresses.js';

const KEPT_BY_SERVER = [
  'id',
  'businessId',
  'cancelReason',
  'hidden',
  'version',
  'termsVersion',
  ...GENDERS.flatMap(gender => [`${gender}Approved`, `${gender}Held`]),
];

/** The rows that `sharedFields` reads, from events `e` and their businesses `b`. */
export const selectEvents = db =>
  db
    .selectFrom('events as e')
    .innerJoin('businesses as b', 'b.id', 'e.businessId')
    .select([...KEPT_BY_SERVER, ...PUBLIC_COLUMNS].map(name => `e.${name}`))
    .select([
      'b.name as businessName',
      'b.ratingAvg',
      'b.reviewCount',
      'b.logoPhotoId',
    ]);

/** An Event's `myApplication`, with the terms that it froze, from the latest application `a`. */
export const MY_APPLICATION = sql`json_build_object(
  'id', a.id, 'status', a.status, 'endReason', a.end_reason,
  'feeKrw', a.fee_krw, 'doorFeeKrw', a.door_fee_krw, 'conditions', a.conditions,
  'refundRules', a.refund_rules, 'refundInReview', a.refund_in_review,
  'fullRefundOffered', a.full_refund_offered,
  'heldUntil', case when ${applicationSql.holdsSeat('a')} then ${isoText('a.held_until')} end,
  'waitUntil', ${isoText('a.wait_until')},
  'payment', case when ${applicationSql.isUnpaid('a')} then (
    select json_build_object('status', status) from payments
    where application_id = a.id and status = 'authorized' limit 1) end)`;

// The sweep that stores `finished` may be a moment behind the clock.
const statusAt = (row, now) =>
  ['open', 'closed'].includes(row.status) && hasEnded(row, now)
    ? 'finished'
    : row.status;

/** The fields that are the same for every viewer. */
export function sharedFields(row) {
  const fields = publicFieldsOf(row);
  for (const gender of GENDERS) {
    fields.genders[gender].approvedCount = row[`${gender}Approved`];
    fields.genders[gender].heldCount = row[`${gender}Held`] || undefined;
  }
  const approvedCount = row.femaleApproved + row.maleApproved;
  return {
    id: row.id,
    businessId: row.businessId,
    ...fields,
    approvedCount,
    seatsLeft:
      row.capacity -
      approvedCount -
      (row.femaleHeld ?? 0) -
      (row.maleHeld ?? 0),
    cancelReason: row.cancelReason,
    hidden: row.hidden,
    version: row.version,
    termsVersion: row.termsVersion,
    business: {
      id: row.businessId,
      name: row.businessName,
      ratingAvg: row.ratingAvg,
      reviewCount: row.reviewCount,
      logoPhotoId: row.logoPhotoId,
    },
  };
}

export const ownFields = (
  event,
  {gender, myApplication = null, saved = false, origin},
) => ({
  myFeeKrw: feeFor(event, gender),
  myPriceKrw: priceFor(event, gender),
  myApplication,
  saved,
  shareUrl: origin && eventUrl(origin, event.id),
});

/** The row may also hold its viewer's `gender`, `myApplication`, `saved` and `origin`. */
export function toEvent(row, now) {
  const event = sharedFields(row);
  return {
    ...event,
    ...ownFields(event, row),
    status: statusAt(row, now),
    address: row.address ?? undefined,
  };
}
