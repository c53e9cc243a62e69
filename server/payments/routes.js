import {PAYMENT_METHODS} from '../../rules/application.js';
import {id, oneOf, shape, string, text, won} from '../../rules/fields.js';
import decisionRoutes from '../applications/decisionRoutes.js';
import {idParams, pageQuery, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {settleOpenCharges} from './charges.js';
import {loadPayment, paymentSchema, paymentsPage} from './history.js';
import {refundAsHost} from './hostRefund.js';
import {
  beginPayment,
  finishPayment,
  openCheckout,
  prepareCheckout,
} from './pay.js';
import {settleOwedRefunds, writeAndRefund} from './refunds.js';
import {returnToApp, routeReturnThroughUs} from './returnUrl.js';

const response = {200: paymentSchema};

export default function paymentRoutes(app, ctx) {
  app.post('/payments/checkout', {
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
    handler: write(prepareCheckout, {finish: openCheckout}),
  });

  app.get('/payments/return', {
    config: {access: 'public'},
    schema: {
      summary: "Where the processor's checkout ends. Redirects into the app",
      // The processor adds parameters of its own, one of which is the token.
      querystring: {...shape({to: string}), additionalProperties: true},
    },
    handler: returnToApp,
  });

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
    ctx.sweeps.add(settleOpenCharges, settleOwedRefunds);
  }
}
