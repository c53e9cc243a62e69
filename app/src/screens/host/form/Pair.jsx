import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../theme';

/** Controls side by side, in equal columns. */
export default function Pair({children}) {
  return (
    <View style={styles.pair}>
      {Children.map(children, child => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: space.sm},
  column: {flex: 1},
});
