import {closedReason} from '../../../rules/eligibility.js';
import {serverNow} from '../services/connection/serverClock';
import {isMissing} from '../utils/errors';
import {api} from './api';
import {correctRows, unlistEvent} from './eventCopies';
import {paged} from './paging';
import {keepSaved} from './savedQueries';

export const seatAlertTag = eventId => ({
  type: 'Event',
  id: `alert:${eventId}`,
});

const SAVED_EVENTS_TAG = {type: 'Events', id: 'saved'};

// Only applicants are told of a change, so for anyone else the page is the first to know.
async function tellLists(id, {dispatch, queryFulfilled}) {
  const {data, error} = await queryFulfilled.catch(failure => failure);
  if (data && !closedReason(data, serverNow())) {
    const {otherDates, address, ...row} = data;
    dispatch(correctRows(row));
  } else if (data || isMissing(error)) {
    dispatch(unlistEvent(id));
  }
}

export const {useEventQuery, useSavedEventsInfiniteQuery, useSeatAlertQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      event: build.query({
        query: id => `/events/${encodeURIComponent(id)}`,
        providesTags: (event, error, id) => [{type: 'Event', id}],
        onQueryStarted: tellLists,
      }),
      savedEvents: build.infiniteQuery({
        ...paged(() => ({url: '/events', params: {saved: true}})),
        providesTags: [SAVED_EVENTS_TAG],
      }),
      seatAlert: build.query({
        query: eventId => `/events/${eventId}/seat-alert`,
        providesTags: (alert, error, eventId) => [seatAlertTag(eventId)],
      }),
    }),
  });

keepSaved({event: {}, savedEvents: {}, seatAlert: {}});

/** The write that saves an event, or takes it off the saved list. */
export const saveWrite = (id, saved) => ({
  method: saved ? 'PUT' : 'DELETE',
  url: `/events/${id}/saved`,
  invalidates: [SAVED_EVENTS_TAG, {type: 'Event', id}],
  patch: dispatch => {
    dispatch(correctRows({id, saved}));
    dispatch(
      api.util.updateQueryData('event', id, event => ({...event, saved})),
    );
  },
});
