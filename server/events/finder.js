import {earliestUnendedStart} from '../../rules/event.js';
import {toMs} from '../../rules/koreaTime.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {sharedRead} from '../db/sharedRead.js';
import {MY_APPLICATION} from './eventRows.js';
import {LATEST_CHANGE} from './listings/changeLog.js';

// A report hides an event from its reporter until it is dismissed.
const readViewer = sharedRead(
  'finder',
  {sessionId: 'uuid', since: 'timestamptz'},
  calls => `
    select call.turn, v.id, v.gender, v.birth_year as "birthYear", v.business_id as "businessId",
      (select mark from (${LATEST_CHANGE}) latest) as mark,
      (select json_agg(target_id) from reports
        where reporter_id = v.id and target_type = 'event' and status <> 'dismissed') as reported,
      (select json_agg(json_build_array(a.event_id, ${MY_APPLICATION}) order by a.seq)
        from applications a
        where a.user_id = v.id and a.event_starts_at >= call.since) as applications
    from ${calls} join viewers v on v.session_id = call."sessionId"`,
);

/**
 * Checks the sign-in and gives all that finding needs: the viewer, what they have
 * reported, their applications by event id, and the current listings as `shelf`.
 */
export async function loadFinder(ctx, {sessionId, now}) {
  const since = earliestUnendedStart(now).toISOString();
  const [viewer = refuseSignedOut()] = await readViewer(ctx, {
    sessionId,
    since,
  });
  return {
    viewer,
    nowMs: toMs(now),
    reported: viewer.reported ?? [],
    applications: new Map(viewer.applications),
    shelf: await ctx.listings.asOf(viewer.mark),
  };
}
