import {createObservable} from '../../utils/observable';

const SCANS_KEPT = 3;

export const isUnanswered = ({code}) =>
  ['checking', 'slow', 'no_reply'].includes(code);

/** Whether two scans name one ticket, by whatever proofs they have. */
export const isSameTicket = (a, b) =>
  a.code && b.code
    ? a.code.startsWith(b.code) || b.code.startsWith(a.code)
    : Boolean(a.applicationId) && a.applicationId === b.applicationId;

/**
 * The last scans with their verdicts, newest first. An observable, so that a verdict draws its
 * own panel and not the whole screen.
 */
export function createRecentScans() {
  const {get, set, subscribe} = createObservable([]);
  return {
    get,
    subscribe,
    isWaiting: ({scanId}) =>
      get().some(each => each.scanId === scanId && isUnanswered(each.verdict)),
    // An unanswered scan stays until staff settle it, since its guest may be waiting.
    bringToFront(scan, verdict) {
      const others = get().filter(each => each.scanId !== scan.scanId);
      set(
        [{...scan, verdict}, ...others].filter(
          (each, index) => index < SCANS_KEPT || isUnanswered(each.verdict),
        ),
      );
    },
    answer: ({scanId}, verdict) =>
      set(
        get().map(each => (each.scanId === scanId ? {...each, verdict} : each)),
      ),
    forget: applicationId =>
      set(
        get().filter(
          each => each.verdict.guest?.applicationId !== applicationId,
        ),
      ),
  };
}
