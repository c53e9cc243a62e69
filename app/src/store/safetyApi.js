import {api} from './api';
import {dropItems, paged} from './paging';
import {keepSaved} from './savedQueries';

const PEOPLE_TAGS = ['Me', 'Chats', 'Notifications', 'Reviews'];
const EVENT_TAGS = ['Me', 'Event', 'Events', 'Home'];

// A saved list of reviews must not go on showing what its reader has blocked or reported.
const dropReviews = (field, id) =>
  dropItems('businessReviews', review => review[field] === id);
const REVIEW_FIELDS = {user: 'userId', review: 'id'};

export const blockWrite = (method, userId) => ({
  method,
  url: `/blocks/${userId}`,
  invalidates: PEOPLE_TAGS,
  patch: method === 'PUT' && dropReviews('userId', userId),
});

export const reportWrite = data => ({
  url: '/reports',
  data,
  invalidates: data.targetType === 'event' ? EVENT_TAGS : PEOPLE_TAGS,
  patch:
    data.targetType in REVIEW_FIELDS &&
    dropReviews(REVIEW_FIELDS[data.targetType], data.targetId),
});

export const {useSafetyListInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    safetyList: build.infiniteQuery({
      ...paged(list => `/${list}`),
      providesTags: ['Me'],
    }),
  }),
});

keepSaved({safetyList: {}});
