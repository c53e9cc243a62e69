import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../../theme';

/** Holds what floats at the foot of a page. The page fades out before it reaches that. */
export default function Dock({children, ...viewProps}) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  return (
    <View style={[styles.dock, {paddingBottom}]} {...viewProps}>
      <LinearGradient
        colors={[colors.pageClear, colors.page]}
        style={styles.fade}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.sm,
    paddingHorizontal: space.ms,
    backgroundColor: colors.page,
  },
  fade: {
    position: 'absolute',
    top: -space.lg,
    left: 0,
    right: 0,
    height: space.lg,
    pointerEvents: 'none',
  },
});
