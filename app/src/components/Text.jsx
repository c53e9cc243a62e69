import {Platform, StyleSheet, Text as NativeText} from 'react-native';
import usePalette from '../hooks/usePalette';
import {type} from '../theme';

/** `variant` is a key of the type scale; `tone` is ink, muted, brand, danger, success or warning. */
export default function Text({
  variant = 'body',
  tone = 'ink',
  color,
  bold,
  center,
  heading,
  style,
  ...textProps
}) {
  const palette = usePalette();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.words,
        type[variant],
        {color: color ?? palette[tone]},
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  words: Platform.select({
    web: {wordBreak: 'keep-all', overflowWrap: 'anywhere'},
    default: {},
  }),
  bold: {fontWeight: '700'},
  center: {textAlign: 'center'},
});
