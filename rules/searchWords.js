// What the words of a search mean. Texts are in search form: lower case, no spaces.
import {romanize} from 'es-hangul';
import {PLACES, withoutEndings} from './places.js';
import {DISTRICTS, REGIONS, spelling} from './regions.js';
import {DAY_PATTERNS} from './searchDays.js';
import {readWon} from './typed.js';

const TYPE_NAMES = {
  solo_party:
    '솔로파티 솔파 솔로 싱글파티 싱글즈파티 소셜파티 소셜링 soloparty soloparties singleparty singlesparty singles solo',
  rotation_date:
    '로테이션소개팅 로테이션 로소 로테 로테소 로테팅 로테이션미팅 로테이션데이트 소개팅 단체소개팅 미팅 단체미팅 스피드데이트 스피드데이팅 ' +
    'rotation rotationdate rotationdates rotationdating rotationblinddate rotationblinddates blinddate blinddates speeddate speeddating dating',
  solo_bar:
    '혼술바 혼술 혼술집 혼바 솔로바 술집 solobar solobars solodrinking solodrinkingbar solodrinkingbars honsul bar bars',
  guesthouse:
    '게스트하우스 게하 게스트하우스파티 게하파티 게파 호스텔 guesthouse guesthouses guesthouseparty guesthouseparties hostel',
};
const TIME_NAMES = {
  day: '낮 점심 오전 오후 daytime afternoon',
  evening: '저녁 퇴근후 evening',
  late: '심야 새벽 늦은밤 latenight',
};
const FILLER =
  '근처 근방 주변 인근 부근 일대 지역 전체 역 가까운 추천 추천해줘 찾기 찾아줘 알려줘 어디 있나요 있는 하는 열리는 ' +
  '갈만한 가볼만한 이벤트 행사 일정 예약 신청 near nearby around in at on for the event events area';
const PARTICLES = '에 에서 의 쪽 앞 날 곳 모임';

const type = id => ({kind: 'type', id});
const time = id => ({kind: 'time', id});
const upTo = maxPriceKrw => ({kind: 'price', maxPriceKrw});

function addPlace(add, place) {
  const meaning = [{kind: 'place', id: place.id}];
  const [ko, en] = [place.ko, place.en].map(spelling);
  const isOwn = stem => place.spellings.includes(stem);
  for (const name of place.spellings) {
    const korean = en.startsWith(name) ? ko : name;
    const more = {spellings: [ko, withoutEndings(korean).findLast(isOwn)]};
    add(name, meaning, more);
    if (/^[가-힣]+$/.test(name)) {
      add(romanize(name), meaning, more);
    }
  }
}

function buildVocabulary() {
  const words = new Map();
  function add(names, meanings, {spellings = [], isTail} = {}) {
    for (const name of names.split(' ')) {
      const known = words.get(name) ?? {meanings: [], spellings: []};
      words.set(name, {
        meanings: [...new Set([...known.meanings, ...meanings])],
        spellings: [...new Set([...known.spellings, ...spellings])],
        isTail,
      });
    }
  }
  Object.entries(TYPE_NAMES).forEach(([id, names]) => add(names, [type(id)]));
  Object.entries(TIME_NAMES).forEach(([id, names]) => add(names, [time(id)]));
  add('무료 공짜 무료입장 참가비무료 0원 free', [upTo(0)]);
  add(FILLER, []);
  const tail = {isTail: true};
  add(PARTICLES, [], tail);
  add('파티 party parties', ['solo_party', 'guesthouse'].map(type), tail);
  add('바', [type('solo_bar')], tail);
  add('밤 night', ['evening', 'late'].map(time), tail);
  for (const {id, spellings} of REGIONS) {
    add(spellings.join(' '), [{kind: 'region', id}]);
  }
  for (const name of new Set(DISTRICTS.flatMap(each => each.spellings))) {
    const meant = DISTRICTS.filter(each => each.spellings.includes(name));
    if (name.length > 1) {
      add(name, [{kind: 'district', ids: meant.map(({id}) => id)}]);
    }
  }
  PLACES.forEach(place => addPlace(add, place));
  return words;
}

let built;
/** By spelling. It is built at first use, which spares the app's launch. */
export const vocabulary = () => (built ??= buildVocabulary());

function priceLimit({amount, bound}) {
  const krw = readWon(amount);
  return krw && [upTo(bound === '미만' ? krw - 1 : krw)];
}

const PATTERNS = [
  ...DAY_PATTERNS.map(([pattern, read]) => [
    pattern,
    (groups, now) => {
      const days = read(groups, now);
      return days && [{kind: 'day', ...days}];
    },
  ]),
  ['(?<amount>.+)(?<bound>이하|이내|까지|아래|미만)', priceLimit],
  ['under(?<amount>.+)', priceLimit],
  ['\\d\\d?번출구|[!?.~·/+&|()[\\]-]+', () => []],
].map(([pattern, read]) => [new RegExp(`^(?:${pattern})$`), read]);

export const isSomewhere = meaning =>
  ['region', 'district', 'place'].includes(meaning?.kind);

// One ending besides 역, or 부산 동구 would be read as 부산.
const placeWithEnding = name =>
  withoutEndings(name)
    .slice(1, name.endsWith('역') ? 3 : 2)
    .map(stem => vocabulary().get(stem))
    .find(word => isSomewhere(word?.meanings[0]));

function matchPattern(text, now) {
  for (const [pattern, read] of PATTERNS) {
    const match = pattern.exec(text);
    const meanings = match && read(match.groups, now);
    if (meanings) {
      return {meanings, spellings: []};
    }
  }
}

/**
 * A known word as `{meanings, spellings, isTail}`, or undefined. Any one of its meanings
 * will do, and filler has none. A tail, such as 파티, can end a longer word but not start one.
 */
export function lookUp(text, now) {
  const name = text.replace(/[_-]/g, '');
  return (
    vocabulary().get(name) ?? matchPattern(text, now) ?? placeWithEnding(name)
  );
}
