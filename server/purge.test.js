import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {createInvite} from './staff/invites.js';
import {
  newKey,
  paidApplication,
  reread,
  setRefundsDown,
} from './applications/money.testkit.js';
import {purgeBatch, purgeHourly} from './purge.js';
import {decide, report, say} from './reports/reports.testkit.js';
import {hoursAfter} from './testkit/client.js';
import {startServer, TEST_START} from './testkit/server.js';

const server = await startServer();
after(server.close);
const {ctx, db} = server;

const run = statement => statement.execute(db);
const count = async (table, condition = sql`true`) =>
  (await run(sql`select from ${sql.table(table)} where ${condition}`)).rows
    .length;

test('expired tokens go, and with the last one its session', async () => {
  const [lapsed, active] = [await server.guest(), await server.guest()];
  const {refreshToken} = await server.visitor.post('/auth/refresh', {
    refreshToken: active.refreshToken,
  });
  await run(sql`
    update refresh_tokens set expires_at = now() - interval '1 day' where rotated_at is not null
      or session_id in (select id from sessions where user_id = ${lapsed.id})`);
  await purgeBatch(ctx, ctx.clock.now());
  assert.deepEqual(
    [await count('sessions'), await count('refreshTokens')],
    [1, 1],
  );
  await server.visitor.post('/auth/refresh', {refreshToken});
});

test("operators' expired sign-ins go", async () => {
  await run(sql`
    with operator as (insert into operators (name) values ('kim') returning id)
    insert into operator_sessions (token_hash, operator_id, expires_at)
    select hours, id, now() + hours * interval '1 hour' from operator, unnest(array[-1, 1]) hours`);
  await purgeBatch(ctx, ctx.clock.now());
  assert.equal(await count('operatorSessions'), 1);
  assert.equal(await count('operatorSessions', sql`expires_at > now()`), 1);
});

test('stored replies last a week, and invites until they expire', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const keys = [newKey(), newKey()];
  for (const [index, key] of keys.entries()) {
    await guest.put(`/blocks/${host.id}`, {}, key);
    await run(sql`
      update idempotency_keys set created_at = now() - ${[167, 169][index]} * interval '1 hour'
      where key = ${key['idempotency-key']}`);
  }
  await createInvite(ctx, host.business.id, new Date('2026-01-01'));
  const inviteCount = await count('staffInvites');
  await purgeBatch(ctx, ctx.clock.now());
  const {rows} = await run(sql`select key from idempotency_keys`);
  assert.deepEqual(rows, [{key: keys[0]['idempotency-key']}]);
  assert.equal(await count('staffInvites'), inviteCount - 1);
});

test('the purge runs hourly, and at every turn only while a backlog lasts', async () => {
  const addOldKeys = total =>
    run(sql`
      insert into idempotency_keys (user_id, key, fingerprint, created_at)
      select gen_random_uuid(), 'old', '', '2020-01-01' from generate_series(1, ${total}::integer)`);
  const purge = purgeHourly();
  async function leftAfterTurnAt(hours) {
    await purge(ctx, new Date(hoursAfter(TEST_START, hours)));
    return count('idempotencyKeys', sql`key = 'old'`);
  }
  await addOldKeys(2500);
  assert.deepEqual(
    [await leftAfterTurnAt(0), await leftAfterTurnAt(0)],
    [500, 0],
  );
  await addOldKeys(1);
  assert.deepEqual(
    [await leftAfterTurnAt(0.99), await leftAfterTurnAt(1)],
    [1, 0],
  );
});

test('messages and door logs last a year, and reports three years once resolved', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const event = await server.event(staff, {
    startsAt: hoursAfter(TEST_START, 1),
  });
  const {qr} = await server.ticket(staff, guest, event);
  await staff.post('/checkins', {eventId: event.id, qr});
  await report(
    staff,
    'message',
    (await say(server, guest, event.id, '안녕')).id,
  );
  const removed = await server.event(staff);
  await report(guest, 'event', removed.id);
  await decide(server, 'remove', 'event', removed.id);
  async function leftAfter(days) {
    await purgeBatch(ctx, new Date(hoursAfter(TEST_START, days * 24)));
    return Promise.all(
      ['messages', 'doorLog', 'reports'].map(name => count(name)),
    );
  }
  assert.deepEqual(await leftAfter(365), [1, 1, 2]);
  assert.deepEqual(await leftAfter(366), [0, 0, 2]);
  assert.deepEqual(await leftAfter(1095), [0, 0, 2]);
  assert.deepEqual(await leftAfter(1096), [0, 0, 1]);

  // The removal outlives the report that led to it.
  await report(await server.guest(), 'event', removed.id);
  await decide(server, 'dismiss', 'event', removed.id);
  assert.equal(await count('events', sql`hidden`), 1);
});

test('payments are kept for five years, and longer while a refund is owed', async () => {
  const [settled, owed] = [
    await paidApplication(server),
    await paidApplication(server),
  ];
  const decline = ({host, application}) =>
    host.post(`/host/applications/${application.id}/reject`);
  await decline(settled);
  await setRefundsDown(server, true);
  await decline(owed);
  assert.ok((await count('notifications')) > 0);

  await server.setClock('2032-02-28T00:00:00.000Z');
  assert.deepEqual(
    [await count('payments'), await count('notifications')],
    [2, 0],
  );
  await server.setClock('2032-03-02T00:00:00.000Z');
  assert.deepEqual([await count('payments'), await count('refunds')], [1, 1]);
  assert.equal((await owed.guest.get('/payments')).items.length, 1);
  assert.equal(
    (await reread(settled.guest, settled.application)).status,
    'refunded',
  );
});
