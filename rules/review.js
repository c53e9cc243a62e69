import {hasEnded} from './event.js';
import {text, whole} from './fields.js';
import {DAY_MS, toMs} from './koreaTime.js';

export const REVIEW_DAYS = 14;
export const reviewRating = whole(1, 5);
export const reviewText = text(10, 1000);

/** The last instant at which an event can be reviewed. */
export const reviewDeadline = endsAt =>
  new Date(toMs(endsAt) + REVIEW_DAYS * DAY_MS);

/**
 * The code for why an application cannot be reviewed now, or null. Its status plays
 * no part, because a refund after check-in must not silence the guest.
 */
export function reviewProblem({checkedInAt, endsAt, reviewed}, now) {
  if (!checkedInAt) {
    return 'not_checked_in';
  }
  if (reviewed) {
    return 'already_reviewed';
  }
  if (!hasEnded({endsAt}, now)) {
    return 'event_not_ended';
  }
  return toMs(now) > toMs(reviewDeadline(endsAt)) ? 'review_too_late' : null;
}
