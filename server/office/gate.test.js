import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {startProduction} from '../production/production.testkit.js';
import {purgeBatch} from '../purge.js';
import {startServer} from '../testkit/server.js';
import {filledIn, FORMS} from './access.testkit.js';
import {
  authenticatorFor,
  keyOn,
  newOperator,
  officeBrowser,
  PASSWORD,
  SELLER,
  signedInOffice,
} from './office.testkit.js';
import {removeOperator, resetPassword, resetTotp} from './operators.js';

const server = await startServer();
// A second server on the same database, with a tenth of the usual limits.
const strict = await startProduction({
  pool: server.ctx.pool,
  env: {RATE_LIMIT_FACTOR: '0.1', TRUST_PROXY: 'loopback'},
});
after(() => strict.close().then(server.close));

const isIn = async office =>
  (await office.request('/office')).path === '/office/reports';
const from = address =>
  officeBrowser(strict.url, new Map(), {'x-forwarded-for': address});

test('a sign-in holds on every server, in guarded cookies, until sign-out', async () => {
  await newOperator(server, 'Mina');
  const office = from('192.0.2.1');
  const queue = await office.signIn(' ＭＩＮＡ ', `${PASSWORD} `);
  assert.match(queue.text, /No reports are waiting/);
  assert.match(
    office.cookies.get('office'),
    /HttpOnly; Secure; SameSite=Strict/,
  );
  assert.match(office.cookies.get('office_csrf'), /HttpOnly; Secure; SameSite/);
  const elsewhere = officeBrowser(server.url, new Map(office.cookies));
  assert.ok(await isIn(elsewhere));

  const {rows} = await server.ctx.pool.query(
    'select * from operators, operator_sessions',
  );
  const token = /=([^;]+)/.exec(office.cookies.get('office'))[1];
  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${PASSWORD}|${token}`));

  await office.submit(queue, '/office/sign-out');
  assert.ok(!(await isIn(elsewhere)));
});

test('tries are limited by account and by address, and a reset lets the operator back in', async () => {
  const name = await newOperator(server);
  const wrong = await from('192.0.2.2').signIn(name, 'not the password');
  assert.equal(wrong.status, 401);
  assert.ok(wrong.html.includes(name) && !wrong.html.includes('not the pass'));
  const locked = await from('192.0.2.3').signIn(name);
  assert.match(locked.text, /Too many tries\. Try again in \d+ min/);
  await server.ctx.transaction(tx => resetPassword(tx, name, PASSWORD));
  assert.equal((await from('192.0.2.3').signIn(name)).status, 200);

  const guesser = from('192.0.2.4');
  assert.equal((await guesser.signIn('nobody')).text, wrong.text);
  const statuses = [];
  for (const other of ['a', 'b', 'c']) {
    statuses.push((await guesser.signIn(other, '')).status);
  }
  assert.deepEqual(statuses, [400, 400, 429]);
});

test('a reset and a removal each end the sessions', async () => {
  const name = await newOperator(server);
  const office = officeBrowser(server.url);
  await office.signIn(name);
  await server.ctx.transaction(tx =>
    resetPassword(tx, name, 'another  password'),
  );
  assert.ok(!(await isIn(office)));
  await office.signIn(name, 'another  password');
  assert.ok(await isIn(office));
  await server.ctx.transaction(tx => removeOperator(tx, name));
  assert.ok(!(await isIn(office)));
  assert.equal((await office.signIn(name, 'another  password')).status, 401);
});

test('an expired session is purged, and its form can be sent again after signing in', async () => {
  const name = await newOperator(server);
  const office = officeBrowser(server.url);
  await office.signIn(name);
  const form = await office.request('/office/businesses/new');
  await server.ctx.pool.query(
    'update operator_sessions set expires_at = now()',
  );
  const refused = await office.submit(form, form.path, SELLER);
  assert.match(refused.text, /signed out, so nothing was saved/);
  await purgeBatch(server.ctx, server.ctx.clock.now());
  const {rows} = await server.ctx.pool.query('select from operator_sessions');
  assert.equal(rows.length, 0);

  await office.signIn(name);
  const saved = await office.submit(form, form.path, SELLER);
  assert.match(saved.text, /Business registered/);
});

test("no form passes without its token, or with a visitor's", async () => {
  const office = await signedInOffice(server);
  const visitor = officeBrowser(
    server.url,
    new Map([['office_csrf', office.cookies.get('office_csrf')]]),
  );
  const {token} = await visitor.request('/office/sign-in');
  for (const pattern of FORMS) {
    for (const fields of [{}, {_csrf: token}, {picture: 'x'}]) {
      const page = await office.request(
        filledIn(pattern, randomUUID()),
        fields,
      );
      assert.equal(page.status, 403, pattern);
    }
  }

  for (const pattern of FORMS.filter(form => form.includes(':id'))) {
    const {token: _csrf} = await office.request('/office');
    const page = await office.request(filledIn(pattern, randomUUID()), {_csrf});
    assert.equal(page.status, 404, pattern);
  }
  for (const [path, status] of [
    ['/nowhere', 404],
    ['/people/1', 400],
    ['/audit?cursor=x', 400],
    ['/people?q=a%00b', 400],
    ['/totals?cursor=x', 400],
  ]) {
    const page = await office.request(`/office${path}`);
    assert.equal(page.status, status, path);
    assert.match(page.html, /role="alert"/);
  }
});

test('a password alone opens nothing: the operator enrols, and each code works once', async () => {
  const name = await newOperator(server);
  const [office, thief] = [
    officeBrowser(server.url),
    officeBrowser(server.url),
  ];
  const glimpsed = keyOn(await thief.givePassword(name));
  const page = await office.givePassword(name);
  assert.ok(!(await isIn(office)));
  const nextCode = authenticatorFor(keyOn(page));
  const code = nextCode();
  await office.submit(page, page.path, {code: code.replace(/.../, '$& ')});
  assert.ok(await isIn(office));

  const tryCode = typed => thief.fillIn('/office/code', {code: typed});
  assert.match((await tryCode(code)).text, /has been used/);
  const wrong = await tryCode(authenticatorFor(glimpsed)());
  assert.match(wrong.text, /code is wrong/);
  assert.equal(keyOn(wrong), undefined);
  assert.ok(!(await isIn(thief)));

  await server.ctx.transaction(tx => resetTotp(tx, name));
  assert.ok(!(await isIn(office)));
  const again = await office.givePassword(name);
  assert.equal(
    (await office.submit(again, again.path, {code: nextCode()})).status,
    401,
  );
  await office.signIn(name);
  assert.ok(await isIn(office));
});

test('in production no code is shown, and guesses are limited', async () => {
  const office = from('192.0.2.9');
  const page = await office.givePassword(await newOperator(server));
  assert.doesNotMatch(page.text, /\d{6}/);
  await office.submit(page, page.path, {code: '000000'});
  const code = authenticatorFor(keyOn(page))();
  assert.equal((await office.submit(page, page.path, {code})).status, 429);
});
