import {rename, writeFile} from 'node:fs/promises';
import sharp from 'sharp';
import {expect, test} from './testkit/index.js';
import {button} from './testkit/locators.js';

export const emptyDoorway = () =>
  sharp({create: {width: 320, height: 480, channels: 3, background: '#334'}})
    .jpeg()
    .toBuffer();

/** A JPEG of a page that shows a ticket, as a camera would see it. */
export async function photographTicket(page) {
  await expect(page.getByRole('img', {name: '입장용 QR 코드'})).toBeVisible();
  return page.screenshot({type: 'jpeg', quality: 60});
}

/** Replaces the picture of the test's first page, which must have a camera. Chromium reads it when the camera next starts. */
export async function putBeforeCamera(picture) {
  const file = test.info().outputPath('camera-0.mjpeg');
  await writeFile(`${file}.next`, picture);
  await rename(`${file}.next`, file);
}

export const verdictOn = page =>
  page.getByRole('alert').filter({visible: true}).first();

/** Shows a picture to an open door until the verdict says `words`. A visit to the guest list restarts the camera. */
export async function holdUp(door, picture, words, {outOfViewMs = 0} = {}) {
  await button(door, '명단에서 찾기').click();
  await expect(door.locator('video')).toHaveCount(0);
  await putBeforeCamera(picture);
  await door.waitForTimeout(outOfViewMs);
  await button(door, '뒤로').click();
  await expect(verdictOn(door)).toContainText(words);
}
