import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Pill, Surface, Text} from '../../../components';
import {colors, radius, space} from '../../../theme';
import {describeGuest, nameOf} from '../../../utils/people';

export default function WalkInRow({
  guest,
  seatsLeft,
  action,
  busy,
  admit,
  isNew,
}) {
  const {t} = useTranslation();
  const name = nameOf(guest);
  const whenFull = action ? 'door.walkIn.full' : 'door.walkIn.askManager';
  const seats =
    seatsLeft > 0
      ? t('door.walkIn.seatsLeft', {count: seatsLeft})
      : t(whenFull);
  return (
    <Surface style={styles.row}>
      <View style={styles.words}>
        <Text variant="label">
          {isNew ? t('door.walkIn.justApplied', {name}) : name}
        </Text>
        <Text
          variant="caption"
          tone="muted">{`${describeGuest(guest)} · ${seats}`}</Text>
        {guest.blockedByGuest && (
          <Pill
            tone="danger"
            icon="alert-circle"
            label={t('host.record.blocked')}
          />
        )}
      </View>
      {action && (
        <Button
          small
          title={t(`door.${action}.button`)}
          label={`${name} ${t(`door.${action}.button`)}`}
          busy={busy}
          onPress={admit}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.ms,
    borderRadius: radius.row,
    backgroundColor: colors.input,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
});
