import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startServer} from '../testkit/server.js';

const server = await startServer({
  env: {OPERATOR_NAME: '<b>Party</b>', OPERATOR_EMAIL: 'help@example.com'},
});
after(server.close);

for (const path of ['/terms', '/privacy', '/contact', '/delete-account']) {
  test(`${path} names the operator as text, in Korean and English`, async () => {
    const {status, headers, body} = await server.visitor.send(
      'GET',
      path,
      undefined,
      {accept: 'text/html'},
    );
    assert.equal(status, 200);
    assert.match(headers.get('content-type'), /^text\/html/);
    assert.match(body, /id="ko".*&lt;b&gt;Party.*id="en".*help@example\.com/s);
    assert.doesNotMatch(body, /<b>|<script|undefined|<dt>Phone/);
  });
}
