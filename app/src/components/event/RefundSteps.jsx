import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toMs} from '../../../../rules/koreaTime.js';
import {refundSteps} from '../../../../rules/refund.js';
import {Text} from '../index';
import useNow from '../../hooks/useNow';
import {colors, space} from '../../theme';
import {formatDayTime, formatWon} from '../../utils/format';

/**
 * Refund rules as real dates and amounts, for a white card. The step that holds now is marked,
 * unless a promise of everything back has `overridden` them.
 */
export default function RefundSteps({
  feeKrw,
  refundRules,
  startsAt,
  overridden,
}) {
  const {t} = useTranslation();
  const now = useNow();
  const steps = refundSteps({feeKrw, refundRules, startsAt});
  const passed = steps.filter(({until}) => toMs(until) < now).length;
  const lines = [
    ...steps.map(({until, amountKrw}) => [
      t('event.refund.until', {when: formatDayTime(until)}),
      amountKrw,
    ]),
    [t(steps.length > 0 ? 'event.refund.later' : 'event.refund.anyTime'), 0],
  ];
  return (
    <View>
      {lines.map(([when, amountKrw], index) => {
        const isNow = index === passed && !overridden;
        const look = {bold: isNow, tone: index < passed ? 'muted' : 'ink'};
        const struck = index < passed && styles.struck;
        return (
          <View key={index} style={[styles.line, isNow && styles.now]}>
            <View style={styles.when}>
              <Text {...look} style={struck}>
                {when}
              </Text>
              {isNow && (
                <Text variant="caption" tone="brand">
                  {t('event.refund.now')}
                </Text>
              )}
            </View>
            <Text {...look} style={struck}>
              {amountKrw ? formatWon(amountKrw) : t('event.refund.nothing')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: space.sm,
  },
  now: {backgroundColor: colors.accent},
  when: {flex: 1},
  struck: {textDecorationLine: 'line-through'},
});
