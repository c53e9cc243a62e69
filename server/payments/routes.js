import formbody from '@fastify/formbody';
import {PAYMENT_METHODS} from '../../rules/application.js';
import {id, oneOf, shape, string, text, won} from '../../rules/fields.js';
import {HOUR_MS, MINUTE_MS} from '../../rules/koreaTime.js';
import decisionRoutes from '../applications/decisionRoutes.js';
import {idParams, pageQuery, pageSchema} from '../http/paging.js';
import {read, repeatableWrite, write} from '../http/route.js';
import {OPEN_CHARGES} from './charges.js';
import {OPEN_CHECKOUTS, tidyCheckouts} from './checkouts.js';
import {loadPayment, paymentSchema, paymentsPage} from './history.js';
import {refundAsHost} from './hostRefund.js';
import {beginPayment, checkOut, finishPayment} from './pay.js';
import {OWED_REFUNDS, writeAndRefund} from './refunds.js';
import {returnToApp, routeReturnThroughUs} from './returnUrl.js';
import {showStartPage} from './startPage.js';
import {finishWorkInHand, sweepUnsettled} from './unsettled.js';
import {takeWebhook} from './webhook.js';

const response = {200: paymentSchema};

// Each one is stored and looked up for a day.
const CHECKOUT_LIMIT = {max: 60, windowMs: HOUR_MS};
const WEBHOOK_LIMIT = {max: 6000, windowMs: MINUTE_MS};

async function returnRoute(app) {
  app.removeContentTypeParser('text/plain');
  await app.register(formbody);
  app.route({
    method: ['GET', 'POST'],
    url: '/payments/return',
    config: {access: 'public'},
    schema: {
      summary: "Where the processor's checkout ends. Redirects into the app",
      // The processor adds parameters of its own, one of which is the token.
      querystring: {
        ...shape({to: string}, {checkout: id}),
        additionalProperties: true,
      },
    },
    handler: returnToApp,
  });
}

async function webhookRoute(app) {
  // A signature covers the body as it was sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'string'}, async (_, body) => body);
  app.post('/payments/webhook', {
    config: {access: 'public', rateLimit: WEBHOOK_LIMIT},
    schema: {summary: "The processor's hint that an order has changed"},
    handler: takeWebhook,
  });
}

export default function paymentRoutes(app, ctx) {
  app.post('/payments/checkout', {
    config: {rateLimit: CHECKOUT_LIMIT},
    schema: {
      summary: "Open the processor's checkout page for an application",
      body: shape(
        {applicationId: id, method: oneOf(PAYMENT_METHODS)},
        {
          returnUrl: text(1, 500),
          language: {...oneOf(['ko', 'en']), default: 'ko'},
        },
      ),
      response: {200: shape({checkoutUrl: string})},
    },
    preHandler: routeReturnThroughUs,
    handler: repeatableWrite(checkOut),
  });

  app.get('/payments/checkout/:id', {
    config: {access: 'public'},
    schema: {
      summary: "The page that starts a processor's script",
      params: idParams,
    },
    handler: showStartPage,
  });

  app.register(returnRoute);
  app.register(webhookRoute);

  app.post('/payments', {
    schema: {
      summary: "Pay an application's fee with the token from the checkout",
      body: shape({applicationId: id, methodToken: text(1, 2000)}),
      response,
    },
    handler: write(beginPayment, {finish: finishPayment}),
  });

  app.get('/payments', {
    schema: {
      summary: 'My payments and their refunds',
      querystring: pageQuery,
      response: {200: pageSchema(paymentSchema)},
    },
    handler: read((_, {viewer, query}) =>
      paymentsPage(ctx, viewer.id, query.cursor),
    ),
  });

  app.get('/payments/:id', {
    schema: {summary: 'A receipt', params: idParams, response},
    handler: read((_, {viewer, params}) => loadPayment(ctx, viewer, params.id)),
  });

  app.post('/payments/:id/refund', {
    config: {access: 'staff'},
    schema: {
      summary: 'Refund a part of a payment, or all that remains',
      params: idParams,
      body: shape(
        {amountKrw: {...won, minimum: 1}},
        {expectedRefundableKrw: won},
      ),
      response,
    },
    handler: writeAndRefund(refundAsHost, (_, decided, {viewer, params}) =>
      loadPayment(ctx, viewer, params.id),
    ),
  });

  decisionRoutes(app, writeAndRefund);

  if (ctx.gateway) {
    const queues = [OPEN_CHECKOUTS, OPEN_CHARGES, OWED_REFUNDS];
    ctx.sweeps.add(tidyCheckouts, ...queues.map(sweepUnsettled));
    app.addHook('onClose', finishWorkInHand);
  }
}
