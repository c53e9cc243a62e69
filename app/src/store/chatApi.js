import {api} from './api';
import {paged} from './paging';
import {keepSaved} from './savedQueries';

export const CHAT_LIST = {type: 'Chats', id: 'list'};
export const roomTag = roomId => ({type: 'Chats', id: roomId});
export const historyTag = roomId => ({type: 'Chats', id: `${roomId}/messages`});

export const {
  useChatsInfiniteQuery,
  useUnreadChatsQuery,
  useRoomQuery,
  useMessagesInfiniteQuery,
  useMembersInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    chats: build.infiniteQuery({
      ...paged(() => '/chats'),
      providesTags: [CHAT_LIST],
      extraOptions: {pin: true},
    }),
    unreadChats: build.query({
      query: () => '/chats/unread',
      providesTags: [CHAT_LIST],
    }),
    room: build.query({
      query: roomId => `/chats/${roomId}`,
      providesTags: (room, error, roomId) => [roomTag(roomId)],
    }),
    messages: build.infiniteQuery({
      ...paged(roomId => `/chats/${roomId}/messages`),
      providesTags: (history, error, roomId) => [historyTag(roomId)],
    }),
    members: build.infiniteQuery({
      ...paged(roomId => `/chats/${roomId}/members`),
      providesTags: ['Chats'],
      extraOptions: {save: false},
    }),
  }),
});

keepSaved({chats: {pin: true}, unreadChats: {}, room: {}, messages: {}});
