// What a change to an event means for its applications. Lock the event for 'terms' first.
import {sql} from 'kysely';
import {ACTIVE_STATUSES} from '../../rules/application.js';
import {endApplications} from './end.js';
import {lockApplications} from './locks.js';
import {advance} from './machine.js';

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

/** After a move: tells everyone who has applied, and lets them cancel for all they paid. */
export async function offerFullRefund(tx, event, by) {
  const active = await lockApplications(tx, event, query =>
    query.where('a.status', 'in', ACTIVE_STATUSES),
  );
  await advance(tx, event, active, 'refund_offered', by);
}

/** How many people a move or a cancellation reaches, and the most that each would refund. */
export function stakesOf({db}, eventId) {
  const active = sql`a.status in (${sql.join(ACTIVE_STATUSES)})`;
  const remaining = sql`sum(p.amount_krw - p.refunded_krw - p.refund_owed_krw)`;
  return db
    .selectFrom('applications as a')
    .leftJoin('payments as p', join =>
      join.onRef('p.applicationId', '=', 'a.id').on('p.paidAt', 'is not', null),
    )
    .select([
      sql`count(*) filter (where ${active})`.as('activeCount'),
      sql`coalesce(${remaining} filter (where ${active}), 0)`.as(
        'moveRefundKrw',
      ),
      sql`coalesce(${remaining}, 0)`.as('cancelRefundKrw'),
    ])
    .where('a.eventId', '=', eventId)
    .executeTakeFirstOrThrow();
}
