import {notFound} from '../http/errors.js';
import {startBrowsing} from './browsing.js';
import {loadEvent} from './loadEvents.js';
import {toEvents} from './page.js';
import {offeredBy} from './schedule.js';

const MAX_OTHER_DATES = 5;

function maySee(event, {viewer, reported}) {
  if (event.businessId === viewer.businessId || event.myApplication) {
    return true;
  }
  return (
    event.status !== 'draft' && !event.hidden && !reported.includes(event.id)
  );
}

export async function eventDetail(ctx, call) {
  const browsing = await startBrowsing(ctx, call);
  const event = await loadEvent(
    ctx,
    {...call, viewer: browsing.viewer},
    call.params.id,
  );
  if (!maySee(event, browsing)) {
    notFound('event');
  }
  const others = offeredBy(browsing, event.businessId, {
    limit: MAX_OTHER_DATES + 1,
  })
    .filter(({listing}) => listing.id !== event.id)
    .slice(0, MAX_OTHER_DATES);
  return {...event, otherDates: toEvents(browsing, others)};
}
