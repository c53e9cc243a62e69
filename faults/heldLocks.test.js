// One thing holds part of the database, and everything else must go on.
import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {postgresProgram, startPostgres} from '../scripts/localServices.js';
import {
  reread,
  sendApplication,
  until,
} from '../server/applications/money.testkit.js';
import {queryBuilder} from '../server/db/database.js';
import {migrate} from '../server/db/migrate.js';
import {openPostgres, openServingPool} from '../server/db/postgres.js';
import {hoursAfter, verdict} from '../server/testkit/client.js';
import {startServer} from '../server/testkit/server.js';

const CONNECTIONS = 4;

const postgres = await startPostgres({fsync: 'off'});
const admin = openPostgres(postgres.url);
const pool = openServingPool({
  databaseUrl: postgres.url,
  databaseConnections: CONNECTIONS,
});
const server = await startServer({pool});
after(async () => {
  await server.close();
  await Promise.all([pool.end(), admin.end()]);
  await postgres.remove();
});
const host = await server.host();

async function lockRow({id}) {
  const holder = await admin.connect();
  await holder.query('begin');
  await holder.query('select from events where id = $1 for update', [id]);
  return () => holder.query('rollback').then(() => holder.release());
}

const several = (count, make) => Promise.all(Array.from({length: count}, make));

test("requests that wait for one event's row leave the connections to others", async () => {
  const [stuck, other] = await several(2, () => server.event(host));
  const guests = await several(3 * CONNECTIONS, () => server.guest());
  const unlock = await lockRow(stuck);
  const waiting = guests.map(guest => sendApplication(guest, stuck));
  await until(() => server.ctx.pool.waitingCount > 0);

  const ticket = await server.ticket(host, await server.guest(), other);
  assert.equal(ticket.status, 'approved');
  // They would have timed out by now, had the ticket waited behind them.
  await unlock();
  for (const reply of await Promise.all(waiting)) {
    assert.deepEqual(verdict(reply), [200, undefined]);
  }
});

test("messages that wait for one event's row leave the connections to others", async () => {
  const stuck = await server.event(host);
  const sockets = await several(2 * CONNECTIONS, () => server.connect(host));
  const unlock = await lockRow(stuck);
  const waiting = sockets.map(socket =>
    socket.emitWithAck('message:send', {
      roomId: stuck.id,
      text: '안녕하세요',
      clientId: socket.id,
    }),
  );
  await sleep(300);

  await server.event(host);
  await unlock();
  for (const {ok, code} of await Promise.all(waiting)) {
    assert.ok(ok, code);
  }
});

test('the deadline sweep leaves a locked event for later, and keeps the others', async () => {
  const guest = await server.guest();
  const events = await several(3, () => server.event(host));
  const applications = await Promise.all(
    events.map(event => server.apply(guest, event)),
  );
  const statuses = () =>
    Promise.all(applications.map(async a => (await reread(guest, a)).status));
  const unlock = await lockRow(events[1]);
  await server.setClock(hoursAfter(events[0].startsAt, 1));
  assert.deepEqual(await statuses(), [
    'rejected',
    'pending_review',
    'rejected',
  ]);
  await unlock();
  await server.ctx.sweeps.run();
  assert.deepEqual(await statuses(), Array(3).fill('rejected'));
});

test('a check-in gets the next connection, ahead of a crowd that came first', async () => {
  const guest = await server.guest();
  const startsAt = hoursAfter(await server.now(), 0.5);
  const event = await server.event(host, {startsAt});
  const {qr} = await server.ticket(host, guest, event);
  const [first, ...rest] = await several(CONNECTIONS, server.ctx.pool.connect);
  const crowd = several(200, () =>
    server.ctx.pool.query('select pg_sleep(0.01)'),
  );
  await until(() => server.ctx.pool.waitingCount >= 200);
  const checkIn = host.post('/checkins', {eventId: event.id, qr});
  await until(() => server.ctx.pool.waitingCount > 200);

  first.release();
  await checkIn;
  const stillWaiting = server.ctx.pool.waitingCount;
  rest.forEach(({release}) => release());
  await crowd;
  assert.ok(stillWaiting > 100, `${stillWaiting} were behind it`);
});

test('an upgrade waits for a backup without stalling the running servers', async t => {
  await admin.query('create database released');
  const url = new URL('/released', postgres.url).href;
  const upgrading = openPostgres(url);
  const running = openPostgres(url, {settings: {statement_timeout: 3000}});
  t.after(() => Promise.all([upgrading.end(), running.end()]));
  const fixture = new URL('../server/db/testkit/0.1.0.sql', import.meta.url);
  await upgrading.query(await readFile(fixture, 'utf8'));
  // More than a pipe holds, so that the dump keeps its locks until it is read.
  await upgrading.query(
    'create table filler as select generate_series(1, 500000)',
  );
  const dump = spawn(postgresProgram('pg_dump'), [url]);
  await once(dump.stdout, 'readable');

  const steps = [];
  const upgrade = migrate(queryBuilder(upgrading), 'production', () =>
    steps.push('waiting'),
  ).then(() => steps.push('upgraded'));
  await until(() => steps.length > 0);
  for (let turn = 0; turn < 50; turn++) {
    await running.query('select from users, events, applications limit 1');
    await running.query('update users set nickname = nickname');
    await sleep(50);
  }
  assert.deepEqual(steps, ['waiting']);

  dump.stdout.resume();
  const [[exitCode]] = await Promise.all([once(dump, 'close'), upgrade]);
  assert.deepEqual([exitCode, steps], [0, ['waiting', 'upgraded']]);
});

test('a server whose database has turned read-only is not ready', async () => {
  for (const [readOnly, status] of [
    ['on', 503],
    ['off', 200],
  ]) {
    await admin.query(
      `alter system set default_transaction_read_only = ${readOnly}`,
    );
    await admin.query('select pg_reload_conf()');
    await until(
      async () =>
        (await server.visitor.send('GET', '/health')).status === status,
    );
  }
});
