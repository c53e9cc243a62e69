import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {hoursAfter} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {deleteAccount} from './deletion.js';

const server = await startServer();
after(server.close);

const operate = (decision, subject) =>
  server.ctx.transaction(tx =>
    decision(tx, subject, tx.clock.now(), {byOperator: true}),
  );

test('a guest who checked in early is told to wait for the start, not to cancel', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const startsAt = hoursAfter(await server.now(), 1);
  const event = await server.event(staff, {startsAt});
  const {qr} = await server.ticket(staff, guest, event);
  await staff.post('/checkins', {eventId: event.id, qr});

  const {body} = await guest.send('DELETE', '/me');
  assert.deepEqual(
    [body.code, body.events.map(({checkedIn}) => checkedIn)],
    ['deletion_blocked', [true]],
  );
  assert.doesNotMatch(body.message, /cancel/i);
  await assert.rejects(operate(deleteAccount, guest.id), {
    message: body.message,
  });
  await server.setClock(startsAt);
  await operate(deleteAccount, guest.id);
});

test('a refund that is paid after the deletion leaves no notification behind', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const {id} = await server.apply(
    guest,
    await server.event(staff, {feeKrw: 30000}),
  );
  await guest.delete('/me');
  assert.equal((await staff.get(`/demo/gateway/${id}`)).refundedKrw, 30000);
  const left = server.db
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', guest.id);
  assert.deepEqual(await left.execute(), []);
});

test('deletion reads no table from end to end', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  await server.apply(guest, await server.event(staff, {feeKrw: 30000}));
  await server.ctx.transaction(async tx => {
    const run = async statement => (await statement.execute(tx.db)).rows;
    const fullScans = () =>
      run(
        sql`select relname, seq_scan from pg_stat_xact_user_tables order by 1`,
      );
    // These tables are tiny, so the planner must be told to use any index that fits.
    await run(sql`set local enable_seqscan = off`);
    const before = await fullScans();
    await deleteAccount(tx, guest.id, tx.clock.now());
    assert.deepEqual(await fullScans(), before);
  });
});

test('a ticket for an event under way is a warning, not a blocker', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const event = await server.event(staff);
  await server.ticket(staff, guest, event);
  await server.setClock(event.startsAt);
  const {events, underWay} = await guest.get('/me/deletion');
  assert.deepEqual(
    [events, underWay?.map(({eventId}) => eventId)],
    [[], [event.id]],
  );
  await server.setClock(hoursAfter(event.endsAt, 1));
  assert.deepEqual((await guest.get('/me/deletion')).underWay, []);
});

test('answers, what hosts wrote, bans, saved events and follows go with the account', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const event = await server.event(staff, {questions: ['직업은요?']});
  const {id} = await server.apply(guest, event, {answers: ['비밀 답변']});
  await staff.post(
    `/host/applications/${id}/reject`,
    {reason: '비밀 사유'},
    {'idempotency-key': id},
  );
  await staff.put(`/host/bans/${guest.id}`, {reason: '비밀 메모'});
  await guest.put(`/events/${event.id}/saved`);
  await guest.put(`/businesses/${event.businessId}/follow`);
  await guest.delete('/me');

  const textOf = async table =>
    JSON.stringify(await server.db.selectFrom(table).selectAll().execute());
  for (const table of ['applications', 'notifications', 'idempotencyKeys']) {
    assert.doesNotMatch(await textOf(table), /비밀/, table);
  }
  for (const table of ['bans', 'savedEvents', 'follows']) {
    assert.ok(!(await textOf(table)).includes(guest.id), table);
  }
});
