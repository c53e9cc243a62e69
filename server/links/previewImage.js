// Chat apps show a JPEG or PNG beside a link. Our photos are WebP and our covers SVG.
import {LRUCache} from 'lru-cache';
import sharp from 'sharp';
import {coverSvg} from '../../rules/covers/index.js';

const SIZE = {width: 1200, height: 630};
const KEPT_BYTES = 20 * 1024 * 1024;

// A poster is shown whole, over a blurred copy of itself.
async function framed(photo) {
  const whole = await sharp(photo)
    .resize({...SIZE, fit: 'inside'})
    .png()
    .toBuffer();
  return sharp(photo)
    .resize(SIZE)
    .blur(30)
    .composite([{input: whole}]);
}

async function draw(db, cover) {
  const photo =
    cover.photoId &&
    (await db
      .selectFrom('photos')
      .select('fullImage')
      .where('id', '=', cover.photoId)
      .executeTakeFirst());
  const picture = photo
    ? await framed(photo.fullImage)
    : sharp(Buffer.from(coverSvg(cover, SIZE)));
  return picture.flatten({background: 'white'}).jpeg({quality: 82}).toBuffer();
}

/** Gives `imageOf({type, businessId, photoId})`. A link in a large chat is drawn once, not per reader. */
export function createPreviewImages({db}) {
  const drawn = new LRUCache({
    maxSize: KEPT_BYTES,
    sizeCalculation: image => image.length,
    fetchMethod: (key, stale, {context}) => draw(db, context),
  });
  return cover =>
    drawn.fetch(cover.photoId ?? `${cover.type} ${cover.businessId}`, {
      context: cover,
    });
}
