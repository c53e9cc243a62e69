import {randomUUID} from 'expo-crypto';
import {useCallback, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {toast} from '../components/feedback/toast';
import i18n from '../locales';
import {sendWrite} from '../store/api';
import {isOutcomeUnknown} from '../utils/errors';

// An upload's body cannot be compared, so only retry() repeats one.
const identify = ({method, url, data}) =>
  data instanceof FormData ? randomUUID() : JSON.stringify([method, url, data]);

const IGNORED = {ok: false, ignored: true};

// The screen that asked has gone, and must not act on an outcome that took so long.
function announce({ok}) {
  toast(
    i18n.t(ok ? 'common.write.wasDone' : 'common.write.wasNotDone'),
    ok ? 'success' : 'warning',
  );
  return IGNORED;
}

/**
 * `describe(...args)` gives {url, method = 'POST', data, invalidates}. `run(...args)` never throws: it
 * resolves {ok, data, error}, or {ok: false, ignored: true} while the same write is still in flight.
 * It is `busy` until the outcome is known: first `sending`, then `checking` if the reply was lost.
 * Repeating a write whose outcome is unknown reuses its Idempotency-Key, so it takes effect once.
 */
export default function useWrite(describe) {
  const dispatch = useDispatch();
  const [state, setState] = useState({busy: false, checking: false});
  const [inFlight] = useState(() => new Map());
  const isMounted = useRef(false);
  const last = useRef(null);
  const latestDescribe = useRef(describe);
  useLayoutEffect(() => {
    latestDescribe.current = describe;
  });

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const send = useCallback(
    async (request, identity) => {
      if (inFlight.has(identity)) return IGNORED;
      const repeats =
        last.current?.identity === identity && last.current.unsettled;
      const attempt = {
        request,
        identity,
        key: repeats ? last.current.key : randomUUID(),
      };
      last.current = attempt;
      const show = ({data, error} = {}) =>
        setState({
          busy: inFlight.size > 0,
          checking: [...inFlight.values()].some(each => each.wasLost),
          data,
          error,
        });
      function onChecking() {
        attempt.wasLost = true;
        toast(i18n.t('common.write.lost'));
        show();
      }
      inFlight.set(identity, attempt);
      show();
      const result = await dispatch(
        sendWrite({idempotencyKey: attempt.key, onChecking, ...request}),
      );
      inFlight.delete(identity);
      attempt.unsettled = !result.ok && isOutcomeUnknown(result.error);
      show(result);
      return attempt.wasLost && !isMounted.current ? announce(result) : result;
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
  const reset = useCallback(
    () => setState(({busy, checking}) => ({busy, checking})),
    [],
  );
  return {run, retry, reset, ...state, sending: state.busy && !state.checking};
}
