import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {startRedis} from '../../scripts/localServices.js';
import {until} from '../applications/money.testkit.js';
import {chatter, openRoom} from '../chat/chat.testkit.js';
import {caller, hoursAfter} from '../testkit/client.js';
import {startServer, TEST_START} from '../testkit/server.js';

// Its own Redis, because these tests stop it. A user gets 120 requests a minute.
const redis = await startRedis();
const env = {REDIS_URL: redis.url, RATE_LIMIT_FACTOR: '0.1'};
const first = await startServer({env});
const second = await startServer({env, pool: first.ctx.pool});
after(async () => {
  await second.close();
  await first.close();
  await redis.remove();
});

const logOut = ({refreshToken}) =>
  first.visitor.post('/auth/logout', {refreshToken});
const allUp = isUp =>
  until(() => [first, second].every(({app}) => app.redis.isUp() === isUp));

test('a message and a logout reach a socket on the other server', async () => {
  const {id, host, guests} = await openRoom(first, ['봄날']);
  const far = await chatter(second, guests[0]);
  const heard = once(far.socket, 'message:new');
  await host.say(id, '어서 오세요');
  assert.equal((await heard)[0].text, '어서 오세요');
  await Promise.all([once(far.socket, 'disconnect'), logOut(far)]);
});

test('a removal that never reached a server closes its socket within a minute', async () => {
  const host = await first.host();
  const socket = await second.connect(host);
  await second.ctx.sweeps.run();
  await first.db
    .updateTable('users')
    .set({businessId: null})
    .where('id', '=', host.id)
    .execute();
  await Promise.all([
    once(socket, 'disconnect'),
    second.setClock(hoursAfter(TEST_START, 1 / 60)),
  ]);
});

test('two servers share one allowance', async () => {
  const {accessToken} = await first.guest();
  let allowed = 0;
  for (let turn = 0; turn < 130; turn++) {
    const {url} = turn % 2 ? first : second;
    allowed +=
      (await caller(url, accessToken).send('GET', '/chats')).status === 200;
  }
  assert.equal(allowed, 120);
});

test('without Redis each server works alone, and when it is back clients are told to catch up', async () => {
  const {id, host, guests} = await openRoom(first, ['봄날', '여름']);
  const [staying, leaving] = guests;
  const [farStaying, farLeaving] = [
    await chatter(second, staying),
    await chatter(second, leaving),
  ];
  await redis.stop('SIGKILL');
  await allUp(false);

  assert.equal((await host.say(id, '들리나요')).ok, true);
  assert.deepEqual(await staying.heard(), ['들리나요']);
  assert.deepEqual(await farStaying.heard(), []);
  await Promise.all([once(leaving.socket, 'disconnect'), logOut(leaving)]);
  await Promise.all([
    once(farLeaving.socket, 'disconnect'),
    second.ctx.sweeps.run(),
  ]);

  const flooder = await first.guest();
  const replies = await Promise.all(
    Array.from({length: 121}, () => flooder.send('GET', '/chats')),
  );
  assert.equal(replies.filter(({status}) => status === 429).length, 1);

  await Promise.all([once(farStaying.socket, 'resync'), redis.start()]);
  await allUp(true);
  await Promise.all([
    once(farStaying.socket, 'message:new'),
    host.say(id, '다시'),
  ]);
});

test('a server starts while Redis is away, and joins when it comes', async t => {
  await redis.stop();
  const late = await startServer({env, pool: first.ctx.pool});
  t.after(late.close);
  const person = await late.guest();
  const socket = await late.connect(person);
  await Promise.all([once(socket, 'resync'), redis.start()]);
  await allUp(true);
  await Promise.all([once(socket, 'disconnect'), logOut(person)]);
});
