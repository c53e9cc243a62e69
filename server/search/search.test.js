import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {searchedTexts} from '../events/listings/listing.js';
import {startServer} from '../testkit/server.js';

const server = await startServer();
after(server.close);
const guest = await server.guest();
const host = await server.host({name: '윤슬클럽'});
const branch = await server.host({name: '한잔상회 홍대점'});

// 1 March 2027 is a Monday. No title names its own type, place or day.
const ROWS = {
  a: ['자리 한 칸', 'solo_bar', 'seoul-mapo', '서교동', 6],
  b: ['와인 파티', 'solo_party', 'seoul-mapo', '홍대입구', 2],
  c: ['8:8 티타임', 'rotation_date', 'seoul-gangnam', '역삼동', 7],
  d: ["Let's 보드게임", 'solo_party', 'seoul-seongdong', '성수동2가', 5],
  e: ['바비큐', 'guesthouse', 'jeju-jeju', '애월읍', 13],
  f: ['파티 말고 솔로 토크', 'solo_bar', 'seoul-jung', '을지로', 1],
  g: ['커피', 'rotation_date', 'gyeonggi-seongnam', '판교', 10],
  h: ['산책', 'rotation_date', 'seoul-songpa', '잠실', 10],
  i: ['요리', 'rotation_date', 'seoul-jungnang', '면목동', 10],
};
const events = {};
for (const [name, row] of Object.entries(ROWS)) {
  const [title, type, district, venueArea, day] = row;
  events[name] = await server.event(name === 'a' ? branch : host, {
    title,
    type,
    region: district.split('-')[0],
    district,
    venueArea,
    startsAt: new Date(Date.UTC(2027, 2, day, 10)).toISOString(),
    doorFeeKrw: name === 'e' ? 0 : 20000,
  });
}

const ask = (path, q) => guest.get(`${path}?${new URLSearchParams({q})}`);
const namesOf = ({items}) =>
  Object.keys(events)
    .filter(name => items.some(({id}) => id === events[name].id))
    .join('');

test('a search finds what it means, and its count agrees', async () => {
  for (const [names, searches] of [
    ['af', '혼술바|Solo drinking bar'],
    ['e', '게스트하우스|게하|무료|제주 다음주 토요일'],
    ['cghi', '로테이션 소개팅|로소|Rotation blind date'],
    ['bd', '솔파|Solo party'],
    ['bdf', '솔로 파티'],
    ['c', '강남역|강남소개팅|서울강남'],
    ['ab', '홍대입구역|홍대 근처|#홍대'],
    ['d', '성수역|let’s|금요일'],
    ['g', '판교역|경기 3/10'],
    ['h', '잠실동'],
    ['f', '을지로3가|오늘'],
    ['i', '면목역|면목4동 근처|중랑구 면목동'],
    ['b', '#와인파티|내일 홍대 솔파'],
    ['ac', '주말'],
    ['cd', '강남이나 성수|강남, 성수|강남이랑 성수'],
    ['bf', '오늘 내일|오늘~내일'],
    ['cghi', '수도권 소개팅'],
    ['e', '바베큐파티|#bbq'],
    ['', '홍대 게하|부산역|홍대 없는동네|부산 홍대|홍대 말고'],
  ]) {
    for (const q of searches.split('|')) {
      const page = await ask('/events', q);
      assert.deepEqual(
        [namesOf(page), page.searchedInstead],
        [names, undefined],
        q,
      );
      assert.equal((await ask('/events/counts', q)).total, names.length, q);
    }
  }
});

test('the wrong layout, initial consonants and a wider search are tried, and the answer says so', async () => {
  for (const [q, instead, names] of [
    ['rkdska', '강남', 'c'],
    ['Rkdska 근처', '강남 근처', 'c'],
    ['ㄱㄴ', '강남', 'c'],
    ['ㅎㄷ ㅎㅅㅂ', '홍대 혼술바', 'a'],
    ['ㅂㄷㄱㅇ', '보드게임', 'd'],
    ['강남ㅅㄱㅌ', '강남 소개팅', 'c'],
    ['ㄱㄴㅅㄱㅌ', '강남 소개팅', 'c'],
    ['석촌호수 근처 소개팅', '잠실 소개팅', 'h'],
    ['#잠실 #판교', '잠실, 판교', 'gh'],
    ['퇴근하고 갈 혼술바', '혼술바', 'af'],
    ['ㅓ더ㅕ', 'jeju', 'e'],
  ]) {
    const page = await ask('/events', q);
    assert.deepEqual([page.searchedInstead, namesOf(page)], [instead, names]);
  }
});

test("any pieces of an event's own words find it, whatever else they could mean", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(events)),
      fc.array(fc.tuple(fc.nat(3), fc.nat(), fc.nat(5)), {
        minLength: 1,
        maxLength: 2,
      }),
      async (name, cuts) => {
        const pieces = cuts.map(([field, from, length]) => {
          const text = searchedTexts(events[name])[field];
          return text.slice(from % text.length).slice(0, length + 1);
        });
        assert.ok(
          namesOf(await ask('/events', pieces.join(' '))).includes(name),
        );
      },
    ),
    {seed: 14, numRuns: 100},
  ));

test('suggestions have places, whole regions and businesses, with their counts', async () => {
  const suggested = async q =>
    (await ask('/search/suggestions', q)).items.map(
      ({kind, id, name = id, count}) => `${kind} ${name} ${count}`,
    );
  for (const q of ['홍대입구역 주말 솔파', 'ghdeo']) {
    assert.deepEqual(await suggested(q), [
      'place seoul-hongdae 2',
      'district seoul-mapo 2',
      'business 한잔상회 홍대점 1',
    ]);
  }
  assert.deepEqual((await suggested('서울')).slice(0, 2), [
    'region seoul 7',
    'district seoul-mapo 2',
  ]);
  assert.deepEqual(await suggested('윤슬'), ['business 윤슬클럽 8']);
  const week = await suggested('');
  assert.deepEqual([week[0], week.length], ['place seoul-hongdae 2', 4]);
});

test('places are found by any of their names, best first', async () => {
  const {items} = await ask('/places', '홍대입구역');
  assert.deepEqual(items[0], {
    id: 'seoul-hongdae',
    name: '홍대',
    nameEn: 'Hongdae',
    region: 'seoul',
    district: 'seoul-mapo',
    lat: 37.56,
    lng: 126.92,
  });
  for (const [q, name] of [
    ['aewol', '애월'],
    ['성수역', '성수'],
    ['협', '협재'],
    ['#서면 근처', '서면'],
    ['부산 송도', '송도해변'],
    ['없는동네', undefined],
  ]) {
    assert.equal((await ask('/places', q)).items[0]?.name, name, q);
  }
});

test('a start at 00:30 is found under its own day, and under the night before', async () => {
  const {id} = await server.event(host, {
    title: '마지막 잔',
    startsAt: '2027-03-06T00:30:00+09:00',
  });
  for (const [q, isFound] of Object.entries({
    토요일: true,
    '토요일 새벽': true,
    '금요일 밤': true,
    '3/5 심야': true,
    금요일: false,
    '토요일 밤': false,
  })) {
    const {items} = await ask('/events', q);
    assert.equal(
      items.some(item => item.id === id),
      isFound,
      q,
    );
  }
});
