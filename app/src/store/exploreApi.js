import {presetFilter} from '../../../rules/finding.js';
import {serverNow} from '../services/connection/serverClock';
import {api} from './api';
import {paged} from './paging';
import {keepSaved} from './savedQueries';

// A query's argument is its cache key, so it names a position by number and never holds it.
let heldPosition = null;
let holdCount = 0;

/** Keeps a position in memory, and gives the `near` argument that stands for it. */
export function holdPosition(position) {
  heldPosition = position;
  return ++holdCount;
}

export function dropPosition() {
  heldPosition = null;
}

// A preset becomes dates only here, so that its saved list is found again on another day.
function toParams({when, near, ...others}) {
  return {
    ...Object.fromEntries(
      Object.entries(others).map(([name, value]) => [name, String(value)]),
    ),
    ...(when && presetFilter(when, serverNow())),
    ...(near && heldPosition),
  };
}

/** The counts that came with a list's first page. A list that 0.1.0 saved has none. */
export const countsOf = found => found?.pages[0]?.counts;

export const {
  useFoundEventsInfiniteQuery,
  useEventCountsQuery,
  useSuggestionsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    foundEvents: build.infiniteQuery({
      ...paged((filters, cursor) => ({
        url: '/events',
        params: {...toParams(filters), ...(!cursor && {counts: true})},
      })),
      providesTags: ['Events'],
    }),
    eventCounts: build.query({
      query: filters => ({url: '/events/counts', params: toParams(filters)}),
      providesTags: ['Events'],
    }),
    suggestions: build.query({
      query: q => ({url: '/search/suggestions', params: {q}}),
    }),
  }),
});

// A list ordered by distance gives away where its reader was.
keepSaved({foundEvents: {only: ({near}) => !near}});
