import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Badge, Text} from '../../components';
import EditableRow from '../../components/lists/EditableRow';
import {go} from '../../navigation/go';
import {colors, eventTypeLooks, radius, shadow, space} from '../../theme';
import {formatDayTime, formatRecent} from '../../utils/format';
import {senderName, shownText} from './wording';

export default function RoomRow({room, edit}) {
  const {t} = useTranslation();
  const {lastMessage, unreadCount} = room;
  return (
    <EditableRow
      edit={edit}
      id={room.id}
      onPress={() => go('Room', {roomId: room.id})}
      style={styles.row}>
      <Avatar size={50} {...eventTypeLooks[room.type]} />
      <View style={styles.texts}>
        <Text variant="section" numberOfLines={1}>
          {room.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {formatDayTime(room.startsAt)}
        </Text>
        <Text tone={unreadCount ? 'ink' : 'muted'} numberOfLines={1}>
          {lastMessage
            ? `${senderName(lastMessage)}: ${shownText(lastMessage)}`
            : t('chat.noMessages')}
        </Text>
      </View>
      {lastMessage && !edit.editing && (
        <View style={styles.status}>
          <Text variant="caption" tone="muted">
            {formatRecent(lastMessage.sentAt)}
          </Text>
          {unreadCount > 0 && (
            <View
              accessible
              role="img"
              aria-label={t('chat.unread', {count: unreadCount})}>
              <Badge count={unreadCount} color={colors.brand} />
            </View>
          )}
        </View>
      )}
    </EditableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: 14,
    borderRadius: radius.row,
    backgroundColor: colors.white,
    ...shadow.card,
  },
  texts: {flex: 1},
  status: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingTop: space.xs,
  },
});
