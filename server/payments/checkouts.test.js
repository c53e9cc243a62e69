import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  noticesOf,
  reread,
  sendCancel,
  sendPayment,
  unpaidApplication,
  until,
} from '../applications/money.testkit.js';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {down, loseReply} from './testkit/processor.js';
import {
  checkOut,
  finishPaying,
  pay,
  payOnPage,
  sendCheckout,
  STYLES,
  useStandIn,
} from './testkit/standIns.js';

const server = await startServer();
after(server.close);
const {sweeps} = server.ctx;

const ONE_INSTANT_SEAT = {approval: 'instant', capacity: 1};
const passMinutes = async minutes =>
  server.setClock(hoursAfter(await server.now(), minutes / 60));
const sendWebhook = ({id}) =>
  server.visitor.send('POST', '/payments/webhook', {
    type: 'paid',
    data: {orderId: id},
  });
const statusOf = async ({guest, application}) =>
  (await reread(guest, application)).status;

for (const style of STYLES) {
  test(`${style}: a failure keeps its reason, and the next try pays`, async t => {
    const processor = await useStandIn(t, server, style);
    const {guest, application} = await unpaidApplication(server);
    for (const [card, reason] of [
      ['empty', 'insufficient_funds'],
      ['stolen', 'CARD_7731'],
    ]) {
      await pay(guest, application, {card});
      const {status, payment} = await reread(guest, application);
      assert.deepEqual(
        [status, payment.failureReason],
        ['pending_payment', reason],
      );
    }
    assert.equal((await pay(guest, application)).body.status, 'captured');
    assert.deepEqual(processor.booksOf(application), [30000, 0]);
  });
}

test("the module in 0.1.0's docs still charges, recovers and refunds", async t => {
  const processor = await useStandIn(t, server, 'keyed', {
    module: 'firstReleaseModule',
  });
  const scene = await unpaidApplication(server);
  const {guest, application} = scene;
  Object.assign(processor.faults, {confirm: loseReply, refund: loseReply});
  assert.equal((await pay(guest, application)).status, 504);
  await sweeps.run();
  assert.equal(await statusOf(scene), 'pending_review');
  await sendCancel(guest, application);
  await sweeps.run();
  assert.equal(await statusOf(scene), 'refunded');
  assert.deepEqual(processor.booksOf(application), [30000, 30000]);
});

test('a checkout is opened for the kind of device, and a token pays through its own checkout', async t => {
  await useStandIn(t, server, 'referenced');
  const {guest, application} = await unpaidApplication(server);
  const urls = [];
  for (const [returnUrl, agent] of [
    ['offlineparty://app/pay', 'okhttp/4'],
    ['/app/pay', 'Mozilla/5.0 (iPhone) Mobile/15E148'],
    ['/app/pay', 'Mozilla/5.0 (Windows NT 10.0)'],
  ]) {
    const {body} = await sendCheckout(
      guest,
      application,
      {returnUrl},
      {'user-agent': agent},
    );
    urls.push(body.checkoutUrl);
  }
  assert.deepEqual(
    urls.map(url => url.split('=')[1]),
    ['app', 'mobile', 'desktop'],
  );
  const {body} = await finishPaying(
    guest,
    application,
    await payOnPage(urls[0]),
  );
  assert.equal(body.status, 'captured');
});

test('a fee of 35, which 0.1.0 could store, is declined with its reason', async t => {
  await useStandIn(t, server, 'keyed');
  const {guest, application} = await unpaidApplication(server);
  await server.db
    .updateTable('applications')
    .set({feeKrw: 35})
    .where('id', '=', application.id)
    .execute();
  const {status, body} = await sendCheckout(guest, application);
  assert.deepEqual([status, body.reason], [402, 'amount_too_small']);
});

test('a reloaded failure counts once, and words put in its address are not shown', async t => {
  await useStandIn(t, server, 'capturing');
  const {guest, application} = await unpaidApplication(server);
  await sendCheckout(guest, application);
  const {returnUrl} = await server.db
    .selectFrom('checkouts')
    .select('returnUrl')
    .executeTakeFirst();
  for (let loads = 0; loads < 2; loads++) {
    await fetch(`${returnUrl}&code=call+this+number`, {redirect: 'manual'});
  }
  const {items} = await guest.get('/payments');
  assert.deepEqual(
    items.map(item => item.failureReason),
    ['other'],
  );
});

test('a slow confirm outlasts its request and the hold, and is not sent again meanwhile', async t => {
  const processor = await useStandIn(t, server, 'referenced', {
    patienceMs: 50,
    doubtMs: 60_000,
  });
  const scene = await unpaidApplication(server, ONE_INSTANT_SEAT);
  const {guest, application} = scene;
  let answer;
  processor.faults.confirm = act =>
    new Promise(resolve => (answer = resolve)).then(act);
  assert.deepEqual(verdict(await pay(guest, application)), [
    504,
    'payment_pending',
  ]);
  server.ctx.gateway.patienceMs = 10_000;
  assert.equal((await sendPayment(guest, application, 'again')).status, 504);
  await passMinutes(11);
  assert.equal(await statusOf(scene), 'pending_payment');
  answer();
  await until(async () => (await statusOf(scene)) === 'approved');
  assert.deepEqual(processor.calls, ['confirm', 'lookUp']);
});

