import {oneOf, text} from './fields.js';
import {MINUTE_MS, toMs} from './koreaTime.js';

export const UNPAID = 'pending_payment';
export const IN_REVIEW = 'pending_review';
export const APPROVED = 'approved';
export const PENDING_STATUSES = [UNPAID, IN_REVIEW];
export const ACTIVE_STATUSES = [...PENDING_STATUSES, APPROVED];
export const ENDED_STATUSES = ['rejected', 'cancelled', 'refunded'];
export const applicationStatus = oneOf([...ACTIVE_STATUSES, ...ENDED_STATUSES]);

const statusIn = statuses => application =>
  statuses.includes(application?.status);

// `applicationSql` in server/applications/predicates.js asks the same of a row.
export const isUnpaid = statusIn([UNPAID]);
export const awaitsAnswer = statusIn([IN_REVIEW]);
export const hasTicket = statusIn([APPROVED]);
export const isPending = statusIn(PENDING_STATUSES);
export const isActive = statusIn(ACTIVE_STATUSES);
export const isEnded = statusIn(ENDED_STATUSES);

/** A seat is kept for them while they pay. */
export const holdsSeat = application =>
  isUnpaid(application) && Boolean(application.heldUntil);

export const isOnWaitingList = application =>
  awaitsAnswer(application) && Boolean(application.waitUntil);

/** With no seat held and no wait named, it can be paid for only while a seat is open. */
export const needsOpenSeat = ({heldUntil, waitUntil}) =>
  !heldUntil && !waitUntil;

export const END_REASONS = [
  'guest_cancelled',
  'declined',
  'unanswered',
  'unpaid',
  'event_cancelled',
  'host_refunded',
  'voided',
  'removed',
  'account_deleted',
];

export const applicationMessage = text(0, 500);
export const applicationAnswer = text(1, 200);
export const hostReason = text(1, 200);
export const PAYMENT_METHODS = ['card', 'wallet'];
export const MAX_BULK_DECISIONS = 200;

export const MAX_APPLICATIONS_PER_EVENT = 5;
export const HOLD_MINUTES = 10;

const LEAST_REVIEW_MS = 30 * MINUTE_MS;

/**
 * When an application that entered review at `reviewSince` is declined if still unanswered.
 * Someone on the waiting list may stay for as long as a newcomer could still apply.
 */
export function answerDueAt(event, reviewSince, waitUntil) {
  const usualMs = Math.min(
    Math.max(toMs(event.answerBy), toMs(reviewSince) + LEAST_REVIEW_MS),
    toMs(event.endsAt),
  );
  return new Date(
    waitUntil
      ? Math.min(toMs(waitUntil), Math.max(usualMs, toMs(event.applyUntil)))
      : usualMs,
  );
}

/** When an application is cancelled if still unpaid. */
export const payDueAt = ({applyUntil}, {heldUntil, waitUntil}) =>
  new Date(
    Math.min(...[applyUntil, heldUntil, waitUntil].filter(Boolean).map(toMs)),
  );

/** The code for why the guest cannot cancel at `now`, or null. */
export function cancelProblem(application, event, now) {
  if (!isActive(application)) {
    return 'application_ended';
  }
  if (application.checkedInAt) {
    return 'already_checked_in';
  }
  // A bar's list goes on after the start, and nobody is kept on it.
  return toMs(now) < toMs(event.startsAt) || isOnWaitingList(application)
    ? null
    : 'event_started';
}
