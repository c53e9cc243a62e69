import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {readTicketQr} from '../../rules/ticket.js';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer, TEST_START} from '../testkit/server.js';
import {
  FEE,
  gatewayBooks,
  newKey,
  noticesOf,
  paidApplication,
  reread,
  sendApplication,
  sendCancel,
  sendDecision,
  sendPayment,
  unpaidApplication,
} from './money.testkit.js';

const server = await startServer();
after(server.close);

const host = await server.host();
const guests = (...genders) =>
  Promise.all(genders.map(gender => server.guest({gender})));
const edit = (event, changes) =>
  host.patch(`/host/events/${event.id}`, changes);
const ONE_EACH = {
  capacity: 2,
  genders: {female: {capacity: 1}, male: {capacity: 1}},
};

test('the address and the ticket appear on approval, live, and go with the seat', async () => {
  const guest = await server.guest();
  const event = await server.event(host, {...FEE, address: '테헤란로 1'});
  const waiting = await server.apply(guest, event, {message: ' 안녕하세요 '});
  const secrets = a => [a.event.address, a.qr, a.checkInCode];
  assert.deepEqual(
    [waiting.status, waiting.message, waiting.answerDueAt, ...secrets(waiting)],
    ['pending_review', '안녕하세요', event.startsAt, null, null, null],
  );
  assert.equal(
    (await noticesOf(host, 'new_application'))[0].targetId,
    event.id,
  );

  const changed = once(await server.connect(guest), 'application:changed');
  const {body: decided} = await sendDecision(host, waiting, 'approve');
  assert.deepEqual(await changed, [
    {applicationId: waiting.id, eventId: event.id, status: 'approved'},
  ]);
  const ticket = await reread(guest, waiting);
  assert.deepEqual(readTicketQr(ticket.qr), {
    applicationId: ticket.id,
    checkInCode: ticket.checkInCode,
  });
  assert.equal(ticket.event.address, '테헤란로 1');
  assert.deepEqual(
    ticket.steps.map(step => step.kind),
    ['applied', 'paid', 'approved'],
  );
  assert.ok(!JSON.stringify(decided).includes(ticket.checkInCode));
  assert.equal((await noticesOf(guest, 'approved')).length, 1);

  assert.deepEqual(secrets((await sendCancel(guest, ticket)).body), [
    null,
    null,
    null,
  ]);
  assert.equal((await guest.get(`/events/${event.id}`)).seatsLeft, 20);
});

test('apply tapped twice makes one application, with or without a key', async () => {
  const [first, second] = await guests('female', 'male');
  const event = await server.event(host);
  const tapTwice = (guest, key) =>
    Promise.all([1, 2].map(() => sendApplication(guest, event, {}, key)));
  const keyed = await tapTwice(first, newKey());
  assert.deepEqual([keyed[0].status, keyed[0].body], [200, keyed[1].body]);
  const [made, refused] = (await tapTwice(second)).sort(
    (a, b) => a.status - b.status,
  );
  assert.deepEqual(
    [...verdict(refused), refused.body.applicationId],
    [409, 'already_applied', made.body.id],
  );
});

test('someone who cannot join is told why, and nothing is stored', async () => {
  const guest = await server.guest();
  for (const [expected, changes, form] of [
    [[404, 'not_found'], {status: 'draft'}],
    [[409, 'birth_year_out_of_range'], {genders: {female: {bornTo: 1995}}}],
    [
      [409, 'gender_not_admitted'],
      {genders: {female: {capacity: 0}, male: {capacity: 20}}},
    ],
    [[400, 'invalid_input'], {}, {conditionsAccepted: false}],
    [[400, 'invalid_input'], {}, {message: '가'.repeat(501)}],
  ]) {
    const event = await server.event(host, changes);
    assert.deepEqual(
      verdict(await sendApplication(guest, event, form)),
      expected,
    );
  }
  assert.deepEqual(
    verdict(await sendApplication(host, await server.event(host))),
    [409, 'own_event'],
  );
  assert.deepEqual((await guest.get('/applications')).items, []);
});

test('an application freezes its terms, and stale terms are refused', async () => {
  const [early, late] = await guests('male', 'male');
  const event = await server.event(host, {
    ...FEE,
    genders: {male: {feeKrw: 40000}},
  });
  const {body: application} = await sendApplication(early, event);
  await edit(event, {genders: {male: {feeKrw: 50000}}, refundRules: []});
  const stale = await sendApplication(late, event, {
    termsVersion: event.termsVersion,
  });
  assert.deepEqual(verdict(stale), [409, 'terms_changed']);
  assert.equal((await server.apply(late, event)).payment.amountKrw, 50000);
  await sendPayment(early, application, 'sandbox-ok');
  await sendCancel(early, application);
  assert.deepEqual(await gatewayBooks(server, application), [40000, 40000]);
});

test('a guest may apply again after cancelling, but not after a decline', async () => {
  const guest = await server.guest();
  for (const [changes, status] of [
    [{}, 'rejected'],
    [FEE, 'refunded'],
  ]) {
    const event = await server.event(host, changes);
    await sendCancel(guest, await server.apply(guest, event));
    const {body} = await sendDecision(
      host,
      await server.apply(guest, event),
      'reject',
    );
    assert.deepEqual(
      [body.status, body.endReason, body.refundKrw],
      [status, 'declined', event.feeKrw],
    );
    assert.deepEqual(verdict(await sendApplication(guest, event)), [
      409,
      'declined_before',
    ]);
  }
});

