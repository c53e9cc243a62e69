// In PortOne's style: the browser starts it from a script and names the amount, the money moves
// on its page, webhooks name an order, and idempotency keys expire.
import {
  asCapture,
  asCharge,
  asRefund,
  CARD_FAILURES,
  clientOf,
  reasonFor,
  withQuery,
} from './processor.js';

export function serve(site, {books, api, keyed}) {
  site.get('/sdk.js', ({host}, reply) =>
    reply.type('text/javascript').send(
      `window.StandInPay = {open(order) {
        location.assign('http://${host}/pay?' + new URLSearchParams(order));
      }};`,
    ),
  );
  site.get('/pay', ({query: {orderId, amount, returnUrl, card}}, reply) => {
    const code = CARD_FAILURES[card];
    if (!code) {
      books.charge(orderId, Number(amount));
    }
    return reply.redirect(withQuery(returnUrl, {orderId, ...(code && {code})}));
  });

  const refund = ({body}) =>
    books.refund(books.find(body.orderId).id, body.amount);
  site.get(
    '/payments/:id',
    api('lookUp', ({params}) => books.find(params.id)),
  );
  site.post('/cancel', api('refund', keyed(refund)));
  site.get('/list/:after', async ({params}) => books.page(params.after));
}

export default function createModule({PAY_URL}) {
  const {call, listOrders} = clientOf(PAY_URL);
  const find = ({orderId}, {signal}) => call(`/payments/${orderId}`, {signal});
  return {
    listOrders,
    capturesAtCheckout: true,
    page: {
      scriptUrl: `${PAY_URL}/sdk.js`,
      start: 'order => StandInPay.open(order)',
    },
    openCheckout: ({orderId, orderName, amountKrw, returnUrl}) => ({
      pageData: {orderId, orderName, amount: amountKrw, returnUrl},
    }),
    readReturn: ({orderId, code}) => ({
      methodToken: orderId,
      reason: reasonFor(code),
    }),
    readWebhook: ({body}) => JSON.parse(body).data.orderId,
    confirm: (...request) => find(...request).then(asCapture),
    lookUp: (...request) => find(...request).then(asCharge),
    async refund({refundId, orderId, amountKrw}, {signal}) {
      const body = {orderId, amount: amountKrw};
      return asRefund(await call('/cancel', {body, key: refundId, signal}));
    },
  };
}
