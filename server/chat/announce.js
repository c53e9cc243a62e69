import {sql} from 'kysely';
import {anyOf} from '../db/anyOf.js';

/**
 * Has members read a chat again, because the messages whose `column` is `id` no longer
 * show as they did. The event names only the room: the history decides who sees what.
 */
export async function announceChangedMessages({db, live}, column, id) {
  const rooms = await db
    .selectFrom('messages')
    .select('roomId')
    .distinct()
    .where(column, '=', id)
    .execute();
  const audiences = await db
    .selectFrom('chatMembers')
    .select(['roomId', sql`array_agg(user_id::text)`.as('userIds')])
    .where('roomId', '=', anyOf(rooms.map(({roomId}) => roomId)))
    .groupBy('roomId')
    .execute();
  for (const {roomId, userIds} of audiences) {
    live.toUsers(userIds, 'chat:changed', {roomId});
  }
}
