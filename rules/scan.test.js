import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {HOUR_MS} from './koreaTime.js';
import {decideScan, readGuestNumber, readProof, todaysEvent} from './scan.js';

const SEEDED = {seed: 5, numRuns: 500};
const START_MS = Date.parse('2027-03-05T10:30:00Z');
const eventAt = (id, hours) => ({
  id,
  startsAt: START_MS + hours * HOUR_MS,
  endsAt: START_MS + (hours + 3) * HOUR_MS,
});

test('a scan is refused for its first fault: event, status, use, then window', () => {
  const scans = fc.record({
    eventId: fc.constantFrom('here', 'elsewhere'),
    status: fc.constantFrom('approved', 'pending_review', 'refunded'),
    checkedInAt: fc.constantFrom(null, START_MS),
    offsetMs: fc.oneof(
      fc.integer({min: -4 * HOUR_MS, max: 5 * HOUR_MS}),
      fc.constantFrom(
        -2 * HOUR_MS - 1,
        -2 * HOUR_MS,
        3 * HOUR_MS,
        3 * HOUR_MS + 1,
      ),
    ),
  });
  fc.assert(
    fc.property(scans, ({offsetMs, ...ticket}) => {
      const faults = [
        ticket.eventId !== 'here' && 'wrong_event',
        ticket.status !== 'approved' && 'not_approved',
        ticket.checkedInAt && 'already_checked_in',
        offsetMs < -2 * HOUR_MS && 'too_early',
        offsetMs > 3 * HOUR_MS && 'event_ended',
      ];
      const {code} = decideScan({
        event: eventAt('here', 0),
        ticket,
        at: START_MS + offsetMs,
      });
      assert.equal(code, faults.find(Boolean) ?? 'admitted');
    }),
    SEEDED,
  );
});

test('a typed code is read in any case, width and spacing', () => {
  const gap = fc.constantFrom('', ' ', '-', ' – ', '\u3000');
  const wide = text => String.fromCharCode(text.charCodeAt(0) + 0xfee0);
  const style = fc.constantFrom(
    text => text,
    text => text.toUpperCase(),
    wide,
  );
  fc.assert(
    fc.property(
      fc.stringMatching(/^[0-9a-f]{8}$|^[0-9a-f]{32}$/),
      gap,
      style,
      (code, between, restyle) => {
        const typed = [...code].map(letter => restyle(letter)).join(between);
        assert.equal(readProof({code: typed}).code, code);
      },
    ),
    SEEDED,
  );
  assert.equal(readProof({code: 'OI3A-9C2l'}).code, '013a9c21');
});

test('text of any other length or alphabet names no ticket', () => {
  for (const code of ['', '7f3a9c2', '7f3a9c21a', '7f3a9c2g', '%%%%%%%%']) {
    assert.equal(readProof({code}).code, undefined);
  }
});

test("today's event is the open door nearest its start, else the next within a day", () => {
  const events = [
    eventAt('past', -4),
    eventAt('running', -2.5),
    eventAt('next', 2.1),
    eventAt('far', 30),
  ];
  const at = hours => todaysEvent(events, START_MS + hours * HOUR_MS)?.id;
  assert.deepEqual([0, 0.2, 5.5, 6, 34].map(at), [
    'running',
    'next',
    undefined,
    'far',
    undefined,
  ]);
});

test('a guest number is read as people write it, and a code is never one', () => {
  for (const typed of ['17', ' 17번 ', '#17', 'No. 17', '０１７', '\u200b17']) {
    assert.equal(readGuestNumber(typed), 17, typed);
  }
  for (const typed of ['', '0', '1234-5678', '17A', '봄날17']) {
    assert.equal(readGuestNumber(typed), undefined, typed);
  }
});
