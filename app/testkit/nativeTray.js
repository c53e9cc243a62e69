// The native half of Notifee, under its own JavaScript and its validation.
import {DeviceEventEmitter} from 'react-native';

const PRESS = 1;
const AUTHORIZED = 1;

/** `shown` and `channels` map ids to what Notifee handed over, and `scheduled` to `{note, trigger}`. */
export const tray = {
  shown: new Map(),
  scheduled: new Map(),
  channels: new Map(),
  tap: notification =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: PRESS,
      detail: {notification},
    }),
};

export const NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  getInitialNotification: async () => null,
  requestPermission: async () => ({authorizationStatus: AUTHORIZED}),
  // Android keeps a channel's first sound and importance.
  async createChannel(channel) {
    if (!tray.channels.has(channel.id)) tray.channels.set(channel.id, channel);
  },
  deleteChannel: async id => tray.channels.delete(id),
  displayNotification: async note => tray.shown.set(note.id, note),
  createTriggerNotification: async (note, trigger) =>
    tray.scheduled.set(note.id, {note, trigger}),
  getTriggerNotificationIds: async () => [...tray.scheduled.keys()],
  cancelTriggerNotification: async id => tray.scheduled.delete(id),
  cancelAllNotificationsWithIds: async ids =>
    ids.forEach(id => tray.scheduled.delete(id)),
  async cancelAllNotifications() {
    tray.shown.clear();
    tray.scheduled.clear();
  },
};
