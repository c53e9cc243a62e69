// From the query string of a search to the filter that the list and the counts share.
import {roundCoordinate} from '../../rules/distance.js';
import {
  day,
  eventType,
  flag,
  listOf,
  oneOf,
  region,
  REGION_IDS,
  text,
} from '../../rules/fields.js';
import {
  MAX_SEARCH_LENGTH,
  MAX_SEARCH_WORDS,
  tonightEndsAt,
} from '../../rules/finding.js';
import {addDays, koreaInstant, toMs} from '../../rules/koreaTime.js';
import {districtById, DISTRICTS, findDistrict} from '../../rules/regions.js';
import {foldText} from '../../rules/text.js';
import {invalidInput} from '../http/errors.js';

const LIST_FIELDS = ['region', 'district', 'type'];

const degrees = limit => ({type: 'number', minimum: -limit, maximum: limit});

export const filterFields = {
  region: listOf(region, REGION_IDS.length),
  district: listOf(text(1, 40), DISTRICTS.length),
  type: listOf(eventType),
  dateFrom: day,
  dateTo: day,
  when: oneOf(['tonight']),
  joinable: flag,
  free: flag,
  q: text(0, MAX_SEARCH_LENGTH),
  lat: degrees(90),
  lng: degrees(180),
};

const distinct = values => [...new Set(values)];

/** Before validation: a list may be repeated or comma-separated. */
export function splitLists({query}, reply, done) {
  for (const field of LIST_FIELDS.filter(name => name in query)) {
    const items = foldText(String(query[field])).split(/ ?, ?/);
    query[field] = distinct(items.filter(Boolean));
  }
  done();
}

// A bare name such as 중구 means every district that has it.
function districtsCalled(name) {
  const found = districtById(name)
    ? [districtById(name)]
    : REGION_IDS.map(id => findDistrict(id, name)).filter(Boolean);
  return found.length > 0
    ? found
    : invalidInput('district', 'enum', 'is not a known district');
}

function readPosition({lat, lng}) {
  if (lat === undefined && lng === undefined) {
    return null;
  }
  for (const [field, value] of Object.entries({lat, lng})) {
    if (value === undefined) {
      invalidInput(field, 'required', 'is required');
    }
  }
  return {lat: roundCoordinate(lat), lng: roundCoordinate(lng)};
}

/** The starts that the date parameters let through: from `fromMs` and before `beforeMs`. */
function readPeriod({dateFrom, dateTo, when}, now) {
  if (dateFrom > dateTo) {
    invalidInput('dateTo', 'minimum', 'must not be before dateFrom');
  }
  const ends = [
    dateTo && koreaInstant(addDays(dateTo, 1)),
    when && tonightEndsAt(now),
  ].filter(Boolean);
  return {
    fromMs: dateFrom ? toMs(koreaInstant(dateFrom)) : -Infinity,
    beforeMs: Math.min(...ends),
  };
}

// The lone consonant of 홍ㄷ, which a keyboard shows on the way to 홍대.
const UNFINISHED_SYLLABLE = /(?<=[가-힣] ?)[\u1100-\u1112]$/;

function readWords(q = '') {
  const typed = foldText(q).replace(UNFINISHED_SYLLABLE, '');
  const words = distinct(typed.split(/[ ,]/).filter(Boolean));
  if (words.length > MAX_SEARCH_WORDS) {
    invalidInput('q', 'maxWords', `has more than ${MAX_SEARCH_WORDS} words`);
  }
  return words;
}

export function readFilter(query, now) {
  const position = readPosition(query);
  // Near me replaces the choice of places.
  const {region: regions = [], district: names = []} = position ? {} : query;
  return {
    position,
    regions,
    districts: distinct(names.flatMap(districtsCalled))
      .filter(district => !regions.includes(district.region))
      .map(district => district.id),
    types: query.type ?? [],
    ...readPeriod(query, now),
    joinable: query.joinable ?? false,
    free: query.free ?? false,
    words: readWords(query.q),
  };
}
