// What a person may report: what they can see, or could until other reports hid it.
import {sql} from 'kysely';
import {EVIDENCE_MESSAGES} from '../../rules/report.js';

const eventsOf = (userId, condition = sql`true`) => sql`
  select event_id from applications where user_id = ${userId} and ${condition}
  union all
  select e.id from events e join users s on s.business_id = e.business_id
  where s.id = ${userId}`;

// A guest number outlives its ticket, so someone who left a chat to get away keeps the evidence.
const latestMessages = (senderId, viewer) => sql`
  select coalesce(jsonb_agg(to_jsonb(said) - 'seq' order by "sentAt", seq), '[]') from (
    select (select title from events where id = m.room_id), m.text, m.sent_at as "sentAt", m.seq
    from (
      select distinct event_id from (${eventsOf(viewer.id, sql`guest_number is not null`)}) own
    ) room, lateral (
      select * from messages
      where sender_id = ${senderId} and room_id = room.event_id and not removed
      order by sent_at desc, seq desc limit ${EVIDENCE_MESSAGES}
    ) m
    order by m.sent_at desc, m.seq desc limit ${EVIDENCE_MESSAGES}
  ) said`;

// Each gives `author_id`, `snapshot` and `self_serving`, which is true where hiding
// the target would take a review off the reporter's own business.
const QUERIES = {
  user: (id, viewer) => sql`
    select id as author_id,
      jsonb_build_object('messages', (${latestMessages(id, viewer)})) as snapshot,
      exists (
        select from reviews where user_id = ${id} and business_id = ${viewer.businessId}
      ) as self_serving
    from users
    where id = ${id} and (
      id = ${viewer.id}
      or exists (select from reviews where user_id = ${id})
      or exists ((${eventsOf(id)}) intersect (${eventsOf(viewer.id)}))
    )`,
  message: (id, viewer) => sql`
    select m.sender_id as author_id,
      jsonb_build_object('title', e.title, 'text', m.text) as snapshot,
      false as self_serving
    from messages m join events e on e.id = m.room_id
    where m.id = ${id} and not m.removed and exists (
      select from chat_members c where c.room_id = m.room_id and c.user_id = ${viewer.id}
    )`,
  review: (id, viewer) => sql`
    select r.user_id as author_id,
      jsonb_build_object('title', e.title, 'text', r.text, 'rating', r.rating) as snapshot,
      r.business_id is not distinct from ${viewer.businessId} as self_serving
    from reviews r join events e on e.id = r.event_id
    where r.id = ${id}`,
  event: id => sql`
    select null as author_id,
      jsonb_build_object(
        'title', title,
        'text', concat_ws(chr(10), venue_name, description, conditions)
      ) as snapshot,
      false as self_serving
    from events where id = ${id} and status <> 'draft'`,
};

export async function findTarget({db}, {targetType, targetId}, viewer) {
  const {rows} = await QUERIES[targetType](targetId, viewer).execute(db);
  return rows[0];
}
