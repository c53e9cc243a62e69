import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import Fastify from 'fastify';
import {shape} from '../../rules/fields.js';
import {verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {addHeaders} from './headers.js';
import {networkOf} from './limits.js';
import {compileCheck} from './validation.js';

// 12 requests and 6 socket events a minute for a user, and 300 requests for an address.
const server = await startServer({
  env: {RATE_LIMIT_FACTOR: '0.01'},
  extend: app =>
    app.get('/scarce', {
      config: {access: 'public', rateLimit: {max: 200, windowMs: 60_000}},
      handler: async () => ({}),
    }),
});
after(server.close);

async function countAllowed(tries, send) {
  const replies = await Promise.all(Array.from({length: tries}, send));
  return replies.filter(({status}) => status !== 429).length;
}

test('a user is limited over all their sign-ins, and their neighbour is not', async () => {
  const person = await server.guest();
  const secondPhone = await server.guest({subject: person.subject});
  assert.equal(await countAllowed(15, () => person.send('GET', '/events')), 12);
  const refusal = await secondPhone.send('GET', '/me');
  assert.deepEqual(verdict(refusal), [429, 'rate_limited']);
  assert.equal(
    Number(refusal.headers.get('retry-after')),
    Math.ceil(refusal.body.retryAfterMs / 1000),
  );
  await (await server.guest()).get('/me');
});

test('staff calls have a larger allowance of their own', async () => {
  const host = await server.host();
  assert.equal(
    await countAllowed(65, () => host.send('GET', '/host/events')),
    60,
  );
  await host.get('/me');
});

test("the door has as large an allowance, apart from the staff's other calls", async () => {
  const host = await server.host();
  const {id: eventId} = await server.event(host);
  const scan = () => host.send('POST', '/checkins', {eventId, qr: 'no ticket'});
  assert.equal(await countAllowed(65, scan), 60);
  await host.get('/host/events');
});

test('a route can have a limit of its own', async () => {
  assert.equal(
    await countAllowed(5, () => server.visitor.send('GET', '/scarce')),
    2,
  );
  await server.visitor.get('/auth/options');
});

test('socket events are limited, counting the handshake, and an oversized one closes the socket', async () => {
  const socket = await server.connect(await server.guest());
  const replies = await Promise.all(
    Array.from({length: 7}, () => socket.emitWithAck('room:join', {})),
  );
  assert.deepEqual(
    replies.map(reply => reply.code),
    [...Array(5).fill('invalid_input'), 'rate_limited', 'rate_limited'],
  );
  socket.emit('message:send', {text: 'a'.repeat(17_000)});
  await once(socket, 'disconnect');
});

test('size and nesting have limits', async () => {
  const send = idToken =>
    server.visitor.send('POST', '/auth/google', {idToken});
  assert.deepEqual(verdict(await send('a'.repeat(256 * 1024))), [
    413,
    'too_large',
  ]);
  const nested = JSON.parse(`${'['.repeat(9)}${']'.repeat(9)}`);
  assert.equal((await send(nested)).body.rule, 'nesting');
});

test('no spelling of infinity passes as a number in a query', () => {
  for (const type of ['number', 'integer']) {
    const check = compileCheck(
      shape({n: {type, minimum: 0, maximum: 9}}),
      'querystring',
    );
    assert.deepEqual(check({n: '3'}), {n: 3});
    for (const n of ['Infinity', '-Infinity', '1e999']) {
      assert.throws(() => check({n}), {status: 400});
    }
  }
});

test('a backlog at the database answers 503 at once', async t => {
  const person = await server.guest();
  Object.defineProperty(server.ctx.pool, 'waitingCount', {
    value: 2001,
    configurable: true,
  });
  t.after(() => delete server.ctx.pool.waitingCount);
  const refusal = await person.send('GET', '/me');
  assert.deepEqual(verdict(refusal), [503, 'unavailable']);
  assert.equal(refusal.headers.get('retry-after'), '2');
});

test("pages get the content policy, with Google's button in production only", async () => {
  async function headersOf(mode, type) {
    const app = Fastify();
    addHeaders(app, {settings: {mode}, clock: server.ctx.clock});
    app.get('/', (request, reply) => reply.type(type).send('1'));
    return (await app.inject('/')).headers;
  }
  const policy = async (...args) =>
    (await headersOf(...args))['content-security-policy'];
  assert.match(
    await policy('production', 'text/html'),
    /script-src 'self' https:\/\/accounts.google.com\/gsi\/client;/,
  );
  assert.match(await policy('demo', 'text/html'), /script-src 'self';/);
  assert.equal(await policy('production', 'application/json'), undefined);
  assert.equal(
    (await headersOf('demo', 'application/json'))['cache-control'],
    'no-store',
  );
});

test('an IPv6 network counts as one address', () => {
  assert.equal(networkOf('2001:db8::1'), networkOf('2001:db8:0:0:5::9'));
  assert.notEqual(networkOf('2001:db8::1'), networkOf('2001:db8:0:1::1'));
  assert.equal(networkOf('::ffff:203.0.113.7'), '203.0.113.7');
});

test('an address that is over its limit keeps its signed-in people and the health check', async () => {
  const person = await server.guest();
  assert.ok(
    (await countAllowed(301, () => server.visitor.send('GET', '/me'))) < 301,
  );
  await person.get('/me');
  await server.visitor.get('/health');
});
