import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {generateKeyPair, SignJWT, UnsecuredJWT} from 'jose';
import {DEMO_CLIENT_ID, openStandInGoogle} from '../demo/standInGoogle.js';
import {caller, verdict} from '../testkit/client.js';
import {startServer, TEST_START} from '../testkit/server.js';

const server = await startServer();
after(server.close);
const {visitor, db} = server;
const google = await openStandInGoogle(db);

async function trySignUp(subject, changes) {
  const {signupToken} = await server.beginSignIn(subject);
  return visitor.send('POST', '/auth/signup', {
    signupToken,
    birthDate: '1996-03-05',
    nickname: '봄날',
    gender: 'female',
    termsAccepted: true,
    ...changes,
  });
}
const usersWith = subject =>
  db
    .selectFrom('users')
    .select('id')
    .where('authSubject', '=', subject)
    .execute();
const refresh = refreshToken =>
  visitor.send('POST', '/auth/refresh', {refreshToken});
const trySignIn = idToken => visitor.send('POST', '/auth/google', {idToken});

test('acceptance check 1: an 18-year-old is refused and no user is created', async () => {
  assert.deepEqual(
    verdict(await trySignUp('minor', {birthDate: '2008-03-02'})),
    [403, 'under_age'],
  );
  assert.deepEqual(await usersWith('minor'), []);
});

test('born on 29 February 2008: refused on 28 February 2027, accepted on 1 March', async () => {
  await server.setClock('2027-02-28T23:59:59+09:00');
  assert.equal(
    (await trySignUp('leap', {birthDate: '2008-02-29'})).status,
    403,
  );
  await server.setClock('2027-03-01T00:00:00+09:00');
  assert.equal(
    (await trySignUp('leap', {birthDate: '2008-02-29'})).status,
    200,
  );
  await server.setClock(TEST_START);
});

test('a sign-up with bad input names the cause and creates nobody', async () => {
  for (const [changes, code, field] of [
    [{birthDate: '1996-02-30'}, 'birth_date_invalid'],
    [{birthDate: '2027-03-02'}, 'birth_date_in_future'],
    [{termsAccepted: false}, 'terms_not_accepted'],
    [{termsAccepted: 'true'}, 'invalid_input', 'termsAccepted'],
    [{nickname: ' 봄 '}, 'invalid_input', 'nickname'],
    [{nickname: '봄\0날'}, 'invalid_input', 'nickname'],
    [{nickname: '관리자'}, 'nickname_reserved'],
    [{gender: undefined}, 'invalid_input', 'gender'],
  ]) {
    const {status, body} = await trySignUp('careless', changes);
    assert.deepEqual([status, body.code, body.field], [400, code, field]);
  }
  assert.deepEqual(await usersWith('careless'), []);
});

test('sign-up cleans what was typed and takes no role', async () => {
  const {business} = await server.host();
  const {body} = await trySignUp('typist', {
    birthDate: '1996년 3월 5일',
    nickname: ` ${'열두글자를꽉채운닉네임🎉'.normalize('NFD')} `,
    role: 'host',
    businessId: business.id,
  });
  const {birthDate, nickname, role, businessId} = body.user;
  assert.deepEqual(
    [birthDate, nickname, role, businessId],
    ['1996-03-05', '열두글자를꽉채운닉네임🎉', 'participant', null],
  );
  assert.equal((await server.beginSignIn('typist')).user.id, body.user.id);
});

test('a sign-up sent twice makes one account', async () => {
  const {signupToken} = await server.beginSignIn('twice');
  const send = () => trySignUp('twice', {signupToken});
  const replies = await Promise.all([send(), send()]);
  assert.deepEqual(
    replies.map(reply => reply.status),
    [200, 200],
  );
  assert.equal((await usersWith('twice')).length, 1);
});

test('the demo can be made to refuse sign-up', async () => {
  await visitor.put('/demo/faults', {signupRefused: true});
  assert.equal((await trySignUp('refused')).status, 403);
  await visitor.put('/demo/faults', {signupRefused: false});
  assert.equal((await trySignUp('refused')).status, 200);
});

