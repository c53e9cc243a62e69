// The guests whom this device admitted without the server. Each scan is a row of its own, so that
// two tabs never write the same one: {scanId, eventId, applicationId, method, scannedAt} and
//   seenRevision  how many check-ins and undos of the ticket this device knew of
//   eventTitle    for its reminder
//   submitByMs    when the server stops accepting it
//   neverSent     the server cannot have heard of it
//   undoneAt      staff took it back, which the server may need to hear
import {useMemo, useSyncExternalStore} from 'react';
import {DAY_MS, toMs} from '../../../../rules/koreaTime.js';
import {serverNow} from '../../services/connection/serverClock';
import {
  listValues,
  readValue,
  subscribeToValues,
  updateValue,
  writeValue,
} from '../../services/storage/userStore';

const ROW = 'door:unsent:';
const KEY_IN_0_1_0 = 'door:notes';

export const readUnsentScans = () => listValues(ROW).map(([, scan]) => scan);

export const unsentScansOf = applicationId =>
  readUnsentScans().filter(scan => scan.applicationId === applicationId);

export function useUnsentScans() {
  // As text, so that a write to any other row draws nothing again.
  const json = useSyncExternalStore(subscribeToValues, () =>
    JSON.stringify(readUnsentScans()),
  );
  return useMemo(() => JSON.parse(json), [json]);
}

export const keepUnsentScan = scan =>
  updateValue(ROW + scan.scanId, kept => kept ?? scan);

// `change` gives undefined to remove a scan. One that is already gone stays gone.
const changeEach = (scans, change) =>
  Promise.all(
    scans.map(scan =>
      updateValue(ROW + scan.scanId, kept => kept && change(kept, scan)),
    ),
  );

export const markAsSent = scans =>
  changeEach(scans, kept => ({...kept, neverSent: false}));

export function takeBack(scans) {
  const undoneAt = new Date(serverNow()).toISOString();
  return changeEach(scans, kept =>
    kept.neverSent ? undefined : {undoneAt, ...kept},
  );
}

/** For scans that the server has answered. One that was undone meanwhile has still to be sent. */
export const dropAnswered = scans =>
  changeEach(scans, (kept, answered) =>
    kept.undoneAt === answered.undoneAt ? undefined : kept,
  );

/** Release 0.1.0 kept all scans in one row, and no deadline. A day after the scan is never too late. */
export async function upgradeUnsentScans() {
  const scans = readValue(KEY_IN_0_1_0);
  if (!scans) return;
  await Promise.all(
    scans.map(scan =>
      keepUnsentScan({...scan, submitByMs: toMs(scan.scannedAt) + DAY_MS}),
    ),
  );
  await writeValue(KEY_IN_0_1_0, undefined);
}
