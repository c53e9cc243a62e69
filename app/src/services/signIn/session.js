import {jwtDecode} from 'jwt-decode';
import {readDeviceValue, writeDeviceValue} from '../storage/deviceStore';
import {send} from '../connection/http';
import {
  authHeaders,
  keepsTokenAfterWipe,
  loadTokens,
  saveTokens,
  wipeTokens,
} from './tokenVault';

const REFRESH_AT_SHARE_OF_LIFE = 0.8;
const SIGNED_OUT = {httpStatus: 401, code: 'signed_out'};

// One object per sign-in, {userId, tokens, refreshing, onRefused}: its identity tells late replies apart.
let current = null;
let loggingOut = Promise.resolve();

const bearing = token => ({Authorization: `Bearer ${token}`});

export async function sendAuth(url, data) {
  // A logout's reply clears the cookie, so it must not arrive after the next sign-in's.
  await loggingOut;
  return send({method: 'POST', url, data, headers: authHeaders});
}

// The lifetime is counted from receipt, because the phone's clock may be wrong.
function keepTokens(session, {accessToken, refreshToken}) {
  const {iat, exp} = jwtDecode(accessToken);
  const refreshAtMs =
    Date.now() + (exp - iat) * 1000 * REFRESH_AT_SHARE_OF_LIFE;
  session.tokens = {accessToken, refreshToken, refreshAtMs};
  return saveTokens(session.tokens);
}

/** Starts from a sign-in's `reply`, or without one from the keychain. `onRefused` ends it. */
export async function openSession({userId, reply, onRefused}) {
  const session = {userId, onRefused};
  if (reply) {
    await keepTokens(session, reply);
    await writeDeviceValue('logoutOwed', null);
  } else {
    session.tokens = await loadTokens();
  }
  current = session;
}

function revoke(refreshToken) {
  loggingOut = sendAuth('/auth/logout', {refreshToken})
    .then(() => writeDeviceValue('logoutOwed', null))
    .catch(() => {});
}

/** Forgets the tokens at once and tells the server without waiting for it. */
export async function closeSession() {
  const closed = current;
  current = null;
  await wipeTokens();
  if (!closed) return;
  if (keepsTokenAfterWipe) await writeDeviceValue('logoutOwed', true);
  revoke(closed.tokens.refreshToken);
}

/** Finishes a logout that was made with no network. */
export async function settleOwedLogout() {
  if ((await readDeviceValue('logoutOwed')) && !current) revoke();
}

/**
 * A sign-in's reply from the cookie alone, or null. Safari drops a site's storage after seven idle
 * days, and keeps its cookies.
 */
export async function sessionInCookie() {
  if (await readDeviceValue('logoutOwed')) return null;
  try {
    const {accessToken} = await sendAuth('/auth/refresh', {});
    const {user} = await send({url: '/me', headers: bearing(accessToken)});
    return {accessToken, user};
  } catch {
    return null;
  }
}

// Deleting the account ends its sign-ins before its own reply is sent, which may never arrive.
const askWhyEnded = ({accessToken}) =>
  send({
    url: '/auth/ending',
    headers: bearing(accessToken),
  }).catch(() => ({}));

async function renew(session) {
  try {
    const reply = await sendAuth('/auth/refresh', {
      refreshToken: session.tokens.refreshToken,
    });
    // The cookie is shared, so another tab may have signed in as someone else.
    if (
      session !== current ||
      jwtDecode(reply.accessToken).sub !== session.userId
    )
      throw SIGNED_OUT;
    await keepTokens(session, reply);
  } catch (error) {
    if (error.httpStatus === 401 && session === current) {
      const ending = await askWhyEnded(session.tokens);
      if (session === current) session.onRefused(ending);
    }
    throw error;
  } finally {
    session.refreshing = null;
  }
}

async function tokenOf(session, refusedToken) {
  if (!session) throw SIGNED_OUT;
  const {accessToken, refreshAtMs} = session.tokens;
  const usable = accessToken && accessToken !== refusedToken;
  if (usable && Date.now() < refreshAtMs) return accessToken;
  session.refreshing ??= renew(session);
  await session.refreshing.catch(error => {
    // An early refresh that a busy server turned away leaves the old token some minutes yet.
    if (!(usable && error.httpStatus >= 429)) throw error;
  });
  return session.tokens.accessToken;
}

/** A token fit to use. All callers share one refresh; pass a token that the server turned down. */
export const freshAccessToken = refusedToken => tokenOf(current, refusedToken);

/** `send` as the signed-in person. A reply that arrives after they left is dropped. */
export async function request(call) {
  const session = current;
  const stillSignedIn = () => {
    if (session !== current) throw SIGNED_OUT;
  };
  const sendWith = token => {
    stillSignedIn();
    return send({
      ...call,
      headers: {...call.headers, ...bearing(token)},
    }).finally(stillSignedIn);
  };
  const token = await tokenOf(session);
  try {
    return await sendWith(token);
  } catch (error) {
    if (error.httpStatus !== 401 || session !== current) throw error;
    // A 401 is given before anything is done, so even a write is safe to send again.
    return sendWith(await tokenOf(session, token));
  }
}
