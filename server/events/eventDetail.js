import {notFound} from '../http/errors.js';
import {loadEvents} from './loadEvents.js';
import {offeredBy, reportedBy} from './schedule.js';

const MAX_OTHER_DATES = 5;

function maySee(event, viewer, wasReported) {
  if (event.businessId === viewer.businessId || event.myApplication) {
    return true;
  }
  return event.status !== 'draft' && !event.hidden && !wasReported;
}

export async function eventDetail(ctx, call) {
  const {viewer, params} = call;
  const found = await ctx.db
    .selectFrom('events')
    .where('events.id', '=', params.id)
    .select(eb => [
      eb('events.id', 'in', reportedBy(viewer)).as('wasReported'),
      eb
        .fn('array', [
          offeredBy(ctx, call, eb.ref('events.businessId'))
            .select('listings.id')
            .where('listings.id', '<>', params.id)
            .orderBy('listings.startsAt')
            .orderBy('listings.id')
            .limit(MAX_OTHER_DATES),
        ])
        .as('otherIds'),
    ])
    .executeTakeFirst();
  const [event, ...otherDates] = found
    ? await loadEvents(ctx, call, [params.id, ...found.otherIds])
    : [];
  return event && maySee(event, viewer, found.wasReported)
    ? {...event, otherDates}
    : notFound('event');
}
