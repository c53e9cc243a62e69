import {connectAtStart} from '../db/connect.js';
import {queryBuilder} from '../db/database.js';
import {migrate} from '../db/migrate.js';

/** A pool on the production database, migrated. Its statements have no time limit. */
export const openProductionDatabase = databaseUrl =>
  connectAtStart(databaseUrl, pool =>
    migrate(queryBuilder(pool), 'production', () =>
      console.error(
        'The upgrade is waiting for tables that something else holds, such as a backup. Running servers go on meanwhile.',
      ),
    ),
  );
