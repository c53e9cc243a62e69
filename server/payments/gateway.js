import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {StartupError} from '../startupError.js';

// What processors advise for the calls that wait on a card company.
const MONEY_TIMEOUT_MS = 60_000;
const MOVES_MONEY = ['confirm', 'refund'];
// Below the app's 15 s and a stopping server's 20 s, so that neither runs out first.
const PATIENCE_MS = 10_000;
const RETRY_AFTER_MS = 15_000;

const REQUIRED = ['openCheckout', 'confirm', 'lookUp', 'refund'];

const isText = value => typeof value === 'string' && value !== '';
const isAmount = value => Number.isInteger(value) && value > 0;
const isDecline = answer =>
  answer?.status === 'declined' && isText(answer.reason);

const isCheckout = (answer, {page}) =>
  (URL.canParse(answer?.checkoutUrl) || Boolean(page && answer?.pageData)) &&
  (answer.checkoutRef === undefined || isText(answer.checkoutRef));

// Where the guest's browser starts the charge, it can also change the amount.
const isCapture = (answer, {capturesAtCheckout}) =>
  answer?.status === 'captured' &&
  isText(answer.providerRef) &&
  (isAmount(answer.amountKrw) ||
    (answer.amountKrw === undefined && !capturesAtCheckout));

const isCharge = answer =>
  isText(answer?.providerRef) &&
  isAmount(answer.amountKrw) &&
  (answer.refundedKrw === 0 || isAmount(answer.refundedKrw)) &&
  answer.refundedKrw <= answer.amountKrw;

// An answer that fails its check counts as no answer, never as a decline.
const ANSWER_CHECKS = {
  openCheckout: (answer, processor) =>
    isDecline(answer) || isCheckout(answer, processor),
  confirm: (answer, processor) =>
    isDecline(answer) || isCapture(answer, processor),
  lookUp: answer => answer === null || isCharge(answer),
  refund: answer => isDecline(answer) || answer?.status === 'refunded',
  listOrders: answer =>
    Array.isArray(answer?.orders) &&
    answer.orders.every(order => isText(order?.orderId)),
};

// The error is logged, and a processor's message may quote the token.
const withoutToken = (error, {methodToken}) =>
  new Error(
    [error?.message ?? error, error?.cause?.code]
      .filter(Boolean)
      .join(': ')
      .replaceAll(methodToken, '…'),
  );

/** Gives `call(name, request)`, with a time limit and a checked answer, and `stop()`. */
function createCaller(processor, {timeoutMs, patienceMs}) {
  const underWay = new Set();
  let hasStopped = false;

  async function call(name, request) {
    if (hasStopped) {
      throw new Error('The server is stopping');
    }
    const abort = new AbortController();
    let giveUp;
    const givenUp = new Promise((_, reject) => {
      giveUp = why => {
        reject(new Error(`The gateway's ${name} ${why}`));
        abort.abort();
      };
    });
    const limitMs = MOVES_MONEY.includes(name) ? timeoutMs : PATIENCE_MS;
    const timer = setTimeout(giveUp, limitMs, `took over ${limitMs} ms`);
    underWay.add(giveUp);
    try {
      const answer = await Promise.race([
        processor[name](request, {signal: abort.signal}),
        givenUp,
      ]);
      if (!ANSWER_CHECKS[name](answer, processor)) {
        throw new Error(
          `The gateway's ${name} gave an answer of the wrong shape`,
        );
      }
      return answer;
    } catch (error) {
      throw request.methodToken ? withoutToken(error, request) : error;
    } finally {
      clearTimeout(timer);
      underWay.delete(giveUp);
    }
  }

  // What is cut off stays on record, and the next server looks it up.
  function stop() {
    setTimeout(() => {
      hasStopped = true;
      underWay.forEach(giveUp => giveUp('was cut off by a stop'));
    }, patienceMs).unref();
  }

  return {call, stop};
}

/**
 * What the server calls in place of the module itself. A processor may finish a call that we
 * have given up, so its books count as final only `doubtMs` later.
 */
export function createGateway(
  processor,
  {
    timeoutMs = processor.timeoutMs ?? MONEY_TIMEOUT_MS,
    doubtMs = timeoutMs,
    patienceMs = PATIENCE_MS,
    retryAfterMs = RETRY_AFTER_MS,
  } = {},
) {
  const {call, stop} = createCaller(processor, {timeoutMs, patienceMs});
  const calls = Object.keys(ANSWER_CHECKS)
    .filter(name => processor[name])
    .map(name => [name, request => call(name, request)]);

  /** `{methodToken}`, `{reason}` for a failure, or `{}` if the guest only left the page. */
  async function readReturn(fields) {
    const outcome = processor.readReturn
      ? await processor.readReturn(fields)
      : {methodToken: fields[processor.tokenParameter ?? 'methodToken']};
    const name = ['reason', 'methodToken'].find(key => isText(outcome?.[key]));
    return name ? {[name]: outcome[name]} : {};
  }

  return {
    ...Object.fromEntries(calls),
    readReturn,
    readWebhook: processor.readWebhook?.bind(processor),
    capturesAtCheckout: Boolean(processor.capturesAtCheckout),
    page: processor.page,
    stop,
    timeoutMs,
    doubtMs,
    patienceMs,
    retryAfterMs,
  };
}

function flawOf(processor) {
  const missing = REQUIRED.filter(
    name => typeof processor?.[name] !== 'function',
  );
  if (missing.length > 0) {
    return `lacks ${missing.join(', ')}`;
  }
  const {page, timeoutMs = MONEY_TIMEOUT_MS} = processor;
  if (page && !(URL.canParse(page.scriptUrl) && isText(page.start))) {
    return 'needs an address as page.scriptUrl and text as page.start';
  }
  return isAmount(timeoutMs) && timeoutMs >= PATIENCE_MS
    ? null
    : `needs a whole number of at least ${PATIENCE_MS} as timeoutMs`;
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
  const flaw = flawOf(processor);
  if (flaw) {
    throw new StartupError(`The gateway module ${file} ${flaw}.`);
  }
  return processor;
}
