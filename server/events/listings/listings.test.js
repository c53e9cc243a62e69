// The second server is told nothing: all that it knows comes from the change log.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import {purgeBatch} from '../../purge.js';
import {caller, verdict} from '../../testkit/client.js';
import {startServer} from '../../testkit/server.js';
import {CHANGES_FOLLOWED, CHANGES_KEPT} from './changeLog.js';
import {MAX_LAG_MS} from './listings.js';

const first = await startServer();
const second = await startServer({pool: first.ctx.pool});
after(async () => {
  await second.close();
  await first.close();
});

const run = text => sql.raw(text).execute(first.db);
const guest = await first.guest();
const elsewhere = person => caller(second.url, person.accessToken);
async function find(q, person = guest) {
  await sleep(MAX_LAG_MS);
  return (await elsewhere(person).get(`/events?q=${q}`)).items;
}
const titles = async q => (await find(q)).map(event => event.title);

test('a server shows each of its own writes in its very next answer', async () => {
  const host = await first.host();
  const {id} = await first.event(host);
  for (const title of ['곧바로 하나', '곧바로 둘', '곧바로 셋']) {
    await host.patch(`/host/events/${id}`, {title});
    assert.equal((await guest.get('/events?q=곧바로')).items[0].title, title);
  }
});

test('another server shows each change within a second', async () => {
  const host = await first.host();
  const event = await first.event(host, {title: '다음 답', capacity: 2});
  const seatsLeft = async () => (await find('다음')).map(one => one.seatsLeft);
  assert.deepEqual(await seatsLeft(), [2]);
  const ticket = await first.ticket(host, guest, event);
  assert.deepEqual(await seatsLeft(), [1]);
  await guest.post(`/applications/${ticket.id}/cancel`);
  assert.deepEqual(await seatsLeft(), [2]);
  await run(
    `update businesses set rating_sum = 9, review_count = 2 where id = '${host.business.id}'`,
  );
  assert.equal((await find('다음'))[0].business.ratingAvg, 4.5);
  await host.patch(`/host/events/${event.id}`, {status: 'closed'});
  assert.deepEqual(await seatsLeft(), []);
});

test('a listed event is its detail without the address, for each viewer at once', async () => {
  const host = await first.host();
  const event = await first.event(host, {
    title: '같은 "모양" \\ 🎉',
    address: '비밀로 1',
    feeKrw: 30000,
    genders: {female: {feeKrw: 10000}},
  });
  const people = [
    await first.guest(),
    await first.guest({gender: 'male'}),
    host,
  ];
  await first.ticket(host, people[0], event);
  const lists = await Promise.all(people.map(person => find('모양', person)));
  for (const [at, person] of people.entries()) {
    const {address, otherDates, ...detail} = await elsewhere(person).get(
      `/events/${event.id}`,
    );
    assert.deepEqual(lists[at], [detail]);
  }
  assert.deepEqual(
    lists.map(([{myFeeKrw, myApplication}]) => [
      myFeeKrw,
      myApplication?.status,
    ]),
    [
      [10000, 'approved'],
      [30000, undefined],
      [10000, undefined],
    ],
  );
});

test("a viewer's own report, application and save hold at once on another server", async () => {
  const [host, person] = [await first.host(), await first.guest()];
  const event = await first.event(host, {title: '나의 것'});
  const mine = async () =>
    (await find('나의', person)).map(one => [
      one.myApplication?.status,
      one.saved,
    ]);
  assert.deepEqual(await mine(), [[undefined, false]]);
  await person.put(`/events/${event.id}/saved`);
  await first.apply(person, event);
  assert.deepEqual(await mine(), [['pending_review', true]]);
  const [others] = await find('나의');
  assert.deepEqual([others.myApplication, others.saved], [null, false]);
  const form = {targetType: 'event', targetId: event.id, reason: 'spam'};
  await person.post('/reports', form);
  assert.deepEqual(await mine(), []);
});

