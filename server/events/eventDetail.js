import {catchUpWithViewer, startBrowsing} from './browsing.js';
import {loadEvent, requireVisible} from './loadEvents.js';
import {hostedBy} from './matching.js';
import {soonestEvents} from './page.js';

const MAX_OTHER_DATES = 5;

export async function eventDetail(ctx, call) {
  const viewer = await catchUpWithViewer(ctx, call);
  const event = await loadEvent(ctx, {...call, viewer}, call.params.id);
  requireVisible(viewer, event, viewer.reportedIds?.includes(event.id));
  const browsing = startBrowsing(ctx, call, viewer);
  const otherDates = soonestEvents(
    browsing,
    hostedBy(browsing, event.businessId),
    {limit: MAX_OTHER_DATES, test: other => other.id !== event.id},
  );
  return {...event, otherDates};
}
