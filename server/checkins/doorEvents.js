import {earliestUnendedStart} from '../../rules/event.js';
import {hasDoorClosedSql} from '../eventEnd.js';
import {notFound} from '../http/errors.js';
import {PAGE_SIZE} from '../http/paging.js';

const eventsOf = ({db}, viewer) =>
  db
    .selectFrom('events')
    .select(['id', 'businessId', 'title', 'status', 'startsAt', 'endsAt'])
    .where('businessId', '=', viewer.businessId);

export const loadDoorEvent = async (ctx, {viewer, params}) =>
  (await eventsOf(ctx, viewer)
    .where('id', '=', params.id)
    .executeTakeFirst()) ?? notFound('event');

/** More than today's, so that a phone with no signal can still pick tomorrow's. */
export const listDoorEvents = async (ctx, {viewer, now}) => ({
  items: await eventsOf(ctx, viewer)
    .where('status', 'not in', ['draft', 'cancelled'])
    .where(({not}) => not(hasDoorClosedSql(now)))
    .where('startsAt', '>=', earliestUnendedStart(now))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute(),
  nextCursor: null,
});
