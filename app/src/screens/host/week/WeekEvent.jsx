import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Pill, Text} from '../../../components';
import InstantMark from '../../../components/event/InstantMark';
import useNow from '../../../hooks/useNow';
import {go} from '../../../navigation/go';
import {radius, space} from '../../../theme';
import {formatNight, formatTime} from '../../../utils/format';
import eventState from '../eventState';
import SeatBalance from '../SeatBalance';

/** `stacked` is for a narrow column of the week's grid. */
export default function WeekEvent({event, stacked}) {
  const {t} = useTranslation();
  const {name, tone, isOver, hasGuests} = eventState(event, useNow());
  const {toAnswer, checkedIn} = event.counts;
  const notes = [
    formatNight(event.startsAt),
    checkedIn > 0 && t('host.event.checkedIn', event.counts),
  ].filter(Boolean);
  return (
    <Card
      onPress={() => go('HostEvent', {eventId: event.id})}
      style={stacked && styles.cell}>
      <View style={styles.head}>
        <View style={stacked ? styles.lines : styles.line}>
          <Text variant="section" style={styles.time}>
            {formatTime(event.startsAt)}
          </Text>
          <Text
            variant="label"
            numberOfLines={stacked ? 3 : 2}
            style={styles.title}>
            {event.title}
          </Text>
        </View>
        {name !== 'open' && (
          <Pill tone={tone} label={t(`host.state.${name}`)} />
        )}
        {toAnswer > 0 && (
          <Pill
            tone="warning"
            label={t('host.week.toAnswer', {count: toAnswer})}
          />
        )}
        {event.approval === 'instant' && hasGuests && !isOver && (
          <InstantMark />
        )}
      </View>
      {notes.length > 0 && (
        <Text variant="caption" tone="muted">
          {notes.join(' · ')}
        </Text>
      )}
      {hasGuests && <SeatBalance event={event} stacked={stacked} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: {padding: 10, borderRadius: radius.row},
  head: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  line: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  lines: {width: '100%'},
  time: {flexShrink: 0},
  title: {flexShrink: 1},
});
