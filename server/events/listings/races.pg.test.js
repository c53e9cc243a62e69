import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {until} from '../../applications/money.testkit.js';
import {createEvent} from '../../host/createEvent.js';
import {editEvent} from '../../host/editEvent.js';
import {eventBody, hoursAfter} from '../../testkit/client.js';
import {startServer, TEST_START} from '../../testkit/server.js';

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

// A deferred trigger made immediate stands for a commit that is slow to finish.
async function titlesAfterSlowCommit(word) {
  const host = await server.host();
  const [slow, quick] = [await server.event(host), await server.event(host)];
  const retitle = (db, {id}) =>
    db.updateTable('events').set({title: word}).where('id', '=', id).execute();
  const find = async () => (await host.get(`/events?q=${word}`)).items;
  let later;
  await ctx.transaction(async ({db}) => {
    await sql`set constraints all immediate`.execute(db);
    await retitle(db, slow);
    let isDone = false;
    later = retitle(ctx.db, quick).finally(() => (isDone = true));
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
