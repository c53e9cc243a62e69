import {isDatabaseOutage} from '../db/outage.js';

/** A request that the product turns down. Clients word it by its stable `code`. */
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.body = {code, message, ...details};
  }
}

export function refuse(status, code, message, details) {
  throw new Refusal(status, code, message, details);
}

/** Also the answer for what exists but is not the caller's to see. */
export const notFound = what => refuse(404, 'not_found', `No such ${what}.`);

export const invalidInput = (field, rule, message, limit) =>
  refuse(400, 'invalid_input', `${field} ${message}`, {field, rule, limit});

const RETRY_AFTER_MS = 2000;

const CODES_BY_STATUS = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
  503: 'unavailable',
};

/** What a client may be told about an error. Unexpected ones are logged and not described. */
export function asRefusal(error, log) {
  if (error instanceof Refusal) {
    return error;
  }
  const status = error.statusCode;
  if ((status >= 400 && status < 500) || status === 503) {
    const code = CODES_BY_STATUS[status] ?? 'invalid_input';
    return new Refusal(status, code, error.message);
  }
  if (isDatabaseOutage(error)) {
    log.warn({err: error}, 'database unavailable');
    return new Refusal(
      503,
      'unavailable',
      'The database is unavailable. Try again.',
    );
  }
  log.error({err: error}, 'request failed');
  return new Refusal(500, 'server_error', 'The server could not do that.');
}

export function sendError(error, request, reply) {
  const {status, body} = asRefusal(error, request.log);
  if (status === 429 || status === 503) {
    reply.header(
      'retry-after',
      Math.ceil((body.retryAfterMs ?? RETRY_AFTER_MS) / 1000),
    );
  }
  reply.code(status).send(body);
}
