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
    '로테이션소개팅 로테이션 로소 로테 로테소 로테팅 로테이션팅 로테이션미팅 로테이션데이트 소개팅 단체소개팅 미팅 단체미팅 스피드데이트 스피드데이팅 ' +
    'rotation rotationdate rotationdates rotationdating rotationblinddate rotationblinddates blinddate blinddates speeddate speeddating dating',
  solo_bar:
    '혼술바 혼술빠 혼술 혼술집 혼바 솔로바 술집 solobar solobars solodrinking solodrinkingbar solodrinkingbars honsul bar bars',
  guesthouse:
    '게스트하우스 게하 겟하 게스트하우스파티 게하파티 게파 호스텔 guesthouse guesthouses guesthouseparty guesthouseparties hostel',
};
const TIME_NAMES = {
  day: '낮 점심 오전 오후 daytime afternoon',
  evening: '저녁 퇴근후 evening',
  late: '심야 새벽 늦은밤 latenight',
};
const FREE =
  '무료 공짜 무료입장 참가비무료 참가비없는 참가비없음 입장료없는 0원 free nofee';
const FILLER =
  '근처 근방 근교 주변 인근 부근 일대 지역 동네 시내 전체 전국 역 카페거리 먹자골목 로데오 바닷가 놀거리 맛집 핫플 매주 가까운 가까이 ' +
  '추천 추천해줘 추천해주세요 찾기 찾아줘 찾아요 알려줘 보여줘 검색 어디 있나요 있어요 있어 있는 하는 하기 열리는 좋은 괜찮은 ' +
  '갈만한 가볼만한 할만한 갈수있는 가능한 참가가능 관련 이벤트 행사 일정 예약 신청 참가 참여 ' +
  'near nearby nearme around close to in at on for the an event events area station';
const TAILS = '에 에서 의 쪽 앞 옆 날 곳 좀 모임';
// Many words end as these do (직장인), so they count only after a known one.
const PARTICLE = /(?:으?로|인|들|은|는|엔|에는|권|동안|이?랑)$/;
// Names that cover other places too.
const WIDE_NAMES = {
  분당: ['판교', '정자동', '야탑'],
  한림: ['협재'],
  조천: ['함덕'],
  구좌: ['김녕', '월정리', '종달리'],
};

const type = id => ({kind: 'type', id});
const time = id => ({kind: 'time', id});
const upTo = maxPriceKrw => ({kind: 'price', maxPriceKrw});

// 부산역 is not found by the letters of 부산, which would be anywhere in the city.
const stemOf = name =>
  withoutEndings(name)
    .filter(stem => !REGIONS.some(region => region.ko === stem))
    .pop();

function addPlace(add, place) {
  const meaning = [{kind: 'place', id: place.id}];
  const [ko, en] = [place.ko, place.en].map(spelling);
  for (const name of place.spellings) {
    const korean = en.startsWith(name) ? ko : name;
    const more = {spellings: [ko, stemOf(korean)]};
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
  add(FREE, [upTo(0)]);
  add(FILLER, []);
  const tail = {isTail: true};
  add(TAILS, [], tail);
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
  for (const [name, covered] of Object.entries(WIDE_NAMES)) {
    add(
      name,
      covered.flatMap(each => words.get(each).meanings),
    );
  }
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
  ['\\d\\d?번(?:출구|가)|exit\\d\\d?|[!?.~·/+&|()[\\]-]+', () => []],
].map(([pattern, read]) => [new RegExp(`^(?:${pattern})$`), read]);

export const isSomewhere = meaning =>
  ['region', 'district', 'place'].includes(meaning?.kind);

// A region's endings are among its names, or 서울구로 would be read as 서울.
function takesEndings(name) {
  const meaning = vocabulary().get(name)?.meanings[0];
  return (
    isSomewhere(meaning) && (meaning.kind !== 'region' || /[a-z]/.test(name))
  );
}

// One ending besides 역.
function placeWithEnding(name) {
  const stem = withoutEndings(name)
    .slice(1, name.endsWith('역') ? 3 : 2)
    .find(takesEndings);
  if (stem) {
    const {meanings, spellings} = vocabulary().get(stem);
    return {meanings, spellings: [...spellings, stem], hasEnding: true};
  }
}

function matchPattern(text, now) {
  for (const [pattern, read] of PATTERNS) {
    const match = pattern.exec(text);
    const meanings = match && read(match.groups, now);
    if (meanings) {
      return {meanings, spellings: []};
    }
  }
}

function lookUpWhole(text, now) {
  const name = text.replace(/[_-]/g, '');
  return (
    vocabulary().get(name) ?? matchPattern(text, now) ?? placeWithEnding(name)
  );
}

function withParticle(text, now) {
  const word =
    PARTICLE.test(text) && lookUpWhole(text.replace(PARTICLE, ''), now);
  return word && text.length > 2 && {...word, isTail: true, hasEnding: true};
}

/**
 * A known word as `{meanings, spellings, isTail, hasEnding}`, or nothing. Any one of its meanings
 * will do, and filler has none. A tail, such as 파티, can end a longer word but not start one.
 */
export const lookUp = (text, now) =>
  lookUpWhole(text, now) ?? withParticle(text, now);
