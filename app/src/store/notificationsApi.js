import {api, sendWrite} from './api';
import {paged} from './paging';

export const SOONEST_APPLICATIONS = {type: 'Applications', id: 'soonest'};

export const {
  useSoonestApplicationsQuery,
  useNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    notifications: build.infiniteQuery({
      ...paged(() => '/notifications'),
      providesTags: ['Notifications'],
    }),
    // One page gives at most 40 reminders, within what either phone lets an app schedule.
    soonestApplications: build.query({
      query: () => '/applications?segment=upcoming',
      providesTags: [SOONEST_APPLICATIONS],
      extraOptions: {save: false},
    }),
    unreadNotifications: build.query({
      query: () => '/notifications/unread',
      providesTags: ['Notifications'],
    }),
  }),
});

/** Without `ids`, all of them. */
export const markNotificationsRead = ids =>
  sendWrite({
    url: '/notifications/read',
    data: {ids},
    invalidates: ['Notifications'],
  });

export const deleteNotifications = ids => async dispatch => {
  const result = await dispatch(
    sendWrite({
      url: '/notifications/delete',
      data: {ids},
      invalidates: ['Notifications'],
    }),
  );
  if (result.ok) {
    const gone = new Set(ids);
    dispatch(
      api.util.updateQueryData('notifications', undefined, ({pages}) => {
        for (const page of pages)
          page.items = page.items.filter(({id}) => !gone.has(id));
      }),
    );
  }
  return result;
};
