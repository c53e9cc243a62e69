import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from '../../components';
import {colors} from '../../theme';

/** Steps through time. `unit` is 'week' or 'month', and `onStep` gets -1 or 1. */
export default function Stepper({unit, title, onStep, style}) {
  const {t} = useTranslation();
  const arrow = (icon, name, step) => (
    <IconButton
      repeats
      icon={icon}
      label={t(`host.${unit}.${name}`)}
      onPress={() => onStep(step)}
      style={styles.arrow}
    />
  );
  return (
    <View style={[styles.stepper, style]}>
      {arrow('chevron-back', 'previous', -1)}
      <Text variant="section" center aria-live="polite" style={styles.title}>
        {title}
      </Text>
      {arrow('chevron-forward', 'next', 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', flexShrink: 1},
  arrow: {backgroundColor: colors.clear},
  // Wide enough for any title, so that the arrows stay under the finger.
  title: {minWidth: 104, flexShrink: 1},
});
