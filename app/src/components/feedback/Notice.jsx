import {StyleSheet} from 'react-native';
import {radius, space, tones} from '../../theme';
import Button from '../controls/Button';
import Icon from '../content/Icon';
import Surface from '../pages/Surface';
import Text from '../content/Text';
import toneIcons from './toneIcons';

/** A tinted line inside a page, with an optional `action`: {title, onPress}. Nothing without `text`. */
export default function Notice({
  text,
  tone = 'info',
  icon = toneIcons[tone],
  action,
  style,
}) {
  if (!text) return null;
  return (
    <Surface
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, {backgroundColor: tones[tone].tint}, style]}>
      <Icon name={icon} size={18} color={tones[tone].text} />
      <Text color={tones[tone].text} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Button small variant="text" style={styles.action} {...action} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.ms,
    borderRadius: radius.row,
  },
  text: {flex: 1, paddingVertical: space.ms},
  action: {paddingHorizontal: space.xs, maxWidth: '40%'},
});
