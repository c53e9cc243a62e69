import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {sql} from 'kysely';
import {openPostgres} from '../db/postgres.js';
import {write} from '../http/route.js';
import {caller, hoursAfter} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {
  assertSound,
  FEE,
  gatewayBooks,
  newKey,
  noticesOf,
  paidApplication,
  sendApplication,
  sendCancel,
  sendDecision,
  sendPayment,
  unpaidApplication,
  until,
} from './money.testkit.js';

// The control: it reads the count and then writes it, as a first attempt would.
const extend = app =>
  app.post(
    '/host/applications/:id/approve-unguarded',
    write(async ({db}, {params}) => {
      const {rows} = await sql`
        select e.* from events e join applications a on a.event_id = e.id
        where a.id = ${params.id}`.execute(db);
      const [{id, approvedCount, capacity}] = rows;
      if (approvedCount < capacity) {
        await sql`update applications set status = 'approved' where id = ${params.id}`.execute(
          db,
        );
        await sql`
          update events set approved_count = ${approvedCount + 1},
            female_approved = ${approvedCount + 1} where id = ${id}`.execute(
          db,
        );
      }
    }),
  );

const first = await startServer({extend});
const pool = openPostgres(first.databaseUrl);
const second = await startServer({extend, pool});
after(async () => {
  await second.close();
  await pool.end();
  await first.close();
});
afterEach(() => assertSound(first));

const servers = [first, second];
const on = (index, person) =>
  caller(servers[index % 2].url, person.accessToken);
const times = (count, work) =>
  Promise.all(Array.from({length: count}, (_, index) => work(index)));
const tally = values =>
  values.reduce(
    (counts, value) => ({...counts, [value]: (counts[value] ?? 0) + 1}),
    {},
  );
const outcomes = replies =>
  tally(replies.map(({status, body}) => body.code ?? status));

const host = await first.host();
const crowd = await times(500, index => servers[index % 2].guest());

/** Sends 500 approvals at once for 40 seats, over both servers. */
async function approveEveryone(route) {
  const event = await first.event(host, {capacity: 40});
  const applied = await times(500, index =>
    sendApplication(on(index, crowd[index]), event),
  );
  const replies = await times(500, index =>
    sendDecision(on(index, host), applied[index].body, route),
  );
  const approved = await first.db
    .selectFrom('applications')
    .select('id')
    .where('eventId', '=', event.id)
    .where('status', '=', 'approved')
    .execute();
  return {event, replies, approvedRows: approved.length};
}

test('500 approvals at once for 40 seats seat exactly 40', async () => {
  const {replies, approvedRows} = await approveEveryone('approve');
  assert.deepEqual(outcomes(replies), {200: 40, event_full: 460});
  assert.equal(approvedRows, 40);
});

test('the same rush oversells against an unguarded approval', async () => {
  const {event, approvedRows} = await approveEveryone('approve-unguarded');
  assert.ok(approvedRows > 40, `only ${approvedRows} were approved`);
  await assert.rejects(assertSound(first), /seats differ/);
  await sql`update applications set status = 'rejected' where event_id = ${event.id}`.execute(
    first.db,
  );
  await sql`update events set approved_count = 0, female_approved = 0 where id = ${event.id}`.execute(
    first.db,
  );
});

test('twenty taps on Apply, then on Pay, make one application and one charge', async () => {
  const [guest] = crowd;
  const event = await first.event(host, FEE);
  const applied = await times(20, index =>
    sendApplication(on(index, guest), event, {}, newKey()),
  );
  assert.deepEqual(outcomes(applied), {200: 1, already_applied: 19});
  const {body: application} = applied.find(({status}) => status === 200);
  const paid = await times(20, index =>
    sendPayment(on(index, guest), application, 'sandbox-ok', newKey()),
  );
  assert.deepEqual(outcomes(paid), {200: 20});
  assert.equal(new Set(paid.map(({body}) => body.id)).size, 1);
  const {steps} = await guest.get(`/applications/${application.id}`);
  assert.deepEqual(
    steps.map(step => step.kind),
    ['applied', 'paid'],
  );
});

