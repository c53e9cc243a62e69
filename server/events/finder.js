import DataLoader from 'dataloader';
import {earliestUnendedStart} from '../../rules/event.js';
import {toMs} from '../../rules/koreaTime.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {MY_APPLICATION} from './eventRows.js';
import {LATEST_CHANGE} from './listings/changeLog.js';
import {createListings} from './listings/listings.js';

const MAX_VIEWERS_PER_STATEMENT = 16;

// A report hides an event from its reporter until it is dismissed. The subquery hides the
// array from the planner, which then keeps one plan instead of making one for each length.
const VIEWERS = `
  select v.session_id as "sessionId", v.id, v.gender, v.birth_year as "birthYear",
    v.business_id as "businessId",
    (select mark from (${LATEST_CHANGE}) latest) as mark,
    (select json_agg(target_id) from reports
      where reporter_id = v.id and target_type = 'event' and status <> 'dismissed') as reported,
    (select json_agg(json_build_array(a.event_id, ${MY_APPLICATION}) order by a.seq)
      from applications a where a.user_id = v.id and a.event_starts_at >= $2) as applications
  from viewers v where v.session_id = any((select $1::uuid[])::uuid[])`;

async function readViewers(pool, calls) {
  const earliestNow = Math.min(...calls.map(call => call.now));
  const {rows} = await pool.query({
    name: 'finders',
    text: VIEWERS,
    values: [
      calls.map(call => call.sessionId),
      earliestUnendedStart(earliestNow).toISOString(),
    ],
  });
  return calls.map(({sessionId}) =>
    rows.find(row => row.sessionId === sessionId),
  );
}

export function createFinding({pool, db}) {
  const listings = createListings(db);
  // Requests that arrive together share one statement. Nothing is kept between them.
  const viewers = new DataLoader(calls => readViewers(pool, calls), {
    cache: false,
    maxBatchSize: MAX_VIEWERS_PER_STATEMENT,
    batchScheduleFn: setImmediate,
  });
  return {
    warmUp: listings.refresh,
    /**
     * Checks the sign-in and gives all that finding needs: the viewer, what they have
     * reported, their applications by event id, and the current listings as `shelf`.
     */
    async finderFor(call) {
      const viewer = (await viewers.load(call)) ?? refuseSignedOut();
      return {
        viewer,
        nowMs: toMs(call.now),
        reported: viewer.reported ?? [],
        applications: new Map(viewer.applications),
        shelf: await listings.asOf(viewer.mark),
      };
    },
  };
}