test('a guest who pays and closes the browser gets the seat, however late we hear', async t => {
  const processor = await useStandIn(t, server, 'capturing');
  const scene = await unpaidApplication(server, ONE_INSTANT_SEAT);
  await checkOut(scene.guest, scene.application);
  processor.faults.lookUp = down;
  await passMinutes(60);
  await sweeps.run();
  assert.equal(await statusOf(scene), 'pending_payment');
  processor.faults.lookUp = null;
  await sweeps.run();
  assert.equal(await statusOf(scene), 'approved');
  assert.equal((await noticesOf(scene.guest, 'approved')).length, 1);
});

test('a late checkout gets five minutes; a charge after that is refunded by itself', async t => {
  const processor = await useStandIn(t, server, 'capturing');
  const scene = await unpaidApplication(server, ONE_INSTANT_SEAT);
  const {guest, event, application} = scene;
  await passMinutes(9);
  const {body} = await sendCheckout(guest, application);
  for (const [minutes, status] of [
    [4, 'pending_payment'],
    [1, 'cancelled'],
  ]) {
    await passMinutes(minutes);
    await sweeps.run();
    assert.equal(await statusOf(scene), status);
  }
  assert.equal(
    (await fetch(body.checkoutUrl, {redirect: 'manual'})).status,
    303,
  );
  processor.books.charge(application.id, 30000);
  await sweeps.run();
  assert.equal(await statusOf(scene), 'refunded');
  assert.deepEqual(processor.booksOf(application), [30000, 30000]);
  assert.equal((await guest.get(`/events/${event.id}`)).seatsLeft, 1);
});

test('no page is given out for a hold that lapsed while the checkout opened', async t => {
  await useStandIn(t, server, 'capturing');
  const {guest, application} = await unpaidApplication(
    server,
    ONE_INSTANT_SEAT,
  );
  const {openCheckout} = server.ctx.gateway;
  server.ctx.gateway.openCheckout = request =>
    passMinutes(11).then(() => openCheckout(request));
  assert.deepEqual(verdict(await sendCheckout(guest, application)), [
    409,
    'application_ended',
  ]);
});

test('a checkout is forgotten once it is paid, or a day after it expires', async t => {
  await useStandIn(t, server, 'keyed');
  const [paid, left] = [
    await unpaidApplication(server),
    await unpaidApplication(server),
  ];
  await pay(paid.guest, paid.application);
  await sendCheckout(left.guest, left.application);
  const stored = server.db.selectFrom('checkouts').select('applicationId');
  await passMinutes(24 * 60);
  assert.deepEqual(await stored.execute(), [
    {applicationId: left.application.id},
  ]);
  await passMinutes(30);
  assert.deepEqual(await stored.execute(), []);
});

test('a webhook proves nothing, and makes the server look', async t => {
  const processor = await useStandIn(t, server, 'capturing');
  const scene = await unpaidApplication(server);
  const {guest, event, application} = scene;
  for (const order of [application, event, {id: 'another-shop-1'}, {id: [1]}]) {
    assert.equal((await sendWebhook(order)).status, 200);
  }
  assert.deepEqual(processor.calls, ['lookUp']);
  assert.equal(await statusOf(scene), 'pending_payment');
  assert.equal(
    (await server.visitor.send('POST', '/payments/webhook')).status,
    400,
  );

  await checkOut(guest, application);
  processor.faults.lookUp = down;
  assert.equal((await sendWebhook(application)).status, 503);
  processor.faults.lookUp = null;
  await Promise.all([sendWebhook(application), sendWebhook(application)]);
  assert.equal(await statusOf(scene), 'pending_review');
  assert.equal((await guest.get('/payments')).items.length, 1);
});

test('a charge for another amount buys no seat and goes back, whoever finds it', async t => {
  const processor = await useStandIn(t, server, 'capturing');
  for (const find of [
    ({comeBack}) => comeBack(),
    ({guest, application}) => sendPayment(guest, application, application.id),
    sweeps.run,
  ]) {
    const {guest, event, application} = await unpaidApplication(
      server,
      ONE_INSTANT_SEAT,
    );
    const comeBack = await checkOut(guest, application, {amount: 100});
    await find({guest, application, comeBack});
    const {status, endReason, qr} = await reread(guest, application);
    assert.deepEqual([status, endReason, qr], ['refunded', 'voided', null]);
    assert.deepEqual(processor.booksOf(application), [100, 100]);
    assert.equal((await guest.get(`/events/${event.id}`)).seatsLeft, 1);
  }
});

test("a refund in the processor's console is booked, and a whole one ends the ticket", async t => {
  const processor = await useStandIn(t, server, 'capturing');
  const {guest, event, application} = await unpaidApplication(
    server,
    ONE_INSTANT_SEAT,
  );
  await pay(guest, application);
  for (const [amountKrw, expected] of [
    [5000, ['approved', 5000, 0]],
    [25000, ['refunded', 30000, 1]],
  ]) {
    processor.refundInConsole(application, amountKrw);
    await Promise.all([sendWebhook(application), sendWebhook(application)]);
    const {status, payment} = await reread(guest, application);
    const {seatsLeft} = await guest.get(`/events/${event.id}`);
    assert.deepEqual([status, payment.refundedKrw, seatsLeft], expected);
  }
  assert.ok(!processor.calls.includes('refund'));
});
