import sharp from 'sharp';

/** A plain picture, ready for `.jpeg()`, `.png()` and the like. */
export const picture = (width = 8, height = 6) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}});

/** Uploads a file as a person, giving `{status, body}`. */
export async function upload(server, person, bytes, headers) {
  const form = new FormData();
  form.set('photo', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  const response = await fetch(`${server.url}/host/photos`, {
    method: 'POST',
    body: form,
    headers: {authorization: `Bearer ${person.accessToken}`, ...headers},
  });
  return {status: response.status, body: await response.json()};
}

/** The id of a new photo of the staff member's business. */
export const newPhotoId = async (server, staff) =>
  (await upload(server, staff, await picture().jpeg().toBuffer())).body.id;
