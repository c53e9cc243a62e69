// node e2e/devices/writeFixture.js: uses this version's browser build for a night, and writes
// what it saved on the device as this version's fixture.
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import {buildWebIfStale} from '../../scripts/webBuild.js';
import {startServer} from '../../server/testkit/server.js';
import {VERSION} from '../../server/version.js';
import {launchChromium} from '../testkit/chromium.js';
import {button, field, shown} from '../testkit/locators.js';
import {dropSockets, goOffline, openPhone} from '../testkit/phone.js';
import {stageNight, UNSENT_MESSAGE} from './night.testkit.js';

await buildWebIfStale();
const folder = await fs.mkdtemp(path.join(tmpdir(), 'offline-party-camera-'));
const camera = path.join(folder, 'camera.mjpeg');
const server = await startServer();
const browser = await launchChromium(camera);
try {
  const night = await stageNight(server);
  const page = await openPhone(browser, server.url, night.person, {
    permissions: ['camera'],
  });
  const waitFor = words => shown(page, words).first().waitFor();
  for (const [address, words] of night.screens) {
    await page.goto(address, {waitUntil: 'networkidle'});
    await waitFor(words);
  }

  await page.goto(night.roomPath);
  await field(page, '메시지').fill(UNSENT_MESSAGE);
  await dropSockets(page);
  await button(page, '보내기').click();
  await waitFor('전송 실패');

  await goOffline(page);
  for (const [index, {qr}] of night.tickets.entries()) {
    await sharp(await QRCode.toBuffer(qr, {width: 480}))
      .jpeg()
      .toFile(camera);
    await page.goto(night.doorPath);
    await waitFor(`스캔 ${index + 1}건 제출`);
  }

  const file = new URL(`${VERSION}.json`, import.meta.url);
  const fixture = {
    about: 'Written by e2e/devices/writeFixture.js. All data is fictional.',
    ids: night.ids,
    rows: await page.evaluate(() => ({...localStorage})),
  };
  await fs.writeFile(file, `${JSON.stringify(fixture, null, 2)}\n`);
  console.log(`Wrote ${file.pathname}`);
} finally {
  await browser.close();
  await server.close();
  await fs.rm(folder, {recursive: true});
}
