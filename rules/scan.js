import {hasTicket} from './application.js';
import {GENDERS} from './fields.js';
import {DAY_MS, toMs} from './koreaTime.js';
import {lettersAndDigits} from './text.js';
import {doorWindow, readTicketQr} from './ticket.js';

export const ADMITTED = 'admitted';
export const UNDONE = 'undone';

/** How staff identified the guest: by camera, by typed code, or from the guest list. */
export const SCAN_METHODS = ['qr', 'code', 'list'];

export const MAX_SCANS_PER_SUBMIT = 500;

/** A short or whole code in any case, width or spacing. O, I and L can only mean digits. */
function readTypedCode(typed) {
  const code = lettersAndDigits(typed).replace(/o/g, '0').replace(/[il]/g, '1');
  return /^[0-9a-f]{8}([0-9a-f]{24})?$/.test(code) ? code : undefined;
}

/** 17, 17번, #17 or No. 17. Too short to be taken for a code. */
export const readGuestNumber = typed =>
  Number(/^(?:no)?(\d{1,5})번?$/.exec(lettersAndDigits(typed))?.[1]) ||
  undefined;

/** What one of `qr`, `code` or `applicationId` names. Text that is no ticket names nothing. */
export function readProof({qr, code, applicationId}) {
  if (qr !== undefined) {
    const ticket = readTicketQr(qr);
    return {
      method: 'qr',
      applicationId: ticket?.applicationId,
      code: ticket?.checkInCode,
    };
  }
  return code === undefined
    ? {method: 'list', applicationId}
    : {method: 'code', code: readTypedCode(code)};
}

/**
 * Decides a scan, on the server and on a phone with no signal. `ticket` is the
 * application whose code matched, if any. Gives `{code}` and that code's details.
 */
export function decideScan({event, ticket, at}) {
  if (!ticket) {
    return {code: 'unknown_ticket'};
  }
  if (ticket.eventId !== event.id) {
    return {code: 'wrong_event'};
  }
  if (!hasTicket(ticket)) {
    const {status, endReason} = ticket;
    return {code: 'not_approved', status, endReason};
  }
  if (ticket.checkedInAt) {
    const {checkedInAt, checkedInBy} = ticket;
    return {code: 'already_checked_in', checkedInAt, checkedInBy};
  }
  return whyDoorIsShut(event, at) ?? {code: ADMITTED};
}

/** The refusal that everyone gets outside the door's window, or null inside it. */
export function whyDoorIsShut(event, at) {
  const {opensAt} = doorWindow(event);
  if (toMs(at) < toMs(opensAt)) {
    return {code: 'too_early', opensAt};
  }
  return hasDoorClosed(event, at)
    ? {code: 'event_ended', endsAt: event.endsAt}
    : null;
}

export const hasDoorClosed = (event, at) =>
  toMs(at) > toMs(doorWindow(event).closesAt);

/** Until when offline scans are accepted, and a phone keeps the guest list. */
export const doorRecordsCloseAtMs = event => toMs(event.endsAt) + DAY_MS;

/** Someone refunded after they came in still came. */
export const isExpected = guest =>
  hasTicket(guest) || Boolean(guest.checkedInAt);

/** `{expected, arrived}` for everyone (`all`) and for each gender. */
export function countArrivals(guests) {
  const expected = guests.filter(isExpected);
  const count = group => ({
    expected: group.length,
    arrived: group.filter(guest => guest.checkedInAt).length,
  });
  return Object.fromEntries([
    ['all', count(expected)],
    ...GENDERS.map(gender => [
      gender,
      count(expected.filter(guest => guest.gender === gender)),
    ]),
  ]);
}

/** The events that are running or start within a day. */
export const eventsWithinADay = (events, at) =>
  events.filter(
    event =>
      !hasDoorClosed(event, at) && toMs(event.startsAt) <= toMs(at) + DAY_MS,
  );

/** The event a door opens on: an open door before one that opens within a day, then the nearest start. */
export function todaysEvent(events, at) {
  const isOpen = event => !whyDoorIsShut(event, at);
  const distanceMs = event => Math.abs(toMs(event.startsAt) - toMs(at));
  return eventsWithinADay(events, at).sort(
    (a, b) => isOpen(b) - isOpen(a) || distanceMs(a) - distanceMs(b),
  )[0];
}
