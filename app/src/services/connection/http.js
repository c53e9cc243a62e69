import axios from 'axios';
import config from '../../config';
import {online} from './network';
import {noteServerTime} from './serverClock';

const client = axios.create({
  baseURL: config.apiUrl,
  timeout: 15_000,
  transitional: {clarifyTimeoutError: true},
});

// The status is `httpStatus` because some error bodies have a `status` of their own.
function toApiError(failure) {
  const {response} = failure;
  if (axios.isCancel(failure)) return {httpStatus: 0, code: 'cancelled'};
  if (!response)
    return {
      httpStatus: 0,
      code: failure.code === 'ETIMEDOUT' ? 'timeout' : 'network',
    };
  const body = typeof response.data?.code === 'string' ? response.data : {};
  return {
    code: response.status >= 500 ? 'server' : 'unknown',
    ...body,
    httpStatus: response.status,
  };
}

function noteReply({headers}) {
  noteServerTime(headers['x-server-time']);
  online.set(true);
}

/** Asks /health, so that `online` tells the truth. */
export const probeServer = () =>
  client.get('/health').then(noteReply, () => online.set(false));

async function sendOnce(request) {
  try {
    const response = await client.request(request);
    noteReply(response);
    return response.data;
  } catch (failure) {
    if (failure.response?.headers['x-server-time']) noteReply(failure.response);
    // One lost reply does not prove that the server is out of reach.
    else if (!axios.isCancel(failure)) probeServer();
    throw toApiError(failure);
  }
}

/** Resolves the body, or rejects with {httpStatus, code, ...details}. Only reads are tried twice. */
export async function send({method = 'GET', ...request}) {
  try {
    return await sendOnce({method, ...request});
  } catch (error) {
    const passing =
      error.code !== 'cancelled' &&
      (error.httpStatus === 0 || error.httpStatus >= 500);
    if (method.toUpperCase() !== 'GET' || !passing) throw error;
    return sendOnce({method, ...request});
  }
}
