import {ActivityIndicator, StyleSheet, View} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {radius, size, space} from '../../theme';
import Icon from '../content/Icon';
import Text from '../content/Text';
import Touchable from './Touchable';

const STATE_BY_ROLE = {
  checkbox: 'aria-checked',
  radio: 'aria-checked',
  switch: 'aria-checked',
  tab: 'aria-selected',
};

/**
 * A tappable capsule, navy when `selected`. A `small` one keeps a full-size touch area,
 * and those that `fill` share their row's width.
 */
export default function Chip({
  title,
  label,
  role = 'button',
  selected = false,
  icon,
  iconColor,
  count,
  removable,
  small,
  fill,
  busy,
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  const color = selected ? palette.onBrand : palette.brand;
  const state = role in STATE_BY_ROLE && {[STATE_BY_ROLE[role]]: selected};
  return (
    <Touchable
      role={role}
      label={label}
      aria-busy={busy}
      style={[styles.touch, fill && styles.grow, style]}
      {...state}
      {...touchableProps}>
      <View
        style={[
          styles.chip,
          small && styles.small,
          fill && styles.tight,
          {
            backgroundColor: selected ? palette.brand : palette.soft,
            borderColor: selected ? palette.brand : palette.border,
          },
        ]}>
        {busy ? (
          <ActivityIndicator aria-hidden size={15} color={color} />
        ) : (
          Boolean(icon) && (
            <Icon name={icon} size={15} color={iconColor ?? color} />
          )
        )}
        <Text
          variant={small ? 'caption' : 'label'}
          bold={small}
          color={color}
          center
          style={styles.title}>
          {count === undefined ? title : `${title} ${count}`}
        </Text>
        {removable && <Icon name="close" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touch: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.ms,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  small: {minHeight: 32},
  grow: {flexGrow: 1},
  tight: {paddingHorizontal: space.sm},
  title: {flexShrink: 1},
});
