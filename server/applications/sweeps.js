import {sql} from 'kysely';
import {
  answerDueAt,
  awaitsAnswer,
  holdsSeat,
  isUnpaid,
  payDueAt,
} from '../../rules/application.js';
import {hasEnded} from '../../rules/event.js';
import {anyOf} from '../db/anyOf.js';
import {hasDoorClosedSql} from '../eventEnd.js';
import {sweepEach} from '../sweeps.js';
import {endApplications} from './end.js';
import {lockApplications, lockEvent} from './locks.js';
import {withPayments} from './money.js';
import {applicationSql} from './predicates.js';

const dueAt = (event, application) =>
  isUnpaid(application)
    ? payDueAt(event, application)
    : answerDueAt(event, application.reviewSince, application.waitUntil);

// `dueAt` has the last word. This keeps the sweep's locks off those who are paying.
const mayBeOverdue = ({applyUntil, answerBy}, now) =>
  sql`${applicationSql.isPending('a')} and least(a.held_until, a.wait_until,
    case when ${applicationSql.isUnpaid('a')} then ${applyUntil}::timestamptz else ${answerBy} end
  ) <= ${now}`;

async function eventsWithOverdue({db}, now) {
  const candidates = await db
    .selectFrom('applications as a')
    .innerJoin('events as e', 'e.id', 'a.eventId')
    .select(['e.id', 'e.endsAt', 'e.applyUntil', 'e.answerBy'])
    .select(['a.status', 'a.reviewSince', 'a.heldUntil', 'a.waitUntil'])
    .where(
      mayBeOverdue(
        {applyUntil: sql`e.apply_until`, answerBy: sql`e.answer_by`},
        now,
      ),
    )
    .execute();
  return new Set(
    candidates.filter(row => dueAt(row, row) <= now).map(({id}) => id),
  );
}

// Nobody is charged for a seat that is gone, so a hold outlasts a charge under way.
async function awaitingCharge({db}, event, applications, now) {
  const holds = hasEnded(event, now) ? [] : applications.filter(holdsSeat);
  const checkouts = await db
    .selectFrom('checkouts')
    .select('applicationId')
    .where('applicationId', '=', anyOf(holds.map(({id}) => id)))
    .where('keepsHold', '=', true)
    .execute();
  const checkingOut = new Set(checkouts.map(row => row.applicationId));
  return holds.filter(({id, payment}) => payment || checkingOut.has(id));
}

async function endOverdue(tx, eventId, now) {
  // Long enough to get a turn in a rush, which skipping locked rows would not.
  await sql`set local lock_timeout = '500ms'`.execute(tx.db);
  const event = await lockEvent(tx, eventId, 'seats');
  const pending = await lockApplications(tx, event, query =>
    query.where(mayBeOverdue(event, now)),
  );
  const overdue = await withPayments(
    tx,
    pending.filter(application => dueAt(event, application) <= now),
  );
  const unanswered = overdue.filter(awaitsAnswer);
  const kept = await awaitingCharge(tx, event, overdue, now);
  const unpaid = overdue.filter(each => isUnpaid(each) && !kept.includes(each));
  await endApplications(tx, event, unanswered, 'unanswered', {now});
  await endApplications(tx, event, unpaid, 'unpaid', {now});
}

/**
 * Ends unpaid and unanswered applications. The refund sweep pays what they are owed.
 * An event that is locked, or fails, waits for the next run and holds up no other.
 */
export async function endOverdueApplications(ctx, now) {
  await sweepEach(
    ctx,
    [...(await eventsWithOverdue(ctx, now))],
    (tx, eventId) => endOverdue(tx, eventId, now),
  );
}

export async function finishEvents({db, live}, now) {
  const over = db
    .selectFrom('events')
    .select('id')
    .where(sql`status in ('open', 'closed')`)
    .where(hasDoorClosedSql(now))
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
