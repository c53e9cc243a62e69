import {sql} from 'kysely';

/** Waits for every other transaction that named the same id, without locking any row. */
export const takeTurns = ({db}, id) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(db);
