import {refundableKrw} from '../../rules/refund.js';
import {endApplications} from '../applications/end.js';
import {lockApplication} from '../applications/locks.js';
import {oweRefunds, withPayments} from '../applications/money.js';
import {refuseBecause} from '../applications/refusals.js';
import {requireOwn} from '../staff/ownership.js';
import {PARTIAL_REFUND} from './bookRefunds.js';

/** Refunding a part changes nothing else. Refunding all that remains ends the application. */
export async function refundAsHost(tx, {viewer, now, params, body}) {
  const found = await tx.db
    .selectFrom('payments')
    .select('applicationId')
    .where('id', '=', params.id)
    .executeTakeFirst();
  const {event, application} = await lockApplication(
    tx,
    found?.applicationId,
    'seats',
  );
  requireOwn(viewer, event, 'payment');
  const [{payment}] = await withPayments(tx, [application]);
  const remainingKrw = payment?.id === params.id ? refundableKrw(payment) : 0;
  if ((body.expectedRefundableKrw ?? remainingKrw) !== remainingKrw) {
    refuseBecause('refundable_changed', {refundableKrw: remainingKrw});
  }
  if (body.amountKrw > remainingKrw) {
    refuseBecause('refund_too_large', {refundableKrw: remainingKrw});
  }
  const by = {actorId: viewer.id, now, amountOf: () => body.amountKrw};
  return body.amountKrw === remainingKrw
    ? endApplications(tx, event, [application], 'host_refunded', by)
    : oweRefunds(tx, event, [application], PARTIAL_REFUND, by);
}
