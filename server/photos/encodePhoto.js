import {execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import PQueue from 'p-queue';
import sharp from 'sharp';
import {
  MAX_PHOTO_BYTES,
  PHOTO_SIDES_PX,
  storedSidePx,
} from '../../rules/photos.js';
import {refuse} from '../http/errors.js';
import {decodingBytes, isPhotoFormat} from './decodingCost.js';

// Room for a 50-megapixel camera.
const MAX_PIXELS = 52_000_000;
const MAX_DECODING_BYTES = 200_000_000;
const MAX_WIDTH_PX = 20_000;
const MAX_WAITING = 16;
const RESIZE_WITHIN_MS = 30_000;
const RESIZE_PROGRAM = path.join(import.meta.dirname, 'resizeProgram.js');

// Its cache would keep each upload open.
sharp.cache(false);
// Uploads are read from files, and an SVG's header is the whole document.
sharp.block({operation: ['VipsForeignLoadSvgFile']});

// One at a time, and the others wait on disk.
const decoder = new PQueue({concurrency: 1});

export const refuseTooLarge = () =>
  refuse(413, 'photo_too_large', 'A photo can be at most 10 MB.', {
    limitBytes: MAX_PHOTO_BYTES,
  });

const refuseUnreadable = () =>
  refuse(
    415,
    'not_an_image',
    'That file is not a complete JPEG, PNG, WebP, GIF or AVIF image.',
  );

// Only the program's own exit speaks of the file. A restart or a full machine can also end it.
const refuseUnfinished = ({code}) =>
  code === 1
    ? refuseUnreadable()
    : refuse(
        503,
        'unavailable',
        'Resizing the photo was cut short. Try again.',
      );

async function measure(file) {
  const header = await sharp(file, {limitInputPixels: false})
    .metadata()
    .catch(refuseUnreadable);
  const {width, height} = isPhotoFormat(header) ? header : refuseUnreadable();
  if (
    width > MAX_WIDTH_PX ||
    width * height > MAX_PIXELS ||
    decodingBytes(header) > MAX_DECODING_BYTES
  ) {
    refuse(
      400,
      'photo_too_many_pixels',
      `${width} by ${height} is too large for this kind of file. Shrink it, or send a JPEG of at most ${MAX_PIXELS / 1e6} megapixels.`,
    );
  }
  return {width, height};
}

async function encode(file, sides) {
  const output = size => [
    `${file}-${size}`,
    storedSidePx(sides, PHOTO_SIDES_PX[size]),
  ];
  await promisify(execFile)(
    process.execPath,
    [RESIZE_PROGRAM, file, ...output('full'), ...output('list')],
    {timeout: RESIZE_WITHIN_MS},
  ).catch(refuseUnfinished);
  const [original, fullImage, listImage] = await Promise.all(
    ['', '-full', '-list'].map(ending => fs.readFile(file + ending)),
  );
  const sha256 = createHash('sha256').update(original).digest('hex');
  return {images: {listImage, fullImage}, sha256};
}

async function encodeInTurn(file) {
  if ((await fs.stat(file)).size > MAX_PHOTO_BYTES) {
    refuseTooLarge();
  }
  if (decoder.size >= MAX_WAITING) {
    refuse(503, 'unavailable', 'Many photos are waiting. Try again shortly.');
  }
  // Ahead of the queue, so that a refusal comes quickly.
  const sides = await decoder.add(() => measure(file), {priority: 1});
  return decoder.add(() => encode(file, sides));
}

/**
 * Takes an upload as bytes or a stream. Gives its `sha256`, and upright WebP `images` in
 * both sizes, or a refusal that says why not.
 */
export async function encodePhoto(upload) {
  const folder = await fs.mkdtemp(path.join(tmpdir(), 'offline-party-photo-'));
  const file = path.join(folder, 'upload');
  try {
    await fs.writeFile(file, upload);
    return await encodeInTurn(file);
  } finally {
    await fs.rm(folder, {recursive: true});
  }
}
