// Reads of `listing_changes`, which triggers write whenever an event or a business changes.
import {sql} from 'kysely';

export const CHANGES_PER_READ = 2000;
// A server that has fallen further behind than this loads every listing again.
export const CHANGES_KEPT = 100_000;

export const LATEST_CHANGE =
  'select seq, mark from listing_changes order by seq desc limit 1';

export const IS_OLD_CHANGE = sql`seq <= (select max(seq) from listing_changes) - ${CHANGES_KEPT}`;

/** The entries that follow `last`, or null if the log no longer holds it. */
export async function changesAfter(db, last) {
  const [first, ...changes] = await db
    .selectFrom('listingChanges')
    .selectAll()
    .where('seq', '>=', last.seq)
    .orderBy('seq')
    .limit(CHANGES_PER_READ + 1)
    .execute();
  return first?.mark === last.mark ? changes : null;
}
