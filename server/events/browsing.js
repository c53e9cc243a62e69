import DataLoader from 'dataloader';
import {sql} from 'kysely';
import {earliestUnendedStart} from '../../rules/event.js';
import {toMs} from '../../rules/koreaTime.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {builtOnce} from '../db/builtOnce.js';
import {MY_APPLICATION} from './eventRows.js';
import {hasNews} from './listings/changeLog.js';

const MAX_VIEWERS_PER_STATEMENT = 16;

// A report hides an event from its reporter until it is dismissed. The subquery around
// the sessions hides their number from the planner, which then keeps one plan.
const readViewers = builtOnce(
  (db, {sessionIds, since, history, snapshot}) => sql`
    select v.session_id, v.id, v.gender, v.birth_year, v.business_id,
      (select ${hasNews({history, snapshot})}) as has_news,
      (select json_agg(target_id) from reports
        where reporter_id = v.id and target_type = 'event' and status <> 'dismissed') as reported,
      (select json_agg(json_build_array(a.event_id, ${MY_APPLICATION}) order by a.seq)
        from applications a
        where a.user_id = v.id and a.event_starts_at >= ${since}) as applications
    from unnest((select ${sessionIds}::uuid[])) as asked (id)
    join viewers v on v.session_id = asked.id`,
);

async function loadViewers(ctx, calls) {
  const rows = await readViewers(ctx, {
    sessionIds: calls.map(call => call.sessionId),
    since: earliestUnendedStart(calls[0].now),
    history: ctx.listings.position.history,
    snapshot: ctx.listings.position.snapshot,
  });
  if (rows[0]?.hasNews) {
    await ctx.listings.refresh();
  }
  return calls.map(call => rows.find(row => row.sessionId === call.sessionId));
}

const loaders = new WeakMap();

// Requests that arrive together share one statement. Nothing is kept between them.
function loaderOf(ctx) {
  if (!loaders.has(ctx)) {
    const loader = new DataLoader(calls => loadViewers(ctx, calls), {
      cache: false,
      maxBatchSize: MAX_VIEWERS_PER_STATEMENT,
      batchScheduleFn: setImmediate,
    });
    loaders.set(ctx, loader);
  }
  return loaders.get(ctx);
}

/**
 * Checks the sign-in and gives all that one person's browsing needs: the viewer, the ids
 * that they have reported, their applications by event id, and the listings as `shelf`.
 */
export async function startBrowsing(ctx, call) {
  const viewer = (await loaderOf(ctx).load(call)) ?? refuseSignedOut();
  return {
    viewer,
    nowMs: toMs(call.now),
    reported: viewer.reported ?? [],
    applications: new Map(viewer.applications),
    shelf: ctx.listings.shelf,
  };
}
