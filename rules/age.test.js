import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {birthDateProblem, fullAge} from './age.js';
import {addDays, isInstant, koreaDay, koreaInstant, toMs} from './koreaTime.js';

const anyDay = fc
  .integer({min: 0, max: 30_000})
  .map(count => addDays('1940-01-01', count));

test('someone born on 29 February turns 19 on 1 March', () => {
  assert.equal(
    birthDateProblem('2008-02-29', koreaInstant('2027-02-28', '23:59')),
    'under_age',
  );
  assert.equal(
    birthDateProblem('2008-02-29', koreaInstant('2027-03-01')),
    null,
  );
});

test('age rises at midnight in Korea on the birthday, not a millisecond sooner', () => {
  fc.assert(
    fc.property(
      anyDay.filter(day => !day.endsWith('02-29')),
      fc.integer({min: 1, max: 90}),
      (born, years) => {
        const birthday = koreaInstant(
          Number(born.slice(0, 4)) + years + born.slice(4),
        );
        assert.equal(fullAge(born, birthday), years);
        assert.equal(fullAge(born, toMs(birthday) - 1), years - 1);
      },
    ),
    {seed: 19},
  );
});

test('a Korea day runs from 15:00 UTC to 15:00 UTC', () => {
  assert.equal(koreaDay('2027-03-05T14:59:59.999Z'), '2027-03-05');
  assert.equal(koreaDay('2027-03-05T15:00:00Z'), '2027-03-06');
});

test('an instant needs a real day, a real time and an offset', () => {
  assert.ok(isInstant('2027-03-05T19:30+09:00'));
  for (const text of [
    '2027-02-30T10:00:00Z',
    '2027-03-05T23:59:60Z',
    '2027-03-05T19:30:00',
    '0000-01-01T00:00:00Z',
  ]) {
    assert.equal(isInstant(text), false, text);
  }
});
