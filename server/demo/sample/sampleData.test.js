import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {EVENT_TYPES, REGION_IDS} from '../../../rules/fields.js';
import {deleteAccount} from '../../account/deletion.js';
import {removeStaff} from '../../staff/team.js';
import {hoursAfter} from '../../testkit/client.js';
import {startServer, TEST_START} from '../../testkit/server.js';
import {addSampleData} from './sampleData.js';

const server = await startServer();
after(server.close);
await addSampleData(server.ctx);
const guest = await server.guest({subject: 'sample-guest'});
const host = await server.guest({subject: 'sample-host'});

async function assertFullMonth() {
  const {total, regions, types} = await guest.get('/events/counts');
  assert.ok(total > 270 && total < 340, `${total} events`);
  assert.deepEqual(
    REGION_IDS.filter(region => !regions[region]),
    [],
  );
  assert.deepEqual(
    EVENT_TYPES.filter(type => !types[type]),
    [],
  );
  return total;
}

async function assertGuestGetsIn() {
  const {items} = await guest.get('/applications?segment=upcoming');
  const {eventId, qr} = items[0];
  assert.ok((await host.post('/checkins', {eventId, qr})).checkedInAt);
}

test('the sample month covers every region and type, and a restart adds nothing to it', async () => {
  const total = await assertFullMonth();
  await addSampleData(server.ctx);
  assert.equal(await assertFullMonth(), total);
});

test(
  "the sample guest's ticket opens the sample host's door now",
  assertGuestGetsIn,
);

test('the sample shows each way of running a night, and who works its door', async () => {
  const {rows} = await sql`
    select
      bool_or(type = 'solo_bar' and approval = 'instant' and fee_krw = 0 and door_fee_krw > 0) as bar,
      bool_or(type = 'guesthouse' and fee_krw > 0 and door_fee_krw > 0) as deposit,
      min(id::text) filter (where title = '8:8 와인 로테이션') as full_id
    from events where status = 'open'
  `.execute(server.db);
  const [{bar, deposit, fullId}] = rows;
  assert.deepEqual([bar, deposit], [true, true]);
  const {waitingPlace, questions} = await server.apply(
    await server.guest(),
    {id: fullId},
    {waitUntil: hoursAfter(TEST_START, 24), answers: ['사서예요', '걸어요']},
  );
  assert.deepEqual([waitingPlace, questions.length], [3, 2]);
  const {user} = await server.guest({subject: 'sample-door'});
  assert.deepEqual(
    [user.staffRole, user.businessId],
    ['door', host.user.businessId],
  );
});

test('sample seats and money are as the product would have left them', async () => {
  const {rows} = await sql`
    select id from events e where approved_count <>
      (select count(*) from applications where event_id = e.id and status = 'approved')
  `.execute(server.db);
  assert.deepEqual(rows, []);
  const {id} = (await guest.get('/applications?segment=upcoming')).items[1];
  assert.equal(
    (await guest.post(`/applications/${id}/cancel`)).status,
    'refunded',
  );
  assert.deepEqual(await guest.get(`/demo/gateway/${id}`), {
    chargedKrw: 30000,
    refundedKrw: 30000,
  });
});

test('a demo restarted ten days later is topped up, with a new open door', async () => {
  await server.setClock(hoursAfter(TEST_START, 240));
  await addSampleData(server.ctx);
  await assertFullMonth();
  await assertGuestGetsIn();
});

test('a restart respects what the operator has taken away', async () => {
  await server.setClock(hoursAfter(TEST_START, 264));
  await server.ctx.transaction(async tx => {
    await removeStaff(tx, {userId: host.id, businessId: host.user.businessId});
    await deleteAccount(tx, guest.id, tx.clock.now(), {byOperator: true});
    await sql`update users set suspended_at = now() where id <> ${host.id}`.execute(
      tx.db,
    );
    await tx.db.deleteFrom('banners').execute();
  });
  await addSampleData(server.ctx);
  assert.deepEqual((await host.get('/home')).banners, []);
});
