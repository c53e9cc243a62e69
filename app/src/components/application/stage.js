// Where an application stands, in the words and the one main action that its guest sees.
import {cancelProblem, isActive} from '../../../../rules/application.js';
import {toMs} from '../../../../rules/koreaTime.js';
import {reviewDeadline, reviewProblem} from '../../../../rules/review.js';
import {doorWindow} from '../../../../rules/ticket.js';
import i18n from '../../locales';
import {go} from '../../navigation/go';
import {formatDayTime, formatWon} from '../../utils/format';

const TONES = {
  pending_payment: 'warning',
  checking: 'warning',
  pending_review: 'info',
  approved: 'success',
  checked_in: 'success',
  attended: 'success',
  refunding: 'warning',
};

export const isOver = ({event}, now) => now > toMs(event.endsAt);

export const isBeingChecked = ({payment}) => payment?.status === 'authorized';

export const canCancel = (application, now) =>
  !cancelProblem(application, application.event, now);

export const hasRefundOffer = (application, now) =>
  application.fullRefundOffered && canCancel(application, now);

const canReview = ({checkedInAt, event, reviewId}, now) =>
  !reviewProblem({checkedInAt, endsAt: event.endsAt, reviewed: reviewId}, now);

function stateOf(application, now) {
  const {status, refundOwedKrw, checkedInAt} = application;
  if (!isActive(application)) return refundOwedKrw > 0 ? 'refunding' : status;
  if (isBeingChecked(application)) return 'checking';
  if (isOver(application, now)) return checkedInAt ? 'attended' : 'missed';
  return checkedInAt ? 'checked_in' : status;
}

/** StatusPill's props. An active status reads as it does on the event's page. */
export function markOf(application, now) {
  const state = stateOf(application, now);
  return {
    label: i18n.t([`myEvents.state.${state}`, `event.mine.${state}.title`]),
    tone: TONES[state],
  };
}

/** What happens next, or why nothing will. */
export function outlookOf(application, now) {
  const {endReason, event, payDueAt, answerDueAt, feeKrw} = application;
  if (endReason) return i18n.t(`myEvents.ended.${endReason}`);
  const say = (key, when) =>
    i18n.t(`myEvents.next.${key}`, {when: when && formatDayTime(when)});
  const state = stateOf(application, now);
  if (state === 'pending_payment') return say(state, payDueAt);
  if (state === 'pending_review')
    return say(feeKrw > 0 ? 'paidAnswer' : 'freeAnswer', answerDueAt);
  if (state === 'approved') {
    const {opensAt} = doorWindow(event);
    return now < toMs(opensAt) ? say(state, opensAt) : say('doorOpen');
  }
  if (canReview(application, now))
    return say('review', reviewDeadline(event.endsAt));
  return say(application.reviewId ? 'reviewed' : state);
}

/** What has come back and what is on its way, or '' when nothing is. */
export function refundsOf({refundKrw, refundOwedKrw}) {
  return [
    ['refunded', refundKrw - refundOwedKrw],
    ['refundOwed', refundOwedKrw],
  ]
    .filter(([, amountKrw]) => amountKrw > 0)
    .map(([key, amountKrw]) =>
      i18n.t(`me.payments.${key}`, {amount: formatWon(amountKrw)}),
    )
    .join(' · ');
}

/** Button's props for the one thing to do next, or null. */
export function mainActionOf(application, now, online) {
  const action = (key, icon, screen) => ({
    title: i18n.t(`myEvents.actions.${key}`),
    icon,
    disabled: !online && screen !== 'Ticket',
    onPress: () => go(screen, {applicationId: application.id}),
  });
  if (canReview(application, now))
    return action('review', 'create-outline', 'WriteReview');
  switch (stateOf(application, now)) {
    case 'pending_payment':
      return action('pay', 'card-outline', 'Payment');
    case 'checking':
      return action('check', 'time-outline', 'Payment');
    case 'approved':
    case 'checked_in':
      return action('ticket', 'qr-code-outline', 'Ticket');
    default:
      return null;
  }
}
