import {StyleSheet, View} from 'react-native';
import {colors, radius} from '../../theme';
import Text from './Text';

export default function Badge({count, color = colors.danger, style}) {
  if (!count) return null;
  const label = count > 99 ? '99+' : String(count);
  // Laid over a narrower icon, it would otherwise be squeezed to that icon's width.
  const minWidth = 12 + 8 * label.length;
  return (
    <View style={[styles.badge, {minWidth, backgroundColor: color}, style]}>
      <Text
        variant="pill"
        color={colors.white}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 20,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
