import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {
  assertSound,
  FEE,
  gatewayBooks,
  noticesOf,
  paidApplication,
  reread,
  sendApplication,
  sendCancel,
  sendDecision,
  sendPayment,
  setRefundsDown,
  unpaidApplication,
} from './money.testkit.js';

const server = await startServer();
after(server.close);
afterEach(() => assertSound(server));

const fromStart = (event, hours) =>
  server.setClock(hoursAfter(event.startsAt, hours));
const ending = async (guest, application) => {
  const {status, endReason} = await reread(guest, application);
  return [status, endReason];
};

test('an approved guest who cancels 30 hours before gets 15,000 of 30,000', async () => {
  const {host, guest, event, application} = await paidApplication(server);
  await sendDecision(host, application, 'approve');
  await fromStart(event, -30);
  assert.equal((await reread(guest, application)).refundQuoteKrw, 15000);
  const {body} = await sendCancel(guest, application, {
    expectedRefundKrw: 15000,
  });
  assert.deepEqual(
    [
      body.status,
      body.refundKrw,
      body.payment.status,
      body.payment.refundedKrw,
    ],
    ['refunded', 15000, 'partially_refunded', 15000],
  );
  assert.deepEqual(await gatewayBooks(server, application), [30000, 15000]);
  assert.equal((await noticesOf(guest, 'refund'))[0].data.amountKrw, 15000);
  assert.deepEqual(verdict(await sendCancel(guest, application)), [
    409,
    'application_ended',
  ]);
});

test('a refund that has fallen since it was shown changes nothing, and cancelling ends at the start', async () => {
  const {host, guest, event, application} = await paidApplication(server);
  await sendDecision(host, application, 'approve');
  await fromStart(event, -71.99);
  const before = await reread(guest, application);
  const reply = await sendCancel(guest, application, {
    expectedRefundKrw: 30000,
  });
  assert.deepEqual(
    [...verdict(reply), reply.body.refundKrw],
    [409, 'refund_changed', 15000],
  );
  assert.deepEqual(await reread(guest, application), before);
  await fromStart(event, 0);
  assert.deepEqual(verdict(await sendCancel(guest, application)), [
    409,
    'event_started',
  ]);
});

test('once the answer is overdue, leaving before the sweep comes refunds everything', async () => {
  const answerBy = hoursAfter(await server.now(), 70);
  const leavers = [
    await paidApplication(server, {answerBy}),
    await paidApplication(server, {answerBy}),
  ];
  const [{guest, application}, deleter] = leavers;
  await server.ctx.clock.set(new Date(Date.parse(answerBy) - 1), true);
  assert.equal((await reread(guest, application)).refundQuoteKrw, 15000);
  await server.ctx.clock.set(new Date(answerBy), true);
  await sendCancel(guest, application);
  await deleter.guest.delete('/me');
  for (const leaver of leavers) {
    assert.deepEqual(
      await gatewayBooks(server, leaver.application),
      [30000, 30000],
    );
  }
});

test('a moved start lets earlier applicants, and only them, cancel for everything', async () => {
  const {host, guest, event, application} = await paidApplication(server, {
    refundRules: [],
  });
  await host.patch(`/host/events/${event.id}`, {
    startsAt: hoursAfter(event.startsAt, 1),
  });
  const later = await server.apply(await server.guest(), event);
  assert.equal(later.refundQuoteKrw, 0);
  assert.equal((await noticesOf(guest, 'event_changed')).length, 1);
  assert.equal((await sendCancel(guest, application)).body.refundKrw, 30000);
});

test('a cancelled event returns all that remains, to earlier leavers too', async () => {
  const {host, guest, event, application} = await paidApplication(server);
  const [half, none, unpaid] = await Promise.all(
    [1, 2, 3].map(() => server.guest()),
  );
  const halfBack = await server.ticket(host, half, event);
  const noneBack = await server.ticket(host, none, event);
  const {body: notPaid} = await sendApplication(unpaid, event);
  await fromStart(event, -30);
  await sendCancel(half, halfBack);
  await fromStart(event, -1);
  assert.equal((await sendCancel(none, noneBack)).body.status, 'cancelled');

  await host.post(`/host/events/${event.id}/cancel`, {reason: '폭설'});
  for (const paid of [application, halfBack, noneBack]) {
    assert.deepEqual(await gatewayBooks(server, paid), [30000, 30000]);
  }
  assert.deepEqual(await ending(guest, application), [
    'refunded',
    'event_cancelled',
  ]);
  assert.deepEqual(await ending(none, noneBack), [
    'refunded',
    'guest_cancelled',
  ]);
  assert.deepEqual(await ending(unpaid, notPaid), [
    'cancelled',
    'event_cancelled',
  ]);
  assert.equal(
    (await noticesOf(guest, 'event_cancelled'))[0].data.reason,
    '폭설',
  );
});

