import {CompiledQuery} from 'kysely';
import {OPEN_AFTER_END_MS} from '../../rules/chat.js';
import {hasBlocked} from '../blocks/shutOut.js';
import {isLockTimeout} from '../db/outage.js';
import {notFound, refuse} from '../http/errors.js';
import {MESSAGE_JSON} from './message.js';
import {seesPerson} from './visibility.js';

// One statement, so a room's counter is locked for no longer than one commit.
// Notices are taken in user order, so that two rooms cannot deadlock over them.
const SEND = `
  with room as (
    select e.id, member.is_staff, e.status = 'cancelled' as cancelled,
      e.status <> 'cancelled' and e.ends_at > $6 as writable,
      jsonb_build_object('eventId', e.id, 'eventTitle', e.title) as notice,
      set_config('lock_timeout', '100ms', true)
    from chat_members member join events e on e.id = member.room_id
    where member.room_id = $1 and member.user_id = $2
  ), earlier as (
    select * from messages where sender_id = $2 and room_id = $1 and client_id = $3
  ), numbered as (
    insert into chat_rooms (id, last_seq)
    select id, 1 from room where writable and not exists (select from earlier)
    on conflict (id) do update set last_seq = chat_rooms.last_seq + 1
    returning last_seq
  ), stored as (
    insert into messages (room_id, seq, sender_id, from_staff, client_id, text, sent_at)
    select $1, last_seq, $2, is_staff, $3, $4, $5 from numbered, room
    on conflict (sender_id, room_id, client_id) do nothing
    returning *
  ), audience as (
    select member.user_id from chat_members member, stored
    where member.room_id = $1
      and ${seesPerson('member.user_id', '$2', 'stored.from_staff')}
  ), noticed as (
    insert into notifications (user_id, kind, target_id, actor_id, data, from_seq, created_at)
    select a.user_id, 'message', $1, $2, room.notice, stored.seq, $5
    from audience a, room, stored
    where a.user_id <> $2 and not coalesce((
      select not n.read and not ${hasBlocked('n.user_id', 'n.actor_id')}
      from notifications n
      where n.user_id = a.user_id and n.target_id = $1 and n.kind = 'message'), false)
    order by a.user_id
    on conflict (user_id, target_id) where kind = 'message' do update
    set read = false, actor_id = excluded.actor_id, data = excluded.data,
      from_seq = excluded.from_seq, created_at = excluded.created_at
    returning user_id
  )
  select writable, cancelled, notice,
    (select ${MESSAGE_JSON} from (table stored union all table earlier) m) as message,
    to_json(array(select user_id from audience)) as audience,
    to_json(array(select user_id from noticed)) as noticed
  from room`;

/** Stores a message once per `clientId`, then delivers it to the members who may see it. */
export async function sendMessage(ctx, call) {
  const {viewer, now, body} = call;
  const {roomId, clientId, text} = body;
  const endedAfter = new Date(now - OPEN_AFTER_END_MS);
  const values = [roomId, viewer.id, clientId, text, now, endedAfter];
  const store = ({db}) => db.executeQuery(CompiledQuery.raw(SEND, values));
  // A transaction waits for a held lock without using up the connections.
  const {rows} = await store(ctx).catch(error =>
    isLockTimeout(error) ? ctx.transaction(store) : Promise.reject(error),
  );
  const {writable, cancelled, notice, message, audience, noticed} =
    rows[0] ?? notFound('chat');
  if (!message) {
    // With the room open, a twin of this message committed first; asking again finds it.
    return writable
      ? sendMessage(ctx, call)
      : refuse(
          409,
          'read_only',
          cancelled
            ? 'The event was cancelled, so its guests have left this chat.'
            : 'This chat closed 48 hours after its event.',
        );
  }
  ctx.live.toUsers(audience, 'message:new', message);
  ctx.live.toUsers(noticed, 'notification:new', {
    kind: 'message',
    targetId: roomId,
    data: notice,
    read: false,
    createdAt: now,
  });
  return {message};
}
