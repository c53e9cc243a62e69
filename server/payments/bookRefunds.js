// Writes refunds that have been paid into our books, under the application's lock.
import {sql} from 'kysely';
import {isActive} from '../../rules/application.js';
import {refundableKrw} from '../../rules/refund.js';
import {endApplications} from '../applications/end.js';
import {advance} from '../applications/machine.js';
import {oweRefunds, withPayments} from '../applications/money.js';

// Leaves the status alone even once its application has ended.
export const PARTIAL_REFUND = 'host_partial';

/** What the processor should say that it has refunded. */
export const refundedByProcessorKrw = payment =>
  payment.refundedKrw - payment.refundedByHandKrw;

/** Marks an owed refund paid. `isByHand` means that the money did not go through the processor. */
export async function bookRefund(tx, {event, application}, refund) {
  const {id, amountKrw, reason, isByHand} = refund;
  const {db} = tx;
  const now = tx.clock.now();
  const isFirstToRecord = await db
    .with('paid', () =>
      db
        .updateTable('refunds')
        .set({status: 'paid', paidAt: now, amountKrw})
        .where('id', '=', id)
        .where('status', '=', 'owed')
        .returning('paymentId'),
    )
    .updateTable('payments')
    .from('paid')
    .set({
      refundedKrw: sql`refunded_krw + ${amountKrw}`,
      refundedByHandKrw: sql`refunded_by_hand_krw + ${isByHand ? amountKrw : 0}`,
      refundOwedKrw: sql`refund_owed_krw - ${amountKrw}`,
      status: sql`case when refunded_krw + ${amountKrw} = amount_krw
        then 'refunded' else 'partially_refunded' end`,
    })
    .whereRef('payments.id', '=', 'paid.paymentId')
    .returning('payments.id')
    .executeTakeFirst();
  if (isFirstToRecord) {
    const keepsStatus = reason === PARTIAL_REFUND || isActive(application);
    const kind = keepsStatus ? 'partly_refunded' : 'refunded';
    await advance(tx, event, [application], kind, {
      now,
      amountOf: () => amountKrw,
    });
  }
}

/** Counts `krw` against owed refunds in turn, and gives what is left of it. */
async function payOff(tx, locked, refunds, krw) {
  let leftKrw = krw;
  // One of just that size is the likeliest to have been paid.
  const fits = refund => Number(refund.amountKrw === krw);
  for (const refund of refunds.toSorted((a, b) => fits(b) - fits(a))) {
    const amountKrw = Math.min(leftKrw, refund.amountKrw);
    if (amountKrw === 0) {
      break;
    }
    await bookRefund(tx, locked, {...refund, amountKrw});
    if (amountKrw < refund.amountKrw) {
      // Under a new id, since a processor ties an idempotency key to its amount.
      const {paymentId, reason, createdAt} = refund;
      const restKrw = refund.amountKrw - amountKrw;
      await tx.db
        .insertInto('refunds')
        .values({paymentId, reason, createdAt, amountKrw: restKrw})
        .execute();
    }
    leftKrw -= amountKrw;
  }
  return leftKrw;
}

// "By hand" often means in the processor's console, and then it shows up there after all.
async function matchPaidByHand({db}, {id, refundedByHandKrw}, krw) {
  const matchedKrw = Math.min(krw, refundedByHandKrw);
  await db
    .updateTable('payments')
    .set({refundedByHandKrw: refundedByHandKrw - matchedKrw})
    .where('id', '=', id)
    .execute();
  return krw - matchedKrw;
}

async function bookUnasked(tx, locked, amountKrw) {
  const {event, application} = locked;
  const isAllThatRemains = amountKrw === refundableKrw(application.payment);
  const owe = isAllThatRemains ? endApplications : oweRefunds;
  const {refundIds} = await owe(tx, event, [application], 'voided', {
    now: tx.clock.now(),
    amountOf: () => amountKrw,
  });
  await bookRefund(tx, locked, {id: refundIds[0], amountKrw});
}

/**
 * Accounts for what the processor has refunded beyond our books: as refunds that we sent,
 * then those paid by hand, then other debts, and last as a refund that nobody here asked for.
 * Gives what was found, or null.
 */
export async function bookRefundedSum(tx, locked, {refundedKrw}) {
  const [{payment}] = await withPayments(tx, [locked.application]);
  let leftKrw = refundedKrw - refundedByProcessorKrw(payment);
  if (leftKrw <= 0) {
    return null;
  }
  const owed = await tx.db
    .selectFrom('refunds')
    .selectAll()
    .where('paymentId', '=', payment.id)
    .where('status', '=', 'owed')
    .orderBy('sentAt', 'desc')
    .orderBy('seq')
    .execute();
  const sent = owed.filter(refund => refund.sentAt);
  const unsent = owed.filter(refund => !refund.sentAt);
  leftKrw = await payOff(tx, locked, sent, leftKrw);
  leftKrw = await matchPaidByHand(tx, payment, leftKrw);
  leftKrw = await payOff(tx, locked, unsent, leftKrw);
  if (leftKrw === 0) {
    return 'refund_paid';
  }
  await bookUnasked(tx, locked, leftKrw);
  return 'refund_unasked';
}
