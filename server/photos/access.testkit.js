import {ANYONE} from '../testkit/access.js';
import {newPhotoId} from './photos.testkit.js';

export default async ({server, owner}) => {
  const photoId = await newPhotoId(server, owner);
  return {
    // Any staff may upload, and are then told that the file is missing.
    'POST /host/photos': {expect: [401, 403, 400]},
    'PUT /host/logo': {body: {photoId}, expect: [401, 403, 400]},
    'GET /photos/:id/:size': {path: `/photos/${photoId}/list`, expect: ANYONE},
  };
};
