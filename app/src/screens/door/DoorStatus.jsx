import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {whyDoorIsShut} from '../../../../rules/scan.js';
import {doorWindow} from '../../../../rules/ticket.js';
import {Icon, Text} from '../../components';
import useNow from '../../hooks/useNow';
import {colors, radius, space} from '../../theme';
import {formatMoment} from '../../utils/format';
import {VERDICT_HEIGHT} from './VerdictCard';

const ICONS = {open: 'qr-code-outline', noCamera: 'keypad-outline'};
const SHUT = {too_early: 'early', event_ended: 'ended'};

function whyShut(event, nowMs) {
  if (event.status === 'cancelled') return 'cancelled';
  return SHUT[whyDoorIsShut(event, nowMs)?.code];
}

/** Stands where the verdict will, between guests. */
export default function DoorStatus({event, hasCamera}) {
  const {t} = useTranslation();
  const nowMs = useNow();
  const state =
    (event && whyShut(event, nowMs)) ?? (hasCamera ? 'open' : 'noCamera');
  const time = event && formatMoment(doorWindow(event).opensAt);
  return (
    <View style={styles.card}>
      <Icon name={ICONS[state] ?? 'time-outline'} size={40} />
      <View style={styles.words}>
        <Text variant="bar">{t(`door.status.${state}`, {time})}</Text>
        <Text tone="muted">{t(`door.status.${state}Hint`)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: VERDICT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.brand,
  },
  words: {flex: 1},
});
