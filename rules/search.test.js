import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {distanceKm} from './distance.js';
import {REGION_IDS} from './fields.js';
import {placeNamedIn, PLACES} from './places.js';
import {districtById} from './regions.js';
import {meaningsOf, readSearch} from './search.js';
import {withoutSlips} from './searchSlips.js';

const MONDAY = '2027-03-01T12:00:00+09:00';

const understood = (typed, now = MONDAY) =>
  meaningsOf(typed, now)
    .map(({text, kind, preset, ...meaning}) =>
      kind === 'text' ? text : Object.values(meaning).join('~') || preset,
    )
    .join(' + ');

for (const [meaning, searches] of Object.entries({
  'seoul-hongdae':
    '홍대입구역|홍대 근처|#홍대|＃홍대|# 홍대|홍대쪽|서교동|홍익대학교|홍대입구역 9번출구|near Hongdae',
  'seoul-euljiro': '을지로3가|을지로 4가|을지로입구역|euljiro 3-ga',
  'seoul + seoul-gangnam': '서울강남|서울시 강남구|Seoul Gangnam-gu',
  'seoul + seoul-guro': '서울구로',
  'seoul-gangnam + rotation_date': '강남소개팅|강남에서 하는 로소|#강남#로소',
  'seoul-gangnam + 도곡동': '강남구 도곡동',
  'solo_bar + seoul-hongdae': '혼술바홍대|solo bar in hongdae',
  'jeju + guesthouse': '제주게하|제주도 게스트 하우스|Jeju guesthouse party',
  solo_party: '솔파|솔로 파티|솔로파티들|Solo Party',
  0: '무료|무료로|참가비 없는|free events',
  30000: '3만원 이하|30000원까지|30,000원 이하|under 30k',
  tonight: '오늘밤|오늘 밤|tonight',
  '2027-03-06~2027-03-07': '주말|이번 주말에|this weekend',
  '2027-05-10~2027-05-10':
    '5/10|0510|5월 10일|5.10|27.5.10|2027-05-10|May 10th',
  '2028-02-29~2028-02-29': '2/29',
  '5 + evening': '금요일 저녁|금욜저녁|friday evening',
  '5~2027-03-08~2027-03-14': '다음주 금요일|next friday',
  rotation_date:
    '소개팅 하고 싶어요|소개팅을 찾아줘|소개팅이 있나요?|로개팅 🍷',
  'seoul-gangnam-station': '2호선 강남역|강남역에서도',
  'sejong + sejong-naseong': '세종나성동',
  'gyeonggi-suwon': '팔달구',
  '2027-03-09~2027-03-10': '3/9~3/10|3월 9일부터 10일까지',
  '6 + evening': '토요일 오후 7시|토요일 19시',
  '강남, 성수 + rotation_date':
    '강남, 성수 소개팅|강남/성수 로소|강남 또는 성수 로소',
  'seoul-hongdae + seoul-mapo + seoul': 'Hongdae, Mapo-gu, Seoul',
  '2027-04-05~2027-04-11': '4월 둘째 주',
  고양이: '고양이',
  직장인: '직장인',
  2030: '2030',
})) {
  test(`${searches} is read as ${meaning}`, () => {
    for (const typed of searches.split('|')) {
      assert.equal(understood(typed), meaning, typed);
    }
  });
}

test('days are counted in Korea, and a Sunday is what is left of its weekend', () => {
  const sunday = '2027-03-06T15:30:00Z';
  assert.equal(understood('주말', sunday), '2027-03-07~2027-03-07');
  assert.equal(understood('내일', sunday), '2027-03-08~2027-03-08');
});

test('whatever is typed can be read and second-guessed', () => {
  const unit = fc.constantFrom(...'홍대역ㄱㄳㅗㅘ rRkhlOé#,/.-(03월😀\u0301');
  const catalogue = {countOf: () => 0, readTexts: () => []};
  fc.assert(
    fc.property(fc.string({unit}), typed => {
      assert.ok(readSearch(typed, MONDAY).every(term => term.text !== ''));
      assert.notEqual(withoutSlips(typed, MONDAY, catalogue), typed);
    }),
    {seed: 14, numRuns: 1500},
  );
});

test('every place has its own id, lies near its district, and answers to its names', () => {
  assert.equal(new Set(PLACES.map(({id}) => id)).size, PLACES.length);
  assert.deepEqual(
    new Set(PLACES.map(({region}) => region)),
    new Set(REGION_IDS),
  );
  for (const place of PLACES) {
    assert.ok(distanceKm(place, districtById(place.district)) < 45, place.ko);
    assert.equal(placeNamedIn(place.ko, place)?.id, place.id);
    for (const name of [place.ko, place.en, ...place.otherNames]) {
      const terms = readSearch(name, MONDAY);
      assert.ok(
        terms.every(({meanings}) => meanings.some(({id}) => id === place.id)),
        name,
      );
    }
  }
});
