import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {createPostgresDatabase} from '../testkit/database.js';
import {queryBuilder} from './database.js';
import {isDatabaseOutage} from './outage.js';
import {openServingPool} from './postgres.js';
import {MAX_NAMES, MAX_VALUES} from './prepared.js';

async function openOneConnection(t) {
  const {url, drop} = await createPostgresDatabase();
  const pool = openServingPool({databaseUrl: url, databaseConnections: 1});
  t.after(() => pool.end().then(drop));
  const runsOfEach = async () =>
    (
      await pool.query(
        'select generic_plans + custom_plans as runs from pg_prepared_statements',
      )
    ).rows.map(row => row.runs);
  return {pool, db: queryBuilder(pool), runsOfEach};
}

test('a repeated statement is prepared once, and a bulk one never', async t => {
  const {db, runsOfEach} = await openOneConnection(t);
  const many = sql.join(Array(MAX_VALUES + 1).fill('x'));
  for (const word of ['one', 'two', 'three']) {
    const {rows} = await sql`select ${word} as the_word`.execute(db);
    assert.deepEqual(rows, [{theWord: word}]);
    await sql`select ${word} in (${many})`.execute(db);
  }
  assert.deepEqual(await runsOfEach(), [3]);
});

test('statements beyond the limit still run, and are not kept', async t => {
  const {db, runsOfEach} = await openOneConnection(t);
  for (let n = 0; n < MAX_NAMES + 5; n++) {
    const {rows} = await sql`select ${sql.lit(n)} + ${1} as sum`.execute(db);
    assert.equal(rows[0].sum, n + 1);
  }
  assert.equal((await runsOfEach()).length, MAX_NAMES);
});

test('a column added under a running server costs one temporary failure', async t => {
  const {db, pool} = await openOneConnection(t);
  await pool.query('create table things as select 1 as id');
  const things = db.selectFrom('things').selectAll();
  const reads = [things.where('id', '=', 1), things.where('id', '>', 0)];
  await Promise.all(reads.map(read => read.execute()));
  await pool.query('alter table things add size integer default 2');
  await assert.rejects(reads[0].execute(), isDatabaseOutage);
  for (const read of reads) {
    assert.deepEqual(await read.execute(), [{id: 1, size: 2}]);
  }
});

test('a plan made while a table was empty still suits it once it has grown', async t => {
  const {db, pool} = await openOneConnection(t);
  await pool.query(`
    create table things (id integer primary key) with (autovacuum_enabled = off);
    analyze things`);
  const read = () =>
    db.selectFrom('things').select('id').where('id', '=', 1).execute();
  async function keptPlan() {
    await read();
    const {rows} = await pool.query('select name from pg_prepared_statements');
    const plan = await pool.query(`explain execute "${rows[0].name}" (1)`);
    return plan.rows[0]['QUERY PLAN'];
  }
  // PostgreSQL keeps a plan from the sixth run on.
  await Promise.all(Array.from({length: 6}, read));
  await pool.query('insert into things select generate_series(1, 20000)');
  assert.match(await keptPlan(), /^Index/);
});
