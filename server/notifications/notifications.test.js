import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {allOf, openRoom} from '../chat/chat.testkit.js';
import {hoursAfter} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {notify} from './notify.js';
import {sendDueReminders} from './reminders.js';

const server = await startServer();
after(server.close);

const unreadOf = async person =>
  (await person.get('/notifications/unread')).count;
const noticesOf = async (person, wanted) =>
  (await allOf(person, '/notifications')).filter(({kind}) => kind === wanted);
const remindersOf = async person =>
  (await noticesOf(person, 'reminder')).map(({data}) => data.hoursBefore);

test('the inbox pages, counts, marks and deletes, for its owner only', async () => {
  const [owner, other] = [await server.guest(), await server.guest()];
  const notice = {userId: owner.id, kind: 'refund', targetId: owner.id};
  await notify(server.ctx, Array(45).fill(notice), server.ctx.clock.now());
  const ids = (await allOf(owner, '/notifications')).map(({id}) => id);
  assert.equal(new Set(ids).size, 45);

  await other.post('/notifications/read', {ids});
  await other.post('/notifications/delete', {ids});
  assert.deepEqual([await unreadOf(owner), await unreadOf(other)], [45, 0]);

  await owner.post('/notifications/read', {ids: ids.slice(0, 5)});
  assert.equal(await unreadOf(owner), 40);
  await owner.post('/notifications/delete', {ids: ids.slice(0, -1)});
  await owner.post('/notifications/read', {ids});
  const left = await allOf(owner, '/notifications');
  assert.deepEqual(
    left.map(({id, read}) => [id, read]),
    [[ids.at(-1), true]],
  );
  for (const body of [{}, {ids: []}, {ids: Array(501).fill(ids[0])}]) {
    const {status} = await owner.send('POST', '/notifications/delete', body);
    assert.equal(status, 400);
  }
});

test('staff get no notice of an applicant they have blocked, who still waits in the list', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const socket = await server.connect(host);
  const told = [];
  socket.on('notification:new', ({targetId}) => told.push(targetId));
  const [earlier, later] = [await server.event(host), await server.event(host)];
  await server.apply(guest, earlier);
  await host.put(`/blocks/${guest.id}`);
  await server.apply(guest, later);

  await socket.emitWithAck('room:join', {});
  assert.deepEqual(told, [earlier.id]);
  assert.deepEqual(await noticesOf(host, 'new_application'), []);
  assert.equal(await unreadOf(host), 0);
  assert.equal((await host.get(`/host/events/${later.id}`)).counts.pending, 1);
});

test('messages make one notice a room, with no text or name, until the room is read', async () => {
  const {id, event, host, guests} = await openRoom(server, ['하나']);
  const [guest] = guests;
  const earlier = await allOf(guest, '/notifications');
  await guest.post('/notifications/read', {ids: earlier.map(each => each.id)});
  const told = [];
  guest.socket.on('notification:new', notice => told.push(notice.targetId));
  await host.say(id, '비밀 하나');
  const {message} = await host.say(id, '비밀 둘');

  const [notice, ...more] = await noticesOf(guest, 'message');
  assert.deepEqual(more, []);
  assert.deepEqual(notice.data, {eventId: id, eventTitle: event.title});
  assert.deepEqual(await noticesOf(host, 'message'), []);
  assert.equal(await unreadOf(guest), 1);

  await guest.post(`/chats/${id}/read`, {seq: message.seq});
  assert.equal(await unreadOf(guest), 0);
  await host.say(id, '비밀 셋');
  assert.equal((await noticesOf(guest, 'message')).length, 1);
  assert.equal(await unreadOf(guest), 1);
  await guest.heard();
  assert.deepEqual(told, [id, id]);
});

test('approved guests are reminded once at 24 h and once at 2 h, however many sweeps run', async () => {
  const {event, guests} = await openRoom(server, ['하나', '두리']);
  const [guest, quitter] = guests;
  const waiting = await server.guest();
  await server.apply(waiting, event);
  await quitter.post(`/applications/${quitter.ticket.id}/cancel`);

  await server.setClock(hoursAfter(event.startsAt, -24.01));
  assert.deepEqual(await remindersOf(guest), []);
  const due = new Date(hoursAfter(event.startsAt, -24));
  await Promise.all(
    Array.from({length: 10}, () => sendDueReminders(server.ctx, due)),
  );
  assert.deepEqual(await remindersOf(guest), [24]);

  const [{id, targetId}] = await noticesOf(guest, 'reminder');
  assert.equal(targetId, guest.ticket.id);
  await guest.post('/notifications/delete', {ids: [id]});
  await server.setClock(hoursAfter(event.startsAt, -3));
  assert.deepEqual(await remindersOf(guest), []);
  await server.setClock(hoursAfter(event.startsAt, -2));
  assert.deepEqual(await remindersOf(guest), [2]);
  assert.deepEqual(await remindersOf(quitter), []);
  assert.deepEqual(await remindersOf(waiting), []);
});

test('a reminder whose time has gone by is skipped', async () => {
  const now = await server.now();
  const roomIn = hours =>
    openRoom(server, ['하나'], {startsAt: hoursAfter(now, hours)});
  const [soon, afterOutage] = [await roomIn(10), await roomIn(30)];
  await server.setClock(hoursAfter(now, 1));
  assert.deepEqual(await remindersOf(soon.guests[0]), []);
  await server.setClock(hoursAfter(now, 29));
  assert.deepEqual(await remindersOf(soon.guests[0]), []);
  assert.deepEqual(await remindersOf(afterOutage.guests[0]), [2]);
});

test("marking all read reaches past the first page, and nobody else's", async () => {
  const [mine, theirs] = [await server.guest(), await server.guest()];
  const notices = [theirs, ...Array(25).fill(mine)].map(({id}) => ({
    userId: id,
    kind: 'seat_open',
    targetId: id,
  }));
  await notify(server.ctx, notices, server.ctx.clock.now());
  await mine.post('/notifications/read-all');
  assert.deepEqual(await mine.get('/notifications/unread'), {count: 0});
  assert.deepEqual(await theirs.get('/notifications/unread'), {count: 1});
});
