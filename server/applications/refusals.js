import {refuse} from '../http/errors.js';

const MESSAGES = {
  already_applied: 'You already have an application for this event.',
  already_checked_in: 'A ticket cannot be cancelled after check-in.',
  already_paid: 'This application needs no further payment.',
  answer_overdue: 'The time to answer this application has passed.',
  applicants_changed: 'The number of applicants in review has changed.',
  application_ended: 'This application has already ended.',
  applications_closed: 'This event no longer takes applications.',
  birth_year_out_of_range: 'This event is for other birth years.',
  cannot_apply: 'You cannot apply to this event.',
  declined_before: 'The host has declined your application to this event.',
  event_cancelled: 'This event was cancelled.',
  event_ended: 'This event is over.',
  event_full: 'There is no seat left.',
  event_started: 'An application cannot be cancelled once the event starts.',
  gender_not_admitted: 'This event has no seats for your gender.',
  not_in_review: 'This application is not waiting for an answer.',
  own_event: "Staff cannot apply to their own business's events.",
  payment_overdue: 'The time to pay for this application has passed.',
  payment_pending: 'An earlier payment is still being checked.',
  payments_unavailable: 'This server has no payment processor.',
  refund_changed: 'The refund has fallen since it was shown.',
  refund_too_large: 'That is more than what remains of the payment.',
  refundable_changed: 'Another refund was made since the payment was shown.',
  seats_available: 'There is a seat for you now.',
  terms_changed: 'The terms changed since you read them.',
  too_many_applications: 'You have applied to this event too many times.',
};

/** Turns a request down because of the state that it found. */
export const refuseBecause = (code, details) =>
  refuse(409, code, MESSAGES[code], details);

/** The code for why a locked event's business takes nothing from this guest, or null. */
export function businessProblem({managerIds}, {isBanned}) {
  if (managerIds.length === 0) {
    return 'applications_closed';
  }
  return isBanned ? 'cannot_apply' : null;
}
