import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {verdict} from '../testkit/client.js';
import {startServer, TEST_START} from '../testkit/server.js';
import {allPages} from './finding.testkit.js';

const server = await startServer();
after(server.close);
const guest = await server.guest();

/** A new business, in a catalogue with no other events. */
async function onlyHost(profile) {
  await server.setClock(TEST_START);
  await server.db.updateTable('events').set({status: 'finished'}).execute();
  return server.host(profile);
}

const titles = async (query, person = guest) =>
  (await allPages(person, query)).map(event => event.title);
const countsFor = query =>
  guest.get(`/events/counts?${new URLSearchParams(query)}`);

test('an event at 00:30 on 6 March is filtered and counted as 6 March', async () => {
  const host = await onlyHost();
  await server.event(host, {title: 'late', startsAt: '2027-03-05T15:30:00Z'});
  const on = day => titles({dateFrom: day, dateTo: day});
  assert.deepEqual(await on('2027-03-06'), ['late']);
  assert.deepEqual(await on('2027-03-05'), []);
  assert.deepEqual((await countsFor({})).days, {'2027-03-06': 1});
});

test('tonight runs to 06:00 and keeps a running event that still takes guests', async () => {
  const host = await onlyHost();
  const at = time => `2027-03-${time}:00+09:00`;
  for (const [title, start, applyUntil] of [
    ['begun', '01T20:00'],
    ['bar', '01T20:30', at('01T23:30')],
    ['dawn', '02T05:59'],
    ['morning', '02T06:00'],
  ]) {
    await server.event(host, {title, startsAt: at(start), applyUntil});
  }
  await server.setClock(at('01T21:00'));
  assert.deepEqual(await titles({when: 'tonight'}), ['bar', 'dawn']);
  await server.setClock(at('02T01:00'));
  assert.deepEqual(await titles({when: 'tonight'}), ['dawn']);
});

test('45 events with one start come once each, though another is added between pages', async () => {
  const host = await onlyHost();
  const ids = [];
  while (ids.length < 45) {
    ids.push((await server.event(host)).id);
  }
  const first = await guest.get('/events');
  const added = await server.event(host);
  const seen = [
    ...first.items,
    ...(await allPages(guest, {cursor: first.nextCursor})),
  ].map(event => event.id);
  assert.equal(first.items.length, 20);
  assert.deepEqual(
    seen.filter(id => id !== added.id),
    ids.sort(),
  );

  const path = `/businesses/${host.business.id}/events`;
  const schedule = await allPages(guest, {}, path);
  assert.deepEqual(
    schedule.map(event => event.id),
    [...ids, added.id].sort(),
  );
});

test('search finds every way of typing a word, in every field', async () => {
  const host = await onlyHost({name: 'Café Été'});
  await server.event(host, {
    title: '2030 와인 파티',
    district: '마포구',
    venueName: 'Rooftop ΩΜΕΓΑ',
    venueArea: '홍대입구',
  });
  await server.event(await server.host(), {
    title: '보드게임',
    region: 'busan',
    district: 'haeundae',
  });
  for (const q of [
    '와인'.normalize('NFD'),
    '  파티 \u3000 와인 ',
    '와인파티',
    '２０３０',
    'ROOFTOP',
    'ωμεγα',
    'cafe ÉTÉ',
    '홍대',
    '홍',
    '홍ㄷ',
    '홍대, 와인',
    'Hongdae',
    '마포',
    'mapo-gu',
    'seoul 와인',
    '서울특별시',
  ]) {
    assert.deepEqual(await titles({q}), ['2030 와인 파티'], q);
  }
  assert.deepEqual(await titles({q: '와인 해운대'}), []);
  assert.deepEqual(await titles({q: '파티cafe'}), []);
});

test('wildcards and quotes are matched as text', async () => {
  const host = await onlyHost();
  for (const title of ['100% 환불', '1000명', 'a_b', "it's \\ {x}"]) {
    await server.event(host, {title});
  }
  assert.deepEqual(await titles({q: '100%'}), ['100% 환불']);
  assert.deepEqual(await titles({q: '_'}), ['a_b']);
  assert.deepEqual(await titles({q: "' \\ {"}), ["it's \\ {x}"]);
});

test('search follows an edited title and a renamed business', async () => {
  const host = await onlyHost({name: '옛이름'});
  const {id} = await server.event(host, {title: '처음'});
  const rename = (table, rowId, values) =>
    server.db.updateTable(table).set(values).where('id', '=', rowId).execute();
  await rename('events', id, {title: '나중'});
  await rename('businesses', host.business.id, {name: '새이름'});
  assert.deepEqual(await titles({q: '새이름 나중'}), ['나중']);
  assert.deepEqual(await titles({q: '옛이름'}), []);
  assert.deepEqual(await titles({q: '처음'}), []);
});

