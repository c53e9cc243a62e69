import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {openDoor} from './door.testkit.js';

const server = await startServer();
after(server.close);

const admit = (staff, {id}, body, headers) =>
  staff.send('POST', `/host/applications/${id}/admit`, body, headers);
const applicantsOf = async (staff, {id}) =>
  (await staff.get(`/host/events/${id}/door/applicants`)).items;

test('door staff see a walk-in without their message, and approve and admit them once', async () => {
  const {host, event, guests, log} = await openDoor(server, [{}], {
    doorFeeKrw: 15000,
  });
  const helper = await server.colleague(host, 'door');
  const guest = await server.guest();
  const application = await server.apply(guest, event, {message: '매니저님께'});
  const banned = await server.guest();
  await server.apply(banned, event);
  await host.put(`/host/bans/${banned.id}`);
  await guests[0].put(`/blocks/${guest.id}`);
  assert.equal((await applicantsOf(host, event))[0].blockedByGuest, true);
  assert.deepEqual(await applicantsOf(helper, event), [
    {
      id: guest.id,
      applicationId: application.id,
      nickname: '봄날',
      gender: 'female',
      birthYear: 1996,
      guestNumber: null,
      doorFeeKrw: 15000,
      reviewSince: await server.now(),
      blockedByGuest: false,
    },
  ]);

  const key = {'idempotency-key': 'first-tap'};
  const {body} = await admit(helper, application, undefined, key);
  const ticket = await guest.get(`/applications/${application.id}`);
  assert.deepEqual(
    [
      ticket.status,
      ticket.checkedInAt,
      body.doorFeeKrw,
      body.guest.guestNumber,
    ],
    ['approved', await server.now(), 15000, 2],
  );
  assert.deepEqual(
    (await admit(helper, application, undefined, key)).body.checkedInAt,
    body.checkedInAt,
  );
  assert.deepEqual(verdict(await admit(host, application)), [
    409,
    'already_checked_in',
  ]);
  assert.equal((await log())[0].staff.id, helper.id);
  assert.deepEqual(await applicantsOf(helper, event), []);
});

test('a ban holds against a door that still lists the applicant', async () => {
  const {host, event} = await openDoor(server, []);
  const helper = await server.colleague(host, 'door');
  const application = await server.apply(await server.guest(), event);
  await host.put(`/host/bans/${application.userId}`);
  assert.deepEqual(verdict(await admit(helper, application)), [
    422,
    'not_approved',
  ]);
  await host.delete(`/host/bans/${application.userId}`);
  assert.equal((await admit(helper, application)).status, 200);
});

test('a running night whose answers were due the day before can be opened to walk-ins', async () => {
  const host = await server.host();
  const event = await server.event(host);
  const {startsAt, endsAt} = event;
  const path = `/host/events/${event.id}`;
  await host.patch(path, {answerBy: hoursAfter(startsAt, -24)});
  await server.setClock(hoursAfter(startsAt, 0.5));
  await host.patch(path, {applyUntil: endsAt, answerBy: startsAt});
  const walkIn = await server.apply(await server.guest(), event);
  assert.equal((await admit(host, walkIn)).status, 200);
});

test('nobody is approved outside the window, or before paying', async () => {
  const {host, event} = await openDoor(server, [], {feeKrw: 10000});
  const unpaid = await (
    await server.guest()
  ).post('/applications', {eventId: event.id, conditionsAccepted: true});
  assert.deepEqual(verdict(await admit(host, unpaid)), [422, 'not_approved']);

  const later = await server.event(host);
  const early = await server.apply(await server.guest(), later);
  assert.deepEqual(verdict(await admit(host, early)), [422, 'too_early']);
  assert.equal((await applicantsOf(host, later)).length, 1);
});

test("only a manager adds a seat, to the guest's own share, and only when none is left", async () => {
  const {host, event} = await openDoor(server, [{}], {
    capacity: 2,
    genders: {female: {capacity: 1}, male: {capacity: 1}},
    waitingList: true,
  });
  const helper = await server.colleague(host, 'door');
  const woman = await server.apply(await server.guest(), event, {
    waitUntil: event.startsAt,
  });
  const man = await server.apply(await server.guest({gender: 'male'}), event);
  assert.deepEqual(verdict(await admit(host, woman)), [409, 'event_full']);
  assert.deepEqual(verdict(await admit(helper, woman, {addSeat: true})), [
    403,
    'manager_only',
  ]);

  const replies = await Promise.all(
    [woman, woman, man].map(each => admit(host, each, {addSeat: true})),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 200, 409]);
  const {capacity, genders, seatsLeft} = await host.get(`/events/${event.id}`);
  assert.deepEqual(
    [capacity, genders.female.capacity, genders.male.capacity, seatsLeft],
    [3, 2, 1, 0],
  );
  const staleEdit = await host.send('PATCH', `/host/events/${event.id}`, {
    title: '새 제목',
    version: event.version,
  });
  assert.deepEqual(verdict(staleEdit), [409, 'stale_version']);
});

test('the list and the verdict give the door fee that each guest agreed to', async () => {
  const {host, event, guests, scan, list} = await openDoor(
    server,
    [{}, {gender: 'male'}],
    {
      doorFeeKrw: 10000,
      genders: {male: {doorFeeKrw: 20000}},
    },
  );
  await host.patch(`/host/events/${event.id}`, {doorFeeKrw: 99000});
  assert.deepEqual(
    (await list()).guests
      .map(guest => [guest.guestNumber, guest.doorFeeKrw])
      .sort(),
    [
      [1, 10000],
      [2, 20000],
    ],
  );
  assert.equal((await scan({qr: guests[0].ticket.qr})).body.doorFeeKrw, 10000);

  const next = await server.event(host);
  await server.ticket(host, guests[0], next);
  assert.equal(
    (await host.get(`/host/events/${next.id}/door`)).guests[0].visitCount,
    1,
  );
});
