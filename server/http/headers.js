const GOOGLE_SIGN_IN = 'https://accounts.google.com/gsi';

function contentPolicy({mode, sentryDsn}) {
  const google = path => mode === 'production' && `${GOOGLE_SIGN_IN}/${path}`;
  const sentry = sentryDsn && new URL(sentryDsn).origin;
  return [
    ['default-src', "'self'"],
    ['script-src', "'self'", google('client')],
    // React Native for Web writes its styles into the page.
    ['style-src', "'self'", "'unsafe-inline'", google('style')],
    ['img-src', "'self'", 'blob:', 'data:'],
    ['connect-src', "'self'", 'blob:', 'data:', google(''), sentry],
    ['frame-src', google('') || "'none'"],
    ['object-src', "'none'"],
    ['base-uri', "'none'"],
    ['form-action', "'self'"],
    ['frame-ancestors', "'none'"],
  ]
    .map(directive => directive.filter(Boolean).join(' '))
    .join('; ');
}

export function addHeaders(app, {settings, clock}) {
  const everyReply = {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...(settings.mode === 'production' && {
      'strict-transport-security': 'max-age=31536000',
    }),
  };
  const everyPage = {
    'content-security-policy': contentPolicy(settings),
    // Google's button needs its popup and our origin. A path could hold a method token.
    'cross-origin-opener-policy': 'same-origin-allow-popups',
    'referrer-policy': 'strict-origin',
    'permissions-policy': 'camera=(self), geolocation=(self), microphone=()',
  };
  app.addHook('onRequest', (request, reply, done) => {
    // Phones show deadlines by this clock, because their own can be wrong.
    reply.headers(everyReply).header('x-server-time', clock.now().getTime());
    done();
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    if (reply.getHeader('content-type')?.startsWith('text/html')) {
      for (const [name, value] of Object.entries(everyPage)) {
        reply.header(name, reply.getHeader(name) ?? value);
      }
    }
    done();
  });
}
