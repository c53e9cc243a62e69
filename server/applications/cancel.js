import {cancelProblem, isPending} from '../../rules/application.js';
import {refundOnCancel} from '../../rules/refund.js';
import {endApplications} from './end.js';
import {lockApplication, lockOwnApplication} from './locks.js';
import {applicationSql} from './predicates.js';
import {refuseBecause} from './refusals.js';

function endByRules(tx, {event, application}, reason, now) {
  // The amount is asked for after the status has changed.
  const asItStood = {...application};
  return endApplications(tx, event, [application], reason, {
    actorId: application.userId,
    now,
    amountOf: ({payment}) =>
      refundOnCancel({application: asItStood, event, payment}, now),
  });
}

export async function cancel(tx, {viewer, now, params, body}) {
  const locked = await lockOwnApplication(tx, viewer, params.id, 'seats');
  const problem = cancelProblem(locked.application, locked.event, now);
  if (problem) {
    refuseBecause(problem);
  }
  const owed = await endByRules(tx, locked, 'guest_cancelled', now);
  if (owed.refundKrw < (body?.expectedRefundKrw ?? 0)) {
    refuseBecause('refund_changed', {refundKrw: owed.refundKrw});
  }
  return owed;
}

/** For account deletion: cancels what is pending by the usual rules, and drops seat alerts. */
export async function withdrawPerson(tx, userId, now) {
  const pending = await tx.db
    .selectFrom('applications')
    .select('id')
    .where('userId', '=', userId)
    .where(applicationSql.isPending('applications'))
    // Two deletions that share events must lock them in the same order.
    .orderBy('eventId')
    .execute();
  const refundIds = [];
  for (const {id} of pending) {
    const locked = await lockApplication(tx, id, 'seats');
    if (isPending(locked.application)) {
      const owed = await endByRules(tx, locked, 'account_deleted', now);
      refundIds.push(...owed.refundIds);
    }
  }
  await tx.db.deleteFrom('seatAlerts').where('userId', '=', userId).execute();
  return {refundIds};
}