test('at an early answerBy, the unanswered are refunded, the unpaid cancelled and newcomers refused', async () => {
  const answerBy = hoursAfter(await server.now(), 50);
  const paid = await paidApplication(server, {answerBy});
  const free = await unpaidApplication(server, {answerBy, feeKrw: 0});
  const unpaid = await unpaidApplication(server, {answerBy});
  const endings = () =>
    Promise.all([paid, free, unpaid].map(s => ending(s.guest, s.application)));
  await server.setClock(hoursAfter(answerBy, -0.001));
  assert.deepEqual(
    (await endings()).map(([, reason]) => reason),
    [null, null, null],
  );
  await server.setClock(answerBy);
  assert.deepEqual(await endings(), [
    ['refunded', 'unanswered'],
    ['rejected', 'unanswered'],
    ['cancelled', 'unpaid'],
  ]);
  assert.deepEqual(
    await gatewayBooks(server, paid.application),
    [30000, 30000],
  );
  assert.deepEqual(verdict(await sendApplication(free.guest, paid.event)), [
    409,
    'applications_closed',
  ]);
});

test('a deadline holds even before its sweep has run', async () => {
  const paid = await paidApplication(server);
  const unpaid = await unpaidApplication(server);
  await server.ctx.clock.set(new Date(paid.event.startsAt), true);
  assert.deepEqual(
    verdict(await sendDecision(paid.host, paid.application, 'approve')),
    [409, 'answer_overdue'],
  );
  assert.deepEqual(
    verdict(await sendPayment(unpaid.guest, unpaid.application, 'sandbox-ok')),
    [409, 'applications_closed'],
  );
});

test('a bar takes guests while it runs, gives each 30 minutes, and finishes after its end', async () => {
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  const startsAt = hoursAfter(await server.now(), 1);
  const event = await server.event(host, {
    ...FEE,
    startsAt,
    applyUntil: hoursAfter(startsAt, 3),
  });
  await fromStart(event, 1);
  const first = await server.apply(guest, event);
  await fromStart(event, 1.49);
  assert.deepEqual(await ending(guest, first), ['pending_review', null]);
  await fromStart(event, 1.5);
  assert.deepEqual(await ending(guest, first), ['refunded', 'unanswered']);

  const ticket = await server.ticket(host, guest, event);
  const idsIn = async segment =>
    (await guest.get(`/applications?segment=${segment}`)).items.map(
      ({id}) => id,
    );
  const segments = () =>
    Promise.all(['upcoming', 'past', 'cancelled'].map(idsIn));
  await fromStart(event, 3);
  assert.deepEqual(await segments(), [[ticket.id], [], [first.id]]);
  await fromStart(event, 3.001);
  assert.deepEqual(await segments(), [[], [ticket.id], [first.id]]);
  assert.equal((await reread(guest, ticket)).event.status, 'finished');
});

test('with the gateway down, the seat is freed and the debt shown, then paid exactly once', async () => {
  const {host, guest, event, application} = await paidApplication(server);
  await sendDecision(host, application, 'approve');
  await setRefundsDown(server, true);
  const {body} = await sendCancel(guest, application);
  assert.deepEqual(
    [
      body.status,
      body.refundKrw,
      body.refundOwedKrw,
      body.payment.refunds[0].status,
    ],
    ['cancelled', 30000, 30000, 'owed'],
  );
  assert.equal((await guest.get(`/events/${event.id}`)).seatsLeft, 20);
  await server.ctx.sweeps.run();
  assert.deepEqual(await gatewayBooks(server, application), [30000, 0]);

  await setRefundsDown(server, false);
  await Promise.all(Array.from({length: 10}, server.ctx.sweeps.run));
  const settled = await reread(guest, application);
  assert.deepEqual([settled.status, settled.refundOwedKrw], ['refunded', 0]);
  assert.deepEqual(await gatewayBooks(server, application), [30000, 30000]);
  assert.equal((await noticesOf(guest, 'refund')).length, 1);
});

test('deleting an account refunds what is pending by the rules', async () => {
  const {guest, event, application} = await paidApplication(server);
  await fromStart(event, -30);
  await guest.delete('/me');
  assert.deepEqual(await gatewayBooks(server, application), [30000, 15000]);
});

test("a deleted guest's refund frees the right gender's seat", async () => {
  const host = await server.host();
  const event = await server.event(host, FEE);
  const people = await Promise.all(
    ['female', 'female', 'male'].map(gender => server.guest({gender})),
  );
  const tickets = await Promise.all(
    people.map(guest => server.ticket(host, guest, event)),
  );
  await fromStart(event, 4);
  for (const [index, expected] of [
    [2, [2, 0]],
    [0, [1, 0]],
  ]) {
    await people[index].delete('/me');
    await host.post(`/payments/${tickets[index].payment.id}/refund`, {
      amountKrw: 30000,
    });
    const {female, male} = (await host.get(`/events/${event.id}`)).genders;
    assert.deepEqual([female.approvedCount, male.approvedCount], expected);
  }
});