test('only a paid application in review can be answered', async () => {
  const scene = await unpaidApplication(server);
  const approve = async () =>
    verdict(await sendDecision(scene.host, scene.application, 'approve'));
  assert.deepEqual(await approve(), [409, 'not_in_review']);
  await sendPayment(scene.guest, scene.application, 'sandbox-ok');
  await scene.host.patch(`/host/events/${scene.event.id}`, {status: 'closed'});
  assert.deepEqual(await approve(), [200, undefined]);
  assert.deepEqual(await approve(), [409, 'not_in_review']);
});

test("a gender's full seats stop approving, applying and paying, but not the other gender", async () => {
  const [seated, waiting, unpaid, late, man] = await guests(
    ...Array(4).fill('female'),
    'male',
  );
  const event = await server.event(host, {...FEE, ...ONE_EACH});
  const inReview = await server.apply(waiting, event);
  const {body: notPaid} = await sendApplication(unpaid, event);
  await server.ticket(host, seated, event);
  for (const reply of [
    await sendDecision(host, inReview, 'approve'),
    await sendPayment(unpaid, notPaid, 'sandbox-ok'),
    await sendApplication(late, event),
  ]) {
    assert.deepEqual(verdict(reply), [409, 'event_full']);
  }
  assert.deepEqual(await gatewayBooks(server, notPaid), [0, 0]);
  assert.equal((await server.ticket(host, man, event)).status, 'approved');
});

test('a seat alert goes once, to those who could take the seat', async () => {
  const [her, him, woman, man, leaver] = await guests(
    'female',
    'male',
    'female',
    'male',
    'female',
  );
  const event = await server.event(host, ONE_EACH);
  const alert = `/events/${event.id}/seat-alert`;
  assert.deepEqual(verdict(await woman.send('PUT', alert)), [
    409,
    'seats_available',
  ]);
  const ticket = await server.ticket(host, her, event);
  await server.ticket(host, him, event);
  await Promise.all([woman, woman, man, leaver].map(guest => guest.put(alert)));
  await leaver.delete(alert);
  const told = () =>
    Promise.all(
      [woman, man, leaver].map(
        async guest => (await noticesOf(guest, 'seat_open')).length,
      ),
    );

  await sendCancel(her, ticket);
  assert.deepEqual(await told(), [1, 0, 0]);
  assert.deepEqual(
    [await woman.get(alert), await man.get(alert)],
    [{subscribed: false}, {subscribed: true}],
  );
  await edit(event, {
    capacity: 3,
    genders: {female: {capacity: 1}, male: {capacity: 2}},
  });
  assert.deepEqual(await told(), [1, 1, 0]);
});

test('bulk approval seats people in the order given, with a result each; the rest are refunded', async () => {
  const people = await guests('female', 'female', 'male');
  const event = await server.event(host, {...FEE, ...ONE_EACH});
  const [first, second, third] = await Promise.all(
    people.map(guest => server.apply(guest, event)),
  );
  const {application: elsewhere} = await paidApplication(server);
  const {results} = await host.post(`/host/events/${event.id}/decisions`, {
    decision: 'approve',
    applicationIds: [second, first, second, elsewhere, third].map(({id}) => id),
  });
  assert.deepEqual(results, [
    {applicationId: second.id, ok: true, status: 'approved'},
    {
      applicationId: first.id,
      ok: false,
      code: 'event_full',
      status: 'pending_review',
    },
    {applicationId: elsewhere.id, ok: false, code: 'not_found'},
    {applicationId: third.id, ok: true, status: 'approved'},
  ]);

  const declineRest = expectedCount =>
    host.send('POST', `/host/events/${event.id}/decline-rest`, {expectedCount});
  assert.deepEqual(verdict(await declineRest(0)), [409, 'applicants_changed']);
  assert.deepEqual((await declineRest(1)).body, {
    declinedCount: 1,
    refundKrw: 30000,
  });
  assert.deepEqual(await gatewayBooks(server, first), [30000, 30000]);
  assert.deepEqual(await gatewayBooks(server, second), [30000, 0]);
});

test('a checked-in guest cannot cancel', async () => {
  const guest = await server.guest();
  const event = await server.event(host, {startsAt: hoursAfter(TEST_START, 1)});
  const ticket = await server.ticket(host, guest, event);
  await host.post('/checkins', {eventId: event.id, qr: ticket.qr});
  assert.deepEqual(verdict(await sendCancel(guest, ticket)), [
    409,
    'already_checked_in',
  ]);
});

test('my applications page through each segment exactly once', async () => {
  const guest = await server.guest();
  const event = await server.event(host);
  const cancelled = [];
  while (cancelled.length < 21) {
    const {body} = await sendApplication(guest, await server.event(host));
    await sendCancel(guest, body);
    cancelled.push(body.id);
  }
  const later = await server.ticket(host, guest, event);
  const sooner = await server.apply(
    guest,
    await server.event(host, {startsAt: hoursAfter(TEST_START, 5)}),
  );
  const list = query => guest.get(`/applications?segment=${query}`);
  assert.deepEqual((await list('upcoming')).items, [sooner, later]);
  const first = await list('cancelled');
  const second = await list(`cancelled&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({id}) => id).sort(),
    cancelled.sort(),
  );
  assert.equal(second.nextCursor, null);
});
