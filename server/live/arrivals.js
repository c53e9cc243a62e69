// Limits on connections that have not signed in yet, and so are known by address only.
import proxyAddr from '@fastify/proxy-addr';
import {networkOf, RATE_LIMITS} from '../http/limits.js';

const MAX_WAITING = 5000;
const MAX_WAITING_PER_ADDRESS = 300;
const MAX_PACKETS = 5;

/** Without waiting for the client to collect what was sent to it. */
const drop = connection => connection.close(true);

/** Gives `stopWaiting(connection)`, to be called once it has signed in. */
export function limitArrivals({engine}, settings, limiter) {
  const countHandshake = limiter('handshake', RATE_LIMITS.handshake);
  const isProxy = proxyAddr.compile(settings.trustProxy || []);
  const addressOf = request => networkOf(proxyAddr(request, isProxy));
  const waiting = new Map();
  const waitingByAddress = new Map();

  function stopWaiting(connection) {
    const address = waiting.get(connection);
    if (waiting.delete(connection)) {
      const neighbours = waitingByAddress.get(address);
      neighbours.delete(connection);
      if (neighbours.size === 0) {
        waitingByAddress.delete(address);
      }
    }
  }

  // The oldest goes, not the newest: an app signs in at once, so idlers cannot keep it out.
  function makeRoom(connections, max) {
    if (connections.size > Math.ceil(max * settings.rateLimitFactor)) {
      const [oldest] = connections.keys();
      stopWaiting(oldest);
      drop(oldest);
    }
  }

  engine.opts.allowRequest = (request, answer) =>
    countHandshake(addressOf(request)).then(
      () => answer(null, true),
      refusal => answer(refusal.message, false),
    );

  engine.on('connection', connection => {
    const address = addressOf(connection.request);
    const neighbours = waitingByAddress.get(address) ?? new Set();
    waitingByAddress.set(address, neighbours.add(connection));
    waiting.set(connection, address);
    makeRoom(neighbours, MAX_WAITING_PER_ADDRESS);
    makeRoom(waiting, MAX_WAITING);

    let packetCount = 0;
    connection.on('data', () => {
      if (waiting.has(connection) && ++packetCount > MAX_PACKETS) {
        drop(connection);
      }
    });
    connection.once('close', () => stopWaiting(connection));
  });

  return stopWaiting;
}
