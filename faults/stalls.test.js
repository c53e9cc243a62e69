// Faults that send no error: a database that goes silent, and a server that falls behind.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import net from 'node:net';
import {after, test} from 'node:test';
import {startPostgres} from '../scripts/localServices.js';
import {until} from '../server/applications/money.testkit.js';
import {openServingPool} from '../server/db/postgres.js';
import {openProductionDatabase} from '../server/production/database.js';
import {startProduction} from '../server/production/production.testkit.js';
import {verdict} from '../server/testkit/client.js';

const postgres = await startPostgres();
await (await openProductionDatabase(postgres.url)).end();

let isSilent = false;
const relay = net.createServer(near => {
  const far = net.connect(postgres.port, '127.0.0.1');
  for (const [from, to] of [
    [near, far],
    [far, near],
  ]) {
    from.on('data', bytes => isSilent || to.write(bytes));
    from.on('error', () => {}).on('close', () => to.destroy());
  }
});
await once(relay.listen(0, '127.0.0.1'), 'listening');

const pool = openServingPool({
  databaseUrl: `postgres://postgres@127.0.0.1:${relay.address().port}/postgres`,
  databaseConnections: 2,
});
const server = await startProduction({pool});
after(async () => {
  await server.close();
  await pool.end();
  relay.close();
  await postgres.remove();
});

const health = async () => (await server.visitor.send('GET', '/health')).status;

test('a silent database gets 503s, and service returns with it', async () => {
  const person = await server.guest();
  isSilent = true;
  const replies = await Promise.all([
    server.visitor.send('POST', '/auth/refresh', {
      refreshToken: person.refreshToken,
    }),
    ...['/me', '/events', '/health'].map(path => person.send('GET', path)),
  ]);
  assert.deepEqual(replies.map(verdict), Array(4).fill([503, 'unavailable']));
  isSilent = false;
  await until(async () => (await health()) === 200);
  await person.get('/me');
});

test('a server that keeps falling behind answers 503 until it has caught up', async t => {
  const block = () =>
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 700);
  const timer = setInterval(block, 1);
  t.after(() => clearInterval(timer));
  await until(async () => (await health()) === 503);
  clearInterval(timer);
  await until(async () => (await health()) === 200);
});
