// What a change to an event means for its applications. Lock the event for 'terms' first.
import {sql} from 'kysely';
import {endApplications} from './end.js';
import {lockApplications} from './locks.js';
import {NET_KRW} from './money.js';
import {applicationSql} from './predicates.js';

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

/** How many people a cancellation reaches, and what it would refund. */
export function cancelStakeOf({db}, eventId) {
  return db
    .selectFrom('applications as a')
    .leftJoin('payments as p', join =>
      join.onRef('p.applicationId', '=', 'a.id').on('p.paidAt', 'is not', null),
    )
    .select([
      sql`count(*) filter (where ${applicationSql.isActive('a')})`.as(
        'applicantCount',
      ),
      sql`coalesce(sum(${NET_KRW}), 0)`.as('totalKrw'),
    ])
    .where('a.eventId', '=', eventId)
    .executeTakeFirstOrThrow();
}
