// From found listings to what one viewer is given.
import {id, instant} from '../../rules/fields.js';
import {koreaInstant, toMs} from '../../rules/koreaTime.js';
import {cursorReader, PAGE_SIZE, toPage} from '../http/paging.js';
import {ownFields} from './eventRows.js';

/** One more than a page, which tells whether another page follows. */
export const PAGE_AND_ONE = PAGE_SIZE + 1;

/** Reads a cursor as `{startsMs, id, band}`, or null. */
export function positionReader(...bandRule) {
  const read = cursorReader(instant, id, ...bandRule);
  return cursor => {
    const values = read(cursor);
    return (
      values && {startsMs: toMs(values[0]), id: values[1], band: values[2]}
    );
  };
}

const readCursor = positionReader();

/** An Event in two halves: what all viewers have `shared`, and this viewer's `own`. */
export function toItem(
  browsing,
  {id: eventId, event, usualItems},
  distanceBand,
) {
  const {
    viewer: {gender},
    origin,
  } = browsing;
  const myApplication = browsing.applications.get(eventId);
  const saved = browsing.savedIds.has(eventId);
  // Most viewers of a gender see an event alike, so they share one item.
  const isUsual = !myApplication && !saved && distanceBand === undefined;
  const items = isUsual ? usualItems : {};
  if (!items[gender] || items[gender].origin !== origin) {
    const own = ownFields(event, {gender, myApplication, saved, origin});
    items[gender] = {shared: event, own: {...own, distanceBand}, origin};
  }
  return items[gender];
}

export const pageOf = items =>
  toPage(items, ({shared, own}) =>
    [shared.startsAt, shared.id].concat(own.distanceBand ?? []),
  );

export function soonestPage(browsing, slots, {cursor, dateFrom}) {
  const after =
    readCursor(cursor) ??
    (dateFrom && {startsMs: toMs(koreaInstant(dateFrom)), id: ''});
  return pageOf(
    browsing.listings
      .soonest(slots, {limit: PAGE_AND_ONE, after})
      .map(listing => toItem(browsing, listing)),
  );
}

/** Whole Events, for an answer that is not a page. */
export const soonestEvents = (browsing, slots, options) =>
  browsing.listings.soonest(slots, options).map(listing => {
    const {shared, own} = toItem(browsing, listing);
    return {...shared, ...own};
  });
