// Against the stand-in that pays every refund that it is sent.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {
  reread,
  sendApplication,
  sendCancel,
  unpaidApplication,
  until,
} from '../applications/money.testkit.js';
import {up as upgrade} from '../db/migrations/018-checkouts.js';
import {recordPaidByHand} from '../office/refunds.js';
import {startServer} from '../testkit/server.js';
import {down, loseReply, reject} from './testkit/processor.js';
import {pay, useStandIn} from './testkit/standIns.js';

const server = await startServer();
after(server.close);
const {db, sweeps, transaction} = server.ctx;

const selectOwed = db
  .selectFrom('refunds')
  .selectAll()
  .where('status', '=', 'owed');

async function paidScene() {
  const scene = await unpaidApplication(server);
  const {host, guest, application} = scene;
  const {
    body: {id},
  } = await pay(guest, application);
  return {
    ...scene,
    refund: amountKrw => host.post(`/payments/${id}/refund`, {amountKrw}),
    async paidAndOwed() {
      const {refundedKrw, refundOwedKrw} = await guest.get(`/payments/${id}`);
      return [refundedKrw, refundOwedKrw];
    },
  };
}

async function payByHand() {
  const params = await selectOwed.executeTakeFirstOrThrow();
  return transaction(tx => recordPaidByHand(tx, {params}));
}

test('a refund whose reply is lost is looked up, not sent again', async t => {
  const processor = await useStandIn(t, server, 'referenced');
  const {application, refund, paidAndOwed} = await paidScene();
  processor.faults.refund = loseReply;
  await refund(10000);
  assert.deepEqual(await paidAndOwed(), [0, 10000]);
  await refund(10000);
  await sweeps.run();
  assert.deepEqual(await paidAndOwed(), [20000, 0]);
  assert.deepEqual(processor.booksOf(application), [30000, 20000]);
});

test('while a given-up refund may still land, nothing else of its payment is sent or paid by hand', async t => {
  const processor = await useStandIn(t, server, 'referenced', {
    doubtMs: 60_000,
  });
  const {application, refund, paidAndOwed} = await paidScene();
  let land;
  processor.faults.refund = act => loseReply(() => (land = act));
  await refund(10000);
  processor.faults.refund = null;
  await refund(3000);
  await sweeps.run();
  await assert.rejects(payByHand(), /may still pay/);
  assert.deepEqual(processor.booksOf(application), [30000, 0]);

  land();
  await db
    .updateTable('payments')
    .set({turnUntil: sql`turn_until - interval '60 seconds'`})
    .execute();
  await sweeps.run();
  assert.deepEqual(await paidAndOwed(), [13000, 0]);
  assert.deepEqual(processor.booksOf(application), [30000, 13000]);
});

test('a refund that is refused keeps its code, and does not block the next', async t => {
  const processor = await useStandIn(t, server, 'referenced', {
    doubtMs: 60_000,
  });
  const {refund, paidAndOwed} = await paidScene();
  processor.faults.refund = (act, {body}) =>
    body.amount === 1 ? reject('TOO_SMALL') : act();
  await refund(1);
  await refund(5000);
  assert.deepEqual(await paidAndOwed(), [5000, 1]);
  assert.equal(
    (await selectOwed.executeTakeFirst()).lastFailure,
    'amount_too_small',
  );
  await payByHand();
});

test("what the processor's console has refunded counts against a debt", async t => {
  const processor = await useStandIn(t, server, 'referenced');
  const {guest, application} = await paidScene();
  processor.refundInConsole(application, 5000);
  await sendCancel(guest, application);
  const {payment} = await reread(guest, application);
  assert.deepEqual(
    payment.refunds.map(({amountKrw, status}) => [amountKrw, status]),
    [
      [5000, 'paid'],
      [25000, 'paid'],
    ],
  );
  assert.deepEqual(processor.booksOf(application), [30000, 30000]);
});

for (const [where, consoleKrw] of [
  ['by bank transfer', 0],
  ['in the console', 5000],
]) {
  test(`a refund paid by hand ${where} is not mistaken for the next one`, async t => {
    const processor = await useStandIn(t, server, 'referenced');
    const {application, refund, paidAndOwed} = await paidScene();
    processor.faults.refund = down;
    await refund(5000);
    await payByHand();
    processor.refundInConsole(application, consoleKrw);
    processor.faults.refund = loseReply;
    await refund(5000);
    await sweeps.run();
    assert.deepEqual(await paidAndOwed(), [10000, 0]);
    assert.deepEqual(processor.booksOf(application), [
      30000,
      consoleKrw + 5000,
    ]);
  });
}

test("nothing is sent while the processor's books lag behind ours", async t => {
  const processor = await useStandIn(t, server, 'referenced');
  const {application, refund, paidAndOwed} = await paidScene();
  await refund(5000);
  const charge = processor.books.find(application.id);
  charge.refunded = 0;
  await refund(2000);
  assert.match(
    (await selectOwed.executeTakeFirst()).lastFailure,
    /has refunded 0, and our books say 5000/,
  );
  charge.refunded += 5000;
  await sweeps.run();
  assert.deepEqual([await paidAndOwed(), charge.refunded], [[7000, 0], 7000]);
});

test("one event's refunds, failing or hanging, do not hold up another's", async t => {
  const processor = await useStandIn(t, server, 'referenced');
  const {host, event} = await paidScene();
  for (let count = 0; count < 9; count++) {
    const guest = await server.guest();
    await pay(guest, (await sendApplication(guest, event)).body);
  }
  const other = await paidScene();
  processor.faults.refund = down;
  await host.post(`/host/events/${event.id}/cancel`, {reason: '폭설'});

  let recover;
  const recovered = new Promise(resolve => (recover = resolve));
  for (const trouble of [down, act => recovered.then(act)]) {
    processor.faults.refund = down;
    await other.refund(1000);
    processor.faults.refund = (act, {body}) =>
      body.amount === 1000 ? act() : trouble(act);
    const sweeping = sweeps.run();
    await until(async () => (await other.paidAndOwed())[1] === 0);
    assert.equal((await selectOwed.execute()).length, 10);
    if (trouble !== down) {
      recover();
    }
    await sweeping;
  }
  assert.deepEqual(await selectOwed.execute(), []);
});

test('an upgrade from 0.1.0 tells what was paid by hand from what may have been sent', async t => {
  const processor = await useStandIn(t, server, 'keyed');
  const {application, refund, paidAndOwed} = await paidScene();
  processor.faults.refund = down;
  await refund(5000);
  await db
    .insertInto('auditEntries')
    .values(await payByHand())
    .execute();
  processor.faults.refund = loseReply;
  await refund(5000);
  processor.expireKeys();
  await sql`
    drop table checkouts;
    alter table refunds drop sent_at;
    alter table payments
      drop checkout_ref, drop turn_id, drop turn_until, drop refunded_by_hand_krw;
  `.execute(db);
  await upgrade(db);
  await sweeps.run();
  assert.deepEqual(await paidAndOwed(), [10000, 0]);
  assert.deepEqual(processor.booksOf(application), [30000, 5000]);
});
