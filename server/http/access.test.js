// Each feature's access.testkit.js exports `world => rows`. A row is
//   'METHOD /pattern': {path?, body?, headers?, expect: [signed out, guest, other staff], door?}
// where the path and body aim at things that belong to other people: `world.owner`'s
// business, its `world.event`, and `world.ticket`, which `world.holder` holds. `door` is
// what that business's own door staff get; without it they must get what a guest does.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {after, test} from 'node:test';
import {suspendUser} from '../reports/suspension.js';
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
  assert.deepEqual(Object.keys(table).sort(), served.sort());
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
    if (route.startsWith('DELETE /me')) {
      doorStaff = await server.colleague(world.owner, 'door');
    }
    assert.deepEqual(statuses, [...expect, door]);
  });
}
