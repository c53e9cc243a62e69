// `event` is an Event as the API gives it; `viewer` has gender, birthYear and businessId.
import {isActive} from './application.js';
import {hasEnded} from './event.js';
import {toMs} from './koreaTime.js';
import {isStaffOf} from './staff.js';

export const feeFor = (event, gender) =>
  event.genders[gender]?.feeKrw ?? event.feeKrw;

// An event that 0.1.0 saved on a device has no door fee.
export const doorFeeFor = (event, gender) =>
  event.genders[gender]?.doorFeeKrw ?? event.doorFeeKrw ?? 0;

export const priceFor = (event, gender) =>
  feeFor(event, gender) + doorFeeFor(event, gender);

/** The seats that someone of this gender could still be given. */
export function seatsLeftFor(event, gender) {
  const {capacity, approvedCount, heldCount = 0} = event.genders[gender] ?? {};
  return capacity == null
    ? event.seatsLeft
    : capacity - approvedCount - heldCount;
}

/** The code for why the event takes nobody's application at `now`, or null. */
export function closedReason(event, now) {
  if (event.status === 'cancelled') {
    return 'event_cancelled';
  }
  if (hasEnded(event, now)) {
    return 'event_ended';
  }
  const isOpen =
    event.status === 'open' &&
    !event.hidden &&
    toMs(now) < toMs(event.applyUntil);
  return isOpen ? null : 'applications_closed';
}

/** The first and the last year of birth that the event admits for this gender. */
export function birthYearsFor(event, gender) {
  const {bornFrom, bornTo} = event.genders[gender] ?? {};
  return {from: bornFrom ?? 0, to: bornTo ?? 9999};
}

// Removal counts, or a removed guest could book an instant event again at once.
export const wasDeclined = application =>
  ['declined', 'removed'].includes(application?.endReason);

export const isInstant = event => event.approval === 'instant';

function personalReason(event, viewer) {
  const {gender, birthYear} = viewer;
  const years = birthYearsFor(event, gender);
  if (wasDeclined(event.myApplication)) {
    return 'declined_before';
  }
  if (isStaffOf(viewer, event)) {
    return 'own_event';
  }
  if (event.genders[gender]?.capacity === 0) {
    return 'gender_not_admitted';
  }
  if (birthYear < years.from || birthYear > years.to) {
    return 'birth_year_out_of_range';
  }
  return seatsLeftFor(event, gender) > 0 ? null : 'event_full';
}

/** The code for why the viewer cannot apply at `now`, or null when they can. */
export const eligibility = (event, viewer, now) =>
  isActive(event.myApplication)
    ? 'already_applied'
    : (closedReason(event, now) ?? personalReason(event, viewer));
