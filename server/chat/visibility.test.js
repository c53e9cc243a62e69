import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {hoursAfter} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {allOf, openRoom} from './chat.testkit.js';

const server = await startServer();
after(server.close);

const report = (reporter, targetType, targetId) =>
  reporter.post('/reports', {targetType, targetId, reason: 'abuse'});
const change = (table, id, values) =>
  server.db.updateTable(table).set(values).where('id', '=', id).execute();

/** Everything stored that could give a message away. */
async function viewOf(person, id) {
  const [room] = await allOf(person, '/chats');
  const history = await allOf(person, `/chats/${id}/messages`);
  const notices = await allOf(person, '/notifications');
  return {
    history: history.map(message => message.text),
    preview: room.lastMessage?.text ?? null,
    unread: room.unreadCount,
    notices: notices.filter(({kind}) => kind === 'message').length,
  };
}
const NOTHING = {history: [], preview: null, unread: 0, notices: 0};
const only = text => ({history: [text], preview: text, unread: 1, notices: 1});

const WAYS_TO_HIDE = {
  'a block': (viewer, person) => viewer.put(`/blocks/${person.id}`),
  'a report': (viewer, person) => report(viewer, 'user', person.id),
  'auto-hide': (viewer, person) => change('users', person.id, {hidden: true}),
};
for (const [way, hide] of Object.entries(WAYS_TO_HIDE)) {
  test(`${way} hides a guest everywhere, and the guest cannot tell`, async () => {
    const {id, guests} = await openRoom(server, ['하나', '두리', '세나']);
    const [viewer, pest, friend] = guests;
    const {activeAt} = await viewer.get(`/chats/${id}`);
    await server.setClock(hoursAfter(await server.now(), 1));
    await pest.say(id, '전');
    assert.deepEqual(await viewOf(viewer, id), only('전'));

    await hide(viewer, pest);
    assert.equal((await pest.say(id, '후')).ok, true);
    assert.deepEqual(await viewer.heard(), ['전']);
    assert.deepEqual(await viewOf(viewer, id), NOTHING);
    assert.equal((await viewer.get(`/chats/${id}`)).activeAt, activeAt);
    assert.equal((await allOf(viewer, `/chats/${id}/members`)).length, 3);
    assert.deepEqual(await pest.heard(), ['전', '후']);
    assert.equal((await allOf(pest, `/chats/${id}/members`)).length, 4);

    await friend.say(id, '안녕');
    assert.deepEqual(await viewOf(viewer, id), only('안녕'));
  });

  test(`${way} leaves staff messages and notices in place`, async () => {
    const {id, host, guests} = await openRoom(server, ['하나']);
    const [viewer] = guests;
    await hide(viewer, host);
    await host.say(id, '7시에 열어요');
    assert.deepEqual(await viewer.heard(), ['7시에 열어요']);
    assert.deepEqual(await viewOf(viewer, id), only('7시에 열어요'));
    const kinds = (await allOf(viewer, '/notifications')).map(({kind}) => kind);
    assert.deepEqual(kinds.sort(), ['approved', 'message']);
  });
}

test('a block reaches the blocker only, and unblocking brings the messages back', async () => {
  const {id, guests} = await openRoom(server, ['하나', '두리', '세나']);
  const [viewer, pest, friend] = guests;
  await viewer.put(`/blocks/${pest.id}`);
  await pest.say(id, '안녕');
  assert.deepEqual(await viewOf(friend, id), only('안녕'));
  await viewer.delete(`/blocks/${pest.id}`);
  assert.deepEqual((await viewOf(viewer, id)).history, ['안녕']);
});

test('a reported message is hidden from its reporter until dismissal, and once auto-hidden from all but its sender', async () => {
  const {id, host, guests} = await openRoom(server, ['하나', '두리', '세나']);
  const [first, second, sender] = guests;
  const {message} = await sender.say(id, '광고');
  const filed = await report(first, 'message', message.id);
  assert.deepEqual(await viewOf(first, id), NOTHING);
  assert.deepEqual(await viewOf(second, id), only('광고'));
  await change('reports', filed.id, {status: 'dismissed'});
  assert.deepEqual(await viewOf(first, id), only('광고'));

  await change('messages', message.id, {hidden: true});
  assert.deepEqual(await viewOf(host, id), NOTHING);
  assert.deepEqual((await viewOf(sender, id)).history, ['광고']);
});

test('a removed message keeps its place and loses its text, also when it is resent', async () => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  const {message} = await guests[0].say(id, '욕설', 'a');
  await change('messages', message.id, {removed: true});
  const blanked = {...message, text: '', removed: true};
  assert.deepEqual(await allOf(host, `/chats/${id}/messages`), [blanked]);
  assert.deepEqual((await guests[0].say(id, '욕설', 'a')).message, blanked);
  assert.deepEqual(await viewOf(host, id), {
    ...NOTHING,
    history: [''],
    preview: '',
  });
});

test("a deleted account's messages stay, without its name", async () => {
  const {id, event, host, guests} = await openRoom(server, ['떠날사람']);
  await guests[0].say(id, '고마웠어요');
  await server.setClock(hoursAfter(event.endsAt, 1));
  await guests[0].delete('/me');
  const [message] = await allOf(host, `/chats/${id}/messages`);
  assert.deepEqual(
    [message.text, message.senderNickname],
    ['고마웠어요', null],
  );
  assert.equal((await allOf(host, `/chats/${id}/members`)).length, 1);
});

test('a flood of messages is cut off at 20, and holds up nobody else', async t => {
  const strict = await startServer({
    pool: server.ctx.pool,
    env: {RATE_LIMIT_FACTOR: '1'},
    frozenAt: await server.now(),
  });
  t.after(strict.close);
  const {id, host, guests} = await openRoom(strict, ['하나']);
  const replies = await Promise.all(
    Array.from({length: 25}, () => guests[0].say(id, '도배')),
  );
  assert.deepEqual(
    replies.slice(19, 21).map(({code}) => code),
    [undefined, 'rate_limited'],
  );
  assert.equal((await host.heard()).length, 20);
  assert.ok((await host.say(id, '천천히 말해 주세요')).ok);
});

test("a cancelled event's chat is read-only for its host, and says why", async () => {
  const {id, host} = await openRoom(server, ['하나']);
  await host.post(`/host/events/${id}/cancel`, {reason: '태풍'});
  const {code, message} = await host.say(id, '다음에 만나요');
  assert.equal(code, 'read_only');
  assert.match(message, /cancelled/);
  const {readOnly, eventCancelled} = await host.get(`/chats/${id}`);
  assert.deepEqual([readOnly, eventCancelled], [true, true]);
});
