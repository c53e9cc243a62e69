import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components';
import {colors, radius, space} from '../../../theme';
import {formatDay} from '../../../utils/format';
import WeekEvent from './WeekEvent';

export default function WeekGrid({week}) {
  const {t} = useTranslation();
  return (
    <View style={styles.grid}>
      {week.days.map(day => {
        const events = week.eventsOn(day);
        const isToday = day === week.today;
        return (
          <View
            key={day}
            role="group"
            aria-label={formatDay(day)}
            style={[
              styles.day,
              events.length > 0 && styles.busy,
              isToday && styles.today,
            ]}>
            <Text variant="label" heading center style={styles.name}>
              {isToday ? t('host.week.today') : formatDay(day)}
            </Text>
            {events.map(event => (
              <WeekEvent key={event.id} event={event} stacked />
            ))}
            {events.length === 0 && (
              <Text variant="caption" tone="muted" center>
                {t('host.week.free')}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {minHeight: 240, flexDirection: 'row', gap: space.xs},
  day: {
    flex: 2,
    gap: 6,
    padding: space.xs,
    borderRadius: radius.row + space.xs,
    backgroundColor: colors.input,
  },
  busy: {flex: 3},
  today: {backgroundColor: colors.accent},
  name: {paddingVertical: 6},
});
