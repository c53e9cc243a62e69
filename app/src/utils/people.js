import i18n from '../locales';

/** A deleted account has no nickname. */
export const shownName = nickname => nickname ?? i18n.t('common.deletedUser');

export const nameOf = person => shownName(person.nickname);

/** 여성 · 1996년생: all that a host learns of a guest besides the nickname. */
export const describeGuest = ({gender, birthYear}) =>
  gender
    ? i18n.t('common.profile', {
        gender: i18n.t(`common.person.${gender}`),
        birthYear,
      })
    : '';
