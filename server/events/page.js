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
export function toItem(browsing, {event}, distanceBand) {
  const own = ownFields(event, {
    gender: browsing.viewer.gender,
    myApplication: browsing.applications.get(event.id),
    saved: browsing.savedIds.has(event.id),
    origin: browsing.origin,
  });
  own.distanceBand = distanceBand;
  return {shared: event, own};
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
