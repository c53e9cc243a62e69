import {isActive} from '../../rules/application.js';
import {seatsLeftFor} from '../../rules/eligibility.js';
import {lockOwnApplication} from '../applications/locks.js';
import {withPayments} from '../applications/money.js';
import {refuseBecause} from '../applications/refusals.js';
import {builtOnce} from '../db/builtOnce.js';
import {toEvent} from '../events/eventRows.js';
import {refuse} from '../http/errors.js';
import {confirmCharge, recoverCharge} from './charges.js';
import {loadPayment} from './history.js';
import {whileSettling} from './unsettled.js';

// JSON drops symbols, so only the request that made an attempt has this. A retry,
// which reads the decision back, looks the charge up first.
const NEW_ATTEMPT = Symbol('new attempt');

async function lockPayable(tx, {viewer, body}) {
  const locked = await lockOwnApplication(
    tx,
    viewer,
    body.applicationId,
    'shared',
  );
  if (!isActive(locked.application)) {
    refuseBecause('application_ended');
  }
  return locked;
}

/** The code for why no new charge may start, or null. */
function chargeProblem({gateway}, {event, application}, now) {
  if (application.status !== 'pending_payment') {
    return 'already_paid';
  }
  if (now >= event.applyUntil) {
    return 'applications_closed';
  }
  if (seatsLeftFor(toEvent(event, now), application.gender) <= 0) {
    return 'event_full';
  }
  return gateway ? null : 'payments_unavailable';
}

export async function prepareCheckout(tx, call) {
  const locked = await lockPayable(tx, call);
  const [{id, feeKrw, payment}] = await withPayments(tx, [locked.application]);
  if (payment?.status === 'authorized') {
    refuseBecause('payment_pending', {paymentId: payment.id});
  }
  const problem = chargeProblem(tx, locked, call.now);
  return problem
    ? refuseBecause(problem)
    : {orderId: id, orderName: locked.event.title, amountKrw: feeKrw};
}

export async function openCheckout(ctx, order, {body}) {
  const {method, language, returnUrl} = body;
  try {
    return await ctx.gateway.openCheckout({
      ...order,
      method,
      language,
      returnUrl,
    });
  } catch (err) {
    ctx.log.warn({err}, 'checkout did not open');
    return refuse(
      503,
      'gateway_unavailable',
      'The payment processor is not answering.',
    );
  }
}

const insertAttempt = builtOnce(
  (db, {applicationId, userId, amountKrw, methodToken, createdAt}) =>
    db
      .insertInto('payments')
      .values({
        applicationId,
        userId,
        amountKrw,
        methodToken,
        createdAt,
        status: 'authorized',
      })
      .onConflict(conflict => conflict.doNothing())
      .returning(['id', 'applicationId', 'amountKrw', 'methodToken']),
);

async function newAttempt(tx, {id, userId, feeKrw}, {body, now}) {
  const [attempt] = await insertAttempt(tx, {
    applicationId: id,
    userId,
    amountKrw: feeKrw,
    methodToken: body.methodToken,
    createdAt: now,
  });
  return attempt;
}

/** Records an attempt, unless one is open or paid already: then that one is the answer. */
export async function beginPayment(tx, call) {
  const locked = await lockPayable(tx, call);
  const problem = chargeProblem(tx, locked, call.now);
  const attempt = !problem && (await newAttempt(tx, locked.application, call));
  if (attempt) {
    return {paymentId: attempt.id, [NEW_ATTEMPT]: attempt};
  }
  const [{payment}] = await withPayments(tx, [locked.application]);
  return payment ? {paymentId: payment.id} : refuseBecause(problem);
}

export async function finishPayment(ctx, decided, {viewer}) {
  const {paymentId, [NEW_ATTEMPT]: attempt} = decided;
  await (
    attempt
      ? whileSettling(paymentId, () => confirmCharge(ctx, attempt))
      : recoverCharge(ctx, paymentId)
  ).catch(err => ctx.log.warn({err, paymentId}, 'charge left open'));
  const payment = await loadPayment(ctx, viewer, paymentId);
  if (payment.status === 'authorized') {
    refuse(504, 'payment_pending', 'The payment is being checked.', {
      paymentId,
    });
  }
  if (payment.status === 'failed') {
    refuse(402, 'payment_declined', 'The payment was declined.', {
      id: paymentId,
      status: 'failed',
      reason: payment.failureReason,
    });
  }
  return payment;
}
