// `event` is an Event as the API gives it; `viewer` has gender, birthYear and businessId.
import {isActive} from './application.js';
import {toMs} from './koreaTime.js';

export const feeFor = (event, gender) =>
  event.genders[gender]?.feeKrw ?? event.feeKrw;

/** The seats that someone of this gender could still be given. */
export function seatsLeftFor(event, gender) {
  const {capacity, approvedCount} = event.genders[gender] ?? {};
  return capacity == null ? event.seatsLeft : capacity - approvedCount;
}

/** The code for why the event takes nobody's application at `now`, or null. */
export function closedReason(event, now) {
  if (event.status === 'cancelled') {
    return 'event_cancelled';
  }
  if (event.status === 'finished' || toMs(now) >= toMs(event.endsAt)) {
    return 'event_ended';
  }
  const isOpen =
    event.status === 'open' &&
    !event.hidden &&
    toMs(now) < toMs(event.applyUntil);
  return isOpen ? null : 'applications_closed';
}

/** The code for why the event's terms or seats rule the viewer out, or null. */
export function termsReason(event, {gender, birthYear, businessId}) {
  const {capacity, bornFrom, bornTo} = event.genders[gender] ?? {};
  if (businessId === event.businessId) {
    return 'own_event';
  }
  if (capacity === 0) {
    return 'gender_not_admitted';
  }
  if (
    birthYear < (bornFrom ?? birthYear) ||
    birthYear > (bornTo ?? birthYear)
  ) {
    return 'birth_year_out_of_range';
  }
  return seatsLeftFor(event, gender) > 0 ? null : 'event_full';
}

export const wasDeclined = application => application?.endReason === 'declined';

const personalReason = (event, viewer) =>
  wasDeclined(event.myApplication)
    ? 'declined_before'
    : termsReason(event, viewer);

/** The code for why the viewer cannot apply at `now`, or null when they can. */
export const eligibility = (event, viewer, now) =>
  isActive(event.myApplication)
    ? 'already_applied'
    : (closedReason(event, now) ?? personalReason(event, viewer));
