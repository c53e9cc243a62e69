// Each gives path data. All wind clockwise, so that shapes joined into one path never cut holes in each other.

const tenths = value => Math.round(value * 10) / 10;

export const oval = (x, y, across, down = across) =>
  `M${tenths(x - across)} ${tenths(y)}a${across} ${down} 0 1 1 ${2 * across} 0a${across} ${down} 0 1 1 ${-2 * across} 0z`;

export const box = (x, y, width, height) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

export const sparkle = (x, y, reach) =>
  `M${x} ${y - reach}Q${x} ${y} ${x + reach} ${y}Q${x} ${y} ${x} ${y + reach}Q${x} ${y} ${x - reach} ${y}Q${x} ${y} ${x} ${y - reach}z`;

/** A head of radius `size` at (x, y), on shoulders that run off the foot of the scene. */
export const person = (x, y, size) =>
  `${oval(x, y, size)}M${x - 2 * size} 150V${y + 3 * size}q0 ${-1.75 * size} ${2 * size} ${-1.75 * size}t${2 * size} ${1.75 * size}V150z`;

/** A bottle that stands on (x, y). */
export const bottle = (x, y, height) =>
  `M${x - 4} ${y}v${11 - height}q0-3 2.5-4v-7h3v7q2.5 1 2.5 4V${y}z`;

/** One shape in several places, given as "x y size, x y size". */
export const each = (shape, places) =>
  places
    .split(',')
    .map(place => shape(...place.trim().split(' ').map(Number)))
    .join('');
