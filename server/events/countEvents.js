import {EVENT_TYPES, REGION_IDS} from '../../rules/fields.js';
import {
  DATE_PRESETS,
  presetFilter,
  tonightEndsAt,
} from '../../rules/finding.js';
import {districtById} from '../../rules/regions.js';
import {
  allOf,
  CAN_JOIN,
  hasType,
  IS_FREE,
  isInPlaces,
  isOffered,
  matchesWords,
  opaquely,
  passesSwitches,
  startsAfter,
  startsBefore,
} from './conditions.js';
import {selectForViewer} from './statement.js';

/** The number of listings for each combination of `keys`, as JSON rows that end in it. */
const tally = (keys, where) => `(
  select coalesce(json_agg(json_build_array(${keys.map((_, at) => `key_${at}`)}, n)), '[]')
  from (
    select ${keys.map((key, at) => `${key} as key_${at}`)}, count(*) as n
    from listings l where ${where} group by ${keys.map((_, at) => at + 1)}
  ) groups)`;

// Each tally leaves out the filters whose choices it counts.
function selectTallies(bind, filter, now) {
  const always = allOf(isOffered(bind, now), matchesWords(bind, filter));
  const place = isInPlaces(bind, filter);
  const type = hasType(bind, filter);
  const period =
    (filter.from || filter.before) &&
    allOf(startsAfter(bind, filter), startsBefore(bind, filter));
  const switches = passesSwitches(filter);
  const tonight = startsBefore(bind, {before: tonightEndsAt(now)});
  return `
    select
      ${tally(['l.district'], allOf(period, opaquely(type, switches, always)))} as "byDistrict",
      ${tally(['l.day', tonight], opaquely(type, place, switches, always))} as "byDay",
      ${tally(['l.type', CAN_JOIN, IS_FREE], allOf(period, opaquely(place, always)))} as "byTerms"
    from v`;
}

const sumOf = (rows, isCounted) =>
  rows.reduce((sum, row) => sum + (isCounted(row) ? row.at(-1) : 0), 0);

function sumsBy(rows, keyOf, keysAtZero = []) {
  const sums = Object.fromEntries(keysAtZero.map(key => [key, 0]));
  for (const row of rows) {
    sums[keyOf(row)] = (sums[keyOf(row)] ?? 0) + row.at(-1);
  }
  return sums;
}

function presetCount(byDay, preset, now) {
  const {when, dateFrom, dateTo} = presetFilter(preset, now);
  return sumOf(byDay, ([day, isTonight]) =>
    when ? isTonight : day >= dateFrom && day <= dateTo,
  );
}

/**
 * How many events each choice would give under the other filters. `totalWith(change)`
 * is the total after a change to the filter's `types`, `joinable` or `free`.
 */
export async function countEvents(ctx, {sessionId, now}, filter) {
  const [{byDistrict, byDay, byTerms}] = await selectForViewer(
    ctx,
    sessionId,
    bind => selectTallies(bind, filter, now),
  );
  function totalWith(change) {
    const {types, joinable, free} = {...filter, ...change};
    return sumOf(
      byTerms,
      ([type, canJoin, isFree]) =>
        (types.length === 0 || types.includes(type)) &&
        (canJoin || !joinable) &&
        (isFree || !free),
    );
  }
  return {
    total: totalWith({}),
    regions: sumsBy(byDistrict, ([id]) => districtById(id).region, REGION_IDS),
    districts: sumsBy(byDistrict, ([id]) => id),
    types: Object.fromEntries(
      EVENT_TYPES.map(type => [type, totalWith({types: [type]})]),
    ),
    days: sumsBy(byDay, ([day]) => day),
    presets: Object.fromEntries(
      DATE_PRESETS.map(preset => [preset, presetCount(byDay, preset, now)]),
    ),
    joinable: totalWith({joinable: true}),
    free: totalWith({free: true}),
    totalWith,
  };
}
