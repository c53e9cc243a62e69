// Writes what the processor says about a charge into our books, under the application's lock.
import {sql} from 'kysely';
import {isActive, isUnpaid} from '../../rules/application.js';
import {endApplications} from '../applications/end.js';
import {lockApplication} from '../applications/locks.js';
import {advance} from '../applications/machine.js';
import {oweRefunds, withPayments} from '../applications/money.js';
import {markPaid} from '../applications/paid.js';
import {builtOnce} from '../db/builtOnce.js';

// A reason may come through the guest's browser, and is shown to them.
const asCode = reason => (/^[\w.-]{1,64}$/.test(reason) ? reason : 'other');

const storeCapture = builtOnce((db, slots) => {
  const {applicationId, userId, amountKrw, providerRef, method, now} = slots;
  const capture = {
    status: 'captured',
    amountKrw,
    providerRef,
    method,
    checkoutRef: slots.checkoutRef,
    paidAt: now,
    methodToken: null,
    turnUntil: sql`now()`,
  };
  return db
    .insertInto('payments')
    .values({...capture, applicationId, userId, createdAt: now})
    .onConflict(conflict =>
      conflict
        .column('applicationId')
        .where('status', '<>', sql.lit('failed'))
        .doUpdateSet(capture)
        .where('payments.status', '=', 'authorized'),
    )
    .returning('id');
});

/**
 * Closes the open attempt as paid, or makes a payment if there is none. Money that buys
 * nothing is owed back. Gives what was found, or null if the charge was on record.
 */
export async function bookCharge(tx, {event, application}, charge) {
  const {amountKrw, providerRef, checkoutRef, method = null} = charge;
  const now = tx.clock.now();
  const [payment] = await storeCapture(tx, {
    applicationId: application.id,
    userId: application.userId,
    amountKrw,
    providerRef,
    checkoutRef,
    method,
    now,
  });
  if (!payment) {
    return null;
  }
  const by = {now, amountOf: () => amountKrw};
  const paid = [Object.assign(application, {payment})];
  if (!isActive(application)) {
    await advance(tx, event, paid, 'paid_late', by);
    await oweRefunds(tx, event, paid, 'paid_late', by);
    return 'paid_late';
  }
  if (isUnpaid(application) && amountKrw === application.feeKrw) {
    await markPaid(tx, event, application, by);
    return 'paid';
  }
  // One that is not unpaid has become free since its checkout opened, and stands.
  const giveBack = isUnpaid(application) ? endApplications : oweRefunds;
  await giveBack(tx, event, paid, 'voided', by);
  return 'wrong_amount';
}

export const bookDecline = ({db}, attemptId, reason) =>
  db
    .updateTable('payments')
    .set({status: 'failed', failureReason: asCode(reason), methodToken: null})
    .where('id', '=', attemptId)
    .where('status', '=', 'authorized')
    .execute();

/** A failure before any attempt of ours is kept as one, which is where the app reads reasons. */
export async function bookFailedCheckout(tx, applicationId, reason) {
  const {application} = await lockApplication(tx, applicationId, 'shared');
  const [{userId, eventId, status, feeKrw, payment}] = await withPayments(tx, [
    application,
  ]);
  if (isUnpaid(application) && !payment) {
    await tx.db
      .insertInto('payments')
      .values({
        applicationId,
        userId,
        amountKrw: feeKrw,
        status: 'failed',
        failureReason: asCode(reason),
        createdAt: tx.clock.now(),
      })
      .execute();
    const change = {applicationId, eventId, status};
    tx.live.toUsers([userId], 'application:changed', change);
  }
}
