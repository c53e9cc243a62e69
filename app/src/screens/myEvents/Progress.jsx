import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  END_REASONS,
  hasTicket,
  holdsSeat,
  isActive,
  isUnpaid,
} from '../../../../rules/application.js';
import {toMs} from '../../../../rules/koreaTime.js';
import {Card, Icon, Text} from '../../components';
import useNow from '../../hooks/useNow';
import {colors, space} from '../../theme';
import {formatDayTime, formatWon} from '../../utils/format';
import {isOver} from '../../components/application/stage';

function stepsSoFar({steps, checkedInAt}) {
  const checkIn = checkedInAt ? [{kind: 'checked_in', at: checkedInAt}] : [];
  return [...steps, ...checkIn].sort((a, b) => toMs(a.at) - toMs(b.at));
}

function stepsAhead(application, now) {
  const {refundOwedKrw, checkedInAt, waitUntil} = application;
  if (!isActive(application)) return refundOwedKrw > 0 ? ['refund'] : [];
  if (checkedInAt || isOver(application, now)) return [];
  const isSeated = hasTicket(application) || holdsSeat(application);
  return [
    isUnpaid(application) && 'pay',
    !isSeated && (waitUntil ? 'seat' : 'answer'),
    'enter',
  ].filter(Boolean);
}

function Step({icon, color, title, detail, isAhead, isLast}) {
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <Icon name={icon} size={20} color={color} />
        {!isLast && <View style={styles.thread} />}
      </View>
      <View style={[styles.words, !isLast && styles.spaced]}>
        <Text variant="label" tone={isAhead ? 'muted' : 'ink'}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

/** The steps so far with their times and amounts, then those still to come. */
export default function Progress({application}) {
  const {t} = useTranslation();
  const now = useNow();
  const done = stepsSoFar(application).map(({kind, at, amountKrw}) => {
    const ends = END_REASONS.includes(kind);
    const amount = !ends && amountKrw > 0 && formatWon(amountKrw);
    return {
      icon: ends ? 'close-circle' : 'checkmark-circle',
      color: ends ? colors.danger : colors.success,
      title: [t(`myEvents.steps.${kind}`), amount].filter(Boolean).join(' · '),
      detail: formatDayTime(at),
    };
  });
  const ahead = stepsAhead(application, now).map((kind, index) => ({
    icon: index === 0 ? 'radio-button-on' : 'ellipse-outline',
    color: index === 0 ? colors.brand : colors.outline,
    title: t(`myEvents.ahead.${kind}`),
    detail: t(`myEvents.ahead.${index === 0 ? 'next' : 'later'}`),
    isAhead: index > 0,
  }));
  const steps = [...done, ...ahead];
  return (
    <Card title={t('myEvents.progress')}>
      <View role="list">
        {steps.map((step, index) => (
          <Step key={index} {...step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: space.ms},
  rail: {alignItems: 'center'},
  thread: {flex: 1, width: 2, backgroundColor: colors.border},
  words: {flex: 1},
  spaced: {paddingBottom: space.ms},
});
