import {sql} from 'kysely';
import {isStaffOf} from '../../rules/staff.js';
import {applicationSql} from '../applications/predicates.js';
import {anyOfPlannedOnce} from '../db/anyOf.js';
import {builtOnce} from '../db/builtOnce.js';
import {notFound} from '../http/errors.js';
import {MY_APPLICATION, selectEvents, toEvent} from './eventRows.js';

const readEvents = builtOnce((db, {viewerId, ids}) => {
  const ofMine = value => sql`(select ${value} from applications a
    where a.user_id = v.id and a.event_id = e.id order by a.seq desc limit 1)`;
  return selectEvents(db)
    .innerJoin('users as v', join => join.on('v.id', '=', viewerId))
    .select([
      'v.gender',
      ofMine(MY_APPLICATION).as('myApplication'),
      sql`exists (select from saved_events where user_id = v.id and event_id = e.id)`.as(
        'saved',
      ),
      sql`case when e.address_public or v.business_id = e.business_id
        or ${ofMine(applicationSql.hasTicket('a'))} then e.address end`.as(
        'address',
      ),
    ])
    .where('e.id', '=', anyOfPlannedOnce(ids))
    .orderBy(sql`array_position(${ids}::uuid[], e.id)`);
});

/**
 * Events as `viewer` sees them, in the order of `ids`, in one query that also works
 * inside a transaction. The caller decides which events the viewer may see.
 */
export async function loadEvents(ctx, {viewer, now, origin}, ids) {
  const rows = await readEvents(ctx, {viewerId: viewer.id, ids});
  return rows.map(row => toEvent({...row, origin}, now));
}

export async function loadEvent(ctx, call, id) {
  const [event] = await loadEvents(ctx, call, [id]);
  return event ?? notFound('event');
}

/** A draft, hidden or reported event is only for its staff and those who have applied. */
export function requireVisible(viewer, event, isReported) {
  const isWithheld = event.status === 'draft' || event.hidden || isReported;
  if (isWithheld && !isStaffOf(viewer, event) && !event.myApplication) {
    notFound('event');
  }
}
