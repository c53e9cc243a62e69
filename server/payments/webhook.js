// Anyone can send a webhook, so it only says which order to look up.
import {invalidInput, notFound, refuse} from '../http/errors.js';
import {hasOrder} from './orders.js';
import {settleOrder} from './refunds.js';
import {trySettling, waitAWhile} from './unsettled.js';

async function orderIdOf({gateway, log}, {body = '', headers}) {
  try {
    return await gateway.readWebhook({body, headers});
  } catch (err) {
    log.warn({err}, 'webhook not read');
    return invalidInput('body', 'format', "is not this processor's webhook");
  }
}

export async function takeWebhook(request) {
  const {ctx} = request.server;
  if (!ctx.gateway?.readWebhook) {
    notFound('webhook');
  }
  const orderId = await orderIdOf(ctx, request);
  if (await hasOrder(ctx, orderId)) {
    const work = trySettling(ctx, orderId, () => settleOrder(ctx, {orderId}));
    if (!(await waitAWhile(ctx, work))) {
      refuse(503, 'gateway_unavailable', 'Send this again later.');
    }
  }
  return {};
}
