import {readFilter} from './filter.js';
import {startBrowsing} from './browsing.js';
import {matching} from './matching.js';
import {nearestFirst, readNearCursor} from './nearMe.js';
import {pageJson, readCursor} from './page.js';
import {soonestFirst} from './soonest.js';

export async function listEvents(ctx, call) {
  const filter = readFilter(call.query, call.now);
  const [find, readPosition] = filter.position
    ? [nearestFirst, readNearCursor]
    : [soonestFirst, readCursor];
  const after = readPosition(call.query.cursor);
  const browsing = await startBrowsing(ctx, call);
  const {passesAll} = matching(browsing, filter);
  return pageJson(
    browsing,
    find(browsing.shelf, passesAll, {...filter, after}),
  );
}
