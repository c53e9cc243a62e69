import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {
  assertSound,
  gatewayBooks,
  newKey,
  noticesOf,
  outage,
  paidApplication,
  reread,
  sendCancel,
  sendDecision,
  sendPayment,
  setRefundsDown,
  unpaidApplication,
} from '../applications/money.testkit.js';
import {verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';

const server = await startServer();
const {gateway, sweeps} = server.ctx;
after(server.close);
afterEach(() => assertSound(server));

const sendRefund = (host, {id}, amountKrw, key) =>
  host.send('POST', `/payments/${id}/refund`, {amountKrw}, key);

test('a partial refund keeps the seat; refunding the rest ends it; more is refused', async () => {
  const {host, guest, event, application, payment} =
    await paidApplication(server);
  await sendDecision(host, application, 'approve');
  const key = newKey();
  await sendRefund(host, payment, 10000, key);
  const {body} = await sendRefund(host, payment, 10000, key);
  assert.deepEqual(
    [body.status, body.refundedKrw],
    ['partially_refunded', 10000],
  );
  const kept = await reread(guest, application);
  assert.deepEqual([kept.status, kept.refundQuoteKrw], ['approved', 20000]);

  const tooMuch = await sendRefund(host, payment, 20001);
  assert.deepEqual(
    [...verdict(tooMuch), tooMuch.body.refundableKrw],
    [409, 'refund_too_large', 20000],
  );
  for (const amountKrw of [0, -1, 0.5, '100']) {
    assert.equal((await sendRefund(host, payment, amountKrw)).status, 400);
  }
  assert.equal(
    (await sendRefund(host, payment, 20000)).body.status,
    'refunded',
  );
  const ended = await reread(guest, application);
  assert.deepEqual(
    [ended.status, ended.endReason, ended.qr],
    ['refunded', 'host_refunded', null],
  );
  assert.equal((await guest.get(`/events/${event.id}`)).seatsLeft, 20);
});

test('money that is owed cannot be promised twice, nor a declined attempt refunded', async () => {
  const {host, guest, application} = await unpaidApplication(server);
  const {body: declined} = await sendPayment(
    guest,
    application,
    'sandbox-declined',
  );
  const {body: payment} = await sendPayment(guest, application, 'sandbox-ok');
  assert.deepEqual(verdict(await sendRefund(host, declined, 1)), [
    409,
    'refund_too_large',
  ]);
  await setRefundsDown(server, true);
  assert.equal(
    (await sendRefund(host, payment, 25000)).body.refundOwedKrw,
    25000,
  );
  assert.deepEqual(verdict(await sendRefund(host, payment, 25000)), [
    409,
    'refund_too_large',
  ]);
  assert.equal((await sendCancel(guest, application)).body.refundKrw, 5000);
  await setRefundsDown(server, false);
  await sweeps.run();
  assert.deepEqual(await gatewayBooks(server, application), [30000, 30000]);
});

test('a refund whose reply is lost is not paid twice', async t => {
  const {host, guest, application, payment} = await paidApplication(server);
  const {refund} = gateway;
  t.mock.method(gateway, 'refund', request => refund(request).then(outage), {
    times: 1,
  });
  assert.equal(
    (await sendRefund(host, payment, 10000)).body.refundOwedKrw,
    10000,
  );
  await sweeps.run();
  assert.deepEqual(await gatewayBooks(server, application), [30000, 10000]);
  assert.equal((await noticesOf(guest, 'refund')).length, 1);
});
