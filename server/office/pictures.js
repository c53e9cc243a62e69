// A picture is stored as soon as it arrives, and a refused form carries its id, because a
// browser cannot be made to choose the file again. The sweep clears any that stay unused.
import {buffer} from 'node:stream/consumers';
import {sql} from 'kysely';
import {MAX_PHOTO_BYTES} from '../../rules/photos.js';
import {Refusal} from '../http/errors.js';
import {refuseTooLarge} from '../photos/encodePhoto.js';
import {storePhoto} from '../photos/photos.js';
import {findId, refuseFields} from './forms.js';

export const UPLOAD_LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  fields: 30,
  fieldSize: 64 * 1024,
};

/** Gives `{fields, upload?}`. A file that is too large is cut, so that the fields still come. */
export async function readMultipart(request) {
  const form = {fields: {}};
  for await (const part of request.parts({throwFileSizeLimit: false})) {
    if (part.file) {
      const bytes = await buffer(part.file);
      if (part.filename) {
        form.upload = {bytes, isCut: part.file.truncated};
      }
    } else {
      form.fields[part.fieldname] = part.value;
    }
  }
  return form;
}

/** Gives the photo's id. */
export async function storeUpload(ctx, {bytes, isCut}, now) {
  try {
    if (isCut) {
      refuseTooLarge();
    }
    return (await storePhoto(ctx, {bytes, businessId: null, now})).id;
  } catch (error) {
    if (error instanceof Refusal) {
      refuseFields({picture: {rule: error.body.code}});
    }
    throw error;
  }
}

/** The photo that a form asks for: a new one's id, null for none, or undefined for no change. */
export async function chosenPhoto({db}, typed, businessId = null) {
  if (typed.removePicture) {
    return null;
  }
  if (!typed.newPhotoId) {
    return undefined;
  }
  const photo = await db
    .updateTable('photos')
    .set({businessId})
    .where('id', '=', findId(typed.newPhotoId))
    .where(sql`coalesce(business_id = ${businessId}, business_id is null)`)
    .returning('id')
    .executeTakeFirst();
  return photo?.id ?? refuseFields({picture: {rule: 'picture_gone'}});
}
