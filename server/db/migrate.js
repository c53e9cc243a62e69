import fs from 'node:fs/promises';
import {Migrator, sql} from 'kysely';
import pRetry from 'p-retry';
import {StartupError} from '../startupError.js';
import {VERSION} from '../version.js';
import {keepMeta, readMeta} from './meta.js';
import {isLockTimeout} from './outage.js';

export const MIGRATIONS_FOLDER = new URL('migrations/', import.meta.url);

const RETRY_AFTER_MS = 1000;

async function getMigrations() {
  const files = await fs.readdir(MIGRATIONS_FOLDER);
  const entries = files.map(async file => [
    file.replace(/\.js$/, ''),
    await import(new URL(file, MIGRATIONS_FOLDER)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

function requireMode(stamped, mode) {
  if (stamped && stamped !== mode) {
    throw new StartupError(
      `This is a ${stamped} database, and cannot be opened as a ${mode} one.`,
    );
  }
}

async function requireKnownMigrations(db) {
  const known = await getMigrations();
  const applied = await db
    .selectFrom('kyselyMigration')
    .select('name')
    .execute();
  const unknown = applied.find(({name}) => !Object.hasOwn(known, name));
  if (unknown) {
    throw new StartupError(
      `This database belongs to a newer release than ${VERSION} (it has migration ${unknown.name}). Run that release, or restore a backup from before the upgrade.`,
    );
  }
}

async function migrateToLatest(db) {
  const migrator = new Migrator({db, provider: {getMigrations}});
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}

/**
 * Brings the schema up to date under Kysely's lock. `mode` is 'demo' or 'production'.
 * While a table is held, as by a backup, it tries again rather than queue, because
 * running servers would queue behind it. `onWait` hears that once.
 */
export async function migrate(db, mode, onWait) {
  const {rows} = await sql`select to_regclass('meta')::text as meta`.execute(
    db,
  );
  if (rows[0].meta) {
    requireMode(await readMeta(db, 'mode'), mode);
    await requireKnownMigrations(db);
  }
  await pRetry(() => migrateToLatest(db), {
    retries: Infinity,
    minTimeout: RETRY_AFTER_MS,
    factor: 1,
    shouldRetry({error, attemptNumber}) {
      if (isLockTimeout(error) && attemptNumber === 1) {
        onWait?.();
      }
      return isLockTimeout(error);
    },
  });
  requireMode(await keepMeta(db, 'mode', () => mode), mode);
}
