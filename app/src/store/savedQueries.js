import {createAction, createNextState} from '@reduxjs/toolkit';
import {listValues, readValue, writeValue} from '../services/userStore';
import {api, savedQueriesRestored} from './api';

const PREFIX = 'cache:';
export const LIMITS = {
  rows: 150,
  rowChars: 500_000,
  totalChars: 1_500_000,
  pages: 3,
};

const evicted = createAction('saved/evicted');
const isRemoval = api.internalActions.removeQueryResult.match;
const isForbidden = action =>
  action.type === 'api/executeQuery/rejected' &&
  [403, 404].includes(action.payload?.httpStatus);

// An endpoint's `extraOptions`: `save` (default true) and `pin` are booleans or (arg, data) => boolean.
function optionOf(name, {endpointName, originalArgs, data}) {
  let option;
  api.enhanceEndpoints({
    endpoints: {
      [endpointName]: definition => (option = definition?.extraOptions?.[name]),
    },
  });
  return typeof option === 'function'
    ? Boolean(option(originalArgs, data))
    : option;
}

const isSavable = entry =>
  entry?.data !== undefined &&
  entry.originalArgs?.lat === undefined &&
  optionOf('save', entry) !== false;

/**
 * RTK Query forgets an entry that no screen watches, which would leave nothing to show offline.
 * Saved entries stay until evicted, or until the server says that they are no longer ours to see.
 */
export function keepingSaved(reducer) {
  return (state, action) => {
    if (
      isRemoval(action) &&
      isSavable(state.queries[action.payload.queryCacheKey])
    )
      return state;
    if (evicted.match(action))
      return reducer(
        state,
        api.internalActions.removeQueryResult({queryCacheKey: action.payload}),
      );
    const next = reducer(state, action);
    if (!isForbidden(action)) return next;
    return createNextState(next, draft => {
      delete draft.queries[action.meta.arg.queryCacheKey]?.data;
    });
  };
}

// Saving is a convenience: a full disk must not fail the read that was just shown.
const writeRow = (key, row) => writeValue(PREFIX + key, row).catch(() => {});

export const restoreSavedQueries = () => dispatch => {
  const queries = {};
  for (const [, {key, json, savedAt}] of listValues(PREFIX)) {
    const entry = JSON.parse(json);
    // An update may have removed the endpoint, or its `save` may have run out.
    if (!(entry.endpointName in api.endpoints && isSavable(entry)))
      writeRow(key, undefined);
    else
      queries[key] = {
        ...entry,
        status: 'fulfilled',
        requestId: key,
        fulfilledTimeStamp: savedAt,
      };
  }
  dispatch(
    savedQueriesRestored({
      queries,
      mutations: {},
      provided: {tags: {}, keys: {}},
    }),
  );
};

function toRow(key, entry) {
  const {endpointName, originalArgs, data, fulfilledTimeStamp} = entry;
  const kept = data.pageParams
    ? {
        pages: data.pages.slice(0, LIMITS.pages),
        pageParams: data.pageParams.slice(0, LIMITS.pages),
      }
    : data;
  return {
    key,
    json: JSON.stringify({endpointName, originalArgs, data: kept}),
    savedAt: fulfilledTimeStamp ?? Date.now(),
  };
}

// What a mounted screen watches stays, so that long browsing cannot push Home off the device.
function evictOldest({dispatch, getState}) {
  const {queries} = getState().api;
  const {getSubscriptionCount} = dispatch(api.util.getMiddlewareState());
  const newestFirst = listValues(PREFIX)
    .map(([, row]) => row)
    .filter(({key}) => getSubscriptionCount(key) === 0)
    .filter(({key}) => !(queries[key]?.data && optionOf('pin', queries[key])))
    .sort((a, b) => b.savedAt - a.savedAt);
  let chars = 0;
  newestFirst.forEach(({key, json}, index) => {
    chars += json.length;
    if (index < LIMITS.rows && chars <= LIMITS.totalChars) return;
    writeRow(key, undefined);
    dispatch(evicted(key));
  });
}

/** Forgets one saved query on the device and in memory. */
export const forgetSaved = (endpoint, arg) => (dispatch, getState) => {
  const {requestId} = endpoint.select(arg)(getState());
  const [key] =
    Object.entries(getState().api.queries).find(
      ([, entry]) => entry.requestId === requestId,
    ) ?? [];
  if (key) dispatch(evicted(key));
};

/** Mirrors every change of a query's data, fetched or patched, into its CacheEntry row. */
export const saveQueries = store => next => action => {
  const before = store.getState().api.queries;
  const result = next(action);
  const after = store.getState().api.queries;
  if (
    before === after ||
    savedQueriesRestored.match(action) ||
    api.util.resetApiState.match(action)
  )
    return result;

  let grew = false;
  for (const key of Object.keys({...before, ...after})) {
    const entry = after[key];
    if (
      entry?.data === before[key]?.data &&
      entry?.fulfilledTimeStamp === before[key]?.fulfilledTimeStamp
    )
      continue;
    const row = entry?.data && isSavable(entry) ? toRow(key, entry) : null;
    if (row && row.json.length <= LIMITS.rowChars) {
      writeRow(key, row);
      grew = true;
    } else if (readValue(PREFIX + key)) {
      writeRow(key, undefined);
    }
  }
  if (grew) evictOldest(store);
  return result;
};
