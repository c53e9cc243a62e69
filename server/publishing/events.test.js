import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {placeNamedIn} from '../../rules/places.js';
import {districtById} from '../../rules/regions.js';
import {newPhotoId} from '../photos/photos.testkit.js';
import {eventBody, hoursAfter, verdict} from '../testkit/client.js';
import {TEST_START, startServer} from '../testkit/server.js';

const server = await startServer();
after(server.close);
const host = await server.host();
const at = hours => hoursAfter(TEST_START, hours);
const pathOf = event => `/host/events/${event.id}`;
const edit = (event, changes) => host.patch(pathOf(event), changes);
const tryEdit = (event, changes) => host.send('PATCH', pathOf(event), changes);
const tryCreate = changes =>
  host.send('POST', '/host/events', eventBody({startsAt: at(100), ...changes}));
const complaint = ({status, body}) => [status, body.field, body.rule];
const seats = (female, male) => ({
  capacity: female + male,
  genders: {female: {capacity: female}, male: {capacity: male}},
});

test('a district gives the point and a point gives the district, rounded', async () => {
  const named = await server.event(host, {district: ' 마포 '});
  const {lat, lng} = districtById('seoul-mapo');
  assert.deepEqual(
    [named.district, named.approxLat, named.approxLng],
    ['seoul-mapo', lat, lng],
  );
  const pointed = await server.event(host, {
    approxLat: 37.49793,
    approxLng: 127.06276,
  });
  assert.deepEqual(
    [pointed.district, pointed.approxLat, pointed.approxLng],
    ['seoul-gangnam', 37.5, 127.06],
  );
  assert.equal((await edit(pointed, {district: '강남구'})).approxLat, 37.5);
  assert.equal((await edit(pointed, {district: '마포구'})).approxLat, lat);
  assert.deepEqual(complaint(await tryEdit(named, {region: 'jeju'})), [
    400,
    'district',
    'required',
  ]);
});

test('an event is where its area says, unless its host has pinned it', async () => {
  const venue = {region: 'jeju', district: 'jeju-jeju'};
  const lngOf = area => placeNamedIn(area, venue).lng;
  const event = await server.event(host, {...venue, venueArea: '애월 근처'});
  assert.equal(event.approxLng, lngOf('애월'));
  await edit(event, {approxLat: 33.48, approxLng: 126.38});
  assert.equal((await edit(event, {venueArea: '애월읍'})).approxLng, 126.38);
  assert.equal(
    (await edit(event, {venueArea: '협재'})).approxLng,
    lngOf('협재'),
  );
});

test('an answer deadline cannot be put into the past, even once applications have closed', async () => {
  const event = await server.event(host);
  await edit(event, {applyUntil: at(-1)});
  assert.deepEqual(complaint(await tryEdit(event, {answerBy: at(-0.5)})), [
    400,
    'answerBy',
    'past',
  ]);
});

test('a stored fee below the least one blocks no other edit', async () => {
  const event = await server.event(host);
  await server.db
    .updateTable('events')
    .set({feeKrw: 500})
    .where('id', '=', event.id)
    .execute();
  assert.equal((await edit(event, {status: 'closed'})).feeKrw, 500);
  assert.equal((await tryEdit(event, {feeKrw: 600})).status, 400);
});

test('an event that makes no sense is refused, naming the field', async () => {
  const twice = [1, 2].map(percent => ({hoursBeforeStart: 24, percent}));
  const foreignPhoto = await newPhotoId(server, await server.host());
  for (const [changes, field] of [
    [{title: '  '}, 'title'],
    [{feeKrw: 100.5}, 'feeKrw'],
    [{feeKrw: 999}, 'feeKrw'],
    [{genders: {male: {feeKrw: 30}}}, 'genders.male.feeKrw'],
    [{questions: ['\u3164']}, 'questions.0'],
    [{status: 'cancelled'}, 'status'],
    [{endsAt: at(100)}, 'endsAt'],
    [{endsAt: at(300)}, 'endsAt'],
    [{startsAt: at(-1)}, 'startsAt'],
    [{applyUntil: at(104)}, 'applyUntil'],
    [{answerBy: at(101)}, 'answerBy'],
    [{answerBy: at(-1)}, 'answerBy'],
    [{district: '해운대구'}, 'district'],
    [{approxLat: undefined, approxLng: undefined}, 'district'],
    [{approxLng: undefined}, 'approxLng'],
    [{approxLat: 127, approxLng: 37}, 'approxLat'],
    [{...seats(5, 5), capacity: 11}, 'capacity'],
    [{genders: {female: {capacity: 20}}}, 'capacity'],
    [{genders: {male: {bornFrom: 2000, bornTo: 1990}}}, 'genders.male.bornTo'],
    [{refundRules: twice}, 'refundRules.1.hoursBeforeStart'],
    [{photoIds: [foreignPhoto]}, 'photoIds'],
  ]) {
    const reply = await tryCreate(changes);
    assert.deepEqual(complaint(reply).slice(0, 2), [400, field]);
  }
});

test('deadlines default to the start and keep their place when it moves', async () => {
  const deadlines = ({applyUntil, answerBy}) => [applyUntil, answerBy];
  const later = {startsAt: at(148), endsAt: at(153)};
  for (const [given, first, moved] of [
    [{}, [100, 100], [148, 148]],
    [{applyUntil: at(98)}, [98, 100], [146, 148]],
    [{applyUntil: at(103)}, [103, 100], [153, 148]],
    [{answerBy: at(76)}, [76, 76], [124, 124]],
  ]) {
    const event = await server.event(host, given);
    assert.deepEqual(deadlines(event), first.map(at));
    assert.deepEqual(deadlines(await edit(event, later)), moved.map(at));
  }
  const early = await server.event(host, {answerBy: at(76)});
  assert.deepEqual(deadlines(await edit(early, {answerBy: null})), [
    at(100),
    at(100),
  ]);
});

