import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import sharp from 'sharp';
import {saleNotice} from '../../rules/legal.js';
import {upload} from '../photos/photos.testkit.js';
import {decide, report, reportThrice} from '../reports/reports.testkit.js';
import {readSettings} from '../settings.js';
import {hoursAfter} from '../testkit/client.js';
import {startServer, TEST_START} from '../testkit/server.js';

const ORIGIN = 'https://party.example';
const server = await startServer({
  env: {
    PUBLIC_URL: ORIGIN,
    OPERATOR_NAME: '가상 운영사',
    IOS_APP_IDS: 'ABCDE12345.kr.offlineparty.app',
    ANDROID_CERT_FINGERPRINTS: 'ab'.repeat(32),
  },
});
after(() => server.close());
beforeEach(() => server.setClock(TEST_START));

const FRIDAY = '2027-03-05T19:30:00+09:00';

const visit = (path, headers) =>
  server.visitor.send('GET', path, undefined, {
    accept: 'text/html',
    'accept-language': 'ko',
    ...headers,
  });
const htmlOf = async (path, headers) => (await visit(path, headers)).body;
const wordsOf = html =>
  html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
const tagOf = (html, name) =>
  html.match(`property="og:${name}" content="([^"]*)"`)[1];
const buttonOf = html => html.match(/class="action" href="([^"]*)"/)[1];

function assertSays(html, ...phrases) {
  const words = wordsOf(html);
  assert.deepEqual(
    phrases.filter(phrase => !words.includes(phrase)),
    [],
    words,
  );
}

test("an event's page says all that a guest decides by, with no script and no sign-in", async () => {
  const host = await server.host();
  const event = await server.event(host, {
    startsAt: FRIDAY,
    feeKrw: 30_000,
    doorFeeKrw: 5000,
    genders: {
      female: {capacity: 8, feeKrw: 20_000, bornFrom: 1995, bornTo: 2004},
      male: {capacity: 12},
    },
  });
  const next = await server.event(host, {startsAt: hoursAfter(FRIDAY, 168)});
  const html = await htmlOf(`/e/${event.id}`);
  const legal = saleNotice('ko');
  assertSays(
    html,
    event.title,
    '19세 이상',
    '3월 5일 (금) 19:30–22:30',
    '라운지 달빛',
    '95–04년생',
    '여성 8자리 남음',
    '현장 5,000원',
    event.conditions,
    '3월 2일 (화) 19:30까지 여성 20,000원 · 남성 30,000원',
    '3월 4일 (목) 19:30까지 여성 10,000원 · 남성 15,000원',
    '3월 12일 (금) 19:30',
    '달빛살롱',
    '가상 운영사',
    legal.intermediary,
    ...legal.withdrawal,
  );
  assert.ok(html.includes(`href="/e/${next.id}"`));
  assert.equal(buttonOf(html), `/app/events/${event.id}/apply`);
  assert.match(html, /name="robots" content="noindex"/);
  assert.doesNotMatch(html, /<script|undefined|NaN/);
  assertSays(
    await htmlOf(`/e/${event.id}?lang=en`),
    'Fri, Mar 5 19:30',
    'Seller details',
  );

  await server.setClock(hoursAfter(FRIDAY, -48));
  assert.doesNotMatch(await htmlOf(`/e/${event.id}`), /3월 2일/);
});

test('a page holds no guest, and an address only if the host made it public', async () => {
  const host = await server.host();
  const event = await server.event(host, {address: '가상로 12'});
  const guest = await server.guest({nickname: '비밀손님'});
  await server.ticket(host, guest, event);
  for (const path of [
    `/e/${event.id}`,
    `/e/${event.id}/summary`,
    `/b/${host.business.id}`,
  ]) {
    const {status, body} = await guest.send('GET', path);
    assert.equal(status, 200);
    assert.doesNotMatch(
      JSON.stringify(body),
      new RegExp(`가상로|비밀손님|${guest.id}`),
    );
  }
  await host.patch(`/host/events/${event.id}`, {addressPublic: true});
  assertSays(await htmlOf(`/e/${event.id}`), '가상로 12');
});

test("a host's text stays text", async () => {
  const text = '"><b>x</b>';
  const host = await server.host({name: text});
  const event = await server.event(host, {
    title: text,
    description: text,
    conditions: text,
    venueName: text,
    venueArea: text,
    address: text,
    addressPublic: true,
  });
  for (const path of [`/e/${event.id}`, `/b/${host.business.id}`]) {
    const html = await htmlOf(`${path}?lang=${encodeURIComponent(text)}`);
    assert.doesNotMatch(html, /<b>/);
    assert.equal(tagOf(html, 'title'), '&quot;&gt;&lt;b&gt;x&lt;/b&gt;');
  }
});

test('full, closed, cancelled and ended events say so and offer other dates', async () => {
  const host = await server.host();
  const later = await server.event(host, {startsAt: hoursAfter(FRIDAY, 168)});
  const create = changes =>
    server.event(host, {startsAt: FRIDAY, capacity: 1, ...changes});
  const [full, waiting, closed, cancelled] = [
    await create(),
    await create({waitingList: true}),
    await create(),
    await create(),
  ];
  await server.ticket(host, await server.guest(), full);
  await server.ticket(host, await server.guest(), waiting);
  await host.patch(`/host/events/${closed.id}`, {status: 'closed'});
  await host.post(`/host/events/${cancelled.id}/cancel`, {reason: '폭설'});
  const schedule = `/app/businesses/${host.business.id}`;

  async function check({id}, notice, button) {
    const html = await htmlOf(`/e/${id}`);
    assertSays(html, notice);
    assert.ok(tagOf(html, 'description').includes(notice));
    assert.ok(html.includes(`href="/e/${later.id}"`));
    assert.equal(buttonOf(html), button);
  }
  await check(full, '자리가 다 찼어요', `/app/events/${full.id}`);
  await check(waiting, '대기 신청을 받고', `/app/events/${waiting.id}/apply`);
  await check(closed, '신청이 마감됐어요', schedule);
  await check(cancelled, '취소된 이벤트예요', schedule);
  await server.setClock(hoursAfter(FRIDAY, 4));
  await check(full, '이미 끝난 이벤트예요', schedule);
});

