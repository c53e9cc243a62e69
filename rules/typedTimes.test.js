import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {DAY_MINUTES, clockText, readTime, readTimes} from './typedTimes.js';

test('the usual spellings of a time give the same time', () => {
  for (const [expected, spellings] of [
    ['19:30', '19:30|1930|19.30|19 30|7:30 PM|오후 7시 반|19시 30분|저녁 7:30'],
    ['19:30', '１９：３０|7:30 p.m.|PM 7:30|19h30|19;30|19:30:00|19:30부터'],
    [
      '19:30',
      '저녁 일곱 시 반|오후 일곱시 삼십분|\u202d19:30\u202c|오후 19시 반',
    ],
    ['00:00', '24:00|0|밤 12시|12am|자정|midnight|저녁 12시|밤 열두 시'],
    ['19:30', '7:30p|19:30 KST|저녁 7시 30분 시작'],
    ['00:00', '자정 12시|24시 종료'],
    ['02:00', '2|200|새벽 2시|밤 2시|26:00|익일 02:00|다음날 2시|02:00 (+1)'],
    ['12:00', '오후 12시|12pm|정오|낮 12시|noon|점심 12시'],
    ['14:00', '낮 2시|오후 두 시|2 p.m.|14시 정각'],
    ['09:00', '아침 9시|오전 9시경|9 a.m.'],
    [null, '31:00|25:70|19:60|19:3|soon|7-10|시|저녁|'],
  ]) {
    for (const typed of spellings.split('|')) {
      assert.equal(readTime(typed), expected, typed);
    }
  }
});

test('a start and an end are read together, as hours from the chosen day', () => {
  for (const [from, to, hours, nights] of [
    ['2400', '0300', [24, 27]],
    ['밤 12시', '새벽 3시', [24, 27]],
    ['자정', '3시', [24, 27]],
    ['밤 1시', '익일 04:00', [25, 28]],
    ['25:00', '27:00', [25, 27]],
    ['00:30', '03:00', [0.5, 3]],
    ['새벽 1시', '4시', [1, 4]],
    ['저녁 8시', '저녁 12시', [20, 24]],
    ['오후 8시', '오후 12시', [20, 24]],
    ['오전 10시', '오전 12시', [10, 12]],
    ['오후 7시', '10시', [19, 22]],
    ['7pm', '10:30', [19, 22.5]],
    ['19:00', '10시', [19, 22]],
    ['19시', '12시', [19, 24]],
    ['오후 9시', '2시', [21, 26]],
    ['오후 9시', '9시', [21, 33]],
    ['7', '10pm', [19, 22]],
    ['7시', '22시', [19, 22]],
    ['11시', '새벽 2시', [23, 26]],
    ['12시', '새벽 3시', [24, 27]],
    ['정오', '3시', [12, 15]],
    ['22:00', '02:00', [22, 26]],
    ['19:00', '10:00', [19, 34]],
    ['오후 7시', '익일 10시', [19, 34]],
    ['오후 7시', '오전 10시', [19, 34]],
    ['19:00', '19:00', [19, 19]],
    ['오후 3시', '11시', [15, 59], 2],
    ['19:00', '익일 02:00', [19, 26], 1],
  ]) {
    const {start, end, isStartUnsure} = readTimes(from, to, nights);
    assert.deepEqual(
      [start / 60, end / 60, isStartUnsure],
      [...hours, false],
      `${from}–${to}`,
    );
  }
  assert.equal(readTimes('7시', '10시').isStartUnsure, true);
});

test('times on the 24-hour clock are never reinterpreted', () => {
  const minutes = fc.nat(DAY_MINUTES - 1);
  fc.assert(
    fc.property(minutes, minutes, (start, length) => {
      const end = start + length;
      assert.deepEqual(readTimes(clockText(start), clockText(end)), {
        start,
        end,
        isStartUnsure: false,
      });
    }),
    {seed: 24, numRuns: 1000},
  );
});
