import {useState} from 'react';
import {isUnpaid, needsOpenSeat} from '../../../../rules/application.js';
import useEligibility from '../../components/event/useEligibility';
import useNow from '../../hooks/useNow';
import {chosenWaitMs, waitChoices} from './waitChoices';

/**
 * `{refusal}` if I cannot apply, `{wait}` with WaitCard's props if I can only wait, and otherwise
 * `{}`. `earlier` is the unpaid application that applying would renew.
 */
export default function useWayIn(event, earlier) {
  const now = useNow();
  const [pickedMs, onChange] = useState(null);
  const renews = isUnpaid(earlier);
  const code = useEligibility(renews ? {...event, myApplication: null} : event);
  // What shuts out newcomers must not keep me from the lower price, since the old one is refused.
  const isCheaper = renews && earlier.lowerPriceKrw != null;
  if (code !== 'event_full') return isCheaper ? {} : {refusal: code};
  if (renews && !needsOpenSeat(earlier)) return {};
  if (!event.waitingList) return {refusal: code};
  const choices = waitChoices(event, now);
  return {wait: {choices, value: chosenWaitMs(choices, pickedMs), onChange}};
}
