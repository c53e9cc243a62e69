import {Children} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {space} from '../../../theme';

// At ordinary text size. Any narrower, and half a line cuts an amount and its unit.
const LEAST_WIDTH = 340;

/** Controls in equal columns. Where there is no room they stack, unless they must stay `inLine`. */
export default function Pair({inLine, style, children}) {
  const {width, fontScale} = useWindowDimensions();
  const fits = inLine || width / fontScale >= LEAST_WIDTH;
  return (
    <View style={[styles.pair, fits && styles.row, style]}>
      {Children.map(children, child => (
        <View style={fits && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {gap: space.sm},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
