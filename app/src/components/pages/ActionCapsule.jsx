import {StyleSheet, View} from 'react-native';
import {BAR_FONT_SCALE, colors, radius, shadow, space} from '../../theme';
import Button from '../controls/Button';
import Surface from './Surface';
import Text from '../content/Text';

/** The floating main action of a detail page. `action` holds Button's props. */
export default function ActionCapsule({title, hint, action}) {
  return (
    <Surface navy style={styles.capsule}>
      <View style={styles.texts}>
        <Text variant="bar" maxFontSizeMultiplier={BAR_FONT_SCALE}>
          {title}
        </Text>
        {Boolean(hint) && (
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {hint}
          </Text>
        )}
      </View>
      {action && <Button round style={styles.button} {...action} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  capsule: {
    minHeight: 70,
    flexDirection: 'row',
    // With large text the button goes under the price, which must not break in two.
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    padding: space.ms,
    borderRadius: radius.header,
    backgroundColor: colors.brand,
    ...shadow.float,
  },
  texts: {flexGrow: 100, flexShrink: 1, paddingLeft: space.ms},
  button: {minHeight: 46, maxWidth: '100%', flexGrow: 1},
});
