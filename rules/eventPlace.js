// Where an event is on the map. A point is `{lat, lng}`.
import {distanceKm} from './distance.js';
import {PLACES, placeNamedIn} from './places.js';
import {DISTRICTS, districtById} from './regions.js';

// Two roundings of one spot can be nearly this far apart.
const SAME_SPOT_KM = 2;

export const storedPoint = ({approxLat, approxLng}) => ({
  lat: approxLat,
  lng: approxLng,
});

export const pointFields = ({lat, lng}) => ({approxLat: lat, approxLng: lng});

/** Without the host's own coordinates: the place that the area names, else the district's centre. */
export const namedPoint = venue =>
  placeNamedIn(venue.venueArea, venue) ?? districtById(venue.district);

/** The event's point if its host gave it, and null if it follows from the names. */
export function ownPoint(event) {
  const point = storedPoint(event);
  const isNamed = [namedPoint(event), districtById(event.district)].some(
    named => distanceKm(named, point) === 0,
  );
  return isNamed ? null : point;
}

/** Whether the host has pinned two different spots. A first pin is only a better point. */
export function movesPin(before, after) {
  const pins = [before, after].map(ownPoint);
  return pins.every(Boolean) && distanceKm(...pins) > SAME_SPOT_KM;
}

const LANDMARKS = [
  ...PLACES,
  ...DISTRICTS.map(district => ({...district, district: district.id})),
];

const nearestLandmark = (point, isWanted) =>
  LANDMARKS.filter(isWanted).reduce((nearest, landmark) =>
    distanceKm(point, landmark) < distanceKm(point, nearest)
      ? landmark
      : nearest,
  );

/** The `{region, district}` that a point most likely lies in, within `onlyRegion` if given. */
export function districtAt(point, onlyRegion) {
  const {region, district} = nearestLandmark(
    point,
    landmark => !onlyRegion || landmark.region === onlyRegion,
  );
  return {region, district};
}

/** There are no borders in the tables, so this is false only when another district is much nearer. */
export function mayLieIn(point, district) {
  const kmTo = isWanted => distanceKm(point, nearestLandmark(point, isWanted));
  return (
    kmTo(landmark => landmark.district === district) <=
    2 * kmTo(() => true) + SAME_SPOT_KM
  );
}
