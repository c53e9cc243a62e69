import {presetFilter} from '../../../rules/finding.js';
import {serverNow} from '../services/connection/serverClock';
import {api} from './api';
import {paged} from './paging';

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
function toParams({when, near, region, district, type, ...others}) {
  return {
    ...others,
    region: region?.join(),
    district: district?.join(),
    type: type?.join(),
    ...(when && presetFilter(when, serverNow())),
    ...(near && heldPosition),
  };
}

export const {useFoundEventsInfiniteQuery, useEventCountsQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      foundEvents: build.infiniteQuery({
        ...paged(filters => ({url: '/events', params: toParams(filters)})),
        providesTags: ['Events'],
        // A list ordered by distance gives away where its reader was.
        extraOptions: {save: ({near}) => !near},
      }),
      eventCounts: build.query({
        query: filters => ({url: '/events/counts', params: toParams(filters)}),
        providesTags: ['Events'],
        extraOptions: {save: false},
      }),
    }),
  });
