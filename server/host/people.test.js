import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {MAX_WAITING_NOTICES} from '../../rules/hosting.js';
import {verdict} from '../testkit/client.js';
import {TEST_START, startServer} from '../testkit/server.js';
import {at, checkIn, idsOf, listed, noticesOf} from './desk.testkit.js';

const server = await startServer();
after(server.close);
beforeEach(() => server.setClock(TEST_START));

test('removing a guest ends their seat, ticket and chat, refunds the rest and tells them why', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const event = await server.event(host, {startsAt: at(1), feeKrw: 30000});
  const ticket = await server.ticket(host, guest, event);
  const stayer = await server.ticket(host, await server.guest(), event);
  const remove = ({id}, reason = '폭언') =>
    host.send('POST', `/host/applications/${id}/remove`, {reason});
  await host.post(`/payments/${ticket.payment.id}/refund`, {amountKrw: 5000});

  assert.deepEqual(verdict(await remove(ticket, ' ')), [400, 'invalid_input']);
  const {body} = await remove(ticket);
  assert.deepEqual([body.status, body.endReason], ['refunded', 'removed']);
  assert.equal(
    (await host.get(`/demo/gateway/${ticket.id}`)).refundedKrw,
    30000,
  );
  assert.equal((await host.get(`/host/events/${event.id}`)).approvedCount, 1);
  assert.deepEqual(idsOf(await guest.get('/chats')), []);
  await assert.rejects(checkIn(host, ticket), /not_approved/);
  assert.equal((await noticesOf(guest, 'removed'))[0].data.hostReason, '폭언');
  assert.deepEqual(verdict(await remove(ticket)), [409, 'not_approved']);

  await server.setClock(at(4));
  assert.deepEqual(verdict(await remove(stayer)), [409, 'event_ended']);
});

test("a ban stops one business's new applications until it is lifted", async () => {
  const [host, rival, guest] = [
    await server.host(),
    await server.host(),
    await server.guest(),
  ];
  const path = `/host/bans/${guest.id}`;
  assert.equal((await host.send('PUT', path)).status, 404);
  const ticket = await server.ticket(host, guest, await server.event(host));
  await host.put(path, {reason: '폭언'});
  await host.put(path);
  await rival.delete(path);

  const {items} = await host.get('/host/bans');
  assert.deepEqual(
    items.map(({id, reason}) => [id, reason]),
    [[guest.id, '폭언']],
  );
  const {banned, status} = await listed(host, ticket);
  assert.deepEqual([banned, status], [true, 'approved']);
  const next = await server.event(host, {feeKrw: 30000});
  const refusal = await guest.send('POST', '/applications', {
    eventId: next.id,
    conditionsAccepted: true,
  });
  assert.ok([403, 409].includes(refusal.status));
  assert.doesNotMatch(JSON.stringify(refusal.body), /ban|폭언/i);
  const elsewhere = await server.apply(guest, await server.event(rival));
  assert.equal((await listed(rival, elsewhere)).banned, false);

  await host.delete(path);
  assert.equal((await server.apply(guest, next)).status, 'pending_review');
});

test("a deleted account's ban goes with it, and cannot come back", async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  await server.apply(guest, await server.event(host));
  await host.put(`/host/bans/${guest.id}`, {reason: '폭언'});
  await guest.delete('/me');
  assert.equal((await host.send('PUT', `/host/bans/${guest.id}`)).status, 404);
  assert.deepEqual(idsOf(await host.get('/host/bans')), []);
});

test("visits and no-shows count this business's past events whose door was used", async () => {
  const [host, rival] = [await server.host(), await server.host()];
  const [guest, other] = [await server.guest(), await server.guest()];
  const night = async (staff, ...whoCame) => {
    const event = await server.event(staff, {startsAt: at(1)});
    for (const person of [guest, other]) {
      const ticket = await server.ticket(staff, person, event);
      if (whoCame.includes(person)) {
        await checkIn(staff, ticket);
      }
    }
  };
  await night(host, guest);
  await night(host, guest, other);
  await night(host, other);
  await night(host);
  await night(rival, guest);
  await night(rival, other);
  const application = await server.apply(guest, await server.event(host));
  const record = async () => {
    const {visitCount, noShowCount} = await listed(host, application);
    return [visitCount, noShowCount];
  };
  assert.deepEqual(await record(), [2, 0]);
  await server.setClock(at(5));
  assert.deepEqual(await record(), [2, 1]);
});

test("an applicant is marked only while one of that event's approved guests blocks them", async () => {
  const [host, blocker, blocked] = [
    await server.host(),
    await server.guest(),
    await server.guest(),
  ];
  const event = await server.event(host);
  await server.ticket(host, blocker, await server.event(host));
  const own = await server.apply(blocker, event);
  const application = await server.apply(blocked, event);
  const isMarked = async each => (await listed(host, each)).blockedByGuest;
  await blocker.put(`/blocks/${blocked.id}`);
  assert.equal(await isMarked(application), false);

  await host.post(`/host/applications/${own.id}/approve`);
  assert.deepEqual(
    [await isMarked(application), await isMarked(own)],
    [true, false],
  );
  assert.ok(
    !JSON.stringify(await host.get('/host/queue')).includes(blocker.id),
  );
  const seen = await blocked.get(`/applications/${application.id}`);
  await blocker.delete(`/blocks/${blocked.id}`);
  assert.equal(await isMarked(application), false);
  assert.deepEqual(await blocked.get(`/applications/${application.id}`), seen);
});

test('a notice reaches only those who still wait, a limited number of times', async () => {
  const [host, seated, waiting] = [
    await server.host(),
    await server.guest(),
    await server.guest(),
  ];
  const event = await server.event(host);
  const send = () =>
    host.send('POST', `/host/events/${event.id}/notice`, {text: '내일 답해요'});
  await server.ticket(host, seated, event);
  assert.deepEqual(verdict(await send()), [409, 'nobody_waiting']);
  await server.apply(waiting, event);

  assert.deepEqual((await send()).body, {recipientCount: 1});
  assert.deepEqual(await noticesOf(seated, 'host_notice'), []);
  assert.deepEqual((await noticesOf(waiting, 'host_notice'))[0].data, {
    eventId: event.id,
    eventTitle: event.title,
    text: '내일 답해요',
  });
  for (let sent = 1; sent < MAX_WAITING_NOTICES; sent++) {
    assert.equal((await send()).status, 200);
  }
  assert.deepEqual(verdict(await send()), [409, 'too_many_notices']);
});
