import {api} from './api';

export const seatAlertTag = eventId => ({
  type: 'Event',
  id: `alert:${eventId}`,
});

export const {useEventQuery, useSeatAlertQuery} = api.injectEndpoints({
  endpoints: build => ({
    event: build.query({
      query: id => `/events/${encodeURIComponent(id)}`,
      providesTags: (event, error, id) => [{type: 'Event', id}],
    }),
    seatAlert: build.query({
      query: eventId => `/events/${eventId}/seat-alert`,
      providesTags: (alert, error, eventId) => [seatAlertTag(eventId)],
    }),
  }),
});
