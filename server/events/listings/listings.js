// This server's copy of the open events, kept up to date from the change log.
import {sql} from 'kysely';
import {EVENT_TYPES, REGION_IDS} from '../../../rules/fields.js';
import {inBatches} from '../../db/batches.js';
import {builtOnce} from '../../db/builtOnce.js';
import {selectEvents, sharedFields} from '../eventRows.js';
import {NO_POSITION, readNews} from './changeLog.js';
import {createListingIndex} from './listingIndex.js';

// A busy server takes in other servers' changes together, and not one by one.
export const MAX_LAG_MS = 250;

const literals = values => sql.join(values.map(sql.lit));

// During an upgrade, a newer server may store a type or a region that this one cannot show.
const IS_LISTED = sql`e.status = 'open' and not e.hidden
  and e.type in (${literals(EVENT_TYPES)}) and e.region in (${literals(REGION_IDS)})`;

const soonestListed = events =>
  events.where(IS_LISTED).orderBy('e.startsAt').orderBy('e.id');

// The subquery hides the number of ids from the planner, which then keeps one plan.
const readListed = builtOnce((db, {ids}) =>
  soonestListed(selectEvents(db)).where(
    sql`e.id = any((select ${ids}::uuid[])::uuid[])`,
  ),
);

async function everyListedId({db}) {
  const events = db.selectFrom('events as e').select('e.id');
  return (await soonestListed(events).execute()).map(row => row.id);
}

async function catchUp(ctx, copy) {
  const {position, changedIds} = await readNews(ctx, copy.position);
  const index = changedIds ? copy.index : createListingIndex();
  const eventIds = changedIds
    ? [...new Set(changedIds.flatMap(id => [id, ...index.idsOfBusiness(id)]))]
    : await everyListedId(ctx);
  for (const ids of inBatches(eventIds)) {
    index.replace(ids, (await readListed(ctx, {ids})).map(sharedFields));
  }
  Object.assign(copy, {index, position});
}

/** `{index, position, refresh, mayLag}`: the listings as of a position in the change log. */
export function createListings({db, pool}) {
  const copy = {index: null, position: NO_POSITION, refresh, mayLag};
  let running = Promise.resolve();
  let queued = null;
  let caughtUp = {};

  /** Whether news can wait: it is recent, and none of it is this server's own. */
  function mayLag() {
    return (
      pool.writeCount === caughtUp.writeCount &&
      performance.now() - caughtUp.atMs < MAX_LAG_MS
    );
  }

  // One at a time. A caller never joins one that has begun, which may have read too early.
  function refresh() {
    if (!queued) {
      queued = running.then(async () => {
        queued = null;
        const begun = {writeCount: pool.writeCount, atMs: performance.now()};
        await catchUp({db}, copy);
        caughtUp = begun;
      });
      running = queued.catch(() => {});
    }
    return queued;
  }

  return copy;
}
