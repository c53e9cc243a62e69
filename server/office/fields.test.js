import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  hasRightCheckDigit,
  readPhone,
  readRegistrationNumber,
} from '../../rules/business.js';
import en from './words/en.js';
import ko from './words/ko.js';

test('phone numbers are read in their ordinary spellings', () => {
  for (const [clean, ...spellings] of [
    [
      '02-123-4567',
      '021234567',
      '(02) 123 4567',
      '02)123-4567',
      '+82 2 123 4567',
    ],
    [
      '010-1234-5678',
      '010.1234.5678',
      '０１０－１２３４－５６７８',
      '+82 (0)10 1234 5678',
    ],
    ['031-123-4567', '031 123–4567'],
    ['0507-1234-5678', '050712345678'],
    ['1588-0000', '15880000', '+82 1588 0000'],
    [null, '123-4567', '010-12', '+1 212 555 0100', '전화 주세요'],
  ]) {
    for (const typed of spellings) {
      assert.equal(readPhone(typed), clean, typed);
    }
  }
});

test('a registration number is read with any separators, and one wrong last digit is caught', () => {
  assert.ok(
    hasRightCheckDigit(readRegistrationNumber('１２３ ４５ ６７８９１')),
  );
  assert.equal(readRegistrationNumber('123-45-6789'), null);
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{9}$/),
      fc.constantFrom('', ' ', '.', ' – '),
      (digits, gap) => {
        const numbers = [...'0123456789'].map(last =>
          readRegistrationNumber(
            [
              digits.slice(0, 3),
              digits.slice(3, 5),
              digits.slice(5) + last,
            ].join(gap),
          ),
        );
        assert.equal(numbers.filter(hasRightCheckDigit).length, 1);
      },
    ),
    {seed: 1},
  );
});

test('Korean and English have the same words', () => {
  const outline = words =>
    typeof words === 'object'
      ? Object.entries(words).map(([key, value]) => [key, outline(value)])
      : typeof words;
  assert.deepEqual(outline(ko), outline(en));
});
