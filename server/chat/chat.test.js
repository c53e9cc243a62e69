import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {allOf, chatter, openRoom} from './chat.testkit.js';

const server = await startServer();
after(server.close);

const textsOf = messages => messages.map(message => message.text);
const historyOf = async (person, id, query) =>
  textsOf(await allOf(person, `/chats/${id}/messages`, query)).reverse();
const idsOf = items => items.map(item => item.id);

test('approved guests and staff are the members, and nobody else hears or speaks', async () => {
  const {id, event, host, guests} = await openRoom(server, ['하나']);
  const [guest] = guests;
  const waiting = await chatter(server, await server.guest());
  await server.apply(waiting, event);
  const rival = await chatter(server, await server.host());

  const {message} = await host.say(id, '어서 오세요');
  assert.deepEqual(
    [message.senderId, message.senderNickname, message.fromStaff],
    [host.id, '달빛지기', true],
  );
  assert.deepEqual((await guest.get(`/chats/${id}/messages`)).items, [message]);
  assert.deepEqual(await guest.heard(), ['어서 오세요']);
  assert.deepEqual((await guest.get(`/chats/${id}/members`)).items, [
    {id: host.id, nickname: '달빛지기', isStaff: true},
    {id: guest.id, nickname: '하나', isStaff: false},
  ]);
  for (const outsider of [waiting, rival]) {
    const join = await outsider.socket.emitWithAck('room:join', {roomId: id});
    assert.deepEqual([join.ok, join.code], [false, 'not_found']);
    assert.equal((await outsider.say(id, '저도요')).code, 'not_found');
    assert.deepEqual(await outsider.heard(), []);
    assert.deepEqual((await outsider.get('/chats')).items, []);
  }
});

const WAYS_OUT = {
  cancelling: ({guest}) =>
    guest.post(`/applications/${guest.ticket.id}/cancel`),
  'a full refund': ({host, guest}) =>
    host.post(`/payments/${guest.ticket.payment.id}/refund`, {amountKrw: 9000}),
  'a cancelled event': ({host, id}) =>
    host.post(`/host/events/${id}/cancel`, {reason: '폭설로 취소해요'}),
};
for (const [way, leave] of Object.entries(WAYS_OUT)) {
  test(`${way} ends membership on a socket that is already open`, async () => {
    const room = await openRoom(server, ['하나'], {feeKrw: 9000});
    const {id, host} = room;
    const [guest] = room.guests;
    await host.say(id, '전');
    await leave({...room, guest});
    assert.equal((await host.say(id, '후')).ok, way !== 'a cancelled event');

    assert.deepEqual(await guest.heard(), ['전']);
    assert.equal((await guest.say(id, '저기요')).code, 'not_found');
    const history = await guest.send('GET', `/chats/${id}/messages`);
    assert.deepEqual(verdict(history), [404, 'not_found']);
    assert.deepEqual((await guest.get('/chats')).items, []);
    const notices = await allOf(guest, '/notifications');
    assert.ok(notices.every(({kind}) => kind !== 'message'));
  });
}

test('a draft has no chat', async () => {
  const {id, host} = await openRoom(server, [], {status: 'draft'});
  assert.equal((await host.say(id, '메모')).code, 'not_found');
});

test('a resent clientId stores and delivers one message, also from two sockets at once', async () => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  const twins = [guests[0]];
  while (twins.length < 5) {
    twins.push(await chatter(server, guests[0]));
  }
  const replies = await Promise.all(twins.map(me => me.say(id, '한 번', 'a')));
  replies.push(await guests[0].say(id, '한 번', 'a'));
  await host.say(id, '같은 번호, 다른 사람', 'a');

  assert.equal(new Set(replies.map(reply => reply.message.id)).size, 1);
  assert.deepEqual(await host.heard(), ['한 번', '같은 번호, 다른 사람']);
  assert.deepEqual(await historyOf(host, id), await host.heard());
});

test('text is cleaned, limited to 1,000 characters and otherwise kept as typed', async () => {
  const {id, host} = await openRoom(server, []);
  for (const [typed, stored] of [
    [` ${'한글'.normalize('NFD')}\n`, '한글'],
    ['😀'.repeat(1000), '😀'.repeat(1000)],
    [`<b>'; $1\n"\\`, `<b>'; $1\n"\\`],
  ]) {
    assert.equal((await host.say(id, typed)).message.text, stored);
  }
  for (const text of ['', ' \n', '가'.repeat(1001), 'a\0', 7, null]) {
    const {code, field} = await host.say(id, text);
    assert.deepEqual([code, field], ['invalid_input', 'text']);
  }
  assert.equal((await host.say('lobby', '안녕')).field, 'roomId');
});

test('messages sent at once get one order, which paging and catching up keep', async () => {
  const {id, host, guests} = await openRoom(server, ['하나', '두리']);
  const people = [host, ...guests];
  const replies = await Promise.all(
    Array.from({length: 45}, (_, n) => people[n % 3].say(id, String(n))),
  );
  const sent = replies.map(each => each.message).sort((a, b) => a.seq - b.seq);

  assert.deepEqual(await historyOf(host, id), textsOf(sent));
  assert.deepEqual(
    await historyOf(host, id, {after: sent[19].seq}),
    textsOf(sent.slice(20)),
  );
  const own = textsOf(sent.filter(({senderId}) => senderId === host.id));
  assert.deepEqual(
    own,
    own.toSorted((a, b) => a - b),
  );
  const {lastSeq} = await host.get(`/chats/${id}/messages`);
  assert.deepEqual(await historyOf(host, id, {after: lastSeq}), []);
});