test("only Google's unexpired tokens for this app are accepted", async () => {
  const claims = {
    iss: 'accounts.google.com',
    aud: DEMO_CLIENT_ID,
    sub: 'x',
    exp: 4e9,
  };
  const {privateKey} = await generateKeyPair('RS256');
  assert.equal(
    (await trySignIn(await google.idToken('x', claims))).status,
    200,
  );
  for (const idToken of [
    await google.idToken('x', {aud: 'another-app'}),
    await google.idToken('x', {iss: 'https://issuer.example'}),
    await google.idToken('x', {exp: 1e9}),
    await new SignJWT(claims)
      .setProtectedHeader({alg: 'RS256'})
      .sign(privateKey),
    new UnsecuredJWT(claims).encode(),
    'not a token',
  ]) {
    assert.deepEqual(verdict(await trySignIn(idToken)), [
      401,
      'invalid_id_token',
    ]);
  }
});

test("an outage of Google's keys is a 503, not a refusal of the person", async t => {
  t.mock.method(server.ctx, 'googleKeys', () =>
    Promise.reject(new TypeError('fetch failed')),
  );
  assert.deepEqual(verdict(await trySignIn(await google.idToken('x'))), [
    503,
    'unavailable',
  ]);
});

test('a refresh whose reply was lost can be sent again', async () => {
  const {refreshToken} = await server.guest();
  await refresh(refreshToken);
  const again = await refresh(refreshToken);
  assert.notEqual(again.body.refreshToken, refreshToken);
  assert.equal(
    (await caller(server.url, again.body.accessToken).send('GET', '/me'))
      .status,
    200,
  );
  assert.equal((await refresh(again.body.refreshToken)).status, 200);
});

test('reusing a refresh token after a minute ends that sign-in and no other', async () => {
  const phone = await server.guest();
  const tablet = await server.guest({subject: phone.subject});
  const {body: rotated} = await refresh(phone.refreshToken);
  await server.ctx.pool.query(
    "update refresh_tokens set rotated_at = rotated_at - interval '61 s'",
  );
  assert.equal((await refresh(phone.refreshToken)).status, 401);
  assert.equal((await refresh(rotated.refreshToken)).status, 401);
  assert.equal((await phone.send('GET', '/me')).status, 401);
  assert.equal((await refresh(tablet.refreshToken)).status, 200);
});

test("an access token expires in real time, whatever the product's clock says", async t => {
  const person = await server.guest();
  await server.setClock('2028-01-01T00:00:00Z');
  assert.equal((await person.send('GET', '/me')).status, 200);
  await server.setClock(TEST_START);
  const later = Date.now() + 16 * 60_000;
  t.mock.method(Date, 'now', () => later);
  assert.equal((await person.send('GET', '/me')).status, 401);
});

test('logging out ends the tokens and closes the live connection', async () => {
  const person = await server.guest();
  const closed = once(await server.connect(person), 'disconnect');
  await visitor.post('/auth/logout', {refreshToken: person.refreshToken});
  await closed;
  assert.equal((await person.send('GET', '/me')).status, 401);
  assert.equal((await refresh(person.refreshToken)).status, 401);
  await assert.rejects(server.connect(person), /unauthorized/);
});

test("a browser's refresh token travels only in an HttpOnly cookie", async () => {
  const {subject} = await server.guest();
  const browser = {'x-token-transport': 'cookie'};
  const signedIn = await visitor.send(
    'POST',
    '/auth/google',
    {idToken: await google.idToken(subject)},
    browser,
  );
  assert.equal(signedIn.body.refreshToken, undefined);
  assert.match(signedIn.headers.get('set-cookie'), /HttpOnly; SameSite=Strict/);
  const cookie = signedIn.headers.get('set-cookie').split(';')[0];
  assert.equal(
    (await visitor.send('POST', '/auth/refresh', {}, {cookie})).status,
    400,
  );
  const refreshed = await visitor.post(
    '/auth/refresh',
    {},
    {...browser, cookie},
  );
  assert.deepEqual(Object.keys(refreshed), ['accessToken']);
});
