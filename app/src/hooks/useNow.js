import {useEffect, useReducer} from 'react';
import {clockOffsetMs, serverNow} from '../services/connection/serverClock';
import useObservable from './useObservable';

/** The server's time in ms; renders again every `tickMs` and whenever that clock is moved. */
export default function useNow(tickMs = 30_000) {
  const [, tick] = useReducer(count => count + 1, 0);
  useObservable(clockOffsetMs);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return serverNow();
}
