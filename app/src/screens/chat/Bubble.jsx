import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {koreaDay} from '../../../../rules/koreaTime.js';
import {Avatar, Button, Pill, Text, Touchable} from '../../components';
import {colors, radius, size, space} from '../../theme';
import {formatDayLong, formatTime} from '../../utils/format';
import {openMessageMenu} from './menus';
import {senderName, shownText} from './wording';

const AVATAR_SIZE = 34;

function Mine({message, canRetry, onRetry, onDiscard}) {
  const {t} = useTranslation();
  const {delivery, sentAt} = message;
  return (
    <View>
      <View style={[styles.line, styles.end]}>
        <Text
          variant="caption"
          tone={delivery === 'failed' ? 'danger' : 'muted'}>
          {delivery ? t(`chat.${delivery}`) : formatTime(sentAt)}
        </Text>
        <View style={[styles.bubble, styles.mine]}>
          <Text selectable color={colors.white} style={styles.words}>
            {shownText(message)}
          </Text>
        </View>
      </View>
      {delivery === 'failed' && (
        <View style={[styles.line, styles.end]}>
          <Button
            small
            variant="text"
            title={t('common.delete')}
            onPress={() => onDiscard(message)}
          />
          <Button
            small
            variant="dangerText"
            icon="refresh"
            title={t('chat.resend')}
            disabled={!canRetry}
            onPress={() => onRetry(message)}
          />
        </View>
      )}
    </View>
  );
}

function Theirs({message, startsRun}) {
  const {t} = useTranslation();
  const name = senderName(message);
  const text = shownText(message);
  const openMenu = message.removed ? undefined : () => openMessageMenu(message);
  return (
    <View style={styles.theirRow}>
      <View style={styles.face}>
        {startsRun && (
          <Avatar name={message.senderNickname} size={AVATAR_SIZE} />
        )}
      </View>
      <View style={styles.column}>
        {startsRun && (
          <View style={styles.sender}>
            <Text variant="caption" tone="muted" bold>
              {name}
            </Text>
            {message.fromStaff && <Pill tone="info" label={t('chat.staff')} />}
          </View>
        )}
        <View style={styles.line}>
          <Touchable
            label={`${name}: ${text}`}
            accessibilityHint={t('chat.menuHint')}
            onPress={openMenu}
            onLongPress={openMenu}
            style={[styles.bubble, styles.theirs]}>
            <Text tone={message.removed ? 'muted' : 'ink'} style={styles.words}>
              {text}
            </Text>
          </Touchable>
          <Text variant="caption" tone="muted">
            {formatTime(message.sentAt)}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** A message, under its day and its sender's name where those differ from the `older` one's. */
export default function Bubble({message, older, isMine, ...outboxProps}) {
  const startsDay =
    !message.delivery &&
    (!older || koreaDay(older.sentAt) !== koreaDay(message.sentAt));
  const startsRun = startsDay || older?.senderId !== message.senderId;
  return (
    <View style={startsRun ? styles.apart : styles.close}>
      {startsDay && (
        <Pill label={formatDayLong(message.sentAt)} style={styles.day} />
      )}
      {isMine ? (
        <Mine message={message} {...outboxProps} />
      ) : (
        <Theirs message={message} startsRun={startsRun} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  apart: {paddingTop: space.ms},
  close: {paddingTop: space.xs},
  day: {
    alignSelf: 'center',
    marginBottom: space.ms,
    backgroundColor: colors.border,
  },
  theirRow: {flexDirection: 'row', gap: space.sm},
  face: {width: AVATAR_SIZE},
  column: {flex: 1, gap: space.xs},
  sender: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    gap: 6,
  },
  line: {flexDirection: 'row', alignItems: 'flex-end', gap: 6},
  end: {justifyContent: 'flex-end'},
  bubble: {
    maxWidth: '76%',
    minWidth: size.touch,
    minHeight: size.touch,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  mine: {backgroundColor: colors.brand, borderTopRightRadius: space.xs},
  theirs: {
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: space.xs,
  },
  words: {fontSize: 15, lineHeight: 22},
});
