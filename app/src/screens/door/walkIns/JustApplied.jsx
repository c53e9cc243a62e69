import {MINUTE_MS, toMs} from '../../../../../rules/koreaTime.js';
import useNow from '../../../hooks/useNow';
import WalkInRow from './WalkInRow';

const NEW_FOR_MS = 30 * MINUTE_MS;
const MAX_SHOWN = 2;

/** Those who are probably standing at the door. The rest are in the walk-in sheet. */
export default function JustApplied({walkIns}) {
  const nowMs = useNow();
  return walkIns
    .filter(({guest}) => nowMs - toMs(guest.reviewSince) < NEW_FOR_MS)
    .slice(0, MAX_SHOWN)
    .map(walkIn => (
      <WalkInRow key={walkIn.guest.applicationId} isNew {...walkIn} />
    ));
}