test('lists of places may be repeated, comma-separated, named or blank', async () => {
  const host = await onlyHost();
  await server.event(host, {title: 'a', district: '강남구'});
  await server.event(host, {title: 'b', district: '마포구'});
  await server.event(host, {title: 'c', region: 'jeju', district: '제주시'});
  for (const query of [
    'region=jeju&district=seoul-gangnam',
    'district=Gangnam-gu, 제주&type=&q=&lat=',
    'region=JEJU&region=jeju,busan&district=강남',
  ]) {
    assert.deepEqual((await titles(query)).sort(), ['a', 'c'], query);
  }
});

test('a position is rounded, replaces the region, and is kept nowhere', async () => {
  const host = await onlyHost();
  for (let count = 0; count < 21; count++) {
    // 1.8 km from the rounded position, and 2.2 km from the exact one.
    await server.event(host, {approxLat: 37.57, approxLng: 126.96});
  }
  const position = {lat: '37.57449', lng: '126.98412', region: 'busan'};
  const found = await allPages(guest, position);
  assert.deepEqual(
    found.map(event => event.distanceBand),
    Array(21).fill(0),
  );

  const query = new URLSearchParams(position);
  const {nextCursor} = await guest.get(`/events?${query}`);
  await guest.get(`/events/counts?${query}`);
  const refusal = await guest.send('GET', `/events?${query}&cursor=abc`);
  const {rows: tables} = await sql`
    select tablename from pg_tables where schemaname = 'public'`.execute(
    server.db,
  );
  const rows = await Promise.all(
    tables.map(({tablename}) =>
      server.db.selectFrom(tablename).selectAll().execute(),
    ),
  );
  const cursor = Buffer.from(nextCursor, 'base64url').toString();
  const kept = JSON.stringify([server.logs, rows, cursor, refusal.body]);
  assert.match(kept, /126\.96/, 'the search does cover the tables');
  assert.doesNotMatch(kept, /126\.98|(?<!:)37\.574/);
});

test('an empty result offers the closest changes that find something', async () => {
  const host = await onlyHost();
  const saturday = '2027-03-06T19:00:00+09:00';
  const friday = '2027-03-05T19:00:00+09:00';
  await server.event(host, {district: '마포구', startsAt: saturday});
  await server.event(host, {district: '강남구', startsAt: friday});
  await server.event(host, {district: '중구', startsAt: friday});
  const day = '2027-03-05';
  const query = {district: 'seoul-mapo', dateFrom: day, dateTo: day};
  const {loosenings} = await countsFor(query);
  assert.deepEqual(loosenings.slice(0, 2), [
    {
      kind: 'day',
      count: 1,
      change: {when: null, dateFrom: '2027-03-06', dateTo: '2027-03-06'},
    },
    {kind: 'region', count: 2, change: {region: ['seoul'], district: null}},
  ]);
  assert.deepEqual((await countsFor({q: '없는말'})).loosenings, [
    {kind: 'search', count: 3, change: {q: null}},
  ]);
  assert.deepEqual((await countsFor({})).loosenings, []);
});

test('bad filters are refused by name', async () => {
  for (const [query, field] of [
    ['region=tokyo', 'region.0'],
    ['district=nowhere', 'district'],
    ['type=party', 'type.0'],
    ['dateFrom=2027-02-30', 'dateFrom'],
    ['dateFrom=2027-03-02&dateTo=2027-03-01', 'dateTo'],
    ['when=later', 'when'],
    ['free=maybe', 'free'],
    ['lat=37.5', 'lng'],
    ['lat=91&lng=127', 'lat'],
    ['lat=Infinity&lng=127', 'lat'],
    ['lat=north&lng=127', 'lat'],
    ['q=%00', 'q'],
    ['q=a&q=b', 'q'],
    [`q=${'가'.repeat(101)}`, 'q'],
    ['q=a b c d e f g h i', 'q'],
    ['cursor=abc', 'cursor'],
  ]) {
    const reply = await guest.send('GET', `/events?${query}`);
    assert.deepEqual(
      [...verdict(reply), reply.body.field],
      [400, 'invalid_input', field],
      query,
    );
  }
  for (const query of ['lat=90&lng=-180', 'dateTo=2199-12-31', 'q=\u0301']) {
    await guest.get(`/events?${query}`);
  }
});

test('a session that has ended finds nothing, though its token is still fresh', async () => {
  const person = await server.guest();
  await person.post('/auth/logout', {refreshToken: person.refreshToken});
  for (const path of ['/events', '/events/counts', '/home']) {
    assert.equal((await person.send('GET', path)).status, 401, path);
  }
});
