// Logs hold only what is named here. Addresses, headers, bodies and the details of
// errors can carry tokens, check-in codes and coordinates.
import {LogController} from 'fastify';
import pino from 'pino';

const BUFFER_BYTES = 8192;
const FLUSH_EVERY_MS = 1000;
// When nothing reads the log, lines are dropped rather than piled up in memory.
const MAX_UNWRITTEN_BYTES = 64 * 1024 * 1024;
const MAX_CAUSES = 3;

const QUERY_STRING = /\?\S+/g;
const TOKEN_OR_COORDINATE = /[\w-]{32,}|(?<![\d.])\d{2,3}\.\d{2,}(?![\d.])/g;
const QUOTED = /".*"/s;

function messageOf({message, code}) {
  // PostgreSQL's class 22 quotes the value that it refused.
  const unquoted = /^22\w{3}$/.test(code)
    ? message.replace(QUOTED, '"…"')
    : String(message);
  return unquoted.replace(QUERY_STRING, '?…').replace(TOKEN_OR_COORDINATE, '…');
}

function describeError(error, depth = 0) {
  if (!(error instanceof Error)) {
    return error && {type: typeof error};
  }
  const causes = [error.cause, ...(error.errors ?? [])].filter(Boolean);
  return {
    type: error.constructor.name,
    message: messageOf(error),
    code: error.code,
    constraint: error.constraint,
    stack: error.stack?.match(/^ {4}at .*/gm)?.join('\n'),
    ...(causes.length > 0 &&
      depth < MAX_CAUSES && {
        causes: causes.map(cause => describeError(cause, depth + 1)),
      }),
  };
}

const describeRequest = ({method, routeOptions}) => ({
  method,
  route: routeOptions?.url,
});

export const serializers = {err: describeError, req: describeRequest};

/** Fastify's own lines, cut to one a request and rid of the address's query string. */
export class RequestLog extends LogController {
  incomingRequest() {}

  requestCompleted(err, request, reply) {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        address: request.ip,
        userId: request.userId ?? undefined,
        err: err ?? undefined,
      },
      'request',
    );
  }

  headersAlreadySent(err, request) {
    request.log.warn({req: request}, 'reply was already sent');
  }
}

/** JSON lines on standard output, written in blocks and flushed at exit. */
export const bufferedLogger = level => ({
  level,
  stream: pino.destination({
    sync: false,
    minLength: BUFFER_BYTES,
    maxLength: MAX_UNWRITTEN_BYTES,
    periodicFlush: FLUSH_EVERY_MS,
  }),
});
