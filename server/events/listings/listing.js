// A listing is an open event in the form that filters read and pages send.
import {
  birthYearsFor,
  feeFor,
  seatsLeftFor,
} from '../../../rules/eligibility.js';
import {EVENT_TYPES, REGION_IDS} from '../../../rules/fields.js';
import {koreaDayNumber, toMs} from '../../../rules/koreaTime.js';
import {DISTRICTS} from '../../../rules/regions.js';
import {sharedFields} from '../eventRows.js';
import {letterBitsOf, searchTextOf} from '../searchText.js';

// A region's own id stands for any district of it that another release has and this lacks.
export const PLACE_IDS = [...DISTRICTS.map(({id}) => id), ...REGION_IDS];
const PLACE_NUMBERS = new Map(PLACE_IDS.map((id, at) => [id, at]));

// Not Buffer.from, whose results share slabs that one long-lived listing would keep whole.
const encoder = new TextEncoder();

export const placeNumber = id => PLACE_NUMBERS.get(id);

const genderColumns = gender => ({
  [`${gender}HasSeat`]: event => seatsLeftFor(event, gender) > 0,
  [`${gender}BornFrom`]: event => birthYearsFor(event, gender).from,
  [`${gender}BornTo`]: event => birthYearsFor(event, gender).to,
  [`${gender}IsFree`]: event => feeFor(event, gender) === 0,
});

const COLUMNS = {
  startsMs: event => toMs(event.startsAt),
  closesMs: event => toMs(event.applyUntil),
  dayNumber: event => koreaDayNumber(event.startsAt),
  placeNumber: event =>
    placeNumber(event.district) ?? placeNumber(event.region),
  typeNumber: event => EVENT_TYPES.indexOf(event.type),
  lat: event => event.approxLat,
  lng: event => event.approxLng,
  searchText: searchTextOf,
  letterBits: (event, {searchText}) => letterBitsOf(searchText),
  ...genderColumns('female'),
  ...genderColumns('male'),
};

export const COLUMN_NAMES = Object.keys(COLUMNS);

/** From a row of EVENT_COLUMNS: the `listing` that a page sends, and its columns' `values`. */
export function toEntry(row) {
  const event = sharedFields(row);
  const values = {};
  COLUMN_NAMES.forEach(name => (values[name] = COLUMNS[name](event, values)));
  const listing = {
    id: event.id,
    businessId: event.businessId,
    startsMs: values.startsMs,
    feeKrw: event.feeKrw,
    doorFeeKrw: event.doorFeeKrw,
    genders: event.genders,
    // The object is left open, for the viewer's own fields.
    openJson: encoder.encode(JSON.stringify(event).slice(0, -1)),
  };
  return {listing, values};
}
