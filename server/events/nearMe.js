import {
  BAND_LIMITS_KM,
  distanceBand,
  distanceKm,
  KM_PER_DEGREE,
} from '../../rules/distance.js';
import {whole} from '../../rules/fields.js';
import {positionReader} from './page.js';
import {PAGE_AND_ONE} from './soonest.js';

const LAST_BAND = BAND_LIMITS_KM.length;

// For ruling out by longitude alone. A degree is wider than this anywhere below 60 degrees.
const NARROWEST_SCALE = 0.5;

export const readNearCursor = positionReader(whole(0, LAST_BAND));

/** The outermost band that could still add to the page. */
function lastBandWanted(bands) {
  let count = 0;
  const full = bands.findIndex(band => (count += band.length) >= PAGE_AND_ONE);
  return full === -1 ? LAST_BAND : full - 1;
}

/**
 * A page as `{listing, band}`, in one pass by start. As nearer bands fill the page the
 * reach shrinks, and the pass ends when the first band alone has filled it.
 */
export function nearestFirst(shelf, passes, {position, after, ...period}) {
  const {lat, lng} = shelf.columns;
  const firstBand = after?.band ?? 0;
  const resumeAt = after ? shelf.indexAfter(after) : 0;
  const bands = Array.from({length: LAST_BAND + 1}, () => []);
  const [first, end] = shelf.indexesOf(period);
  let lastBand = LAST_BAND;
  let reachDegrees = Infinity;
  for (let at = first; at < end && lastBand >= firstBand; at++) {
    if (
      Math.abs(lat[at] - position.lat) > reachDegrees ||
      Math.abs(lng[at] - position.lng) * NARROWEST_SCALE > reachDegrees ||
      !passes(at)
    ) {
      continue;
    }
    const band = distanceBand(
      distanceKm(position, {lat: lat[at], lng: lng[at]}),
    );
    if (
      band <= lastBand &&
      band >= (at < resumeAt ? firstBand + 1 : firstBand)
    ) {
      bands[band].push({listing: shelf.listings[at], band});
      lastBand = lastBandWanted(bands);
      reachDegrees = (BAND_LIMITS_KM[lastBand] ?? Infinity) / KM_PER_DEGREE;
    }
  }
  return bands.flat();
}
