import {useCallback, useState, useSyncExternalStore} from 'react';
import {
  readValue,
  subscribeToValues,
  writeValue,
} from '../services/storage/userStore';
import store from '../store';
import useUser from './useUser';

/** Like useState, but kept on the device for this person until they log out. */
export default function useStoredValue(key, initial) {
  const [fallback] = useState(initial);
  const ownerId = useUser()?.id;
  const value = useSyncExternalStore(subscribeToValues, () => readValue(key));
  const setValue = useCallback(
    async next => {
      // A callback can outlive its screen, and must not write into the next person's store.
      if (store.getState().session.user?.id !== ownerId) return;
      await writeValue(
        key,
        typeof next === 'function' ? next(readValue(key) ?? fallback) : next,
      );
    },
    [key, fallback, ownerId],
  );
  return [value ?? fallback, setValue];
}
