import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {textLength} from '../../../../rules/text.js';
import usePalette from '../../hooks/usePalette';
import {radius, space} from '../../theme';
import Field from './Field';
import Input from './Input';
import Text from '../content/Text';

/** `limit` only counts: a maxLength or a rewritten value would break a syllable being composed. */
export default function TextField({
  label,
  hint,
  error,
  limit,
  suffix,
  value,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const length = textLength(value ?? '');
  const restingEdge = focused ? palette.brand : palette.border;
  const counter = limit && (
    <Text
      variant="caption"
      tone={length > limit ? 'danger' : 'muted'}>{`${length}/${limit}`}</Text>
  );
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      counter={counter}
      style={style}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.input,
            borderColor: error ? palette.danger : restingEdge,
          },
        ]}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          multiline={multiline}
          placeholderTextColor={palette.muted}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            multiline && styles.multiline,
            {color: palette.ink},
          ]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.row,
    borderWidth: 1.5,
  },
  // Below 16, Safari zooms the page on focus. The box's edge is the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.ms,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // It scrolls rather than grows: iOS would not bring its new lines above the keyboard.
  multiline: {height: 136, textAlignVertical: 'top'},
  suffix: {paddingRight: 14},
});
