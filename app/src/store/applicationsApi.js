import {api} from './api';

export const {useApplicationQuery} = api.injectEndpoints({
  endpoints: build => ({
    application: build.query({
      query: id => `/applications/${id}`,
      providesTags: (application, error, id) => [{type: 'Application', id}],
    }),
  }),
});
