import {CompiledQuery} from 'kysely';
import {APPROVED} from '../../rules/application.js';
import {isReadOnly, OPEN_AFTER_END_MS} from '../../rules/chat.js';
import {LONGEST_EVENT_MS} from '../../rules/event.js';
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
  eventCancelled: flag,
  joinedAt: instant,
  activeAt: instant,
  lastMessageAt: orNull(instant),
  lastMessage: orNull(messageSchema),
  unreadCount: integer,
});

// Nobody joins or writes in a room for longer than this after its event starts.
const ROOM_LIFE = `interval '${LONGEST_EVENT_MS + OPEN_AFTER_END_MS} ms'`;

// Values are subqueries, so that PostgreSQL keeps one plan: making it takes as long as running it.
const VIEWER = '(select $1::uuid)';
const ROOM = '(select $2::uuid)';
const CURSOR_TIME = `(select coalesce($2::timestamptz, 'infinity'))`;
const CLOSED_BEFORE = `(select least($2::timestamptz, $4::timestamptz) - ${ROOM_LIFE})`;
const BUSINESS = '(select $5::uuid)';

// Rooms are ordered by the last message that this viewer may see, which costs a few
// index probes each. Everything else is worked out for the chosen page only.
const activityWhere = condition => `
  select member.room_id, member.joined_at, latest.id as message_id, latest.sent_at,
    greatest(member.joined_at, latest.sent_at) as active_at
  from chat_members member
  left join lateral (
    select m.id, m.sent_at from messages m
    where m.room_id = member.room_id and ${seesMessage(VIEWER)}
    order by m.seq desc limit 1
  ) latest on true
  where member.user_id = ${VIEWER} and ${condition}`;

const describeRooms = page => `
  select e.id, e.id as "eventId", e.title, e.type, e.status = 'cancelled' as "eventCancelled",
    e.starts_at as "startsAt", e.ends_at as "endsAt", page.joined_at as "joinedAt",
    page.active_at as "activeAt", page.sent_at as "lastMessageAt",
    (select ${MESSAGE_JSON} from messages m where m.id = page.message_id) as "lastMessage",
    (select count(*) from (
      select from messages m
      where m.room_id = e.id and ${isNewsTo(VIEWER)} and m.seq > coalesce(
        (select read_seq from chat_reads where user_id = ${VIEWER} and room_id = e.id), 0)
      order by m.seq limit ${MOST_UNREAD_COUNTED}) unread) as "unreadCount"
  from (${page}) page join events e on e.id = page.room_id
  order by page.active_at desc, page.room_id desc`;

// IS TRUE keeps the planner off the index of joining times, which would read the whole history.
const pastCursorWhere = condition => `
  select * from (${activityWhere(`(member.joined_at <= ${CURSOR_TIME}) is true and ${condition}`)}) room
  where (active_at, room_id) < (${CURSOR_TIME}, $3::uuid)`;

// Far enough back that the rooms which closed before the cursor would fill a page by themselves.
const HORIZON = `
  select greatest(
    (select event_starts_at from applications
      where user_id = ${VIEWER} and status = '${APPROVED}' and event_starts_at < ${CLOSED_BEFORE}
      order by event_starts_at desc offset ${PAGE_SIZE} limit 1),
    (select starts_at from events
      where business_id = ${BUSINESS} and status <> 'draft' and starts_at < ${CLOSED_BEFORE}
      order by starts_at desc offset ${PAGE_SIZE} limit 1),
    '-infinity')`;

// An older room can displace one of those only if it was still open at the end of their
// page, which spares ranking the rest of a long history.
const END_OF_PAGE = `coalesce(
  (select active_at from recent order by active_at desc offset ${PAGE_SIZE} limit 1), '-infinity')`;

const ROOM_PAGE = describeRooms(`
  with horizon as (${HORIZON}),
    recent as (${pastCursorWhere('member.starts_at >= (table horizon)')})
  table recent
  union all
  ${pastCursorWhere(`member.starts_at < (table horizon)
    and member.starts_at >= ${END_OF_PAGE} - ${ROOM_LIFE}`)}
  order by active_at desc, room_id desc limit ${PAGE_SIZE + 1}`);
const ONE_ROOM = describeRooms(activityWhere(`member.room_id = ${ROOM}`));

const readCursor = cursorReader(instant, id);

async function findRooms({db}, statement, values, now) {
  const {rows} = await db.executeQuery(CompiledQuery.raw(statement, values));
  return rows.map(room => ({...room, readOnly: isReadOnly(room, now)}));
}

export async function listRooms(ctx, {viewer, now, query}) {
  const [before, roomId] = readCursor(query.cursor) ?? [];
  const values = [viewer.id, before, roomId, now, viewer.businessId];
  const rooms = await findRooms(ctx, ROOM_PAGE, values, now);
  return toPage(rooms, room => [room.activeAt, room.id]);
}

export async function loadRoom(ctx, {viewer, now}, roomId) {
  const [room] = await findRooms(ctx, ONE_ROOM, [viewer.id, roomId], now);
  return room ?? notFound('chat');
}
