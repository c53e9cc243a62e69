// Limits count in real time, whatever the product's clock says.
import ipaddr from 'ipaddr.js';
import {RateLimiterMemory, RateLimiterRedis} from 'rate-limiter-flexible';
import {MINUTE_MS} from '../../rules/koreaTime.js';
import {refuse} from './errors.js';

const perMinute = max => ({max, windowMs: MINUTE_MS});

export const RATE_LIMITS = {
  user: perMinute(1200),
  // Several door phones may share one account.
  staff: perMinute(6000),
  // A venue or a carrier puts hundreds of people, each loading photos, behind one address.
  address: perMinute(30_000),
  socket: perMinute(600),
  // By address, since nobody has signed in yet.
  handshake: perMinute(3000),
};

const MAX_WAITING_QUERIES = 2000;

/** One subscriber holds a whole IPv6 /64, so it counts as one address. */
export function networkOf(address = '') {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const ip = ipaddr.process(address);
  return ip.kind() === 'ipv6' ? ip.parts.slice(0, 4).join(':') : ip.toString();
}

function refuseOverLimit({msBeforeNext}) {
  refuse(
    429,
    'rate_limited',
    `Too many requests. Try again in ${Math.ceil(msBeforeNext / 1000)} s.`,
    {retryAfterMs: msBeforeNext},
  );
}

/** Gives `limiter(name, {max, windowMs})`, which gives `count(key)`, which throws the 429. */
export const createLimiters =
  ({rateLimitFactor}, redis) =>
  (name, {max, windowMs}) => {
    const options = {
      keyPrefix: `limit:${name}`,
      points: Math.ceil(max * rateLimitFactor),
      duration: windowMs / 1000,
    };
    const own = new RateLimiterMemory(options);
    const counter = redis
      ? new RateLimiterRedis({
          ...options,
          storeClient: redis.commands,
          rejectIfRedisNotReady: true,
          // While Redis is away, each server counts by itself.
          insuranceLimiter: own,
        })
      : own;
    return key => counter.consume(key).catch(refuseOverLimit);
  };

export const refuseBusy = () =>
  refuse(503, 'unavailable', 'The server is busy. Try again.');

/** Turns work away at once while the database is too far behind to reach it in time. */
export function requireHeadroom({pool}) {
  if (pool.waitingCount > MAX_WAITING_QUERIES) {
    refuseBusy();
  }
}

/**
 * Gives `admit(request, config)`, which counts by user when signed in and otherwise by
 * address. A route's `config.rateLimit` is `{max, windowMs}` for a counter of its own,
 * or false for none.
 */
export function limitRequests(ctx, limiter) {
  const [user, staff, address] = ['user', 'staff', 'address'].map(name =>
    limiter(name, RATE_LIMITS[name]),
  );
  const ownCounters = new Map();

  function counterFor({userId}, {rateLimit, access, method, url}) {
    if (!rateLimit) {
      return userId ? (access === 'staff' ? staff : user) : address;
    }
    const name = `${method} ${url}`;
    if (!ownCounters.has(name)) {
      ownCounters.set(name, limiter(name, rateLimit));
    }
    return ownCounters.get(name);
  }

  return (request, config) => {
    if (!config.doorStaff) {
      requireHeadroom(ctx);
    }
    return (
      config.rateLimit !== false &&
      counterFor(request, config)(request.userId ?? networkOf(request.ip))
    );
  };
}
