// Reads of `listing_changes`, which triggers write whenever an event or a business changes.
import {sql} from 'kysely';

// A server that has fallen further behind than this loads every listing again.
export const CHANGES_FOLLOWED = 10_000;
// Must be more, because the purge leaves holes among the entries that it has reached.
export const CHANGES_KEPT = 100_000;

export const LATEST_CHANGE =
  'select seq, mark from listing_changes order by seq desc limit 1';

export const IS_OLD_CHANGE = sql`seq <= (select max(seq) from listing_changes) - ${CHANGES_KEPT}`;

/** The entries that follow `last`, or null if the log has lost it or gone too far beyond it. */
export async function changesAfter(db, last) {
  const [first, ...changes] = await db
    .selectFrom('listingChanges')
    .selectAll()
    .where('seq', '>=', last.seq)
    .orderBy('seq')
    .limit(CHANGES_FOLLOWED + 1)
    .execute();
  const behind = (changes.at(-1) ?? last).seq - last.seq;
  return first?.mark === last.mark && behind < CHANGES_FOLLOWED
    ? changes
    : null;
}
