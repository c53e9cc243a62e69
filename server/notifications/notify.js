import {sql} from 'kysely';
import {kindsWith, NOTIFICATION_KINDS} from '../../rules/notificationKinds.js';
import {hasBlocked} from '../blocks/shutOut.js';
import {builtOnce} from '../db/builtOnce.js';
import {fromJsonText} from '../db/json.js';

/** The row `n` as a Notification. */
export const NOTIFICATION_FIELDS = [
  ...['id', 'userId', 'kind', 'targetId', 'data', 'read', 'createdAt'].map(
    field => sql.ref(`n.${field}`).as(field),
  ),
  sql`case when n.kind in (${sql.join(kindsWith('namesActor').map(sql.lit))}) then (
    select nickname from users
    where id = n.actor_id and not hidden
      and not ${sql.raw(hasBlocked('n.user_id', 'n.actor_id'))}) end`.as(
    'actorNickname',
  ),
];

const deliverable = notices => sql`
  select * from jsonb_to_recordset(${fromJsonText(notices)})
    as sent ("userId" uuid, kind text, "targetId" uuid, "actorId" uuid, data jsonb)
  where (select deleted_at is null from users where id = sent."userId")
    and not ${sql.raw(hasBlocked('sent."userId"', 'sent."actorId"'))}`;

const insertFresh = now => sql`
  insert into notifications as n (user_id, kind, target_id, actor_id, data, created_at)
  select "userId", kind, "targetId", "actorId", data, ${now} from fresh
  returning ${sql.join(NOTIFICATION_FIELDS)}`;

const insertSingly = builtOnce(
  (db, {notices, now}) =>
    sql`with fresh as (${deliverable(notices)}) ${insertFresh(now)}`,
);

// Updating one row would make everyone who applies to an event queue for it. So a notice
// takes in the earlier ones that nobody holds, and leaves any other to the next.
// Counts are added by sorting: a join would compare each follower with every other.
const insertGathering = builtOnce(
  (db, {notices, now}) => sql`
    with arriving as (${deliverable(notices)}), gathered as (
      delete from notifications where id = any(array(
        select earlier.id from arriving, lateral (
          select id from notifications
          where user_id = arriving."userId" and target_id = arriving."targetId"
            and kind = arriving.kind and not read
          for update skip locked) earlier))
      returning user_id, kind, target_id, actor_id, data
    ), fresh as (
      select distinct on ("userId", kind, "targetId") "userId", kind, "targetId", "actorId",
        data || jsonb_build_object('count', sum(coalesce((data ->> 'count')::integer, 1))
          over (partition by "userId", kind, "targetId")) as data
      from (select *, true as is_new from arriving union all select *, false from gathered) notice
      order by "userId", kind, "targetId", is_new desc
    )
    ${insertFresh(now)}`,
);

function withOwnDetails({data = {}, ...notice}) {
  const {details} = NOTIFICATION_KINDS[notice.kind];
  const entries = details.map(detail => [detail, data[detail] ?? undefined]);
  return {...notice, data: Object.fromEntries(entries)};
}

async function deliver(ctx, insert, notices, now) {
  if (notices.length === 0) {
    return;
  }
  const stored = await insert(ctx, {
    notices: JSON.stringify(notices.map(withOwnDetails)),
    now,
  });
  for (const notification of stored) {
    ctx.live.toUsers([notification.userId], 'notification:new', notification);
  }
}

/**
 * Stores `{userId, kind, targetId, actorId?, data?}` notices and delivers them live, but not
 * to a deleted account, or to someone who has blocked the actor. Of `data`, only the
 * details that the kind's entry lists are kept.
 */
export async function notify(ctx, notices, now) {
  const gathers = ({kind}) => NOTIFICATION_KINDS[kind].gathers;
  const single = notices.filter(notice => !gathers(notice));
  await deliver(ctx, insertSingly, single, now);
  await deliver(ctx, insertGathering, notices.filter(gathers), now);
}
