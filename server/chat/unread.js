import {CompiledQuery} from 'kysely';
import {id, instant, integer, listOf, shape} from '../../rules/fields.js';
import {DAY_MS} from '../../rules/koreaTime.js';
import {MOST_UNREAD_COUNTED} from './rooms.js';
import {isNewsTo} from './visibility.js';

export const unreadRoomsSchema = shape({
  items: listOf(
    shape({
      id,
      joinedAt: instant,
      newestSeq: integer,
      unreadCount: integer,
    }),
  ),
});

// Keeps the cost the same however long a person's history grows.
const COUNTED_DAYS = 30;

const UNREAD_ROOMS = `
  select member.room_id as id, member.joined_at as "joinedAt",
    unread.seq as "newestSeq", unread.count as "unreadCount"
  from chat_members member, lateral (
    select count(*), max(seq) as seq, max(sent_at) as sent_at from (
      select m.seq, m.sent_at from messages m
      where m.room_id = member.room_id and ${isNewsTo('$1')} and m.seq > coalesce(
        (select read_seq from chat_reads where user_id = $1 and room_id = member.room_id), 0)
      order by m.seq desc limit ${MOST_UNREAD_COUNTED}) newest) unread
  where member.user_id = $1 and member.starts_at >= $2 and unread.count > 0
  order by unread.sent_at desc limit ${MOST_UNREAD_COUNTED}`;

/** By room and not as one sum, because only the device knows which chats were deleted on it. */
export async function listUnreadRooms({db}, {viewer, now}) {
  const {rows} = await db.executeQuery(
    CompiledQuery.raw(UNREAD_ROOMS, [
      viewer.id,
      new Date(now - COUNTED_DAYS * DAY_MS),
    ]),
  );
  return {items: rows};
}
