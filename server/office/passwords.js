import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

export const MIN_PASSWORD_CHARS = 12;
export const MAX_PASSWORD_CHARS = 200;

// One of OWASP's settings for scrypt. Each hash records its own, so these can be raised.
const COST = [2 ** 15, 8, 3];
const KEY_BYTES = 32;

// A pasted password often brings a space, and keyboards compose Hangul differently.
const derive = (password, salt, [N, r, p]) =>
  promisify(scrypt)(password.normalize('NFKC').trim(), salt, KEY_BYTES, {
    N,
    r,
    p,
    maxmem: 256 * N * r,
  });

const format = (salt, key) =>
  ['scrypt', ...COST, salt, key.toString('hex')].join('$');

export const newPassword = () => randomBytes(15).toString('base64url');

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('hex');
  return format(salt, await derive(password, salt, COST));
}

/** Takes as long to check as a real hash, so that timing does not tell which names exist. */
export const NOBODYS_HASH = format('salt', randomBytes(KEY_BYTES));

export async function matchesHash(password, hash) {
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, salt, [N, r, p].map(Number));
  return timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
