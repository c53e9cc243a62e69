import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {
  assertSound,
  FEE,
  gatewayBooks,
  newKey,
  noticesOf,
  outage,
  paidApplication,
  reread,
  seatsLeft,
  sendApplication,
  sendPayment,
  unpaidApplication,
} from './money.testkit.js';

const server = await startServer();
after(server.close);
afterEach(() => assertSound(server));

const INSTANT = {approval: 'instant'};
const inHours = async hours => hoursAfter(await server.now(), hours);

test('a free instant event gives numbered tickets at once, and asks the host nothing', async () => {
  const host = await server.host();
  const event = await server.event(host, {...INSTANT, capacity: 2});
  const book = async () => sendApplication(await server.guest(), event);
  for (const guestNumber of [1, 2]) {
    const {body} = await book();
    assert.deepEqual(
      [body.status, body.guestNumber],
      ['approved', guestNumber],
    );
    assert.ok(body.qr.includes(body.checkInCode));
  }
  assert.deepEqual(verdict(await book()), [409, 'event_full']);
  assert.deepEqual(await noticesOf(host, 'new_application'), []);
});

test('a held seat is nobody else’s, survives a decline, and becomes a ticket on payment', async () => {
  const {guest, event, application} = await unpaidApplication(server, {
    ...INSTANT,
    capacity: 1,
  });
  assert.equal(application.heldUntil, await inHours(1 / 6));
  const shown = await guest.get(`/events/${event.id}`);
  assert.deepEqual([shown.seatsLeft, shown.approvedCount], [0, 0]);
  assert.deepEqual(
    verdict(await sendApplication(await server.guest(), event)),
    [409, 'event_full'],
  );
  await sendPayment(guest, application, 'sandbox-declined');
  await sendPayment(guest, application, 'sandbox-ok');
  const {status, heldUntil, steps} = await reread(guest, application);
  assert.deepEqual([status, heldUntil], ['approved', null]);
  assert.deepEqual(
    steps.map(({kind, amountKrw}) => [kind, amountKrw]),
    [
      ['applied', null],
      ['paid', 30000],
      ['approved', null],
    ],
  );
});

test('a checkout’s key gives its first page again, and a retry after an outage is judged afresh', async t => {
  const {host, guest, application} = await unpaidApplication(server, INSTANT);
  const body = {applicationId: application.id, method: 'card'};
  const open = key => guest.send('POST', '/payments/checkout', body, key);
  const [answered, cutShort] = [newKey(), newKey()];
  const {checkoutUrl} = (await open(answered)).body;
  assert.deepEqual((await open(answered)).body, {checkoutUrl});
  t.mock.method(server.ctx.gateway, 'openCheckout', outage, {times: 1});
  assert.equal((await open(cutShort)).status, 503);
  await host.put(`/host/bans/${guest.id}`);
  assert.deepEqual(verdict(await open(cutShort)), [409, 'cannot_apply']);
});

test('a hold that has run out takes no payment, swept or not, and gives its seat back', async () => {
  const {guest, event, application} = await unpaidApplication(server, {
    ...INSTANT,
    capacity: 1,
  });
  await server.ctx.clock.set(new Date(application.heldUntil), true);
  assert.deepEqual(
    verdict(await sendPayment(guest, application, 'sandbox-ok')),
    [409, 'payment_overdue'],
  );
  await server.setClock(application.heldUntil);
  assert.equal((await reread(guest, application)).endReason, 'unpaid');
  assert.deepEqual(await gatewayBooks(server, application), [0, 0]);
  assert.equal(await seatsLeft(guest, event), 1);
});

test('a hold lasts until a charge under way is settled', async t => {
  const {guest, event, application} = await unpaidApplication(server, {
    ...INSTANT,
    capacity: 1,
  });
  await sendPayment(guest, application, 'sandbox-lost-reply');
  const lookUp = t.mock.method(server.ctx.gateway, 'lookUp', outage);
  await server.setClock(await inHours(1));
  assert.equal(await seatsLeft(guest, event), 0);
  lookUp.mock.restore();
  await server.ctx.sweeps.run();
  assert.equal((await reread(guest, application)).status, 'approved');
  assert.deepEqual(await gatewayBooks(server, application), [30000, 0]);
});

test('a door fee is frozen by gender, shown on the receipt, and never charged', async () => {
  const {host, guest, event, application, payment} = await paidApplication(
    server,
    {
      feeKrw: 10000,
      doorFeeKrw: 20000,
      genders: {female: {doorFeeKrw: 15000}},
    },
  );
  await host.patch(`/host/events/${event.id}`, {
    genders: {female: {doorFeeKrw: 40000}},
  });
  const {doorFeeKrw, refundQuoteKrw} = await reread(guest, application);
  assert.deepEqual(
    [doorFeeKrw, payment.doorFeeKrw, refundQuoteKrw],
    [15000, 15000, 10000],
  );
  assert.deepEqual(await gatewayBooks(server, application), [10000, 0]);
});

test('everything comes back until approval, by the policy that the guest applied under', async () => {
  const {host, guest, event, application} = await paidApplication(server, {
    refundInReview: true,
    refundRules: [],
  });
  await host.patch(`/host/events/${event.id}`, {refundInReview: false});
  assert.equal((await reread(guest, application)).refundQuoteKrw, 30000);
  assert.equal(
    (await server.apply(await server.guest(), event)).refundQuoteKrw,
    0,
  );
  await host.post(`/host/applications/${application.id}/approve`);
  assert.equal((await reread(guest, application)).refundQuoteKrw, 0);
});

test('each question needs an answer, both are kept, and a decline carries its reason', async () => {
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  const questions = ['직업은?', '좋아하는 술은?'];
  const event = await server.event(host, {...FEE, questions});
  for (const answers of [
    undefined,
    ['간호사'],
    ['간호사', ' '],
    ['가', '나', '다'],
  ]) {
    const {status, body} = await sendApplication(guest, event, {answers});
    assert.equal(status, 400);
    assert.match(body.field, /^answers/);
  }
  const application = await server.apply(guest, event, {
    answers: [' 간호사 ', '하이볼'],
  });
  await host.patch(`/host/events/${event.id}`, {questions: []});
  const reason = '성비가 맞지 않아요';
  await host.post(`/host/applications/${application.id}/reject`, {reason});
  const declined = await reread(guest, application);
  assert.deepEqual(
    [declined.questions, declined.answers, declined.hostReason],
    [questions, ['간호사', '하이볼'], reason],
  );
  assert.equal((await noticesOf(guest, 'rejected'))[0].data.hostReason, reason);
});

test('the address is shown before approval only where the host has made it public', async () => {
  const address = '서울 중구 을지로 1';
  const {host, guest, event, application} = await unpaidApplication(server, {
    address,
  });
  assert.ok(!JSON.stringify(application).includes(address));
  await host.patch(`/host/events/${event.id}`, {addressPublic: true});
  assert.equal((await reread(guest, application)).event.address, address);
});
