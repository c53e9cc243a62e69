import {StyleSheet, View} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {colors, radius, space} from '../../theme';
import Button from '../controls/Button';
import Icon from '../content/Icon';
import Text from '../content/Text';

/** `action` holds Button's props. */
export default function EmptyState({
  icon = 'sparkles-outline',
  title,
  hint,
  action,
  style,
  children,
}) {
  const palette = usePalette();
  return (
    <View style={[styles.state, style]}>
      <View
        style={[
          styles.disc,
          {backgroundColor: palette.isNavy ? palette.row : colors.accent},
        ]}>
        <Icon name={icon} size={34} />
      </View>
      <Text variant="section" center>
        {title}
      </Text>
      {Boolean(hint) && (
        <Text tone="muted" center>
          {hint}
        </Text>
      )}
      {action && <Button small round style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 40,
  },
  disc: {
    width: 76,
    height: 76,
    marginBottom: 10,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: {marginTop: space.ms},
});
