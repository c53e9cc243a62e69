export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** The longest side, in pixels, of each size in which an ordinary photo is kept. */
export const PHOTO_SIDES_PX = {list: 640, full: 1600};

const MOST_SIDES_LONG = 5;

/** The longest side to keep. A long poster stays half of `sidePx` across, so that it can be read. */
export function storedSidePx({width, height}, sidePx) {
  const stretch = Math.max(width / height, height / width) / 2;
  return Math.round(sidePx * Math.min(Math.max(stretch, 1), MOST_SIDES_LONG));
}