test('unread counts follow the read mark, which never moves back or runs ahead', async () => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  const [guest] = guests;
  const unread = async () => (await guest.get('/chats')).items[0].unreadCount;
  const markRead = seq => guest.post(`/chats/${id}/read`, {seq});
  const first = (await host.say(id, '하나')).message;
  await host.say(id, '둘');
  await guest.say(id, '내 메시지');
  assert.equal(await unread(), 2);
  await markRead(first.seq);
  assert.equal(await unread(), 1);
  await markRead(999);
  await markRead(first.seq);
  assert.equal(await unread(), 0);
  await host.say(id, '셋');
  assert.equal(await unread(), 1);
});

test('the list of unread chats reaches back to events that started 30 days ago', async () => {
  const {id, event, host, guests} = await openRoom(server, ['하나']);
  await host.say(id, '안녕');
  const unread = async () =>
    idsOf((await guests[0].get('/chats/unread')).items);
  await server.setClock(hoursAfter(event.startsAt, 30 * 24));
  assert.deepEqual(await unread(), [id]);
  await server.setClock(hoursAfter(event.startsAt, 30 * 24 + 1));
  assert.deepEqual(await unread(), []);
  assert.equal((await guests[0].get(`/chats/${id}`)).unreadCount, 1);
});

test('45 chats of one age page once each, and a message lifts its chat to the top', async () => {
  const host = await chatter(server, await server.host());
  const events = [];
  while (events.length < 45) {
    events.push(await server.event(host));
  }
  const listed = idsOf(await allOf(host, '/chats'));
  assert.deepEqual(listed.toSorted(), idsOf(events).sort());

  await server.setClock(hoursAfter(await server.now(), 1));
  const {message} = await host.say(listed.at(-1), '공지');
  const [top] = (await host.get('/chats')).items;
  assert.deepEqual(
    [top.id, top.lastMessage, top.lastMessageAt],
    [listed.at(-1), message, message.sentAt],
  );
});

test('a long history pages by activity, however early a chat was joined or late it was written in', async () => {
  const host = await chatter(server, await server.host());
  const guest = await server.guest();
  const plans = fc.record({
    leadHours: fc.constantFrom(1, 30, 900),
    lengthHours: fc.constantFrom(3, 7 * 24),
  });
  const events = [];
  let now = await server.now();
  for (const plan of fc.sample(plans, {seed: 8, numRuns: 45})) {
    const startsAt = hoursAfter(now, plan.leadHours);
    const endsAt = hoursAfter(startsAt, plan.lengthHours);
    events.push(await server.event(host, {startsAt, endsAt}));
    await server.ticket(host, guest, events.at(-1));
    now = hoursAfter(now, 7);
    await server.setClock(now);
    const isAboutToClose = event =>
      hoursAfter(event.endsAt, 41) <= now && now < hoursAfter(event.endsAt, 48);
    for (const {id} of events.filter(isAboutToClose)) {
      assert.equal((await host.say(id, '곧 닫혀요')).ok, true);
    }
  }

  for (const hoursLater of [0, 300, 2000]) {
    await server.setClock(hoursAfter(now, hoursLater));
    for (const person of [guest, host]) {
      const rooms = await allOf(person, '/chats');
      assert.deepEqual(idsOf(rooms).sort(), idsOf(events).sort());
      const order = rooms.map(room => room.activeAt + room.id);
      assert.deepEqual(order, order.toSorted().reverse());
    }
  }
});

test('a last-minute message keeps a week-long chat above a page of later events', async () => {
  const host = await chatter(server, await server.host());
  const startsAt = hoursAfter(await server.now(), 1);
  const endsAt = hoursAfter(startsAt, 7 * 24);
  const long = await server.event(host, {startsAt, endsAt});
  await server.setClock(hoursAfter(endsAt, 47.8));
  for (let count = 0; count < 21; count++) {
    await server.event(host);
  }
  await server.setClock(hoursAfter(endsAt, 47.9));
  await host.say(long.id, '곧 닫혀요');
  await server.setClock(hoursAfter(endsAt, 2000));
  assert.equal((await host.get('/chats')).items[0].id, long.id);
});

test('a chat turns read-only exactly 48 hours after its event ends', async () => {
  const {id, event, host, guests} = await openRoom(server, ['하나']);
  const [guest] = guests;
  const closesAt = hoursAfter(event.endsAt, 48);
  await server.setClock(new Date(Date.parse(closesAt) - 1).toISOString());
  assert.equal((await guest.say(id, '즐거웠어요', 'last')).ok, true);

  await server.setClock(closesAt);
  assert.equal((await guest.say(id, '늦었네요')).code, 'read_only');
  assert.equal((await host.say(id, '늦었네요')).code, 'read_only');
  assert.equal((await guest.say(id, '즐거웠어요', 'last')).ok, true);
  const {room} = await guest.socket.emitWithAck('room:join', {roomId: id});
  assert.equal(room.readOnly, true);
  assert.deepEqual(await historyOf(guest, id), ['즐거웠어요']);
});
