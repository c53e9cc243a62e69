import {refuse} from '../http/errors.js';
import {refuseSignedOut} from './tokens.js';

const VIEWER = `
  select id, session_id as "sessionId", nickname, gender,
    birth_year as "birthYear", business_id as "businessId"
  from viewers where session_id = $1`;

export const refuseNonStaff = () =>
  refuse(403, 'staff_only', 'Only the staff of a business can do that.');

/** Read afresh each time, so that logout, removal and suspension hold at once. */
export async function loadViewer({pool}, sessionId) {
  const {rows} = await pool.query({
    name: 'viewer',
    text: VIEWER,
    values: [sessionId],
  });
  return rows[0] ?? refuseSignedOut();
}

/**
 * Applies each route's `config.access`:
 * - `user`, the default, sets `request.viewer`; `staff` also needs a business.
 * - `session` sets only `request.sessionId`. It is for hot reads, which save a round
 *   trip by joining `viewers` in their own statement and refusing when it has no row.
 * - `public` checks nothing.
 */
export function requireSignIn(app, ctx) {
  app.decorateRequest('sessionId', null);
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const token = request.headers.authorization?.replace(/^bearer /i, '');
    request.sessionId = ctx.tokens.sessionOf(token);
    if (access === 'session') {
      return;
    }
    request.viewer = await loadViewer(ctx, request.sessionId);
    if (access === 'staff' && !request.viewer.businessId) {
      refuseNonStaff();
    }
  });
}
