// What an edit means for the people who have applied. Events here are whole, before and after.
import {feeFor} from './eligibility.js';
import {GENDERS} from './fields.js';
import {HOUR_MS, toMs} from './koreaTime.js';
import {foldText} from './text.js';

const LEAST_NOTICE_MS = 24 * HOUR_MS;

export const changesTime = (before, after, field) =>
  toMs(before[field]) !== toMs(after[field]);

/** The deadlines that `after` has if the host names none: they keep their place in the schedule. */
export function followingDeadlines(before, {startsAt, endsAt}) {
  const shiftMs = toMs(startsAt) - toMs(before.startsAt);
  const shifted = field =>
    new Date(Math.min(toMs(before[field]) + shiftMs, toMs(endsAt)));
  const closesAt = field => toMs(before.applyUntil) === toMs(before[field]);
  const applyUntil = closesAt('endsAt') ? endsAt : shifted('applyUntil');
  return {
    answerBy: shifted('answerBy'),
    applyUntil: closesAt('answerBy') ? null : applyUntil,
  };
}

// A dash between digits stays, because 12-3 and 123 are different addresses.
const lettersOf = words =>
  foldText(words ?? '').replace(/[^\p{L}\p{N}-]|-(?!\d)/gu, '');

/**
 * Whether the start or the place has moved, and whether the venue is described in new
 * words, which only the host can tell from a move. Adding a missing address is neither.
 */
export function movesOf(before, after) {
  const differs = field => before[field] !== after[field];
  const reads = field =>
    lettersOf(before[field]) !== '' &&
    lettersOf(before[field]) !== lettersOf(after[field]);
  return {
    start: changesTime(before, after, 'startsAt'),
    place: ['district', 'approxLat', 'approxLng'].some(differs),
    venueWords: ['venueName', 'venueArea', 'address'].some(reads),
  };
}

export const givesTooLittleNotice = (before, after, now) =>
  toMs(after.startsAt) < toMs(before.startsAt) &&
  toMs(after.startsAt) < toMs(now) + LEAST_NOTICE_MS;

const termsOf = event =>
  JSON.stringify([
    toMs(event.endsAt),
    event.conditions,
    event.refundRules.map(rule => [rule.hoursBeforeStart, rule.percent]),
    GENDERS.map(gender => feeFor(event, gender)),
  ]);

/** Whether something that a guest agrees to by applying has changed, moves aside. */
export const changesTerms = (before, after) =>
  termsOf(before) !== termsOf(after);
