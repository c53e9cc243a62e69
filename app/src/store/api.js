import {createAction} from '@reduxjs/toolkit';
import {createApi} from '@reduxjs/toolkit/query/react';
import {request} from '../services/session';

export const savedQueriesRestored = createAction('saved/restored');

async function baseQuery(call, {signal}) {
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

/** One write, for code outside a screen; screens use useWrite. Resolves {ok, data, error}. */
export const sendWrite = write => async dispatch => {
  const {data, error} = await dispatch(
    api.endpoints.write.initiate(write, {track: false}),
  );
  return {ok: !error, data, error};
};
