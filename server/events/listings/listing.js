// A listing is an open event in the form that filters read and pages send.
import {EVENT_TYPES, REGION_IDS} from '../../../rules/fields.js';
import {koreaDayNumber, toMs} from '../../../rules/koreaTime.js';
import {DISTRICTS} from '../../../rules/regions.js';
import {foldText} from '../../../rules/text.js';
import {sharedFields} from '../eventRows.js';

// A region's own id stands for any district of it that another release has and this lacks.
export const PLACE_IDS = [...DISTRICTS.map(({id}) => id), ...REGION_IDS];
const PLACE_NUMBERS = new Map(PLACE_IDS.map((id, at) => [id, at]));
const ACCENTS_AND_SPACES = /[\u0300-\u036f ]/g;

// Not Buffer.from, whose results share slabs that one long-lived listing would keep whole.
const encoder = new TextEncoder();

export const placeNumber = id => PLACE_NUMBERS.get(id);

/** Text without its width, case, accents and spaces. */
export const searchForm = text =>
  foldText(text)
    .normalize('NFD')
    .replace(ACCENTS_AND_SPACES, '')
    .normalize('NFC')
    .replaceAll('ς', 'σ');

/** From a row of EVENT_COLUMNS. */
export function toListing(row) {
  const event = sharedFields(row);
  return {
    startsMs: toMs(event.startsAt),
    closesMs: toMs(event.applyUntil),
    dayNumber: koreaDayNumber(event.startsAt),
    placeNumber: placeNumber(event.district) ?? placeNumber(event.region),
    typeNumber: EVENT_TYPES.indexOf(event.type),
    lat: event.approxLat,
    lng: event.approxLng,
    id: event.id,
    // These four are what rules/eligibility.js reads of an Event.
    businessId: event.businessId,
    genders: event.genders,
    seatsLeft: event.seatsLeft,
    feeKrw: event.feeKrw,
    // A search word holds no space, so it cannot match across two fields.
    searchText: [
      event.title,
      event.business.name,
      event.venueName,
      event.venueArea,
    ]
      .map(searchForm)
      .join(' '),
    // The object is left open, for the viewer's own fields.
    openJson: encoder.encode(JSON.stringify(event).slice(0, -1)),
  };
}
