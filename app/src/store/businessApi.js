import {api} from './api';
import {dropItems, paged} from './paging';
import {keepSaved} from './savedQueries';

export const {
  useBusinessQuery,
  useBusinessEventsInfiniteQuery,
  useBusinessReviewsInfiniteQuery,
  useFollowsInfiniteQuery,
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
    follows: build.infiniteQuery({
      ...paged(() => '/follows'),
      providesTags: ['Business'],
    }),
    businessReviews: build.infiniteQuery({
      ...paged(id => `/businesses/${id}/reviews`),
      providesTags: ['Reviews'],
    }),
  }),
});

keepSaved({business: {}, businessEvents: {}, businessReviews: {}, follows: {}});

/** The write that follows a business, or stops. */
export const followWrite = (id, following) => ({
  method: following ? 'PUT' : 'DELETE',
  url: `/businesses/${id}/follow`,
  invalidates: ['Business'],
  patch: dispatch => {
    dispatch(
      api.util.updateQueryData('business', id, business => ({
        ...business,
        following,
      })),
    );
    if (!following) dispatch(dropItems('follows', item => item.id === id));
  },
});
