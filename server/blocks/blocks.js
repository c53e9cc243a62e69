import {sql} from 'kysely';
import {id, instant, orNull, shape, string} from '../../rules/fields.js';
import {notFound, refuse} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';

/** `id` repeats `blockedId`, because every list is keyed by id. */
export const blockSchema = shape({
  id,
  blockerId: id,
  blockedId: id,
  nickname: orNull(string),
  createdAt: instant,
});

export async function block({db}, {viewer, now, params: {userId}}) {
  if (userId === viewer.id) {
    refuse(400, 'own_target', 'You cannot block yourself.');
  }
  const person = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!person) {
    notFound('user');
  }
  await db
    .insertInto('blocks')
    .values({blockerId: viewer.id, blockedId: userId, createdAt: now})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function unblock({db}, {viewer, params}) {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', viewer.id)
    .where('blockedId', '=', params.userId)
    .execute();
}

export const listBlocks = ({db}, userId, cursor) =>
  pageByTime(
    db
      .selectFrom('blocks as b')
      .selectAll('b')
      .select('b.blockedId as id')
      // Unlike a join, it is looked up after the sort, for the page alone.
      .select(
        sql`(select nickname from users where id = b.blocked_id)`.as(
          'nickname',
        ),
      )
      .where('b.blockerId', '=', userId),
    {cursor, by: ['b.createdAt', 'b.blockedId']},
  );
