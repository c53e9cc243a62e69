import {useCallback, useState, useSyncExternalStore} from 'react';
import {
  readValue,
  subscribeToValues,
  updateValue,
  writeValue,
} from '../services/storage/userStore';
import store from '../store';
import useUser from './useUser';

/**
 * Like useState, but kept on the device for this person until they log out, and shared by their
 * browser tabs. Give the setter a pure function whenever the value builds on the last one.
 */
export default function useStoredValue(key, initial) {
  const [fallback] = useState(initial);
  const ownerId = useUser()?.id;
  const value = useSyncExternalStore(subscribeToValues, () => readValue(key));
  const setValue = useCallback(
    async next => {
      // A callback can outlive its screen, and must not write into the next person's store.
      if (store.getState().session.user?.id !== ownerId) return;
      await (typeof next === 'function'
        ? updateValue(key, last => next(last ?? fallback))
        : writeValue(key, next));
    },
    [key, fallback, ownerId],
  );
  return [value ?? fallback, setValue];
}
