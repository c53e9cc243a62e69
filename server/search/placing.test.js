import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {districtById} from '../../rules/regions.js';
import {queryBuilder} from '../db/database.js';
import {migrate} from '../db/migrate.js';
import {openTestDatabase} from '../testkit/database.js';

const FIXTURE = new URL('../db/testkit/0.1.0.sql', import.meta.url);

test('the upgrade takes upcoming events from their district centre to their place, silently', async t => {
  const {pool, close} = await openTestDatabase();
  t.after(close);
  await pool.query('drop schema public cascade; create schema public');
  await pool.query(fs.readFileSync(FIXTURE, 'utf8'));
  const db = queryBuilder(pool);
  const {id, ...model} = await db
    .selectFrom('events')
    .selectAll()
    .executeTakeFirst();
  const {lat, lng} = districtById('jeju-jeju');
  const centre = {approxLat: lat, approxLng: lng};
  const pin = {approxLat: 33.48, approxLng: 126.38};
  const aewol = {approxLat: 33.46, approxLng: 126.32};
  const cases = [
    [{title: 'a named'}, aewol],
    [{title: 'b draft', status: 'draft'}, aewol],
    [{title: 'c over', status: 'finished'}, centre],
    [{title: 'd unknown', venueArea: '어느 골목'}, centre],
    [{title: 'e pinned', ...pin}, pin],
  ];
  const inJeju = {
    ...model,
    ...centre,
    region: 'jeju',
    district: 'jeju-jeju',
    venueArea: '애월읍 해안도로',
    status: 'open',
    refundRules: '[]',
  };
  await db
    .insertInto('events')
    .values(cases.map(([row]) => ({...inJeju, ...row})))
    .execute();
  const notices = () =>
    db.selectFrom('notifications').select('id').orderBy('id').execute();
  const noticesBefore = await notices();

  await migrate(db, 'production');
  const {version, termsVersion} = model;
  assert.deepEqual(
    await db
      .selectFrom('events')
      .select(['approxLat', 'approxLng', 'version', 'termsVersion'])
      .where('region', '=', 'jeju')
      .orderBy('title')
      .execute(),
    cases.map(([, point]) => ({...point, version, termsVersion})),
  );
  assert.deepEqual(await notices(), noticesBefore);
});
