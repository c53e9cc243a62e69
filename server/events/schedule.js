import {notFound} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';
import {loadEvents} from './loadEvents.js';

/** A condition for Kysely: the viewer has a standing report on the event in `column`. */
export const wasReportedBy = (viewer, column) => eb =>
  eb.exists(
    eb
      .selectFrom('reports')
      .select('reports.id')
      .where('reporterId', '=', viewer.id)
      .where('targetType', '=', 'event')
      .where('reports.status', '<>', 'dismissed')
      .whereRef('targetId', '=', column),
  );

/** A business's events that the viewer could find in Explore. */
export const offeredBy = ({db}, {viewer, now}, businessId) =>
  db
    .selectFrom('listings')
    .where('businessId', '=', businessId)
    .where('closesAt', '>', now)
    .where(eb => eb.not(wasReportedBy(viewer, 'listings.id')(eb)));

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
