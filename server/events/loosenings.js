import {koreaDay, koreaInstant} from '../../rules/koreaTime.js';
import {districtById} from '../../rules/regions.js';
import {applyFilters, FILTERS} from './filters.js';

const dropping = (...filters) =>
  Object.fromEntries(
    filters.flatMap(({fields}) =>
      Object.keys(fields).map(name => [name, null]),
    ),
  );
const NO_FILTERS = dropping(...FILTERS);
const NOTHING = {...NO_FILTERS, q: null};

/** The day with events that is fewest days from those asked for; the later of two. */
function nearestDay({days}, query, now) {
  const first = koreaInstant(query.dateFrom ?? koreaDay(now));
  const last = query.dateTo ? koreaInstant(query.dateTo) : first;
  const gapMs = day =>
    Math.max(first - koreaInstant(day), koreaInstant(day) - last);
  const [day] = Object.keys(days).sort(
    (a, b) => gapMs(a) - gapMs(b) || (a < b ? 1 : -1),
  );
  return ['day', days[day], {when: null, dateFrom: day, dateTo: day}];
}

function wholeRegions({regions}, {region: asked = [], district = []}) {
  const region = [
    ...new Set([...asked, ...district.map(id => districtById(id).region)]),
  ];
  const count = region.reduce((sum, id) => sum + regions[id], 0);
  return ['region', count, {region, district: null}];
}

const thatFindSomething = offers =>
  offers
    .map(([kind, count, change]) => ({kind, count, change}))
    .filter(({count}) => count > 0);

/** For an empty list: the changes to one filter that find something, or else one wider change. */
export function loosenings(browsing, {query, searched, without}, counts) {
  const {offered, now} = browsing;
  const close = thatFindSomething([
    nearestDay(counts, query, now),
    wholeRegions(counts, query),
    ...FILTERS.toReversed().map(filter => [
      filter.loosening,
      without(filter).size(),
      dropping(filter),
    ]),
  ]);
  if (close.length > 0) {
    return close;
  }
  return thatFindSomething([
    ['everything', searched.size(), query.q ? NO_FILTERS : NOTHING],
    ['search', applyFilters(browsing, query, offered).found.size(), {q: null}],
    ['everything', offered.size(), NOTHING],
  ]).slice(0, 1);
}
