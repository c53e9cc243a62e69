// Each checkout is stored before the guest sees it. Some processors take the money on their own
// page, and then only a look-up finds a guest who paid and closed the browser.
import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {DAY_MS, MINUTE_MS, toMs} from '../../rules/koreaTime.js';
import {applicationSql} from '../applications/predicates.js';
import {refuseBecause} from '../applications/refusals.js';
import {builtOnce} from '../db/builtOnce.js';
import {fromJsonText} from '../db/json.js';
import {refuse} from '../http/errors.js';
import {bookFailedCheckout} from './bookCharges.js';
import {settleOrder} from './refunds.js';

const LONGEST_OPEN_MS = 30 * MINUTE_MS;
// A guest who reaches such a page in a hold's last seconds still gets to finish.
const LEAST_TO_CAPTURE_MS = 5 * MINUTE_MS;
// Not every processor closes its page when asked to.
const WATCHED_AFTER_EXPIRY_MS = DAY_MS;

// The application may have ended while the processor was answering.
const insertIfUnpaid = builtOnce(
  (_, slots) => sql`
    insert into checkouts (
      id, application_id, checkout_ref, return_url, language, page_data, expires_at, keeps_hold)
    select ${slots.id}, a.id, ${slots.checkoutRef}, ${slots.returnUrl}, ${slots.language},
      ${fromJsonText(slots.pageData)}, ${slots.expiresAt}, ${slots.keepsHold}
    from applications a where a.id = ${slots.orderId} and ${applicationSql.isUnpaid('a')}
    for share
    returning id`,
);

function expiryOf({payDueAt}, keepsHold, now) {
  const leftMs = Math.min(toMs(payDueAt) - now, LONGEST_OPEN_MS);
  const leastMs = keepsHold ? LEAST_TO_CAPTURE_MS : 0;
  return new Date(toMs(now) + Math.max(leftMs, leastMs)).toISOString();
}

async function askForCheckout(ctx, request) {
  const answer = await ctx.gateway.openCheckout(request).catch(err => {
    ctx.log.warn({err}, 'checkout did not open');
    refuse(
      503,
      'gateway_unavailable',
      'The payment processor is not answering.',
    );
  });
  if (answer.status === 'declined') {
    const {reason} = answer;
    await ctx.transaction(tx =>
      bookFailedCheckout(tx, request.orderId, reason),
    );
    refuse(402, 'payment_declined', 'The checkout was declined.', {reason});
  }
  return answer;
}

export async function openCheckout(ctx, order, {body, now}) {
  const id = randomUUID();
  const {orderId, orderName, amountKrw, holdsSeat} = order;
  const {method, language, device} = body;
  const returnUrl = `${body.returnUrl}&checkout=${id}`;
  const keepsHold = holdsSeat && ctx.gateway.capturesAtCheckout;
  const expiresAt = expiryOf(order, keepsHold, now);
  const answer = await askForCheckout(ctx, {
    orderId,
    orderName,
    amountKrw,
    method,
    language,
    device,
    returnUrl,
    expiresAt,
  });
  const [stored] = await insertIfUnpaid(ctx, {
    id,
    orderId,
    returnUrl,
    expiresAt,
    keepsHold,
    language,
    checkoutRef: answer.checkoutRef ?? null,
    pageData: JSON.stringify(answer.pageData) ?? null,
  });
  if (!stored) {
    refuseBecause('application_ended');
  }
  const ownPage = new URL(`/payments/checkout/${id}`, returnUrl).href;
  return {checkoutUrl: answer.checkoutUrl ?? ownPage};
}

/** Looks a checkout up. `isOver` says that the guest has left its page. */
export async function settleCheckout(ctx, id, {isOver} = {}) {
  const {db, clock} = ctx;
  const checkout = await db
    .selectFrom('checkouts')
    .select(['applicationId as orderId', 'checkoutRef', 'expiresAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  // Read before the look-up, which says nothing of what is paid while it is on its way.
  const expiredForMs = clock.now() - checkout?.expiresAt;
  if (!checkout || (await settleOrder(ctx, checkout))) {
    return;
  }
  if (expiredForMs >= WATCHED_AFTER_EXPIRY_MS) {
    await db.deleteFrom('checkouts').where('id', '=', id).execute();
  } else if (expiredForMs >= 0 || isOver) {
    await db
      .updateTable('checkouts')
      .set({keepsHold: false})
      .where('id', '=', id)
      .execute();
  }
}

/** Drops the checkouts of paid orders, and stops those that keep an overdue hold from backing off. */
export async function tidyCheckouts({db}, now) {
  const unlocked = condition =>
    sql`id = any(array(select id from checkouts c where ${condition} for update skip locked))`;
  const isPaid = sql`(select true from payments
    where application_id = c.application_id and paid_at is not null)`;
  await db.deleteFrom('checkouts').where(unlocked(isPaid)).execute();
  await db
    .updateTable('checkouts')
    .set({retryCount: 0})
    .where(unlocked(sql`keeps_hold and expires_at <= ${now}`))
    .execute();
}

export const OPEN_CHECKOUTS = {
  table: 'checkouts',
  // An order with an attempt is looked up as an open charge.
  open: query =>
    query.innerJoin('applications as a', 'a.id', 't.applicationId')
      .where(sql`not exists (
        select from payments where application_id = a.id and status <> 'failed')`),
  settle: settleCheckout,
};
