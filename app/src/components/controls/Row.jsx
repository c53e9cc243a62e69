import {StyleSheet, View} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {radius, space} from '../../theme';
import Icon from '../content/Icon';
import Text from '../content/Text';
import Touchable from './Touchable';

/** A list or settings row. With `onPress` it is one button, with a chevron unless `right` is given. */
export default function Row({
  title,
  subtitle,
  value,
  icon,
  left,
  right,
  danger,
  style,
  ...props
}) {
  const palette = usePalette();
  const Frame = props.onPress ? Touchable : View;
  const chevron = props.onPress && (
    <Icon name="chevron-forward" size={18} color={palette.muted} />
  );
  return (
    <Frame
      style={[styles.row, {backgroundColor: palette.row}, style]}
      {...props}>
      {icon ? (
        <Icon
          name={icon}
          size={22}
          color={danger ? palette.danger : palette.brand}
        />
      ) : (
        left
      )}
      <View style={styles.texts}>
        <Text variant="label" tone={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {right === undefined ? chevron : right}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderRadius: radius.row,
  },
  texts: {flex: 1, gap: 2},
  value: {maxWidth: '50%', textAlign: 'right'},
});
