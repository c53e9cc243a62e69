import {sql} from 'kysely';
import {listApplications} from '../applications/view.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {loadViewer} from '../auth/viewer.js';
import {digest} from '../digest.js';
import {listNotifications} from '../notifications/inbox.js';

// A rotated token is refused, but unlike a refresh this does not end its sign-in.
async function holderOf(ctx, refreshToken) {
  const token = await ctx.db
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', digest(refreshToken))
    .where('expiresAt', '>', sql`now()`)
    .where('rotatedAt', 'is', null)
    .executeTakeFirst();
  return token ? loadViewer(ctx, token.sessionId) : refuseSignedOut();
}

/** The newest notifications and every upcoming application. Changes nothing. */
export async function catchUp(ctx, {body, now}) {
  const viewer = await holderOf(ctx, body.refreshToken);
  const {items: notifications} = await listNotifications(ctx, {
    viewer,
    query: {},
  });
  const upcoming = [];
  let cursor;
  do {
    const query = {segment: 'upcoming', cursor};
    const page = await listApplications(ctx, {viewer, now, query});
    upcoming.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return {notifications, upcoming};
}
