import i18n from '../../locales';
import {go} from '../../navigation/go';
import store from '../../store';
import {markNotificationsRead} from '../../store/notificationsApi';
import {formatDayTime, formatWon} from '../../utils/format';

const application = {screen: 'Application', param: 'applicationId'};
const event = {screen: 'Event', param: 'eventId'};

/** How each kind looks and where it leads, for the inbox and the tray alike. */
const KINDS = {
  approved: {icon: 'checkmark-circle', tone: 'success', ...application},
  rejected: {icon: 'close-circle', tone: 'neutral', ...application},
  refund: {icon: 'card', tone: 'info', ...application},
  reminder: {icon: 'alarm', tone: 'warning', ...application},
  event_cancelled: {icon: 'alert-circle', tone: 'danger', ...application},
  event_changed: {icon: 'calendar', tone: 'warning', ...event},
  seat_open: {icon: 'ticket', tone: 'success', ...event},
  message: {icon: 'chatbubble', tone: 'info', screen: 'Room', param: 'roomId'},
  new_application: {
    icon: 'person-add',
    tone: 'info',
    screen: 'Applicants',
    param: 'eventId',
  },
  report_resolved: {icon: 'shield-checkmark', tone: 'info', screen: 'Reports'},
};

/** A newer server may send kinds that this version cannot word. */
export const isKnownKind = ({kind}) => kind in KINDS;

export function describeNotification({kind, data}) {
  const {eventTitle, startsAt, amountKrw, reason} = data;
  const lines = [
    eventTitle,
    startsAt && formatDayTime(startsAt),
    amountKrw && i18n.t('notifications.amount', {amount: formatWon(amountKrw)}),
    kind === 'event_cancelled' &&
      reason &&
      i18n.t('notifications.reason', {reason}),
  ];
  return {
    ...KINDS[kind],
    title: i18n.t(`notifications.kinds.${kind}`),
    body: lines.filter(Boolean).join('\n'),
  };
}

/** The tray keeps one note for each kind and target. */
export function trayNote(notification) {
  const {id, kind, targetId} = notification;
  const {title, body} = describeNotification(notification);
  return {
    id: `${kind}:${targetId}`,
    title,
    body,
    data: {kind, targetId, ...(id && {id})},
  };
}

export function openNotification({id, kind, targetId, read}) {
  const {screen, param} = KINDS[kind];
  if (id && !read) store.dispatch(markNotificationsRead([id]));
  go(screen, param && {[param]: targetId});
}
