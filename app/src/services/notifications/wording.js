// How a notification reads, in the inbox and the tray alike.
import {NOTIFICATION_KINDS} from '../../../../rules/notificationKinds.js';
import i18n from '../../locales';
import {formatDayTime, formatWon} from '../../utils/format';

const word = (key, values) => i18n.t(`notifications.${key}`, values);

const CHANGED_VALUES = {
  startsAt: formatDayTime,
  endsAt: formatDayTime,
  type: type => i18n.t(`common.eventType.${type}`),
  venue: String,
  address: address => address || word('none'),
};

function changeLine({field, was, now}) {
  const values = {
    field: word(`changed.${field}`),
    was: CHANGED_VALUES[field](was),
    now: CHANGED_VALUES[field](now),
  };
  if (!was) return word('change.added', values);
  // A venue can move and keep its name.
  return word(was === now ? 'change.elsewhere' : 'change.replaced', values);
}

function detailLines(kind, data) {
  const {eventTitle, startsAt, changes = [], text, hostReason, reason} = data;
  return [
    data.businessName,
    eventTitle,
    startsAt && formatDayTime(startsAt),
    ...changes.filter(({field}) => field in CHANGED_VALUES).map(changeLine),
    text,
    hostReason && word('hostReason', {hostReason}),
    kind === 'event_cancelled' && reason && word('cancelReason', {reason}),
    data.amountKrw && word('amount', {amount: formatWon(data.amountKrw)}),
  ];
}

/** A newer server may send kinds that this version cannot word. */
export const isKnownKind = ({kind}) => kind in NOTIFICATION_KINDS;

export function describeNotification({kind, data, actorNickname}) {
  const {icon, tone, wording} = NOTIFICATION_KINDS[kind];
  const name = wording?.(data) || kind;
  const {count = 1} = data;
  const title = actorNickname
    ? word(`${count > 1 ? 'bySeveral' : 'byOne'}.${name}`, {
        nickname: actorNickname,
        count: count - 1,
      })
    : word(`kinds.${name}`, {count});
  const hint =
    i18n.exists(`notifications.hints.${name}`) && word(`hints.${name}`);
  const body = [...detailLines(kind, data), hint].filter(Boolean).join('\n');
  return {icon, tone, title, body};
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
