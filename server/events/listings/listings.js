// This server's copy of the open events. No request uses it without first reading the
// latest change from the database, so it is never older than a query would be.
import {sql} from 'kysely';
import {EVENT_TYPES, REGION_IDS} from '../../../rules/fields.js';
import {inBatches} from '../../db/batches.js';
import {EVENT_COLUMNS} from '../eventRows.js';
import {changesAfter, LATEST_CHANGE} from './changeLog.js';
import {toEntry} from './listing.js';
import {createShelf} from './shelf.js';

// During an upgrade, a newer server may store a type or a region that this one cannot show.
const IS_LISTED = sql`e.status = 'open' and not e.hidden
  and e.type = any(${EVENT_TYPES}::text[]) and e.region = any(${REGION_IDS}::text[])`;

async function readEntries(db, eventIds) {
  const entries = [];
  for (const ids of inBatches(eventIds)) {
    const {rows} = await sql`
      select ${sql.raw(EVENT_COLUMNS)}
      from events e join businesses b on b.id = e.business_id
      where e.id = any(${ids}::uuid[]) and ${IS_LISTED} order by e.starts_at, e.id
    `.execute(db);
    entries.push(...rows.map(toEntry));
  }
  return entries;
}

async function everything(db) {
  const [last] = (await sql.raw(LATEST_CHANGE).execute(db)).rows;
  const {rows} =
    await sql`select id from events e where ${IS_LISTED} order by starts_at, id`.execute(
      db,
    );
  return {shelf: createShelf(), last, eventIds: rows.map(row => row.id)};
}

function changedSince({shelf, last}, changes) {
  const subjectIds = new Set(changes.map(change => change.subjectId));
  const eventIds = [...subjectIds].flatMap(id => [
    id,
    ...shelf.idsOfBusiness(id),
  ]);
  return {
    shelf,
    last: changes.at(-1) ?? last,
    eventIds: [...new Set(eventIds)],
  };
}

// One snapshot, so that the rows are exactly as of `last`. A newer row would outlive a
// failover that lost its change.
const readNews = (db, copy) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async snapshot => {
      const changes = copy && (await changesAfter(snapshot, copy.last));
      const news = changes
        ? changedSince(copy, changes)
        : await everything(snapshot);
      return {...news, entries: await readEntries(snapshot, news.eventIds)};
    });

export function createListings(db) {
  let copy = null;
  let running = Promise.resolve();
  let queued = null;

  // One at a time. A caller never joins one that has begun, which may have read too early.
  function refresh() {
    if (!queued) {
      queued = running.then(async () => {
        queued = null;
        const {shelf, last, eventIds, entries} = await readNews(db, copy);
        shelf.replace(eventIds, entries);
        copy = {shelf, last};
        return shelf;
      });
      running = queued.catch(() => {});
    }
    return queued;
  }

  return {
    refresh,
    /** The shelf, at least as new as the change with this mark. Read it without awaiting. */
    asOf: mark => (mark === copy?.last.mark ? copy.shelf : refresh()),
  };
}
