import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {MAX_FOLLOWS} from '../../rules/finding.js';
import {verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';

const server = await startServer();
after(server.close);
const other = await server.guest();

const idsAt = async (person, path) =>
  (await person.get(path)).items.map(({id}) => id);

test('a saved event is marked and listed for its saver alone', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const [{id}] = [await server.event(host), await server.event(host)];
  const seenBy = async person => [
    (await person.get(`/events/${id}`)).saved,
    await idsAt(person, '/events?saved=true'),
  ];
  await Promise.all([1, 2].map(() => guest.put(`/events/${id}/saved`)));
  assert.deepEqual(await seenBy(guest), [true, [id]]);
  assert.deepEqual(await seenBy(other), [false, []]);
  await guest.delete(`/events/${id}/saved`);
  assert.deepEqual(await seenBy(guest), [false, []]);

  const draft = await server.event(host, {status: 'draft'});
  const reply = await guest.send('PUT', `/events/${draft.id}/saved`);
  assert.equal(reply.status, 404);
});

test('dates published together give a follower one notification', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const path = `/businesses/${host.business.id}`;
  const heard = async person =>
    (await person.get('/notifications')).items.map(({kind, targetId, data}) => [
      kind,
      targetId,
      data.count,
    ]);
  const {id} = await server.event(host);
  await guest.put(`${path}/follow`);
  assert.deepEqual(await idsAt(guest, '/follows'), [host.business.id]);
  assert.equal((await guest.get(path)).following, true);
  assert.equal((await other.get(path)).following, false);

  const draft = await server.event(host, {status: 'draft'});
  await host.patch(`/host/events/${id}`, {status: 'closed'});
  await host.patch(`/host/events/${id}`, {status: 'open'});
  assert.deepEqual(await heard(guest), []);
  await host.post(`/host/events/${id}/copies`, {
    days: ['2027-03-12', '2027-03-19', '2027-03-26'],
    status: 'open',
  });
  assert.deepEqual(await heard(guest), [['new_dates', host.business.id, 3]]);
  await host.patch(`/host/events/${draft.id}`, {status: 'open'});
  await server.event(host);
  await guest.delete(`${path}/follow`);
  await server.event(host);
  assert.deepEqual(await heard(guest), [['new_dates', host.business.id, 5]]);
  assert.deepEqual(await heard(other), []);
});

test('each follower is told of the latest date, with a count of their own', async () => {
  const host = await server.host();
  const followers = [await server.guest(), await server.guest()];
  let latest;
  for (const follower of followers) {
    await follower.put(`/businesses/${host.business.id}/follow`);
    latest = await server.event(host);
  }
  const heard = async person =>
    (await person.get('/notifications')).items.map(({data}) => [
      data.eventId,
      data.count,
    ]);
  assert.deepEqual(await heard(followers[0]), [[latest.id, 2]]);
  assert.deepEqual(await heard(followers[1]), [[latest.id, 1]]);
});

test('a follow past the limit is refused and not kept', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  await sql`
    with made as (insert into businesses (name, region, created_at)
      select n, 'seoul', now() from generate_series(1, ${MAX_FOLLOWS}) n returning id)
    insert into follows select ${guest.id}, id, now() from made`.execute(
    server.db,
  );
  const path = `/businesses/${host.business.id}`;
  const reply = await guest.send('PUT', `${path}/follow`);
  assert.deepEqual(verdict(reply), [409, 'too_many_follows']);
  assert.equal((await guest.get(path)).following, false);
});

test('both are erased with the account', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  await guest.put(`/events/${(await server.event(host)).id}/saved`);
  await guest.put(`/businesses/${host.business.id}/follow`);
  await guest.delete('/me');
  for (const table of ['savedEvents', 'follows']) {
    const rows = server.db.selectFrom(table).where('userId', '=', guest.id);
    assert.deepEqual(await rows.selectAll().execute(), []);
  }
});
