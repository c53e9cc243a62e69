import {once} from 'node:events';
import {io} from 'socket.io-client';
import {buildDemoApp} from '../demo/demoApp.js';
import {readSettings} from '../settings.js';
import {demoClient} from './client.js';
import {openTestDatabase} from './database.js';

/** Monday 1 March 2027, noon in Korea. Test servers start frozen here. */
export const TEST_START = '2027-03-01T03:00:00.000Z';

/** A person's live connection. Wait for an event with `once(socket, name)`. */
export async function connectLive(url, {accessToken}) {
  const socket = io(url, {
    auth: {token: accessToken},
    transports: ['websocket'],
    reconnection: false,
  });
  await Promise.race([
    once(socket, 'connect'),
    once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
  ]);
  return socket;
}

/**
 * The real server on a free loopback port, with the calls of `demoClient`.
 * Pass another server's `pool`, or a second pool on its `databaseUrl`, to share its data.
 * Sweeps run only when the clock is set. `logs` holds every line logged.
 */
export async function startServer({
  pool,
  env,
  extend,
  frozenAt = TEST_START,
  port = 0,
} = {}) {
  const database = pool ? {pool} : await openTestDatabase();
  const logs = [];
  const write = line => {
    logs.push(line);
    if (JSON.parse(line).level >= 50 && process.env.TEST_LOG) {
      console.error(line);
    }
  };
  const app = await buildDemoApp({
    pool: database.pool,
    settings: readSettings({RATE_LIMIT_FACTOR: '1000', ...env}),
    logger: {level: 'info', stream: {write}},
    extend,
  });
  if (frozenAt) {
    await app.ctx.clock.set(new Date(frozenAt), true);
  }
  const url = await app.listen({host: '127.0.0.1', port});
  const sockets = [];

  return {
    ...demoClient(url),
    app,
    ctx: app.ctx,
    db: app.ctx.db,
    databaseUrl: database.url,
    logs,
    async connect(person) {
      const socket = await connectLive(url, person);
      sockets.push(socket);
      return socket;
    },
    async close() {
      sockets.forEach(socket => socket.close());
      await app.close();
      await database.close?.();
    },
  };
}
