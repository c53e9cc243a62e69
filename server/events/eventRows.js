// The one definition of an Event as a viewer sees it. The SQL expects the viewer as `v`.
import {feeFor} from '../../rules/eligibility.js';
import {toMs} from '../../rules/koreaTime.js';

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
  b.review_count as "reviewCount", b.logo_photo_id as "logoPhotoId",
  mine.id as "myApplicationId", mine.status as "myApplicationStatus",
  mine.end_reason as "myEndReason", v.gender as "viewerGender"`;

/** Joins what EVENT_COLUMNS reads to rows that have an event's id in `idColumn`. */
export const joinEvent = idColumn => `
  left join events e on e.id = ${idColumn}
  left join businesses b on b.id = e.business_id
  left join lateral (
    select a.id, a.status, a.end_reason from applications a
    where a.user_id = v.id and a.event_id = e.id
    order by a.seq desc limit 1
  ) mine on true`;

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

export function toEvent(row, now) {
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
    address: row.address ?? undefined,
    approxLat: row.approxLat,
    approxLng: row.approxLng,
    distanceBand: row.distanceBand,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    applyUntil: row.applyUntil,
    answerBy: row.answerBy,
    conditions: row.conditions,
    capacity: row.capacity,
    approvedCount,
    seatsLeft: row.capacity - approvedCount,
    feeKrw: row.feeKrw,
    myFeeKrw: feeFor({genders, feeKrw: row.feeKrw}, row.viewerGender),
    refundRules: row.refundRules,
    genders,
    photoIds: row.photoIds,
    status: statusAt(row, now),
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
    myApplication: row.myApplicationId && {
      id: row.myApplicationId,
      status: row.myApplicationStatus,
      endReason: row.myEndReason,
    },
  };
}
