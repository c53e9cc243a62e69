import {loadSecondDownload} from '../browser/appFiles';

const pageLoaded = new Promise(resolve =>
  window.addEventListener('load', resolve),
);

/** Sentry is a quarter of the app, so it comes last, and a build with no DSN leaves it out. */
export default function withSentry(call) {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN)
    pageLoaded
      .then(loadSecondDownload)
      .then(() => import('@sentry/react-native'))
      // With no way to report it, a failed download can only be let go.
      .then(call, () => {});
}
