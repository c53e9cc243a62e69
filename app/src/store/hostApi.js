import {IN_REVIEW} from '../../../rules/application.js';
import {api} from './api';
import {paged} from './paging';
import {keepSaved} from './savedQueries';

export const hostEventUrl = eventId => `/host/events/${eventId}`;

const LISTS = {type: 'HostEvents', id: 'lists'};
const BANS = {type: 'Applicants', id: 'bans'};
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

export const eventWrite = (eventId, action, data) => ({
  url: `${hostEventUrl(eventId)}/${action}`,
  data,
  invalidates: changedEventTags(eventId),
});

export const applicantWrite = ({id, eventId}, action, data) => ({
  url: `/host/applications/${id}/${action}`,
  data,
  invalidates: changedEventTags(eventId),
});

export const banWrite = (method, userId, data) => ({
  method,
  url: `/host/bans/${userId}`,
  data,
  invalidates: ['Applicants', LISTS],
});

export const {
  useHostDeskQuery,
  useHostWeekQuery,
  useHostQueueInfiniteQuery,
  useStatementQuery,
  useBansInfiniteQuery,
  useHostEventsInfiniteQuery,
  useHostEventQuery,
  useHostVenuesQuery,
  useCancelPreviewQuery,
  useApplicantsInfiniteQuery,
  useTakingsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    hostDesk: build.query({query: () => '/host/desk', providesTags: [LISTS]}),
    hostWeek: build.query({
      query: from => ({url: '/host/week', params: {from}}),
      providesTags: [LISTS],
    }),
    hostQueue: build.infiniteQuery({
      ...paged(() => '/host/queue'),
      providesTags: [LISTS],
    }),
    statement: build.query({
      query: month => ({url: '/host/statement', params: {month}}),
      providesTags: [LISTS],
    }),
    bans: build.infiniteQuery({
      ...paged(() => '/host/bans'),
      providesTags: [BANS],
    }),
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
      keepUnusedDataFor: 0,
    }),
    applicants: build.infiniteQuery({
      ...paged(({eventId, status, ...params}) => ({
        url: `${hostEventUrl(eventId)}/applications`,
        // The waiting list is in review too, but has a segment of its own.
        params: {
          ...params,
          status: status === IN_REVIEW ? 'to_answer' : status,
        },
      })),
      providesTags: (result, error, {eventId}) => [applicantsTag(eventId)],
    }),
    takings: build.infiniteQuery({
      ...paged(eventId => `${hostEventUrl(eventId)}/takings`),
      providesTags: (result, error, eventId) => [applicantsTag(eventId)],
    }),
  }),
});

// Before there were waiting lists, everyone in review needed an answer.
const withNewerCounts = ({counts, ...event}) => ({
  ...event,
  counts: {...counts, toAnswer: counts.pending, expected: counts.approved},
});

const inEveryPage = upgrade => list => ({
  ...list,
  pages: list.pages.map(page => ({...page, items: page.items.map(upgrade)})),
});

keepSaved({
  hostDesk: {},
  hostWeek: {},
  hostQueue: {},
  statement: {},
  hostEvents: {upgrades: [inEveryPage(withNewerCounts)]},
  hostEvent: {upgrades: [withNewerCounts]},
  hostVenues: {},
  applicants: {only: ({q}) => !q},
  takings: {},
});
