// The two files by which a phone learns that this server's links belong to the installed app.
import {notFound} from '../http/errors.js';

const config = {access: 'public'};

// Not all of /app: a checkout begun in the browser must return to the browser.
export const APP_LINK_PREFIXES = [
  '/e/',
  '/b/',
  '/app/events/',
  '/app/businesses/',
];

export default function installedAppRoutes(app, {settings}) {
  const {iosAppIds, androidAppId, androidCertFingerprints} = settings;

  app.get('/.well-known/apple-app-site-association', {config}, async () =>
    iosAppIds
      ? {
          applinks: {
            details: [
              {
                appIDs: iosAppIds,
                components: APP_LINK_PREFIXES.map(prefix => ({
                  '/': `${prefix}*`,
                })),
              },
            ],
          },
        }
      : notFound('iOS app'),
  );

  app.get('/.well-known/assetlinks.json', {config}, async () =>
    androidCertFingerprints
      ? [
          {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
              namespace: 'android_app',
              package_name: androidAppId,
              sha256_cert_fingerprints: androidCertFingerprints,
            },
          },
        ]
      : notFound('Android app'),
  );
}
