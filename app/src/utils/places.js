import {districtById, regionById} from '../../../rules/regions.js';
import i18n from '../locales';

export const regionName = id => regionById(id)?.[i18n.language];
export const districtName = id => districtById(id)?.[i18n.language];

/** 서울 강남구 · Gangnam-gu, Seoul */
export function placeName({region, district}) {
  const names = [regionName(region), districtName(district)].filter(Boolean);
  return i18n.language === 'ko' ? names.join(' ') : names.reverse().join(', ');
}
