// A saved guest list can be older than this device's own work: its refresh may fail, arrive out of
// order or belong to another tab. So the server's answers to that work are kept beside it.
import {useMemo, useSyncExternalStore} from 'react';
import {isEnded} from '../../../../rules/application.js';
import {
  readValue,
  subscribeToValues,
  updateValue,
  writeValue,
} from '../../services/storage/userStore';
import {readUnsentScans, useUnsentScans} from './unsentScans';

const keyOf = eventId => `door:confirmed:${eventId}`;

// A list saved by 0.1.0 has no revisions. A ticket that has ended never comes back.
function merge(known, report) {
  if (!report || report.revision < (known?.revision ?? 0)) return known;
  const {status, endReason} = known ?? {};
  // A scan's own reply does not say who made it.
  const checkedInBy =
    report.checkedInBy ??
    (report.revision === known?.revision ? known.checkedInBy : null);
  return {
    ...known,
    ...report,
    checkedInBy,
    ...(isEnded(known) && {status, endReason}),
  };
}

/** Keeps the server's word on tickets: {applicationId, revision, checkedInAt, checkedInBy?, scanId?}. */
export const confirmCheckIns = (eventId, checkIns) =>
  updateValue(keyOf(eventId), (confirmed = {}) => ({
    ...confirmed,
    ...Object.fromEntries(
      checkIns.map(({applicationId, ...report}) => [
        applicationId,
        merge(confirmed[applicationId], {scanId: null, ...report}),
      ]),
    ),
  }));

export const forgetCheckIns = eventId => writeValue(keyOf(eventId), undefined);

function withOwnWork(guests, confirmed, unsentScans) {
  const undoneIds = new Set(
    unsentScans.filter(scan => scan.undoneAt).map(scan => scan.scanId),
  );
  const entries = new Map(
    unsentScans
      .filter(scan => !scan.undoneAt)
      .map(scan => [scan.applicationId, scan]),
  );
  return guests.map(listed => {
    const known = merge(listed, confirmed?.[listed.applicationId]);
    const guest = undoneIds.has(known.scanId)
      ? {...known, checkedInAt: null, checkedInBy: null, scanId: null}
      : known;
    const scan = entries.get(guest.applicationId);
    return scan && (!guest.checkedInAt || guest.scanId === scan.scanId)
      ? {...guest, checkedInAt: scan.scannedAt, isUnsent: true}
      : guest;
  });
}

/** Listed guests as this device knows them. One who is in by an unsent scan has `isUnsent`. */
export const knownGuests = (eventId, guests) =>
  withOwnWork(guests, readValue(keyOf(eventId)), readUnsentScans());

/** `knownGuests` for a screen. Empty until there is a list. */
export function useKnownGuests(eventId, list) {
  const confirmed = useSyncExternalStore(subscribeToValues, () =>
    readValue(keyOf(eventId)),
  );
  const unsentScans = useUnsentScans();
  return useMemo(
    () => withOwnWork(list?.guests ?? [], confirmed, unsentScans),
    [list, confirmed, unsentScans],
  );
}
