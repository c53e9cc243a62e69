import {DISTRICT_TABLE} from './districtTable.js';
import {REGION_IDS} from './fields.js';
import {foldText} from './text.js';

// The names to show, in Korean and English, then the longer ones that people also type.
const REGION_NAMES = {
  seoul: ['서울', 'Seoul', '서울시', '서울특별시'],
  busan: ['부산', 'Busan', '부산시', '부산광역시'],
  daegu: ['대구', 'Daegu', '대구시', '대구광역시'],
  incheon: ['인천', 'Incheon', '인천시', '인천광역시'],
  gwangju: ['광주', 'Gwangju', '광주시', '광주광역시'],
  daejeon: ['대전', 'Daejeon', '대전시', '대전광역시'],
  ulsan: ['울산', 'Ulsan', '울산시', '울산광역시'],
  sejong: ['세종', 'Sejong', '세종특별자치시'],
  gyeonggi: ['경기', 'Gyeonggi', '경기도', 'Gyeonggi-do'],
  gangwon: ['강원', 'Gangwon', '강원도', '강원특별자치도', 'Gangwon-do'],
  chungbuk: ['충북', 'Chungbuk', '충청북도', 'Chungcheongbuk-do'],
  chungnam: ['충남', 'Chungnam', '충청남도', 'Chungcheongnam-do'],
  jeonbuk: ['전북', 'Jeonbuk', '전라북도', '전북특별자치도', 'Jeollabuk-do'],
  jeonnam: ['전남', 'Jeonnam', '전라남도', 'Jeollanam-do'],
  gyeongbuk: ['경북', 'Gyeongbuk', '경상북도', 'Gyeongsangbuk-do'],
  gyeongnam: ['경남', 'Gyeongnam', '경상남도', 'Gyeongsangnam-do'],
  jeju: ['제주', 'Jeju', '제주도', '제주특별자치도', 'Jeju-do'],
};
const LATIN_SUFFIXES = {시: 'si', 군: 'gun', 구: 'gu'};

/** A name as it is compared. */
export const spelling = typed => foldText(typed).replace(/[ _-]/g, '');

function toDistrict(region, [ko, latin, lat, lng, ...otherNames]) {
  const suffixed = `${latin}-${LATIN_SUFFIXES[ko.at(-1)]}`;
  return {
    id: `${region}-${latin.toLowerCase()}`,
    region,
    ko,
    en: ko.endsWith('구') ? suffixed : latin,
    lat,
    lng,
    spellings: [ko, ko.slice(0, -1), latin, suffixed, ...otherNames].map(
      spelling,
    ),
  };
}

/** `{id, ko, en, districts}`, where a district is `{id, region, ko, en, lat, lng}`. */
export const REGIONS = REGION_IDS.map(id => ({
  id,
  ko: REGION_NAMES[id][0],
  en: REGION_NAMES[id][1],
  spellings: REGION_NAMES[id].map(spelling),
  districts: DISTRICT_TABLE[id].map(row => toDistrict(id, row)),
}));
export const DISTRICTS = REGIONS.flatMap(region => region.districts);

const lookUpIn = places => {
  const byId = new Map(places.map(place => [place.id, place]));
  return id => byId.get(id);
};
export const regionById = lookUpIn(REGIONS);
export const districtById = lookUpIn(DISTRICTS);

/** The region's district with this id or name (강남구, 강남, gangnam, Gangnam-gu), or null. */
export function findDistrict(region, idOrName) {
  const typed = spelling(idOrName);
  const isMeant = ({id, spellings}) =>
    id === idOrName || spellings.includes(typed);
  return regionById(region)?.districts.find(isMeant) ?? null;
}

function districtsByStart() {
  const byStart = new Map();
  for (const district of DISTRICTS) {
    const names = [
      ...district.spellings,
      ...regionById(district.region).spellings,
    ];
    const starts = names.flatMap(name =>
      [...name].map((_, at) => name.slice(0, at + 1)),
    );
    for (const start of new Set(starts)) {
      byStart.set(start, [...(byStart.get(start) ?? []), district]);
    }
  }
  return byStart;
}

let builtStarts;
/** The districts whose own name, or whose region's, starts with what was typed. */
export const districtsStartingWith = typed =>
  (builtStarts ??= districtsByStart()).get(spelling(typed)) ?? [];

export function regionsStartingWith(typed) {
  const start = spelling(typed);
  return REGIONS.filter(({spellings}) =>
    spellings.some(name => start !== '' && name.startsWith(start)),
  );
}
