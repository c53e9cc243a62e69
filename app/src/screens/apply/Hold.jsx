import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MINUTE_MS} from '../../../../rules/koreaTime.js';
import {Icon, Text} from '../../components';
import {radius, space, tones} from '../../theme';

const HURRY_MS = 2 * MINUTE_MS;

/** The countdown of a held seat. A timer, so that a screen reader does not speak every second. */
export default function Hold({leftMs}) {
  const {t} = useTranslation();
  const tone = leftMs > HURRY_MS ? 'success' : 'warning';
  return (
    <View
      role="timer"
      accessible
      style={[styles.hold, {backgroundColor: tones[tone].tint}]}>
      <Icon name="time" size={18} color={tones[tone].text} />
      <Text variant="label" tone={tone} style={styles.words}>
        {t(`apply.hold.${leftMs > HURRY_MS ? 'kept' : 'ending'}`)}
      </Text>
      <Text variant="section" tone={tone} style={styles.digits}>
        {moment.utc(leftMs).format('m:ss')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderRadius: radius.card,
  },
  words: {flex: 1},
  digits: {fontVariant: ['tabular-nums']},
});
