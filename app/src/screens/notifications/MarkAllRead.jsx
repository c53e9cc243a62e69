import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, toastError} from '../../components';
import useOnline from '../../hooks/useOnline';
import useWrite from '../../hooks/useWrite';
import {useUnreadNotificationsQuery} from '../../store/notificationsApi';

export default function MarkAllRead() {
  const {t} = useTranslation();
  const online = useOnline();
  const unreadCount = useUnreadNotificationsQuery().currentData?.count;
  const mark = useWrite(() => ({
    url: '/notifications/read-all',
    invalidates: ['Notifications'],
  }));
  return (
    <Button
      small
      variant="text"
      title={t('notifications.markAllRead')}
      busy={mark.busy}
      disabled={!online || !unreadCount}
      onPress={async () => toastError((await mark.run()).error)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {flexShrink: 1}});
