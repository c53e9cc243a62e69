import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../components';
import EditableRow from '../../components/lists/EditableRow';
import {describeNotification} from '../../services/notifications/wording';
import {colors, radius, space, tones} from '../../theme';
import {formatRecent} from '../../utils/format';
import openNotification from './openNotification';

export default function NoticeRow({notification, edit}) {
  const {t} = useTranslation();
  const {id, read, createdAt} = notification;
  const {icon, tone, title, body} = describeNotification(notification);
  return (
    <EditableRow
      edit={edit}
      id={id}
      onPress={() => openNotification(notification)}
      style={[styles.row, !read && styles.unread]}>
      <View style={[styles.disc, {backgroundColor: tones[tone].tint}]}>
        <Icon name={icon} size={18} color={tones[tone].text} />
      </View>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {Boolean(body) && <Text tone="muted">{body}</Text>}
        <Text variant="caption" tone="muted">
          {formatRecent(createdAt)}
        </Text>
      </View>
      {!read && (
        <View
          accessible
          role="img"
          aria-label={t('notifications.unread')}
          style={styles.dot}
        />
      )}
    </EditableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: 14,
    backgroundColor: colors.white,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  unread: {backgroundColor: colors.unread},
  disc: {
    width: 36,
    height: 36,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.white,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flex: 1, gap: 2},
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
});
