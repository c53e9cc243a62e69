import {sql} from 'kysely';
import {answerDueAt} from '../../rules/application.js';
import {endApplications} from './end.js';
import {lockApplications, lockEvent} from './locks.js';

const DEADLINES = [
  {
    status: 'pending_payment',
    reason: 'unpaid',
    dueAt: event => event.applyUntil,
  },
  {status: 'pending_review', reason: 'unanswered', dueAt: answerDueAt},
];

/** Events past a deadline that still have someone waiting, with the longest wait. */
const eventsWithWaiting = ({db}, status, now) =>
  db
    .selectFrom('applications as a')
    .innerJoin('events as e', 'e.id', 'a.eventId')
    .select(['e.id', 'e.endsAt', 'e.applyUntil', 'e.answerBy'])
    .select(sql`min(a.review_since)`.as('reviewSince'))
    .where('a.status', '=', sql.lit(status))
    .where(sql`least(e.apply_until, e.answer_by)`, '<=', now)
    .groupBy('e.id')
    .execute();

async function endOverdue(tx, eventId, {status, reason, dueAt}, now) {
  const event = await lockEvent(tx, eventId, 'seats');
  const waiting = await lockApplications(tx, event, query =>
    query.where('a.status', '=', status),
  );
  const overdue = waiting.filter(row => dueAt(event, row.reviewSince) <= now);
  await endApplications(tx, event, overdue, reason, {now});
}

/** Ends unpaid and unanswered applications. The refund sweep pays what they are owed. */
export async function endOverdueApplications(ctx, now) {
  for (const deadline of DEADLINES) {
    for (const event of await eventsWithWaiting(ctx, deadline.status, now)) {
      if (deadline.dueAt(event, event.reviewSince) <= now) {
        await ctx.transaction(tx => endOverdue(tx, event.id, deadline, now));
      }
    }
  }
}

export async function finishEvents({db, live}, now) {
  const over = db
    .selectFrom('events')
    .select('id')
    .where(sql`status in ('open', 'closed')`)
    .where('endsAt', '<', now)
    .forNoKeyUpdate()
    .skipLocked();
  const finished = await db
    .with('finished', () =>
      db
        .updateTable('events')
        .set({status: 'finished'})
        .where('id', 'in', over)
        .returning(['id', 'businessId']),
    )
    .with('dropped', () =>
      db
        .deleteFrom('seatAlerts')
        .where('eventId', 'in', sql`(select id from finished)`),
    )
    .selectFrom('finished')
    .selectAll()
    .execute();
  for (const {id, businessId} of finished) {
    live.toStaff(businessId, 'event:changed', {eventId: id});
  }
}
