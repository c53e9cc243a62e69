import pg from 'pg';
import {PARSERS} from './parsers.js';

const WAIT_MS = 10_000;
// Added to the waits, which include the pool's idle timeout, so only a dead peer is that silent.
const SILENCE_MARGIN_MS = 2000;

/** A pool whose statements may take any time, for migrations and tools. */
export function openPostgres(connectionString, poolOptions) {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) {
    types.setTypeParser(Number(oid), parse);
  }
  const pool = new pg.Pool({
    connectionString,
    types,
    // Compiling a statement takes several times longer than running any of ours. The
    // default page cost is a spinning disk's, and has whole tables sorted to spare an index.
    options: '-c jit=off -c random_page_cost=1.1',
    ...poolOptions,
  });
  // A dropped connection fails its own query; unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** The pool behind requests, where every wait has an end. */
export function openServingPool(
  {databaseUrl, databaseConnections},
  waitMs = WAIT_MS,
) {
  const pool = openPostgres(databaseUrl, {
    max: databaseConnections,
    connectionTimeoutMillis: waitMs,
    idleTimeoutMillis: waitMs,
    statement_timeout: waitMs,
    // The statement timeout is off during a commit, where the change log's lock is taken.
    lock_timeout: waitMs,
    // Frees the locks of a server whose machine has vanished.
    idle_in_transaction_session_timeout: waitMs,
  });
  // Not pg's query_timeout, which can hand a connection back with its transaction open.
  pool.on('connect', ({connection: {stream}}) =>
    stream.setTimeout(waitMs + SILENCE_MARGIN_MS, () => stream.destroy()),
  );
  return pool;
}
