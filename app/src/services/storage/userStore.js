import AsyncStorage from '@react-native-async-storage/async-storage';
import {createObservable} from '../../utils/observable';
import {onOtherTabWrite} from './otherTabs';

const ROOT = 'user:';

const values = createObservable(new Map());
// By row: the changes that memory shows and the disk does not hold yet.
const unsavedChanges = new Map();
let prefix = null;
let lastWrite = Promise.resolve();

// In order, so that a slow write cannot land after the wipe that follows it.
function queue(write) {
  const done = lastWrite.then(write);
  lastWrite = done.catch(() => {});
  return done;
}

function parse(json) {
  try {
    return json === null ? undefined : JSON.parse(json);
  } catch {
    // One damaged row must not keep the app from opening.
    return undefined;
  }
}

const parseRows = (rows, start) =>
  rows
    .map(([row, json]) => [row.slice(start.length), parse(json)])
    .filter(([, value]) => value !== undefined);

const applyChanges = (json, changes = []) =>
  changes.reduce((value, change) => change(value), parse(json));

const saveRow = (row, value) =>
  value === undefined
    ? AsyncStorage.removeItem(row)
    : AsyncStorage.setItem(row, JSON.stringify(value));

function showRow(row, value) {
  if (!prefix || !row.startsWith(prefix)) return;
  const key = row.slice(prefix.length);
  const next = new Map(values.get());
  if (value === undefined) next.delete(key);
  else next.set(key, value);
  values.set(next);
}

onOtherTabWrite((row, json) =>
  showRow(row, applyChanges(json, unsavedChanges.get(row))),
);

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
  unsavedChanges.clear();
  values.set(new Map(parseRows(rows, start)));
}

export function wipeUserStore() {
  prefix = null;
  unsavedChanges.clear();
  values.set(new Map());
  return queue(async () => AsyncStorage.multiRemove(await keysUnder(ROOT)));
}

export const allWritten = () => lastWrite;

export const subscribeToValues = values.subscribe;

export const readValue = key => values.get().get(key);

/** The [key, value] pairs whose key begins with `start`. */
export const listValues = start =>
  [...values.get()].filter(([key]) => key.startsWith(start));

/** Replaces a value; `undefined` removes it. Resolves once it is on disk; does nothing while signed out. */
export async function writeValue(key, value) {
  if (!prefix) return;
  const row = prefix + key;
  unsavedChanges.delete(row);
  const written = queue(() => saveRow(row, value));
  showRow(row, value);
  await written;
}

async function saveChanges(row, key, changes) {
  // A replacement or a logout since then has made them void.
  const areCurrent = () => unsavedChanges.get(row) === changes;
  const json = await AsyncStorage.getItem(row);
  const count = changes.length;
  if (!areCurrent() || count === 0) return;
  const saved = applyChanges(json, changes);
  await saveRow(row, saved);
  changes.splice(0, count);
  const isShown = JSON.stringify(saved) === JSON.stringify(readValue(key));
  if (areCurrent() && changes.length === 0 && !isShown) showRow(row, saved);
}

/**
 * Like writeValue, for a value that builds on the last one. `change` must be pure: it runs at once
 * for memory, and again on what the disk holds, so that another tab's change is kept. After a
 * failed save it is saved with the next change.
 */
export async function updateValue(key, change) {
  if (!prefix) return;
  const row = prefix + key;
  const changes = unsavedChanges.get(row) ?? [];
  changes.push(change);
  unsavedChanges.set(row, changes);
  const written = queue(() => saveChanges(row, key, changes));
  showRow(row, change(readValue(key)));
  await written;
}
