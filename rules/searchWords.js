// What the words of a search mean. Texts are in search form: lower case, no spaces.
import {romanize} from 'es-hangul';
import {timeOfHour} from './finding.js';
import {PLACES, withoutEndings} from './places.js';
import {DISTRICTS, REGIONS, spelling} from './regions.js';
import {DAY_PATTERNS} from './searchDays.js';
import {readWon} from './typed.js';

const TYPE_NAMES = {
  solo_party:
    '솔로파티 쏠로파티 솔파 쏠파 솔로 쏠로 싱글 싱글파티 싱글즈파티 소셜파티 소셜링 soloparty soloparties singleparty singlesparty singlesparties singles solo',
  rotation_date:
    '로테이션소개팅 로테이션 로소 로테 로테소 로테팅 로개팅 회전소개팅 1:1 1대1 일대일 로테이션팅 로테이션미팅 로테이션데이트 소개팅 소개팅파티 로테이션파티 단체소개팅 미팅 단체미팅 스피드데이트 스피드데이팅 ' +
    'rotation rotationdate rotationdates rotationdating rotationblinddate rotationblinddates blinddate blinddates speeddate speeddates speeddating dating',
  solo_bar:
    '혼술바 혼술빠 혼술 혼자술 혼술파티 혼술집 혼바 솔로바 술집 solobar solobars solodrinking solodrinkingbar solodrinkingbars honsul bar bars',
  guesthouse:
    '게스트하우스 게하 겟하 게스트하우스파티 게하파티 게파 호스텔 guesthouse guesthouses guesthouseparty guesthouseparties hostel',
};
const TIME_NAMES = {
  day: '낮 점심 오전 오후 daytime afternoon',
  evening: '저녁 퇴근후 evening',
  late: '심야 새벽 늦은밤 latenight',
};
const FREE =
  '무료 공짜 꽁짜 무료입장 참가비무료 참가비없는 참가비없음 참가비없이 입장료무료 입장료없는 입장료없음 입장무료 0원 free nofee freeentry freeadmission';
const FILLER =
  '근처 근방 근교 주변 인근 부근 일대 지역 동네 시내 전체 전국 역 카페거리 먹자골목 로데오 바닷가 놀거리 맛집 핫플 매주 가까운 가까이 ' +
  '내주변 내근처 터미널 정문 후문 캠퍼스 번화가 지하철 신분당선 한옥거리 밤바다 남부 북부 여행 혼자 혼자서 마시기 후기 스타그램 ' +
  '유원지 노가리골목 혼행 사람들 분위기 ' +
  '추천 찾기 찾아요 검색 있는 하는 하기 가는 가기 열리는 좋은 괜찮은 유명한 인기 핫한 재밌는 요즘 장소 ' +
  '갈만한 가볼만한 할만한 놀만한 갈수있는 할수있는 가능한 참가가능 관련 이벤트 행사 일정 예약 신청 참가 참여 ' +
  '또는 혹은 아니면 or and near nearby nearme around close to in at on for of the a an best any find showme event events area station';
// The ways in which a request ends: 하고 싶어요, 추천해 주세요, 어디 없나요.
const REQUEST =
  '(?:하|가|해보|가보|놀|마시|만나)고싶(?:어요?|다|은데요?|습니다|음)' +
  '|(?:(?:추천|검색)좀?해?|알려|찾아|보여)(?:줘요?|주세요|줄래요?|부탁(?:해요?|드려요|드립니다)?)' +
  '|[이가뭐]?(?:있|없)(?:나요?|을까요?|어요?|니|는지)|[할갈](?:까요?|래요?|곳|데|사람)' +
  '|[이가]있는|어디(?:야|서|가|에)?|어때요?|뭐하지|찾습니다|찾는중';
const EMOJI = '[\\u2600-\\u27bf]|[\\ud83c-\\ud83e][\\udc00-\\udfff]';
const TAILS = '에 에서 의 쪽 앞 옆 날 곳 좀 쯤 모임';
// Many words end as these do (직장인), so they count only after a known one.
const PARTICLE =
  /(?:으?로|[인들은는을를만엔권와과요]|에서?[는도만]|동안|이?[랑나]|하고)$/;
