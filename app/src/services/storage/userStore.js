import AsyncStorage from '@react-native-async-storage/async-storage';
import {createObservable} from '../../utils/observable';

const ROOT = 'user:';

const values = createObservable(new Map());
let prefix = null;
let lastWrite = Promise.resolve();

// In order, so that a slow write cannot land after the wipe that follows it.
function queue(write) {
  const done = lastWrite.then(write);
  lastWrite = done.catch(() => {});
  return done;
}

function parseRows(rows, start) {
  return rows.flatMap(([key, json]) => {
    try {
      return [[key.slice(start.length), JSON.parse(json)]];
    } catch {
      // One damaged row must not keep the app from opening.
      return [];
    }
  });
}

async function keysUnder(start) {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(start));
}

/** Loads a person's rows into memory, so that reads need no waiting. */
export async function openUserStore(userId) {
  const start = `${ROOT}${userId}:`;
  const rows = await queue(async () =>
    AsyncStorage.multiGet(await keysUnder(start)),
  );
  prefix = start;
  values.set(new Map(parseRows(rows, start)));
}

export function wipeUserStore() {
  prefix = null;
  values.set(new Map());
  return queue(async () => AsyncStorage.multiRemove(await keysUnder(ROOT)));
}

export const subscribeToValues = values.subscribe;

export const readValue = key => values.get().get(key);

/** The [key, value] pairs whose key begins with `start`. */
export const listValues = start =>
  [...values.get()].filter(([key]) => key.startsWith(start));

/** `undefined` removes the key. Resolves once it is on disk; does nothing while signed out. */
export async function writeValue(key, value) {
  if (!prefix) return;
  const row = prefix + key;
  const next = new Map(values.get());
  if (value === undefined) next.delete(key);
  else next.set(key, value);
  const written = queue(() =>
    value === undefined
      ? AsyncStorage.removeItem(row)
      : AsyncStorage.setItem(row, JSON.stringify(value)),
  );
  values.set(next);
  await written;
}
