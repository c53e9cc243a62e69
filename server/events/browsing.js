// Browsing asks the database one thing: who is looking, and whether any event has changed.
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
        where reporter_id = v.id and target_type = 'event' and status <> 'dismissed') as reported_ids,
      (select json_agg(event_id) from saved_events where user_id = v.id) as saved_ids,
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
  if (rows[0]?.hasNews && !ctx.listings.mayLag()) {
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

/** Checks the sign-in, brings the listings up to date, and gives the viewer. */
export const catchUpWithViewer = async (ctx, call) =>
  (await loaderOf(ctx).load(call)) ?? refuseSignedOut();

/**
 * All that one person's browsing needs. `offered` is the listings that still take
 * applications and that they have not reported. It holds until the next `await`.
 */
export function startBrowsing(ctx, {now, origin}, viewer) {
  const listings = ctx.listings.index;
  const offered = listings.openAt(toMs(now));
  if (viewer.reportedIds) {
    offered.difference(listings.withIds(viewer.reportedIds));
  }
  return {
    listings,
    offered,
    viewer,
    savedIds: new Set(viewer.savedIds),
    applications: new Map(viewer.applications),
    now,
    origin,
  };
}

/** Makes a route's answer of `answer(browsing, call, ctx)`. */
export const whileBrowsing = answer => async (ctx, call) => {
  const viewer = await catchUpWithViewer(ctx, call);
  return answer(startBrowsing(ctx, call, viewer), call, ctx);
};
