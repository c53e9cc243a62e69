import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {until} from '../applications/money.testkit.js';
import {connectLive, startServer} from '../testkit/server.js';
import {createPacer} from './pace.js';

const crowdOf = length => Array.from({length}, (_, at) => `guest ${at}`);

test('a crowd is told in turn, and neither staff nor a disconnection waits behind it', async () => {
  const told = [];
  const tell = audience => told.push(...[audience].flat());
  const live = {toUsers: tell, toStaff: tell, disconnectUser: tell};
  const crowd = crowdOf(190);
  createPacer(live).send([
    ['toUsers', crowd, 'event:changed', {}],
    ['toStaff', 'staff', 'event:changed', {}],
    ['disconnectUser', 'suspended'],
  ]);
  assert.deepEqual(told.splice(0), [
    ...crowd.slice(0, 150),
    'staff',
    'suspended',
  ]);
  await until(() => told.length === 40);
  assert.deepEqual(told, crowd.slice(150));
});

test('a stopping server sends what it was still pacing', async t => {
  const server = await startServer();
  const {mock} = t.mock.method(server.ctx.live, 'toUsers');
  await server.ctx.transaction(({live}) =>
    live.toUsers(crowdOf(5000), 'event:changed', {}),
  );
  await server.close();
  assert.equal(mock.callCount(), 5000);
});

test('a stopping server gives each guest a turn to come back, and staff the first', async () => {
  const server = await startServer();
  const guest = await server.guest();
  const turns = [];
  for (const person of [guest, guest, guest, await server.host()]) {
    turns.push(once(await connectLive(server.url, person), 'stopping'));
  }
  await server.close();
  assert.deepEqual(
    (await Promise.all(turns)).map(([{afterMs}]) => afterMs),
    [0, 8, 16, 0],
  );
});
