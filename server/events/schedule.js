import {notFound} from '../http/errors.js';
import {startBrowsing} from './browsing.js';
import {offeredTo} from './matching.js';
import {pageJson, readCursor} from './page.js';
import {soonestFirst} from './soonest.js';

/** A business's events that the viewer could find in Explore. */
export function offeredBy(browsing, businessId, options) {
  const {shelf} = browsing;
  const {businessNumber} = shelf.columns;
  const wanted = shelf.businessNumber(businessId);
  const isOffered = offeredTo(browsing);
  return soonestFirst(
    shelf,
    at => businessNumber[at] === wanted && isOffered(at),
    options,
  );
}

const isBusiness = ({db}, id) =>
  db
    .selectFrom('businesses')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();

export async function businessSchedule(ctx, call) {
  const {params, query} = call;
  const after = readCursor(query.cursor);
  const browsing = await startBrowsing(ctx, call);
  const found = offeredBy(browsing, params.id, {after});
  return found.length > 0 || (await isBusiness(ctx, params.id))
    ? pageJson(browsing, found)
    : notFound('business');
}
