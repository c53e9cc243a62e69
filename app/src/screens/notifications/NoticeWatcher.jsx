import {useEffect} from 'react';
import {AppState} from 'react-native';
import {NOTIFICATION_KINDS} from '../../../../rules/notificationKinds.js';
import useRefresh from '../../hooks/useRefresh';
import {navigationRef} from '../../navigation/go';
import PushService from '../../services/notifications/PushService';
import {isKnownKind, trayNote} from '../../services/notifications/wording';
import {currentUser} from '../../store/account';
import openNotification from './openNotification';
import useReminders from './useReminders';

function isAboutOpenRoom({kind, targetId}) {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return (
    kind === 'message' &&
    AppState.currentState === 'active' &&
    route?.params?.roomId === targetId
  );
}

/** Keeps the bell and the tray current while someone is signed in. */
export default function NoticeWatcher() {
  const refresh = useRefresh();
  useReminders();
  // Logout clears the tray first, but news can still arrive until this unmounts.
  useEffect(
    () => () => {
      if (!currentUser()) PushService.clear();
    },
    [],
  );
  useEffect(() => PushService.onTap(openNotification), []);
  useEffect(
    () =>
      PushService.onMessage(notification => {
        if (!isKnownKind(notification) || isAboutOpenRoom(notification)) return;
        refresh('Notifications');
        // The device has scheduled its own reminders.
        if (!NOTIFICATION_KINDS[notification.kind].deviceSlots)
          PushService.show(trayNote(notification));
      }),
    [refresh],
  );
  return null;
}
