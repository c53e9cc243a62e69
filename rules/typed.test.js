import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {nicknameProblem} from './nickname.js';
import {cleanText, foldText, lettersAndDigits, textLength} from './text.js';
import {
  readBirthYear,
  readDay,
  readHours,
  readPercent,
  readWholeNumber,
  readWon,
} from './typed.js';
import {readPoint} from './typedPoint.js';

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
    ...'960305|96.03.05|’96. 3. 5|96년 3월 5일|1996−03−05|1996.0305'.split('|'),
    ...'1996.03.05(화)|March 5th, 1996|05 Mar 1996'.split('|'),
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
    '961305',
    '03/05/96',
    '3/5/1996',
    '1996111',
    '',
  ]);
});

test('the usual spellings of an amount give the same won', () => {
  assertReads(readWon, 30000, [
    '30000',
    '30,000',
    '30000원',
    '₩30,000',
    '￦ 30,000',
    '30 000 KRW',
    '30,000.00원',
    ...'3만원|삼만원|금 삼만 원정|30k|30,000.-|1인 3만원|3만원/인|참가비 3만원'.split(
      '|',
    ),
    '３００００',
  ]);
  assertReads(readWon, 35000, ['3.5만', '3만 5천원', '3만5000']);
  assertReads(readWon, 29900, ['2만9천9백원', '이만구천구백', '2만 9,900원']);
  assertReads(readWon, 15000, ['만 5천', '만오천원', '15천원']);
  assertReads(readWon, 10000, ['만원', '만', '일만 원']);
  assertReads(readWon, 120000, ['십이만원', '12만']);
  assertReads(readWon, 0, ['0', '무료', 'Free']);
  assertReads(readWon, null, [
    '30.000',
    '3,00',
    '-5000',
    '1e3',
    ...'3만5|이삼만원|2~3만원|5천3만|3만만|원|constructor'.split('|'),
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

test('seats, years, spans and shares are read with their units', () => {
  for (const [reader, expected, spellings] of [
    [
      readWholeNumber,
      20,
      '20인|20석|20.0|20 자리|스무 명|이십명|최대 20명|정원 20명|20명 한정|20 seats',
    ],
    [readWholeNumber, null, '3일|10:10|20~30명|2.5|명|'],
    [readBirthYear, 1992, "1992|92|'92|’92년생|92년|1992년생부터|92~|~92"],
    [readBirthYear, 2000, '00|00년생'],
    [readBirthYear, null, '30세|20대|90년대|'],
    [readHours, 72, '72|72시간 전|3일|삼일|3일 전까지|사흘|D-3|3 days|72h'],
    [readHours, 72, '3일 이전|3일 이전까지|72시간 이전|행사 3일 전'],
    [readHours, 168, '일주일|1주|7일 전|1 week|일주일 이전'],
    [readHours, 0, '0|당일'],
    [readHours, 36, '1일 12시간|하루 열두 시간'],
    [readHours, null, '30분|3시|전|3일 50|'],
    [readPercent, 50, '50|50%|50프로|오십 퍼센트|50% 환불|절반'],
    [readPercent, 100, '전액 환불|백프로|Full refund'],
    [readPercent, 0, '환불 불가|0%|no refund'],
  ]) {
    assertReads(reader, expected, spellings.split('|'));
  }
});

test('a point is found in coordinates and in map links that hold one', () => {
  assertReads(
    typed => JSON.stringify(readPoint(typed)),
    '{"lat":37.56,"lng":126.92}',
    [
      '37.5563, 126.9236',
      '경도 126.9236 위도 37.5563',
      '37°33\'22.7"N 126°55\'25.0"E',
      '북위 37° 33′ 23″ 동경 126° 55′ 25″',
      'geo:37.5563,126.9236?z=17',
      'https://maps.example/place/%EB%8B%AC/@37.51,126.99,13z/data=!3d37.5563!4d126.9236',
      'https://maps.example/@37.5563,126.9236,3a,37.5y,130.2h,90t',
      'https://maps.example/?ll=37.5563%2C126.9236&q=100%',
      'https://maps.example/?c=15.00,0,0&lng=126.9236&lat=37.5563',
    ],
  );
  assertReads(readPoint, null, [
    'https://short.example/5abCdE',
    'https://maps.example/dir/37.55,126.92/35.15,129.05',
    '35.68, 139.76',
    '37.5563',
  ]);
});

const UNSEEN = [
  ...'\u200b\u200c\u202d\u2060\u2800\u3164\u00ad\ufeff\uffa0\u{e0020}',
  '\ufe0f',
];

test('unseen characters change nothing that is read, wherever they are pasted', () => {
  fc.assert(
    fc.property(fc.constantFrom(...UNSEEN), fc.nat(10), (mark, at) => {
      const marked = text => text.slice(0, at) + mark + text.slice(at);
      assert.equal(readDay(marked('1996.03.05')), '1996-03-05');
      assert.equal(readWon(marked('30,000원')), 30000);
      assert.equal(foldText(marked('홍대 Party')), '홍대 party');
      assert.equal(lettersAndDigits(marked('AB2C−9XYZ.')), 'ab2c9xyz');
    }),
    {seed: 12},
  );
});

test('text with nothing visible is empty, and emoji stay whole', () => {
  assertReads(cleanText, '', [...UNSEEN, UNSEEN.join(' \n')]);
  assertReads(cleanText, '봄날', ['\u202d봄날\u202c', '\u3164 봄날\u200b']);
  const scotland = '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';
  for (const text of ['❤️', '👩‍👩‍👧', '1️⃣', '🏃🏽‍♀️', scotland, '첫 줄\n\n끝 줄']) {
    assert.equal(cleanText(text), text);
  }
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
    ...[...'\u2800\u00ad\ufeff\u200b\u202e'].map(mark => `봄${mark}날`),
  ]);
  assertReads(nicknameProblem, null, ['badminton', '봄날의곰', '=1+1', '👩‍🚀👩‍🚀']);
});
