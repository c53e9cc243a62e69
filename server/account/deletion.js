import {sql} from 'kysely';
import {earliestUnendedStart} from '../../rules/event.js';
import {flag, id, instant, orNull, shape, string} from '../../rules/fields.js';
import {isManager} from '../../rules/staff.js';
import {cancel, withdrawPerson} from '../applications/cancel.js';
import {applicationSql} from '../applications/predicates.js';
import {endAllSessions} from '../auth/sessions.js';
import {subjectHash} from '../auth/signIn.js';
import {announceChangedMessages} from '../chat/announce.js';
import {takeTurns} from '../db/takeTurns.js';
import {isUpcomingSql} from '../eventEnd.js';
import {notFound, refuse} from '../http/errors.js';
import {rejudgeReportsBy} from '../reports/hiding.js';
import {hasOtherActiveManager} from '../staff/managers.js';
import {scrubStoredReplies} from './storedReplies.js';

const MAX_BLOCKERS_LISTED = 50;

/**
 * `applicationId` is null where the person is the event's last host. A ticket that is
 * `checkedIn` cannot be cancelled, and stands in the way until the start.
 */
export const blockerSchema = shape({
  eventId: id,
  applicationId: orNull(id),
  title: string,
  startsAt: instant,
  checkedIn: flag,
});

const ticketsOf = user => sql`
  select e.id as event_id, a.id as application_id, e.title, e.starts_at,
    a.checked_in_at is not null as checked_in
  from applications a join events e on e.id = a.event_id
  where a.user_id = ${user.id} and ${applicationSql.hasTicket('a')}`;

async function soonestOf({db}, events) {
  const {rows} = await sql`${events}
    order by starts_at, event_id limit ${MAX_BLOCKERS_LISTED}`.execute(db);
  return rows;
}

/** The events that keep an account from being deleted, soonest first. */
export const deletionBlockers = (ctx, user, now) =>
  soonestOf(
    ctx,
    sql`${ticketsOf(user)} and a.event_starts_at > ${now}
    union all
    select id, null, title, starts_at, false from events
    where business_id = ${user.businessId} and ${isUpcomingSql(now)}
      and ${sql.lit(isManager(user))} and not ${hasOtherActiveManager(user)}`,
  );

/** Tickets for events that have begun. They do not stand in the way, but are lost with the account. */
export const ticketsUnderWay = (ctx, user, now) =>
  soonestOf(
    ctx,
    sql`${ticketsOf(user)} and ${isUpcomingSql(now, 'e')}
      and a.event_starts_at between ${earliestUnendedStart(now)} and ${now}`,
  );

// The operator acts for people who cannot sign in to do this themselves.
async function cancelTicketsOf(ctx, user, now) {
  const refundIds = [];
  for (const {applicationId, checkedIn} of await deletionBlockers(
    ctx,
    user,
    now,
  )) {
    if (applicationId && !checkedIn) {
      const call = {viewer: user, now, params: {id: applicationId}};
      refundIds.push(...(await cancel(ctx, call)).refundIds);
    }
  }
  return refundIds;
}

async function erase(ctx, user, now) {
  const {db} = ctx;
  // Before the notifications below: a send locks its room first, and then those.
  await announceChangedMessages(ctx, 'senderId', user.id);
  if (user.suspendedAt) {
    await db
      .insertInto('suspendedSubjects')
      .values({
        subjectHash: subjectHash(ctx, user.authSubject),
        userId: user.id,
      })
      .execute();
  }
  await db
    .updateTable('users')
    .set({
      authSubject: null,
      nickname: null,
      birthDate: null,
      gender: null,
      businessId: null,
      deletedAt: now,
    })
    .where('id', '=', user.id)
    .execute();
  await db
    .updateTable('applications')
    .set({message: null, answers: sql`default`, hostReason: null})
    .where('userId', '=', user.id)
    .execute();
  await db.deleteFrom('blocks').where('blockerId', '=', user.id).execute();
  for (const table of [
    'notifications',
    'chatReads',
    'savedEvents',
    'follows',
    'bans',
  ]) {
    await db.deleteFrom(table).where('userId', '=', user.id).execute();
  }
  await scrubStoredReplies(ctx, user.id);
  await endAllSessions(ctx, user.id);
}

/** Runs inside a transaction. Pass the `refundIds` to `settleRefunds` after the commit. */
export async function deleteAccount(ctx, userId, now, {byOperator} = {}) {
  const user = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) {
    notFound('user');
  }
  if (user.businessId) {
    // Two colleagues leaving together must not each count on the other staying.
    await takeTurns(ctx, user.businessId);
  }
  // Withdrawn first, so that no approval can slip in after the check.
  const {refundIds} = await withdrawPerson(ctx, userId, now);
  if (byOperator) {
    refundIds.push(...(await cancelTicketsOf(ctx, user, now)));
  }
  const events = await deletionBlockers(ctx, user, now);
  if (events.length > 0) {
    const message = events.every(({checkedIn}) => checkedIn)
      ? 'A ticket has been used, so wait until its event starts.'
      : 'Cancel these events first.';
    refuse(409, 'deletion_blocked', message, {events});
  }
  await erase(ctx, user, now);
  await rejudgeReportsBy(ctx, userId, now);
  return {refundIds};
}
