import {StyleSheet, View} from 'react-native';
import {colors, radius, space, tones} from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** A small fact: grey with a bright icon, or tinted by `tone`. */
export default function Pill({label, icon, iconColor, tone, style}) {
  const {text, tint} = tones[tone] ?? {text: colors.brand, tint: colors.pill};
  return (
    <View style={[styles.pill, {backgroundColor: tint}, style]}>
      {Boolean(icon) && (
        <Icon name={icon} size={13} color={iconColor ?? text} />
      )}
      <Text variant="pill" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1},
});
