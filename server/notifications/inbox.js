import {sql} from 'kysely';
import {hasBlocked, viewerRow} from '../blocks/shutOut.js';
import {MOST_UNREAD_COUNTED} from '../chat/rooms.js';
import {isNewsTo} from '../chat/visibility.js';
import {anyOf} from '../db/anyOf.js';
import {pageByTime} from '../http/paging.js';
import {NOTIFICATION_FIELDS} from './notify.js';

// A message notice lasts while its room holds something for this member to read.
// What staff decide names no actor, so no block can stop an event from being run.
// A gathered notice is about others too, so a block only takes the name off it.
const IS_SHOWN = sql.raw(`(case when n.kind <> 'message'
  then not ${hasBlocked('viewer_id', 'n.actor_id')} or n.data -> 'count' > '1' else (
  select true from chat_members member
  where member.room_id = n.target_id and member.user_id = n.user_id and exists (
    select from messages m
    where m.room_id = n.target_id and m.seq >= n.from_seq and ${isNewsTo('viewer_id')})) end)`);

const shownTo = ({db}, viewer) =>
  db
    .selectFrom('notifications as n')
    .crossJoin(viewerRow(viewer))
    .whereRef('n.userId', '=', 'viewerId')
    .where(IS_SHOWN);

export const listNotifications = (ctx, {viewer, query}) =>
  pageByTime(shownTo(ctx, viewer).select(NOTIFICATION_FIELDS), {
    cursor: query.cursor,
    by: ['n.createdAt', 'n.id'],
  });

export async function countUnread(ctx, {viewer}) {
  const unread = await shownTo(ctx, viewer)
    .select('id')
    .where(sql`not n.read`)
    .limit(MOST_UNREAD_COUNTED)
    .execute();
  return {count: unread.length};
}

const markingRead = ({db}, viewer) =>
  db
    .updateTable('notifications')
    .set({read: true})
    .where('userId', '=', viewer.id)
    .where(sql`not read`);

export async function markRead(ctx, {viewer, body: {ids}}) {
  await markingRead(ctx, viewer).where('id', '=', anyOf(ids)).execute();
}

export async function markAllRead(ctx, {viewer}) {
  await markingRead(ctx, viewer).execute();
}

export async function deleteNotifications({db}, {viewer, body: {ids}}) {
  await db
    .deleteFrom('notifications')
    .where('userId', '=', viewer.id)
    .where('id', '=', anyOf(ids))
    .execute();
}
