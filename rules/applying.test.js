import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {answerDueAt} from './application.js';
import {eligibility, feeFor} from './eligibility.js';
import {HOUR_MS, MINUTE_MS} from './koreaTime.js';
import {refundByRules, refundOnCancel, refundSteps} from './refund.js';
import {doorWindow, readTicketQr, shortCode, ticketQr} from './ticket.js';

const SEEDED = {seed: 4, numRuns: 300};
const START_MS = Date.parse('2027-03-06T10:00:00Z');
const startsAt = new Date(START_MS).toISOString();
const rule = (hoursBeforeStart, percent) => ({hoursBeforeStart, percent});
const refundAt = (msLeft, feeKrw, ...refundRules) =>
  refundByRules({feeKrw, refundRules, startsAt}, START_MS - msLeft);

test('refunds are rounded down, without floating-point loss', () => {
  assert.equal(refundAt(HOUR_MS, 10000, rule(0, 57)), 5700);
  assert.equal(refundAt(HOUR_MS, 33333, rule(0, 50)), 16666);
});

test('exactly 72 hours earns the 72-hour rule, and a millisecond less does not', () => {
  const left = [72 * HOUR_MS, 72 * HOUR_MS - 1, 24 * HOUR_MS, 24 * HOUR_MS - 1];
  assert.deepEqual(
    left.map(ms => refundAt(ms, 30000, rule(24, 50), rule(72, 100))),
    [30000, 15000, 15000, 0],
  );
});

test('any rules, in any order, refund by the largest one that the hours left reach', () => {
  const rules = fc.uniqueArray(
    fc.record({hoursBeforeStart: fc.nat(100), percent: fc.nat(100)}),
    {selector: r => r.hoursBeforeStart, maxLength: 6},
  );
  fc.assert(
    fc.property(
      rules,
      fc.nat(10_000_000),
      fc.integer({min: -4, max: 220}),
      (given, feeKrw, halfHours) => {
        const reached = given.filter(r => r.hoursBeforeStart * 2 <= halfHours);
        const largest = Math.max(...reached.map(r => r.hoursBeforeStart));
        const percent = reached.find(
          r => r.hoursBeforeStart === largest,
        )?.percent;
        assert.equal(
          refundAt(halfHours * 30 * MINUTE_MS, feeKrw, ...given),
          Number((BigInt(feeKrw) * BigInt(percent ?? 0)) / 100n),
        );
      },
    ),
    SEEDED,
  );
});

test('the steps read as dates and amounts, earliest first', () => {
  const steps = refundSteps({
    feeKrw: 30000,
    refundRules: [rule(24, 50), rule(72, 100)],
    startsAt,
  });
  assert.deepEqual(
    steps.map(({until, amountKrw}) => [until, amountKrw]),
    [
      ['2027-03-03T10:00:00.000Z', 30000],
      ['2027-03-05T10:00:00.000Z', 15000],
    ],
  );
});

test('a cancellation never returns more than remains of the payment', () => {
  const refund = (payment, fullRefundOffered) =>
    refundOnCancel(
      {
        application: {
          feeKrw: 30000,
          refundRules: [rule(0, 50)],
          fullRefundOffered,
        },
        event: {startsAt},
        payment: {
          status: 'captured',
          amountKrw: 30000,
          refundedKrw: 0,
          refundOwedKrw: 0,
          ...payment,
        },
      },
      START_MS - 1,
    );
  assert.equal(refund({}), 15000);
  assert.equal(refund({refundedKrw: 12000, refundOwedKrw: 8000}), 10000);
  assert.equal(refund({refundedKrw: 1000}, true), 29000);
  assert.equal(refund({status: 'authorized'}, true), 0);
});

test('a late applicant gets 30 minutes for an answer, but not beyond the end', () => {
  const event = {answerBy: START_MS, endsAt: START_MS + 180 * MINUTE_MS};
  assert.deepEqual(
    [-31, -30, -10, 60, 170].map(
      minutes =>
        (answerDueAt(event, START_MS + minutes * MINUTE_MS) - START_MS) /
        MINUTE_MS,
    ),
    [0, 0, 20, 90, 180],
  );
});

test('eligibility names the reason', () => {
  const open = {
    businessId: 'salon',
    status: 'open',
    startsAt,
    answerBy: startsAt,
    applyUntil: startsAt,
    endsAt: START_MS + HOUR_MS,
    seatsLeft: 1,
    genders: {},
  };
  const viewer = {gender: 'male', birthYear: 1996, businessId: null};
  const male = terms => ({genders: {male: {approvedCount: 0, ...terms}}});
  for (const [expected, changes] of [
    [null, {}],
    [null, male({bornFrom: 1996, bornTo: 1996})],
    [null, {genders: {female: {capacity: 1, approvedCount: 1, bornTo: 1980}}}],
    [null, {myApplication: {status: 'rejected', endReason: 'unanswered'}}],
    ['birth_year_out_of_range', male({bornFrom: 1997})],
    ['birth_year_out_of_range', male({bornTo: 1995})],
    ['gender_not_admitted', male({capacity: 0})],
    ['event_full', male({capacity: 2, approvedCount: 2})],
    ['event_full', {seatsLeft: 0}],
    ['already_applied', {seatsLeft: 0, myApplication: {status: 'approved'}}],
    [
      'declined_before',
      {myApplication: {status: 'refunded', endReason: 'declined'}},
    ],
    ['applications_closed', {status: 'closed'}],
    ['applications_closed', {hidden: true}],
    ['applications_closed', {applyUntil: START_MS - 1}],
    ['event_cancelled', {status: 'cancelled'}],
    ['event_ended', {endsAt: START_MS - 1}],
  ]) {
    assert.equal(
      eligibility({...open, ...changes}, viewer, START_MS - 1),
      expected,
      JSON.stringify(changes),
    );
  }
  assert.equal(
    eligibility(open, {...viewer, businessId: 'salon'}, 0),
    'own_event',
  );
});

test("a gender's fee of 0 is free, not a missing fee", () => {
  const event = {feeKrw: 30000, genders: {female: {feeKrw: 0}, male: {}}};
  assert.deepEqual(
    [feeFor(event, 'female'), feeFor(event, 'male')],
    [0, 30000],
  );
});

test("a ticket's QR reads back, and nothing else reads as a ticket", () => {
  fc.assert(
    fc.property(
      fc.uuid(),
      fc.stringMatching(/^[0-9a-f]{32}$/),
      fc.string({size: 'large'}),
      (applicationId, checkInCode, noise) => {
        const qr = ticketQr(applicationId, checkInCode);
        assert.deepEqual(readTicketQr(qr), {applicationId, checkInCode});
        assert.equal(readTicketQr(noise), null);
        assert.equal(readTicketQr(`${qr}0`), null);
      },
    ),
    SEEDED,
  );
  assert.equal(shortCode('1a2b3c4d'.repeat(4)), '1A2B-3C4D');
});

test('the door opens two hours before the start and closes at the end', () => {
  assert.deepEqual(doorWindow({startsAt, endsAt: '2027-03-06T13:00:00Z'}), {
    opensAt: new Date('2027-03-06T08:00:00Z'),
    closesAt: new Date('2027-03-06T13:00:00Z'),
  });
});
