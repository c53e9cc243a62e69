import {useTranslation} from 'react-i18next';
import {IconButton} from '../index';
import {go} from '../../navigation/go';
import {useUnreadNotificationsQuery} from '../../store/notificationsApi';

export default function NotificationBell() {
  const {t} = useTranslation();
  const count = useUnreadNotificationsQuery().currentData?.count;
  const title = t('notifications.title');
  return (
    <IconButton
      icon="notifications-outline"
      label={count ? t('common.withNew', {title, count}) : title}
      badge={count}
      onPress={() => go('Notifications')}
    />
  );
}
