// Each feature's access.testkit.js exports `world => rows`. A row is
//   'METHOD /pattern': {path?, body?, headers?, expect: [signed out, guest, other staff]}
// where the path and body aim at things that belong to other people: `world.owner`'s
// business, its `world.event`, and `world.ticket`, which `world.holder` holds.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {after, test} from 'node:test';
import {startServer} from '../testkit/server.js';

const routes = [];
const server = await startServer({
  extend: app =>
    app.addHook('onRoute', ({method, url}) => {
      routes.push(...[method].flat().map(verb => `${verb} ${url}`));
    }),
});
after(server.close);

const world = {
  server,
  owner: await server.host(),
  holder: await server.guest(),
};
if (routes.includes('POST /host/events') && routes.includes('POST /payments')) {
  world.event = await server.event(world.owner, {feeKrw: 30000});
  world.ticket = await server.ticket(world.owner, world.holder, world.event);
}

const table = {};
for (const folder of fs.readdirSync(new URL('..', import.meta.url))) {
  const file = new URL(`../${folder}/access.testkit.js`, import.meta.url);
  if (fs.existsSync(file)) {
    Object.assign(table, await (await import(file)).default(world));
  }
}

test('the access table has exactly the routes that the server has', () => {
  const served = routes.filter(route => !route.startsWith('HEAD '));
  assert.deepEqual(Object.keys(table).sort(), served.sort());
});

for (const [route, {path, body, headers, expect}] of Object.entries(table)) {
  test(`${route}: signed out, as a guest and as another business's staff`, async () => {
    const [method, pattern] = route.split(' ');
    const statuses = [];
    for (const person of [
      server.visitor,
      await server.guest(),
      await server.host(),
    ]) {
      statuses.push(
        (await person.send(method, path ?? pattern, body, headers)).status,
      );
    }
    assert.deepEqual(statuses, expect);
  });
}
