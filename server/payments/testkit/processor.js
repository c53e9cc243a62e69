// What the stand-in processors share: a server on loopback, books, and faults to switch on.
// They are fictional, and show that we cope with a style, not that a real processor has it.
import {randomUUID} from 'node:crypto';
import Fastify from 'fastify';

const LEAST_KRW = 100;

/** The processor's own failure code for each card that does not pay. */
export const CARD_FAILURES = {empty: 'NO_FUNDS', stolen: 'CARD_7731'};

export function reject(code, statusCode = 402) {
  throw Object.assign(new Error(code), {code, statusCode});
}

export const requireLeast = amount =>
  amount >= LEAST_KRW || reject('TOO_SMALL');

// A fault gets `act`, which does what was asked. Throwing drops the connection.
export const down = () => reject('DOWN', 503);
export async function loseReply(act) {
  await act();
  throw new Error('reply lost');
}

export function withQuery(address, fields) {
  const url = new URL(address);
  Object.entries(fields).forEach(pair => url.searchParams.set(...pair));
  return url.href;
}

function createBooks() {
  const charges = new Map();
  const find = id => charges.get(id) ?? reject('NOT_FOUND', 404);
  return {
    charges,
    find,
    charge(orderId, amount, id = randomUUID()) {
      if (charges.has(orderId)) {
        reject('ALREADY_PAID', 409);
      }
      return charges.set(orderId, {id, amount, refunded: 0}).get(orderId);
    },
    refund(chargeId, amount) {
      const charge = [...charges.values()].find(({id}) => id === chargeId);
      if (charge.refunded + amount > charge.amount) {
        reject('ABOVE_BALANCE');
      }
      charge.refunded += amount;
      return {...charge};
    },
    /** Two orders a page, so that any list has several. */
    page(after = 0) {
      const end = Number(after) + 2;
      const orderIds = [...charges.keys()].slice(Number(after), end);
      return {orderIds, after: end < charges.size ? end : null};
    },
  };
}

/** Starts a style's processor. `faults` takes one under `confirm`, `lookUp` or `refund`. */
export async function startProcessor({serve}) {
  const site = Fastify({forceCloseConnections: true});
  const answersByKey = new Map();
  const processor = {
    books: createBooks(),
    faults: {},
    calls: [],
    expireKeys: () => answersByKey.clear(),
    close: () => site.close(),
    booksOf({id}) {
      const {amount = 0, refunded = 0} = processor.books.charges.get(id) ?? {};
      return [amount, refunded];
    },
    refundInConsole: ({id}, amount) =>
      processor.books.refund(processor.books.find(id).id, amount),
  };

  const api = (name, handle) => async (request, reply) => {
    processor.calls.push(name);
    const fault = processor.faults[name] ?? (act => act());
    try {
      return await fault(() => handle(request), request);
    } catch (error) {
      if (error.statusCode) {
        throw error;
      }
      return reply.hijack().raw.destroy();
    }
  };

  const keyed = handle => request => {
    const key = request.headers['idempotency-key'];
    answersByKey.set(key, answersByKey.get(key) ?? handle(request));
    return answersByKey.get(key);
  };

  serve(site, {books: processor.books, api, keyed});
  processor.url = await site.listen({host: '127.0.0.1', port: 0});
  return processor;
}

const OUR_REASONS = {
  NO_FUNDS: 'insufficient_funds',
  TOO_SMALL: 'amount_too_small',
};
export const reasonFor = code => OUR_REASONS[code] ?? code;
export const declined = ({code}) => ({
  status: 'declined',
  reason: reasonFor(code),
});
export const asCharge = ({id, amount, refunded}) =>
  id ? {providerRef: id, amountKrw: amount, refundedKrw: refunded} : null;
export const asCapture = answer =>
  answer.id ? {status: 'captured', ...asCharge(answer)} : declined(answer);
export const asRefund = answer =>
  answer.id ? {status: 'refunded'} : declined(answer);

/** A module's way to its processor. Only 402 and 404 are definite refusals. */
export function clientOf(url) {
  async function call(path, {body, key, signal}) {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      body: JSON.stringify(body),
      headers: {'content-type': 'application/json', 'idempotency-key': key},
      signal,
    });
    if (![200, 402, 404].includes(response.status)) {
      throw new Error(`The processor answered ${response.status}`);
    }
    return response.json();
  }

  async function listOrders({cursor}, {signal}) {
    const {orderIds, after} = await call(`/list/${cursor ?? 0}`, {signal});
    return {orders: orderIds.map(orderId => ({orderId})), nextCursor: after};
  }

  return {call, listOrders};
}
