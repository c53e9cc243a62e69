import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {after, test} from 'node:test';
import {hoursAfter} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {checkedInAtOf, colleagueOf, noteFor, openDoor} from './door.testkit.js';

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

test('each note is recorded at its own time or listed as a conflict, the same way every time', async () => {
  const door = await openDoor(server, [{}, {}, {}, {}], {
    feeKrw: 30000,
    refundRules: [{hoursBeforeStart: 0, percent: 50}],
  });
  const [fine, leaver, twice, reached] = door.guests;
  const now = await server.now();
  const notes = door.guests.map((guest, index) =>
    noteFor(guest, hoursAfter(now, -0.5 + index / 10)),
  );
  const colleague = await colleagueOf(server, door.host);
  await leaver.post(`/applications/${leaver.ticket.id}/cancel`);
  await door.scan({qr: twice.ticket.qr}, colleague);
  await door.scan({qr: reached.ticket.qr, scanId: notes[3].scanId});

  const answer = await door.submit(notes);
  assert.deepEqual(answer.recorded, [notes[0].scanId, notes[3].scanId]);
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
    [notes[0].scannedAt, null, now, now],
  );

  assert.deepEqual(await door.submit(notes), answer);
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
    noteFor(guests[0], hoursAfter(opensAt, -SECOND)),
    noteFor(guests[0], opensAt),
    noteFor(guests[1], event.endsAt),
    noteFor(guests[2], hoursAfter(event.endsAt, SECOND)),
  ]);
  assert.deepEqual(codesOf(answer), ['too_early', 'event_ended']);
  await server.setClock(hoursAfter(event.endsAt, 24 + SECOND));
  assert.deepEqual(
    codesOf(await submit([noteFor(guests[2], event.startsAt)])),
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
  const note = noteFor(guest, event.endsAt);
  await server.setClock(hoursAfter(event.startsAt, -3));
  assert.deepEqual(codesOf(await submit([note])), ['too_early']);
  await server.setClock(event.startsAt);
  await submit([note]);
  assert.equal(await checkedInAtOf(guest), event.startsAt);
});

test('the earlier of two notes wins, and sending it again does not reverse an undo', async () => {
  const {
    host,
    guests: [guest],
    submit,
  } = await openDoor(server);
  const now = await server.now();
  const [later, earlier] = [-0.1, -0.2].map(hours =>
    noteFor(guest, hoursAfter(now, hours)),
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

test("a note for another business's guest changes and reveals nothing", async () => {
  const {
    guests: [guest],
  } = await openDoor(server);
  const {submit} = await openDoor(server, []);
  const note = noteFor(guest, await server.now());
  const {scanId, scannedAt} = note;
  assert.deepEqual(await submit([note]), {
    recorded: [],
    conflicts: [{scanId, scannedAt, code: 'unknown_ticket'}],
  });
  assert.equal(await checkedInAtOf(guest), null);
});
