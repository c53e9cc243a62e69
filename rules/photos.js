export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** The longest side, in pixels, of each size in which a photo is kept. */
export const PHOTO_SIDES_PX = {list: 640, full: 1600};
