import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Icon, Surface, Text} from '../../components';
import {
  detailOf,
  feeToCollect,
  lookOf,
  titleOf,
} from '../../components/door/verdicts';
import {BAR_FONT_SCALE, colors, radius, space} from '../../theme';
import {describeGuest, nameOf, numberOf} from '../../utils/people';

export const VERDICT_HEIGHT = 128;

export default function VerdictCard({verdict, visitCount}) {
  const {t} = useTranslation();
  const {fill, ink, icon} = lookOf(verdict);
  const {guest, code} = verdict;
  const title = titleOf(verdict);
  const number = guest && numberOf(guest);
  const who =
    guest &&
    [
      nameOf(guest),
      describeGuest(guest),
      visitCount > 0 && t('door.visit', {nth: visitCount + 1}),
    ]
      .filter(Boolean)
      .join(' · ');
  const fee = feeToCollect(verdict);
  const spoken = [title, number, who, fee && t('door.collect'), fee]
    .filter(Boolean)
    .join(' ');
  useEffect(() => {
    if (code !== 'checking') AccessibilityInfo.announceForAccessibility(spoken);
  }, [code, spoken]);

  return (
    <View role="alert" style={[styles.card, {backgroundColor: fill}]}>
      <View style={styles.line}>
        <Icon name={icon} size={36} color={ink} />
        <Text
          variant="screen"
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          color={ink}
          style={styles.lead}>
          {title}
        </Text>
        {Boolean(number) && (
          <Text
            variant="screen"
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            color={ink}>
            {number}
          </Text>
        )}
      </View>
      {Boolean(who) && (
        <Text variant="bar" maxFontSizeMultiplier={BAR_FONT_SCALE} color={ink}>
          {who}
        </Text>
      )}
      <Text color={ink}>{detailOf(verdict)}</Text>
      {Boolean(fee) && (
        <Surface style={[styles.line, styles.fee]}>
          <Text variant="label" style={styles.lead}>
            {t('door.collect')}
          </Text>
          <Text variant="screen" maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {fee}
          </Text>
        </Surface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: VERDICT_HEIGHT,
    justifyContent: 'center',
    gap: 2,
    padding: space.md,
    borderRadius: radius.card,
  },
  lead: {flexGrow: 1, flexShrink: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  fee: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    backgroundColor: colors.white,
  },
});
