import {applicationsCloseAt, isActive} from '../../rules/application.js';
import {seatsLeftFor} from '../../rules/eligibility.js';
import {lockOwnApplication} from '../applications/locks.js';
import {refuseBecause} from '../applications/refusals.js';
import {toEvent} from '../events/eventRows.js';
import {refuse} from '../http/errors.js';
import {confirmCharge, recoverCharge} from './charges.js';
import {loadPayment} from './history.js';
import {withPayments} from './refunds.js';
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
  await withPayments(tx, [locked.application]);
  return locked;
}

function requireChargeable(tx, {event, application}, now) {
  if (application.status !== 'pending_payment') {
    refuseBecause('already_paid');
  }
  if (now >= applicationsCloseAt(event)) {
    refuseBecause('applications_closed');
  }
  if (seatsLeftFor(toEvent(event, now), application.gender) <= 0) {
    refuseBecause('event_full');
  }
  if (!tx.gateway) {
    refuseBecause('payments_unavailable');
  }
}

export async function prepareCheckout(tx, call) {
  const locked = await lockPayable(tx, call);
  const {id, feeKrw, payment} = locked.application;
  if (payment?.status === 'authorized') {
    refuseBecause('payment_pending', {paymentId: payment.id});
  }
  requireChargeable(tx, locked, call.now);
  return {orderId: id, orderName: locked.event.title, amountKrw: feeKrw};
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

/** Records an attempt, unless one is open or paid already: then that one is the answer. */
export async function beginPayment(tx, call) {
  const locked = await lockPayable(tx, call);
  const {id, userId, feeKrw, payment} = locked.application;
  if (payment) {
    return {paymentId: payment.id};
  }
  requireChargeable(tx, locked, call.now);
  const attempt = await tx.db
    .insertInto('payments')
    .values({
      applicationId: id,
      userId,
      amountKrw: feeKrw,
      status: 'authorized',
      methodToken: call.body.methodToken,
      createdAt: call.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return {paymentId: attempt.id, [NEW_ATTEMPT]: attempt};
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
