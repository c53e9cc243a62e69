import {StyleSheet, View} from 'react-native';
import {colors, radius} from '../theme';
import Text from './Text';

export default function Badge({count, color = colors.danger, style}) {
  if (!count) return null;
  return (
    <View style={[styles.badge, {backgroundColor: color}, style]}>
      <Text variant="pill" color={colors.white} maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