test('a draft, hidden or removed event has no page, picture or summary, and is on no other page', async () => {
  const host = await server.host();
  const [shown, hidden, removed] = [
    await server.event(host),
    await server.event(host),
    await server.event(host),
  ];
  const draft = await server.event(host, {status: 'draft'});
  assert.equal((await visit(`/e/${hidden.id}/cover.jpg`)).status, 200);
  await reportThrice(server, 'event', hidden.id);
  await report(await server.guest(), 'event', removed.id);
  await decide(server, 'remove', 'event', removed.id);

  const others =
    (await htmlOf(`/b/${host.business.id}`)) + (await htmlOf(`/e/${shown.id}`));
  assert.ok(others.includes(`href="/e/${shown.id}"`));
  for (const {id} of [draft, hidden, removed]) {
    assert.ok(!others.includes(id));
    for (const part of ['', '/cover.jpg', '/summary']) {
      assert.equal((await visit(`/e/${id}${part}`)).status, 404);
    }
  }
});

test("a preview's picture is a JPEG of the host's photo, or of the drawn cover", async () => {
  const host = await server.host();
  const poster = await sharp({
    create: {width: 600, height: 900, channels: 3, background: '#00ff00'},
  })
    .png()
    .toBuffer();
  const {body: photo} = await upload(server, host, poster);
  const drawn = await server.event(host);
  const photographed = await server.event(host, {
    startsAt: hoursAfter(TEST_START, 30),
    photoIds: [photo.id],
  });

  for (const [path, isPoster] of [
    [`/e/${drawn.id}`, false],
    [`/e/${photographed.id}`, true],
    [`/b/${host.business.id}`, true],
  ]) {
    const html = await htmlOf(path);
    assert.equal(tagOf(html, 'url'), ORIGIN + path);
    const reply = await fetch(
      server.url + tagOf(html, 'image').slice(ORIGIN.length),
    );
    const image = sharp(await reply.arrayBuffer());
    const {format, width, height} = await image.metadata();
    assert.deepEqual([format, width, height], ['jpeg', 1200, 630]);
    const [red, green] = await image.resize(1, 1).raw().toBuffer();
    assert.equal(green - red > 200, isPoster);
  }
});

test("inside a chat app, the button leaves for the system's browser where it can", async () => {
  const {id} = await server.event(await server.host());
  const path = `/app/events/${id}/apply`;
  const escaped = encodeURIComponent(ORIGIN + path);
  const intent = `intent://party.example${path}#Intent;scheme=https;S.browser_fallback_url=${escaped};end`;
  for (const [userAgent, button] of [
    [
      '(iPhone) Mobile/15E148 KAKAOTALK 10.8.0',
      `kakaotalk://web/openExternal?url=${escaped}`,
    ],
    ['(Linux; Android 14; wv) Instagram 330.0', intent],
    ['(Linux; Android 14) NAVER(inapp; search; 2000; 12.6.0)', intent],
    ['(iPhone) Mobile/15E148 Instagram 330.0', path],
    ['(Linux; Android 14) Chrome/130.0 Mobile Safari/537.36', path],
  ]) {
    assert.equal(
      buttonOf(await htmlOf(`/e/${id}`, {'user-agent': userAgent})),
      button,
    );
  }
});

test('a broken link gives a browser the not-found page, and a program JSON', async () => {
  for (const path of [
    '/app/events/%E0%A4%A',
    '/e/%',
    '/b/100%',
    '/%zz',
    '/e/cut-short',
    `/e/${'a'.repeat(300)}`,
    `/b/${randomUUID()}`,
    '/nothing',
  ]) {
    const {status, body, headers} = await visit(path);
    assert.deepEqual(
      [path, status, headers.get('content-type')],
      [path, 404, 'text/html; charset=utf-8'],
    );
    assertSays(body, '찾을 수 없어요', '이벤트 둘러보기');
  }
  const {status, body} = await server.visitor.send('GET', '/events/%');
  assert.deepEqual([status, typeof body.code], [400, 'string']);
});

test('the association files name the apps in the settings', async () => {
  const {applinks} = await server.visitor.get(
    '/.well-known/apple-app-site-association',
  );
  assert.deepEqual(applinks.details, [
    {
      appIDs: ['ABCDE12345.kr.offlineparty.app'],
      components: [
        {'/': '/e/*'},
        {'/': '/b/*'},
        {'/': '/app/events/*'},
        {'/': '/app/businesses/*'},
      ],
    },
  ]);
  const [{target}] = await server.visitor.get('/.well-known/assetlinks.json');
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'kr.offlineparty.app',
    sha256_cert_fingerprints: [Array(32).fill('AB').join(':')],
  });
  assert.throws(
    () =>
      readSettings({
        IOS_APP_IDS: 'kr.offlineparty.app',
        ANDROID_CERT_FINGERPRINTS: 'AB:CD',
      }),
    /IOS_APP_IDS must be.*\nANDROID_CERT_FINGERPRINTS must be/,
  );
});
