import assert from 'node:assert/strict';
import {test} from 'node:test';
import en from './en.js';
import {wordsIn} from './index.js';
import ko from './ko.js';

const at = (date, time) => `2027-01-${date}T${time}:00+09:00`;

test('both languages have every phrase', () => {
  assert.deepEqual(Object.keys(en), Object.keys(ko));
});

test('an event that ends on a later night shows its last day', () => {
  const {schedule, nightHours} = wordsIn('ko');
  for (const [startsAt, endsAt, expected] of [
    [at('08', '19:00'), at('08', '22:00'), '1월 8일 (금) 19:00–22:00'],
    [at('08', '22:00'), at('09', '06:00'), '1월 8일 (금) 22:00–06:00'],
    [
      at('09', '03:00'),
      at('09', '08:00'),
      '1월 9일 (토) 03:00–08:00 (금요일 밤)',
    ],
    [
      at('08', '19:00'),
      at('09', '11:00'),
      '1월 8일 (금) 19:00 – 1월 9일 (토) 11:00',
    ],
    [
      at('08', '19:00'),
      at('10', '02:00'),
      '1월 8일 (금) 19:00 – 1월 10일 (일) 02:00',
    ],
    [
      at('09', '00:30'),
      at('10', '11:00'),
      '1월 9일 (토) 00:30 (금요일 밤) – 1월 10일 (일) 11:00',
    ],
  ]) {
    assert.equal(schedule(startsAt, endsAt), expected);
  }
  assert.equal(
    nightHours(at('08', '19:00'), at('10', '11:00')),
    '19:00 – 1월 10일 (일) 11:00',
  );
  assert.equal(
    wordsIn('en').schedule(at('08', '19:00'), at('10', '11:00')),
    'Fri, Jan 8 19:00 – Sun, Jan 10 11:00',
  );
});

test('a price is free only when nothing is paid in the app or at the door', () => {
  const {price, priceSplit} = wordsIn('ko');
  for (const [feeKrw, doorFeeKrw, ...expected] of [
    [0, 0, '무료', null],
    [25_000, undefined, '25,000원', null],
    [0, 15_000, '현장 15,000원', null],
    [10_000, 15_000, '25,000원', '예약금 10,000원 + 현장 15,000원'],
  ]) {
    const fees = {feeKrw, doorFeeKrw};
    assert.deepEqual([price(fees), priceSplit(fees)], expected);
  }
});

test('an age band may be open at either end', () => {
  assert.deepEqual(
    [{bornFrom: 1992, bornTo: 2000}, {bornFrom: 1992}, {bornTo: 2000}, {}].map(
      wordsIn('ko').ageBand,
    ),
    ['92–00년생', '92년생부터', '00년생까지', '만 19세 이상'],
  );
});
