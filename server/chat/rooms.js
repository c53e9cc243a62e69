import {isReadOnly} from '../../rules/chat.js';
import {
  eventType,
  flag,
  id,
  instant,
  integer,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';
import {notFound} from '../http/errors.js';
import {cursorReader, PAGE_SIZE, toPage} from '../http/paging.js';
import {MESSAGE_JSON, messageSchema} from './message.js';
import {isNewsTo, seesMessage} from './visibility.js';

export const MOST_UNREAD_COUNTED = 100;

export const roomSchema = shape({
  id,
  eventId: id,
  title: string,
  type: eventType,
  startsAt: instant,
  endsAt: instant,
  readOnly: flag,
  joinedAt: instant,
  activeAt: instant,
  lastMessageAt: orNull(instant),
  lastMessage: orNull(messageSchema),
  unreadCount: integer,
});

// Rooms are ordered by the last message that this viewer may see, which costs one index
// probe each. Everything else is worked out for the chosen page only.
const roomsWhere = condition => `
  with ranked as (
    select member.room_id, member.joined_at, latest.id as message_id, latest.sent_at,
      greatest(member.joined_at, latest.sent_at) as active_at
    from chat_members member
    left join lateral (
      select m.id, m.sent_at from messages m
      where m.room_id = member.room_id and ${seesMessage('$1')}
      order by m.seq desc limit 1
    ) latest on true
    where member.user_id = $1
  ), page as (
    select * from ranked where ${condition}
    order by active_at desc, room_id desc limit ${PAGE_SIZE + 1}
  )
  select e.id, e.id as "eventId", e.title, e.type,
    e.starts_at as "startsAt", e.ends_at as "endsAt", page.joined_at as "joinedAt",
    page.active_at as "activeAt", page.sent_at as "lastMessageAt",
    (select ${MESSAGE_JSON} from messages m where m.id = page.message_id) as "lastMessage",
    (select count(*) from (
      select from messages m
      where m.room_id = e.id and ${isNewsTo('$1')} and m.seq > coalesce(
        (select read_seq from chat_reads where user_id = $1 and room_id = e.id), 0)
      limit ${MOST_UNREAD_COUNTED}) unread) as "unreadCount"
  from page join events e on e.id = page.room_id
  order by page.active_at desc, page.room_id desc`;

const ROOM_PAGE = roomsWhere(
  '$2::timestamptz is null or (active_at, room_id) < ($2, $3::uuid)',
);
const ONE_ROOM = roomsWhere('room_id = $2');

const readCursor = cursorReader(instant, id);

async function findRooms({pool}, statement, values, now) {
  const {rows} = await pool.query(statement, values);
  return rows.map(room => ({...room, readOnly: isReadOnly(room, now)}));
}

export async function listRooms(ctx, {viewer, now, query}) {
  const position = readCursor(query.cursor) ?? [null, null];
  const rooms = await findRooms(ctx, ROOM_PAGE, [viewer.id, ...position], now);
  return toPage(rooms, room => [room.activeAt, room.id]);
}

export async function loadRoom(ctx, {viewer, now}, roomId) {
  const [room] = await findRooms(ctx, ONE_ROOM, [viewer.id, roomId], now);
  return room ?? notFound('chat');
}
