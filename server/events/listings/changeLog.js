// Triggers write to `listing_changes` whenever an event or a business changes. A server's
// `position` in that log is the database snapshot under which it last read it.
import {sql} from 'kysely';
import {builtOnce} from '../../db/builtOnce.js';

// A server that has fallen further behind than this loads every listing again.
export const CHANGES_FOLLOWED = 10_000;
// Must be more, because the purge leaves holes among the entries that it has reached.
export const CHANGES_KEPT = 100_000;

export const IS_OLD_CHANGE = sql`seq <= (select max(seq) from listing_changes) - ${CHANGES_KEPT}`;

export const NO_POSITION = {history: '', snapshot: null, seq: 0};

// Differs after a restart, a failover or a restore, any of which may have undone changes.
const HISTORY = sql`concat(pg_postmaster_start_time(), pg_relation_filenode('listing_changes'))`;

// Their transactions had not begun, or were still running. The upper bound passes over
// entries restored from another cluster, whose transactions were numbered differently.
const entriesUnseenBy = snapshot => sql`
  listing_changes where xid = any(array(select pg_snapshot_xip(${snapshot}::text::pg_snapshot)))
    or (xid >= (select pg_snapshot_xmax(${snapshot}::text::pg_snapshot))
      and xid < (select pg_snapshot_xmax(pg_current_snapshot())))`;

/** SQL for whether anything has changed since a position. */
export const hasNews = ({history, snapshot}) =>
  sql`(${HISTORY} <> ${history} or (select count(*) > 0 from ${entriesUnseenBy(snapshot)}))`;

const readLog = builtOnce(
  (db, {snapshot}) => sql`
    select ${HISTORY} as history, pg_current_snapshot()::text as snapshot,
      (select max(seq) from listing_changes) as seq,
      (select json_agg(distinct subject_id) from ${entriesUnseenBy(snapshot)}) as subject_ids`,
);

/** The new `position`, and the `changedIds` since the last one: null if the log cannot tell. */
export async function readNews(ctx, last) {
  const [{subjectIds, ...position}] = await readLog(ctx, {
    snapshot: last.snapshot,
  });
  const canFollow =
    position.history === last.history &&
    position.seq - last.seq < CHANGES_FOLLOWED;
  return {position, changedIds: canFollow ? (subjectIds ?? []) : null};
}