test('of requests that arrive together, only the signed-out ones are refused', async () => {
  const gone = await first.guest();
  await first.visitor.post('/auth/logout', {refreshToken: gone.refreshToken});
  const people = Array.from({length: 40}, (_, at) => (at % 3 ? guest : gone));
  const replies = await Promise.all(
    people.map(person => elsewhere(person).send('GET', '/events')),
  );
  assert.deepEqual(
    replies.map(verdict),
    people.map(person =>
      person === gone ? [401, 'unauthorized'] : [200, undefined],
    ),
  );
});

test('a change at the end of a backlog too long to follow is shown', async () => {
  const host = await first.host();
  await find('밀린');
  await run(`insert into listing_changes (subject_id)
    select gen_random_uuid() from generate_series(1, ${CHANGES_FOLLOWED})`);
  await first.event(host, {title: '밀린 소식'});
  assert.deepEqual(await titles('밀린'), ['밀린 소식']);
});

test('a restore that reuses the numbers of the log is noticed', async () => {
  const host = await first.host();
  const kept = await first.event(host, {title: '복구 전'});
  await host.patch(`/host/events/${kept.id}`, {title: '복구 후'});
  assert.deepEqual(await titles('복구'), ['복구 후']);
  await first.ctx.transaction(async ({db}) => {
    await sql`set local session_replication_role = replica`.execute(db);
    await sql`update events set title = '복구 전' where id = ${kept.id}`.execute(
      db,
    );
    await sql`create temp table backup on commit drop as table listing_changes;
      truncate listing_changes;
      insert into listing_changes overriding system value table backup`.execute(
      db,
    );
  });
  assert.deepEqual(await titles('복구'), ['복구 전']);
});

test('a server whose place in the log has been purged loads everything again', async () => {
  const host = await first.host();
  await find('정리');
  await first.event(host, {title: '정리 전'});
  await run(
    `select setval('listing_changes_seq_seq', max(seq) + ${CHANGES_KEPT}) from listing_changes`,
  );
  await first.event(host, {title: '정리 후'});
  while (await purgeBatch(first.ctx, first.ctx.clock.now()));
  assert.equal((await run('select from listing_changes')).rows.length, 1);
  assert.deepEqual((await titles('정리')).sort(), ['정리 전', '정리 후']);
});

test('a log that the purge has left with a hole is not followed', async () => {
  const host = await first.host();
  await find('구멍');
  const {id} = await first.event(host, {title: '구멍 난 기록'});
  await run(
    `select setval('listing_changes_seq_seq', max(seq) + ${CHANGES_KEPT}) from listing_changes`,
  );
  await first.event(host);
  // The purge takes old entries in batches, in no order.
  await run(`delete from listing_changes where subject_id = '${id}'`);
  assert.deepEqual(await titles('구멍'), ['구멍 난 기록']);
});

test("an event in a district that this release does not know is still its region's", async () => {
  const {id} = await first.event(await first.host(), {title: '옛 구역'});
  await run(
    `update events set region = 'incheon', district = 'incheon-gone' where id = '${id}'`,
  );
  for (const query of ['옛', '옛&region=incheon']) {
    assert.deepEqual(await titles(query), ['옛 구역']);
    const {total, regions} = await guest.get(`/events/counts?q=${query}`);
    assert.deepEqual([total, regions.incheon], [1, 1]);
  }
  assert.deepEqual(await titles('옛&region=seoul'), []);
});

test('an event of a type that only a newer release knows does not break Home', async () => {
  const {id} = await first.event(await first.host());
  const total = async () => (await guest.get('/events/counts')).total;
  const before = await total();
  await run('alter table events drop constraint events_type_check');
  await run(`update events set type = 'hike' where id = '${id}'`);
  assert.equal((await guest.send('GET', '/home')).status, 200);
  assert.equal(await total(), before - 1);
});
