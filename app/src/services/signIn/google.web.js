import loadScript from '../browser/loadScript';

/** In a browser only Google's own button can hand over an ID token. */
export async function drawGoogleButton(element, {clientId, locale, onIdToken}) {
  await loadScript('https://accounts.google.com/gsi/client');
  const google = window.google.accounts.id;
  google.initialize({
    client_id: clientId,
    callback: ({credential}) => onIdToken(credential),
  });
  google.renderButton(element, {
    theme: 'outline',
    size: 'large',
    shape: 'pill',
    text: 'continue_with',
    width: 272,
    locale,
  });
}
