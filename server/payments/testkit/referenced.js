// In KakaoPay's style: a page for each kind of device, every call by the checkout's own
// reference, no list and no idempotency key. It pays each refund that it is sent.
import {randomUUID} from 'node:crypto';
import {
  asCapture,
  asCharge,
  asRefund,
  CARD_FAILURES,
  clientOf,
  declined,
  reject,
  requireLeast,
  withQuery,
} from './processor.js';

export function serve(site, {books, api}) {
  const checkouts = new Map();

  site.post('/ready', async ({body, host}) => {
    requireLeast(body.amount);
    const tid = randomUUID();
    checkouts.set(tid, body);
    const pageFor = device => `http://${host}/pay/${tid}?on=${device}`;
    return {
      tid,
      app: pageFor('app'),
      mobile: pageFor('mobile'),
      desktop: pageFor('desktop'),
    };
  });
  site.get('/pay/:tid', ({params, query: {card}}, reply) => {
    const checkout = checkouts.get(params.tid);
    Object.assign(checkout, {card, token: randomUUID()});
    return reply.redirect(
      withQuery(checkout.returnUrl, {token: checkout.token}),
    );
  });

  function approve({body: {tid, token}}) {
    const checkout = checkouts.get(tid);
    const code =
      checkout?.token === token ? CARD_FAILURES[checkout.card] : 'BAD_TOKEN';
    return code
      ? reject(code)
      : books.charge(checkout.orderId, checkout.amount, tid);
  }
  function find({params: {tid}}) {
    const charge = books.find(checkouts.get(tid)?.orderId);
    return charge.id === tid ? charge : reject('NOT_FOUND', 404);
  }
  site.post('/approve', api('confirm', approve));
  site.get('/order/:tid', api('lookUp', find));
  site.post(
    '/cancel',
    api('refund', ({body}) => books.refund(body.tid, body.amount)),
  );
}

export default function createModule({PAY_URL}) {
  const {call} = clientOf(PAY_URL);
  return {
    tokenParameter: 'token',
    async openCheckout({orderId, amountKrw, returnUrl, device}, {signal}) {
      const body = {orderId, amount: amountKrw, returnUrl};
      const answer = await call('/ready', {body, signal});
      return answer.tid
        ? {checkoutUrl: answer[device], checkoutRef: answer.tid}
        : declined(answer);
    },
    async confirm({checkoutRef, methodToken}, {signal}) {
      const body = {tid: checkoutRef, token: methodToken};
      return asCapture(await call('/approve', {body, signal}));
    },
    lookUp: async ({checkoutRef}, {signal}) =>
      checkoutRef && asCharge(await call(`/order/${checkoutRef}`, {signal})),
    async refund({providerRef, amountKrw}, {signal}) {
      const body = {tid: providerRef, amount: amountKrw};
      return asRefund(await call('/cancel', {body, signal}));
    },
  };
}
