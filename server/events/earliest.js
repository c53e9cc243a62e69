import {PAGE_SIZE} from '../http/paging.js';

/** One more than a page, which tells whether another page follows. */
export const ROWS_WANTED = PAGE_SIZE + 1;

/**
 * The first listings that meet `where`, as `id, starts_at`. Given a limit that it cannot
 * see, the planner reads an index in order and stops early, instead of sorting every match.
 */
export const earliest = where => `
  select l.id, l.starts_at from listings l where ${where}
  order by l.starts_at, l.id limit (select ${ROWS_WANTED})`;

/**
 * The same for each of several values of an indexed column. Merging these short runs
 * reads a bounded number of rows, where `= any(...)` would read and sort every match.
 */
export const earliestOfEach = (column, values, where) => `
  select run.* from unnest(${values}) as wanted (value),
  lateral (${earliest(`l.${column} = wanted.value and ${where}`)}) run`;
