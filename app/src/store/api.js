import {createAction} from '@reduxjs/toolkit';
import {
  createApi,
  defaultSerializeQueryArgs,
} from '@reduxjs/toolkit/query/react';
import {firstHandshake} from '../services/connection/live';
import {request} from '../services/signIn/session';

export const savedQueriesRestored = createAction('saved/restored');

export const cacheKeyOf = (endpointName, queryArgs) =>
  defaultSerializeQueryArgs({endpointName, queryArgs});

async function baseQuery(call, {signal, type}) {
  // Listening before reading leaves no moment in which a change could be missed.
  if (type === 'query') await firstHandshake();
  try {
    const data = await request({
      signal,
      ...(typeof call === 'string' ? {url: call} : call),
    });
    return {data: data === '' ? null : data};
  } catch (error) {
    return {error};
  }
}

export const TAGS = [
  'Application',
  'Applications',
  'Applicants',
  'Business',
  'Chats',
  'Door',
  'Event',
  'Events',
  'Home',
  'HostEvents',
  'Me',
  'Notifications',
  'Reviews',
];

export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: action =>
    savedQueriesRestored.match(action) ? action.payload : undefined,
  endpoints: build => ({
    write: build.mutation({
      query: ({invalidates, idempotencyKey, method = 'POST', ...call}) => ({
        ...call,
        method,
        headers: {...call.headers, 'Idempotency-Key': idempotencyKey},
      }),
      // A refusal refreshes too: it usually means that the screen is out of date.
      invalidatesTags: (result, error, {invalidates = []}) => {
        if (typeof invalidates !== 'function') return invalidates;
        return error ? [] : invalidates(result);
      },
    }),
    me: build.query({query: () => '/me', providesTags: ['Me']}),
  }),
});

export const {useMeQuery} = api;

/** A query hook's options for a screen that need not be drawn again when a request starts. */
export const ANSWER_ONLY = {
  selectFromResult: ({currentData, error, isError, fulfilledTimeStamp}) => ({
    currentData,
    error,
    isError,
    fulfilledTimeStamp,
  }),
};

/**
 * One write, for code outside a screen; screens use useWrite. Resolves {ok, data, error}.
 * `patch` is an action for the saved copies, dispatched if the write succeeds.
 */
export const sendWrite =
  ({patch, ...write}) =>
  async dispatch => {
    const {data, error} = await dispatch(
      api.endpoints.write.initiate(write, {track: false}),
    );
    if (patch && !error) dispatch(patch);
    return {ok: !error, data, error};
  };

/** Reads again all that the screens watch, after a time in which live events were not heard. */
export const refreshWatched = () => dispatch => {
  // An answer that is on its way may have been read within that time.
  for (const running of dispatch(api.util.getRunningQueriesThunk()))
    running.then(() => running.refetch());
  dispatch(api.internalActions.onOnline());
};
