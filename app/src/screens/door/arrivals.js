import {GENDERS} from '../../../../rules/fields.js';
import i18n from '../../locales';

/** 여성 6/8 · 남성 7/10 */
export const describeByGender = counts =>
  GENDERS.map(gender => {
    const {arrived, expected} = counts[gender];
    return `${i18n.t(`common.gender.${gender}`)} ${arrived}/${expected}`;
  }).join(' · ');
