import {
  BAND_LIMITS_KM,
  distanceBand,
  distanceKm,
  KM_PER_DEGREE,
} from '../../rules/distance.js';
import {whole} from '../../rules/fields.js';
import {STRIP_DEGREES} from './listings/listing.js';
import {PAGE_AND_ONE, pageOf, positionReader, toItem} from './page.js';

const LAST_BAND = BAND_LIMITS_KM.length;

// A degree of longitude is wider than this share of one of latitude anywhere below 60 degrees.
const NARROWEST_SCALE = 0.5;

const readCursor = positionReader(whole(0, LAST_BAND));

/** Those of `slots` in a box that holds everything within `km` of the position. */
function inBox(listings, slots, {lat, lng}, km = Infinity) {
  const reach = km / KM_PER_DEGREE;
  const near = (centre, degrees) => strip =>
    Math.abs(strip - centre) <= degrees + STRIP_DEGREES / 2;
  return listings
    .where('latStrip', near(lat, reach))
    .intersection(
      listings.where('lngStrip', near(lng, reach / NARROWEST_SCALE)),
    )
    .intersection(slots);
}

/** A page in the order of band, start and id. */
export function nearestPage(browsing, slots, {position, cursor}) {
  const {listings} = browsing;
  const after = readCursor(cursor);
  const bandOf = ({approxLat: lat, approxLng: lng}) =>
    distanceBand(distanceKm(position, {lat, lng}));
  const items = [];
  for (
    let band = after?.band ?? 0;
    band <= LAST_BAND && items.length < PAGE_AND_ONE;
    band++
  ) {
    const inBand = listings.soonest(
      inBox(listings, slots, position, BAND_LIMITS_KM[band]),
      {
        limit: PAGE_AND_ONE - items.length,
        after: band === after?.band && after,
        test: event => bandOf(event) === band,
      },
    );
    items.push(...inBand.map(listing => toItem(browsing, listing, band)));
  }
  return pageOf(items);
}
