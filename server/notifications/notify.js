import {sql} from 'kysely';
import {hasBlocked} from '../blocks/shutOut.js';
import {builtOnce} from '../db/builtOnce.js';
import {fromJsonText} from '../db/json.js';

export const NOTIFICATION_FIELDS = [
  'id',
  'userId',
  'kind',
  'targetId',
  'data',
  'read',
  'createdAt',
];

const insertNotices = builtOnce(
  (db, {notices, now}) => sql`
    insert into notifications (user_id, kind, target_id, actor_id, data, created_at)
    select n."userId", n.kind, n."targetId", n."actorId", coalesce(n.data, '{}'), ${now}
    from jsonb_to_recordset(${fromJsonText(notices)})
      as n ("userId" uuid, kind text, "targetId" uuid, "actorId" uuid, data jsonb)
    where (select deleted_at is null from users where id = n."userId")
      and not ${sql.raw(hasBlocked('n."userId"', 'n."actorId"'))}
    returning ${sql.join(NOTIFICATION_FIELDS.map(field => sql.ref(field)))}`,
);

/**
 * Stores `{userId, kind, targetId, actorId?, data}` notices and delivers them live, but
 * not to a deleted account, or to someone who has blocked the actor.
 * `data` is what the app needs to word one: eventId, eventTitle, amountKrw, reason.
 * People appear in it by id only, so that deleting an account leaves no name behind.
 */
export async function notify(ctx, notices, now) {
  if (notices.length === 0) {
    return;
  }
  const stored = await insertNotices(ctx, {
    notices: JSON.stringify(notices),
    now,
  });
  for (const notification of stored) {
    ctx.live.toUsers([notification.userId], 'notification:new', notification);
  }
}
