import {readFilter} from './filter.js';
import {loadFinder} from './finder.js';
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
  const finder = await loadFinder(ctx, call);
  const {passesAll} = matching(finder, filter);
  return pageJson(finder, find(finder.shelf, passesAll, {...filter, after}));
}
