import config from '../config';

/** `size` is 'list' or 'full'. No photo gives undefined. */
export default function photoUrl(photoId, size = 'list') {
  return photoId ? `${config.apiUrl}/photos/${photoId}/${size}` : undefined;
}
