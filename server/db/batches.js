// A statement binds at most 65,535 values, and an event may have thousands of applicants.
const ROWS_PER_STATEMENT = 1000;

/** Rows in groups, by default small enough for one statement each. */
export function* inBatches(rows, size = ROWS_PER_STATEMENT) {
  for (let at = 0; at < rows.length; at += size) {
    yield rows.slice(at, at + size);
  }
}
