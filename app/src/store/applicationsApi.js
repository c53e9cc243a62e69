import {api} from './api';
import {paged} from './paging';
import {keepSaved} from './savedQueries';

export const SEGMENTS = ['upcoming', 'past', 'cancelled'];

/** Carried by the lists of My events and by the payment history. */
export const MY_LISTS_TAG = {type: 'Applications', id: 'mine'};

/** Everything that shows one of my applications, for a write to invalidate. */
export const tagsShowing = ({id, eventId}) => [
  ...(id ? [{type: 'Application', id}] : []),
  ...(eventId ? [{type: 'Event', id: eventId}] : []),
  'Applications',
  'Me',
];

export const applicationsApi = api.injectEndpoints({
  endpoints: build => ({
    application: build.query({
      query: id => `/applications/${encodeURIComponent(id)}`,
      providesTags: (application, error, id) => [{type: 'Application', id}],
    }),
    myApplications: build.infiniteQuery({
      ...paged(segment => ({url: '/applications', params: {segment}}), {
        // Every ticket must be on the phone before its holder reaches a door with no signal.
        isWhole: segment => segment === 'upcoming',
      }),
      providesTags: [MY_LISTS_TAG],
    }),
    line: build.query({
      query: eventId => `/events/${eventId}/line`,
      providesTags: (line, error, id) => [{type: 'Event', id}],
    }),
    myPayments: build.infiniteQuery({
      ...paged(() => '/payments'),
      providesTags: [MY_LISTS_TAG],
    }),
  }),
});

keepSaved({application: {}, myApplications: {pin: true}, myPayments: {}});

export const {
  useApplicationQuery,
  useLineQuery,
  useMyApplicationsInfiniteQuery,
  useMyPaymentsInfiniteQuery,
} = applicationsApi;
