// Sessions age in real time, whatever the product's clock says.
import {createHash, randomBytes} from 'node:crypto';
import {EncryptJWT, jwtDecrypt} from 'jose';
import {HOUR_MS, MINUTE_MS} from '../../rules/koreaTime.js';
import {foldText} from '../../rules/text.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {digest} from '../digest.js';
import {refuse} from '../http/errors.js';
import {activeOperators} from './operators.js';
import {matchesHash, NOBODYS_HASH} from './passwords.js';

export const SESSION_LIFETIME_MS = 12 * HOUR_MS;
// Long enough to install an authenticator app.
const CODE_WITHIN_MS = 15 * MINUTE_MS;
export const SIGN_IN_LIMITS = {
  address: {max: 30, windowMs: 15 * MINUTE_MS},
  account: {max: 10, windowMs: 15 * MINUTE_MS},
  code: {max: 5, windowMs: 15 * MINUTE_MS},
};

/** A CSRF token fits one operator, so planting a cookie and its token gains nothing. */
export const csrfOwnerOf = ({operator}) => operator?.id ?? 'visitor';

const refuseWrong = () =>
  refuse(401, 'wrong_password', 'The name or the password is wrong.');

async function openSession(tx, {id, passwordHash}) {
  // The lock holds off a reset, which would otherwise miss this session.
  const unchanged = await activeOperators(tx)
    .select('id')
    .where('passwordHash', '=', passwordHash)
    .where('id', '=', id)
    .forShare()
    .executeTakeFirst();
  if (!unchanged) {
    refuseWrong();
  }
  const token = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('operatorSessions')
    .values({
      tokenHash: digest(token),
      operatorId: id,
      expiresAt: new Date(Date.now() + CODE_WITHIN_MS),
    })
    .execute();
  return token;
}

/** Refuses if a reset has ended the session since the password was given. */
export const confirmSession = async ({db}, {tokenHash}) =>
  (await db
    .updateTable('operatorSessions')
    .set({
      confirmed: true,
      expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS),
    })
    .where('tokenHash', '=', tokenHash)
    .returning('tokenHash')
    .executeTakeFirst()) ?? refuseSignedOut();

/** Gives the token of a session that awaits its code. `countTry(key)` is the limit on one account. */
export async function signIn(ctx, {username, password}, countTry) {
  const name = foldText(username);
  const operator = await activeOperators(ctx)
    .select(['id', 'passwordHash'])
    .where('name', '=', name)
    .executeTakeFirst();
  // Counted by the hash, so that resetting the password lets a locked-out operator in.
  await countTry(digest(operator?.passwordHash ?? name));
  if (!(await matchesHash(password, operator?.passwordHash ?? NOBODYS_HASH))) {
    refuseWrong();
  }
  return ctx.transaction(tx => openSession(tx, operator));
}

export async function findOperator({db}, token) {
  const operator = await db
    .selectFrom('operatorSessions as s')
    .innerJoin('operators as o', 'o.id', 's.operatorId')
    .select(['o.id', 'o.name', 's.tokenHash', 's.notice'])
    .select(['o.totpSeed', 's.confirmed'])
    .where('s.tokenHash', '=', digest(token))
    .where('s.expiresAt', '>', new Date())
    .executeTakeFirst();
  if (!operator) {
    return null;
  }
  // A notice may hold an invite code, so only the session's cookie can open it.
  const noticeKey = createHash('sha256').update(`notice:${token}`).digest();
  const opened =
    operator.notice && (await jwtDecrypt(operator.notice, noticeKey));
  return {...operator, noticeKey, notice: opened?.payload};
}

export async function leaveNotice({db}, {tokenHash, noticeKey}, notice) {
  const sealed = await new EncryptJWT(notice)
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .encrypt(noticeKey);
  await db
    .updateTable('operatorSessions')
    .set({notice: sealed})
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export const signOut = ({db}, {tokenHash}) =>
  db
    .deleteFrom('operatorSessions')
    .where('tokenHash', '=', tokenHash)
    .execute();
