import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {allOf, openRoom} from '../chat/chat.testkit.js';
import {reviewedBusiness} from '../reviews/reviews.testkit.js';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {decide, guests, report, reportThrice, say} from './reports.testkit.js';
import {reinstateUser, suspendUser} from './suspension.js';

const server = await startServer();
after(server.close);

test('members, and only they, hear of each change to what a chat shows', async () => {
  const staff = await server.host();
  const event = await server.event(staff);
  const [author, stranger, ...reporters] = await guests(server, 5);
  for (const member of [author, ...reporters]) {
    await server.ticket(staff, member, event);
  }
  const message = await say(server, author, event.id, '광고예요');
  const sockets = [await server.connect(staff), await server.connect(stranger)];
  const heard = [[], []];
  sockets.forEach((socket, index) =>
    socket.on('chat:changed', change => heard[index].push(change)),
  );
  const reportAll = (type, {id}) =>
    Promise.all(reporters.map(person => report(person, type, id)));

  for (const change of [
    () => reportAll('message', message),
    () => decide(server, 'dismiss', 'message', message.id),
    async () => {
      await report(staff, 'message', message.id);
      await decide(server, 'remove', 'message', message.id);
    },
    () => reportAll('user', author),
    async () => {
      await decide(server, 'suspend', 'user', author.id);
      await operate(reinstateUser, author);
    },
    async () => {
      await server.setClock(event.startsAt);
      await (await server.guest({subject: author.subject})).delete('/me');
    },
  ]) {
    await change();
    // An acknowledgement arrives after everything sent before it.
    await Promise.all(
      sockets.map(socket => socket.emitWithAck('room:join', {})),
    );
    assert.deepEqual(
      heard.map(changes => changes.splice(0)),
      [[{roomId: event.id}], []],
      String(change),
    );
  }
});

const tryReport = async (person, targetType, {id: targetId}) =>
  verdict(
    await person.send('POST', '/reports', {
      targetType,
      targetId,
      reason: 'spam',
    }),
  );
const operate = (decision, {id}) =>
  server.ctx.transaction(tx => decision(tx, id, tx.clock.now()));
const eventsOf = (staff, length) =>
  Promise.all(Array.from({length}, () => server.event(staff)));
const hiddenOf = (staff, events) =>
  Promise.all(
    events.map(async ({id}) => (await staff.get(`/host/events/${id}`)).hidden),
  );

test('three accounts that report everything at once hide five things at most', async () => {
  const {staff, reviews} = await reviewedBusiness(server, [5]);
  const events = await eventsOf(staff, 8);
  const people = await guests(server, 3);
  for (const person of people) {
    const verdicts = await Promise.all(
      events.map(event => tryReport(person, 'event', event)),
    );
    assert.equal(verdicts.filter(([status]) => status === 200).length, 5);
    assert.deepEqual(await tryReport(person, 'review', reviews[0]), [
      409,
      'too_many_open_reports',
    ]);
  }
  assert.ok((await hiddenOf(staff, events)).filter(Boolean).length <= 5);

  const [person] = people;
  const [filed] = (await person.get('/reports')).items;
  assert.equal((await report(person, 'event', filed.targetId)).id, filed.id);
  await report(person, 'user', reviews[0].userId);
  await decide(server, 'dismiss', 'event', filed.targetId);
  await report(person, 'review', reviews[0].id);
});

test('one person makes at most 30 reports in a day', async () => {
  const {
    id,
    host,
    guests: [guest],
  } = await openRoom(server, ['하나']);
  const reportNext = async () =>
    tryReport(guest, 'message', (await host.say(id, '안내예요')).message);
  for (let made = 0; made < 30; made++) {
    assert.equal((await reportNext())[0], 200);
  }
  assert.deepEqual(await reportNext(), [409, 'too_many_reports']);
  await server.setClock(hoursAfter(await server.now(), 24));
  assert.equal((await reportNext())[0], 200);
});

test('suspending a reporter restores what only their reports hid, and managers are told of each turn', async () => {
  const staff = await server.host();
  const doorStaff = await server.colleague(staff, 'door');
  const events = await eventsOf(staff, 2);
  const [first, ...others] = await reportThrice(server, 'event', events[0].id);
  for (const person of [first, ...others, await server.guest()]) {
    await report(person, 'event', events[1].id);
  }
  const toldOf = async (person, {id}) =>
    (await allOf(person, '/notifications'))
      .filter(({targetId}) => targetId === id)
      .map(({kind}) => kind)
      .sort();

  await operate(suspendUser, first);
  assert.deepEqual(await hiddenOf(staff, events), [false, true]);
  assert.deepEqual(await toldOf(staff, events[0]), [
    'event_hidden',
    'event_restored',
  ]);
  assert.deepEqual(await toldOf(staff, events[1]), ['event_hidden']);
  assert.deepEqual(await toldOf(doorStaff, events[0]), []);

  await operate(reinstateUser, first);
  await decide(server, 'dismiss', 'event', events[1].id);
  assert.deepEqual(await hiddenOf(staff, events), [true, false]);
  assert.deepEqual(await toldOf(staff, events[1]), [
    'event_hidden',
    'event_restored',
  ]);
  await decide(server, 'remove', 'event', events[0].id);
  assert.ok((await toldOf(staff, events[0])).includes('event_removed'));
});

test('deleting an account frees what it hid, so signing up again gains no more reports', async () => {
  const staff = await server.host();
  const event = await server.event(staff);
  const [leaver] = await reportThrice(server, 'event', event.id);
  assert.deepEqual(await hiddenOf(staff, [event]), [true]);
  await leaver.delete('/me');
  assert.deepEqual(await hiddenOf(staff, [event]), [false]);
});

test('a report on a blocked person keeps their latest messages in shared rooms, for the operator only', async () => {
  const {
    id,
    host,
    guests: [victim, bully],
  } = await openRoom(server, ['하나', '두리']);
  const elsewhere = await server.event(host);
  await server.ticket(host, bully, elsewhere);
  await bully.say(elsewhere.id, '다른 방의 이야기');
  const said = Array.from({length: 22}, (_, turn) => `연락처 줘요 ${turn}`);
  await Promise.all(said.map(text => bully.say(id, text)));
  await victim.put(`/blocks/${bully.id}`);
  await victim.post(`/applications/${victim.ticket.id}/cancel`);

  const filed = await report(victim, 'user', bully.id);
  const {snapshot} = await server.db
    .selectFrom('reports')
    .select('snapshot')
    .where('id', '=', filed.id)
    .executeTakeFirst();
  assert.deepEqual(
    snapshot.messages?.map(({text}) => text),
    said.slice(2),
  );
  const [listed] = (await victim.get('/reports')).items;
  assert.deepEqual([listed.authorId, listed.authorBlocked], [bully.id, true]);
  assert.doesNotMatch(JSON.stringify([filed, listed]), /연락처/);
});
