// How each verdict looks, feels and reads. Green admits, amber admits with no signal, red refuses.
import i18n from '../../locales';
import {colors} from '../../theme';
import {errorText} from '../../utils/errors';
import {formatMoment, formatWon} from '../../utils/format';
import {nameOf} from '../../utils/people';

const KINDS = {
  success: {fill: colors.success, ink: colors.white, haptic: 'success'},
  warning: {fill: colors.amber, ink: colors.black, haptic: 'warning'},
  danger: {fill: colors.danger, ink: colors.white, haptic: 'error'},
  info: {fill: colors.brand, ink: colors.white, haptic: 'tap'},
};

const LOOKS = {
  admitted: ['success', 'checkmark-circle'],
  admitted_offline: ['warning', 'cloud-offline'],
  checking: ['info', 'ellipsis-horizontal-circle'],
  slow: ['info', 'hourglass'],
  no_reply: ['info', 'cellular'],
  undone: ['info', 'arrow-undo-circle'],
  already_checked_in: ['danger', 'repeat'],
  already_scanned: ['danger', 'repeat'],
  too_early: ['danger', 'time'],
  event_ended: ['danger', 'moon'],
  too_late: ['danger', 'moon'],
  undo_too_late: ['danger', 'moon'],
  former_business: ['danger', 'ban'],
  not_approved: ['danger', 'ban'],
  wrong_event: ['danger', 'swap-horizontal'],
  unknown_ticket: ['danger', 'close-circle'],
  ambiguous_code: ['danger', 'people'],
  not_on_list: ['danger', 'help-circle'],
  code_needs_signal: ['danger', 'keypad'],
  no_saved_list: ['danger', 'cloud-offline'],
};

export function lookOf({code}) {
  const [tone, icon] = LOOKS[code] ?? ['danger', 'alert-circle'];
  return {tone, icon, ...KINDS[tone]};
}

export const isVerdict = ({code}) => code in LOOKS;

/** What staff collect from a guest whom this verdict lets in, or '' if nothing. */
export const feeToCollect = ({code, guest}) =>
  ['admitted', 'admitted_offline'].includes(code) && guest.doorFeeKrw > 0
    ? formatWon(guest.doorFeeKrw)
    : '';

export const titleOf = verdict =>
  i18n.t(`door.verdicts.${isVerdict(verdict) ? verdict.code : 'failed'}`);

export const whyNoTicket = ({endReason, status}) =>
  i18n.t([`door.whyNot.${endReason}`, `door.whyNot.${status}`]);

export function detailOf(verdict) {
  const {code, checkedInAt, checkedInBy, opensAt, endsAt, event} = verdict;
  if (!isVerdict(verdict)) return errorText(verdict);
  if (code === 'not_approved') return whyNoTicket(verdict);
  const when = checkedInAt ?? opensAt ?? endsAt ?? event?.startsAt;
  const variant = (checkedInBy && '_by') || (event && '_named') || '';
  return i18n.t(`door.details.${code}${variant}`, {
    time: when && formatMoment(when),
    staff: checkedInBy && nameOf(checkedInBy),
    title: event?.title,
  });
}
