import {CryptoDigestAlgorithm, digestStringAsync} from 'expo-crypto';
import {ADMITTED, decideScan} from '../../../../rules/scan.js';
import {SHORT_CODE_LENGTH} from '../../../../rules/ticket.js';

/** The guest on the saved list whom a scan names, if any. */
export async function findSavedGuest({guests}, {applicationId, code}) {
  const codeHash =
    code && (await digestStringAsync(CryptoDigestAlgorithm.SHA256, code));
  return guests.find(
    guest =>
      (!applicationId || guest.applicationId === applicationId) &&
      (!code || guest.codeHash === codeHash),
  );
}

/** The refusal for a guest whom this phone has already let in with no signal, if it has. */
export function repeatOfNote(guest, notes, scan) {
  const note = notes.find(
    each =>
      each.applicationId === guest?.applicationId &&
      each.scanId !== scan.scanId,
  );
  return note && {code: 'already_noted', guest, checkedInAt: note.scannedAt};
}

/** The verdict of the saved list. `noted` admits, and the caller keeps a note of it. */
export function judgeBySavedList({event}, guest, notes, scan) {
  if (!guest) {
    const isShortCode = scan.code?.length === SHORT_CODE_LENGTH;
    return {code: isShortCode ? 'code_needs_signal' : 'not_on_list'};
  }
  // The scan did reach the server, and only its reply was lost.
  if (guest.scanId === scan.scanId)
    return {code: ADMITTED, guest, checkedInAt: guest.checkedInAt};
  const repeat = repeatOfNote(guest, notes, scan);
  if (repeat) return repeat;
  const ticket = {...guest, eventId: event.id};
  const verdict = decideScan({event, ticket, at: scan.scannedAt});
  return verdict.code === ADMITTED
    ? {code: 'noted', guest, checkedInAt: scan.scannedAt}
    : {...verdict, guest};
}
