import assert from 'node:assert/strict';
import {test} from 'node:test';
import Fastify from 'fastify';
import {originOf} from './addresses.js';

test('without PUBLIC_URL an address comes from a trusted proxy, never from a bare Host header', async () => {
  async function originBehind(trustProxy, headers) {
    const app = Fastify({trustProxy}).decorate('ctx', {settings: {}});
    app.get('/', async request => originOf(request));
    return (await app.inject({url: '/', headers})).body;
  }
  const bare = {host: 'other.example'};
  const forwarded = {
    'x-forwarded-for': '203.0.113.9',
    'x-forwarded-proto': 'https',
    'x-forwarded-host': 'party.example',
  };
  assert.equal(
    await originBehind(['127.0.0.1'], forwarded),
    'https://party.example',
  );
  assert.equal(await originBehind(['127.0.0.1'], bare), 'http://127.0.0.1');
  assert.equal(
    await originBehind(false, {...bare, ...forwarded}),
    'http://127.0.0.1',
  );
  assert.equal(
    await originBehind(['10.0.0.1'], {...bare, ...forwarded}),
    'http://127.0.0.1',
  );
});
