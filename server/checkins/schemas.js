import {
  flag,
  gender,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  orNull,
  shape,
  string,
  text,
} from '../../rules/fields.js';
import {MAX_SCANS_PER_SUBMIT, SCAN_METHODS} from '../../rules/scan.js';

// A QR holds at most 7,089 characters.
const MAX_QR_LENGTH = 8000;

const method = oneOf(SCAN_METHODS);
const person = orNull(shape({id, nickname: orNull(string)}));
const guestFields = {
  id,
  applicationId: id,
  nickname: orNull(string),
  gender: orNull(gender),
  birthYear: orNull(integer),
  guestNumber: orNull(integer),
  doorFeeKrw: integer,
};
const checkInFields = {
  checkedInAt: orNull(instant),
  checkedInBy: person,
  scanId: orNull(id),
  revision: integer,
};
const count = shape({expected: integer, arrived: integer});

export const scanBody = shape(
  {eventId: id},
  {
    qr: text(0, MAX_QR_LENGTH),
    code: text(0, 200),
    applicationId: id,
    scanId: id,
    deviceId: id,
  },
);

export const admission = shape({
  checkedInAt: instant,
  doorFeeKrw: integer,
  revision: integer,
  guest: shape(guestFields),
});

export const undone = shape({
  applicationId: id,
  checkedInAt: orNull(instant),
  revision: integer,
});

export const doorEvent = shape({
  id,
  businessId: id,
  title: string,
  status: string,
  startsAt: instant,
  endsAt: instant,
});

export const guestList = shape({
  event: doorEvent,
  readAt: instant,
  counts: shape({all: count, female: count, male: count}),
  guests: listOf(
    shape({
      ...guestFields,
      status: string,
      endReason: orNull(string),
      codeHash: string,
      visitCount: integer,
      ...checkInFields,
    }),
  ),
});

export const applicant = shape({
  ...guestFields,
  reviewSince: instant,
  blockedByGuest: flag,
});

export const admitBody = shape({}, {addSeat: flag});

export const logEntry = shape({
  id: integer,
  result: string,
  method,
  offline: flag,
  happenedAt: instant,
  guest: person,
  guestNumber: orNull(integer),
  staff: person,
});

export const offlineScansBody = shape(
  {
    scans: listOf(
      shape(
        {scanId: id, applicationId: id, method, scannedAt: instant},
        {undoneAt: instant, seenRevision: integer},
      ),
      MAX_SCANS_PER_SUBMIT,
    ),
  },
  {deviceId: id},
);

export const submitted = shape({
  recorded: listOf(id),
  checkIns: listOf(
    shape({
      applicationId: id,
      status: string,
      endReason: orNull(string),
      ...checkInFields,
    }),
  ),
  conflicts: listOf(
    shape(
      {scanId: id, scannedAt: instant, code: string},
      {
        guest: shape(guestFields),
        status: string,
        endReason: orNull(string),
        refundKrw: integer,
        checkedInAt: instant,
        checkedInBy: person,
        opensAt: instant,
        endsAt: instant,
      },
    ),
  ),
});
