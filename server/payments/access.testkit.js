import {
  ANYONE,
  everyoneGets,
  OWN_STAFF,
  OWNER_ONLY,
  SIGNED_IN,
} from '../testkit/access.js';

export default async ({server, event, ticket}) => {
  const payer = await server.guest();
  const {id: applicationId} = await payer.post('/applications', {
    eventId: event.id,
    conditionsAccepted: true,
  });
  const checkout = {applicationId, method: 'card'};
  const {checkoutUrl} = await payer.post('/payments/checkout', checkout);
  const payment = `/payments/${ticket.payment.id}`;
  return {
    'POST /payments/checkout': {body: checkout, expect: OWNER_ONLY},
    'POST /payments': {
      body: {applicationId, methodToken: 'sandbox-ok'},
      expect: OWNER_ONLY,
    },
    'GET /payments/return': {
      path: '/payments/return?to=/app/',
      expect: everyoneGets(303),
    },
    'POST /payments/return': {
      path: '/payments/return?to=/app/',
      expect: everyoneGets(303),
    },
    'GET /payments/checkout/:id': {
      path: `/payments/checkout/${applicationId}`,
      expect: everyoneGets(303),
    },
    // The sandbox sends none.
    'POST /payments/webhook': {expect: everyoneGets(404)},
    'GET /payments': {expect: SIGNED_IN},
    'GET /payments/:id': {path: payment, expect: OWNER_ONLY},
    'POST /payments/:id/refund': {
      path: `${payment}/refund`,
      body: {amountKrw: 1},
      expect: OWN_STAFF,
    },
    'GET /demo/checkout/:id': {
      path: new URL(checkoutUrl).pathname,
      expect: ANYONE,
    },
    'GET /demo/gateway/:id': {
      path: `/demo/gateway/${ticket.id}`,
      expect: ANYONE,
    },
  };
};
