import {StyleSheet, View} from 'react-native';
import useIsWide from '../hooks/useIsWide';
import useObservable from '../hooks/useObservable';
import {colors, size} from '../theme';
import {createObservable} from '../utils/observable';

const WIDEST = 1280;

/** Whether the route in front is marked `wide`. */
export const wantsWidth = createObservable(false);

/** Keeps the app to a phone's column in a large window, unless its screen can use the width. */
export default function Frame({children}) {
  const isWanted = useObservable(wantsWidth);
  const isWide = useIsWide() && isWanted;
  return (
    <View role="main" style={[styles.column, isWide && styles.wide]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.brand,
  },
  wide: {maxWidth: WIDEST},
});
