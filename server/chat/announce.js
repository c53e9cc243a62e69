import {sql} from 'kysely';
import {anyOf} from '../db/anyOf.js';

/**
 * Has members read a chat again, because the messages whose `column` is `id` no longer
 * show as they did. The event names only the room: the history decides who sees what.
 */
export async function announceChangedMessages({db, live}, column, id) {
  const holders = db
    .selectFrom('chatRooms')
    .select('id')
    .where(
      'id',
      'in',
      db.selectFrom('messages').select('roomId').where(column, '=', id),
    )
    // Two changes that share rooms must lock them in the same order.
    .orderBy('id')
    .forNoKeyUpdate();
  const rooms = await db
    .updateTable('chatRooms')
    .set({revision: sql`revision + 1`})
    .where('id', '=', sql`any(array(${holders}))`)
    .returning('id')
    .execute();
  const audiences = await db
    .selectFrom('chatMembers')
    .select(['roomId', sql`array_agg(user_id::text)`.as('userIds')])
    .where('roomId', '=', anyOf(rooms.map(room => room.id)))
    .groupBy('roomId')
    .execute();
  for (const {roomId, userIds} of audiences) {
    live.toUsers(userIds, 'chat:changed', {roomId});
  }
}
