import {COLUMN_NAMES} from './listing.js';

/**
 * Listings by start, then id. What filters read is kept in `columns`, one array for each
 * value, because a pass over those is many times quicker than one over scattered objects.
 * An index holds only until the next `await`.
 */
export function createShelf() {
  const listings = [];
  const columns = Object.fromEntries(
    [...COLUMN_NAMES, 'businessNumber'].map(name => [name, []]),
  );
  const byId = new Map();
  const businessNumbers = new Map();

  /** The index of the first listing that comes after a `{startsMs, id}`. */
  function indexAfter({startsMs, id}) {
    let [low, high] = [0, listings.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const gapMs = columns.startsMs[middle] - startsMs;
      if (gapMs < 0 || (gapMs === 0 && listings[middle].id <= id)) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  const indexOf = id => (byId.has(id) ? indexAfter(byId.get(id)) - 1 : -1);
  const businessNumber = id => businessNumbers.get(id) ?? -1;

  function add({listing, values}) {
    if (!businessNumbers.has(listing.businessId)) {
      businessNumbers.set(listing.businessId, businessNumbers.size);
    }
    const at = indexAfter(listing);
    byId.set(listing.id, listing);
    listings.splice(at, 0, listing);
    COLUMN_NAMES.forEach(name => columns[name].splice(at, 0, values[name]));
    columns.businessNumber.splice(at, 0, businessNumber(listing.businessId));
  }

  function remove(id) {
    const at = indexOf(id);
    byId.delete(id);
    [listings, ...Object.values(columns)].forEach(list => list.splice(at, 1));
  }

  function idsOfBusiness(id) {
    const wanted = businessNumber(id);
    return wanted === -1
      ? []
      : listings
          .filter((_, at) => columns.businessNumber[at] === wanted)
          .map(listing => listing.id);
  }

  return {
    listings,
    columns,
    indexAfter,
    /** These two give -1 for what is not listed. */
    indexOf,
    businessNumber,
    idsOfBusiness,
    /** The indexes from which and before which the starts are in a period. */
    indexesOf: ({fromMs = -Infinity, beforeMs = Infinity}) =>
      [fromMs, beforeMs].map(startsMs => indexAfter({startsMs, id: ''})),
    /** Those of `ids` that are not among `entries` are no longer listed. */
    replace(ids, entries) {
      ids.filter(id => byId.has(id)).forEach(remove);
      entries.forEach(add);
    },
  };
}
