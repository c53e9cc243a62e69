import {answerDueAt} from './application.js';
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
const wentUnanswered = ({status, reviewSince}, event, now) =>
  status === 'pending_review' &&
  toMs(now) >= toMs(answerDueAt(event, reviewSince));

/** What a guest gets back for cancelling at `now`, by the terms their application froze. */
export function refundOnCancel({application, event, payment}, now) {
  const {feeKrw, refundRules, fullRefundOffered} = application;
  const dueKrw =
    fullRefundOffered || wentUnanswered(application, event, now)
      ? feeKrw
      : refundByRules({feeKrw, refundRules, startsAt: event.startsAt}, now);
  return Math.min(dueKrw, refundableKrw(payment));
}
