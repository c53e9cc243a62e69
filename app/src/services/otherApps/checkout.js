import {openAuthSessionAsync} from 'expo-web-browser';
import {Platform} from 'react-native';
import config from '../../config';
import {sheetsOutOfTheWay} from './sheets';

export const returnUrlFor = path => `${config.linkScheme}app/${path}`;

/**
 * Shows the processor's page, and resolves the method token if it comes back through this call.
 * Android delivers it as a link into the app instead, which also works after the app was killed.
 */
export async function openCheckout(checkoutUrl, returnUrl) {
  await sheetsOutOfTheWay();
  // A private session, or iOS would ask to "sign in" to the processor's site.
  const {type, url} = await openAuthSessionAsync(checkoutUrl, returnUrl, {
    preferEphemeralSession: true,
  });
  return Platform.OS === 'ios' && type === 'success'
    ? new URL(url).searchParams.get('methodToken')
    : null;
}
