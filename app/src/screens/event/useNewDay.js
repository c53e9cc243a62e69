import {useEffect, useEffectEvent, useRef} from 'react';
import {tonightEndsAt} from '../../../../rules/finding.js';
import {koreaDay} from '../../../../rules/koreaTime.js';
import useNow from '../../hooks/useNow';

/** Calls back when "today" or "tonight" comes to mean another: at Korea's midnight and 06:00. */
export default function useNewDay(callback) {
  const now = useNow();
  const period = [now, tonightEndsAt(now)].map(koreaDay).join();
  const seen = useRef(period);
  const announce = useEffectEvent(callback);
  useEffect(() => {
    if (seen.current !== period) announce();
    seen.current = period;
  }, [period]);
}
