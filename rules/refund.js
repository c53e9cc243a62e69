import {
  answerDueAt,
  awaitsAnswer,
  hasTicket,
  isOnWaitingList,
} from './application.js';
import {HOUR_MS, toMs} from './koreaTime.js';

const largestFirst = refundRules =>
  [...refundRules].sort((a, b) => b.hoursBeforeStart - a.hoursBeforeStart);

/**
 * The rules as dates and amounts, earliest first. Each step holds up to and including
 * its `until`; after the last one nothing is refunded.
 */
export const refundSteps = ({feeKrw, refundRules, startsAt}) =>
  largestFirst(refundRules).map(({hoursBeforeStart, percent}) => ({
    hoursBeforeStart,
    percent,
    until: new Date(toMs(startsAt) - hoursBeforeStart * HOUR_MS).toISOString(),
    amountKrw: Math.floor((feeKrw * percent) / 100),
  }));

/** What the rules give back for cancelling at `now`. */
export const refundByRules = (terms, now) =>
  refundSteps(terms).find(step => toMs(now) <= toMs(step.until))?.amountKrw ??
  0;

/** What is left of a payment once made and promised refunds are taken off. */
export const refundableKrw = payment =>
  ['captured', 'partially_refunded'].includes(payment?.status)
    ? payment.amountKrw - payment.refundedKrw - payment.refundOwedKrw
    : 0;

// The decline that is then due refunds everything, even if no sweep has recorded it yet.
const wentUnanswered = (application, event, now) =>
  awaitsAnswer(application) &&
  toMs(now) >=
    toMs(answerDueAt(event, application.reviewSince, application.waitUntil));

/** A closed app hears of no seat, so one won by waiting can be given back a little later. */
export const wonSeatFreeUntil = waitUntil =>
  new Date(toMs(waitUntil) + HOUR_MS);

/** Why cancelling at `now` returns everything, whatever the rules say. Otherwise null. */
export function fullRefundReason(application, now) {
  const {fullRefundOffered, refundInReview, waitUntil} = application;
  if (fullRefundOffered) {
    return 'moved';
  }
  if (isOnWaitingList(application)) {
    return 'waiting';
  }
  if (refundInReview && awaitsAnswer(application)) {
    return 'in_review';
  }
  const wonSeat = hasTicket(application) && waitUntil;
  return wonSeat && toMs(now) <= toMs(wonSeatFreeUntil(waitUntil))
    ? 'won_seat'
    : null;
}

/** What a guest gets back for cancelling at `now`, by the terms their application froze. */
export function refundOnCancel({application, event, payment}, now) {
  const {feeKrw, refundRules} = application;
  const dueKrw =
    fullRefundReason(application, now) ||
    wentUnanswered(application, event, now)
      ? feeKrw
      : refundByRules({feeKrw, refundRules, startsAt: event.startsAt}, now);
  return Math.min(dueKrw, refundableKrw(payment));
}
