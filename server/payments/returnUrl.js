import {invalidInput} from '../http/errors.js';

const APP_SCHEME = 'offlineparty:';

/** The checkout hands its token to this address, so it must lead back into our own app. */
export async function requireOwnReturnUrl({protocol, host, body}) {
  const serverUrl =
    URL.parse(`${protocol}://${host}`)?.origin ??
    invalidInput('Host', 'format', 'is not a host name');
  const url = URL.parse(body.returnUrl ?? '/app/', serverUrl);
  const isOwnPage =
    url?.protocol === `${protocol}:` &&
    url.origin === serverUrl &&
    url.pathname.startsWith('/app/');
  if (!isOwnPage && url?.protocol !== APP_SCHEME) {
    invalidInput(
      'returnUrl',
      'format',
      `must start with ${serverUrl}/app/ or ${APP_SCHEME}//`,
    );
  }
  Object.assign(body, {returnUrl: url.href, serverUrl});
}
