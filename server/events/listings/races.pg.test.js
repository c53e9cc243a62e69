import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import {until} from '../../applications/money.testkit.js';
import {openPostgres} from '../../db/postgres.js';
import {createEvent} from '../../publishing/createEvent.js';
import {editEvent} from '../../publishing/editEvent.js';
import {caller, eventBody, hoursAfter} from '../../testkit/client.js';
import {startServer, TEST_START} from '../../testkit/server.js';
import {MAX_LAG_MS} from './listings.js';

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

test('a slow change holds up no other, and a second server shows both', async t => {
  const pool = openPostgres(server.databaseUrl);
  const second = await startServer({pool});
  t.after(() => second.close().then(() => pool.end()));
  const host = await server.host();
  const [slow, quick] = [await server.event(host), await server.event(host)];
  async function found() {
    await sleep(MAX_LAG_MS);
    const {items} = await caller(second.url, host.accessToken).get(
      '/events?q=느린',
    );
    return items.map(event => event.id).sort();
  }
  assert.deepEqual(await found(), []);
  await ctx.transaction(async ({db}) => {
    // As if it were already committing.
    await sql`set constraints all immediate`.execute(db);
    await setTitle(db, slow, '느린');
    let isDone = false;
    setTitle(ctx.db, quick, '느린').then(() => (isDone = true));
    await until(() => isDone || isAnyoneWaiting());
    assert.deepEqual(await found(), [quick.id]);
  });
  assert.deepEqual(await found(), [slow.id, quick.id].sort());
});
