import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startServer} from '../testkit/server.js';

const server = await startServer({
  env: {
    OPERATOR_NAME: '<b>Party</b>',
    OPERATOR_EMAIL: 'help@example.com',
    OPERATOR_REGISTRATION_NUMBER: '000-00-00000',
  },
});
after(server.close);

const open = (path, language) =>
  server.visitor.send('GET', path, undefined, {'accept-language': language});

for (const path of [
  '/terms',
  '/privacy',
  '/child-safety',
  '/contact',
  '/delete-account',
]) {
  test(`${path} names the operator as text, in Korean and English`, async () => {
    for (const language of ['ko', 'en']) {
      const {status, headers, body} = await open(path, language);
      assert.equal(status, 200);
      assert.match(headers.get('content-type'), /^text\/html/);
      assert.match(body, /&lt;b&gt;Party.*mailto:help@example\.com/s);
      assert.doesNotMatch(body, /<b>|<script|undefined|tel:/);
    }
  });
}

test("a page is in the link's language, or else the browser's", async () => {
  for (const [query, accepted, title] of [
    ['', 'ko-KR,ko;q=0.9,en;q=0.8', '이용약관'],
    ['', 'ko;q=0.5, en-GB', 'Terms'],
    ['', 'fr', 'Terms'],
    ['', '*', '이용약관'],
    ['?lang=en', 'ko', 'Terms'],
    ['?lang=constructor', 'ko', '이용약관'],
  ]) {
    const {body} = await open(`/terms${query}`, accepted);
    assert.equal(/<h1>(.*)<\/h1>/.exec(body)[1], title, query + accepted);
  }
});

test('the terms say who only brokers the sale and how to withdraw, and the app gets the same details', async () => {
  const {body} = await open('/terms', 'ko');
  assert.match(
    body,
    /7일 안에 청약을 철회.*통신판매의 당사자가 아니.*사업자등록번호.*000-00-00000/s,
  );
  assert.deepEqual((await server.visitor.get('/auth/options')).operator, {
    name: '<b>Party</b>',
    registrationNumber: '000-00-00000',
    email: 'help@example.com',
  });
});
