// Mirrors the answers of listed endpoints into CacheEntry rows, and puts them back into the cache
// at launch and whenever RTK Query lets go of them.
import {createAction, isRejectedWithValue} from '@reduxjs/toolkit';
import {createObservable} from '../utils/observable';
import {api, cacheKeyOf, savedQueriesRestored} from './api';
import {LIMITS, readAnswer, saveAnswer} from './savedAnswers';
import {listRows, readRow, removeRow} from './savedRows';

const KEPT_IN_CACHE_S = 3600;

// How each listed endpoint is saved, by name. It grows as code loads.
const allowlist = createObservable({});
// The cache entries of those endpoints by key: {endpointName, arg, select, seen}.
const entries = new Map();

function track(endpointName, arg, seen = {}) {
  const key = cacheKeyOf(endpointName, arg);
  if (entries.has(key)) return;
  const select = api.endpoints[endpointName].select(arg);
  entries.set(key, {endpointName, arg, select, seen});
}

/**
 * Lists endpoints, already injected, whose answers are saved on the device: {name: {pin, only,
 * longList, upgrades}}. docs/contributors/app.md explains each.
 */
export function keepSaved(plans) {
  for (const name of Object.keys(plans))
    api.enhanceEndpoints({
      endpoints: {
        [name]: {
          keepUnusedDataFor: KEPT_IN_CACHE_S,
          onCacheEntryAdded: arg => track(name, arg),
        },
      },
    });
  allowlist.set({...allowlist.get(), ...plans});
}

const endpointOf = key => key.slice(0, key.indexOf('('));
const planOf = key => allowlist.get()[endpointOf(key)];

const isSavable = ({only}, arg, data) =>
  Boolean(data) && arg?.lat === undefined && (!only || only(arg, data));

const isPinned = ({pin}, {arg, seen}) =>
  typeof pin === 'function' ? pin(arg, seen.data) : pin;

const cacheEntry = (
  key,
  {endpointName, originalArgs, data, fulfilledTimeStamp},
) => ({
  endpointName,
  originalArgs,
  data,
  fulfilledTimeStamp,
  status: 'fulfilled',
  requestId: key,
});

/** A row whose endpoint has not loaded yet stays on the device, and is restored once it has. */
export function restoreSavedQueries() {
  const rows = listRows().filter(({key}) => planOf(key) && !entries.has(key));
  const queries = {};
  for (const row of rows) {
    const plan = planOf(row.key);
    const answer = readAnswer(row, plan);
    if (answer && isSavable(plan, answer.originalArgs, answer.data)) {
      track(answer.endpointName, answer.originalArgs, answer);
      queries[row.key] = cacheEntry(row.key, answer);
    } else {
      removeRow(row.key);
    }
  }
  return savedQueriesRestored(queries);
}

const forgotten = createAction('saved/forgotten');

/** Forgets one saved query on the device and in memory. */
export const forgetSaved = (endpoint, arg) =>
  forgotten(cacheKeyOf(endpoint.name, arg));

/** Forgets all that is saved of the named endpoints, whether or not their code has loaded. */
export const forgetEndpoints = names => dispatch =>
  listRows()
    .filter(({key}) => names.includes(endpointOf(key)))
    .forEach(({key}) => dispatch(forgotten(key)));

function forget({dispatch}, key) {
  const entry = entries.get(key);
  removeRow(key);
  if (entry) dispatch(api.util.removeQueryData(entry.endpointName, entry.arg));
}

// The server says that this is no longer ours to see, so only its refusal stays.
function dropRefused({dispatch, getState}, key) {
  const {data, ...refusal} = entries.get(key)?.select(getState()) ?? {};
  if (data === undefined) return;
  dispatch(savedQueriesRestored({[key]: refusal}));
}

// What a mounted screen watches stays, so that long browsing cannot push Home off the device.
function evictOldest(store) {
  const {getSubscriptionCount} = store.dispatch(api.util.getMiddlewareState());
  const newestFirst = listRows()
    .filter(({key}) => entries.has(key) && getSubscriptionCount(key) === 0)
    .filter(({key}) => !isPinned(planOf(key), entries.get(key)))
    .sort((a, b) => b.savedAt - a.savedAt);
  let chars = 0;
  newestFirst.forEach(({key, json}, index) => {
    chars += json.length;
    if (index >= LIMITS.rows || chars > LIMITS.totalChars) forget(store, key);
  });
}

function mirror(store) {
  const released = {};
  let grew = false;
  for (const [key, entry] of entries) {
    const {arg, seen} = entry;
    const now = entry.select(store.getState());
    entry.seen = now;
    if (now.isUninitialized) {
      if (readRow(key) && seen.data) {
        released[key] = cacheEntry(key, seen);
        entry.seen = seen;
      } else {
        entries.delete(key);
      }
    } else if (
      now.data !== seen.data ||
      now.fulfilledTimeStamp !== seen.fulfilledTimeStamp
    ) {
      const keeps = isSavable(planOf(key), arg, now.data);
      if (keeps) saveAnswer(key, planOf(key), now, seen.data);
      else removeRow(key);
      grew ||= keeps;
    }
  }
  if (Object.keys(released).length > 0)
    store.dispatch(savedQueriesRestored(released));
  if (grew) evictOldest(store);
}

export function saveQueries(store) {
  allowlist.subscribe(() => store.dispatch(restoreSavedQueries()));
  return next => action => {
    if (forgotten.match(action)) return forget(store, action.payload);
    if (api.util.resetApiState.match(action)) entries.clear();
    const before = store.getState();
    const result = next(action);
    if (
      isRejectedWithValue(action) &&
      [403, 404].includes(action.payload?.httpStatus) &&
      action.meta.arg.type === 'query'
    )
      dropRefused(store, action.meta.arg.queryCacheKey);
    if (store.getState() !== before) mirror(store);
    return result;
  };
}

keepSaved({me: {}});
