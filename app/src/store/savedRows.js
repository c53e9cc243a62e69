// How a query's answer is laid out on the device: a {key, json, savedAt, version} row, and for
// a `longList` further rows of its items.
import {listValues, readValue, writeValue} from '../services/storage/userStore';
import {createObservable} from '../utils/observable';

const ROW = 'cache:';
const PART = 'cachePart:';
// Android cannot read back a row of over 2 MB, and a changed item rewrites only its own part.
const ITEMS_PER_PART = 250;

/** The keys whose last save failed, as on a full disk. */
export const unsavedKeys = createObservable([]);

const partKey = (key, index) => `${PART}${key}:${index}`;
const partOf = (items, index) =>
  items.slice(index * ITEMS_PER_PART, (index + 1) * ITEMS_PER_PART);
const indexes = count => Array.from({length: count}, (_, index) => index);

// Field names are written once for a part, which halves it.
function pack(items) {
  const names = [...new Set(items.flatMap(Object.keys))];
  return {names, rows: items.map(item => names.map(name => item[name]))};
}

const unpack = ({names, rows}) =>
  rows.map(row =>
    Object.fromEntries(names.map((name, index) => [name, row[index]])),
  );

const isUnsaved = key => unsavedKeys.get().includes(key);

// A full disk must not fail the read that was just shown.
async function settle(key, writes) {
  // Only a save that began after a failure writes every part again.
  const isRepair = isUnsaved(key);
  const results = await Promise.allSettled(writes);
  const others = unsavedKeys.get().filter(each => each !== key);
  if (results.some(({status}) => status === 'rejected'))
    unsavedKeys.set([...others, key]);
  else if (isRepair) unsavedKeys.set(others);
}

// Another tab may have replaced a part since this one wrote it.
const writtenHere = new WeakSet();

function writeParts(key, items, earlierItems) {
  const count = Math.ceil(items.length / ITEMS_PER_PART);
  const savedCount = readValue(ROW + key)?.parts ?? 0;
  const isIntact = index =>
    writtenHere.has(readValue(partKey(key, index))) && !isUnsaved(key);
  return indexes(Math.max(count, savedCount)).map(index => {
    const part = partOf(items, index);
    const earlier = partOf(earlierItems, index);
    const isSame =
      part.length === earlier.length &&
      part.every((item, place) => item === earlier[place]);
    if (index >= count) return writeValue(partKey(key, index), undefined);
    if (isSame && isIntact(index)) return null;
    const packed = pack(part);
    writtenHere.add(packed);
    return writeValue(partKey(key, index), packed);
  });
}

export const readRow = key => readValue(ROW + key);

export const listRows = () => listValues(ROW).map(([, row]) => row);

/** `items` go into parts. Those that were among `earlierItems` are not written again. */
export function writeRow(row, items = [], earlierItems = []) {
  const parts = Math.ceil(items.length / ITEMS_PER_PART);
  settle(row.key, [
    ...writeParts(row.key, items, earlierItems),
    writeValue(ROW + row.key, parts ? {...row, parts} : row),
  ]);
}

/** The items of a row's parts, or null if one of them is missing. */
export function itemsOfRow({key, parts = 0}) {
  const packed = indexes(parts).map(index => readValue(partKey(key, index)));
  return packed.every(Boolean) ? packed.flatMap(unpack) : null;
}

export function removeRow(key) {
  if (!readValue(ROW + key)) return;
  settle(key, [...writeParts(key, [], []), writeValue(ROW + key, undefined)]);
}
