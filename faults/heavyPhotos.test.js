// Whatever is uploaded, a `serve` process grows by less than 400 MB.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';
import {MAX_PHOTO_BYTES} from '../rules/photos.js';
import {startPostgres, stopProcess} from '../scripts/localServices.js';
import {picture, upload} from '../server/photos/photos.testkit.js';
import {openProductionDatabase} from '../server/production/database.js';
import {
  spawnServe,
  startProduction,
} from '../server/production/production.testkit.js';
import {verdict} from '../server/testkit/client.js';

const MAX_GROWTH_MB = 400;

const postgres = await startPostgres();
const pool = await openProductionDatabase(postgres.url);
const signUp = await startProduction({pool});
const host = await signUp.host();
await signUp.close();
const server = await spawnServe({DATABASE_URL: postgres.url});
after(async () => {
  await stopProcess(server.child);
  await pool.end();
  await postgres.remove();
});

/** The server's resident memory, with that of the programs it has started. */
async function memoryMb() {
  const {pid} = server.child;
  const {stdout} = await promisify(execFile)('ps', [
    '-o',
    'rss=',
    '-p',
    pid,
    '--ppid',
    pid,
  ]);
  return stdout.match(/\d+/g).reduce((sum, kb) => sum + (kb * 1024) / 1e6, 0);
}
const beforeMb = await memoryMb();

async function uploadTogether(t, files) {
  const uploads = Promise.all(files.map(bytes => upload(server, host, bytes)));
  let growthMb = 0;
  let replies;
  while (!replies) {
    growthMb = Math.max(growthMb, Math.round((await memoryMb()) - beforeMb));
    replies = await Promise.race([uploads, sleep(30)]);
  }
  t.diagnostic(`At most ${growthMb} MB more`);
  assert.ok(growthMb < MAX_GROWTH_MB, `${growthMb} MB more`);
  return replies.map(verdict);
}

const STORED = [200, undefined];
const TOO_MANY_PIXELS = [400, 'photo_too_many_pixels'];
const DEAREST_JPEG = {progressive: true, chromaSubsampling: '4:4:4'};
const fiftyMegapixels = () => picture(8160, 6120);
const deepPng = (width, height, progressive) =>
  picture(width, height)
    .ensureAlpha(0.5)
    .toColourspace('rgb16')
    .png({progressive, compressionLevel: 1})
    .toBuffer();

test('eight progressive JPEGs of 33 megapixels and 10 MB are all stored', async t => {
  const jpeg = await picture(6600, 5000).jpeg(DEAREST_JPEG).toBuffer();
  const files = Array(8).fill(Buffer.concat([jpeg], MAX_PHOTO_BYTES));
  assert.deepEqual(await uploadTogether(t, files), Array(8).fill(STORED));
});

test("the dearest files that are allowed fit, beside a phone's ordinary photo", async t => {
  const files = [
    await fiftyMegapixels().jpeg().toBuffer(),
    await picture(1820, 18200).jpeg(DEAREST_JPEG).toBuffer(),
    await picture(3000, 3000).ensureAlpha(0.5).avif({effort: 0}).toBuffer(),
    await deepPng(12400, 2000, false),
  ];
  assert.deepEqual(
    await uploadTogether(t, files),
    files.map(() => STORED),
  );
});

test('small files that would fill the memory are refused from their headers', async t => {
  const avif = await picture(64, 64).avif({effort: 0}).toBuffer();
  // The width and height follow the box's name and version.
  const sidesAt = avif.indexOf('ispe') + 8;
  avif.writeUInt32BE(8000, sidesAt);
  avif.writeUInt32BE(6000, sidesAt + 4);
  const files = [
    avif,
    await deepPng(5000, 4000, true),
    await fiftyMegapixels().jpeg({progressive: true}).toBuffer(),
  ];
  assert.deepEqual(
    await uploadTogether(t, files),
    files.map(() => TOO_MANY_PIXELS),
  );
});
