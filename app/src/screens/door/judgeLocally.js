import {CryptoDigestAlgorithm, digestStringAsync} from 'expo-crypto';
import {ADMITTED, decideScan} from '../../../../rules/scan.js';
import {SHORT_CODE_LENGTH} from '../../../../rules/ticket.js';
import {knownGuests} from '../../store/door/knownCheckIns';
import {unsentScansOf} from '../../store/door/unsentScans';

export const ADMITTED_OFFLINE = 'admitted_offline';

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
export function repeatOfUnsent(guest, scan) {
  const earlier = unsentScansOf(guest.applicationId).find(
    each => !each.undoneAt && each.scanId !== scan.scanId,
  );
  return (
    earlier && {code: 'already_scanned', guest, checkedInAt: earlier.scannedAt}
  );
}

/** The verdict of the saved list. After ADMITTED_OFFLINE the caller keeps the scan to submit. */
export function judgeBySavedList(event, listed, scan) {
  if (!listed) {
    const isShortCode = scan.code?.length === SHORT_CODE_LENGTH;
    return {code: isShortCode ? 'code_needs_signal' : 'not_on_list'};
  }
  const [guest] = knownGuests(event.id, [listed]);
  const repeat = repeatOfUnsent(guest, scan);
  if (repeat) return repeat;
  // The scan did reach the server, and only its reply was lost.
  if (guest.scanId === scan.scanId)
    return {code: ADMITTED, guest, checkedInAt: guest.checkedInAt};
  const ticket = {...guest, eventId: event.id};
  const verdict = decideScan({event, ticket, at: scan.scannedAt});
  return verdict.code === ADMITTED
    ? {code: ADMITTED_OFFLINE, guest, checkedInAt: scan.scannedAt}
    : {...verdict, guest};
}
