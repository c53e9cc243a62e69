// This server's copy of the open events. No request uses it without first reading the
// latest change from the database, so it is never older than a query would be.
import {sql} from 'kysely';
import {inBatches} from '../../db/batches.js';
import {EVENT_COLUMNS} from '../eventRows.js';
import {CHANGES_PER_READ, changesAfter, LATEST_CHANGE} from './changeLog.js';
import {toListing} from './listing.js';
import {createShelf} from './shelf.js';

const IS_LISTED = sql`e.status = 'open' and not e.hidden`;

async function restock(db, shelf, eventIds) {
  for (const ids of inBatches(eventIds)) {
    const {rows} = await sql`
      select ${sql.raw(EVENT_COLUMNS)}
      from events e join businesses b on b.id = e.business_id
      where e.id = any(${ids}::uuid[]) and ${IS_LISTED} order by e.starts_at, e.id
    `.execute(db);
    shelf.replace(ids, rows.map(toListing));
  }
}

// The change is read first, so that whatever happens during the load comes after it.
async function loadAll(db) {
  const [last] = (await sql.raw(LATEST_CHANGE).execute(db)).rows;
  const {rows} =
    await sql`select id from events e where ${IS_LISTED} order by starts_at, id`.execute(
      db,
    );
  const shelf = createShelf();
  await restock(
    db,
    shelf,
    rows.map(row => row.id),
  );
  return {shelf, last};
}

async function catchUp(db, copy) {
  const changes = copy && (await changesAfter(db, copy.last));
  if (!changes) {
    return catchUp(db, await loadAll(db));
  }
  const {shelf} = copy;
  const eventIds = changes.flatMap(({subjectId}) => [
    subjectId,
    ...shelf.ofBusiness(subjectId).map(listing => listing.id),
  ]);
  await restock(db, shelf, [...new Set(eventIds)]);
  const caughtUp = {shelf, last: changes.at(-1) ?? copy.last};
  return changes.length < CHANGES_PER_READ ? caughtUp : catchUp(db, caughtUp);
}

export function createListings(db) {
  let copy = null;
  let running = Promise.resolve();
  let queued = null;

  // One at a time. A caller never joins one that has begun, which may have read too early.
  function refresh() {
    if (!queued) {
      queued = running.then(async () => {
        queued = null;
        copy = await catchUp(db, copy);
        return copy.shelf;
      });
      running = queued.catch(() => {});
    }
    return queued;
  }

  return {
    load: async () => void (await refresh()),
    /** The shelf, at least as new as the change with this mark. Read it without awaiting. */
    asOf: mark => (mark === copy?.last.mark ? copy.shelf : refresh()),
  };
}
