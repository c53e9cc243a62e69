import {ActivityIndicator, StyleSheet} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {colors, radius, size, space} from '../../theme';
import Icon from '../content/Icon';
import Text from '../content/Text';
import Touchable from './Touchable';

const LOOKS = {
  primary: palette => ({fill: palette.brand, text: palette.onBrand}),
  secondary: palette => ({fill: palette.soft, text: palette.brand}),
  outline: palette => ({text: palette.brand, edge: palette.outline}),
  danger: () => ({fill: colors.danger, text: colors.white}),
  text: palette => ({text: palette.brand}),
  dangerText: palette => ({text: palette.danger}),
};

export default function Button({
  title,
  label = title,
  variant = 'primary',
  icon,
  small,
  round,
  busy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const {
    fill = colors.clear,
    text,
    edge = colors.clear,
  } = LOOKS[variant](usePalette());
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      onPress={() => !busy && onPress?.()}
      style={[
        styles.button,
        small && styles.small,
        round && styles.round,
        {backgroundColor: fill, borderColor: edge},
        style,
      ]}
      {...touchableProps}>
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={text} />
      ) : (
        Boolean(icon) && <Icon name={icon} size={18} color={text} />
      )}
      <Text
        variant={small ? 'label' : 'section'}
        color={text}
        center
        style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
  },
  small: {
    minHeight: size.touch,
    minWidth: size.touch,
    paddingHorizontal: space.ms,
    gap: 6,
  },
  round: {borderRadius: radius.round, paddingHorizontal: 20},
  title: {flexShrink: 1},
});
