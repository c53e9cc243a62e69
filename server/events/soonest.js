import {PAGE_SIZE} from '../http/paging.js';
import {indexAfter} from './listings/order.js';

/** One more than a page, which tells whether another page follows. */
export const PAGE_AND_ONE = PAGE_SIZE + 1;

/** The indexes from which and before which `list` has starts in the period. */
export const periodIn = (list, {fromMs = -Infinity, beforeMs = Infinity}) =>
  [fromMs, beforeMs].map(startsMs => indexAfter(list, {startsMs, id: ''}));

/** The first listings that pass, each as `{listing}`, from just past the position `after`. */
export function soonestFirst(
  list,
  passes,
  {after, limit = PAGE_AND_ONE, ...period} = {},
) {
  const [first, end] = periodIn(list, period);
  const found = [];
  for (
    let at = Math.max(first, after ? indexAfter(list, after) : 0);
    at < end && found.length < limit;
    at++
  ) {
    if (passes(list[at])) {
      found.push({listing: list[at]});
    }
  }
  return found;
}
