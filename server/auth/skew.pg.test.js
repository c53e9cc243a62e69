import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '../../rules/koreaTime.js';
import {caller} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';

test('nobody is signed out between two servers whose clocks are five minutes apart', async t => {
  const first = await startServer();
  const second = await startServer({pool: first.ctx.pool});
  t.after(() => second.close().then(first.close));

  // Both share this process, so its clock is shifted while the second one answers.
  async function refreshOn(server, skewMs, {refreshToken}) {
    t.mock.timers.enable({apis: ['Date'], now: Date.now() + skewMs});
    const tokens = await server.visitor.post('/auth/refresh', {refreshToken});
    await server.connect(tokens);
    t.mock.timers.reset();
    return tokens;
  }

  for (const skewMs of [5 * MINUTE_MS, -5 * MINUTE_MS]) {
    const sides = [
      [first, 0],
      [second, skewMs],
    ];
    for (const [one, other] of [sides, sides.toReversed()]) {
      const person = await first.guest();
      // The first reply is lost, and the retry reaches the other server.
      await refreshOn(...one, person);
      const {accessToken} = await refreshOn(...other, person);
      const {user} = await caller(first.url, accessToken).get('/me');
      assert.equal(user.id, person.id);
    }
  }
});
