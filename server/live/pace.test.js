import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {connectLive, startServer} from '../testkit/server.js';
import {sendPaced} from './pace.js';

test("a party's live events go at once, and a festival's follow in order", async () => {
  const numbers = Array.from({length: 340}, (_, at) => at);
  const sent = [];
  const sending = sendPaced(numbers.map(number => () => sent.push(number)));
  assert.equal(sent.length, 300);
  // Its own timers do not keep a process alive.
  await Promise.all([sending, sleep(1000)]);
  assert.deepEqual(sent, numbers);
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
