// Each part of a filter as a test of an index on the shelf. The list needs all of them
// to hold, and each count leaves out the one whose choices it counts.
import {wasDeclined} from '../../rules/eligibility.js';
import {EVENT_TYPES} from '../../rules/fields.js';
import {districtsStartingWith, REGIONS} from '../../rules/regions.js';
import {AREAS_BY_LATIN_NAME} from './areaNames.js';
import {PLACE_IDS, placeNumber} from './listings/listing.js';
import {letterBitsOf, searchForm} from './searchText.js';

const ANYWHERE = PLACE_IDS.map(() => true);
const numbersOf = places => places.map(({id}) => placeNumber(id));
const NUMBERS_BY_REGION = new Map(
  REGIONS.map(region => [region.id, numbersOf([region, ...region.districts])]),
);

/** A flag for each place number, which is quicker to read than a Set. */
function flagsFor(numbers) {
  const flags = ANYWHERE.slice().fill(false);
  numbers.forEach(number => (flags[number] = true));
  return flags;
}

const placeFlags = ({regions, districts}) =>
  regions.length + districts.length === 0
    ? ANYWHERE
    : flagsFor(
        districts
          .map(placeNumber)
          .concat(...regions.map(id => NUMBERS_BY_REGION.get(id))),
      );

function containing({searchText, letterBits}, text) {
  const bits = letterBitsOf(text);
  return at =>
    (letterBits[at] & bits) === bits && searchText[at].includes(text);
}

function matchingWord(columns, word) {
  const districts = flagsFor(numbersOf(districtsStartingWith(word)));
  const hasWord = containing(columns, searchForm(word));
  const area = AREAS_BY_LATIN_NAME.get(word);
  const hasArea = area && containing(columns, area);
  return at =>
    districts[columns.placeNumber[at]] || hasWord(at) || hasArea?.(at);
}

/** The indexes of a few events, as a test. */
function among(shelf, eventIds) {
  const indexes = new Set(eventIds.map(shelf.indexOf));
  return at => indexes.size > 0 && indexes.has(at);
}

/** Tests whether an event still takes applications, and the viewer has not reported it. */
export function offeredTo({shelf, nowMs, reported}) {
  const {closesMs} = shelf.columns;
  const isReported = among(shelf, reported);
  return at => closesMs[at] > nowMs && !isReported(at);
}

// Agrees with eligibility(), except that it keeps an event to which the viewer has applied.
function joinableBy({shelf, viewer, applications}) {
  const {birthYear, gender} = viewer;
  const [hasSeat, bornFrom, bornTo] = ['HasSeat', 'BornFrom', 'BornTo'].map(
    name => shelf.columns[gender + name],
  );
  const {businessNumber} = shelf.columns;
  const ownBusiness = shelf.businessNumber(viewer.businessId);
  const hasDeclined = among(
    shelf,
    [...applications.keys()].filter(id => wasDeclined(applications.get(id))),
  );
  return at =>
    hasSeat[at] &&
    birthYear >= bornFrom[at] &&
    birthYear <= bornTo[at] &&
    businessNumber[at] !== ownBusiness &&
    !hasDeclined(at);
}

export function matching(browsing, filter) {
  const {types, joinable, free} = filter;
  const {columns} = browsing.shelf;
  const {placeNumber: placeAt, typeNumber} = columns;
  const freeFlags = columns[`${browsing.viewer.gender}IsFree`];
  const places = placeFlags(filter);
  const typeFlags = EVENT_TYPES.map(
    type => types.length === 0 || types.includes(type),
  );
  const wordTests = filter.words.map(word => matchingWord(columns, word));
  const isOffered = offeredTo(browsing);
  const canJoin = joinableBy(browsing);
  const isInPlace = at => places[placeAt[at]];
  const isOfType = at => typeFlags[typeNumber[at]];
  function isCandidate(at) {
    for (let word = 0; word < wordTests.length; word++) {
      if (!wordTests[word](at)) {
        return false;
      }
    }
    return isOffered(at);
  }
  const isFree = at => freeFlags[at];
  const passesSwitches = at =>
    (!joinable || canJoin(at)) && (!free || isFree(at));
  return {
    isInPlace,
    isOfType,
    isCandidate,
    canJoin,
    isFree,
    passesSwitches,
    /** All but the period, which is a range of indexes. */
    passesAll: at =>
      isInPlace(at) && isOfType(at) && passesSwitches(at) && isCandidate(at),
  };
}
