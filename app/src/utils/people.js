import i18n from '../locales';

/** A deleted account has no nickname. */
export const shownName = nickname => nickname ?? i18n.t('common.deletedUser');

export const nameOf = person => shownName(person.nickname);

/** 17번. Empty for someone who has no guest number yet. */
export const numberOf = ({guestNumber}) =>
  guestNumber ? i18n.t('ticket.number', {guestNumber}) : '';

/** 17번 봄날, since nicknames repeat. */
export const numberedName = guest =>
  `${numberOf(guest)} ${nameOf(guest)}`.trim();

/** 여성 · 1996년생: all that a host learns of a guest besides the nickname. */
export const describeGuest = ({gender, birthYear}) =>
  gender
    ? i18n.t('common.profile', {
        gender: i18n.t(`common.person.${gender}`),
        birthYear,
      })
    : '';
