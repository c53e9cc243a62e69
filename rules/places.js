// Where people go out or stay. The tables list them by district: Korean name, Latin name,
// point, then the other names that mean the place. Ids are made from the Latin name.
import {distanceKm} from './distance.js';
import cities from './placeTables/cities.js';
import provinces from './placeTables/provinces.js';
import seoul from './placeTables/seoul.js';
import {districtById, regionById, spelling} from './regions.js';
import {foldText} from './text.js';

// A place on a border, such as 강남역 or 사당, is also in the district next door.
const NEXT_DOOR_KM = 4;
// Points are rounded to about 1 km, so this reaches the next one in each direction.
const SAME_PLACE_KM = 1.2;
const WALK_KM = 2;

// What follows a name without changing the place meant. Two syllables must remain: 명동, Ingu.
const ENDING =
  /^((?![a-z]).{2,}?|.{4,}?)(?:역|대로|\d*동|본동|[\d일이삼사오]가|[구시군읍면리도길]|입구|해변|해수욕장|거리|사거리|지구|신도시|학교|\dga|station|stn|dong|gu|si|eup|ri|do|beach|island|city|univ|university)$/;

/** A spelling, then the same with one ending after another taken off: 홍대입구역, 홍대입구, 홍대. */
export function withoutEndings(name) {
  const stem = ENDING.exec(name)?.[1];
  return stem ? [name, ...withoutEndings(stem)] : [name];
}

function toPlace(district, [ko, en, lat, lng, others]) {
  const {region} = districtById(district);
  const otherNames = others?.split(' ') ?? [];
  const {spellings, districts} = regionById(region);
  // 부산역 is a place, but 부산 is not that place.
  const isWider = stem =>
    spellings.includes(stem) ||
    districts.some(each => each.spellings.includes(stem));
  const spellingsOf = name =>
    withoutEndings(spelling(name)).filter(
      (stem, at) => at === 0 || !isWider(stem),
    );
  return {
    id: `${region}-${en.toLowerCase().replace(/ /g, '-')}`,
    ko,
    en,
    otherNames,
    region,
    district,
    lat,
    lng,
    spellings: [...new Set([ko, en, ...otherNames].flatMap(spellingsOf))],
  };
}

export const PLACES = Object.entries({
  ...seoul,
  ...cities,
  ...provinces,
}).flatMap(([district, rows]) => rows.map(row => toPlace(district, row)));

const BY_ID = new Map(PLACES.map(place => [place.id, place]));
export const placeById = id => BY_ID.get(id);

const placesIn = region =>
  PLACES.filter(place => !region || place.region === region);

/** The places with a score above 0, highest first. */
const bestFirst = (places, scoreOf) =>
  places
    .map((place, at) => ({place, at, score: scoreOf(place)}))
    .filter(({score}) => score > 0)
    .sort((a, b) => b.score - a.score || a.at - b.at)
    .map(({place}) => place);

/** The text from the start of each word on, as a spelling. */
const fromEachWord = text =>
  foldText(text)
    .split(/[^\p{L}\p{N}-]+/u)
    .map((_, at, words) => spelling(words.slice(at).join('')));

/**
 * How surely a text names a place: 0 if no word starts with one of its names. An earlier,
 * then a longer name is surer. A wide name, as in 강남 논현 or 한림읍 협재리, yields to any other.
 */
function sureness(place, texts) {
  const district = districtById(place.district);
  const scoreOf = (name, text, at) => {
    const rest = text.slice(name.length);
    const isWide = /^(구(?!청)|읍|면|gu)/.test(rest) || /..[읍면]$/.test(name);
    if (district.spellings.includes(name)) {
      return isWide ? 0 : 1;
    }
    return isWide ? 2 : 100 * (texts.length - at) + name.length;
  };
  return Math.max(
    0,
    ...texts.flatMap((text, at) =>
      place.spellings
        .filter(name => text.startsWith(name))
        .map(name => scoreOf(name, text, at)),
    ),
  );
}

/** The place of the region that an area such as "홍대입구역 9번 출구" names, or null. */
export function placeNamedIn(area, {region, district}) {
  const centre = districtById(district);
  const nearby = placesIn(region).filter(
    place =>
      !centre ||
      place.district === district ||
      distanceKm(place, centre) <= NEXT_DOOR_KM,
  );
  const texts = fromEachWord(area);
  return bestFirst(nearby, place => sureness(place, texts))[0] ?? null;
}

/** The place that an event's area names, or else the one that the host's own point is at. */
export function placeOfEvent(event) {
  const point = {lat: event.approxLat, lng: event.approxLng};
  const centre = districtById(event.district);
  const named = placeNamedIn(event.venueArea, event);
  // A district's centre stands for anywhere in it.
  if (named || (centre && distanceKm(point, centre) === 0)) {
    return named;
  }
  const closeness = place => SAME_PLACE_KM - distanceKm(point, place);
  return bestFirst(placesIn(event.region), closeness)[0] ?? null;
}

/** The other places within a walk of one, nearest first. */
export const placesAround = place =>
  bestFirst(
    placesIn(place.region).filter(other => other !== place),
    other => WALK_KM - distanceKm(place, other),
  );

/** The places that someone may be typing, best first, within `region` if given. */
export function placesStartingWith(typed, region) {
  const start = spelling(typed);
  const texts = fromEachWord(typed);
  const begins = name => start !== '' && name.startsWith(start);
  return bestFirst(placesIn(region), place => {
    const reasons = [
      sureness(place, texts) > 0,
      place.spellings.some(begins),
      [place.ko, place.en].map(spelling).some(begins),
      place.spellings.includes(start),
      withoutEndings(place.ko).includes(start),
    ];
    const score = reasons.lastIndexOf(true) + 1;
    // 부산 송도 is not Incheon's.
    return start.startsWith(regionById(place.region).ko) ? 2 * score : score;
  });
}
