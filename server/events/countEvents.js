import {EVENT_TYPES} from '../../rules/fields.js';
import {
  DATE_PRESETS,
  presetFilter,
  tonightEndsAt,
} from '../../rules/finding.js';
import {dayOfNumber, toMs} from '../../rules/koreaTime.js';
import {DISTRICTS, REGIONS} from '../../rules/regions.js';
import {PLACE_IDS, placeNumber} from './listings/listing.js';
import {matching} from './matching.js';

export const sum = counts => counts.reduce((total, count) => total + count, 0);

// A type's listings are counted in four slots: by whether they can be joined, and are free.
const termsSlot = (typeNumber, canJoin, isFree) =>
  typeNumber * 4 + (canJoin ? 2 : 0) + (isFree ? 1 : 0);

function tally(browsing, filter) {
  const {shelf} = browsing;
  const {placeNumber: placeAt, typeNumber, dayNumber} = shelf.columns;
  const tests = matching(browsing, filter);
  const [first, end] = shelf.indexesOf(filter);
  const [, nightEnd] = shelf.indexesOf({
    beforeMs: toMs(tonightEndsAt(browsing.nowMs)),
  });
  const byPlace = new Uint32Array(PLACE_IDS.length);
  const byTerms = new Uint32Array(termsSlot(EVENT_TYPES.length));
  const byDay = [];
  let day = {};
  let tonight = 0;
  for (let at = 0; at < dayNumber.length; at++) {
    const isInPlace = tests.isInPlace(at);
    const isOfType = tests.isOfType(at);
    const isInPeriod = at >= first && at < end;
    // Each count leaves out one of the three, so a listing that fails two is in none.
    const passesTwo = isInPlace
      ? isOfType || isInPeriod
      : isOfType && isInPeriod;
    if (!passesTwo || !tests.isCandidate(at)) {
      continue;
    }
    if (isInPlace && isInPeriod) {
      byTerms[termsSlot(typeNumber[at], tests.canJoin(at), tests.isFree(at))]++;
    }
    if (!isOfType || !tests.passesSwitches(at)) {
      continue;
    }
    if (isInPeriod) {
      byPlace[placeAt[at]]++;
    }
    if (isInPlace) {
      if (day.number !== dayNumber[at]) {
        byDay.push((day = {number: dayNumber[at], count: 0}));
      }
      day.count++;
      tonight += at < nightEnd ? 1 : 0;
    }
  }
  return {
    byPlace,
    byTerms,
    tonight,
    byDay: byDay.map(({number, count}) => [dayOfNumber(number), count]),
  };
}

function presetCount({byDay, tonight}, preset, now) {
  const {when, dateFrom, dateTo} = presetFilter(preset, now);
  return when
    ? tonight
    : sum(
        byDay.map(([day, count]) =>
          day >= dateFrom && day <= dateTo ? count : 0,
        ),
      );
}

/**
 * How many events each choice would give under the other filters. `totalWith(change)`
 * is the total after a change to the filter's `types`, `joinable` or `free`.
 */
export function countEvents(browsing, filter) {
  const tallies = tally(browsing, filter);
  const inPlace = ({id}) => tallies.byPlace[placeNumber(id)];
  const either = isRequired => (isRequired ? [true] : [true, false]);
  function totalWith(change) {
    const {types, joinable, free} = {...filter, ...change};
    let total = 0;
    for (const type of types.length > 0 ? types : EVENT_TYPES) {
      for (const canJoin of either(joinable)) {
        for (const isFree of either(free)) {
          total +=
            tallies.byTerms[
              termsSlot(EVENT_TYPES.indexOf(type), canJoin, isFree)
            ];
        }
      }
    }
    return total;
  }
  return {
    total: totalWith({}),
    regions: Object.fromEntries(
      REGIONS.map(({id, districts}) => [
        id,
        sum([{id}, ...districts].map(inPlace)),
      ]),
    ),
    districts: Object.fromEntries(
      DISTRICTS.filter(inPlace).map(district => [
        district.id,
        inPlace(district),
      ]),
    ),
    types: Object.fromEntries(
      EVENT_TYPES.map(type => [type, totalWith({types: [type]})]),
    ),
    days: Object.fromEntries(tallies.byDay),
    presets: Object.fromEntries(
      DATE_PRESETS.map(preset => [
        preset,
        presetCount(tallies, preset, browsing.nowMs),
      ]),
    ),
    joinable: totalWith({joinable: true}),
    free: totalWith({free: true}),
    totalWith,
  };
}
