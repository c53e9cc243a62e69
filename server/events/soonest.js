import {PAGE_SIZE} from '../http/paging.js';

/** One more than a page, which tells whether another page follows. */
export const PAGE_AND_ONE = PAGE_SIZE + 1;

/** The first listings that pass, each as `{listing}`, from just past the position `after`. */
export function soonestFirst(
  shelf,
  passes,
  {after, limit = PAGE_AND_ONE, ...period} = {},
) {
  const [first, end] = shelf.indexesOf(period);
  const found = [];
  for (
    let at = Math.max(first, after ? shelf.indexAfter(after) : 0);
    at < end && found.length < limit;
    at++
  ) {
    if (passes(at)) {
      found.push({listing: shelf.listings[at]});
    }
  }
  return found;
}
