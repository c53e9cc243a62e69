import {api} from './api';
import {paged} from './paging';

export const {useDeletionBlockersQuery, useTeamInfiniteQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      deletionBlockers: build.query({
        query: () => '/me/deletion',
        providesTags: ['Me', 'Applications', 'HostEvents'],
      }),
      team: build.infiniteQuery({
        ...paged(() => '/host/staff'),
        providesTags: ['Business'],
      }),
    }),
  });
