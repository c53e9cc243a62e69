import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../components';
import {radius, space} from '../../theme';
import {describeGuest, nameOf} from '../../utils/people';
import {detailOf, lookOf, titleOf} from '../../components/door/verdicts';

export const VERDICT_HEIGHT = 128;

export default function VerdictCard({verdict}) {
  const {fill, ink, icon} = lookOf(verdict);
  const {guest, code} = verdict;
  const title = titleOf(verdict);
  const who =
    guest && [nameOf(guest), describeGuest(guest)].filter(Boolean).join(' · ');
  useEffect(() => {
    if (code !== 'checking')
      AccessibilityInfo.announceForAccessibility(`${title} ${who ?? ''}`);
  }, [code, title, who]);

  return (
    <View role="alert" style={[styles.card, {backgroundColor: fill}]}>
      <Icon name={icon} size={48} color={ink} />
      <View style={styles.words}>
        <Text variant="screen" color={ink}>
          {title}
        </Text>
        {Boolean(who) && (
          <Text variant="bar" color={ink}>
            {who}
          </Text>
        )}
        <Text color={ink}>{detailOf(verdict)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: VERDICT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: {flex: 1},
});
