import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {nicknameProblem} from './nickname.js';
import {textLength} from './text.js';
import {readDay, readTime, readWholeNumber, readWon} from './typed.js';

function assertReads(reader, expected, spellings) {
  for (const typed of spellings) {
    assert.equal(reader(typed), expected, typed);
  }
}

test('the usual spellings of a day give the same day', () => {
  assertReads(readDay, '1996-03-05', [
    '19960305',
    '1996.3.5',
    '1996-03-05',
    '1996년 3월 5일',
    ' 1996. 3. 5. ',
    '1996/03/05',
    '1996 3 5',
    '１９９６０３０５',
    '1996년3월5일생',
    '1996년 3월 5일'.normalize('NFD'),
  ]);
});

test('a day that does not exist or is ambiguous is not guessed', () => {
  assertReads(readDay, null, [
    '1996-02-30',
    '1997-02-29',
    '1996-13-01',
    '960305',
    '3/5/1996',
    '1996111',
    '',
  ]);
});

test('the usual spellings of a time give the same time', () => {
  assertReads(readTime, '19:30', [
    '19:30',
    '1930',
    '19.30',
    '19 30',
    '7:30 PM',
    '오후 7시 반',
    '19시 30분',
    '저녁 7:30',
    '１９：３０',
  ]);
  assertReads(readTime, '00:00', ['24:00', '0', '밤 12시', '12am']);
  assertReads(readTime, '02:00', ['2', '200', '새벽 2시', '밤 2시']);
  assertReads(readTime, '12:00', ['오후 12시', '12pm']);
  assertReads(readTime, null, ['25:00', '19:60', '19:3', 'soon', '']);
});

test('the usual spellings of an amount give the same won', () => {
  assertReads(readWon, 30000, [
    '30000',
    '30,000',
    '30000원',
    '₩30,000',
    '￦ 30,000',
    '30 000 KRW',
    '3만원',
    '３００００',
  ]);
  assertReads(readWon, 35000, ['3.5만', '3만 5천원', '3만5000']);
  assertReads(readWon, 0, ['0', '무료', 'Free']);
  assertReads(readWon, null, [
    '30.000',
    '3,00',
    '-5000',
    '1e3',
    '만',
    '천원',
    '만 5천',
    '20명',
    '',
  ]);
});

test('any amount reads back from its formatted form', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), won => {
      assert.equal(readWon(`₩${won.toLocaleString('en-US')}`), won);
      assert.equal(readWholeNumber(`${won}명`), won);
    }),
    {seed: 30},
  );
});

test('length counts code points of the trimmed, composed text', () => {
  assert.equal(textLength(` ${'봄날'.normalize('NFD')}🎉 `), 3);
});

test('names that pass for the operator or a deleted user are reserved', () => {
  assertReads(nicknameProblem, 'nickname_reserved', [
    'Deleted User',
    '탈퇴한 사용자',
    'ＡＤＭＩＮ',
    '운 영 자',
    'admin_1',
  ]);
  assertReads(nicknameProblem, 'nickname_invisible', [
    '\u3164\u3164',
    '봄\n날',
  ]);
  assertReads(nicknameProblem, null, ['badminton', '봄날의곰', '=1+1', '👩‍🚀👩‍🚀']);
});
