import {roundCoordinate} from '../../rules/distance.js';
import {findDistrict, nearestDistrict} from '../../rules/regions.js';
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

function districtOf(region, name, point) {
  if (name !== undefined) {
    return (
      findDistrict(region, name) ??
      invalidInput('district', 'enum', `is not a district of ${region}`)
    );
  }
  return point
    ? nearestDistrict(point, region)
    : invalidInput(
        'district',
        'required',
        'is required, unless approxLat and approxLng are given',
      );
}

/** The district and the point, from whichever of them `given` names. */
export function placeOf(given, before) {
  const region = given.region ?? before.region;
  const named = pointOf(given);
  const earlier = before?.region === region ? pointOf(before) : null;
  const keepsPoint =
    earlier &&
    (!named || (named.lat === earlier.lat && named.lng === earlier.lng));
  const district = districtOf(
    region,
    given.district ?? (keepsPoint ? before.district : undefined),
    named,
  );
  if (keepsPoint && district.id === before.district) {
    return {district: district.id};
  }
  const {lat, lng} = named ?? district;
  return {district: district.id, approxLat: lat, approxLng: lng};
}
