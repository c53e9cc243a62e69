import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {until} from '../../applications/money.testkit.js';
import {isDatabaseOutage} from '../../db/outage.js';
import {openServingPool} from '../../db/postgres.js';
import {createEvent} from '../../host/createEvent.js';
import {editEvent} from '../../host/editEvent.js';
import {eventBody, hoursAfter} from '../../testkit/client.js';
import {startServer, TEST_START} from '../../testkit/server.js';
import {LATEST_CHANGE} from './changeLog.js';
import {createListings} from './listings.js';

const server = await startServer();
after(server.close);
const {ctx} = server;

async function isAnyoneWaiting() {
  const {rows} = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(
    ctx.db,
  );
  return rows.length > 0;
}

/** Keeps the first write uncommitted until the second has finished or waits for it. */
async function overlap(first, second) {
  let later;
  await ctx.transaction(async tx => {
    await first(tx);
    let isDone = false;
    later = ctx.transaction(second).finally(() => (isDone = true));
    await until(() => isDone || isAnyoneWaiting());
  });
  await later;
}

const SAVES = {
  created: (tx, call) =>
    createEvent(tx, {
      ...call,
      body: eventBody({startsAt: hoursAfter(TEST_START, 50)}),
    }),
  edited: (tx, call) => editEvent(tx, {...call, body: {title: '새 제목'}}),
  published: (tx, call) => editEvent(tx, {...call, body: {status: 'open'}}),
};

for (const [kind, saveEvent] of Object.entries(SAVES)) {
  for (const order of ['before', 'after']) {
    test(`an event ${kind} just ${order} a rename is found by the new name`, async () => {
      const host = await server.host();
      const {id} = await server.event(host, {
        status: kind === 'edited' ? 'open' : 'draft',
      });
      const name = `${kind}${order}`;
      const rename = ({db}) =>
        db
          .updateTable('businesses')
          .set({name})
          .where('id', '=', host.business.id)
          .execute();
      const save = tx =>
        saveEvent(tx, {viewer: host.user, params: {id}, now: ctx.clock.now()});
      await (order === 'before'
        ? overlap(save, rename)
        : overlap(rename, save));
      assert.equal((await host.get(`/events?q=${name}`)).items.length, 1);
    });
  }
}

const setTitle = (db, {id}, title) =>
  db.updateTable('events').set({title}).where('id', '=', id).execute();

test('a change made during a catch-up, then lost in a failover, is not kept', async () => {
  const event = await server.event(await server.host());
  let afterRead;
  const listings = createListings(
    ctx.db.withPlugin({
      transformQuery: ({node}) => node,
      async transformResult({result}) {
        const work = afterRead;
        afterRead = null;
        await work?.();
        return result;
      },
    }),
  );
  await listings.refresh();
  await setTitle(ctx.db, event, 'kept');
  const [last] = (await ctx.pool.query(LATEST_CHANGE)).rows;
  afterRead = () => setTitle(ctx.db, event, 'lost');
  await listings.asOf(last.mark);

  await ctx.transaction(async ({db}) => {
    await sql`set local session_replication_role = replica`.execute(db);
    await setTitle(db, event, 'kept');
    await db.deleteFrom('listingChanges').where('seq', '>', last.seq).execute();
  });
  const shelf = await listings.asOf(last.mark);
  assert.match(shelf.columns.searchText[shelf.indexOf(event.id)], /^kept /);
});

// PostgreSQL turns the statement timeout off before it runs deferred triggers.
test("a request's commit gives up when something holds the log's lock", async t => {
  const host = await server.host();
  const [held, waiting] = [await server.event(host), await server.event(host)];
  const pool = openServingPool({databaseUrl: server.databaseUrl}, 200);
  t.after(() => pool.end());
  await ctx.transaction(async ({db}) => {
    await sql`set constraints all immediate`.execute(db);
    await setTitle(db, held, '쥔 채로');
    await assert.rejects(
      pool.query(`update events set title = '늦게' where id = '${waiting.id}'`),
      isDatabaseOutage,
    );
    assert.equal(await isAnyoneWaiting(), false);
  });
  assert.deepEqual((await host.get('/events?q=늦게')).items, []);
});

// A deferred trigger made immediate stands for a commit that is slow to finish.
async function titlesAfterSlowCommit(word) {
  const host = await server.host();
  const [slow, quick] = [await server.event(host), await server.event(host)];
  const find = async () => (await host.get(`/events?q=${word}`)).items;
  let later;
  await ctx.transaction(async ({db}) => {
    await sql`set constraints all immediate`.execute(db);
    await setTitle(db, slow, word);
    let isDone = false;
    later = setTitle(ctx.db, quick, word).finally(() => (isDone = true));
    await until(() => isDone || isAnyoneWaiting());
    await find();
  });
  await later;
  return (await find()).map(event => event.title);
}

test('a change that commits slowly is not overtaken in the log', async () => {
  assert.deepEqual(await titlesAfterSlowCommit('느린'), ['느린', '느린']);
});

test('control: without its lock, the log loses the slow change', async () => {
  const {rows} =
    await sql`select pg_get_functiondef('log_listing_change'::regproc) as text`.execute(
      ctx.db,
    );
  await sql
    .raw(rows[0].text.replace(/perform pg_advisory.*/, ''))
    .execute(ctx.db);
  assert.deepEqual(await titlesAfterSlowCommit('놓친'), ['놓친']);
});
