// A refund is a debt first: written in the transaction that decides it, paid afterwards.
import {sql} from 'kysely';
import {lockApplication} from '../applications/locks.js';
import {advance} from '../applications/machine.js';
import {inBatches} from '../db/batches.js';
import {write} from '../http/route.js';
import {
  GATEWAY_CALLS_AT_ONCE,
  settleEach,
  sweepUnsettled,
} from './unsettled.js';

// The one refund that leaves its application's status alone.
export const PARTIAL_REFUND = 'host_partial';
// After this long a request stops starting refunds, and leaves the rest to the sweep.
const REQUEST_BUDGET_MS = 3000;
const MAX_FAILURE_LENGTH = 300;

export async function recordRefund(tx, {id, applicationId, amountKrw, reason}) {
  const {db} = tx;
  const now = tx.clock.now();
  const {event, application} = await lockApplication(
    tx,
    applicationId,
    'shared',
  );
  const isFirstToRecord = await db
    .with('paid', () =>
      db
        .updateTable('refunds')
        .set({status: 'paid', paidAt: now})
        .where('id', '=', id)
        .where('status', '=', 'owed')
        .returning('paymentId'),
    )
    .updateTable('payments')
    .from('paid')
    .set({
      refundedKrw: sql`refunded_krw + ${amountKrw}`,
      refundOwedKrw: sql`refund_owed_krw - ${amountKrw}`,
      status: sql`case when refunded_krw + ${amountKrw} = amount_krw
        then 'refunded' else 'partially_refunded' end`,
    })
    .whereRef('payments.id', '=', 'paid.paymentId')
    .returning('payments.id')
    .executeTakeFirst();
  if (isFirstToRecord) {
    const kind = reason === PARTIAL_REFUND ? 'partly_refunded' : 'refunded';
    await advance(tx, event, [application], kind, {
      now,
      amountOf: () => amountKrw,
    });
  }
}

async function askForRefund({db, gateway}, refund) {
  try {
    await gateway.refund({
      refundId: refund.id,
      orderId: refund.applicationId,
      providerRef: refund.providerRef,
      amountKrw: refund.amountKrw,
    });
  } catch (error) {
    const cause = String(error?.message ?? error);
    await db
      .updateTable('refunds')
      .set({lastFailure: cause.slice(0, MAX_FAILURE_LENGTH)})
      .where('id', '=', refund.id)
      .execute();
    throw error;
  }
}

async function settleRefund(ctx, id) {
  // Stamped first, so that sweeps and the back office can tell that a call is in flight.
  const refund = await ctx.db
    .updateTable('refunds as r')
    .from('payments as p')
    .set({triedAt: sql`now()`})
    .whereRef('p.id', '=', 'r.paymentId')
    .returning([
      'r.id',
      'r.amountKrw',
      'r.reason',
      'p.applicationId',
      'p.providerRef',
    ])
    .where('r.id', '=', id)
    .where('r.status', '=', 'owed')
    .executeTakeFirst();
  if (refund) {
    await askForRefund(ctx, refund);
    await ctx.transaction(tx => recordRefund(tx, refund));
  }
}

/** Pays refunds once their transaction has committed. It never fails: a debt stays a debt. */
export async function settleRefunds(ctx, refundIds) {
  const stopAtMs = performance.now() + REQUEST_BUDGET_MS;
  for (const ids of inBatches(refundIds, GATEWAY_CALLS_AT_ONCE)) {
    const settledCount = await settleEach(ctx, ids, settleRefund);
    if (settledCount === 0 || performance.now() > stopAtMs) {
      return;
    }
  }
}

export const settleOwedRefunds = sweepUnsettled(
  'refunds',
  'owed',
  settleRefund,
);

/** A write whose decision gives `refundIds`. They are paid before `answer` is asked. */
export const writeAndRefund = (decide, answer = (ctx, decided) => decided) =>
  write(decide, {
    async finish(ctx, decided, call) {
      await settleRefunds(ctx, decided.refundIds);
      return answer(ctx, decided, call);
    },
  });
