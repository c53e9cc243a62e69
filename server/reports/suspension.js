// The operator's decisions about a person. Each runs inside a transaction.
import {sql} from 'kysely';
import {resumeWaiting} from '../applications/waitingList.js';
import {endAllSessions} from '../auth/sessions.js';
import {takeTurns} from '../db/takeTurns.js';
import {notFound} from '../http/errors.js';
import {judgeByReports, rejudgeReportsBy} from './hiding.js';

async function changeUser({db}, userId, changes) {
  const changed = await db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirst();
  return changed ?? notFound('user');
}

export async function suspendUser(ctx, userId, now) {
  await changeUser(ctx, userId, {
    suspendedAt: sql`coalesce(suspended_at, ${now})`,
  });
  await endAllSessions(ctx, userId);
  await rejudgeReportsBy(ctx, userId, now);
}

/** What they wrote shows again too, unless enough new reports are waiting. A deleted account's owner may sign up again. */
export async function reinstateUser(ctx, userId, now) {
  await takeTurns(ctx, userId);
  await changeUser(ctx, userId, {suspendedAt: null});
  await ctx.db
    .deleteFrom('suspendedSubjects')
    .where('userId', '=', userId)
    .execute();
  await judgeByReports(ctx, {targetType: 'user', targetId: userId}, now);
  await rejudgeReportsBy(ctx, userId, now);
  await resumeWaiting(ctx, userId, now);
}
