import {createHmac} from 'node:crypto';
import {createSigner, createVerifier} from 'fast-jwt';
import {LRUCache} from 'lru-cache';
import {MINUTE_MS} from '../../rules/koreaTime.js';
import {refuse} from '../http/errors.js';

const ACCESS_LIFETIME_MS = 15 * MINUTE_MS;
const SIGNUP_LIFETIME_MS = 60 * MINUTE_MS;
const VERIFIED_TOKENS_KEPT = 10_000;

export const refuseSignedOut = () =>
  refuse(401, 'unauthorized', 'Sign in to do that.');

function tokenKind(key, lifetimeMs) {
  const verify = createVerifier({key, algorithms: ['HS256']});
  // Signatures only: the session is still read each time. The verifier's own cache would
  // hash each token.
  const verified = new LRUCache({
    max: VERIFIED_TOKENS_KEPT,
    memoMethod: token => verify(token),
  });
  return {
    sign: createSigner({key, expiresIn: lifetimeMs}),
    read(token) {
      try {
        const claims = verified.memo(token);
        return Date.now() < claims.exp * 1000 ? claims : null;
      } catch {
        return null;
      }
    },
  };
}

/** Each purpose has a key of its own, so that one kind of token never passes as another. */
export function createTokens(secret) {
  const keyedHash = (purpose, value = '') =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest('hex');
  const access = tokenKind(keyedHash('access'), ACCESS_LIFETIME_MS);
  const signup = tokenKind(keyedHash('signup'), SIGNUP_LIFETIME_MS);
  return {
    keyedHash,
    forAccess: ({userId, sessionId}) =>
      access.sign({sub: userId, sid: sessionId}),
    /** Null for anything but a live access token. */
    bearerOf(accessToken) {
      const claims = access.read(accessToken);
      return claims && {userId: claims.sub, sessionId: claims.sid};
    },
    forSignup: subject => signup.sign({sub: subject}),
    subjectOf: signupToken =>
      signup.read(signupToken)?.sub ?? refuseSignedOut(),
  };
}
