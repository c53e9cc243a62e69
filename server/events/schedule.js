import {sql} from 'kysely';
import {notFound} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';
import {REPORTED_EVENTS} from './conditions.js';
import {loadEvents} from './loadEvents.js';

/** The ids of the events that the viewer has reported, as a subquery. */
export const reportedBy = viewer =>
  sql`(${sql.raw(REPORTED_EVENTS)} and reporter_id = ${viewer.id})`;

/** A business's events that the viewer could find in Explore. */
export const offeredBy = ({db}, {viewer, now}, businessId) =>
  db
    .selectFrom('listings')
    .where('businessId', '=', businessId)
    .where('closesAt', '>', now)
    .where('listings.id', 'not in', reportedBy(viewer));

export async function businessSchedule(ctx, call) {
  const {params, query} = call;
  const business = await ctx.db
    .selectFrom('businesses')
    .select('id')
    .where('id', '=', params.id)
    .executeTakeFirst();
  if (!business) {
    notFound('business');
  }
  const {items, nextCursor} = await pageByTime(
    offeredBy(ctx, call, business.id),
    {cursor: query.cursor, by: ['startsAt', 'id'], direction: 'asc'},
  );
  const ids = items.map(row => row.pageId);
  return {items: await loadEvents(ctx, call, ids), nextCursor};
}
