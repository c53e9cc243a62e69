import {StartupError} from '../startupError.js';
import {openPostgres} from './postgres.js';

const CONNECT_TIMEOUT_MS = 10_000;
const OLDEST_VERSION = 15;

async function describe(pool) {
  try {
    return await pool.query(
      `select current_setting('server_version_num')::integer / 10000 as version,
        current_setting('server_encoding') as encoding`,
    );
  } catch (error) {
    throw new StartupError(
      `The database at DATABASE_URL cannot be opened: ${error.message || error.code}`,
    );
  }
}

async function requireUsable(pool) {
  const {rows} = await describe(pool);
  const [{version, encoding}] = rows;
  if (version < OLDEST_VERSION || encoding !== 'UTF8') {
    throw new StartupError(
      `The database at DATABASE_URL is PostgreSQL ${version} in ${encoding}. It must be ${OLDEST_VERSION} or newer, in UTF8.`,
    );
  }
}

/** A pool that has answered once, and then passed `prepare`. Otherwise says plainly why not. */
export async function connectAtStart(databaseUrl, prepare) {
  const pool = openPostgres(databaseUrl, {
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await requireUsable(pool);
    await prepare?.(pool);
    return pool;
  } catch (error) {
    await pool.end();
    throw error;
  }
}
