// Each part of a filter as a test of one listing. The list needs all of them to hold, and
// each count leaves out the one whose choices it counts.
import {feeFor, termsReason, wasDeclined} from '../../rules/eligibility.js';
import {EVENT_TYPES} from '../../rules/fields.js';
import {districtsStartingWith, regionById} from '../../rules/regions.js';
import {AREAS_BY_LATIN_NAME} from './areaNames.js';
import {PLACE_IDS, placeNumber, searchForm} from './listings/listing.js';

const ANYWHERE = PLACE_IDS.map(() => true);

/** Whether the event still takes applications, and the viewer has not reported it. */
export const isOffered = ({nowMs, reported}, listing) =>
  listing.closesMs > nowMs && !(reported.size > 0 && reported.has(listing.id));

/** A flag for each place number, which is quicker to read than a Set. */
function flagsFor(ids) {
  const flags = ANYWHERE.slice().fill(false);
  ids.forEach(id => (flags[placeNumber(id)] = true));
  return flags;
}

const idsOf = districts => districts.map(district => district.id);

const placeFlags = ({regions, districts}) =>
  regions.length + districts.length === 0
    ? ANYWHERE
    : flagsFor([
        ...districts,
        ...regions,
        ...regions.flatMap(id => idsOf(regionById(id).districts)),
      ]);

const toTerm = word => ({
  text: searchForm(word),
  area: AREAS_BY_LATIN_NAME.get(word),
  districts: flagsFor(idsOf(districtsStartingWith(word))),
});

function hasTerms({searchText, placeNumber: district}, terms) {
  for (const {text, area, districts} of terms) {
    if (!(
      districts[district] ||
      searchText.includes(text) ||
      (area && searchText.includes(area))
    )) {
      return false;
    }
  }
  return true;
}

export function matching(finder, filter) {
  const {viewer, applications} = finder;
  const {fromMs, beforeMs, types, joinable, free} = filter;
  const places = placeFlags(filter);
  const typeFlags = EVENT_TYPES.map(
    type => types.length === 0 || types.includes(type),
  );
  const terms = filter.words.map(toTerm);
  const declined = new Set();
  applications.forEach(
    (mine, eventId) => wasDeclined(mine) && declined.add(eventId),
  );

  const tests = {
    isCandidate: listing =>
      isOffered(finder, listing) && hasTerms(listing, terms),
    isInPlace: listing => places[listing.placeNumber],
    isOfType: listing => typeFlags[listing.typeNumber],
    isInPeriod: ({startsMs}) => startsMs >= fromMs && startsMs < beforeMs,
    // Unlike eligibility(), this keeps an event to which the viewer has applied.
    canJoin: listing =>
      termsReason(listing, viewer) === null &&
      !(declined.size > 0 && declined.has(listing.id)),
    isFree: listing => feeFor(listing, viewer.gender) === 0,
    passesSwitches: listing =>
      (!joinable || tests.canJoin(listing)) && (!free || tests.isFree(listing)),
    passesAll: listing =>
      tests.isInPlace(listing) &&
      tests.isOfType(listing) &&
      tests.isInPeriod(listing) &&
      tests.isCandidate(listing) &&
      tests.passesSwitches(listing),
  };
  return tests;
}
