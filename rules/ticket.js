import {HOUR_MS, toMs} from './koreaTime.js';

export const SHORT_CODE_LENGTH = 8;
const DOOR_OPENS_EARLY_MS = 2 * HOUR_MS;
const QR_TEXT =
  /^opd1:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}):([0-9a-f]{32})$/;

export const ticketQr = (applicationId, checkInCode) =>
  `opd1:${applicationId}:${checkInCode}`;

/** `{applicationId, checkInCode}` from a scanned QR's text, or null if it is no ticket. */
export function readTicketQr(scanned) {
  const parts = QR_TEXT.exec(scanned.trim());
  return parts && {applicationId: parts[1], checkInCode: parts[2]};
}

/** The start of the code as the ticket prints it for manual entry: 1A2B-3C4D. */
export const shortCode = checkInCode =>
  `${checkInCode.slice(0, 4)}-${checkInCode.slice(4, SHORT_CODE_LENGTH)}`.toUpperCase();

/** When tickets are admitted. Both ends are inclusive. */
export const doorWindow = ({startsAt, endsAt}) => ({
  opensAt: new Date(toMs(startsAt) - DOOR_OPENS_EARLY_MS),
  closesAt: new Date(endsAt),
});

/** The address, or the best that is known while the host has given none. */
export const addressOf = event =>
  event.address || `${event.venueArea} ${event.venueName}`;

/** What goes into a guest's calendar. Calendars get shared, so the ticket's code stays out. */
export const calendarEntryOf = ({event}) => ({
  title: event.title,
  startDate: new Date(event.startsAt),
  endDate: new Date(event.endsAt),
  location: addressOf(event),
  notes: [event.venueName, event.business.name, event.business.phone]
    .filter(Boolean)
    .join('\n'),
});
