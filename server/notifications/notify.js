import {asJson} from '../db/json.js';

export const NOTIFICATION_FIELDS = [
  'id',
  'userId',
  'kind',
  'targetId',
  'data',
  'read',
  'createdAt',
];

/**
 * Stores `{userId, kind, targetId, actorId?, data}` notices and delivers them live.
 * `data` is what the app needs to word one: eventId, eventTitle, amountKrw, reason.
 * People appear in it by id only, so that deleting an account leaves no name behind.
 */
export async function notify(ctx, notices, now) {
  if (notices.length === 0) {
    return;
  }
  const stored = await ctx.db
    .insertInto('notifications')
    .values(
      notices.map(({data = {}, ...notice}) => ({
        ...notice,
        data: asJson(data),
        createdAt: now,
      })),
    )
    .returning(NOTIFICATION_FIELDS)
    .execute();
  for (const notification of stored) {
    ctx.live.toUsers([notification.userId], 'notification:new', notification);
  }
}
