// An attempt is on record before the processor hears of it, and stays 'authorized' until
// the processor gives a definite answer. Silence never counts as a decline.
import {sql} from 'kysely';
import {lockApplication} from '../applications/locks.js';
import {bookCharge, bookDecline} from './bookCharges.js';
import {payWhatIsOwed, settleOrder} from './refunds.js';
import {takeTurn} from './turns.js';

/** Asks the processor for the money. Throws, leaving the attempt open, if it does not say. */
export async function confirmCharge(ctx, attempt) {
  const {id, applicationId: orderId, methodToken, checkoutRef} = attempt;
  const answer = await ctx.gateway.confirm({
    attemptId: id,
    orderId,
    methodToken,
    checkoutRef,
    amountKrw: attempt.amountKrw,
  });
  if (answer.status === 'declined') {
    await bookDecline(ctx, id, answer.reason);
    return;
  }
  const {amountKrw = attempt.amountKrw} = answer;
  // The lighter lock gets one try. It times out against a cancellation that has the seat
  // lock and wants this application, and the next try then queues like any other.
  const lockModes = amountKrw === attempt.amountKrw ? [attempt.lockMode] : [];
  const found = await ctx.transaction(async tx => {
    const mode = lockModes.pop() ?? 'seats';
    const locked = await lockApplication(tx, orderId, mode);
    return bookCharge(tx, locked, {...answer, amountKrw, checkoutRef});
  });
  if (found !== 'paid') {
    await payWhatIsOwed(ctx, orderId);
  }
}

/**
 * Finds out what became of an attempt. If no charge shows by the end of the last confirm's
 * turn, it is confirmed again under the same id instead of being written off.
 */
export async function recoverCharge(ctx, paymentId) {
  const attempt = await ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .where('status', '=', 'authorized')
    .executeTakeFirst();
  const isDue =
    attempt &&
    !(await settleOrder(ctx, {orderId: attempt.applicationId})) &&
    (await takeTurn(ctx, paymentId, ctx.gateway.doubtMs));
  if (isDue) {
    await confirmCharge(ctx, attempt);
  }
}

export const OPEN_CHARGES = {
  table: 'payments',
  open: query =>
    query
      .innerJoin('applications as a', 'a.id', 't.applicationId')
      .where('t.status', '=', sql.lit('authorized')),
  settle: recoverCharge,
};
