import i18n from '../../../locales';

const TONES = {
  pending_payment: 'neutral',
  pending_review: 'warning',
  approved: 'success',
  checked_in: 'success',
};

/** StatusPill's props: where an application stands, or why it ended. */
export function standingOf({status, endReason, checkedInAt}) {
  const name = endReason ?? (checkedInAt ? 'checked_in' : status);
  return {label: i18n.t(`host.standing.${name}`), tone: TONES[name]};
}
