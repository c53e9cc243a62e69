import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {reinstateUser, suspendUser} from '../reports/suspension.js';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {
  assertSound,
  gatewayBooks,
  noticesOf,
  paidApplication,
  reread,
  seatsLeft,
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

async function waiter(event, hours = 48, profile) {
  const guest = await server.guest(profile);
  const application = await server.apply(guest, event, {
    waitUntil: await inHours(hours),
  });
  return {guest, application, read: () => reread(guest, application)};
}

test('deleting an account passes its held seat on', async () => {
  const {guest, event} = await unpaidApplication(server, {
    ...INSTANT,
    ...LAST_SEAT,
  });
  const next = await waiter(event);
  await guest.delete('/me');
  assert.equal((await next.read()).status, 'approved');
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
