// Saved events and followed businesses. Nobody but their owner is told of either.
import {sql} from 'kysely';
import {MAX_FOLLOWS, MAX_SAVED_EVENTS} from '../../rules/finding.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {loadBusiness} from '../businesses/business.js';
import {isUpcomingSql} from '../eventEnd.js';
import {loadEvent, requireVisible} from '../events/loadEvents.js';
import {refuse} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';

const SAVED = {
  table: 'savedEvents',
  column: 'eventId',
  limit: MAX_SAVED_EVENTS,
  code: 'too_many_saved',
};
const FOLLOWED = {
  table: 'follows',
  column: 'businessId',
  limit: MAX_FOLLOWS,
  code: 'too_many_follows',
};

// Keeps the limit exact, and a deletion of the account from missing the new row.
const lockAccount = async ({db}, viewer) =>
  (await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', viewer.id)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst()) ?? refuseSignedOut();

async function keep({db}, {table, column, limit, code}, call, more) {
  const userId = call.viewer.id;
  await db
    .insertInto(table)
    .values({userId, [column]: call.params.id, ...more})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const {count} = await db
    .selectFrom(table)
    .select(sql`count(*)`.as('count'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (count > limit) {
    refuse(409, code, `The limit is ${limit}. Remove one first.`, {limit});
  }
}

const drop = ({db}, {table, column}, {viewer, params}) =>
  db
    .deleteFrom(table)
    .where('userId', '=', viewer.id)
    .where(column, '=', params.id)
    .execute();

// No list shows these any more, so their owner could not make room by hand.
const forgetPastEvents = ({db}, {viewer, now}) =>
  db
    .deleteFrom('savedEvents')
    .using('events')
    .whereRef('events.id', '=', 'savedEvents.eventId')
    .where('savedEvents.userId', '=', viewer.id)
    .where(sql`not ${isUpcomingSql(now)}`)
    .execute();

export async function saveEvent(tx, call) {
  requireVisible(call.viewer, await loadEvent(tx, call, call.params.id));
  await lockAccount(tx, call.viewer);
  await forgetPastEvents(tx, call);
  await keep(tx, SAVED, call);
  return {saved: true};
}

export async function unsaveEvent(tx, call) {
  await drop(tx, SAVED, call);
  return {saved: false};
}

export async function follow(tx, call) {
  await loadBusiness(tx, call.params.id);
  await lockAccount(tx, call.viewer);
  await keep(tx, FOLLOWED, call, {createdAt: call.now});
  return {following: true};
}

export async function unfollow(tx, call) {
  await drop(tx, FOLLOWED, call);
  return {following: false};
}

export const listFollows = ({db}, {viewer, query}) =>
  pageByTime(
    db
      .selectFrom('follows as f')
      .innerJoin('businesses as b', 'b.id', 'f.businessId')
      .selectAll('b')
      .where('f.userId', '=', viewer.id),
    {cursor: query.cursor, by: ['f.createdAt', 'f.businessId']},
  );
