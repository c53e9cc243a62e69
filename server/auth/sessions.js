// Lifetimes here follow real time, never the product's clock, which the demo moves.
// They are read from the database, since one server writes them and another judges them.
import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {DAY_MS} from '../../rules/koreaTime.js';
import {digest} from '../digest.js';
import {refuseSignedOut} from './tokens.js';

export const REFRESH_LIFETIME_MS = 60 * DAY_MS;
// Long enough for a lost reply or a second tab, too short to be of use to a thief.
const REUSE_GRACE_MS = 60_000;

const fromNow = ms => sql`now() + make_interval(secs => ${ms / 1000})`;

async function issueTokens({db, tokens}, session) {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('refreshTokens')
    .values({
      tokenHash: digest(refreshToken),
      sessionId: session.sessionId,
      expiresAt: fromNow(REFRESH_LIFETIME_MS),
    })
    .execute();
  return {accessToken: tokens.forAccess(session), refreshToken};
}

export const startSession = (ctx, userId) =>
  ctx.transaction(async tx => {
    const session = await tx.db
      .insertInto('sessions')
      .values({userId})
      .returning(['id as sessionId', 'userId'])
      .executeTakeFirstOrThrow();
    return issueTokens(tx, session);
  });

const lockSession = ({db}, refreshToken) =>
  db
    .selectFrom('refreshTokens as t')
    .innerJoin('sessions as s', 's.id', 't.sessionId')
    .innerJoin('viewers as v', 'v.sessionId', 's.id')
    .select(['t.sessionId', 's.userId', 't.rotatedAt'])
    .select(sql`t.rotated_at < ${fromNow(-REUSE_GRACE_MS)}`.as('isSpent'))
    .where('t.tokenHash', '=', digest(refreshToken))
    .where('t.expiresAt', '>', sql`now()`)
    .forUpdate('s')
    .executeTakeFirst();

async function removeSession({db, live}, {sessionId}) {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  live.disconnectSession(sessionId);
}

export async function refreshSession(ctx, refreshToken) {
  // The refusal comes after the commit, or it would undo the removal.
  const issued = await ctx.transaction(async tx => {
    const session = await lockSession(tx, refreshToken);
    if (!session) {
      return null;
    }
    if (!session.rotatedAt) {
      await tx.db
        .updateTable('refreshTokens')
        .set({rotatedAt: sql`now()`})
        .where('sessionId', '=', session.sessionId)
        .where('rotatedAt', 'is', null)
        .execute();
    } else if (session.isSpent) {
      return removeSession(tx, session);
    }
    return issueTokens(tx, session);
  });
  return issued ?? refuseSignedOut();
}

export const endSession = (ctx, refreshToken) =>
  ctx.transaction(async tx => {
    const session = await lockSession(tx, refreshToken);
    if (session) {
      await removeSession(tx, session);
    }
  });

/** Signs a person out on every device. */
export async function endAllSessions({db, live}, userId) {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  live.disconnectUser(userId);
}
