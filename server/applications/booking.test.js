import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {reinstateUser, suspendUser} from '../reports/suspension.js';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {
  assertSound,
  FEE,
  gatewayBooks,
  noticesOf,
  outage,
  paidApplication,
  reread,
  sendApplication,
  sendCancel,
  sendPayment,
  unpaidApplication,
} from './money.testkit.js';

const server = await startServer();
after(server.close);
afterEach(() => assertSound(server));

const INSTANT = {approval: 'instant'};
const LAST_SEAT = {capacity: 1, waitingList: true, refundRules: []};
const inHours = async hours => hoursAfter(await server.now(), hours);
const seatsLeft = async (guest, {id}) =>
  (await guest.get(`/events/${id}`)).seatsLeft;

async function waiter(event, hours = 48, profile) {
  const guest = await server.guest(profile);
  const application = await server.apply(guest, event, {
    waitUntil: await inHours(hours),
  });
  return {guest, application, read: () => reread(guest, application)};
}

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

test('deleting an account passes its held seat on', async () => {
  const {guest, event} = await unpaidApplication(server, {
    ...INSTANT,
    ...LAST_SEAT,
  });
  const next = await waiter(event);
  await guest.delete('/me');
  assert.equal((await next.read()).status, 'approved');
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

test('a freed seat goes to the first in line who fits it, and alerts only get what is left over', async () => {
  const {host, guest, event, application} = await paidApplication(server, {
    ...INSTANT,
    waitingList: true,
    capacity: 2,
    genders: {female: {capacity: 1}, male: {capacity: 1}},
  });
  await server.apply(await server.guest({gender: 'male'}), event);
  const man = await waiter(event, 48, {gender: 'male'});
  const slow = await server.guest();
  const {body: paidLast} = await sendApplication(slow, event, {
    waitUntil: await inHours(48),
  });
  const first = await waiter(event);
  await sendPayment(slow, paidLast, 'sandbox-ok');
  const onlooker = await server.guest();
  await onlooker.put(`/events/${event.id}/seat-alert`);
  const line = async () =>
    [await man.read(), await first.read(), await reread(slow, paidLast)].map(
      ({waitingPlace, status}) => waitingPlace ?? status,
    );
  assert.deepEqual(await line(), [1, 1, 2]);
  assert.deepEqual(await onlooker.get(`/events/${event.id}/line`), {
    waitingCount: 2,
    byGender: true,
  });

  await sendCancel(guest, application);
  assert.deepEqual(await line(), [1, 'approved', 1]);
  assert.equal(
    (await noticesOf(first.guest, 'approved'))[0].data.fromWaitingList,
    true,
  );
  assert.deepEqual(await noticesOf(onlooker, 'seat_open'), []);

  await host.patch(`/host/events/${event.id}`, {
    capacity: 4,
    genders: {female: {capacity: 3}, male: {capacity: 1}},
  });
  assert.deepEqual(await line(), [1, 'approved', 'approved']);
  assert.equal((await noticesOf(onlooker, 'seat_open')).length, 1);
});

test('on a reviewed event the host is told of the seat, and chooses', async () => {
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  const event = await server.event(host, LAST_SEAT);
  const ticket = await server.ticket(host, guest, event);
  const next = await waiter(event);
  const onlooker = await server.guest();
  await onlooker.put(`/events/${event.id}/seat-alert`);
  await sendCancel(guest, ticket);
  assert.equal((await next.read()).waitingPlace, 1);
  assert.equal((await noticesOf(host, 'seat_for_waiter')).length, 1);
  assert.deepEqual(await noticesOf(onlooker, 'seat_open'), []);
  await sendCancel(next.guest, next.application);
  assert.equal((await noticesOf(onlooker, 'seat_open')).length, 1);
});

test('someone banned while waiting is passed over', async () => {
  const {host, guest, event, application} = await paidApplication(server, {
    ...INSTANT,
    ...LAST_SEAT,
  });
  const [banned, next] = [await waiter(event), await waiter(event)];
  await host.put(`/host/bans/${banned.guest.id}`);
  await sendCancel(guest, application);
  assert.equal((await next.read()).status, 'approved');
});

test('a waiter whose ban or suspension is lifted gets the seat that opened meanwhile', async () => {
  const byHost = method => (host, guest) =>
    host[method](`/host/bans/${guest.id}`);
  const byOperator = decide => (_, guest) =>
    server.ctx.transaction(tx => decide(tx, guest.id, tx.clock.now()));
  for (const [bar, lift] of [
    ['put', 'delete'].map(byHost),
    [suspendUser, reinstateUser].map(byOperator),
  ]) {
    const {host, guest, event, application} = await paidApplication(server, {
      ...INSTANT,
      ...LAST_SEAT,
    });
    const barred = await waiter(event);
    await bar(host, barred.guest);
    await sendCancel(guest, application);
    assert.equal(await seatsLeft(guest, event), 1);
    await lift(host, barred.guest);
    assert.equal(await seatsLeft(guest, event), 0);
  }
});

test('a seat alert is not sent to someone who has since got a seat, or been banned', async () => {
  const {host, event} = await paidApplication(server, {
    ...INSTANT,
    ...LAST_SEAT,
  });
  const [seated, banned] = [await server.guest(), await server.guest()];
  for (const guest of [seated, banned]) {
    await guest.put(`/events/${event.id}/seat-alert`);
    await server.apply(guest, event, {waitUntil: await inHours(48)});
  }
  await sendCancel(
    banned,
    (await banned.get(`/events/${event.id}`)).myApplication,
  );
  await host.put(`/host/bans/${banned.id}`);
  await host.patch(`/host/events/${event.id}`, {capacity: 5});
  for (const guest of [seated, banned]) {
    assert.deepEqual(await noticesOf(guest, 'seat_open'), []);
  }
});

test('waiting never costs a won, on an event that otherwise refunds nothing', async () => {
  const {guest, event, application} = await paidApplication(server, {
    ...INSTANT,
    ...LAST_SEAT,
  });
  const [winner, leaver, unlucky, keeper] = [
    await waiter(event, 10),
    await waiter(event, 10),
    await waiter(event, 10),
    await waiter(event, 20),
  ];
  await sendCancel(leaver.guest, leaver.application);
  await sendCancel(guest, application);
  await server.setClock(await inHours(11));
  assert.equal((await unlucky.read()).endReason, 'unanswered');
  assert.equal((await winner.read()).status, 'approved');
  await sendCancel(winner.guest, winner.application);
  for (const each of [winner, leaver, unlucky]) {
    assert.deepEqual(
      await gatewayBooks(server, each.application),
      [30000, 30000],
    );
  }
  await server.setClock(await inHours(10.01));
  const kept = await keeper.read();
  assert.deepEqual([kept.status, kept.refundQuoteKrw], ['approved', 0]);
});

test('a wait needs a full event that offers one, and a deadline that can come', async () => {
  const {host, event} = await paidApplication(server, {
    ...INSTANT,
    ...LAST_SEAT,
  });
  const guest = await server.guest();
  const wait = async hours =>
    sendApplication(guest, event, {waitUntil: await inHours(hours)});
  for (const hours of [0, 101]) {
    const {status, body} = await wait(hours);
    assert.deepEqual([status, body.field], [400, 'waitUntil']);
  }
  await host.patch(`/host/events/${event.id}`, {waitingList: false});
  assert.deepEqual(verdict(await wait(1)), [409, 'event_full']);
  await host.patch(`/host/events/${event.id}`, {
    capacity: 2,
    waitingList: true,
  });
  const {body} = await wait(1);
  assert.deepEqual(
    [body.waitUntil, body.heldUntil],
    [null, await inHours(1 / 6)],
  );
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
