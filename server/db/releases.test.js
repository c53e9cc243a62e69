// Each file in testkit/ is a database as one release left it.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';
import {startSession} from '../auth/sessions.js';
import {startProduction} from '../production/production.testkit.js';
import {caller} from '../testkit/client.js';
import {openTestDatabase} from '../testkit/database.js';
import {contentsOf} from './backup.testkit.js';
import {queryBuilder} from './database.js';
import {migrate} from './migrate.js';

const FOLDER = new URL('testkit/', import.meta.url);
const fixtures = fs.readdirSync(FOLDER).filter(file => file.endsWith('.sql'));
assert.ok(fixtures.length > 0);

const SCHEMA = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable) as part
  from information_schema.columns where table_schema = 'public'
  union select indexname from pg_indexes where schemaname = 'public'
  union select tgname from pg_trigger where not tgisinternal
  union select proname || ' ' || md5(regexp_replace(prosrc, '\\s', '', 'g')) from pg_proc
    where pronamespace = 'public'::regnamespace`;
const schemaOf = async pool =>
  (await pool.query(SCHEMA)).rows.map(({part}) => part).sort();

for (const fixture of fixtures) {
  test(`today's migrations open ${fixture} whole`, async t => {
    const {pool, close} = await openTestDatabase();
    let server = null;
    t.after(async () => {
      await server?.close();
      await close();
    });
    const db = queryBuilder(pool);
    await migrate(db, 'demo');
    const freshSchema = await schemaOf(pool);
    await pool.query('drop schema public cascade; create schema public');
    await pool.query(fs.readFileSync(new URL(fixture, FOLDER), 'utf8'));
    const before = await contentsOf(pool);
    await migrate(db, 'production');

    assert.deepEqual(
      await schemaOf(pool),
      freshSchema,
      'A migration was edited. Add a new one, or, if this version is not yet released, run: npm run fixture',
    );
    const after = await contentsOf(pool);
    for (const [table, rows] of Object.entries(before)) {
      for (const row of rows) {
        const keepsValues = kept =>
          Object.keys(row).every(column =>
            isDeepStrictEqual(kept[column], row[column]),
          );
        assert.ok(
          after[table].some(keepsValues),
          `${table} lost ${JSON.stringify(row)}`,
        );
      }
    }

    server = await startProduction({pool});
    const payment = before.payments.find(row => row.refunded_krw > 0);
    const {accessToken} = await startSession(server.app.ctx, payment.user_id);
    const guest = caller(server.url, accessToken);
    const ticket = await guest.get(`/applications/${payment.application_id}`);
    assert.deepEqual(
      [ticket.status, ticket.payment.refundedKrw],
      ['approved', 5000],
    );
    const {items} = await guest.get(`/chats/${ticket.eventId}/messages`);
    assert.deepEqual(
      items.map(({text}) => text),
      ['어서 오세요'],
    );
  });
}
