import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {freePort, stopProcess} from '../../scripts/localServices.js';
import {
  sendApplication,
  sendPayment,
  until,
} from '../applications/money.testkit.js';
import {openPostgres} from '../db/postgres.js';
import {caller, eventBody, hoursAfter} from '../testkit/client.js';
import {createPostgresDatabase} from '../testkit/database.js';
import {
  CLI,
  productionEnv,
  SANDBOX_MODULE,
  spawnServe,
  startProduction,
} from './production.testkit.js';

const database = await createPostgresDatabase();
const pool = openPostgres(database.url);
const env = {DATABASE_URL: database.url};
after(() => pool.end().then(database.drop));

const assertRefuses = (command, settings, message) =>
  assert.rejects(
    promisify(execFile)(process.execPath, [CLI, command], {
      env: productionEnv(settings),
    }),
    {code: 1, stderr: message},
  );

test('servers that start together on an empty database all become ready', async () => {
  const servers = await Promise.all([env, env, env].map(spawnServe));
  const outcomes = [];
  for (const {url, child} of servers) {
    const {status} = await caller(url).send('GET', '/health');
    await stopProcess(child);
    outcomes.push([status, child.exitCode]);
  }
  assert.deepEqual(outcomes, Array(3).fill([200, 0]));
});

test('a payment in flight is finished through repeated stop signals, and the log is flushed', async t => {
  const {child, url, output} = await spawnServe({
    ...env,
    GATEWAY_MODULE: SANDBOX_MODULE,
  });
  t.after(() => stopProcess(child));
  const office = await startProduction({pool});
  t.after(office.close);
  const [host, guest] = [await office.host(), await office.guest()].map(
    ({accessToken}) => caller(url, accessToken),
  );
  const event = await host.post(
    '/host/events',
    eventBody({startsAt: hoursAfter(new Date(), 50), feeKrw: 30000}),
  );
  const {body: application} = await sendApplication(guest, event);

  const payment = sendPayment(guest, application, 'sandbox-slow');
  await until(async () => (await pool.query('select from payments')).rowCount);
  const closed = once(child, 'close');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGINT']) {
    child.kill(signal);
  }
  assert.equal((await payment).body.status, 'captured');
  assert.deepEqual(await closed, [0, null]);
  const lines = output()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  assert.equal(lines.at(-1).msg, 'stopped');
  assert.equal(lines.filter(({route}) => route === '/payments').length, 1);
});

test('a database that is unreachable, of the other kind or from a newer release gets one plain line', async () => {
  const nowhere = {
    DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await freePort()}/party`,
  };
  for (const command of ['serve', 'demo']) {
    await assertRefuses(
      command,
      nowhere,
      /^The database at DATABASE_URL cannot be opened: connect ECONNREFUSED [\d.:]+\n$/,
    );
  }
  await assertRefuses('demo', env, /^This is a production database.*\n$/);
  await pool.query(
    "insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')",
  );
  await assertRefuses(
    'serve',
    env,
    /^This database belongs to a newer release.*999-future.*\n$/,
  );
});
