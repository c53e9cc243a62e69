import config from '../../config';
import withSentry from './sentry';

const QUERY_KEYS = ['query_string', 'http.query', 'http.fragment'];

/** Query strings hold coordinates and search terms, so none may leave in a report. */
export function withoutQueries(value) {
  if (typeof value === 'string') return value.replace(/\?[\w%.[\]-]+=\S*/g, '');
  if (Array.isArray(value)) return value.map(withoutQueries);
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([key]) => !QUERY_KEYS.includes(key))
      .map(([key, inner]) => [
        key,
        key === 'sdkProcessingMetadata' ? inner : withoutQueries(inner),
      ]),
  );
}

export function startCrashReports() {
  if (!config.sentryDsn) return;
  withSentry(Sentry =>
    Sentry.init({
      dsn: config.sentryDsn,
      sendDefaultPii: false,
      // iOS records these natively, out of reach of beforeBreadcrumb.
      enableNetworkBreadcrumbs: false,
      beforeBreadcrumb: withoutQueries,
      beforeSend: withoutQueries,
    }),
  );
}

export function identifyForCrashes(userId) {
  withSentry(Sentry => {
    Sentry.setUser(userId ? {id: userId} : null);
    if (!userId) Sentry.getIsolationScope().clearBreadcrumbs();
  });
}

export const reportCrash = error =>
  withSentry(Sentry => Sentry.captureException(error));
