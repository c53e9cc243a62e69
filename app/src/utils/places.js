import {words} from './format';

export const regionName = region => words().place({region});
export const districtName = district => words().place({district});

/** 서울 강남구 · Gangnam-gu, Seoul */
export const placeName = where => words().place(where);
