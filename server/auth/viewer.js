import {isManager, isStaff} from '../../rules/staff.js';
import {builtOnce} from '../db/builtOnce.js';
import {refuse} from '../http/errors.js';
import {contextOf} from '../http/route.js';
import {refuseSignedOut} from './tokens.js';

const readViewer = builtOnce((db, {sessionId}) =>
  db
    .selectFrom('viewers')
    .select(['id', 'sessionId', 'nickname', 'gender', 'birthYear'])
    .select(['businessId', 'staffRole'])
    .where('sessionId', '=', sessionId),
);

export const refuseNonStaff = () =>
  refuse(403, 'staff_only', 'Only the staff of a business can do that.');

function requireStaff(viewer, {doorStaff}) {
  if (!isStaff(viewer)) {
    refuseNonStaff();
  }
  if (!doorStaff && !isManager(viewer)) {
    refuseNonManager();
  }
}

export const refuseNonManager = () =>
  refuse(403, 'manager_only', 'Only a manager of the business can do that.');

/** Read afresh each time, so that logout, removal and suspension hold at once. */
export const loadViewer = async (ctx, sessionId) =>
  (await readViewer(ctx, {sessionId}))[0] ?? refuseSignedOut();

/**
 * Applies each route's `config.access`:
 * - `user`, the default, sets `request.viewer`.
 * - `staff` also needs a manager of a business, or with `doorStaff: true` any of its staff.
 * - `session` sets only `request.sessionId`. It is for hot reads, which save a round
 *   trip by joining `viewers` in their own statement and refusing when it has no row.
 * - `public` checks nothing.
 * `admit` applies the limits, once the caller is known and before any query.
 */
export function requireSignIn(app, ctx, admit) {
  app.decorateRequest('userId', null);
  app.decorateRequest('sessionId', null);
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async request => {
    const {config} = request.routeOptions;
    const {access} = config;
    if (access === 'public' || request.is404) {
      await admit(request, config);
      return;
    }
    const token = request.headers.authorization?.replace(/^bearer /i, '');
    const bearer = ctx.tokens.bearerOf(token);
    request.userId = bearer?.userId;
    await admit(request, config);
    request.sessionId = bearer?.sessionId ?? refuseSignedOut();
    if (access === 'session') {
      return;
    }
    request.viewer = await loadViewer(contextOf(request), request.sessionId);
    if (access === 'staff') {
      requireStaff(request.viewer, config);
    }
  });
}
