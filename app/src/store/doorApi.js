import {doorRecordsCloseAtMs} from '../../../rules/scan.js';
import {serverNow} from '../services/connection/serverClock';
import {api} from './api';
import {forgetCheckIns} from './door/knownCheckIns';
import {paged} from './paging';
import {forgetSaved, keepSaved} from './savedQueries';

export const guestListTag = eventId => ({type: 'Door', id: eventId});
export const scanLogTag = eventId => ({type: 'Door', id: `${eventId} log`});
const applicantsTag = eventId => ({type: 'Door', id: `${eventId} applicants`});

/** All that the door shows of an event's applications. */
export const doorTags = eventId => [
  guestListTag(eventId),
  applicantsTag(eventId),
  {type: 'Event', id: eventId},
];

const doorApi = api.injectEndpoints({
  endpoints: build => ({
    doorEvents: build.query({
      query: () => '/host/doors',
      providesTags: ['HostEvents', {type: 'Door', id: 'events'}],
    }),
    guestList: build.query({
      query: eventId => `/host/events/${eventId}/door`,
      providesTags: (list, error, eventId) => [guestListTag(eventId)],
      // An old event's attendance can still be read, but is not kept on the phone.
      transformResponse: list => ({
        ...list,
        isSaved: serverNow() <= doorRecordsCloseAtMs(list.event),
      }),
    }),
    doorApplicants: build.query({
      query: eventId => `/host/events/${eventId}/door/applicants`,
      providesTags: (list, error, eventId) => [applicantsTag(eventId)],
    }),
    scanLog: build.infiniteQuery({
      ...paged(eventId => `/host/events/${eventId}/scans`),
      providesTags: (log, error, eventId) => [scanLogTag(eventId)],
    }),
  }),
});

keepSaved({
  doorEvents: {pin: true},
  guestList: {pin: true, only: (id, list) => list.isSaved, longList: 'guests'},
});

export const {
  useDoorApplicantsQuery,
  useDoorEventsQuery,
  useGuestListQuery,
  useScanLogInfiniteQuery,
} = doorApi;

const {guestList} = doorApi.endpoints;

const patchGuestList =
  ({eventId, applicationId, ...checkIn}) =>
  (dispatch, getState) => {
    const {data, isLoading} = guestList.select(eventId)(getState());
    // Searched outside the draft, which would wrap each of thousands of guests.
    const index =
      data?.guests.findIndex(each => each.applicationId === applicationId) ??
      -1;
    if (index >= 0 && (data.guests[index].revision ?? 0) < checkIn.revision)
      dispatch(
        doorApi.util.updateQueryData('guestList', eventId, ({guests}) => {
          Object.assign(guests[index], checkIn);
        }),
      );
    // A list that is on its way may have been read before this change.
    if (index < 0 || isLoading)
      dispatch(api.util.invalidateTags([guestListTag(eventId)]));
    dispatch(api.util.invalidateTags([scanLogTag(eventId)]));
  };

// Saving and recounting the list waits until the scan's verdict is on the screen.
const PATCH_AFTER_MS = 200;

/** Writes one check-in or undo into the guest list, to spare a weak signal the whole list. */
export const applyCheckIn = change => dispatch => {
  setTimeout(() => dispatch(patchGuestList(change)), PATCH_AFTER_MS);
};

/** Drops the lists of events that ended over a day ago, and of any business but the person's own. */
export const dropOldGuestLists =
  (nowMs, businessId) => (dispatch, getState) => {
    const state = getState();
    for (const eventId of api.util.selectCachedArgsForQuery(
      state,
      'guestList',
    )) {
      const {data} = guestList.select(eventId)(state);
      if (!data) continue;
      // A list saved by 0.1.0 does not name its business.
      const isOurs =
        businessId && (data.event.businessId ?? businessId) === businessId;
      if (
        !isOurs ||
        (data.isSaved && nowMs > doorRecordsCloseAtMs(data.event))
      ) {
        dispatch(forgetSaved(guestList, eventId));
        forgetCheckIns(eventId);
      }
    }
  };
