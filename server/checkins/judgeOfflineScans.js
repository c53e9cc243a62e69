import {toMs} from '../../rules/koreaTime.js';
import {
  ADMITTED,
  decideScan,
  doorRecordsCloseAtMs,
  hasDoorClosed,
  UNDONE,
} from '../../rules/scan.js';

export const keyOf = ({applicationId, scanId}) => `${applicationId} ${scanId}`;

// Undos go first, since each frees a ticket that a later scan may use.
const inOrder = (scans, now) =>
  scans
    .map(scan => ({
      ...scan,
      at: new Date(Math.min(toMs(scan.undoneAt ?? scan.scannedAt), toMs(now))),
    }))
    .sort((a, b) => !a.undoneAt - !b.undoneAt || a.at - b.at);

/**
 * Judges the window by each scan's own time, and the ticket as it is now. Gives
 * `{scan, ticket, verdict, clearsCheckIn}` for each; one that needs nothing more has no verdict.
 * `tickets` and `settled` are updated on the way.
 */
export function judgeOfflineScans(
  {viewer, now, body},
  {event, tickets, settled},
) {
  const {deviceId} = body;
  const isTooLate = toMs(now) > doorRecordsCloseAtMs(event);

  // Only the check-in that this very scan made is undone, never a colleague's.
  function judgeUndo(scan, ticket) {
    if (ticket?.scanId !== scan.scanId) {
      return {verdict: {code: UNDONE}};
    }
    if (isTooLate || hasDoorClosed(event, scan.at)) {
      return {verdict: {code: 'undo_too_late'}};
    }
    Object.assign(ticket, {checkedInAt: null, scanId: null});
    return {verdict: {code: UNDONE}, clearsCheckIn: true};
  }

  function isSettled(scan, ticket) {
    const earlier = settled.get(keyOf(scan));
    if (earlier) {
      // It landed and was undone, and the device knew of that when it let the guest in.
      const isNewEntry =
        earlier.result === ADMITTED && scan.seenRevision === ticket.revision;
      return !isNewEntry;
    }
    // One device never lets a ticket in twice, so two of its scans are the same entry.
    return (
      Boolean(deviceId) && settled.get(keyOf(ticket))?.deviceId === deviceId
    );
  }

  function judgeEntry(scan, ticket) {
    if (ticket && isSettled(scan, ticket)) {
      return {};
    }
    const verdict = isTooLate
      ? {code: 'too_late'}
      : decideScan({event, ticket, at: scan.at});
    if (verdict.code === ADMITTED) {
      settled.set(keyOf(scan), {deviceId});
      Object.assign(ticket, {
        checkedInAt: scan.at,
        checkedInBy: {id: viewer.id, nickname: viewer.nickname},
        scanId: scan.scanId,
      });
    }
    return {verdict};
  }

  return inOrder(body.scans, now).map(scan => {
    const ticket = tickets.get(scan.applicationId);
    const judge = scan.undoneAt ? judgeUndo : judgeEntry;
    return {scan, ticket, ...judge(scan, ticket)};
  });
}
