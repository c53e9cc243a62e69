// The operator's decisions about a person. Each runs inside a transaction.
import {sql} from 'kysely';
import {endAllSessions} from '../auth/sessions.js';
import {announceChangedMessages} from '../chat/announce.js';
import {takeTurns} from '../db/takeTurns.js';
import {notFound} from '../http/errors.js';
import {hasEnoughReports} from './reports.js';

async function changeUser({db}, userId, changes, onlyIf = {}) {
  const changed = await db
    .updateTable('users')
    .set(changes)
    .where(where => where.and({id: userId, ...onlyIf}))
    .returning('id')
    .executeTakeFirst();
  return changed ?? notFound('user');
}

export async function suspendUser(ctx, userId, now) {
  await changeUser(ctx, userId, {
    suspendedAt: sql`coalesce(suspended_at, ${now})`,
  });
  await endAllSessions(ctx, userId);
}

/** What they wrote shows again too, unless enough new reports are waiting. A deleted account's owner may sign up again. */
export async function reinstateUser(ctx, userId) {
  await takeTurns(ctx, userId);
  const target = {targetType: 'user', targetId: userId};
  const hidden = await hasEnoughReports(ctx, target);
  await changeUser(ctx, userId, {suspendedAt: null, hidden});
  await ctx.db
    .deleteFrom('suspendedSubjects')
    .where('userId', '=', userId)
    .execute();
  await announceChangedMessages(ctx, 'senderId', userId);
}
