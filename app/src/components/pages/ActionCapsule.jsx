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
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    padding: space.ms,
    borderRadius: radius.header,
    backgroundColor: colors.brand,
    ...shadow.float,
  },
  texts: {flex: 1},
  button: {minHeight: 46, maxWidth: '55%'},
});
