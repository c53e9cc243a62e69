import {StyleSheet} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {BAR_FONT_SCALE, size, space} from '../../theme';
import Field from '../forms/Field';
import Icon from '../content/Icon';
import Text from '../content/Text';
import Touchable from './Touchable';

/**
 * `checked` is true, false or 'mixed'. With `hideLabel` only the box is drawn. `inBar` is for one
 * that stays on screen.
 */
export default function Checkbox({
  label,
  checked,
  onChange,
  error,
  hint,
  hideLabel,
  inBar,
  disabled,
  style,
}) {
  const palette = usePalette();
  const ticked = checked === 'mixed' ? 'remove-circle' : 'checkmark-circle';
  return (
    <Field error={error} hint={hint} style={style}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={checked ?? false}
        disabled={disabled}
        onPress={() => onChange(checked !== true)}
        style={[styles.row, hideLabel && styles.alone]}>
        <Icon
          name={checked ? ticked : 'ellipse-outline'}
          size={26}
          color={checked ? palette.brand : palette.outline}
        />
        {!hideLabel && (
          <Text
            maxFontSizeMultiplier={inBar ? BAR_FONT_SCALE : undefined}
            style={styles.label}>
            {label}
          </Text>
        )}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  alone: {justifyContent: 'center'},
  label: {flexShrink: 1, paddingVertical: space.xs},
});
