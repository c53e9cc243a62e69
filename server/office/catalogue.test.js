import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MAX_PHOTO_BYTES} from '../../rules/photos.js';
import {contentsOf} from '../db/backup.testkit.js';
import {picture} from '../photos/photos.testkit.js';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {auditedOn, SELLER, signedInOffice} from './office.testkit.js';

const server = await startServer();
after(server.close);
const office = await signedInOffice(server);
const reader = await server.guest();
const PNG = await picture().png().toBuffer();
const NEW = '/office/businesses/new';

const idOf = ({path}) => /[\da-f-]{36}/.exec(path)[0];
const codeIn = ({html}) => /class="code">([^<]+)/.exec(html)?.[1];
const join = (person, inviteCode) =>
  person.send('POST', '/me/business', {inviteCode});
const photoStatus = async id =>
  (await reader.send('GET', `/photos/${id}/list`)).status;

test('a refused form names each cause and keeps the text and the picture', async () => {
  const refused = await office.fillIn(NEW, {
    ...SELLER,
    name: '"><img src=x>',
    description: '</textarea><script>',
    legalName: ' ',
    representative: '가'.repeat(61),
    phone: '1234',
    address: 'a\0b',
    picture: PNG,
  });
  assert.equal(refused.status, 400);
  assert.match(refused.text, /Fill this in.*at most 60.*area code.*not text/);
  assert.match(
    refused.html,
    /value="&quot;&gt;&lt;img src=x&gt;".*"seoul" selected/s,
  );
  const [, newPhotoId] = /name="newPhotoId" value="([^"]+)/.exec(refused.html);

  const saved = await office.submit(refused, NEW, {
    ...SELLER,
    name: ' 별빛  라운지'.normalize('NFD'),
    registrationNumber: '１２３４５６７８９１',
    phone: '+82 2 000 0000',
    email: 'Hello@Business.example ',
    newPhotoId,
  });
  const business = await reader.get(`/businesses/${idOf(saved)}`);
  assert.deepEqual(business, {...business, ...SELLER, logoPhotoId: newPhotoId});
  await server.setClock(hoursAfter(await server.now(), 72));
  assert.equal(await photoStatus(newPhotoId), 200);
});

test('a mistyped number and an unusable file are each named, and nothing is saved', async () => {
  for (const [change, cause] of [
    [{registrationNumber: '123-45-67890'}, /one is mistyped/],
    [{picture: 'words'}, /not a complete JPEG/],
    [
      {picture: Buffer.concat([PNG, Buffer.alloc(MAX_PHOTO_BYTES)])},
      /over 10 MB/,
    ],
    [{newPhotoId: 'gone'}, /no longer kept/],
  ]) {
    const page = await office.fillIn(NEW, {
      ...SELLER,
      name: '미등록',
      ...change,
    });
    assert.match(page.text, cause);
    assert.match(page.html, /value="미등록"/);
  }
  const {text} = await office.request('/office/businesses?q=미등록');
  assert.match(text, /No business has that/);
});

test('a form sent twice at once acts once, and both answers show the invite code', async () => {
  const twice = (page, action, fields) =>
    Promise.all([1, 2].map(() => office.submit(page, action, fields)));
  const [first, second] = await twice(await office.request(NEW), NEW, {
    ...SELLER,
    picture: PNG,
  });
  assert.equal(first.path, second.path);
  const path = `/office/businesses/${idOf(first)}`;
  const [code, again] = (await twice(first, `${path}/invite`)).map(codeIn);
  assert.equal(code, again);
  assert.ok(!JSON.stringify(await contentsOf(server.ctx.pool)).includes(code));
  assert.deepEqual(await auditedOn(server, idOf(first)), [
    'business_registered',
    'staff_invited',
  ]);
  assert.equal(codeIn(await office.request(path)), undefined);
  assert.equal((await join(await server.guest(), code)).status, 200);
});

test('an action whose audit entry cannot be written does not happen', async t => {
  const {pool} = server.ctx;
  await pool.query(
    'alter table audit_entries add constraint full_up check (false) not valid',
  );
  t.after(() =>
    pool.query('alter table audit_entries drop constraint full_up'),
  );
  const page = await office.fillIn(NEW, {...SELLER, name: '기록없음'});
  assert.equal(page.status, 500);
  const {rows} = await pool.query(
    "select from businesses where name = '기록없음'",
  );
  assert.equal(rows.length, 0);
});

test('a rename reaches search and keeps the logo; staff and invites can be taken back', async () => {
  const staff = await server.host();
  const event = await server.event(staff);
  const {id} = staff.business;
  const path = `/office/businesses/${id}`;
  await office.fillIn(path, {...SELLER, picture: PNG});
  await office.fillIn(path, {...SELLER, name: 'Moon River'});
  const {items} = await reader.get('/events?search=moonriver');
  assert.deepEqual(
    items.map(one => one.id),
    [event.id],
  );
  assert.equal(await photoStatus(items[0].business.logoPhotoId), 200);
  assert.match(
    (await office.request('/office/audit')).text,
    /Business saved Name Moon River/,
  );
  await office.fillIn(path, {...SELLER, removePicture: 'on'});
  assert.equal((await reader.get(`/businesses/${id}`)).logoPhotoId, null);

  const code = codeIn(await office.press(path, 'invite'));
  await office.press(path, 'withdraw-invites');
  assert.deepEqual(verdict(await join(reader, code)), [400, 'invalid_invite']);
  await office.press(path, `staff/${staff.id}/remove`);
  assert.deepEqual(verdict(await staff.send('GET', '/host/events')), [
    403,
    'staff_only',
  ]);
});

