import assert from 'node:assert/strict';
import {createHash, randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {hoursAfter} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {
  checkedInAtOf,
  colleagueOf,
  offlineScanOf,
  openDoor,
} from './door.testkit.js';

const server = await startServer();
after(server.close);

const SECOND = 1 / 3600;
const codesOf = ({conflicts}) => conflicts.map(conflict => conflict.code);

test('the guest list counts by gender, and holds hashes but no code or birth date', async () => {
  const {host, event, guests, scan, list} = await openDoor(server, [
    {},
    {},
    {gender: 'male'},
    {},
  ]);
  await server.apply(await server.guest(), event);
  await scan({qr: guests[0].ticket.qr});
  await guests[3].post(`/applications/${guests[3].ticket.id}/cancel`);
  const door = await list();
  assert.deepEqual(door.counts, {
    all: {expected: 3, arrived: 1},
    female: {expected: 2, arrived: 1},
    male: {expected: 1, arrived: 0},
  });
  assert.equal(door.guests.length, 4);
  for (const {ticket} of guests) {
    const {codeHash} = door.guests.find(row => row.applicationId === ticket.id);
    assert.equal(
      codeHash,
      createHash('sha256').update(ticket.checkInCode).digest('hex'),
    );
    assert.ok(!JSON.stringify(door).includes(ticket.checkInCode.slice(0, 8)));
  }
  assert.ok(!JSON.stringify(door).includes('1996-03-05'));

  await server.event(host, {status: 'draft'});
  const doors = async () =>
    (await host.get('/host/doors')).items.map(each => each.id);
  assert.deepEqual(await doors(), [event.id]);
  await server.setClock(hoursAfter(event.endsAt, 1));
  assert.deepEqual(await doors(), []);
  assert.deepEqual((await list()).counts, door.counts);
});

test('each offline scan is recorded at its own time or listed as a conflict, the same way every time', async () => {
  const door = await openDoor(server, [{}, {}, {}, {}], {
    feeKrw: 30000,
    refundRules: [{hoursBeforeStart: 0, percent: 50}],
  });
  const [fine, leaver, twice, reached] = door.guests;
  const now = await server.now();
  const scans = door.guests.map((guest, index) =>
    offlineScanOf(guest, hoursAfter(now, -0.5 + index / 10)),
  );
  const colleague = await colleagueOf(server, door.host);
  await leaver.post(`/applications/${leaver.ticket.id}/cancel`);
  await door.scan({qr: twice.ticket.qr}, colleague);
  await door.scan({qr: reached.ticket.qr, scanId: scans[3].scanId});

  const answer = await door.submit(scans);
  assert.deepEqual(answer.recorded, [scans[0].scanId, scans[3].scanId]);
  const [cancelled, repeated] = answer.conflicts;
  assert.deepEqual(codesOf(answer), ['not_approved', 'already_checked_in']);
  assert.deepEqual(
    [cancelled.guest.id, cancelled.status, cancelled.refundKrw],
    [leaver.id, 'refunded', 15000],
  );
  assert.deepEqual(
    [repeated.checkedInAt, repeated.checkedInBy.id],
    [now, colleague.id],
  );
  assert.deepEqual(
    await Promise.all([fine, leaver, twice, reached].map(checkedInAtOf)),
    [scans[0].scannedAt, null, now, now],
  );

  assert.deepEqual(await door.submit(scans), answer);
  assert.deepEqual(
    (await door.log()).filter(row => row.offline).map(row => row.result),
    ['already_checked_in', 'not_approved', 'admitted'],
  );
});

test('the window is judged by the scan time, to the second, until 24 hours after the end', async () => {
  const {event, guests, submit} = await openDoor(server, [{}, {}, {}]);
  const opensAt = hoursAfter(event.startsAt, -2);
  await server.setClock(hoursAfter(event.endsAt, 24));
  const answer = await submit([
    offlineScanOf(guests[0], hoursAfter(opensAt, -SECOND)),
    offlineScanOf(guests[0], opensAt),
    offlineScanOf(guests[1], event.endsAt),
    offlineScanOf(guests[2], hoursAfter(event.endsAt, SECOND)),
  ]);
  assert.deepEqual(codesOf(answer), ['too_early', 'event_ended']);
  await server.setClock(hoursAfter(event.endsAt, 24 + SECOND));
  assert.deepEqual(
    codesOf(await submit([offlineScanOf(guests[2], event.startsAt)])),
    ['too_late'],
  );
  assert.deepEqual(await Promise.all(guests.map(checkedInAtOf)), [
    opensAt,
    event.endsAt,
    null,
  ]);
});

test('a scan time in the future counts as now', async () => {
  const {
    event,
    guests: [guest],
    submit,
  } = await openDoor(server);
  const offline = offlineScanOf(guest, event.endsAt);
  await server.setClock(hoursAfter(event.startsAt, -3));
  assert.deepEqual(codesOf(await submit([offline])), ['too_early']);
  await server.setClock(event.startsAt);
  await submit([offline]);
  assert.equal(await checkedInAtOf(guest), event.startsAt);
});

test('the earlier of two scans wins, and sending it again does not reverse an undo', async () => {
  const {
    host,
    guests: [guest],
    submit,
  } = await openDoor(server);
  const now = await server.now();
  const [later, earlier] = [-0.1, -0.2].map(hours =>
    offlineScanOf(guest, hoursAfter(now, hours)),
  );
  const {conflicts} = await submit([later, earlier, earlier]);
  assert.deepEqual(
    conflicts.map(each => [each.scanId, each.checkedInAt]),
    [[later.scanId, earlier.scannedAt]],
  );
  await host.delete(`/checkins/${guest.ticket.id}`);
  assert.deepEqual(codesOf(await submit([earlier])), []);
  assert.equal(await checkedInAtOf(guest), null);
});

test("an offline scan of another business's guest changes and reveals nothing", async () => {
  const {
    guests: [guest],
  } = await openDoor(server);
  const {submit} = await openDoor(server, []);
  const offline = offlineScanOf(guest, await server.now());
  const {scanId, scannedAt} = offline;
  assert.deepEqual(await submit([offline]), {
    recorded: [],
    checkIns: [],
    conflicts: [{scanId, scannedAt, code: 'unknown_ticket'}],
  });
  assert.equal(await checkedInAtOf(guest), null);
});

test('a cancelled ticket stays on the list however many applications end after it', async () => {
  const {
    event,
    guests: [guest],
    list,
  } = await openDoor(server);
  await guest.post(`/applications/${guest.ticket.id}/cancel`);
  await server.setClock(hoursAfter(event.startsAt, -0.5));
  const looper = await server.guest();
  const {id} = await server.apply(looper, event);
  await looper.post(`/applications/${id}/cancel`);
  const columns = sql.raw(`event_id, user_id, status, end_reason, fee_krw,
    refund_rules, conditions, check_in_code, ended_at, created_at`);
  await sql`insert into applications (${columns})
    select ${columns} from applications, generate_series(1, 400)
    where id = ${id}`.execute(server.db);
  assert.deepEqual(
    (await list()).guests.map(row => row.applicationId),
    [guest.ticket.id],
  );
});

test('a guest refunded after coming in is counted the same at the door and at the desk', async () => {
  const {host, event, guests, scan, list} = await openDoor(server, [{}, {}], {
    feeKrw: 30000,
  });
  const {qr, payment} = guests[0].ticket;
  await scan({qr});
  await host.post(`/payments/${payment.id}/refund`, {amountKrw: 30000});
  const {counts} = await host.get(`/host/events/${event.id}`);
  assert.deepEqual((await list()).counts.all, {arrived: 1, expected: 2});
  assert.deepEqual([counts.checkedIn, counts.expected], [1, 2]);
  const sheet = await host.get(`/host/events/${event.id}/guests.csv`);
  assert.equal(sheet.match(/봄날/g).length, 2);
});

test('a conflict does not tell the door of a refund on a ticket that still stands', async () => {
  const {host, guests, scan, submit} = await openDoor(server, [{}], {
    feeKrw: 30000,
  });
  const {qr, payment} = guests[0].ticket;
  await host.post(`/payments/${payment.id}/refund`, {amountKrw: 5000});
  await scan({qr});
  const {conflicts} = await submit([
    offlineScanOf(guests[0], await server.now()),
  ]);
  assert.deepEqual(
    conflicts.map(({code, refundKrw}) => [code, refundKrw]),
    [['already_checked_in', undefined]],
  );
});

test('an undone scan clears its own check-in and no other, and stays undone', async () => {
  const door = await openDoor(server, [{}, {}, {}, {}]);
  const [landed, other, again, never] = door.guests;
  const now = await server.now();
  const scans = door.guests.map(guest => offlineScanOf(guest, now));
  await door.scan({qr: landed.ticket.qr, scanId: scans[0].scanId});
  await door.scan({qr: other.ticket.qr});
  await door.scan({qr: again.ticket.qr, scanId: scans[2].scanId});
  const batch = [
    offlineScanOf(again, hoursAfter(now, -0.1)),
    ...scans.map(scan => ({...scan, undoneAt: now})),
  ];
  const answer = await door.submit(batch);
  assert.deepEqual(codesOf(answer), []);
  assert.deepEqual(await door.submit(batch), answer);
  await door.submit([scans[3]]);
  assert.deepEqual(
    await Promise.all([landed, other, again, never].map(checkedInAtOf)),
    [null, now, hoursAfter(now, -0.1), null],
  );

  const late = hoursAfter(door.event.endsAt, SECOND);
  await server.setClock(late);
  assert.deepEqual(
    codesOf(await door.submit([{...batch[0], undoneAt: late}])),
    ['undo_too_late'],
  );
  assert.ok(await checkedInAtOf(again));
});

test('two scans of a ticket are one entry from one device, and a conflict from two', async () => {
  const {
    guests: [guest],
    scan,
    submit,
    log,
  } = await openDoor(server);
  const deviceId = randomUUID();
  const offline = offlineScanOf(guest, await server.now());
  await scan({qr: guest.ticket.qr, scanId: randomUUID(), deviceId});
  assert.deepEqual(codesOf(await submit([offline], deviceId)), []);
  assert.equal((await log()).length, 1);
  assert.deepEqual(codesOf(await submit([offline], randomUUID())), [
    'already_checked_in',
  ]);
});
