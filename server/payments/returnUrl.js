// Processors send the guest back to a web address only, by GET or POST, with fields of
// their own. So they return to us, and we hand the token on to the app.
import {digest} from '../digest.js';
import {invalidInput} from '../http/errors.js';
import {bookFailedCheckout} from './bookCharges.js';
import {settleCheckout} from './checkouts.js';
import {trySettling, waitAWhile} from './unsettled.js';

const APP_SCHEME = 'offlineparty:';

const originOf = ({protocol, host}) =>
  URL.parse(`${protocol}://${host}`)?.origin ??
  invalidInput('Host', 'format', 'is not a host name');

/** The token is handed to this address, so it must lead into our own app. */
function ownAppUrl(origin, address, field) {
  const url = URL.parse(address, origin);
  if (!url?.href.startsWith(`${origin}/app/`) && url?.protocol !== APP_SCHEME) {
    invalidInput(
      field,
      'format',
      `must start with ${origin}/app/ or ${APP_SCHEME}//`,
    );
  }
  return url;
}

const browserKindOf = ({headers}) =>
  /Mobi|Android/.test(headers['user-agent']) ? 'mobile' : 'desktop';

/** Replaces the app's `returnUrl` with the one that the processor is given, and adds `device`. */
export async function routeReturnThroughUs(request) {
  const origin = originOf(request);
  const to = ownAppUrl(origin, request.body.returnUrl ?? '/app/', 'returnUrl');
  Object.assign(request.body, {
    returnUrl: `${origin}/payments/return?${new URLSearchParams({to})}`,
    device: to.protocol === APP_SCHEME ? 'app' : browserKindOf(request),
  });
}

/** Says whether the checkout exists and this is news, which a reloaded page is not. */
async function noteReturn({db}, id, outcome) {
  const returnDigest = digest(outcome.methodToken ?? '');
  return db
    .updateTable('checkouts')
    .set({returnDigest})
    .where('id', '=', id)
    .where('returnDigest', 'is distinct from', returnDigest)
    .returning('applicationId')
    .executeTakeFirst();
}

async function actOnReturn(ctx, id, outcome) {
  const checkout = await noteReturn(ctx, id, outcome);
  if (checkout && ctx.gateway.capturesAtCheckout) {
    // Before the app asks, or it could be refused and say that nothing was charged.
    const settle = () =>
      settleCheckout(ctx, id, {isOver: !outcome.methodToken});
    await waitAWhile(ctx, trySettling(ctx, id, settle));
  }
  if (checkout && outcome.reason) {
    await ctx.transaction(tx =>
      bookFailedCheckout(tx, checkout.applicationId, outcome.reason),
    );
  }
}

export async function returnToApp(request, reply) {
  const {query, body, server} = request;
  const url = ownAppUrl(originOf(request), query.to, 'to');
  const outcome = await server.ctx.gateway?.readReturn({...query, ...body});
  if (outcome && query.checkout) {
    await actOnReturn(server.ctx, query.checkout, outcome);
  }
  if (outcome?.methodToken) {
    url.searchParams.set('methodToken', outcome.methodToken);
  }
  return reply.redirect(url.href, 303);
}
