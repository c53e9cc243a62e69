import i18n from '../../../locales';

const TONES = {
  pending_payment: 'neutral',
  pending_review: 'warning',
  approved: 'success',
  checked_in: 'success',
};

export const nameOf = ({guest}) =>
  guest.nickname ?? i18n.t('common.deletedUser');

/** 여성 · 1996년생 */
export const profileOf = ({guest: {gender, birthYear}}) =>
  gender && i18n.t(`host.applicants.profile.${gender}`, {birthYear});

/** StatusPill's props: where an application stands, or why it ended. */
export function standingOf({status, endReason, checkedInAt}) {
  const name = endReason ?? (checkedInAt ? 'checked_in' : status);
  return {label: i18n.t(`host.standing.${name}`), tone: TONES[name]};
}
