// A browser asks for its refresh token as an HttpOnly cookie, out of reach of scripts.
// Another site cannot send the header that asks, so the cookie is useless to it.
import {invalidInput} from '../http/errors.js';
import {REFRESH_LIFETIME_MS} from './sessions.js';

const NAME = 'refresh';
const OPTIONS = {httpOnly: true, sameSite: 'strict', path: '/auth'};

const usesCookie = request => request.headers['x-token-transport'] === 'cookie';

export function presentedRefreshToken(request) {
  if (usesCookie(request)) {
    return request.cookies[NAME] ?? '';
  }
  return (
    request.body.refreshToken ??
    invalidInput('refreshToken', 'required', 'is required')
  );
}

/** The answer to send, with its refresh token moved to the cookie for a browser. */
export function handOver(reply, {refreshToken, ...answer}) {
  if (!refreshToken || !usesCookie(reply.request)) {
    return {...answer, refreshToken};
  }
  reply.setCookie(NAME, refreshToken, {
    ...OPTIONS,
    secure: reply.server.ctx.settings.mode === 'production',
    maxAge: REFRESH_LIFETIME_MS / 1000,
  });
  return answer;
}

export const clearRefreshCookie = reply => reply.clearCookie(NAME, OPTIONS);
