// From found listings to what the API gives, for one viewer.
import {id, instant} from '../../rules/fields.js';
import {toMs} from '../../rules/koreaTime.js';
import {cursorReader, toPage} from '../http/paging.js';
import {ownFields} from './eventRows.js';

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

export const readCursor = positionReader();

const positionOf = ({listing, band}) => [
  new Date(listing.startsMs),
  listing.id,
  ...(band === undefined ? [] : [band]),
];

// The texts hold only ids, codes and numbers, so each character is one byte.
function joined(bytesAndTexts) {
  const bytes = Buffer.allocUnsafe(
    bytesAndTexts.reduce((length, part) => length + part.length, 0),
  );
  let offset = 0;
  for (const part of bytesAndTexts) {
    if (typeof part === 'string') {
      bytes.write(part, offset, 'latin1');
    } else {
      bytes.set(part, offset);
    }
    offset += part.length;
  }
  return bytes;
}

/** Each listing's JSON, written once when it changed, closed with the viewer's own fields. */
function eventsJson({viewer, applications}, found, before, after) {
  const parts = [`${before}[`];
  found.forEach(({listing, band}, at) => {
    const own = ownFields(listing, {
      gender: viewer.gender,
      myApplication: applications.get(listing.id),
    });
    own.distanceBand = band;
    const comma = at < found.length - 1 ? ',' : '';
    parts.push(listing.openJson, `,${JSON.stringify(own).slice(1)}${comma}`);
  });
  parts.push(`]${after}`);
  return joined(parts);
}

export function pageJson(browsing, found) {
  const {items, nextCursor} = toPage(found, positionOf);
  return eventsJson(
    browsing,
    items,
    '{"items":',
    `,"nextCursor":${JSON.stringify(nextCursor)}}`,
  );
}

/** As objects, for an answer that holds more than events. */
export const toEvents = (browsing, found) =>
  JSON.parse(eventsJson(browsing, found, '', ''));
