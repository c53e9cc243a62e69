import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function systemChromium(...preferredNames) {
  const folders = process.env.PATH.split(path.delimiter);
  const found = [...preferredNames, ...NAMES]
    .flatMap(name => folders.map(folder => path.join(folder, name)))
    .find(existsSync);
  if (!found) {
    throw new Error(
      `The browser tests need one of these on the PATH: ${NAMES.join(', ')}.`,
    );
  }
  return found;
}

/** `cameraFile` is a JPEG, or several joined, named *.mjpeg. It is read when the camera starts. */
export const launchChromium = cameraFile =>
  chromium.launch({
    executablePath: systemChromium(),
    args: cameraFile
      ? [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile}`,
        ]
      : [],
  });