test("a save from a stale page is refused once, so that it cannot undo another's unseen", async () => {
  const banner = {firstDay: '2020-01-01', lastDay: '2020-01-02', position: '0'};
  await office.fillIn('/office/banners/new', {...banner, title: '처음'});
  const {id} = await server.db
    .selectFrom('banners')
    .select('id')
    .executeTakeFirst();
  const bannerPath = `/office/banners/${id}`;
  for (const [path, fields, name] of [
    [
      `/office/businesses/${idOf(await office.fillIn(NEW, SELLER))}`,
      SELLER,
      'name',
    ],
    [bannerPath, banner, 'title'],
  ]) {
    const save = (page, value) =>
      office.submit(page, path, {...fields, [name]: value});
    const stale = await office.request(path);
    await save(await office.request(path), '먼저');
    const mistyped = await save(stale, '');
    const refused = await save(mistyped, '나중');
    assert.match(refused.text, /changed this after you opened it/);
    assert.match(refused.html, /value="나중"/);
    assert.match((await office.request(path)).html, /value="먼저"/);
    await save(refused, '나중');
    assert.match((await office.request(path)).html, /value="나중"/);
  }
  await office.press(bannerPath, 'delete');
});

test('a refused button leaves the form beside it filled in', async () => {
  const staff = await server.host({name: '그대로'});
  const path = `/office/businesses/${staff.business.id}`;
  const stale = await office.request(path);
  await office.press(path, `staff/${staff.id}/remove`);
  const refused = await office.submit(
    stale,
    `${path}/staff/${staff.id}/remove`,
  );
  assert.equal(refused.status, 404);
  assert.match(refused.html, /value="그대로"/);
});

test('a list pages through every match once, keeping its search', async () => {
  const names = Array.from({length: 25}, (_, index) => `Chain #${index};`);
  const createdAt = server.ctx.clock.now();
  await server.db
    .insertInto('businesses')
    .values(names.map(name => ({name, region: 'jeju', createdAt})))
    .execute();
  const first = await office.request('/office/businesses?q=CHAIN');
  const [, next] = /rel="next" href="([^"]+)/.exec(first.html);
  const second = await office.request(
    `/office/businesses${next.replace('&amp;', '&')}`,
  );
  assert.deepEqual(
    (first.text + second.text).match(/Chain #\d+;/g).sort(),
    names.sort(),
  );
  assert.doesNotMatch(second.html, /rel="next"|별빛/);
});

test('a banner shows on Home through its last Korea day, and leads where it was told', async () => {
  await server.setClock('2027-04-01T00:00:00+09:00');
  const event = await server.event(await server.host());
  const shown = async () => (await reader.get('/home')).banners;
  const banner = {
    title: '봄 <script>',
    firstDay: '2027. 4. 1.',
    lastDay: '2027년 4월 2일',
    position: '１',
  };
  for (const [change, cause] of [
    [{lastDay: '20270331'}, /before the first day/],
    [{firstDay: '2027-02-30', position: '1000'}, /day that exists.*0 to 999/],
    [{link: reader.id}, /not the address or id/],
    [{link: event.id, region: 'jeju'}, /not both/],
  ]) {
    const page = await office.fillIn('/office/banners/new', {
      ...banner,
      ...change,
    });
    assert.match(page.text, cause);
  }
  await office.fillIn('/office/banners/new', {
    ...banner,
    link: `https://party.example/app/events/${event.id}`,
    picture: PNG,
  });
  const [{id, target, photoId}] = await shown();
  assert.deepEqual(target, {screen: 'Event', eventId: event.id});

  const path = `/office/banners/${id}`;
  assert.match(
    (await office.request(path)).html,
    /"2027-04-01".*"2027-04-02"/s,
  );
  await office.fillIn(path, {...banner, link: event.businessId});
  assert.equal((await shown())[0].target.screen, 'Business');
  await office.fillIn(path, {...banner, region: 'jeju', when: 'weekend'});
  await server.setClock('2027-04-02T23:59:59+09:00');
  const [edited] = await shown();
  assert.deepEqual(
    [edited.target, edited.photoId],
    [{screen: 'Explore', region: 'jeju', when: 'weekend'}, photoId],
  );
  await server.setClock('2027-04-03T00:00:00+09:00');
  assert.deepEqual(await shown(), []);

  assert.match((await office.press(path, 'delete')).text, /No banners yet/);
  assert.match(
    (await office.request('/office/audit')).text,
    /Banner deleted 봄/,
  );
});
