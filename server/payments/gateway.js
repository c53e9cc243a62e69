import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {StartupError} from '../startupError.js';

// Below the app's own 15 s, so that a guest hears "being checked" from us.
const TIMEOUT_MS = 10_000;
const RETRY_AFTER_MS = 15_000;

const isText = value => typeof value === 'string' && value !== '';

// An answer that fails its check counts as no answer, never as a decline.
const ANSWER_CHECKS = {
  openCheckout: answer => URL.canParse(answer?.checkoutUrl),
  confirm: answer =>
    (answer?.status === 'captured' && isText(answer.providerRef)) ||
    (answer?.status === 'declined' && isText(answer.reason)),
  lookUp: answer => answer === null || isText(answer?.providerRef),
  refund: answer => answer?.status === 'refunded',
};

// The error is logged, and a processor's message may quote the token.
const withoutToken = (error, {methodToken}) =>
  new Error(
    [error?.message ?? error, error?.cause?.code]
      .filter(Boolean)
      .join(': ')
      .replaceAll(methodToken, '…'),
  );

async function callWithin(timeoutMs, processor, name, request) {
  const abort = new AbortController();
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`The gateway's ${name} took over ${timeoutMs} ms`));
      abort.abort();
    }, timeoutMs);
  });
  try {
    const answer = await Promise.race([
      processor[name](request, {signal: abort.signal}),
      timeout,
    ]);
    if (!ANSWER_CHECKS[name](answer)) {
      throw new Error(
        `The gateway's ${name} gave an answer of the wrong shape`,
      );
    }
    return answer;
  } catch (error) {
    throw request.methodToken ? withoutToken(error, request) : error;
  } finally {
    clearTimeout(timer);
  }
}

/** What the server calls: a processor's four functions, with a timeout and checked answers. */
export function createGateway(
  processor,
  {timeoutMs = TIMEOUT_MS, retryAfterMs = RETRY_AFTER_MS} = {},
) {
  const calls = Object.keys(ANSWER_CHECKS).map(name => [
    name,
    request => callWithin(timeoutMs, processor, name, request),
  ]);
  return {
    ...Object.fromEntries(calls),
    tokenParameter: processor.tokenParameter ?? 'methodToken',
    retryAfterMs,
  };
}

/** The processor that the operator's module makes from the environment. */
export async function loadProcessor(file, env) {
  let processor;
  try {
    const {default: create} = await import(pathToFileURL(path.resolve(file)));
    if (typeof create !== 'function') {
      throw new Error('its default export is not a function');
    }
    processor = await create(env);
  } catch (error) {
    throw new StartupError(
      `The gateway module ${file} did not load: ${error.message}`,
    );
  }
  const missing = Object.keys(ANSWER_CHECKS).filter(
    name => typeof processor?.[name] !== 'function',
  );
  if (missing.length > 0) {
    throw new StartupError(
      `The gateway module ${file} lacks ${missing.join(', ')}.`,
    );
  }
  return processor;
}
