import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {
  assertSound,
  gatewayBooks,
  newKey,
  outage,
  reread,
  sendApplication,
  sendCancel,
  sendPayment,
  unpaidApplication,
  until,
} from '../applications/money.testkit.js';
import {verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {checkContract} from './contract.js';
import {sendCheckout} from './testkit/standIns.js';

const server = await startServer();
const {gateway, sweeps} = server.ctx;
after(server.close);
afterEach(() => assertSound(server));

const pathOf = url => url.replace(server.url, '');

test('a decline leaves the application unpaid, and a second try pays', async () => {
  const {guest, application} = await unpaidApplication(server);
  const {status, body} = await sendPayment(
    guest,
    application,
    'sandbox-declined',
    newKey(),
  );
  assert.deepEqual(
    [status, body.status, body.reason],
    [402, 'failed', 'card_declined'],
  );
  const unpaid = await reread(guest, application);
  assert.deepEqual(
    [unpaid.status, unpaid.payment.status],
    ['pending_payment', 'failed'],
  );
  assert.deepEqual(await gatewayBooks(server, application), [0, 0]);

  const {body: receipt} = await sendPayment(
    guest,
    application,
    'sandbox-ok',
    newKey(),
  );
  assert.deepEqual([receipt.status, receipt.amountKrw], ['captured', 30000]);
  assert.deepEqual((await reread(guest, application)).payment, receipt);
  assert.deepEqual(await guest.get(`/payments/${receipt.id}`), receipt);
  assert.deepEqual(
    (await guest.get('/payments')).items.map(item => item.status).sort(),
    ['captured', 'failed'],
  );
});

test('after a lost reply, any retry gives the receipt of the one charge', async () => {
  const key = newKey();
  for (const retryKey of [key, newKey(), undefined]) {
    const {guest, application} = await unpaidApplication(server);
    const lost = await sendPayment(
      guest,
      application,
      'sandbox-lost-reply',
      key,
    );
    assert.deepEqual(verdict(lost), [504, 'payment_pending']);
    assert.deepEqual(verdict(await sendCheckout(guest, application)), [
      409,
      'payment_pending',
    ]);
    const {body} = await sendPayment(
      guest,
      application,
      'sandbox-lost-reply',
      retryKey,
    );
    assert.deepEqual([body.id, body.status], [lost.body.paymentId, 'captured']);
    assert.deepEqual(await gatewayBooks(server, application), [30000, 0]);
    assert.deepEqual(verdict(await sendCheckout(guest, application)), [
      409,
      'already_paid',
    ]);
  }
});

test('an attempt that never reached the gateway stays open until a sweep gets an answer', async t => {
  const {guest, application} = await unpaidApplication(server);
  const confirm = t.mock.method(gateway, 'confirm', outage);
  const {body} = await sendPayment(guest, application, 'sandbox-ok');
  await sweeps.run();
  assert.equal(
    (await guest.get(`/payments/${body.paymentId}`)).status,
    'authorized',
  );
  confirm.mock.restore();
  await sweeps.run();
  assert.equal((await reread(guest, application)).status, 'pending_review');
  const stored = await server.db
    .selectFrom('payments')
    .select('methodToken')
    .execute();
  assert.ok(stored.every(row => row.methodToken === null));
});

test('a guest who cancels while the charge is in flight is refunded in full', async () => {
  const {guest, application} = await unpaidApplication(server, {
    refundRules: [],
  });
  const paying = sendPayment(guest, application, 'sandbox-slow');
  await until(async () => (await gatewayBooks(server, application))[0] > 0);
  await sweeps.run();
  assert.equal((await sendCancel(guest, application)).body.status, 'cancelled');
  assert.equal((await paying).body.status, 'refunded');
  assert.equal((await reread(guest, application)).status, 'refunded');
  assert.deepEqual(await gatewayBooks(server, application), [30000, 30000]);
  assert.deepEqual(
    verdict(await sendPayment(guest, application, 'sandbox-ok')),
    [409, 'application_ended'],
  );
});

test("the checkout page keeps the host's text as text, and returns to the app with a token", async () => {
  const {guest, application} = await unpaidApplication(server, {
    title: '<b>x</b>',
  });
  const {body} = await sendCheckout(guest, application, {
    returnUrl: 'offlineparty://pay?id=1',
    language: 'en',
  });
  const page = await server.visitor.get(pathOf(body.checkoutUrl));
  assert.match(page, /&lt;b&gt;x&lt;\/b&gt;.*Wallet.*₩30,000/s);
  const destinations = [];
  for (const [, href] of page.matchAll(/<a [^>]*href="([^"]+)"/g)) {
    const {headers} = await server.visitor.send(
      'GET',
      pathOf(href.replaceAll('&amp;', '&')),
    );
    destinations.push(headers.get('location'));
  }
  assert.deepEqual(destinations, [
    'offlineparty://pay?id=1&methodToken=sandbox-ok',
    'offlineparty://pay?id=1&methodToken=sandbox-declined',
    'offlineparty://pay?id=1&methodToken=sandbox-lost-reply',
    'offlineparty://pay?id=1',
  ]);
  assert.equal(
    (await sendPayment(guest, application, 'sandbox-ok')).body.method,
    'wallet',
  );
});

test('a checkout returns only into our own app', async () => {
  const {guest, application} = await unpaidApplication(server);
  for (const [returnUrl, status] of [
    [`${server.url}/app/pay`, 200],
    ['/app/pay', 200],
    ['https://elsewhere.invalid/app/', 400],
    ['//elsewhere.invalid/app/', 400],
    [`${server.url}@elsewhere.invalid/app/`, 400],
    ['/app/../office', 400],
    ['data:text/html,/app/', 400],
    ['http://', 400],
  ]) {
    assert.equal(
      (await sendCheckout(guest, application, {returnUrl})).status,
      status,
      returnUrl,
    );
    const back = await server.visitor.send(
      'GET',
      `/payments/return?to=${encodeURIComponent(returnUrl)}`,
    );
    assert.equal(back.status, status === 200 ? 303 : 400, returnUrl);
  }
});

test('a checkout that does not open is a temporary failure', async t => {
  const {guest, application} = await unpaidApplication(server);
  t.mock.method(gateway, 'openCheckout', outage, {times: 1});
  assert.deepEqual(verdict(await sendCheckout(guest, application)), [
    503,
    'gateway_unavailable',
  ]);
  assert.equal((await sendCheckout(guest, application)).status, 200);
});

test('the sandbox keeps the gateway contract', async () => {
  let orderId;
  const results = [];
  for await (const {error} of checkContract(gateway, {
    returnUrl: server.url,
    obtainToken(order) {
      orderId = order.orderId;
      return 'sandbox-ok';
    },
  })) {
    results.push(error);
  }
  assert.deepEqual(results, Array(11).fill(undefined));
  // The check's order belongs to no application, so it would unbalance the books.
  await server.db
    .deleteFrom('sandboxCharges')
    .where('orderId', '=', orderId)
    .execute();
});

test('a server without a gateway takes no paid application and opens no checkout', async t => {
  const {guest, event, application} = await unpaidApplication(server);
  server.ctx.gateway = undefined;
  t.after(() => (server.ctx.gateway = gateway));
  for (const reply of [
    await sendApplication(await server.guest(), event),
    await sendCheckout(guest, application),
    await sendPayment(guest, application, 'sandbox-ok'),
  ]) {
    assert.deepEqual(verdict(reply), [409, 'payments_unavailable']);
  }
});
