import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {eventProblems, withDeadlines} from './event.js';
import {followingDeadlines, rewordsVenue} from './eventEdits.js';
import {HOUR_MS, toMs} from './koreaTime.js';

const hours = (min, max) => fc.integer({min, max}).map(n => n * HOUR_MS);
const times = fc
  .tuple(hours(1000, 2000), hours(1, 30))
  .map(([startsAt, lengthMs]) => ({startsAt, endsAt: startsAt + lengthMs}));
const events = fc
  .tuple(times, hours(-30, 72), fc.oneof(fc.constant(0), hours(1, 72)))
  .map(([{startsAt, endsAt}, applyLeadMs, answerLeadMs]) =>
    withDeadlines({
      startsAt,
      endsAt,
      applyUntil: Math.min(startsAt - applyLeadMs, endsAt),
      answerBy: startsAt - answerLeadMs,
      genders: {},
      refundRules: [],
    }),
  );

const move = (event, to) =>
  withDeadlines({...event, ...to, ...followingDeadlines(event, to)});
const check = (...args) => fc.assert(fc.property(...args), {seed: 4});

test('deadlines that follow a move are always valid, and the answer keeps its lead', () =>
  check(events, times, (event, to) => {
    const moved = move(event, to);
    assert.deepEqual(eventProblems(moved), []);
    assert.equal(
      to.startsAt - toMs(moved.answerBy),
      event.startsAt - event.answerBy,
    );
  }));

test('an edit that moves nothing leaves the deadlines alone', () =>
  check(events, event => {
    const {applyUntil, answerBy} = move(event, event);
    assert.deepEqual([applyUntil, answerBy].map(toMs), [
      event.applyUntil,
      event.answerBy,
    ]);
  }));

test('spacing, case and punctuation do not reword a venue, but its numbers do', () => {
  const rewords = (before, after) =>
    rewordsVenue({address: before}, {address: after});
  assert.equal(rewords('예시로 12, B1', '예시로１２ (b1)'), false);
  assert.equal(rewords(null, '예시로 12'), false);
  assert.equal(rewords('예시로 12-3', '예시로 123'), true);
  assert.equal(rewords('예시로 12', null), true);
});
