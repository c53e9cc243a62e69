import {useState} from 'react';
import {MAX_PHOTO_BYTES} from '../../../../rules/photos.js';
import useWrite from '../../hooks/useWrite';
import {pickPhotos} from '../../services/otherApps/photoPicker';

const UPLOAD_TIMEOUT_MS = 60_000;

function describeUpload(photo) {
  const data = new FormData();
  data.append('photo', photo);
  return {
    url: '/host/photos',
    data,
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

/** `pick(limit)` resolves {photoIds, error}: those that arrived, and why another did not. */
export default function usePhotoUpload() {
  const [busy, setBusy] = useState(false);
  const upload = useWrite(describeUpload);

  async function pick(limit) {
    const photoIds = [];
    let error;
    const photos = await pickPhotos(limit).catch(failure => {
      error = failure;
      return [];
    });
    if (photos.length > limit) error = {code: 'too_many_photos', limit};
    setBusy(true);
    for (const photo of photos.slice(0, limit)) {
      const result =
        photo.size > MAX_PHOTO_BYTES
          ? {error: {code: 'photo_too_large'}}
          : await upload.run(photo);
      if (result.ok) photoIds.push(result.data.id);
      else error = result.error;
    }
    setBusy(false);
    return {photoIds, error};
  }

  return {pick, busy};
}