test('refunds at once never add up to more than the charge', async () => {
  const scene = await paidApplication(first);
  const replies = await times(20, index =>
    on(index, scene.host).send('POST', `/payments/${scene.payment.id}/refund`, {
      amountKrw: 7000,
    }),
  );
  assert.deepEqual(outcomes(replies), {200: 4, refund_too_large: 16});
  assert.deepEqual(
    await gatewayBooks(first, scene.application),
    [30000, 28000],
  );
});

test('approving, declining, refunding and cancelling at once return each fee once', async () => {
  const event = await first.event(host, FEE);
  const applications = await times(20, index =>
    first.apply(crowd[index], event),
  );
  const replies = await times(20, index => {
    const application = applications[index];
    return Promise.all([
      sendDecision(on(index, host), application, 'approve'),
      sendDecision(on(index + 1, host), application, 'reject'),
      on(index, host).send(
        'POST',
        `/payments/${application.payment.id}/refund`,
        {amountKrw: 1000},
      ),
      sendCancel(on(index + 1, crowd[index]), application),
    ]);
  });
  assert.ok(replies.flat().every(({status}) => [200, 409].includes(status)));
  for (const application of applications) {
    assert.deepEqual(await gatewayBooks(first, application), [30000, 30000]);
  }
});

test('an event cancelled in a rush of applying and paying keeps nobody and no money', async () => {
  const event = await first.event(host, FEE);
  let paidCount = 0;
  const rush = times(20, async lane => {
    for (const guest of crowd.slice(lane * 10, lane * 10 + 10)) {
      const applied = await sendApplication(on(lane, guest), event);
      const reply =
        applied.status === 200
          ? await sendPayment(on(lane + 1, guest), applied.body, 'sandbox-ok')
          : applied;
      assert.ok([200, 409].includes(reply.status), JSON.stringify(reply.body));
      paidCount += Number(reply.status === 200);
    }
  });
  await until(() => paidCount >= 10);
  await host.post(`/host/events/${event.id}/cancel`, {reason: '폭설'});
  await rush;
  await first.ctx.sweeps.run();
});

test('an application that waited for an edit is judged by the edited event', async () => {
  const event = await first.event(host, FEE);
  let applying;
  await first.ctx.transaction(async ({db}) => {
    await sql`select from events where id = ${event.id} for update`.execute(db);
    await sql`update events set fee_krw = 50000 where id = ${event.id}`.execute(
      db,
    );
    applying = sendApplication(on(1, crowd[0]), event);
    await until(async () => {
      const {rowCount} = await pool.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rowCount > 0;
    });
  });
  assert.equal((await applying).body.feeKrw, 50000);
});

test('an account deleted while it applies leaves no application waiting', async () => {
  const event = await first.event(host);
  const leavers = await times(20, () => first.guest());
  const replies = await times(20, index =>
    Promise.all([
      sendApplication(on(index, leavers[index]), event),
      on(index + 1, leavers[index]).send('DELETE', '/me'),
    ]),
  );
  assert.ok(
    replies.every(
      ([applied, deleted]) => applied.status < 500 && deleted.status === 200,
    ),
  );
  const {items} = await host.get(
    `/host/events/${event.id}/applications?status=pending_review`,
  );
  assert.deepEqual(items, []);
});

test('a sweep run ten times at once has one effect for each person', async () => {
  const answerBy = hoursAfter(await first.now(), 1);
  const unanswered = await times(10, () => paidApplication(first, {answerBy}));
  const lost = await times(10, () => unpaidApplication(first));
  await times(10, index =>
    sendPayment(
      lost[index].guest,
      lost[index].application,
      'sandbox-lost-reply',
    ),
  );
  await times(2, index =>
    servers[index].ctx.clock.set(new Date(answerBy), true),
  );
  await times(10, index => servers[index % 2].ctx.sweeps.run());
  for (const {guest, application} of unanswered) {
    const {items} = await guest.get('/notifications');
    assert.deepEqual(tally(items.map(item => item.kind)), {
      rejected: 1,
      refund: 1,
    });
    assert.deepEqual(await gatewayBooks(first, application), [30000, 30000]);
  }
  for (const scene of lost) {
    assert.equal((await noticesOf(scene.host, 'new_application')).length, 1);
  }
});
