import {useEffect, useReducer} from 'react';
import {clockOffsetMs, serverNow} from '../services/connection/serverClock';
import useObservable from './useObservable';

/**
 * The server's time in ms. Renders again when that clock is moved, and at each multiple of `tickMs`
 * on it, so that a deadline or midnight shows as it passes.
 */
export default function useNow(tickMs = 30_000) {
  const [ticks, tick] = useReducer(count => count + 1, 0);
  const offsetMs = useObservable(clockOffsetMs);
  useEffect(() => {
    const timer = setTimeout(tick, tickMs - (serverNow() % tickMs));
    return () => clearTimeout(timer);
  }, [tickMs, ticks, offsetMs]);
  return serverNow();
}
