// The phone's notification tray. A note is {id, title, body, data}, and one with the same id
// replaces it.
import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import i18n from '../../locales';
import {colors} from '../../theme';
import {createObservable} from '../../utils/observable';

const tapped = createObservable(null);

function hearTap({type, detail}) {
  if (type === EventType.PRESS) tapped.set(detail.notification);
}

// At load, because Android also starts the app without any screen to deliver these.
notifee.onBackgroundEvent(async event => hearTap(event));
notifee.onForegroundEvent(hearTap);
notifee
  .getInitialNotification()
  .then(launch => launch && tapped.set(launch.notification));

async function dressed(note) {
  // A channel's sound cannot be changed, and phones may still hold a silent one by this id.
  await notifee.deleteChannel('events');
  const channelId = await notifee.createChannel({
    id: 'news',
    sound: 'default',
    name: i18n.t('notifications.channel'),
    importance: AndroidImportance.HIGH,
  });
  return {
    ...note,
    ios: {sound: 'default'},
    android: {
      channelId,
      // For Android 7, which has no channels.
      sound: 'default',
      smallIcon: 'ic_notification',
      color: colors.brand,
      pressAction: {id: 'default'},
    },
  };
}

export const askPermission = () => notifee.requestPermission();

export const display = async note =>
  notifee.displayNotification(await dressed(note));

/** Makes `notes`, each with its `atMs` on the device's clock, the only scheduled ones of their kind. */
export async function replaceScheduled(kind, notes) {
  const wanted = new Set(notes.map(note => note.id));
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (id.startsWith(`${kind}:`) && !wanted.has(id))
      await notifee.cancelTriggerNotification(id);
  }
  for (const {atMs, ...note} of notes) {
    await notifee.createTriggerNotification(await dressed(note), {
      type: TriggerType.TIMESTAMP,
      timestamp: atMs,
      // Doze holds back the default job, and an exact alarm needs a permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  }
}

/** Both those on show and those scheduled. */
export async function clear() {
  tapped.set(null);
  await notifee.cancelAllNotifications();
}

/** Hears the `data` of each tapped note, also of the one that launched the app. */
export function onTap(callback) {
  const deliver = note => {
    if (!note) return;
    tapped.set(null);
    callback(note.data);
  };
  deliver(tapped.get());
  return tapped.subscribe(deliver);
}
