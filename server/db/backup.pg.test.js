import assert from 'node:assert/strict';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {caller} from '../testkit/client.js';
import {createPostgresDatabase} from '../testkit/database.js';
import {startServer} from '../testkit/server.js';
import {contentsOf, fillDatabase, runPostgresTool} from './backup.testkit.js';
import {openPostgres} from './postgres.js';

test("the guide's backup and restore bring back every row, and the service goes on", async t => {
  const folder = await mkdtemp(path.join(tmpdir(), 'offline-party-backup-'));
  const file = path.join(folder, 'party.dump');
  const original = await startServer();
  const target = await createPostgresDatabase();
  const pool = openPostgres(target.url);
  let restored = null;
  t.after(async () => {
    await Promise.all([original.close(), restored?.close()]);
    await pool.end().then(target.drop);
    await rm(folder, {recursive: true});
  });
  const {staff, holder, ticket, photoId} = await fillDatabase(original);

  await runPostgresTool(
    'pg_dump',
    '--format=custom',
    `--file=${file}`,
    original.databaseUrl,
  );
  await runPostgresTool(
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    `--dbname=${target.url}`,
    file,
  );
  assert.deepEqual(await contentsOf(pool), await contentsOf(original.ctx.pool));

  restored = await startServer({pool, frozenAt: null});
  const [host, guest] = [staff, holder].map(({accessToken}) =>
    caller(restored.url, accessToken),
  );
  const event = await guest.get(`/events/${ticket.eventId}`);
  await restored.setClock(event.startsAt);
  await host.post('/checkins', {eventId: event.id, qr: ticket.qr});
  await restored.visitor.get(`/photos/${photoId}/full`);
  const owed = await pool.query("select from refunds where status = 'owed'");
  assert.equal(owed.rowCount, 0);

  const added = await restored.event(host);
  await restored.apply(guest, added);
  assert.ok((await guest.get('/events')).items.some(({id}) => id === added.id));
});
