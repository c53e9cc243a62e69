// Processors send the guest back to a web address only, with the token under a name of
// their own. So they return to us, and we hand the token on to the app.
import {invalidInput} from '../http/errors.js';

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

/** Replaces the app's `returnUrl` with the one that the processor is given. */
export async function routeReturnThroughUs(request) {
  const origin = originOf(request);
  const to = ownAppUrl(origin, request.body.returnUrl ?? '/app/', 'returnUrl');
  request.body.returnUrl = `${origin}/payments/return?${new URLSearchParams({to})}`;
}

export async function returnToApp(request, reply) {
  const {query, server} = request;
  const url = ownAppUrl(originOf(request), query.to, 'to');
  const token = query[server.ctx.gateway?.tokenParameter];
  if (typeof token === 'string') {
    url.searchParams.set('methodToken', token);
  }
  return reply.redirect(url.href, 303);
}
