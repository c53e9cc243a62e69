import {api} from './api';
import {keepSaved} from './savedQueries';

export const {useHomeQuery} = api.injectEndpoints({
  endpoints: build => ({
    home: build.query({
      query: () => '/home',
      providesTags: ['Home'],
    }),
  }),
});

keepSaved({home: {pin: true}});
