import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {until} from '../applications/money.testkit.js';
import {queryBuilder} from '../db/database.js';
import {migrate} from '../db/migrate.js';
import {startProduction} from '../production/production.testkit.js';
import {openTestDatabase} from '../testkit/database.js';
import {connectLive} from '../testkit/server.js';

// An address gets 30 handshakes a minute and 3 sockets waiting to sign in; the server
// gets 50 waiting, and a person one that is signed in.
const database = await openTestDatabase();
await migrate(queryBuilder(database.pool), 'demo');
const server = await startProduction({
  pool: database.pool,
  env: {RATE_LIMIT_FACTOR: '0.01', TRUST_PROXY: 'loopback'},
});
after(() => server.close().then(database.close));
const {engine} = server.app.io;
const PATH = '/socket.io/?EIO=4&transport=polling';
const {send} = server.visitor;
const connect = person => connectLive(server.url, person);

/** Opens a connection that does not sign in, as if from that address. */
async function arrive(address) {
  const {status, body} = await send('GET', PATH, undefined, {
    'x-forwarded-for': address,
  });
  return status === 200 ? JSON.parse(body.slice(1)).sid : null;
}
async function arriveInTurn(addresses) {
  const ids = [];
  for (const address of addresses) {
    ids.push(await arrive(address));
  }
  return ids;
}
const isOpen = id => id in engine.clients;

test('an address has a limit on handshakes, and only its newest few may wait', async () => {
  const neighbour = await arrive('203.0.113.2');
  const ids = await arriveInTurn(Array(31).fill('203.0.113.1'));
  assert.equal(ids.indexOf(null), 30);
  assert.deepEqual(ids.filter(isOpen), ids.slice(27, 30));
  assert.ok(isOpen(neighbour));
});

test('a crowd that never signs in is bounded, and keeps nobody out', async () => {
  const earlier = await connect(await server.guest());
  const crowd = Array.from({length: 60}, (_, n) => `198.51.100.${n}`);
  const ids = await arriveInTurn(crowd);
  assert.deepEqual(ids.filter(isOpen), ids.slice(10));
  const later = await connect(await server.guest());
  for (const socket of [earlier, later]) {
    assert.equal(
      (await socket.emitWithAck('room:join', {})).code,
      'invalid_input',
    );
  }
});

test('a connection gets five tries at signing in', async () => {
  const id = await arrive('203.0.113.3');
  const tryToken = () =>
    fetch(`${server.url}${PATH}&sid=${id}`, {
      method: 'POST',
      body: '40{"token":"wrong"}',
    }).then(reply => reply.text());
  for (let tries = 0; tries < 5; tries++) {
    await tryToken();
  }
  assert.ok(isOpen(id));
  await tryToken();
  assert.ok(!isOpen(id));
});

test("a person's sockets are bounded, and one that signs out again is closed", async () => {
  const person = await server.guest();
  const socket = await connect(person);
  await assert.rejects(connect(person), /rate_limited/);
  const {id} = socket.io.engine;
  // Socket.IO's goodbye, from a client that then keeps the connection.
  socket.io.engine.write('1');
  await once(socket, 'disconnect');
  await until(() => !isOpen(id));
  await connect(person);
});
