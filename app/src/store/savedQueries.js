import {createAction, createNextState} from '@reduxjs/toolkit';
import {api, cacheKeyOf, savedQueriesRestored} from './api';
import {itemsOfRow, listRows, removeRow, writeRow} from './savedRows';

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

function extraOptionsOf(endpointName) {
  let options;
  api.enhanceEndpoints({
    endpoints: {
      [endpointName]: definition => (options = definition?.extraOptions),
    },
  });
  return options ?? {};
}

// `save` (default true) and `pin` are booleans or (arg, data) => boolean.
function optionOf(name, {endpointName, originalArgs, data}) {
  const option = extraOptionsOf(endpointName)[name];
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

function toEntry(row) {
  const entry = JSON.parse(row.json);
  const items = itemsOfRow(row);
  // An update may have removed the endpoint.
  if (!items || !(entry.endpointName in api.endpoints)) return undefined;
  const {longList} = extraOptionsOf(entry.endpointName);
  if (longList) entry.data[longList] = items;
  return {
    ...entry,
    status: 'fulfilled',
    requestId: row.key,
    fulfilledTimeStamp: row.savedAt,
  };
}

export const restoreSavedQueries = () => dispatch => {
  const queries = {};
  for (const row of listRows()) {
    const entry = toEntry(row);
    if (isSavable(entry)) queries[row.key] = entry;
    else removeRow(row.key);
  }
  dispatch(
    savedQueriesRestored({
      queries,
      mutations: {},
      provided: {tags: {}, keys: {}},
    }),
  );
};

const firstPages = ({pages, pageParams}) => ({
  pages: pages.slice(0, LIMITS.pages),
  pageParams: pageParams.slice(0, LIMITS.pages),
});

function save(key, entry, earlierData) {
  const {endpointName, originalArgs, data, fulfilledTimeStamp} = entry;
  const {longList} = extraOptionsOf(endpointName);
  let kept = data.pageParams ? firstPages(data) : data;
  if (longList) kept = {...kept, [longList]: undefined};
  const json = JSON.stringify({endpointName, originalArgs, data: kept});
  if (json.length > LIMITS.rowChars) return removeRow(key);
  writeRow(
    {key, json, savedAt: fulfilledTimeStamp ?? Date.now()},
    longList && data[longList],
    longList && earlierData?.[longList],
  );
}

// What a mounted screen watches stays, so that long browsing cannot push Home off the device.
function evictOldest({dispatch, getState}) {
  const {queries} = getState().api;
  const {getSubscriptionCount} = dispatch(api.util.getMiddlewareState());
  const newestFirst = listRows()
    .filter(({key}) => getSubscriptionCount(key) === 0)
    .filter(({key}) => !(queries[key]?.data && optionOf('pin', queries[key])))
    .sort((a, b) => b.savedAt - a.savedAt);
  let chars = 0;
  newestFirst.forEach(({key, json}, index) => {
    chars += json.length;
    if (index < LIMITS.rows && chars <= LIMITS.totalChars) return;
    removeRow(key);
    dispatch(evicted(key));
  });
}

/** Forgets one saved query on the device and in memory. */
export const forgetSaved = (endpoint, arg) =>
  evicted(cacheKeyOf(endpoint.name, arg));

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
    if (entry?.data && isSavable(entry)) {
      save(key, entry, before[key]?.data);
      grew = true;
    } else {
      removeRow(key);
    }
  }
  if (grew) evictOldest(store);
  return result;
};
