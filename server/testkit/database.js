import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import {queryBuilder} from '../db/database.js';
import {openEmbedded} from '../db/embedded.js';
import {migrate, MIGRATIONS_FOLDER} from '../db/migrate.js';
import {openPostgres} from '../db/postgres.js';

const CACHE = new URL(
  '../../node_modules/.cache/test-databases/',
  import.meta.url,
);

async function templateFile() {
  const hash = createHash('sha256');
  for (const file of await fs.readdir(MIGRATIONS_FOLDER)) {
    hash
      .update(file)
      .update(await fs.readFile(new URL(file, MIGRATIONS_FOLDER)));
  }
  return new URL(`${hash.digest('hex')}.tar`, CACHE);
}

async function buildTemplate(file) {
  const pool = await openEmbedded();
  await migrate(queryBuilder(pool), 'demo');
  // They hold half of the files that every test would load.
  for (const name of ['template0', 'template1']) {
    await pool.query(`alter database ${name} is_template false`);
    await pool.query(`drop database ${name}`);
  }
  const bytes = Buffer.from(await (await pool.dump()).arrayBuffer());
  await pool.end();
  // Written aside first, because test files run in parallel.
  const draft = new URL(randomUUID(), CACHE);
  await fs.mkdir(CACHE, {recursive: true});
  await fs.writeFile(draft, bytes);
  await fs.rename(draft, file);
  return bytes;
}

async function embeddedFromTemplate() {
  const file = await templateFile();
  const bytes = await fs.readFile(file).catch(() => buildTemplate(file));
  return openEmbedded({loadDataDir: new Blob([bytes])});
}

/** An empty database on the PostgreSQL at TEST_DATABASE_URL. */
export async function createPostgresDatabase() {
  const admin = openPostgres(process.env.TEST_DATABASE_URL);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.query(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await admin.query(`drop database ${name} with (force)`);
      await admin.end();
    },
  };
}

/** A database of the test's own: PostgreSQL when TEST_DATABASE_URL is set, else embedded. */
export async function openTestDatabase() {
  if (!process.env.TEST_DATABASE_URL) {
    const pool = await embeddedFromTemplate();
    return {pool, close: pool.end};
  }
  const {url, drop} = await createPostgresDatabase();
  const pool = openPostgres(url);
  return {url, pool, close: () => pool.end().then(drop)};
}
