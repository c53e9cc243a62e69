import {api} from './api';
import {paged} from './paging';

const PEOPLE_TAGS = ['Me', 'Chats', 'Notifications', 'Reviews'];
const EVENT_TAGS = ['Me', 'Event', 'Events', 'Home'];

export const blockWrite = (method, userId) => ({
  method,
  url: `/blocks/${userId}`,
  invalidates: PEOPLE_TAGS,
});

export const reportWrite = data => ({
  url: '/reports',
  data,
  invalidates: data.targetType === 'event' ? EVENT_TAGS : PEOPLE_TAGS,
});

export const {useSafetyListInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    safetyList: build.infiniteQuery({
      ...paged(list => `/${list}`),
      providesTags: ['Me'],
    }),
  }),
});
