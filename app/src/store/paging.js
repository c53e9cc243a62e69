import {api, cacheKeyOf} from './api';

const PAGES_PER_REFRESH = 3;

// Which page of each mounted list is on screen, by cache key.
const places = new Map();
// What each refresh under way has read so far, by its abort signal.
const refreshes = new WeakMap();

/** Says which page of a query a list shows. Returns the way to withdraw that. */
export function notePlace({endpointName, originalArgs}, pageIndex) {
  const key = cacheKeyOf(endpointName, originalArgs);
  places.set(key, pageIndex);
  return () => places.delete(key);
}

function beginRefresh({getState, endpoint, queryCacheKey}, arg) {
  const {data} = api.endpoints[endpoint].select(arg)(getState());
  const oldPages = data?.pages ?? [];
  const pageAbove = (places.get(queryCacheKey) ?? 0) - 1;
  const lastStart = oldPages.length - PAGES_PER_REFRESH;
  const start = Math.max(0, Math.min(pageAbove, lastStart));
  return {oldPages, start, index: 0, freshIds: new Set()};
}

// New rows push old ones off the last fresh page, and those must not fall between two pages.
function pushedOff({oldPages, start, freshIds}) {
  const items = oldPages
    .slice(start, start + PAGES_PER_REFRESH)
    .flatMap(page => page.items);
  const lastKept = items.findLastIndex(({id}) => freshIds.has(id));
  return lastKept < 0 ? [] : items.slice(lastKept + 1);
}

async function refreshPage(refresh, read) {
  const index = refresh.index++;
  const end = refresh.start + PAGES_PER_REFRESH;
  if (index >= refresh.start && index < end) {
    const result = await read();
    result.data?.items.forEach(({id}) => refresh.freshIds.add(id));
    return result;
  }
  const page = refresh.oldPages[index];
  const items = [...(index === end ? pushedOff(refresh) : []), ...page.items];
  return {data: {...page, items, isStale: true}};
}

async function readToEnd(read, cursor) {
  const page = await read(cursor);
  if (!page.data?.nextCursor) return page;
  const rest = await readToEnd(read, page.data.nextCursor);
  if (rest.error) return rest;
  return {data: {...rest.data, items: page.data.items.concat(rest.data.items)}};
}

/**
 * The paging of every {items, nextCursor} list, for build.infiniteQuery. A refresh reads the pages
 * around the one on screen, and marks the others `isStale`. A list that `isWhole` comes as one page.
 */
export const paged = (toRequest, {isWhole} = {}) => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor ?? undefined,
  },
  queryFn({queryArg, pageParam}, queryApi, options, send) {
    const described = toRequest(queryArg, pageParam);
    const request =
      typeof described === 'string' ? {url: described} : described;
    const read = (cursor = pageParam || undefined) =>
      send({...request, params: {...request.params, cursor}});
    if (isWhole?.(queryArg)) return readToEnd(read);
    // RTK Query refreshes by asking for each loaded page in turn, from the first.
    if (!pageParam)
      refreshes.set(queryApi.signal, beginRefresh(queryApi, queryArg));
    const refresh = refreshes.get(queryApi.signal);
    return refresh ? refreshPage(refresh, read) : read();
  },
});

/** The items of all loaded pages. One that moved between two pages is listed once, as last read. */
export function itemsOf(data) {
  const items = new Map();
  for (const page of data?.pages ?? [])
    for (const item of page.items) {
      const key = item.id ?? item;
      if (!(page.isStale && items.has(key))) items.set(key, item);
    }
  return [...items.values()];
}

/** Takes items out of every loaded or saved list of an endpoint. */
export const dropItems = (endpointName, isDropped) => (dispatch, getState) => {
  for (const arg of api.util.selectCachedArgsForQuery(getState(), endpointName))
    dispatch(
      api.util.updateQueryData(endpointName, arg, ({pages}) => {
        for (const page of pages)
          page.items = page.items.filter(item => !isDropped(item));
      }),
    );
};
