import {
  awaitsAnswer,
  hasTicket,
  holdsSeat,
  isActive,
} from '../../../../../rules/application.js';
import {koreaDay} from '../../../../../rules/koreaTime.js';
import i18n from '../../../locales';
import {serverNow} from '../../../services/connection/serverClock';
import {formatDayTime, formatTime, formatWon} from '../../../utils/format';

export const dueText = when =>
  koreaDay(when) === koreaDay(serverNow())
    ? i18n.t('host.queue.todayAt', {time: formatTime(when)})
    : formatDayTime(when);

function stageText(applicant) {
  const {status, endReason, checkedInAt, waitingPlace, heldUntil} = applicant;
  if (waitingPlace) return i18n.t('host.stage.waitlisted', {waitingPlace});
  if (holdsSeat(applicant))
    return i18n.t('host.stage.held', {time: formatTime(heldUntil)});
  return i18n.t(
    `host.stage.${endReason ?? (checkedInAt ? 'checked_in' : status)}`,
  );
}

function stageTone(applicant) {
  if (hasTicket(applicant)) return 'success';
  return awaitsAnswer(applicant) ? 'warning' : 'neutral';
}

/** Pills for where an application stands, or why it ended, and for its money. */
export function applicationFacts(applicant) {
  const {payment, doorFeeKrw, checkedInAt} = applicant;
  const money = (name, amountKrw, tone) =>
    amountKrw > 0 && {
      tone,
      label: i18n.t(`host.applicants.${name}`, {amount: formatWon(amountKrw)}),
    };
  return [
    {tone: stageTone(applicant), label: stageText(applicant)},
    money('paid', payment?.amountKrw),
    money('refunded', payment?.refundedKrw, 'info'),
    money('refunding', payment?.refundOwedKrw, 'warning'),
    (isActive(applicant) || checkedInAt) && money('atDoor', doorFeeKrw),
  ].filter(Boolean);
}

/** Pills for what a host should know of the person before deciding. */
export function cautions({noShowCount, blockedByGuest, banned}) {
  const pill = (name, tone, icon) => ({
    tone,
    icon,
    label: i18n.t(`host.record.${name}`, {count: noShowCount}),
  });
  return [
    blockedByGuest && pill('blocked', 'danger', 'alert-circle'),
    banned && pill('banned', 'danger', 'ban'),
    noShowCount > 0 && pill('noShows', 'warning'),
  ].filter(Boolean);
}

export const visitsText = ({visitCount}) =>
  i18n.t(`host.record.${visitCount ? 'visits' : 'firstVisit'}`, {
    count: visitCount,
  });
