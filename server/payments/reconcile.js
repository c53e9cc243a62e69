// Compares our books with the processor's. It sends no money: what it leaves owed, sweeps pay.
import {sql} from 'kysely';
import PQueue from 'p-queue';
import {bookOrder, compareOrder, hasOrder, isOrderId} from './orders.js';
import {GATEWAY_CALLS_AT_ONCE} from './unsettled.js';

const REPAIRS = {
  paid: 'A charge was missing from our books',
  paid_late: 'A charge came after its application ended, and is owed back',
  wrong_amount: 'A charge was not for the fee, and is owed back',
  refund_paid: 'A refund of ours had gone through the processor',
  refund_unasked: 'A refund was missing from our books',
};

// A lost charge or refund leaves no trace here, so every application that could have had one counts.
const ourOrders = ({db}, {from, to}) =>
  db
    .selectFrom('applications as a')
    .innerJoin('events as e', 'e.id', 'a.eventId')
    .leftJoin('payments as p', join =>
      join.onRef('p.applicationId', '=', 'a.id').on('p.status', '<>', 'failed'),
    )
    .select('a.id as orderId')
    .where('a.createdAt', '<', to)
    .where(sql`(a.fee_krw > 0 or p.id is not null)`)
    .where(
      sql`(greatest(e.ends_at, p.paid_at) >= ${from}
        or p.status = 'authorized' or p.refund_owed_krw > 0
        or p.id in (select payment_id from refunds where paid_at >= ${from}))`,
    )
    .orderBy('a.seq')
    .execute();

/** Every order that a gateway with `listOrders` has for a period. */
export async function listAllOrders(gateway, {from, to}, onPage) {
  const period = {from: from.toISOString(), to: to.toISOString()};
  const orders = [];
  let cursor = null;
  do {
    const page = await gateway.listOrders({...period, cursor});
    orders.push(...page.orders);
    cursor = page.nextCursor;
    onPage?.(orders.length);
  } while (cursor);
  return orders;
}

/** Our orders of the period and `theirs`, each once, with the checkouts that `theirs` name. */
export async function ordersToCompare(ctx, period, theirs) {
  const refsByOrder = new Map();
  // Another shop may share the merchant account, with ids of its own kind.
  const all = [...(await ourOrders(ctx, period)), ...theirs];
  for (const {orderId, checkoutRef} of all.filter(o => isOrderId(o.orderId))) {
    const refs = refsByOrder.get(orderId) ?? new Set();
    refsByOrder.set(orderId, checkoutRef ? refs.add(checkoutRef) : refs);
  }
  return [...refsByOrder].flatMap(([orderId, refs]) =>
    (refs.size > 0 ? [...refs] : [null]).map(checkoutRef => ({
      orderId,
      checkoutRef,
    })),
  );
}

async function reviewUnknown({gateway}, order) {
  const charge = await gateway.lookUp({...order, providerRef: null});
  if (!charge) {
    return [];
  }
  return charge.refundedKrw < charge.amountKrw
    ? [{charge, problem: 'No application here has this charge'}]
    : [];
}

async function repair(ctx, {orderId}, charge, {isDryRun}) {
  const undo = new Error('Only a dry run');
  let found;
  await ctx
    .transaction(async tx => {
      found = await bookOrder(tx, orderId, charge);
      if (isDryRun) {
        throw undo;
      }
    })
    .catch(error => error === undo || Promise.reject(error));
  return found.map(name => ({charge, repair: REPAIRS[name]}));
}

async function review(ctx, order, options) {
  if (!(await hasOrder(ctx, order.orderId))) {
    return reviewUnknown(ctx, order);
  }
  const {charge, conflict, hasNews} = await compareOrder(ctx, order);
  if (conflict) {
    return [{charge, problem: conflict}];
  }
  return hasNews ? repair(ctx, order, charge, options) : [];
}

/** Calls `onOrder(order, findings)` for each. A finding is `{charge?, repair}` or `{charge?, problem}`. */
export const reconcile = (ctx, orders, {onOrder, ...options}) =>
  new PQueue({concurrency: GATEWAY_CALLS_AT_ONCE}).addAll(
    orders.map(order => async () => {
      const findings = await review(ctx, order, options).catch(error => [
        {problem: `It could not be compared: ${error?.message ?? error}`},
      ]);
      onOrder(order, findings);
    }),
  );
