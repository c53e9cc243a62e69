import assert from 'node:assert/strict';
import {Readable} from 'node:stream';
import {after, test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import sharp from 'sharp';
import {MAX_PHOTO_BYTES} from '../../rules/photos.js';
import {asJson} from '../db/json.js';
import {eventBody, hoursAfter, verdict} from '../testkit/client.js';
import {startServer, TEST_START} from '../testkit/server.js';
import {storePhoto} from './photos.js';
import {newPhotoId, picture, upload} from './photos.testkit.js';

const server = await startServer();
after(server.close);
const host = await server.host();
const jpeg = await picture().jpeg().toBuffer();

const download = (id, size = 'list') =>
  fetch(`${server.url}/photos/${id}/${size}`);

test('a photo is kept upright in two sizes, without its metadata, and cached for good', async () => {
  const original = await picture(2000, 1000)
    .withExif({IFD0: {Copyright: 'secret-owner'}, IFD3: {GPSLatitudeRef: 'N'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  assert.ok(original.includes('secret-owner'));
  const {body} = await upload(server, host, original);
  for (const [size, sides] of [
    ['list', [320, 640]],
    ['full', [800, 1600]],
  ]) {
    const response = await download(body.id, size);
    const bytes = Buffer.from(await response.arrayBuffer());
    const {width, height, format, exif} = await sharp(bytes).metadata();
    assert.deepEqual(
      [width, height, format, exif],
      [...sides, 'webp', undefined],
    );
    assert.ok(!bytes.includes('secret-owner'));
    assert.match(response.headers.get('cache-control'), /immutable/);
  }
  assert.equal((await download(host.id)).status, 404);
  assert.equal((await download(body.id, 'huge')).status, 400);
});

test('a tall poster stays wide enough to read', async () => {
  const poster = await picture(860, 8000).jpeg().toBuffer();
  const {body} = await upload(server, host, poster);
  const stored = await (await download(body.id, 'full')).arrayBuffer();
  const {width, height} = await sharp(stored).metadata();
  assert.deepEqual([width, height], [800, 7442]);
});

test('files that are too large, not images or absurd in size are refused by cause', async () => {
  const padded = size => Buffer.concat([jpeg], size);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const png = await picture(300, 300).png().toBuffer();
  // The frame header's height and width follow its marker, length and precision.
  const vast = Buffer.from(jpeg);
  vast.writeUInt32BE(0x7fff7fff, vast.indexOf('ffc0', 'hex') + 5);
  for (const [bytes, expected] of [
    [padded(MAX_PHOTO_BYTES), [200, undefined]],
    [padded(MAX_PHOTO_BYTES + 1), [413, 'photo_too_large']],
    ['just text', [415, 'not_an_image']],
    ['', [415, 'not_an_image']],
    [svg, [415, 'not_an_image']],
    [png.subarray(0, png.length / 2), [415, 'not_an_image']],
    [vast, [400, 'photo_too_many_pixels']],
  ]) {
    assert.deepEqual(verdict(await upload(server, host, bytes)), expected);
  }
});

const PART_HEAD =
  '--x\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
async function codeOfRawUpload(payload) {
  const reply = await server.app.inject({
    method: 'POST',
    url: '/host/photos',
    headers: {
      authorization: `Bearer ${host.accessToken}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
    payload,
  });
  return reply.json().code;
}

test('a form with no file, or one that stops short, is bad input', async () => {
  for (const payload of ['no parts', '--x--\r\n', `${PART_HEAD}half a file`]) {
    assert.equal(await codeOfRawUpload(payload), 'invalid_input', payload);
  }
});

test('a file is too large also when its last byte arrives on its own', async () => {
  async function* chunks() {
    yield PART_HEAD;
    yield Buffer.concat([jpeg], MAX_PHOTO_BYTES);
    await setImmediate();
    yield '!\r\n--x--\r\n';
  }
  const stream = Readable.from(chunks(), {objectMode: false, highWaterMark: 1});
  assert.equal(await codeOfRawUpload(stream), 'photo_too_large');
});

test('an upload sent again with its key is stored once, and the key fits no other file', async () => {
  const key = {'idempotency-key': 'one-upload'};
  const first = await upload(server, host, jpeg, key);
  assert.deepEqual(await upload(server, host, jpeg, key), first);
  const other = await upload(
    server,
    host,
    await picture().png().toBuffer(),
    key,
  );
  assert.deepEqual(verdict(other), [409, 'idempotency_key_reused']);
});

test("an event and a logo take only their own business's photos", async () => {
  const own = await newPhotoId(server, host);
  const foreign = await newPhotoId(server, await server.host());
  const startsAt = hoursAfter(TEST_START, 100);
  const refused = await host.send(
    'POST',
    '/host/events',
    eventBody({startsAt, photoIds: [own, foreign]}),
  );
  assert.deepEqual([refused.status, refused.body.field], [400, 'photoIds']);

  const {id} = await server.event(host, {photoIds: [own]});
  await host.put('/host/logo', {photoId: own});
  const {photoIds, business} = await host.get(`/events/${id}`);
  assert.deepEqual([photoIds, business.logoPhotoId], [[own], own]);
  assert.deepEqual(await host.put('/host/logo', {photoId: null}), {
    logoPhotoId: null,
  });
});

test('a business cannot pile up unused uploads', async () => {
  const hoarder = await server.host();
  const row = {
    businessId: hoarder.business.id,
    listImage: jpeg,
    fullImage: jpeg,
    checkAt: hoursAfter(TEST_START, 1),
  };
  await server.db.insertInto('photos').values(Array(99).fill(row)).execute();
  const last = await newPhotoId(server, hoarder);
  assert.deepEqual(verdict(await upload(server, hoarder, jpeg)), [
    409,
    'too_many_unused_photos',
  ]);
  await hoarder.put('/host/logo', {photoId: last});
  assert.equal((await upload(server, hoarder, jpeg)).status, 200);
});

test('the sweep removes photos that nothing shows, and only those', async () => {
  const [unused, onEvent, logo] = [
    await newPhotoId(server, host),
    await newPhotoId(server, host),
    await newPhotoId(server, host),
  ];
  const now = new Date(TEST_START);
  const {id: photoId} = await storePhoto(server.ctx, {
    businessId: null,
    bytes: jpeg,
    now,
  });
  await server.db
    .insertInto('banners')
    .values({
      title: '봄',
      photoId,
      target: asJson({screen: 'Explore'}),
      startsAt: now,
      endsAt: hoursAfter(now, 1),
      createdAt: now,
    })
    .execute();
  await server.event(host, {photoIds: [onEvent]});
  await host.put('/host/logo', {photoId: logo});
  async function keptAfter(hours) {
    await server.setClock(hoursAfter(now, hours));
    return Promise.all(
      [unused, onEvent, logo, photoId].map(async id => (await download(id)).ok),
    );
  }
  assert.deepEqual(await keptAfter(47), [true, true, true, true]);
  assert.deepEqual(await keptAfter(48), [false, true, true, true]);
  await host.put('/host/logo', {photoId: null});
  assert.deepEqual(await keptAfter(32 * 24), [false, true, false, true]);
});

test('a good photo is not blamed when its resizing is stopped from outside', async t => {
  const {NODE_OPTIONS = ''} = process.env;
  t.after(() => Object.assign(process.env, {NODE_OPTIONS}));
  process.env.NODE_OPTIONS =
    '--import=data:text/javascript,process.kill(process.pid)';
  assert.deepEqual(verdict(await upload(server, await server.host(), jpeg)), [
    503,
    'unavailable',
  ]);
});
