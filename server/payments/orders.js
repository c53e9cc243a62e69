// An order is an application as the processor knows it. Whatever prompts a look at one,
// only the processor's own answer changes our books.
import {lockApplication} from '../applications/locks.js';
import {withPayments} from '../applications/money.js';
import {bookCharge} from './bookCharges.js';
import {bookRefundedSum, refundedByProcessorKrw} from './bookRefunds.js';

export const isOrderId = text =>
  typeof text === 'string' &&
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(text);

export const hasOrder = async ({db}, orderId) =>
  isOrderId(orderId) &&
  Boolean(
    await db
      .selectFrom('applications')
      .select('id')
      .where('id', '=', orderId)
      .executeTakeFirst(),
  );

async function checkoutRefsOf({db}, order, payment) {
  const checkouts = payment?.paidAt
    ? []
    : await db
        .selectFrom('checkouts')
        .select('checkoutRef')
        .where('applicationId', '=', order.orderId)
        .orderBy('seq', 'desc')
        .execute();
  const refs = [payment, ...checkouts].map(each => each?.checkoutRef);
  return refs.some(Boolean) ? new Set(refs.filter(Boolean)) : [null];
}

async function findCharge(ctx, order, payment) {
  const isOneCheckout = order.checkoutRef && !payment?.paidAt;
  const refs = isOneCheckout
    ? [order.checkoutRef]
    : await checkoutRefsOf(ctx, order, payment);
  for (const checkoutRef of refs) {
    const charge = await ctx.gateway.lookUp({
      orderId: order.orderId,
      checkoutRef,
      providerRef: payment?.providerRef ?? null,
    });
    if (charge) {
      return {...charge, checkoutRef};
    }
  }
  return null;
}

/** How a paid payment differs from its charge in a way that no entry of ours can mend. */
function conflictOf(payment, charge) {
  if (!charge) {
    return 'The processor has no such charge';
  }
  const {providerRef, amountKrw, refundedKrw} = charge;
  if (providerRef !== payment.providerRef || amountKrw !== payment.amountKrw) {
    return `The processor charged ${amountKrw} as ${providerRef}, and our books say ${payment.amountKrw} as ${payment.providerRef}`;
  }
  const expectedKrw = refundedByProcessorKrw(payment);
  return refundedKrw < expectedKrw
    ? `The processor has refunded ${refundedKrw}, and our books say ${expectedKrw}`
    : null;
}

/**
 * Looks up `{orderId, checkoutRef?}`. Gives the processor's `charge` or null, a `conflict` in
 * words if there is one, and whether the charge `hasNews` for our books.
 */
export async function compareOrder(ctx, order) {
  // Ours first, so that a refund paid meanwhile cannot look like one that is missing.
  const [{payment}] = await withPayments(ctx, [{id: order.orderId}]);
  const charge = await findCharge(ctx, order, payment);
  if (!payment?.paidAt) {
    return {charge, hasNews: Boolean(charge)};
  }
  const conflict = conflictOf(payment, charge);
  const hasNews =
    !conflict && charge.refundedKrw > refundedByProcessorKrw(payment);
  return {charge, conflict, hasNews};
}

/** Brings our books up to a charge, and gives the names of what was found. */
export async function bookOrder(tx, orderId, charge) {
  const locked = await lockApplication(tx, orderId, 'seats');
  return [
    await bookCharge(tx, locked, charge),
    await bookRefundedSum(tx, locked, charge),
  ].filter(Boolean);
}

/** Compares an order and books its news. It may leave refunds owed, and sends none. */
export async function syncOrder(ctx, order) {
  const {orderId} = order;
  const {charge, conflict, hasNews} = await compareOrder(ctx, order);
  if (conflict) {
    ctx.log.error({orderId, conflict}, 'books differ from the processor');
  }
  if (hasNews) {
    const found = await ctx.transaction(tx => bookOrder(tx, orderId, charge));
    ctx.log.info({orderId, found}, 'booked from a look-up');
  }
  return {charge, conflict, hasNews};
}
