import {loadBusiness} from '../businesses/business.js';
import {hostedBy} from './matching.js';
import {soonestPage} from './page.js';

/** A business's events that the viewer could find in Explore. */
export async function businessSchedule(browsing, {params, query}, ctx) {
  const page = soonestPage(browsing, hostedBy(browsing, params.id), query);
  if (page.items.length === 0) {
    // Refuses an id that is no business's.
    await loadBusiness(ctx, params.id);
  }
  return page;
}
