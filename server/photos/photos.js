import {sql} from 'kysely';
import {DAY_MS} from '../../rules/koreaTime.js';
import {anyOf} from '../db/anyOf.js';
import {invalidInput, refuse} from '../http/errors.js';
import {encodePhoto} from './encodePhoto.js';

// Long enough to finish a form that was left open overnight.
const GRACE_MS = 2 * DAY_MS;
const RECHECK_MS = 30 * DAY_MS;
const MAX_UNUSED_PHOTOS = 100;
const SWEEP_BATCH = 200;

const IS_SHOWN = sql`(
  exists (select from events where photo_ids <> '{}' and photo_ids @> array[photos.id])
  or exists (
    select from businesses where id = photos.business_id and logo_photo_id = photos.id)
  or exists (select from banners where photo_id = photos.id))`;

/** Saves what `encodePhoto` made. `businessId` is null for the operator's own photos. */
export const saveImages = ({db}, {businessId, images, now}) =>
  db
    .insertInto('photos')
    .values({businessId, ...images, checkAt: new Date(+now + GRACE_MS)})
    .returning('id')
    .executeTakeFirstOrThrow();

/** Encodes and saves an image file, giving `{id}`. */
export const storePhoto = async (ctx, {bytes, ...owner}) =>
  saveImages(ctx, {...owner, images: (await encodePhoto(bytes)).images});

export async function requireRoomForUpload({db}, businessId) {
  const {unused} = await db
    .selectFrom('photos')
    .select(eb => eb.fn.countAll().as('unused'))
    .where('businessId', '=', businessId)
    .where(sql`not seen_in_use and not ${IS_SHOWN}`)
    .executeTakeFirstOrThrow();
  if (unused >= MAX_UNUSED_PHOTOS) {
    refuse(
      409,
      'too_many_unused_photos',
      `${MAX_UNUSED_PHOTOS} uploads are not in use. They are cleared after two days.`,
    );
  }
}

/** Call it in the transaction that saves the ids: its lock keeps the sweep off them. */
export async function requireOwnPhotos(
  {db},
  businessId,
  photoIds,
  field = 'photoIds',
) {
  const own = await db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', anyOf(photoIds))
    .where('businessId', '=', businessId)
    .forKeyShare()
    .execute();
  if (own.length < new Set(photoIds).size) {
    invalidInput(field, 'unknown_photo', "must be this business's uploads");
  }
}

async function sweepBatch({db}, now) {
  const due = await db
    .selectFrom('photos')
    .select('id')
    .where('checkAt', '<=', now)
    .limit(SWEEP_BATCH)
    .forUpdate()
    .skipLocked()
    .execute();
  if (due.length === 0) {
    return 0;
  }
  // A statement of its own, so that it sees whatever was saved before the locks were taken.
  const ids = due.map(photo => photo.id);
  await db
    .deleteFrom('photos')
    .where('id', 'in', ids)
    .where(sql`not ${IS_SHOWN}`)
    .execute();
  await db
    .updateTable('photos')
    .set({seenInUse: true, checkAt: new Date(+now + RECHECK_MS)})
    .where('id', 'in', ids)
    .execute();
  return due.length;
}

export async function sweepUnusedPhotos(ctx, now) {
  let swept;
  do {
    swept = await ctx.transaction(tx => sweepBatch(tx, now));
  } while (swept === SWEEP_BATCH);
}
