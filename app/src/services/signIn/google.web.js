let loading = null;

function loadGoogle() {
  loading ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = 'https://accounts.google.com/gsi/client';
    script.onload = () => resolve(window.google.accounts.id);
    script.onerror = () => {
      loading = null;
      script.remove();
      reject(new Error("Google's sign-in script did not load"));
    };
    document.head.append(script);
  });
  return loading;
}

/** In a browser only Google's own button can hand over an ID token. */
export async function drawGoogleButton(element, {clientId, locale, onIdToken}) {
  const google = await loadGoogle();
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
