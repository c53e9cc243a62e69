import multipart from '@fastify/multipart';
import {id, oneOf, orNull, shape} from '../../rules/fields.js';
import {MINUTE_MS} from '../../rules/koreaTime.js';
import {MAX_PHOTO_BYTES, PHOTO_SIDES_PX} from '../../rules/photos.js';
import {invalidInput, notFound} from '../http/errors.js';
import {write} from '../http/route.js';
import {encodePhoto} from './encodePhoto.js';
import {
  requireOwnPhotos,
  requireRoomForUpload,
  saveImages,
  sweepUnusedPhotos,
} from './photos.js';

const refuseUpload = () =>
  invalidInput('photo', 'required', 'must be sent as one multipart file');

async function* chunksOf(request) {
  try {
    yield* (await request.file()).file;
  } catch {
    refuseUpload();
  }
}

// Encoding is slow, so it comes before the transaction.
async function uploadPhoto(request) {
  const {images, sha256} = await encodePhoto(chunksOf(request));
  // An Idempotency-Key is compared with the body, for which the file's digest stands.
  request.body = {sha256};
  return write(async (ctx, {viewer: {businessId}, now}) => {
    await requireRoomForUpload(ctx, businessId);
    return saveImages(ctx, {businessId, images, now});
  })(request);
}

async function setLogo(ctx, {viewer: {businessId}, body: {photoId}}) {
  await requireOwnPhotos(ctx, businessId, photoId ? [photoId] : [], 'photoId');
  return ctx.db
    .updateTable('businesses')
    .set({logoPhotoId: photoId})
    .where('id', '=', businessId)
    .returning('logoPhotoId')
    .executeTakeFirstOrThrow();
}

export default async function photoRoutes(app, ctx) {
  ctx.sweeps.add(sweepUnusedPhotos);
  await app.register(multipart, {
    // A file is cut one byte over the limit, which is then refused.
    limits: {
      fileSize: MAX_PHOTO_BYTES + 1,
      files: 1,
      fields: 5,
      fieldSize: 1024,
    },
  });

  app.post('/host/photos', {
    // Encoding is the dearest work that one request can ask for.
    config: {access: 'staff', rateLimit: {max: 60, windowMs: MINUTE_MS}},
    schema: {
      summary: 'Upload a photo, as the multipart file `photo`',
      consumes: ['multipart/form-data'],
      response: {200: shape({id})},
    },
    handler: uploadPhoto,
  });

  app.put('/host/logo', {
    config: {access: 'staff'},
    schema: {
      summary: "Set or remove the business's logo",
      body: shape({photoId: orNull(id)}),
      response: {200: shape({logoPhotoId: orNull(id)})},
    },
    handler: write(setLogo),
  });

  app.get('/photos/:id/:size', {
    config: {access: 'public'},
    schema: {
      summary: 'A photo as WebP',
      params: shape({id, size: oneOf(Object.keys(PHOTO_SIDES_PX))}),
    },
    async handler({params}, reply) {
      const photo = await ctx.db
        .selectFrom('photos')
        .select(`${params.size}Image as image`)
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!photo) {
        notFound('photo');
      }
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(Buffer.from(photo.image));
    },
  });
}
