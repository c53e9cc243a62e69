import {StyleSheet} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {colors, radius, size} from '../../theme';
import Badge from '../content/Badge';
import Icon from '../content/Icon';
import Touchable from './Touchable';

/** A translucent disc on navy, a bare icon on white. */
export default function IconButton({
  icon,
  badge,
  color,
  style,
  ...touchableProps
}) {
  const {isNavy} = usePalette();
  return (
    <Touchable
      style={[styles.button, isNavy && styles.glass, style]}
      {...touchableProps}>
      <Icon name={icon} size={22} color={color} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: {backgroundColor: colors.glass},
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    borderWidth: 1.5,
    borderColor: colors.white,
  },
});
