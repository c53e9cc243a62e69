import {api, sendWrite} from './api';
import {dropItems, paged} from './paging';
import {keepSaved} from './savedQueries';

export const {useNotificationsInfiniteQuery, useUnreadNotificationsQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      notifications: build.infiniteQuery({
        ...paged(() => '/notifications'),
        providesTags: ['Notifications'],
      }),
      unreadNotifications: build.query({
        query: () => '/notifications/unread',
        providesTags: ['Notifications'],
      }),
    }),
  });

export const markNotificationsRead = ids =>
  sendWrite({
    url: '/notifications/read',
    data: {ids},
    invalidates: ['Notifications'],
  });

export function deleteNotifications(ids) {
  const gone = new Set(ids);
  return sendWrite({
    url: '/notifications/delete',
    data: {ids},
    invalidates: ['Notifications'],
    patch: dropItems('notifications', ({id}) => gone.has(id)),
  });
}

keepSaved({notifications: {}, unreadNotifications: {}});
