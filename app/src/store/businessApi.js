import {api} from './api';
import {paged} from './paging';

export const {
  useBusinessQuery,
  useBusinessEventsInfiniteQuery,
  useBusinessReviewsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    business: build.query({
      query: id => `/businesses/${id}`,
      providesTags: ['Business'],
    }),
    businessEvents: build.infiniteQuery({
      ...paged(id => `/businesses/${id}/events`),
      providesTags: ['Events'],
    }),
    businessReviews: build.infiniteQuery({
      ...paged(id => `/businesses/${id}/reviews`),
      providesTags: ['Reviews'],
    }),
  }),
});
