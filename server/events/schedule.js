import {notFound} from '../http/errors.js';
import {loadFinder} from './finder.js';
import {offeredTo} from './matching.js';
import {pageJson, readCursor} from './page.js';
import {soonestFirst} from './soonest.js';

/** A business's events that the viewer could find in Explore. */
export function offeredBy(finder, businessId, options) {
  const {shelf} = finder;
  const {businessNumber} = shelf.columns;
  const wanted = shelf.businessNumber(businessId);
  const isOffered = offeredTo(finder);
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
  const finder = await loadFinder(ctx, call);
  const found = offeredBy(finder, params.id, {after});
  return found.length > 0 || (await isBusiness(ctx, params.id))
    ? pageJson(finder, found)
    : notFound('business');
}
