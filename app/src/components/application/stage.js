// Where an application stands, in the words and the one main action that its guest sees.
import {
  APPROVED,
  cancelProblem,
  holdsSeat,
  IN_REVIEW,
  isActive,
  isOnWaitingList,
  UNPAID,
} from '../../../../rules/application.js';
import {hasEnded} from '../../../../rules/event.js';
import {toMs} from '../../../../rules/koreaTime.js';
import {reviewDeadline, reviewProblem} from '../../../../rules/review.js';
import {doorWindow} from '../../../../rules/ticket.js';
import i18n from '../../locales';
import {go} from '../../navigation/go';
import {formatDayTime, formatWon} from '../../utils/format';

const TONES = {
  [UNPAID]: 'warning',
  holding: 'warning',
  checking: 'warning',
  [IN_REVIEW]: 'info',
  waiting: 'info',
  [APPROVED]: 'success',
  checked_in: 'success',
  attended: 'success',
  refunding: 'warning',
};

export const isOver = ({event}, now) => hasEnded(event, now);

export const isBeingChecked = ({payment}) => payment?.status === 'authorized';

export const canCancel = (application, now) =>
  !cancelProblem(application, application.event, now);

export const hasRefundOffer = (application, now) =>
  application.fullRefundOffered && canCancel(application, now);

const canReview = ({checkedInAt, event, reviewId}, now) =>
  !reviewProblem({checkedInAt, endsAt: event.endsAt, reviewed: reviewId}, now);

/** An active application's status, or a finer word where the status would mislead. */
export function stageOf(application) {
  if (isBeingChecked(application)) return 'checking';
  if (holdsSeat(application)) return 'holding';
  return isOnWaitingList(application) ? 'waiting' : application.status;
}

/** Why an application ended, as a key of `myEvents.ended`. */
export const endingOf = ({endReason, waitUntil}) =>
  endReason === 'unanswered' && waitUntil ? 'no_seat' : endReason;

function stateOf(application, now) {
  const {status, refundOwedKrw, checkedInAt} = application;
  if (!isActive(application)) return refundOwedKrw > 0 ? 'refunding' : status;
  if (isBeingChecked(application)) return 'checking';
  if (isOver(application, now)) return checkedInAt ? 'attended' : 'missed';
  return checkedInAt ? 'checked_in' : stageOf(application);
}

function mark(application, state) {
  const {waitingPlace: place, endReason, refundOwedKrw} = application;
  const keys = [
    place && 'myEvents.state.place',
    endReason && !refundOwedKrw && `myEvents.endMark.${endingOf(application)}`,
    `myEvents.state.${state}`,
    `event.mine.${state}.title`,
  ];
  return {label: i18n.t(keys.filter(Boolean), {place}), tone: TONES[state]};
}

/** StatusPill's props. An active status reads as it does on the event's page. */
export const markOf = (application, now) =>
  mark(application, stateOf(application, now));

/** The same for an event's active `myApplication`. */
export const activeMarkOf = application =>
  mark(application, stageOf(application));

/** What happens next, or why nothing will. */
export function outlookOf(application, now) {
  const {endReason, event, payDueAt, answerDueAt, feeKrw} = application;
  if (endReason) return i18n.t(`myEvents.ended.${endingOf(application)}`);
  const say = (key, when) =>
    i18n.t(`myEvents.next.${key}`, {when: when && formatDayTime(when)});
  const state = stateOf(application, now);
  switch (state) {
    case UNPAID:
      return say(application.waitUntil ? 'payToWait' : 'pay', payDueAt);
    case 'holding':
      return say(state, payDueAt);
    case IN_REVIEW:
      return say(feeKrw > 0 ? 'paidAnswer' : 'freeAnswer', answerDueAt);
    case 'waiting':
      return [say(`wait.${event.approval}`, answerDueAt)]
        .concat(feeKrw > 0 ? say('wait.paid') : [])
        .join(' ');
    case APPROVED: {
      const {opensAt} = doorWindow(event);
      return now < toMs(opensAt) ? say(state, opensAt) : say('doorOpen');
    }
    default:
      return canReview(application, now)
        ? say('review', reviewDeadline(event.endsAt))
        : say(application.reviewId ? 'reviewed' : state);
  }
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
    case UNPAID:
    case 'holding':
      return action('pay', 'card-outline', 'Payment');
    case 'checking':
      return action('check', 'time-outline', 'Payment');
    case APPROVED:
    case 'checked_in':
      return action('ticket', 'qr-code-outline', 'Ticket');
    default:
      return null;
  }
}
