import {NOTIFICATION_KINDS} from '../../../../rules/notificationKinds.js';
import {readValue, updateValue} from '../storage/userStore';
import PushService from './PushService';
import {isKnownKind, trayNote} from './wording';

const TOLD = 'toldNotifications';
const MOST_REMEMBERED = 100;

// A chat's live notice has no id.
const keyOf = ({id, kind, targetId, createdAt}) =>
  kind === 'message' ? `${targetId}:${createdAt}` : id;

/** Keeps a notification that the person has seen in the app out of the tray. */
export const markTold = notification =>
  updateValue(TOLD, (keys = []) =>
    [...keys, keyOf(notification)].slice(-MOST_REMEMBERED),
  ).catch(() => {});

/** Puts a notification in the tray, whether the socket or a catch-up brings it first. */
export async function showOnce(notification) {
  const isNews =
    isKnownKind(notification) &&
    // The device has scheduled its own reminders.
    !NOTIFICATION_KINDS[notification.kind].deviceSlots &&
    !readValue(TOLD)?.includes(keyOf(notification));
  if (isNews)
    await Promise.all([
      markTold(notification),
      PushService.show(trayNote(notification)),
    ]);
}
