import {createAction} from '@reduxjs/toolkit';
import {
  createApi,
  defaultSerializeQueryArgs,
} from '@reduxjs/toolkit/query/react';
import {randomUUID} from 'expo-crypto';
import {firstHandshake} from '../services/connection/live';
import {findOutcome, isReplyLost} from '../services/connection/lostReplies';
import {request} from '../services/signIn/session';

export const savedQueriesRestored = createAction('saved/restored', queries => ({
  payload: {queries, mutations: {}, provided: {}},
}));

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

// A refusal refreshes too: it usually means that the screen is out of date.
function staleTags(result, error, {invalidates = []}) {
  if (typeof invalidates !== 'function') return invalidates;
  return error ? [] : invalidates(result);
}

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
      invalidatesTags: staleTags,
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

const checkWrite = (write, onChecking) => async dispatch => {
  onChecking?.();
  const outcome = await findOutcome(write.idempotencyKey);
  if (outcome)
    dispatch(
      api.util.invalidateTags(staleTags(outcome.data, outcome.error, write)),
    );
  return outcome;
};

/**
 * One write, for code outside a screen; screens use useWrite. Resolves {ok, data, error}, after a
 * lost reply by asking the server what happened, unless `check` is false. `patch` is an action for
 * the saved copies, dispatched if the write succeeds.
 */
export const sendWrite =
  ({patch, check = true, onChecking, ...described}) =>
  async dispatch => {
    const write = {idempotencyKey: randomUUID(), ...described};
    const reply = await dispatch(
      api.endpoints.write.initiate(write, {track: false}),
    );
    const found =
      check &&
      isReplyLost(reply.error) &&
      (await dispatch(checkWrite(write, onChecking)));
    const {data, error} = found || reply;
    if (patch && !error) dispatch(patch);
    return {ok: !error, data, error};
  };

/** An answer that is on its way may have been read while live events were not heard. */
export const repeatRunningReads = () => dispatch => {
  for (const running of dispatch(api.util.getRunningQueriesThunk()))
    running.then(() => running.refetch());
};
