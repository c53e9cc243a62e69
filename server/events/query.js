// What a list's query string may say, beyond what a schema can check.
import {roundCoordinate} from '../../rules/distance.js';
import {REGION_IDS} from '../../rules/fields.js';
import {districtById, findDistrict} from '../../rules/regions.js';
import {foldText} from '../../rules/text.js';
import {invalidInput} from '../http/errors.js';
import {filterFields} from './filters.js';

const degrees = limit => ({type: 'number', minimum: -limit, maximum: limit});

export const queryFields = {
  ...filterFields,
  lat: degrees(90),
  lng: degrees(180),
};

/** Before validation: a list may be repeated or comma-separated. */
export function splitLists({query}, reply, done) {
  for (const name in query) {
    if (queryFields[name]?.type === 'array') {
      const items = foldText(String(query[name])).split(/ ?, ?/);
      const distinct = [...new Set(items.filter(Boolean))];
      query[name] = distinct.length > 0 ? distinct : undefined;
    }
  }
  done();
}

// A bare name such as 중구 means every district that has it.
function districtsCalled(name) {
  const found = districtById(name)
    ? [districtById(name)]
    : REGION_IDS.map(id => findDistrict(id, name)).filter(Boolean);
  return found.length > 0
    ? found.map(district => district.id)
    : invalidInput('district', 'enum', 'is not a known district');
}

const coordinate = (query, name) =>
  roundCoordinate(query[name] ?? invalidInput(name, 'required', 'is required'));

/** The query with its districts as ids, or with a `position` that replaces the places. */
export function readQuery(query) {
  if (query.dateFrom > query.dateTo) {
    invalidInput('dateTo', 'minimum', 'must not be before dateFrom');
  }
  if ((query.lat ?? query.lng) !== undefined) {
    const [lat, lng] = ['lat', 'lng'].map(name => coordinate(query, name));
    const {region, district, ...others} = query;
    return {...others, position: {lat, lng}};
  }
  return query.district
    ? {...query, district: query.district.flatMap(districtsCalled)}
    : query;
}
