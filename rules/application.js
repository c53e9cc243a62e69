import {oneOf, text} from './fields.js';
import {MINUTE_MS, toMs} from './koreaTime.js';

export const ACTIVE_STATUSES = [
  'pending_payment',
  'pending_review',
  'approved',
];
export const ENDED_STATUSES = ['rejected', 'cancelled', 'refunded'];
export const applicationStatus = oneOf([...ACTIVE_STATUSES, ...ENDED_STATUSES]);

export const END_REASONS = [
  'guest_cancelled',
  'declined',
  'unanswered',
  'unpaid',
  'event_cancelled',
  'host_refunded',
  'account_deleted',
];

export const applicationMessage = text(0, 500);
export const PAYMENT_METHODS = ['card', 'wallet'];
export const MAX_BULK_DECISIONS = 200;

const LEAST_REVIEW_MS = 30 * MINUTE_MS;

export const isActive = application =>
  ACTIVE_STATUSES.includes(application?.status);

/** When an application that entered review at `reviewSince` is declined if still unanswered. */
export const answerDueAt = ({answerBy, endsAt}, reviewSince) =>
  new Date(
    Math.min(
      Math.max(toMs(answerBy), toMs(reviewSince) + LEAST_REVIEW_MS),
      toMs(endsAt),
    ),
  );

/** The code for why the guest cannot cancel at `now`, or null. */
export function cancelProblem(application, event, now) {
  if (!isActive(application)) {
    return 'application_ended';
  }
  if (application.checkedInAt) {
    return 'already_checked_in';
  }
  return toMs(now) < toMs(event.startsAt) ? null : 'event_started';
}
