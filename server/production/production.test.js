import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {
  sendApplication,
  sendPayment,
  until,
} from '../applications/money.testkit.js';
import {queryBuilder} from '../db/database.js';
import {migrate} from '../db/migrate.js';
import {readProductionSettings} from '../settings.js';
import {caller, eventBody, hoursAfter, verdict} from '../testkit/client.js';
import {openTestDatabase} from '../testkit/database.js';
import {startServer} from '../testkit/server.js';
import {serveMetrics} from './metrics.js';
import {
  CLIENT_ID,
  productionEnv,
  startProduction,
} from './production.testkit.js';

const {pool, close} = await openTestDatabase();
await migrate(queryBuilder(pool), 'demo');
const failingProcessor = {
  confirm: async ({methodToken}) => {
    throw Object.assign(new Error(`no such key ${methodToken}`), {
      config: {methodToken},
    });
  },
};
const [demo, plain, paying] = [
  await startServer(),
  await startProduction({pool}),
  await startProduction({
    pool,
    processor: failingProcessor,
    env: {TRUST_PROXY: 'loopback', METRICS_PORT: '0'},
  }),
];
const metricsUrl = await serveMetrics(paying.app, paying.app.ctx.settings);
after(async () => {
  await Promise.all([demo, plain, paying].map(server => server.close()));
  await close();
});

const inHours = (hours, changes) =>
  eventBody({startsAt: hoursAfter(new Date(), hours), ...changes});

function problemsWith(env) {
  try {
    readProductionSettings(env);
    return [];
  } catch ({message}) {
    assert.doesNotMatch(message, /hunter2/);
    return message
      .split('\n')
      .map(line => line.split(' ')[0])
      .sort();
  }
}

test('every missing or malformed setting is named at once, without its value', () => {
  assert.deepEqual(problemsWith({}), [
    'DATABASE_URL',
    'GOOGLE_CLIENT_IDS',
    'TOKEN_SECRET',
  ]);
  const malformed = {
    DATABASE_CONNECTIONS: '0',
    DATABASE_URL: 'mysql://me:hunter2@db/party',
    GOOGLE_CLIENT_IDS: ' , ',
    HOST: 'example.com:80',
    LOG_LEVEL: 'loud',
    METRICS_PORT: '70000',
    PORT: '8e1',
    RATE_LIMIT_FACTOR: 'Infinity',
    REDIS_URL: 'localhost:6379',
    TOKEN_SECRET: 'hunter2',
    TRUST_PROXY: '10.0.0.0/33',
  };
  assert.deepEqual(problemsWith(malformed), Object.keys(malformed));
});

test('settings take ordinary spellings, and default to what is private', () => {
  const settings = readProductionSettings(
    productionEnv({
      DATABASE_URL: ' postgresql://party@/party?host=/run/postgresql ',
      LOG_LEVEL: 'WARN',
      REDIS_URL: '',
    }),
  );
  assert.deepEqual(settings.googleClientIds, [CLIENT_ID, 'ios.apps.example']);
  assert.deepEqual(
    ['host', 'trustProxy', 'metricsPort', 'redisUrl', 'logLevel'].map(
      key => settings[key],
    ),
    ['127.0.0.1', false, undefined, undefined, 'warn'],
  );
  assert.deepEqual(
    problemsWith(productionEnv({TRUST_PROXY: '10.0.0.0/8, ::1,loopback'})),
    [],
  );
});

test('production has none of the demo routes', async () => {
  const {paths} = await demo.visitor.get('/openapi.json');
  const demoPaths = Object.keys(paths).filter(path => path.startsWith('/demo'));
  assert.ok(demoPaths.length >= 5);
  for (const path of demoPaths) {
    for (const method of Object.keys(paths[path])) {
      const reply = await plain.visitor.send(method.toUpperCase(), path);
      assert.deepEqual(verdict(reply), [404, 'not_found'], path);
    }
  }
  assert.doesNotMatch(plain.app.printRoutes({commonPrefix: false}), /demo/);
  assert.deepEqual(await plain.visitor.get('/auth/options'), {
    demo: false,
    googleWebClientId: CLIENT_ID,
    paymentsEnabled: false,
    operator: {},
  });
});

