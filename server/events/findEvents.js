// Explore, from top to bottom: what is on offer, narrowed by the words and then by the
// filters, and given as a page, as counts, or as both.
import {applyFilters, FILTERS} from './filters.js';
import {loosenings} from './loosenings.js';
import {nearestPage} from './nearMe.js';
import {soonestPage} from './page.js';
import {readQuery} from './query.js';
import {search} from './search.js';

function select(browsing, query) {
  const {slots: searched, searchedInstead} = search(browsing, query.q);
  const {found, without} = applyFilters(browsing, query, searched);
  return {query, searched, searchedInstead, found, without};
}

function countsOf(browsing, selection) {
  const {found, without, searchedInstead} = selection;
  const counts = {total: found.size(), searchedInstead, loosenings: []};
  for (const filter of FILTERS) {
    Object.assign(counts, filter.count(browsing, without(filter)));
  }
  if (counts.total === 0) {
    counts.loosenings = loosenings(browsing, selection, counts);
  }
  return counts;
}

export const countEvents = (browsing, {query}) =>
  countsOf(browsing, select(browsing, readQuery(query)));

export function listEvents(browsing, call) {
  const query = readQuery(call.query);
  const selection = select(browsing, query);
  const pageOf = query.position ? nearestPage : soonestPage;
  const {items, nextCursor} = pageOf(browsing, selection.found, query);
  return {
    items,
    nextCursor,
    searchedInstead: selection.searchedInstead,
    counts: query.counts ? countsOf(browsing, selection) : undefined,
  };
}
