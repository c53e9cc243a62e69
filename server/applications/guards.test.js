import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {
  FEE,
  gatewayBooks,
  noticesOf,
  reread,
  sendApplication,
  sendCancel,
  sendPayment,
  unpaidApplication,
} from './money.testkit.js';

const server = await startServer({env: {RATE_LIMIT_FACTOR: '1'}});
after(server.close);

async function assertCannotPay({guest, application}, expected) {
  const checkout = {applicationId: application.id, method: 'card'};
  for (const reply of [
    await guest.send('POST', '/payments/checkout', checkout),
    await sendPayment(guest, application, 'sandbox-ok'),
  ]) {
    assert.deepEqual(verdict(reply), expected);
  }
  assert.deepEqual(await gatewayBooks(server, application), [0, 0]);
}

test('an event hidden by reports takes no payment', async () => {
  const scene = await unpaidApplication(server);
  for (let reports = 0; reports < 3; reports++) {
    const reporter = await server.guest();
    await reporter.post('/reports', {
      targetType: 'event',
      targetId: scene.event.id,
      reason: 'fraud',
    });
  }
  await assertCannotPay(scene, [409, 'applications_closed']);
});

test('a business with no active manager sells nothing', async () => {
  const scene = await unpaidApplication(server);
  await sql`update users set suspended_at = now() where id = ${scene.host.id}`.execute(
    server.db,
  );
  await assertCannotPay(scene, [409, 'applications_closed']);
  assert.deepEqual(
    verdict(await sendApplication(await server.guest(), scene.event)),
    [409, 'applications_closed'],
  );
});

test('a banned guest is refused before any payment, without being told of the ban', async () => {
  const scene = await unpaidApplication(server);
  const {host, guest} = scene;
  await host.put(`/host/bans/${guest.id}`, {reason: '소란'});
  await assertCannotPay(scene, [409, 'cannot_apply']);
  const next = await server.event(host);
  const refused = await sendApplication(guest, next);
  assert.deepEqual(verdict(refused), [409, 'cannot_apply']);
  assert.doesNotMatch(JSON.stringify(refused.body), /ban|소란/i);
  assert.deepEqual(
    verdict(await guest.send('PUT', `/events/${next.id}/seat-alert`)),
    [409, 'cannot_apply'],
  );
});

test('a fee lowered before payment is offered, and the old one is never charged', async () => {
  const scene = await unpaidApplication(server);
  const {host, guest, event, application} = scene;
  const {termsVersion} = await host.patch(`/host/events/${event.id}`, {
    feeKrw: 20000,
    refundRules: [],
  });
  await assertCannotPay(scene, [409, 'terms_changed']);
  const offered = await reread(guest, application);
  assert.deepEqual([offered.feeKrw, offered.lowerPriceKrw], [30000, 20000]);

  assert.deepEqual(
    verdict(
      await sendApplication(guest, event, {termsVersion: event.termsVersion}),
    ),
    [409, 'terms_changed'],
  );
  const {body: renewed} = await sendApplication(guest, event, {termsVersion});
  assert.deepEqual(
    [renewed.id, renewed.feeKrw, renewed.refundRules, renewed.lowerPriceKrw],
    [application.id, 20000, [], null],
  );
  await sendPayment(guest, application, 'sandbox-ok');
  assert.deepEqual(await gatewayBooks(server, application), [20000, 0]);
});

test('new terms with no fee send the application on, but not past an open charge', async () => {
  const {host, guest, event} = await unpaidApplication(server);
  const payer = await server.guest();
  const {body: paying} = await sendApplication(payer, event);
  await sendPayment(payer, paying, 'sandbox-lost-reply');
  await host.patch(`/host/events/${event.id}`, {feeKrw: 0});
  assert.equal(
    (await sendApplication(guest, event)).body.status,
    'pending_review',
  );
  assert.deepEqual(verdict(await sendApplication(payer, event)), [
    409,
    'payment_pending',
  ]);
});

test('an application that lapses unpaid is announced to its guest', async () => {
  const {guest, event, application} = await unpaidApplication(server);
  await server.setClock(event.applyUntil);
  const notices = await noticesOf(guest, 'lapsed');
  assert.deepEqual(
    notices.map(({targetId}) => targetId),
    [application.id],
  );
});

test('one person applies to one event five times at most', async () => {
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  const event = await server.event(host);
  for (let times = 0; times < 5; times++) {
    await sendCancel(guest, await server.apply(guest, event));
  }
  assert.deepEqual(verdict(await sendApplication(guest, event)), [
    409,
    'too_many_applications',
  ]);
  assert.equal(
    (await sendApplication(guest, await server.event(host))).status,
    200,
  );
});

test('ten failed payments stop a person from paying anywhere for an hour', async () => {
  const {host, guest, application: first} = await unpaidApplication(server);
  for (let times = 0; times < 10; times++) {
    assert.equal(
      (await sendPayment(guest, first, 'sandbox-declined')).status,
      402,
    );
  }
  const {body: application} = await sendApplication(
    guest,
    await server.event(host, FEE),
  );
  await assertCannotPay({guest, application}, [
    429,
    'too_many_failed_payments',
  ]);
  await sql`update payments set tried_at = tried_at - interval '1 hour'`.execute(
    server.db,
  );
  assert.equal(
    (await sendPayment(guest, application, 'sandbox-ok')).status,
    200,
  );
});

test('someone who applied before the event became instant is seated on paying, but the host still answers those in review', async () => {
  const {host, guest, event, application} = await unpaidApplication(server);
  const vetted = await server.guest();
  const inReview = await server.apply(vetted, event);
  await host.patch(`/host/events/${event.id}`, {approval: 'instant'});
  assert.equal((await reread(vetted, inReview)).status, 'pending_review');
  await sendPayment(guest, application, 'sandbox-ok');
  assert.equal((await reread(guest, application)).status, 'approved');
});

test('a bar’s waiting list can be left after the start, for everything', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const startsAt = hoursAfter(await server.now(), 1);
  const endsAt = hoursAfter(startsAt, 3);
  const event = await server.event(host, {
    ...FEE,
    startsAt,
    endsAt,
    applyUntil: endsAt,
    capacity: 1,
    waitingList: true,
  });
  await server.ticket(host, await server.guest(), event);
  const waiting = await server.apply(guest, event, {waitUntil: endsAt});
  await server.setClock(hoursAfter(startsAt, 1));
  await sendCancel(guest, waiting);
  assert.deepEqual(await gatewayBooks(server, waiting), [30000, 30000]);
});

test('a server with no gateway runs a priced night on door fees', async t => {
  const {gateway} = server.ctx;
  server.ctx.gateway = undefined;
  t.after(() => (server.ctx.gateway = gateway));
  const event = await server.event(await server.host(), {
    approval: 'instant',
    doorFeeKrw: 30000,
  });
  const {body} = await sendApplication(await server.guest(), event);
  assert.deepEqual([body.status, body.doorFeeKrw], ['approved', 30000]);
});
