// Each setting is `key: [NAME, kind, default]`. A kind is what its text `must` be, and a
// `read` that gives the value, or undefined for text that is not of the kind.
import {isIP} from 'node:net';
import path from 'node:path';
import {StartupError} from './startupError.js';

const MIN_SECRET_CHARS = 32;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const REQUIRED = Symbol('required');

const kind = (must, isValid, toValue = text => text) => ({
  must,
  read: text => (isValid(text) ? toValue(text) : undefined),
});
const words = text => text.split(/[\s,]+/).filter(Boolean);
const wholeNumber = (min, max) =>
  kind(
    `a whole number from ${min} to ${max}`,
    text => /^\d+$/.test(text) && text >= min && text <= max,
    Number,
  );
const address = (example, schemes) =>
  kind(
    `an address like ${example}`,
    // A Unix socket's address has a user and no host, which URL refuses.
    text => schemes.test(text) && URL.canParse(text.replace('@/', '@host/')),
  );

function isProxy(word) {
  const [, ip, bits] = /^([^/]*)(?:\/([1-9]\d*))?$/.exec(word) ?? [];
  const maxBits = {4: 32, 6: 128}[isIP(ip ?? '')];
  return PROXY_RANGES.includes(word) || Number(bits ?? 1) <= maxBits;
}

const file = kind('a path', Boolean, text => path.resolve(text));
const anyText = kind('text', Boolean);
const port = wholeNumber(0, 65535);
const host = kind(
  'an IP address or a host name, without a port',
  text => isIP(text) || /^[\w.-]+$/.test(text),
);
const postgresUrl = address(
  'postgres://user:password@host/database',
  /^postgres(ql)?:\/\//,
);
const redisUrl = address('redis://host:6379', /^rediss?:\/\//);
const httpUrl = address('https://key@host/1', /^https?:\/\//);
const origin = kind(
  'an address with no path, like https://party.example',
  text => /^https?:\/\/[^/?#@]+\/?$/i.test(text) && URL.canParse(text),
  text => new URL(text).origin,
);
const factor = kind(
  'a number above 0',
  text => text > 0 && Number.isFinite(Number(text)),
  Number,
);
const secret = kind(
  `at least ${MIN_SECRET_CHARS} random characters, as from: openssl rand -hex 32`,
  text => text.length >= MIN_SECRET_CHARS,
);
const clientIds = kind(
  "Google's OAuth client ids with commas between, the web client's first",
  text => words(text).length > 0,
  words,
);
const proxies = kind(
  `your proxies' IP addresses or ranges with commas between, or one of ${PROXY_RANGES.join(', ')}`,
  text => words(text).every(isProxy),
  words,
);
const listOf = (must, pattern, tidy = word => word) =>
  kind(
    `${must}, with commas between several`,
    text =>
      words(text).length > 0 && words(text).every(word => pattern.test(word)),
    text => words(text).map(tidy),
  );
const iosAppIds = listOf(
  "the team's id and the bundle id, like ABCDE12345.kr.offlineparty.app",
  /^[A-Z\d]{10}(\.[\w-]+)+$/,
);
const androidAppId = kind('an application id like kr.offlineparty.app', text =>
  /^[a-z]\w*(\.[a-z]\w*)+$/i.test(text),
);
const fingerprints = listOf(
  "the SHA-256 fingerprint of the app's signing certificate",
  /^([\da-f]{2}:?){32}$/i,
  word => word.toUpperCase().match(/\w\w/g).join(':'),
);
const logLevel = kind(
  `one of ${LOG_LEVELS.join(', ')}`,
  text => LOG_LEVELS.includes(text.toLowerCase()),
  text => text.toLowerCase(),
);

const COMMON = {
  port: ['PORT', port, 3000],
  publicUrl: ['PUBLIC_URL', origin],
  databaseUrl: ['DATABASE_URL', postgresUrl],
  databaseConnections: ['DATABASE_CONNECTIONS', wholeNumber(2, 1000), 10],
  redisUrl: ['REDIS_URL', redisUrl],
  rateLimitFactor: ['RATE_LIMIT_FACTOR', factor, 1],
  sentryDsn: ['EXPO_PUBLIC_SENTRY_DSN', httpUrl],
  webDir: ['WEB_DIR', file],
  iosAppIds: ['IOS_APP_IDS', iosAppIds],
  androidAppId: ['ANDROID_APP_ID', androidAppId, 'kr.offlineparty.app'],
  androidCertFingerprints: ['ANDROID_CERT_FINGERPRINTS', fingerprints],
  operatorName: ['OPERATOR_NAME', anyText],
  operatorRepresentative: ['OPERATOR_REPRESENTATIVE', anyText],
  operatorRegistrationNumber: ['OPERATOR_REGISTRATION_NUMBER', anyText],
  operatorMailOrderNumber: ['OPERATOR_MAIL_ORDER_NUMBER', anyText],
  operatorEmail: ['OPERATOR_EMAIL', anyText],
  operatorPhone: ['OPERATOR_PHONE', anyText],
  operatorAddress: ['OPERATOR_ADDRESS', anyText],
};

const DEMO = {
  ...COMMON,
  dataDir: ['DATA_DIR', file, path.resolve('.data')],
};

const PRODUCTION = {
  ...COMMON,
  databaseUrl: ['DATABASE_URL', postgresUrl, REQUIRED],
  tokenSecret: ['TOKEN_SECRET', secret, REQUIRED],
  googleClientIds: ['GOOGLE_CLIENT_IDS', clientIds, REQUIRED],
  host: ['HOST', host, '127.0.0.1'],
  trustProxy: ['TRUST_PROXY', proxies, false],
  gatewayModule: ['GATEWAY_MODULE', file],
  metricsPort: ['METRICS_PORT', port],
  metricsHost: ['METRICS_HOST', host, '127.0.0.1'],
  logLevel: ['LOG_LEVEL', logLevel, 'info'],
};

/** Names every problem at once, and never repeats a value, which may be a secret. */
function readTable(table, env) {
  const settings = {};
  const problems = [];
  for (const [key, [name, {must, read}, fallback]] of Object.entries(table)) {
    const text = env[name]?.trim();
    settings[key] = text ? read(text) : fallback;
    if (settings[key] === REQUIRED) {
      problems.push(`${name} is not set. It must be ${must}`);
    } else if (text && settings[key] === undefined) {
      problems.push(`${name} must be ${must}`);
    }
  }
  if (problems.length > 0) {
    throw new StartupError(problems.join('\n'));
  }
  return settings;
}

/** The demo's settings. */
export const readSettings = env => readTable(DEMO, env);

export const readProductionSettings = env => readTable(PRODUCTION, env);
