// Each feature's access.testkit.js exports `world => rows`. A row is
//   'METHOD /pattern': {path?, body?, headers?, expect: [signed out, guest, other staff], door?}
// where the path and body aim at things that belong to other people: `world.owner`'s
// business, its `world.event`, and `world.ticket`, which `world.holder` holds. `door` is
// what that business's own door staff get; without it they must get what a guest does.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {after, test} from 'node:test';
import {suspendUser} from '../reports/suspension.js';
import {hoursAfter} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';

const routes = new Map();
const server = await startServer({
  extend: app =>
    app.addHook('onRoute', options => {
      for (const verb of [options.method].flat()) {
        routes.set(`${verb} ${options.url}`, options);
      }
    }),
});
after(server.close);

const world = {
  server,
  owner: await server.host(),
  holder: await server.guest(),
};
world.event = await server.event(world.owner, {feeKrw: 30000});
world.ticket = await server.ticket(world.owner, world.holder, world.event);

const table = {};
for (const folder of fs.readdirSync(new URL('..', import.meta.url))) {
  const file = new URL(`../${folder}/access.testkit.js`, import.meta.url);
  if (fs.existsSync(file)) {
    Object.assign(table, await (await import(file)).default(world));
  }
}

// Their access tokens are still unexpired, which matters most on `access: 'session'`
// routes: there, only the route's own statement finds out.
const revoked = [];
for (const revoke of [
  ({post, refreshToken}) => post('/auth/logout', {refreshToken}),
  person => person.delete('/me'),
  ({id}) => server.ctx.transaction(tx => suspendUser(tx, id, new Date())),
]) {
  const manager = await server.colleague(world.owner, 'manager');
  await manager.get('/events');
  await revoke(manager);
  revoked.push(manager);
}

let doorStaff = await server.colleague(world.owner, 'door');

test('the access table has exactly the routes that the server has', () => {
  const served = [...routes.keys()].filter(route => !route.startsWith('HEAD '));
  assert.deepEqual(
    {
      unlisted: served.filter(route => !(route in table)),
      unserved: Object.keys(table).filter(route => !routes.has(route)),
    },
    {unlisted: [], unserved: []},
  );
});

for (const [route, row] of Object.entries(table)) {
  const {path, body, headers, expect, door = expect[1]} = row;
  const [method, pattern] = route.split(' ');
  async function statusesOf(people) {
    const statuses = [];
    for (const {send} of people) {
      statuses.push(
        (await send(method, path ?? pattern, body, headers)).status,
      );
    }
    return statuses;
  }

  test(`${route}: signed out, as a guest, as another business's staff and as door staff`, async () => {
    if (routes.get(route).config?.access !== 'public') {
      assert.deepEqual(await statusesOf(revoked), [401, 401, 401]);
    }
    const people = [server.visitor, await server.guest(), await server.host()];
    const statuses = await statusesOf([...people, doorStaff]);
    if (route === 'DELETE /me') {
      doorStaff = await server.colleague(world.owner, 'door');
    }
    assert.deepEqual(statuses, [...expect, door]);
  });
}

// What each socket event answers a guest, another business's staff and door staff.
const roomId = world.event.id;
const MEMBERS_ONLY = ['not_found', 'not_found', 'ok'];
const SOCKET_TABLE = {
  'room:join': {payload: {roomId}, expect: MEMBERS_ONLY},
  'message:send': {
    payload: {roomId, text: '안녕하세요', clientId: '1'},
    expect: MEMBERS_ONLY,
  },
};

test('every socket event answers as its row says, and no revoked token connects', async () => {
  assert.deepEqual(
    [...server.app.socketEvents.keys()],
    Object.keys(SOCKET_TABLE),
  );
  for (const person of [server.visitor, ...revoked]) {
    await assert.rejects(server.connect(person), /unauthorized/);
  }
  const people = [await server.guest(), await server.host(), doorStaff];
  const sockets = await Promise.all(people.map(server.connect));
  for (const [name, {payload, expect}] of Object.entries(SOCKET_TABLE)) {
    const replies = await Promise.all(
      sockets.map(socket => socket.emitWithAck(name, payload)),
    );
    assert.deepEqual(
      replies.map(({code = 'ok'}) => code),
      expect,
      name,
    );
  }
});

test("nothing that door staff hear or read holds a payment, or an applicant's message or answers", async () => {
  const {owner} = world;
  const socket = await server.connect(doorStaff);
  const seen = [];
  socket.onAny((...heard) => seen.push(heard));
  const event = await server.event(owner, {
    startsAt: hoursAfter(await server.now(), 1),
    feeKrw: 30000,
    questions: ['직업은요?'],
  });
  const {id, payment} = await server.apply(await server.guest(), event, {
    message: '비밀 메시지',
    answers: ['비밀 답변'],
  });
  await owner.post(`/host/applications/${id}/approve`);
  await owner.post(`/payments/${payment.id}/refund`, {amountKrw: 1000});
  seen.push(
    await doorStaff.post('/checkins', {eventId: event.id, applicationId: id}),
  );
  const reads = [...routes.values()].filter(
    ({method, config}) => method === 'GET' && config?.access !== 'public',
  );
  for (const {url} of reads) {
    for (const subject of [event.id, id]) {
      const path = `${url.replace(/:\w+/g, subject)}?eventId=${event.id}`;
      seen.push([url, (await doorStaff.send('GET', path)).body]);
    }
  }
  await socket.emitWithAck('room:join', {});
  const texts = seen.map(each => JSON.stringify(each));
  assert.ok(texts.filter(text => text.includes(id)).length > 2);
  assert.deepEqual(
    texts.filter(
      text =>
        /비밀|(amount|paid|charged|refunded|net)Krw/.test(text) ||
        text.includes(payment.id),
    ),
    [],
  );
});
