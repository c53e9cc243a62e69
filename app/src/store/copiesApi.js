import {api} from './api';
import {deskTags, hostEventUrl} from './hostApi';

export const copiesUrl = eventId => `${hostEventUrl(eventId)}/copies`;

export const {useLaterCopiesQuery} = api.injectEndpoints({
  endpoints: build => ({
    laterCopies: build.query({
      query: copiesUrl,
      providesTags: (result, error, eventId) => deskTags(eventId),
      keepUnusedDataFor: 0,
    }),
  }),
});
