import {randomUUID} from 'expo-crypto';
import {toMs} from '../../../../rules/koreaTime.js';
import {
  ADMITTED,
  doorRecordsCloseAtMs,
  readProof,
} from '../../../../rules/scan.js';
import {online} from '../../services/connection/network';
import {serverNow} from '../../services/connection/serverClock';
import {request} from '../../services/signIn/session';
import {deviceId} from '../../store/door/deviceId';
import {confirmCheckIns, knownGuests} from '../../store/door/knownCheckIns';
import {
  dropAnswered,
  keepUnsentScan,
  takeBack,
  unsentScansOf,
} from '../../store/door/unsentScans';
import {isOutcomeUnknown} from '../../utils/errors';
import {
  ADMITTED_OFFLINE,
  findSavedGuest,
  judgeBySavedList,
  repeatOfUnsent,
} from './judgeLocally';
import {createRecentScans, isSameTicket} from './recentScans';

const OFFER_SAVED_LIST_AFTER_MS = 2000;
const STILL_IN_VIEW_MS = 3000;

/**
 * Takes each scan at one event's door from its proof ({qr}, {code} or {applicationId}) to a verdict.
 * `feel(verdict)` hears the verdicts that staff should notice, and `onUnsaved` a failed save.
 */
export function createScanDesk({eventId, getList, feel, onUnsaved}) {
  const scans = createRecentScans();

  function show(scan, verdict) {
    scans.answer(scan, verdict);
    feel(verdict);
  }

  async function checkSavedList(scan, proof = scan) {
    const list = getList();
    if (!list) return show(scan, {code: 'no_saved_list'});
    const guest = await findSavedGuest(list, proof);
    // The server's answer may have come meanwhile.
    if (!scans.isWaiting(scan)) return;
    const verdict = judgeBySavedList(list.event, guest, scan);
    show(scan, verdict);
    if (verdict.code !== ADMITTED_OFFLINE) return;
    await keepUnsentScan({
      scanId: scan.scanId,
      eventId,
      applicationId: guest.applicationId,
      method: scan.method,
      scannedAt: scan.scannedAt,
      seenRevision: guest.revision,
      eventTitle: list.event.title,
      submitByMs: doorRecordsCloseAtMs(list.event),
      neverSent: !scan.wasSent,
    }).catch(onUnsaved);
  }

  function showAdmission(scan, {guest, checkedInAt, revision}) {
    const {scanId} = scan;
    const {applicationId} = guest;
    const verdict = repeatOfUnsent(guest, scan) ?? {
      code: ADMITTED,
      guest,
      checkedInAt,
    };
    // A late success must not be felt as the verdict of the guest now at the door.
    if (scans.isWaiting(scan) && scans.get()[0].scanId === scanId)
      feel(verdict);
    scans.answer(scan, verdict);
    // The server has it, so a full disk loses nothing.
    return Promise.allSettled([
      confirmCheckIns(eventId, [
        {applicationId, checkedInAt, scanId, revision},
      ]),
      dropAnswered([scan]),
    ]);
  }

  function showFailure(scan, error) {
    if (isOutcomeUnknown(error))
      return scans.isWaiting(scan) && show(scan, {code: 'no_reply'});
    // The server has not heard that this device undid that check-in.
    const {applicationId} = error.guest ?? {};
    const wasUndone = unsentScansOf(applicationId).some(
      each => each.undoneAt && each.scanId === error.scanId,
    );
    return wasUndone
      ? checkSavedList(scan, {applicationId})
      : show(scan, error);
  }

  // The scan's id does the work of an idempotency key, here and if it is submitted later.
  function send(scan) {
    const {scanId, proof} = scan;
    const data = {eventId, scanId, deviceId: deviceId(), ...proof};
    const timer = setTimeout(() => {
      if (scans.isWaiting(scan)) scans.answer(scan, {code: 'slow'});
    }, OFFER_SAVED_LIST_AFTER_MS);
    return request({method: 'POST', url: '/checkins', data})
      .finally(() => clearTimeout(timer))
      .then(
        admission => showAdmission(scan, admission),
        error => showFailure(scan, error),
      );
  }

  async function decide(begun) {
    // The server has not heard of an unsent scan, and would let its guest in a second time.
    const knowsBetter =
      getList() && unsentScansOf(begun.applicationId).length > 0;
    const sends = online.get() && !knowsBetter;
    const scan = {...begun, wasSent: begun.wasSent || sends};
    scans.bringToFront(scan, {code: 'checking'});
    if (!scan.code && !scan.applicationId) show(scan, {code: 'unknown_ticket'});
    else await (sends ? send(scan) : checkSavedList(scan));
  }

  const scanOf = proof => ({
    scanId: randomUUID(),
    scannedAt: new Date(serverNow()).toISOString(),
    proof,
    ...readProof(proof),
  });

  async function begin(proof) {
    const scan = scanOf(proof);
    const [newest] = scans.get();
    if (!newest || !isSameTicket(newest, scan)) return decide(scan);
    if (newest.verdict.code === 'no_reply')
      return decide({...scan, scanId: newest.scanId, wasSent: true});
    // A guest whose code was just typed may still be holding their QR up.
    const isStillInView =
      scan.method === 'qr' &&
      newest.method !== 'qr' &&
      newest.verdict.guest &&
      serverNow() - toMs(newest.scannedAt) < STILL_IN_VIEW_MS;
    if (!scans.isWaiting(newest) && !isStillInView) await decide(scan);
  }

  /** `sendUndo()` asks the server and resolves {ok, data, error}, as this does. */
  async function undo(applicationId, sendUndo) {
    const listed = await findSavedGuest(getList(), {applicationId});
    const [guest] = knownGuests(eventId, [listed]);
    const unsent = unsentScansOf(applicationId);
    if (!guest.isUnsent) {
      const result = await sendUndo();
      if (!result.ok) return result;
      await Promise.allSettled([confirmCheckIns(eventId, [result.data])]);
    }
    scans.forget(applicationId);
    await takeBack(unsent).catch(onUnsaved);
    return {ok: true};
  }

  /** Shows the server's answer, {data} or {error}, to a check-in that was sent some other way. */
  function report(applicationId, {data, error}) {
    const scan = scanOf({applicationId});
    scans.bringToFront(scan, {code: 'checking'});
    return data ? showAdmission(scan, data) : show(scan, error);
  }

  return {scans, begin, report, retry: decide, checkSavedList, undo};
}
