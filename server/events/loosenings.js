import {koreaDay, koreaInstant} from '../../rules/koreaTime.js';
import {districtById} from '../../rules/regions.js';
import {countEvents, sum} from './countEvents.js';
import {readFilter} from './filter.js';
import {startBrowsing} from './browsing.js';

const ANY_DATE = {when: null, dateFrom: null, dateTo: null};
const ANYWHERE = {region: null, district: null};
const NO_FILTERS = {
  ...ANY_DATE,
  ...ANYWHERE,
  type: null,
  joinable: null,
  free: null,
};

/** The day with events that is fewest days from those asked for; the later of two. */
function nearestDay({days}, query, now) {
  const first = koreaInstant(query.dateFrom ?? koreaDay(now));
  const last = query.dateTo ? koreaInstant(query.dateTo) : first;
  const gapMs = day =>
    Math.max(first - koreaInstant(day), koreaInstant(day) - last);
  const [day] = Object.keys(days).sort(
    (a, b) => gapMs(a) - gapMs(b) || (a < b ? 1 : -1),
  );
  return [days[day], {when: null, dateFrom: day, dateTo: day}];
}

function wholeRegions(counts, {regions, districts}) {
  const region = [
    ...new Set([...regions, ...districts.map(id => districtById(id).region)]),
  ];
  return [sum(region.map(id => counts.regions[id])), {region, district: null}];
}

// With nothing found, loosening a filter that is not set finds nothing either.
const oneFilterLoosened = (counts, filter, {query, now}) => ({
  day: nearestDay(counts, query, now),
  region: wholeRegions(counts, filter),
  joinable: [counts.totalWith({joinable: false}), {joinable: null}],
  free: [counts.totalWith({free: false}), {free: null}],
  anyType: [counts.totalWith({types: []}), {type: null}],
  anyDate: [sum(Object.values(counts.days)), ANY_DATE],
  anywhere: [sum(Object.values(counts.regions)), ANYWHERE],
});

/** These take a count each, so the first that finds something is the only one offered. */
function widerSearch(browsing, call, {words}) {
  const attempts = [
    words.length > 0 && ['everything', NO_FILTERS],
    words.length > 0 && ['search', {q: null}],
    ['everything', {...NO_FILTERS, q: null}],
  ];
  for (const [kind, change] of attempts.filter(Boolean)) {
    const query = Object.fromEntries(
      Object.entries(call.query).filter(([field]) => !(field in change)),
    );
    const {total} = countEvents(browsing, readFilter(query, call.now));
    if (total > 0) {
      return [{kind, count: total, change}];
    }
  }
  return [];
}

/** The counts, and when nothing is found the smallest changes that find something. */
export async function countWithLoosenings(ctx, call) {
  const filter = readFilter(call.query, call.now);
  const browsing = await startBrowsing(ctx, call);
  const counts = countEvents(browsing, filter);
  if (counts.total > 0) {
    return {...counts, loosenings: []};
  }
  const close = Object.entries(oneFilterLoosened(counts, filter, call))
    .map(([kind, [count, change]]) => ({kind, count, change}))
    .filter(({count}) => count > 0);
  return {
    ...counts,
    loosenings: close.length > 0 ? close : widerSearch(browsing, call, filter),
  };
}
