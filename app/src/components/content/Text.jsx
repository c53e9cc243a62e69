import {Platform, StyleSheet, Text as NativeText} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {palettes, type} from '../../theme';

const TONES = ['ink', 'muted', 'brand', 'danger', 'success', 'warning'];

/** `variant` is a key of the type scale, and `tone` one of the above. */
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
  const inks = INKS[usePalette().isNavy ? 'navy' : 'light'];
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.words,
        styles[variant],
        color ? {color} : inks[tone],
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
      {...textProps}
    />
  );
}

// Browsers compile a sheet's styles once, and inline ones at every render.
const inksOf = palette =>
  StyleSheet.create(
    Object.fromEntries(TONES.map(tone => [tone, {color: palette[tone]}])),
  );
const INKS = {light: inksOf(palettes.light), navy: inksOf(palettes.navy)};

const styles = StyleSheet.create({
  ...type,
  words: Platform.select({
    web: {wordBreak: 'keep-all', overflowWrap: 'anywhere'},
    default: {},
  }),
  bold: {fontWeight: '700'},
  center: {textAlign: 'center'},
});
