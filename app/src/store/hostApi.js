import {api} from './api';
import {paged} from './paging';

export const hostEventUrl = eventId => `/host/events/${eventId}`;

const LISTS = {type: 'HostEvents', id: 'lists'};
const eventTag = id => ({type: 'HostEvents', id});
const applicantsTag = id => ({type: 'Applicants', id});

/** Everything on the desk that counts or lists an event's people. */
export const deskTags = eventId => [
  LISTS,
  eventTag(eventId),
  applicantsTag(eventId),
];

/** What a write by the host leaves out of date, the guests' view of the event included. */
export const changedEventTags = eventId => [
  ...deskTags(eventId),
  {type: 'Event', id: eventId},
  {type: 'Door', id: eventId},
  'Events',
  'Home',
  'Business',
];

const NEVER_SAVED = {save: false};

export const {
  useHostDeskQuery,
  useHostEventsInfiniteQuery,
  useHostEventQuery,
  useHostVenuesQuery,
  useCancelPreviewQuery,
  useApplicantsInfiniteQuery,
  useTakingsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    hostDesk: build.query({query: () => '/host/desk', providesTags: [LISTS]}),
    hostEvents: build.infiniteQuery({
      ...paged(segment => ({url: '/host/events', params: {segment}})),
      providesTags: [LISTS],
    }),
    hostEvent: build.query({
      query: hostEventUrl,
      providesTags: (result, error, eventId) => [eventTag(eventId)],
    }),
    hostVenues: build.query({query: () => '/host/venues'}),
    cancelPreview: build.query({
      query: eventId => `${hostEventUrl(eventId)}/cancel-preview`,
      providesTags: (result, error, eventId) => [applicantsTag(eventId)],
      extraOptions: NEVER_SAVED,
      keepUnusedDataFor: 0,
    }),
    applicants: build.infiniteQuery({
      ...paged(({eventId, ...params}) => ({
        url: `${hostEventUrl(eventId)}/applications`,
        params,
      })),
      providesTags: (result, error, {eventId}) => [applicantsTag(eventId)],
      extraOptions: {save: ({q}) => !q},
    }),
    takings: build.infiniteQuery({
      ...paged(eventId => `${hostEventUrl(eventId)}/takings`),
      providesTags: (result, error, eventId) => [applicantsTag(eventId)],
    }),
  }),
});
