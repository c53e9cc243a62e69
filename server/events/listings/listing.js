// A listing is an open event, and a facet is something that listings are filtered or counted by.
import {LRUCache} from 'lru-cache';
import {
  birthYearsFor,
  isInstant,
  priceFor,
  seatsLeftFor,
} from '../../../rules/eligibility.js';
import {nightNumber, timeOfDay, weekdayOf} from '../../../rules/finding.js';
import {koreaDay, toMs} from '../../../rules/koreaTime.js';
import {placeOfEvent} from '../../../rules/places.js';
import {searchForm} from '../../../rules/search.js';

export const STRIP_DEGREES = 0.05;
const stripOf = degrees => Math.round(degrees / STRIP_DEGREES) * STRIP_DEGREES;

// Reading an area is most of the work of listing an event, and a venue's events share one.
const placeIds = new LRUCache({
  max: 20_000,
  memoMethod: (key, stale, {context}) => placeOfEvent(context)?.id ?? '',
});
const placeIdOf = event =>
  placeIds.memo(
    [event.district, event.approxLat, event.approxLng, event.venueArea].join(),
    {context: event},
  );

const genderFacets = gender => ({
  [`${gender}HasSeat`]: event => seatsLeftFor(event, gender) > 0,
  [`${gender}BornFrom`]: event => birthYearsFor(event, gender).from,
  [`${gender}BornTo`]: event => birthYearsFor(event, gender).to,
  [`${gender}PriceKrw`]: event => priceFor(event, gender),
});

export const FACETS = {
  region: event => event.region,
  district: event => event.district,
  place: placeIdOf,
  latStrip: event => stripOf(event.approxLat),
  lngStrip: event => stripOf(event.approxLng),
  type: event => event.type,
  day: event => koreaDay(event.startsAt),
  night: event => nightNumber(event.startsAt),
  weekday: event => weekdayOf(event.startsAt),
  timeOfDay: event => timeOfDay(event.startsAt),
  isInstant,
  ...genderFacets('female'),
  ...genderFacets('male'),
};

export const searchedTexts = ({title, business, venueName, venueArea}) => [
  business.name,
  title,
  venueName,
  venueArea,
];

export const toListing = event => ({
  id: event.id,
  startsMs: toMs(event.startsAt),
  closesMs: toMs(event.applyUntil),
  // A search term holds no space, so it cannot match across two fields.
  text: searchedTexts(event).map(searchForm).join(' '),
  event,
  usualItems: {},
});
