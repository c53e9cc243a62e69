import {earliestUnendedStart} from '../../rules/event.js';
import {toMs} from '../../rules/koreaTime.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {MY_APPLICATION} from './eventRows.js';
import {LATEST_CHANGE} from './listings/changeLog.js';

// A report hides an event from its reporter until it is dismissed.
const FINDER = `
  select v.id, v.gender, v.birth_year as "birthYear", v.business_id as "businessId",
    (select mark from (${LATEST_CHANGE}) latest) as mark,
    (select json_agg(target_id) from reports
      where reporter_id = v.id and target_type = 'event' and status <> 'dismissed') as reported,
    (select json_agg(json_build_array(a.event_id, ${MY_APPLICATION}) order by a.seq)
      from applications a where a.user_id = v.id and a.event_starts_at >= $2) as applications
  from viewers v where v.session_id = $1`;

/**
 * Checks the sign-in and gives all that finding needs, in one statement: the viewer, what
 * they have reported, their applications by event id, and the current listings as `shelf`.
 */
export async function loadFinder({pool, listings}, {sessionId, now}) {
  const {rows} = await pool.query({
    name: 'finder',
    text: FINDER,
    values: [sessionId, earliestUnendedStart(now).toISOString()],
  });
  const {mark, reported, applications, ...viewer} =
    rows[0] ?? refuseSignedOut();
  return {
    viewer,
    nowMs: toMs(now),
    reported: new Set(reported),
    applications: new Map(applications),
    shelf: await listings.asOf(mark),
  };
}

/** Whether the event still takes applications, and the viewer has not reported it. */
export const isOffered = ({nowMs, reported}, listing) =>
  listing.closesMs > nowMs && !(reported.size > 0 && reported.has(listing.id));
