// An attempt is on record before the processor hears of it, and stays 'authorized' until
// the processor gives a definite answer. Silence never counts as a decline.
import {isUnpaid} from '../../rules/application.js';
import {lockApplication} from '../applications/locks.js';
import {advance} from '../applications/machine.js';
import {oweRefunds} from '../applications/money.js';
import {markPaid} from '../applications/paid.js';
import {builtOnce} from '../db/builtOnce.js';
import {settleRefunds} from './refunds.js';
import {sweepUnsettled} from './unsettled.js';

const closeAttempt = builtOnce(
  (db, {id, status, providerRef, method, paidAt, failureReason}) =>
    db
      .updateTable('payments')
      .set({
        status,
        providerRef,
        method,
        paidAt,
        failureReason,
        methodToken: null,
      })
      .where('id', '=', id)
      .where('status', '=', 'authorized')
      .returning(['id', 'status']),
);

async function recordCharge(tx, attempt, answer, lockMode = 'seats') {
  const {id, applicationId, amountKrw} = attempt;
  const now = tx.clock.now();
  const {event, application} = await lockApplication(
    tx,
    applicationId,
    lockMode,
  );
  const {providerRef, method = null, reason} = answer;
  const outcome =
    answer.status === 'captured'
      ? {
          status: 'captured',
          providerRef,
          method,
          paidAt: now,
          failureReason: null,
        }
      : {
          status: 'failed',
          providerRef: null,
          method: null,
          paidAt: null,
          failureReason: reason,
        };
  const [payment] = await closeAttempt(tx, {id, ...outcome});
  if (payment?.status !== 'captured') {
    return [];
  }
  const by = {now, amountOf: () => amountKrw};
  if (isUnpaid(application)) {
    await markPaid(tx, event, application, by);
    return [];
  }
  const late = [{...application, payment}];
  await advance(tx, event, late, 'paid_late', by);
  return (await oweRefunds(tx, event, late, 'paid_late', by)).refundIds;
}

async function record(ctx, attempt, answer) {
  // The lighter lock gets one try. It times out against a cancellation that has the seat
  // lock and wants this application, and the next try then queues like any other.
  const lockModes = [attempt.lockMode];
  const refundIds = await ctx.transaction(tx =>
    recordCharge(tx, attempt, answer, lockModes.pop()),
  );
  await settleRefunds(ctx, refundIds);
}

/** Asks the processor for the money. Throws, leaving the attempt open, if it does not say. */
export async function confirmCharge(ctx, attempt) {
  const answer = await ctx.gateway.confirm({
    attemptId: attempt.id,
    orderId: attempt.applicationId,
    methodToken: attempt.methodToken,
    amountKrw: attempt.amountKrw,
  });
  await record(ctx, attempt, answer);
}

/**
 * Finds out what became of an attempt. If no charge shows, one may still be on its way,
 * so it is confirmed again under the same id instead of being written off.
 */
export async function recoverCharge(ctx, paymentId) {
  const attempt = await ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .where('status', '=', 'authorized')
    .executeTakeFirst();
  if (attempt) {
    const charge = await ctx.gateway.lookUp({orderId: attempt.applicationId});
    await (charge
      ? record(ctx, attempt, {...charge, status: 'captured'})
      : confirmCharge(ctx, attempt));
  }
}

export const settleOpenCharges = sweepUnsettled(
  'payments',
  'authorized',
  recoverCharge,
);
