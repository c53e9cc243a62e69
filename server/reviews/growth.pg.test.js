import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {startServer} from '../testkit/server.js';
import {listReviews} from './reviews.js';
import {reviewedBusiness} from './reviews.testkit.js';

// Only the reviews are real rows, so foreign keys are off while they are written.
const addReviews = (count, business, {eventId, userId}) => `
  begin;
  set local session_replication_role = replica;
  insert into reviews (application_id, event_id, business_id, user_id, rating, text, created_at)
  select gen_random_uuid(), '${eventId}', ${business}::uuid, '${userId}', 5, '좋았어요',
    '2026-01-01'::timestamptz + n * interval '1 minute'
  from generate_series(1, ${count}) n;
  commit;`;

const rowsRead = async ({db}) =>
  (
    await sql`select sum(seq_tup_read + idx_tup_fetch)::integer as count
    from pg_stat_xact_user_tables`.execute(db)
  ).rows[0].count;

test("a page of reviews reads a page's worth of rows, however large the business", async t => {
  const server = await startServer();
  t.after(server.close);
  const [small, large] = [
    await reviewedBusiness(server, [5]),
    await reviewedBusiness(server, [5]),
  ];
  const viewer = await server.guest();

  const [review] = large.reviews;
  await server.ctx.pool.query(
    `${addReviews(10_000, 'md5((n % 200)::text)', review)} analyze`,
  );

  // Ten reviews for each of 1,000 events, before the planner knows of them and after.
  for (const statement of [
    addReviews(10_000, `'${review.businessId}'`, review),
    'analyze',
  ]) {
    await server.ctx.pool.query(statement);
    await server.ctx.transaction(async tx => {
      const read = ({staff}, cursor) =>
        listReviews(tx, {viewer, params: staff.business, query: {cursor}});
      // A connection that has served small businesses keeps the plan that suited them.
      for (let turn = 0; turn < 10; turn++) {
        await read(small);
      }
      const before = await rowsRead(tx);
      const {items} = await read(large, (await read(large)).nextCursor);
      const count = (await rowsRead(tx)) - before;
      assert.equal(items.length, 20);
      assert.ok(count < 500, `Two pages read ${count} rows`);
    });
  }
});
