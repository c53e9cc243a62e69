// The one definition of an Event as a viewer sees it.
import {feeFor} from '../../rules/eligibility.js';
import {toMs} from '../../rules/koreaTime.js';

/** Of an event `e` and its business `b`. */
export const EVENT_COLUMNS = `
  e.id, e.business_id as "businessId", e.title, e.description, e.type, e.region,
  e.district, e.venue_name as "venueName", e.venue_area as "venueArea",
  e.approx_lat as "approxLat", e.approx_lng as "approxLng",
  e.starts_at as "startsAt", e.ends_at as "endsAt",
  e.apply_until as "applyUntil", e.answer_by as "answerBy",
  e.conditions, e.capacity, e.fee_krw as "feeKrw", e.refund_rules as "refundRules",
  e.female_capacity as "femaleCapacity", e.male_capacity as "maleCapacity",
  e.female_approved as "femaleApproved", e.male_approved as "maleApproved",
  e.female_fee_krw as "femaleFeeKrw", e.male_fee_krw as "maleFeeKrw",
  e.female_born_from as "femaleBornFrom", e.male_born_from as "maleBornFrom",
  e.female_born_to as "femaleBornTo", e.male_born_to as "maleBornTo",
  to_json(e.photo_ids) as "photoIds", e.status, e.cancel_reason as "cancelReason",
  e.hidden, e.version, e.terms_version as "termsVersion",
  b.name as "businessName", b.rating_avg as "ratingAvg",
  b.review_count as "reviewCount", b.logo_photo_id as "logoPhotoId"`;

/** An Event's `myApplication`, from an application `a`. The latest one counts. */
export const MY_APPLICATION = `json_build_object(
  'id', a.id, 'status', a.status, 'endReason', a.end_reason)`;

const genderTerms = (approvedCount, capacity, feeKrw, bornFrom, bornTo) => ({
  approvedCount,
  capacity: capacity ?? undefined,
  feeKrw: feeKrw ?? undefined,
  bornFrom: bornFrom ?? undefined,
  bornTo: bornTo ?? undefined,
});

// The sweep that stores `finished` may be a moment behind the clock.
const statusAt = ({status, endsAt}, now) =>
  (status === 'open' || status === 'closed') && toMs(now) >= toMs(endsAt)
    ? 'finished'
    : status;

/** The fields that are the same for every viewer. */
export function sharedFields(row) {
  const genders = {
    female: genderTerms(
      row.femaleApproved,
      row.femaleCapacity,
      row.femaleFeeKrw,
      row.femaleBornFrom,
      row.femaleBornTo,
    ),
    male: genderTerms(
      row.maleApproved,
      row.maleCapacity,
      row.maleFeeKrw,
      row.maleBornFrom,
      row.maleBornTo,
    ),
  };
  const approvedCount = row.femaleApproved + row.maleApproved;
  return {
    id: row.id,
    businessId: row.businessId,
    title: row.title,
    description: row.description,
    type: row.type,
    region: row.region,
    district: row.district,
    venueName: row.venueName,
    venueArea: row.venueArea,
    approxLat: row.approxLat,
    approxLng: row.approxLng,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    applyUntil: row.applyUntil,
    answerBy: row.answerBy,
    conditions: row.conditions,
    capacity: row.capacity,
    approvedCount,
    seatsLeft: row.capacity - approvedCount,
    feeKrw: row.feeKrw,
    refundRules: row.refundRules,
    genders,
    photoIds: row.photoIds,
    status: row.status,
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

export const ownFields = (event, gender, myApplication = null) => ({
  myFeeKrw: feeFor(event, gender),
  myApplication,
});

export function toEvent(row, now) {
  const event = sharedFields(row);
  return Object.assign(
    event,
    {status: statusAt(row, now), address: row.address ?? undefined},
    ownFields(event, row.viewerGender, row.myApplication),
  );
}
