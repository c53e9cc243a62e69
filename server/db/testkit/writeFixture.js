// npm run fixture: dumps today's schema, with a little data, as this version's fixture.
import fs from 'node:fs/promises';
import {startServer} from '../../testkit/server.js';
import {VERSION} from '../../version.js';
import {fillDatabase, runPostgresTool} from '../backup.testkit.js';

// Comments, psql's own commands and settings that only some versions know.
const NOT_PORTABLE = /^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*)\n/gm;

const server = await startServer();
try {
  await fillDatabase(server);
  await server.ctx.pool.query(`
    delete from meta where name like 'demo%';
    update meta set value = 'production' where name = 'mode'`);
  const {stdout} = await runPostgresTool(
    'pg_dump',
    '--rows-per-insert=100',
    '--no-owner',
    '--no-privileges',
    '--exclude-table=sandbox_*',
    server.databaseUrl,
  );
  const file = new URL(`${VERSION}.sql`, import.meta.url);
  await fs.writeFile(
    file,
    `-- Written by \`npm run fixture\`. All data is fictional.\n${stdout.replace(NOT_PORTABLE, '').replace(/\n{2,}/g, '\n')}`,
  );
  console.log(`Wrote ${file.pathname}`);
} finally {
  await server.close();
}
