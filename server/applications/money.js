// What an application has paid and is owed. Moving the money is the job of payments/.
import {sql} from 'kysely';
import {anyOf} from '../db/anyOf.js';
import {inBatches} from '../db/batches.js';
import {builtOnce} from '../db/builtOnce.js';
import {advance} from './machine.js';

/** What is left of the payment `p` after its refunds, paid or owed. */
export const NET_KRW = sql`(p.amount_krw - p.refunded_krw - p.refund_owed_krw)`;

const selectUnfailed = builtOnce((db, {ids}) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('applicationId', '=', anyOf(ids))
    .where('status', '<>', sql.lit('failed')),
);

/** Gives each locked application its `payment`, unless every attempt failed. */
export async function withPayments(tx, applications) {
  const payments = await selectUnfailed(tx, {
    ids: applications.map(({id}) => id),
  });
  const byApplication = new Map(payments.map(row => [row.applicationId, row]));
  return applications.map(application =>
    Object.assign(application, {payment: byApplication.get(application.id)}),
  );
}

/** Records that each application is owed `by.amountOf(application)`, where that is above 0. */
export async function oweRefunds(tx, event, applications, reason, by) {
  const {db} = tx;
  const owed = applications.filter(application => by.amountOf(application) > 0);
  const refunds = [];
  for (const some of inBatches(owed)) {
    const rows = some.map(application => ({
      paymentId: application.payment.id,
      amountKrw: by.amountOf(application),
      reason,
      createdAt: by.now,
    }));
    const added = await db
      .with('added', () => db.insertInto('refunds').values(rows).returningAll())
      .updateTable('payments')
      .from('added')
      .set({refundOwedKrw: sql`refund_owed_krw + added.amount_krw`})
      .whereRef('payments.id', '=', 'added.paymentId')
      .returning(['added.id', 'added.amountKrw'])
      .execute();
    refunds.push(...added);
  }
  await advance(tx, event, owed, 'refund_started', by);
  return {
    refundIds: refunds.map(({id}) => id),
    refundKrw: refunds.reduce((sum, {amountKrw}) => sum + amountKrw, 0),
  };
}
