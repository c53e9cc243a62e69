import {
  day,
  EVENT_TYPES,
  eventType,
  flag,
  integer,
  listOf,
  oneOf,
  region,
  REGION_IDS,
  shape,
  text,
  won,
} from '../../rules/fields.js';
import {
  DATE_PRESETS,
  MAX_SEARCH_LENGTH,
  presetFilter,
  PRICE_STEPS_KRW,
  TIMES_OF_DAY,
} from '../../rules/finding.js';
import {DISTRICTS} from '../../rules/regions.js';
import {among, joinable, onDays, tonight, upToPrice} from './matching.js';

// Keys that a schema names are written out at twice the speed.
const countsFor = keys =>
  shape({}, Object.fromEntries(keys.map(key => [key, integer])));
const countsByDay = {type: 'object', additionalProperties: integer};

// Object.fromEntries is many times slower when the keys differ from call to call.
function byKey(entries, always = []) {
  const counts = Object.create(null);
  always.forEach(key => (counts[key] = 0));
  entries.forEach(([key, count]) => (counts[key] = count));
  return counts;
}

const countEach = (keys, countOf) =>
  byKey(keys.map(key => [key, countOf(key)]));

/** The count for each of a facet's values. Of those with no events, only `always` are named. */
const countBy = ({listings}, facet, slots, always) =>
  byKey(listings.tally(facet, slots), always);

const sumWhere = (tally, test) =>
  tally.reduce((sum, [value, count]) => (test(value) ? sum + count : sum), 0);

const aSwitch = (name, test) => ({
  fields: {[name]: flag},
  test,
  counts: {[name]: integer},
  count: (browsing, rest) => ({[name]: rest.intersection_size(test(browsing))}),
  loosening: name,
});

function countDays(browsing, rest) {
  const days = browsing.listings.tally('day', rest);
  const presets = countEach(DATE_PRESETS, preset => {
    const {when, dateFrom, dateTo} = presetFilter(preset, browsing.now);
    return when
      ? rest.intersection_size(tonight(browsing))
      : sumWhere(days, each => each >= dateFrom && each <= dateTo);
  });
  return {days: byKey(days), presets};
}

/**
 * Every filter of the list.
 * - `fields`: the schemas of its parameters. It is set when the query has any of them.
 * - `test(browsing, query)`: the listings that it keeps.
 * - `count(browsing, rest)`: how many each of its choices would keep of `rest`, the listings
 *   that pass every other filter. `counts` has the schemas.
 * - `loosening`: the name under which an empty list offers to drop it. The last is offered first.
 */
export const FILTERS = [
  {
    fields: {
      region: listOf(region, REGION_IDS.length),
      district: listOf(text(1, 40), DISTRICTS.length),
    },
    test(browsing, {region: regions = [], district}) {
      const found = among(browsing, 'region', regions);
      return district
        ? found.union(among(browsing, 'district', district))
        : found;
    },
    counts: {
      regions: countsFor(REGION_IDS),
      districts: countsFor(DISTRICTS.map(({id}) => id)),
    },
    count: (browsing, rest) => ({
      regions: countBy(browsing, 'region', rest, REGION_IDS),
      districts: countBy(browsing, 'district', rest),
    }),
    loosening: 'anywhere',
  },
  {
    fields: {dateFrom: day, dateTo: day, when: oneOf(['tonight'])},
    test: (browsing, query) =>
      query.when
        ? onDays(browsing, query).intersection(tonight(browsing))
        : onDays(browsing, query),
    counts: {days: countsByDay, presets: countsFor(DATE_PRESETS)},
    count: countDays,
    loosening: 'anyDate',
  },
  {
    fields: {type: listOf(eventType)},
    test: (browsing, {type}) => among(browsing, 'type', type),
    counts: {types: countsFor(EVENT_TYPES)},
    count: (browsing, rest) => ({
      types: countBy(browsing, 'type', rest, EVENT_TYPES),
    }),
    loosening: 'anyType',
  },
  aSwitch('saved', ({listings, savedIds}) => listings.withIds(savedIds)),
  {
    fields: {maxPriceKrw: won},
    test: (browsing, {maxPriceKrw}) => upToPrice(browsing, maxPriceKrw),
    counts: {prices: countsFor(PRICE_STEPS_KRW)},
    count({listings, viewer}, rest) {
      const tally = listings.tally(`${viewer.gender}PriceKrw`, rest);
      const upTo = limit => sumWhere(tally, krw => krw <= limit);
      return {prices: countEach(PRICE_STEPS_KRW, upTo)};
    },
    loosening: 'anyPrice',
  },
  {
    fields: {timeOfDay: listOf(oneOf(TIMES_OF_DAY))},
    test: (browsing, {timeOfDay}) => among(browsing, 'timeOfDay', timeOfDay),
    counts: {timesOfDay: countsFor(TIMES_OF_DAY)},
    count: (browsing, rest) => ({
      timesOfDay: countBy(browsing, 'timeOfDay', rest, TIMES_OF_DAY),
    }),
    loosening: 'anyTime',
  },
  aSwitch('instant', ({listings}) => listings.where('isInstant', Boolean)),
  aSwitch('free', browsing => upToPrice(browsing, 0)),
  aSwitch('joinable', joinable),
];

const gathered = part =>
  Object.assign({}, ...FILTERS.map(filter => filter[part]));

/** `q` narrows what the filters choose from. */
export const filterFields = {
  ...gathered('fields'),
  q: text(0, MAX_SEARCH_LENGTH),
};
export const countFields = gathered('counts');

/** Of `slots`, those `found` by the query, and those found `without(filter)`. */
export function applyFilters(browsing, query, slots) {
  const asked = Object.keys(query).filter(
    name => (query[name] ?? false) !== false,
  );
  const tested = FILTERS.filter(({fields}) =>
    asked.some(name => name in fields),
  ).map(filter => ({filter, kept: filter.test(browsing, query)}));
  const passing = tests =>
    tests.reduce((left, {kept}) => left.intersection(kept), slots.clone());
  const found = passing(tested);
  function without(filter) {
    const others = tested.filter(each => each.filter !== filter);
    return others.length < tested.length ? passing(others) : found;
  }
  return {found, without};
}
