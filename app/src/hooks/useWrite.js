import {randomUUID} from 'expo-crypto';
import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {sendWrite} from '../store/api';
import {isOutcomeUnknown} from '../utils/errors';

// An upload's body cannot be compared, so only retry() repeats one.
const identify = ({method, url, data}) =>
  data instanceof FormData ? randomUUID() : JSON.stringify([method, url, data]);

/**
 * `describe(...args)` gives {url, method = 'POST', data, invalidates}. `run(...args)` never throws: it
 * resolves {ok, data, error}, or {ok: false, ignored: true} while the same write is still in flight.
 * Repeating a write whose outcome is unknown reuses its Idempotency-Key, so it takes effect once.
 */
export default function useWrite(describe) {
  const dispatch = useDispatch();
  const [state, setState] = useState({busy: false});
  const [inFlight] = useState(() => new Set());
  const last = useRef(null);
  const latestDescribe = useRef(describe);
  useLayoutEffect(() => {
    latestDescribe.current = describe;
  });

  const send = useCallback(
    async (request, identity) => {
      if (inFlight.has(identity)) return {ok: false, ignored: true};
      const repeats =
        last.current?.identity === identity && last.current.unsettled;
      const attempt = {
        request,
        identity,
        key: repeats ? last.current.key : randomUUID(),
      };
      last.current = attempt;
      inFlight.add(identity);
      setState({busy: true});
      const result = await dispatch(
        sendWrite({idempotencyKey: attempt.key, ...request}),
      );
      inFlight.delete(identity);
      attempt.unsettled = !result.ok && isOutcomeUnknown(result.error);
      setState({
        busy: inFlight.size > 0,
        data: result.data,
        error: result.error,
      });
      return result;
    },
    [dispatch, inFlight],
  );

  const run = useCallback(
    (...args) => {
      const request = latestDescribe.current(...args);
      return send(request, identify(request));
    },
    [send],
  );
  const retry = useCallback(
    () => send(last.current.request, last.current.identity),
    [send],
  );
  const reset = useCallback(() => setState(({busy}) => ({busy})), []);
  return {run, retry, reset, ...state};
}
