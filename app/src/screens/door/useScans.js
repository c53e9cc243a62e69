import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ADMITTED, readProof} from '../../../../rules/scan.js';
import {toast} from '../../components';
import useUser from '../../hooks/useUser';
import {haptic} from '../../services/device/haptics';
import {online} from '../../services/connection/network';
import {serverNow} from '../../services/connection/serverClock';
import {request} from '../../services/signIn/session';
import {applyCheckIn} from '../../store/doorApi';
import {isOutcomeUnknown} from '../../utils/errors';
import {createObservable} from '../../utils/observable';
import {findSavedGuest, judgeBySavedList, repeatOfNote} from './judgeLocally';
import {readNotes, useNotes, without} from './notes';
import {isUnanswered, lookOf} from './verdicts';

const OFFER_SAVED_LIST_AFTER_MS = 2000;
const SCANS_KEPT = 3;

/**
 * Takes each scan from its proof ({qr}, {code} or {applicationId}) to a verdict. `scans`, newest
 * first, is an observable, so that a verdict renders its own panel and not the whole screen.
 */
export default function useScans(eventId, list) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const user = useUser();
  const [, setNotes] = useNotes();
  const [scans] = useState(() => createObservable([]));

  const codeOf = ({scanId}) =>
    scans.get().find(each => each.scanId === scanId)?.verdict.code;

  // An unanswered scan stays until staff settle it, since its guest may be waiting.
  function bringToFront(scan, verdict) {
    const others = scans.get().filter(each => each.scanId !== scan.scanId);
    scans.set(
      [{...scan, verdict}, ...others].filter(
        (each, index) => index < SCANS_KEPT || isUnanswered(each.verdict),
      ),
    );
  }

  function show(scan, verdict, {felt = true} = {}) {
    scans.set(
      scans
        .get()
        .map(each => (each.scanId === scan.scanId ? {...each, verdict} : each)),
    );
    if (felt) haptic(lookOf(verdict).haptic);
  }

  async function checkSavedList(scan) {
    if (!list) return show(scan, {code: 'no_saved_list'});
    const guest = await findSavedGuest(list, scan);
    // The server's answer may have come meanwhile.
    if (!isUnanswered({code: codeOf(scan)})) return;
    const verdict = judgeBySavedList(list, guest, readNotes(), scan);
    show(scan, verdict);
    if (verdict.code !== 'noted') return;
    const {scanId, method, scannedAt} = scan;
    const {applicationId} = guest;
    await setNotes(notes => [
      ...notes,
      {scanId, eventId, applicationId, method, scannedAt},
    ]).catch(() => toast(t('door.notes.notSaved'), 'danger'));
  }

  function showAdmission(scan, {guest, checkedInAt}) {
    const {scanId} = scan;
    const wasNoted = readNotes().some(note => note.scanId === scanId);
    const admission = {code: ADMITTED, guest, checkedInAt};
    const verdict = repeatOfNote(guest, readNotes(), scan) ?? admission;
    // A late success must not be felt as the verdict of the guest now at the door.
    show(scan, verdict, {felt: !wasNoted && scans.get()[0]?.scanId === scanId});
    if (wasNoted) setNotes(without([scanId]));
    const {applicationId} = guest;
    const checkedInBy = {id: user.id, nickname: user.nickname};
    dispatch(
      applyCheckIn({eventId, applicationId, checkedInAt, checkedInBy, scanId}),
    );
  }

  // The scan's id does the work of an idempotency key, here and when its note is submitted.
  async function send(scan) {
    const data = {eventId, scanId: scan.scanId, ...scan.proof};
    const timer = setTimeout(() => {
      if (codeOf(scan) === 'checking')
        show(scan, {code: 'slow'}, {felt: false});
    }, OFFER_SAVED_LIST_AFTER_MS);
    const {admission, error} = await request({
      method: 'POST',
      url: '/checkins',
      data,
    }).then(
      reply => ({admission: reply}),
      failure => ({error: failure}),
    );
    clearTimeout(timer);
    if (admission) showAdmission(scan, admission);
    else if (!isOutcomeUnknown(error)) show(scan, error);
    else if (isUnanswered({code: codeOf(scan)})) show(scan, {code: 'no_reply'});
  }

  async function decide(scan) {
    bringToFront(scan, {code: 'checking'});
    if (!scan.code && !scan.applicationId)
      return show(scan, {code: 'unknown_ticket'});
    // The server has not heard of a note, and would let its guest in a second time.
    const hasNote = readNotes().some(
      note =>
        note.eventId === eventId && note.applicationId === scan.applicationId,
    );
    await (online.get() && !(hasNote && list)
      ? send(scan)
      : checkSavedList(scan));
  }

  function begin(proof) {
    const [newest] = scans.get();
    const continues =
      newest &&
      isUnanswered(newest.verdict) &&
      JSON.stringify(newest.proof) === JSON.stringify(proof);
    if (!continues) {
      const scannedAt = new Date(serverNow()).toISOString();
      decide({scanId: randomUUID(), proof, scannedAt, ...readProof(proof)});
    } else if (newest.verdict.code === 'no_reply') {
      decide(newest);
    }
  }

  return {
    scans,
    begin,
    retry: decide,
    checkSavedList: list && checkSavedList,
    forget: applicationId =>
      scans.set(
        scans
          .get()
          .filter(scan => scan.verdict.guest?.applicationId !== applicationId),
      ),
    reopen: scan => bringToFront(scan, scan.verdict),
  };
}
