import {distanceKm, roundCoordinate} from '../../rules/distance.js';
import {
  districtAt,
  mayLieIn,
  namedPoint,
  ownPoint,
  pointFields,
  storedPoint,
} from '../../rules/eventPlace.js';
import {findDistrict} from '../../rules/regions.js';
import {invalidInput} from '../http/errors.js';

// Everyone sees the point, so it is rounded: the address is for approved guests only.
function pointOf({approxLat, approxLng}) {
  if (approxLat === undefined && approxLng === undefined) {
    return null;
  }
  if (approxLat === undefined || approxLng === undefined) {
    const missing = approxLat === undefined ? 'approxLat' : 'approxLng';
    invalidInput(missing, 'required', 'is required with the other coordinate');
  }
  return {lat: roundCoordinate(approxLat), lng: roundCoordinate(approxLng)};
}

function districtOf({region, district}, pin, before) {
  if (district !== undefined) {
    return (
      findDistrict(region, district)?.id ??
      invalidInput('district', 'enum', `is not a district of ${region}`)
    );
  }
  const staysPut =
    before?.region === region &&
    (!pin ||
      distanceKm(pin, storedPoint(before)) === 0 ||
      mayLieIn(pin, before.district));
  if (staysPut) {
    return before.district;
  }
  return pin
    ? districtAt(pin, region).district
    : invalidInput(
        'district',
        'required',
        'is required, unless approxLat and approxLng are given',
      );
}

/** The district and the point, from whichever of them `given` names. */
export function placeOf(given, before) {
  const {region, venueArea} = {...before, ...given};
  const pin = pointOf(given);
  const district = districtOf({...given, region}, pin, before);
  const named = namedPoint({region, district, venueArea});
  const keepsPin =
    before?.district === district &&
    (given.venueReworded || namedPoint(before) === named);
  return {
    district,
    ...pointFields(pin || (keepsPin && ownPoint(before)) || named),
  };
}
