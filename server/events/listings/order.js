// Lists of listings are kept by start, then id.

/** The index of the first listing that comes after a `{startsMs, id}`. */
export function indexAfter(list, {startsMs, id}) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const other = list[middle];
    if (
      other.startsMs < startsMs ||
      (other.startsMs === startsMs && other.id <= id)
    ) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export const insertInOrder = (list, listing) =>
  list.splice(indexAfter(list, listing), 0, listing);

export const removeInOrder = (list, listing) =>
  list.splice(indexAfter(list, listing) - 1, 1);
