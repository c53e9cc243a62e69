import {api} from './api';

export const {useDeletionBlockersQuery} = api.injectEndpoints({
  endpoints: build => ({
    deletionBlockers: build.query({
      query: () => '/me/deletion',
      providesTags: ['Me', 'Applications', 'HostEvents'],
      extraOptions: {save: false},
    }),
  }),
});
