// What a change to an event means for its applications. Lock the event for 'terms' first.
import {sql} from 'kysely';
import {ACTIVE_STATUSES, cancelProblem} from '../../rules/application.js';
import {refundableKrw} from '../../rules/refund.js';
import {endApplications} from './end.js';
import {lockApplications} from './locks.js';
import {advance} from './machine.js';
import {NET_KRW, withPayments} from './money.js';
import {notifyAbout} from './notices.js';

/** Ends every application and owes all that remains of every payment, earlier leavers' too. */
export async function endForCancelledEvent(tx, eventRow, by) {
  const event = {...eventRow, status: 'cancelled'};
  const all = await lockApplications(tx, event, query => query);
  await tx.db
    .deleteFrom('seatAlerts')
    .where('eventId', '=', event.id)
    .execute();
  return endApplications(tx, event, all, 'event_cancelled', by);
}

/**
 * After a move: tells everyone who has applied, and lets them cancel for all they paid.
 * A move does not reopen cancelling, so `totalKrw` leaves out those for whom it has closed.
 */
export async function offerFullRefund(tx, event, by) {
  const active = await lockApplications(tx, event, query =>
    query.where('a.status', 'in', ACTIVE_STATUSES),
  );
  await advance(tx, event, active, 'refund_offered', by);
  const notices = active.map(({userId}) => ({
    userId,
    kind: 'event_changed',
    targetId: event.id,
  }));
  await notifyAbout(tx, event, notices, by.now);
  const mayCancel = await withPayments(
    tx,
    active.filter(application => !cancelProblem(application, event, by.now)),
  );
  return {
    applicantCount: active.length,
    cannotCancelCount: active.length - mayCancel.length,
    totalKrw: mayCancel.reduce(
      (sum, {payment}) => sum + refundableKrw(payment),
      0,
    ),
  };
}

/** How many people a cancellation reaches, and what it would refund. */
export function cancelStakeOf({db}, eventId) {
  return db
    .selectFrom('applications as a')
    .leftJoin('payments as p', join =>
      join.onRef('p.applicationId', '=', 'a.id').on('p.paidAt', 'is not', null),
    )
    .select([
      sql`count(*) filter (where a.status in (${sql.join(ACTIVE_STATUSES)}))`.as(
        'applicantCount',
      ),
      sql`coalesce(sum(${NET_KRW}), 0)`.as('totalKrw'),
    ])
    .where('a.eventId', '=', eventId)
    .executeTakeFirstOrThrow();
}
