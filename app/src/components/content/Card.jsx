import {StyleSheet, View} from 'react-native';
import {PaletteContext} from '../../hooks/usePalette';
import {colors, palettes, radius, shadow, space} from '../../theme';
import Text from './Text';
import Touchable from '../controls/Touchable';

/** A white card. With `onPress` the whole card is one button, so put no other control in it. */
export default function Card({title, style, children, ...props}) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <PaletteContext value={palettes.light}>
      <Frame style={[styles.card, style]} {...props}>
        {Boolean(title) && (
          <Text variant="section" heading>
            {title}
          </Text>
        )}
        {children}
      </Frame>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.white,
    ...shadow.card,
  },
});
