// In Toss Payments' style: a hosted page, then a confirm, with idempotency keys that last.
// When asked to, its page returns by POST.
import {randomUUID} from 'node:crypto';
import {
  asCapture,
  asCharge,
  asRefund,
  CARD_FAILURES,
  clientOf,
  declined,
  reasonFor,
  reject,
  requireLeast,
  withQuery,
} from './processor.js';

const formPosting = (action, fields) =>
  `<body onload="document.forms[0].submit()"><form method="post" action="${action}">${Object.entries(fields).map(([name, value]) => `<input name="${name}" value="${value}">`)}</form>`;

export function serve(site, {books, api, keyed}) {
  const checkouts = new Map();

  site.post('/checkouts', async ({body, host}) => {
    requireLeast(body.amount);
    const key = randomUUID();
    checkouts.set(key, body);
    return {url: `http://${host}/pay/${key}`};
  });
  site.get('/pay/:key', ({params, query}, reply) => {
    const {returnUrl, returnBy} = checkouts.get(params.key);
    const code = CARD_FAILURES[query.card];
    const fields = code ? {code} : {paymentKey: params.key};
    return returnBy === 'POST'
      ? reply.type('text/html').send(formPosting(returnUrl, fields))
      : reply.redirect(withQuery(returnUrl, fields));
  });

  const confirm = ({body: {orderId, paymentKey, amount}}) =>
    checkouts.get(paymentKey)?.amount === amount
      ? books.charge(orderId, amount)
      : reject('UNKNOWN_KEY');
  const refund = ({body}) => books.refund(body.chargeId, body.amount);
  site.post('/charges', api('confirm', keyed(confirm)));
  site.post('/refunds', api('refund', keyed(refund)));
  site.get(
    '/orders/:id',
    api('lookUp', ({params}) => books.find(params.id)),
  );
  site.get('/list/:after', async ({params}) => books.page(params.after));
}

export default function createModule({PAY_URL}) {
  const {call, listOrders} = clientOf(PAY_URL);
  return {
    listOrders,
    readReturn: ({paymentKey, code}) => ({
      methodToken: paymentKey,
      reason: reasonFor(code),
    }),
    async openCheckout({orderId, amountKrw, returnUrl}, {signal}) {
      const body = {orderId, amount: amountKrw, returnUrl, returnBy: 'POST'};
      const answer = await call('/checkouts', {body, signal});
      return answer.url ? {checkoutUrl: answer.url} : declined(answer);
    },
    async confirm({attemptId, orderId, methodToken, amountKrw}, {signal}) {
      const body = {orderId, paymentKey: methodToken, amount: amountKrw};
      return asCapture(await call('/charges', {body, key: attemptId, signal}));
    },
    lookUp: async ({orderId}, {signal}) =>
      asCharge(await call(`/orders/${orderId}`, {signal})),
    async refund({refundId, providerRef, amountKrw}, {signal}) {
      const body = {chargeId: providerRef, amount: amountKrw};
      return asRefund(await call('/refunds', {body, key: refundId, signal}));
    },
  };
}