test('of two staff who edit the same version, one wins and the other is told', async () => {
  const event = await server.event(host);
  const replies = await Promise.all(
    ['하나', '둘'].map(title => tryEdit(event, {title, version: 1})),
  );
  const [won, lost] = replies.toSorted((a, b) => a.status - b.status);
  assert.deepEqual(verdict(lost), [409, 'stale_version']);
  const {title, version} = await host.get(pathOf(event));
  assert.deepEqual([title, version], [won.body.title, 2]);
});

test('only what guests agree to raises the terms, and an edit keeps the rest', async () => {
  const photoIds = [await newPhotoId(server, host)];
  const event = await server.event(host, {
    ...seats(4, 6),
    address: '예시로 1',
    photoIds,
  });
  assert.deepEqual(
    await edit(event, {
      title: '새 제목',
      refundRules: event.refundRules.toReversed(),
    }),
    {...event, title: '새 제목', version: 2},
  );
  let {termsVersion} = event;
  for (const changes of [
    {feeKrw: 1000},
    {genders: {male: {feeKrw: 2000}}},
    {conditions: '정장'},
    {refundRules: []},
    {startsAt: at(101)},
    {venueName: '다른 곳'},
  ]) {
    assert.equal((await edit(event, changes)).termsVersion, ++termsVersion);
  }
});

test('seats never drop below those approved, and new seats are announced', async () => {
  const event = await server.event(host, seats(2, 2));
  await server.ticket(host, await server.guest(), event);
  await server.ticket(host, await server.guest(), event);
  for (const [changes, field] of [
    [seats(1, 3), 'genders.female.capacity'],
    [{capacity: 1, genders: {}}, 'capacity'],
  ]) {
    const {status, body} = await tryEdit(event, changes);
    assert.deepEqual(
      [status, body.code, body.field, body.approvedCount],
      [409, 'below_approved', field, 2],
    );
  }
  const waiting = await server.guest();
  await waiting.put(`/events/${event.id}/seat-alert`);
  await edit(event, seats(3, 1));
  assert.equal(
    (await waiting.get('/notifications')).items[0].kind,
    'seat_open',
  );
});

test('status moves from draft to open, and between open and closed', async () => {
  const event = await server.event(host, {status: 'draft'});
  const statuses = [];
  for (const status of ['closed', 'open', 'draft', 'closed', 'draft', 'open']) {
    statuses.push((await tryEdit(event, {status})).status);
  }
  assert.deepEqual(statuses, [409, 200, 409, 200, 409, 200]);

  const old = await server.event(host, {status: 'draft', startsAt: at(-50)});
  assert.deepEqual(complaint(await tryEdit(old, {status: 'open'})), [
    400,
    'startsAt',
    'past',
  ]);
});

test('a draft is deleted and never cancelled; a published event the other way round', async () => {
  const draft = await server.event(host, {status: 'draft'});
  const cancel = await host.send('POST', `${pathOf(draft)}/cancel`, {
    reason: '사정',
  });
  assert.deepEqual(verdict(cancel), [409, 'event_is_draft']);
  await host.delete(pathOf(draft));
  assert.equal((await host.send('GET', pathOf(draft))).status, 404);
  const published = await server.event(host);
  assert.deepEqual(verdict(await host.send('DELETE', pathOf(published))), [
    409,
    'not_a_draft',
  ]);
});

test('without a gateway a paid event stays a draft, and says why', async t => {
  const {gateway} = server.ctx;
  server.ctx.gateway = null;
  t.after(() => (server.ctx.gateway = gateway));
  const paid = {genders: {male: {feeKrw: 1000}}};
  const draft = await server.event(host, {...paid, status: 'draft'});
  for (const reply of [
    await tryCreate(paid),
    await tryEdit(draft, {status: 'open'}),
    await tryEdit(await server.event(host), paid),
  ]) {
    assert.deepEqual(verdict(reply), [409, 'payments_unavailable']);
  }
  assert.equal((await tryCreate({doorFeeKrw: 30000})).status, 200);
});

test('a running event can be edited but not moved into the past; an ended one is fixed', async () => {
  const event = await server.event(host, {startsAt: at(1)});
  await server.setClock(at(2));
  assert.equal(
    (await tryEdit(event, {capacity: 30, endsAt: at(5)})).status,
    200,
  );
  assert.deepEqual(complaint(await tryEdit(event, {endsAt: at(1.5)})), [
    400,
    'endsAt',
    'past',
  ]);
  await server.setClock(at(5));
  assert.deepEqual(verdict(await tryEdit(event, {title: '늦음'})), [
    409,
    'event_ended',
  ]);
  const cancel = await host.send('POST', `${pathOf(event)}/cancel`, {
    reason: '늦음',
  });
  assert.deepEqual(verdict(cancel), [409, 'event_ended']);
});

test("an id makes one event, and cannot take over another business's", async () => {
  const [owner, rival] = [await server.host(), await server.host()];
  const id = randomUUID();
  const made = await server.event(owner, {id});
  assert.equal(made.id, id);
  for (const staff of [owner, rival]) {
    await assert.rejects(
      server.event(staff, {id, title: '다른 제목'}),
      /409 .*event_exists/,
    );
  }
  assert.deepEqual(await owner.get(`/host/events/${id}`), made);
});
