// A refund is a debt first: written in the transaction that decides it, paid afterwards.
// Some processors pay whatever they are sent, so each is sent in its payment's turn, and
// only after a look-up has shown that it is still owed.
import {sql} from 'kysely';
import {lockApplication} from '../applications/locks.js';
import {write} from '../http/route.js';
import {bookRefund} from './bookRefunds.js';
import {syncOrder} from './orders.js';
import {IS_TURN_TAKEN, takeTurn} from './turns.js';
import {
  GATEWAY_CALLS_AT_ONCE,
  settleInBatches,
  waitAWhile,
} from './unsettled.js';

// After this long a request stops starting refunds, and leaves the rest to the sweep.
const REQUEST_BUDGET_MS = 3000;
const MAX_FAILURE_LENGTH = 300;

const selectOwed = ({db}) =>
  db
    .selectFrom('refunds as r')
    .innerJoin('payments as p', 'p.id', 'r.paymentId')
    .select(['r.id', 'r.amountKrw', 'r.reason', 'r.paymentId'])
    .select('p.applicationId as orderId')
    .where('r.status', '=', 'owed');

// They take turns, so that one which the processor refuses does not block the rest.
const nextOwed = (ctx, orderId) =>
  selectOwed(ctx)
    .where('p.applicationId', '=', orderId)
    .orderBy('r.sentAt', order => order.asc().nullsFirst())
    .orderBy('r.seq')
    .executeTakeFirst();

const stampIfOwed = ({db}, id, changes) =>
  db
    .updateTable('refunds')
    .set({triedAt: sql`now()`, ...changes})
    .where('id', '=', id)
    .where('status', '=', 'owed')
    .returning('id')
    .executeTakeFirst();

const turnMsOf = ({gateway}) => gateway.timeoutMs + gateway.doubtMs;

async function payInTurn(ctx, refund, keepTurnFor) {
  const {id, orderId, amountKrw} = refund;
  let isInDoubt = false;
  try {
    const {charge, conflict} = await syncOrder(ctx, {orderId});
    if (conflict) {
      throw new Error(conflict);
    }
    const maySend =
      (await keepTurnFor(turnMsOf(ctx))) &&
      (await stampIfOwed(ctx, id, {sentAt: sql`clock_timestamp()`}));
    if (!maySend) {
      return;
    }
    isInDoubt = true;
    const {status, reason} = await ctx.gateway.refund({
      refundId: id,
      orderId,
      providerRef: charge.providerRef,
      amountKrw,
      balanceKrw: charge.amountKrw - charge.refundedKrw,
    });
    if (status === 'declined') {
      isInDoubt = false;
      throw new Error(reason);
    }
    await ctx.transaction(async tx =>
      bookRefund(tx, await lockApplication(tx, orderId, 'shared'), refund),
    );
    isInDoubt = false;
  } catch (error) {
    const cause = String(error?.message ?? error).slice(0, MAX_FAILURE_LENGTH);
    await stampIfOwed(ctx, id, {lastFailure: cause});
    throw error;
  } finally {
    await keepTurnFor(isInDoubt ? ctx.gateway.doubtMs : 0);
  }
}

/** Pays all that an order is owed. If the turn is someone else's, they or a sweep will. */
export async function payWhatIsOwed(ctx, orderId) {
  const refund = await nextOwed(ctx, orderId);
  const keepTurnFor =
    refund && (await takeTurn(ctx, refund.paymentId, turnMsOf(ctx)));
  if (keepTurnFor) {
    await payInTurn(ctx, refund, keepTurnFor);
    await payWhatIsOwed(ctx, orderId);
  }
}

/** Books what the processor has for an order, and gives back money that bought nothing. */
export async function settleOrder(ctx, order) {
  const {charge, hasNews} = await syncOrder(ctx, order);
  if (hasNews) {
    await payWhatIsOwed(ctx, order.orderId);
  }
  return charge;
}

async function settleRefund(ctx, id) {
  const refund = await selectOwed(ctx)
    .where('r.id', '=', id)
    .executeTakeFirst();
  if (refund) {
    await payWhatIsOwed(ctx, refund.orderId);
  }
}

/** Pays refunds once their transaction has committed. It never fails: a debt stays a debt. */
export async function settleRefunds(ctx, refundIds) {
  const ids = [...refundIds];
  const nextIds = () => ids.splice(0, GATEWAY_CALLS_AT_ONCE);
  if (ctx.gateway) {
    await waitAWhile(
      ctx,
      settleInBatches(ctx, nextIds, settleRefund, REQUEST_BUDGET_MS),
    );
  }
}

export const OWED_REFUNDS = {
  table: 'refunds',
  open: query =>
    query
      .innerJoin('payments as p', 'p.id', 't.paymentId')
      .innerJoin('applications as a', 'a.id', 'p.applicationId')
      .where('t.status', '=', sql.lit('owed'))
      .where(sql`not ${IS_TURN_TAKEN}`),
  settle: settleRefund,
};

/** A write whose decision gives `refundIds`. They are paid before `answer` is asked. */
export const writeAndRefund = (decide, answer = (ctx, decided) => decided) =>
  write(decide, {
    async finish(ctx, decided, call) {
      await settleRefunds(ctx, decided.refundIds);
      return answer(ctx, decided, call);
    },
  });