// Names that cover other places too.
const WIDE_NAMES = {
  분당: ['판교', '정자동', '야탑'],
  한림: ['협재'],
  조천: ['함덕'],
  구좌: ['김녕', '월정리', '종달리'],
  수도권: ['서울', '경기', '인천'],
  '충청 충청도': ['충북', '충남', '대전', '세종'],
  '전라 전라도 호남': ['전북', '전남', '광주광역시'],
  '경상 경상도 영남': ['경북', '경남', '부산', '대구', '울산'],
  부울경: ['부산', '울산', '경남'],
};
// A large city's wards are not districts of ours, so each stands for its city.
const STANDS_FOR = {
  '장안구 권선구 팔달구': ['수원'],
  '수정구 중원구': ['성남시'],
  '만안구 동안구': ['안양'],
  '원미구 소사구 오정구': ['부천'],
  '상록구 단원구': ['안산'],
  '덕양구 일산동구 일산서구': ['고양'],
  처인구: ['용인'],
  '상당구 서원구 흥덕구 청원구': ['청주'],
  '동남구 서북구': ['천안'],
  '완산구 덕진구': ['전주'],
  '포항남구 포항북구 포항시남구 포항시북구': ['포항'],
  '의창구 성산구 마산합포구 마산회원구': ['창원'],
  pusan: ['부산'],
  cheju: ['제주도'],
};
// What hosts and guests spell in several ways.
const SPELT_ALIKE = [
  '바비큐 바베큐 bbq barbecue',
  '루프탑 루프톱 rooftop',
  '포틀럭 포트럭 potluck',
  '핼러윈 할로윈 halloween',
].map(names => names.split(' '));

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
  for (const [name, covered] of Object.entries({
    ...WIDE_NAMES,
    ...STANDS_FOR,
  })) {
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

// An hour stands for its time of day, and is after noon unless it says otherwise.
function aroundHour({part = '', hour}) {
  const isEarly = /새벽|오전/.test(part) || (part === '밤' && hour === '12');
  const clock = (hour % 12) + (isEarly ? 0 : 12);
  return hour < 24 && [time(timeOfHour(clock))];
}

function dayRange({first, last}, now) {
  const [from, to] = [first, last].map(
    text => matchPattern(text, now)?.meanings[0] ?? {},
  );
  return (
    from.dateFrom <= to.dateTo &&
    !from.weekdays &&
    !to.weekdays && [{kind: 'day', dateFrom: from.dateFrom, dateTo: to.dateTo}]
  );
}

const PATTERNS = [
  ...DAY_PATTERNS.map(([pattern, read]) => [
    pattern,
    (groups, now) => {
      const days = read(groups, now);
      return days && [{kind: 'day', ...days}];
    },
  ]),
  ['(?<first>[^~부]+)(?:~|부터)(?<last>[^~부]+?)(?:까지)?', dayRange],
  [
    '(?<part>새벽|오전|오후|낮|저녁|밤)?(?<hour>\\d\\d?)시(?:반|30분)?',
    aroundHour,
  ],
  ['(?<amount>.+)(?<bound>이하|이내|까지|아래|미만)', priceLimit],
  ['under(?<amount>.+)', priceLimit],
  ['\\d\\d?번(?:출구|가)|\\d호선|exit\\d\\d?', () => []],
  [`(?:[!?.~·/+&|@#^()[\\]-]|${EMOJI})+`, () => []],
  [REQUEST, () => []],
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

function otherSpellings(text) {
  if (/[가-힣]\d*[역동구시읍]$/.test(text)) {
    return withoutEndings(text).slice(1);
  }
  if (/^\d+[대:]\d+$/.test(text)) {
    return [text.replace('대', ':'), text.replace(':', '대')];
  }
  return SPELT_ALIKE.find(names => names.includes(text)) ?? [];
}

/** Any other word, which only its letters can match. */
export const unknownWord = text => ({
  meanings: [],
  spellings: otherSpellings(text).filter(other => other !== text),
});
