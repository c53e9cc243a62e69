import sharp from 'sharp';
import {MAX_PHOTO_BYTES, PHOTO_SIDES_PX} from '../../rules/photos.js';
import {refuse} from '../http/errors.js';

// Room for a 50-megapixel camera. A small file can claim far more, and fill the memory.
const MAX_PIXELS = 52_000_000;

// Not SVG, which is a document that can take any time to draw.
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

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

const readHeader = async bytes =>
  sharp(bytes, {limitInputPixels: false}).metadata();

// sharp writes no metadata unless asked, so the place and the camera are left behind.
const resized = (bytes, sidePx) =>
  sharp(bytes, {autoOrient: true, failOn: 'error'})
    .resize(sidePx, sidePx, {fit: 'inside', withoutEnlargement: true})
    .webp()
    .toBuffer()
    .catch(refuseUnreadable);

/** An uploaded file as upright WebP images in both sizes, or a refusal that says why not. */
export async function encodePhoto(bytes) {
  if (bytes.length > MAX_PHOTO_BYTES) {
    refuseTooLarge();
  }
  const {format, width, height} =
    await readHeader(bytes).catch(refuseUnreadable);
  if (!FORMATS.includes(format)) {
    refuseUnreadable();
  }
  if (width * height > MAX_PIXELS) {
    refuse(
      400,
      'photo_too_many_pixels',
      `A photo can have at most ${MAX_PIXELS / 1e6} megapixels.`,
    );
  }
  return {
    listImage: await resized(bytes, PHOTO_SIDES_PX.list),
    fullImage: await resized(bytes, PHOTO_SIDES_PX.full),
  };
}
