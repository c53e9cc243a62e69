// A business's events as its own staff see them.
import {sql} from 'kysely';
import {mondayOf} from '../../rules/hosting.js';
import {addDays, koreaDay, koreaInstant} from '../../rules/koreaTime.js';
import {isUpcomingSql} from '../eventEnd.js';
import {loadEvents} from '../events/loadEvents.js';
import {pageByTime} from '../http/paging.js';
import {requireOwn} from '../staff/ownership.js';
import {withCounts} from './counts.js';

const MAX_WEEK_EVENTS = 200;

export const SEGMENTS = {
  upcoming: {direction: 'asc', holds: isUpcomingSql},
  drafts: {direction: 'asc', holds: () => sql`events.status = 'draft'`},
  past: {
    direction: 'desc',
    holds: now => sql`events.status <> 'draft' and not ${isUpcomingSql(now)}`,
  },
};

export const findOwnEvent = async ({db}, {viewer, params}) =>
  requireOwn(
    viewer,
    await db
      .selectFrom('events')
      .select(['id', 'businessId', 'title', 'startsAt'])
      .where('id', '=', params.id)
      .executeTakeFirst(),
    'event',
  );

export async function loadHostEvent(ctx, call, id) {
  const [event] = await loadEvents(ctx, call, [id]);
  requireOwn(call.viewer, event, 'event');
  return (await withCounts(ctx, call.viewer, [event]))[0];
}

/** For ids that are known to be the viewer's business's. */
export const loadHostEvents = async (ctx, call, ids) =>
  withCounts(ctx, call.viewer, await loadEvents(ctx, call, ids));

export async function listHostEvents(ctx, call) {
  const {viewer, query, now} = call;
  const {direction, holds} = SEGMENTS[query.segment];
  const {items, nextCursor} = await pageByTime(
    ctx.db
      .selectFrom('events')
      .where('businessId', '=', viewer.businessId)
      .where(holds(now)),
    {cursor: query.cursor, by: ['startsAt', 'id'], direction},
  );
  const ids = items.map(row => row.pageId);
  return {items: await loadHostEvents(ctx, call, ids), nextCursor};
}

/** Whole, not paged, since a week is drawn at once. */
export async function listWeek(ctx, call) {
  const from = call.query.from ?? mondayOf(koreaDay(call.now));
  const rows = await ctx.db
    .selectFrom('events')
    .select('id')
    .where('businessId', '=', call.viewer.businessId)
    .where('startsAt', '>=', koreaInstant(from))
    .where('startsAt', '<', koreaInstant(addDays(from, 7)))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(MAX_WEEK_EVENTS + 1)
    .execute();
  const ids = rows.slice(0, MAX_WEEK_EVENTS).map(({id}) => id);
  return {
    from,
    items: await loadHostEvents(ctx, call, ids),
    hasMore: rows.length > ids.length,
  };
}
