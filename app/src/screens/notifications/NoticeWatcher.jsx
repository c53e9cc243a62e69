import {useEffect} from 'react';
import {AppState} from 'react-native';
import useRefresh from '../../hooks/useRefresh';
import {navigationRef} from '../../navigation/go';
import PushService from '../../services/notifications/PushService';
import {markTold, showOnce} from '../../services/notifications/showOnce';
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
  useEffect(() => {
    PushService.start();
    // Logout clears the tray first, but news can still arrive until this unmounts.
    return () => {
      if (!currentUser()) PushService.clear();
    };
  }, []);
  useEffect(() => PushService.onTap(openNotification), []);
  useEffect(
    () =>
      PushService.onMessage(notification => {
        if (isAboutOpenRoom(notification)) return markTold(notification);
        refresh('Notifications');
        showOnce(notification);
      }),
    [refresh],
  );
  return null;
}
