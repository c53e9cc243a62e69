import {sql} from 'kysely';
import {isManager} from '../../rules/staff.js';
import {PAYMENT_JSON} from '../applications/receipt.js';
import {builtOnce} from '../db/builtOnce.js';
import {notFound} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';

export {paymentSchema} from '../applications/receipt.js';

const payments = db =>
  db
    .selectFrom('payments as p')
    .innerJoin('applications as a', 'a.id', 'p.applicationId')
    .innerJoin('events as e', 'e.id', 'a.eventId')
    .innerJoin('businesses as b', 'b.id', 'e.businessId')
    .select(PAYMENT_JSON.as('payment'));

/** A person's payments with their refunds, newest first. */
export async function paymentsPage({db}, userId, cursor) {
  const {items, nextCursor} = await pageByTime(
    payments(db).where('p.userId', '=', userId),
    {cursor, by: ['p.createdAt', 'p.id']},
  );
  return {items: items.map(row => row.payment), nextCursor};
}

const selectPayment = builtOnce((db, {paymentId, userId, businessId}) =>
  payments(db)
    .where('p.id', '=', paymentId)
    .where(sql`(p.user_id = ${userId} or b.id = ${businessId})`),
);

/** A payment that the viewer made, or that the business they manage took. */
export async function loadPayment(ctx, viewer, paymentId) {
  const [row] = await selectPayment(ctx, {
    paymentId,
    userId: viewer.id,
    businessId: isManager(viewer) ? viewer.businessId : null,
  });
  return row?.payment ?? notFound('payment');
}
