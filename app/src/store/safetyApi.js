import {api} from './api';
import {paged} from './paging';

const PEOPLE_TAGS = ['Me', 'Chats', 'Notifications', 'Reviews', 'Business'];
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

export const {useBlocksInfiniteQuery, useReportsInfiniteQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      blocks: build.infiniteQuery({
        ...paged(() => '/blocks'),
        providesTags: ['Me'],
      }),
      reports: build.infiniteQuery({
        ...paged(() => '/reports'),
        providesTags: ['Me'],
      }),
    }),
  });