test("production takes neither the demo's ID tokens nor its access tokens", async () => {
  const {idToken} = await demo.visitor.post('/demo/id-token', {subject: 'a'});
  assert.deepEqual(
    verdict(await plain.visitor.send('POST', '/auth/google', {idToken})),
    [401, 'invalid_id_token'],
  );
  const {accessToken} = await demo.guest();
  assert.equal(
    (await caller(plain.url, accessToken).send('GET', '/me')).status,
    401,
  );
});

test('without a gateway, only free events are published and no sandbox token pays', async () => {
  const [host, guest] = [await plain.host(), await plain.guest()];
  await host.post('/host/events', inHours(50));
  const paid = inHours(50, {feeKrw: 30000});
  const refusal = await host.send('POST', '/host/events', paid);
  assert.match(refusal.body.message, /gateway|payment/i);

  const event = await caller(paying.url, host.accessToken).post(
    '/host/events',
    paid,
  );
  const {body: application} = await sendApplication(
    caller(paying.url, guest.accessToken),
    event,
  );
  assert.ok(
    (await sendPayment(guest, application, 'sandbox-ok')).status >= 400,
  );
  assert.equal(
    (await guest.get(`/applications/${application.id}`)).status,
    'pending_payment',
  );
});

test('logs hold no token, check-in code, method token or coordinate', async () => {
  const [host, guest] = [await paying.host(), await paying.guest()];
  const free = await host.post('/host/events', inHours(1));
  const {id} = (await sendApplication(guest, free)).body;
  await host.post(`/host/applications/${id}/approve`);
  const {qr, checkInCode} = await guest.get(`/applications/${id}`);
  await host.post('/checkins', {eventId: free.id, qr});
  await guest.get('/events?lat=37.56649&lng=126.97812');
  await guest.send('GET', `/nowhere/${checkInCode}?lat=37.56649`);
  await guest.send('GET', '/payments/return?to=/app/&methodToken=pk-77');

  const paid = await host.post('/host/events', inHours(50, {feeKrw: 30000}));
  await sendPayment(guest, (await sendApplication(guest, paid)).body, 'pk-77');
  const {db, log} = paying.app.ctx;
  for (const failing of [
    sql`update applications set fee_krw = -1 where id = ${id}`,
    sql`select ${'pk-77'}::text::uuid`,
  ]) {
    await failing
      .execute(db)
      .catch(err =>
        log.error({err: new AggregateError([err], 'A sweep failed')}),
      );
  }

  const logged = paying.logs.join('');
  for (const trace of ['left unsettled', '23514', '22P02', '/checkins']) {
    assert.ok(logged.includes(trace), trace);
  }
  for (const secret of [
    guest.accessToken,
    guest.refreshToken,
    checkInCode,
    'pk-77',
    '37.5',
    '126.9',
  ]) {
    assert.ok(!logged.includes(secret), secret);
  }
});

test('a forwarded address counts only when TRUST_PROXY names the proxy', async () => {
  const headers = {'x-forwarded-for': '198.51.100.1, 203.0.113.7'};
  for (const [server, address] of [
    [plain, '127.0.0.1'],
    [paying, '203.0.113.7'],
  ]) {
    await server.visitor.send('GET', '/health', undefined, headers);
    const lines = () =>
      server.logs
        .map(line => JSON.parse(line))
        .filter(({route}) => route === '/health');
    await until(() => lines().length > 0);
    assert.deepEqual(
      lines().map(line => line.address),
      [address],
    );
  }
});

test('metrics are on their own loopback port, and not on the public one', async () => {
  await paying.visitor.get('/auth/options');
  assert.equal((await paying.visitor.send('GET', '/metrics')).status, 404);
  assert.equal(new URL(metricsUrl).hostname, '127.0.0.1');
  const metrics = await caller(metricsUrl).get('/metrics');
  assert.match(
    metrics,
    /party_request_seconds_count\{method="GET",route="\/auth\/options",status="200"\} 1/,
  );
  assert.match(metrics, /^party_oldest_owed_refund_seconds 0$/m);
});
