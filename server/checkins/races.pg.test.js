import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {openPostgres} from '../db/postgres.js';
import {startServer} from '../testkit/server.js';
import {
  checkedInAtOf,
  colleagueOf,
  offlineScanOf,
  openDoor,
} from './door.testkit.js';

/** The control: it reads, then writes with no condition. */
const addUnguardedScan = (app, {pool}) =>
  app.post('/unguarded/:id', async ({params: {id}}, reply) => {
    const {rows} = await pool.query(
      'select checked_in_at from applications where id = $1',
      [id],
    );
    if (rows[0].checked_in_at) {
      return reply.code(409).send({});
    }
    await pool.query(
      'update applications set checked_in_at = now() where id = $1',
      [id],
    );
    return {};
  });

const server = await startServer({extend: addUnguardedScan});
const referee = openPostgres(server.databaseUrl);
after(() => referee.end().then(server.close));

async function untilWaiting(count) {
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await referee.query(waiting)).rowCount < count) {
    await setTimeout(5);
  }
}

/** Holds the ticket's row until every call has queued behind it, in the order given. */
async function race({ticket}, ...calls) {
  const client = await referee.connect();
  await client.query('begin');
  await client.query('select from applications where id = $1 for update', [
    ticket.id,
  ]);
  const replies = [];
  for (const call of calls) {
    replies.push(call());
    await untilWaiting(replies.length);
  }
  await client.query('commit');
  client.release();
  return Promise.all(replies);
}

const statuses = replies => replies.map(reply => reply.status).sort();

test('two phones scan one ticket at once: one success, and one 409 with the time', async () => {
  const {
    host,
    guests: [guest],
    scan,
    log,
  } = await openDoor(server);
  const phones = [host, await colleagueOf(server, host)];
  const replies = await race(
    guest,
    ...phones.map(phone => () => scan({qr: guest.ticket.qr}, phone)),
  );
  assert.deepEqual(statuses(replies), [200, 409]);
  const now = await server.now();
  assert.deepEqual(
    replies.map(reply => reply.body.checkedInAt),
    [now, now],
  );
  assert.deepEqual(
    (await log()).map(row => row.result),
    ['already_checked_in', 'admitted'],
  );
});

test('control: the same race admits both through an unguarded scan', async () => {
  const {
    host,
    guests: [guest],
  } = await openDoor(server);
  const scan = () => host.send('POST', `/unguarded/${guest.ticket.id}`, {});
  assert.deepEqual(statuses(await race(guest, scan, scan)), [200, 200]);
});

test('a cancellation and a scan at once: whichever is first wins, and the other is refused', async () => {
  const {
    guests: [early, late],
    scan,
  } = await openDoor(server, [{}, {}]);
  const cancelOf = guest => () =>
    guest.send('POST', `/applications/${guest.ticket.id}/cancel`, {});
  const scanOf = guest => () => scan({qr: guest.ticket.qr});

  const [cancelled, refused] = await race(
    early,
    cancelOf(early),
    scanOf(early),
  );
  assert.deepEqual(
    [cancelled.status, refused.body.code],
    [200, 'not_approved'],
  );
  assert.equal(await checkedInAtOf(early), null);

  const [admitted, tooLate] = await race(late, scanOf(late), cancelOf(late));
  assert.deepEqual([admitted.status, tooLate.status], [200, 409]);
  assert.equal(
    (await late.get(`/applications/${late.ticket.id}`)).status,
    'approved',
  );
});

test('a scan submitted while its own slow scan is landing is no conflict', async () => {
  const {
    guests: [guest],
    scan,
    submit,
    log,
  } = await openDoor(server);
  const offline = offlineScanOf(guest, await server.now());
  const [reply, answer] = await race(
    guest,
    () => scan({qr: guest.ticket.qr, scanId: offline.scanId}),
    () => submit([offline]),
  );
  assert.deepEqual([reply.status, answer.conflicts], [200, []]);
  assert.equal((await log()).length, 1);
});
