import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from '../../../components';
import {BAR_FONT_SCALE, colors, radius, space} from '../../../theme';
import {formatDayLong, formatWeekday} from '../../../utils/format';

const MAX_DOTS = 4;

export default function DayStrip({week}) {
  const {t} = useTranslation();
  return (
    <View role="tablist" style={styles.strip}>
      {week.days.map(day => {
        const selected = day === week.day;
        const color = selected ? colors.brand : colors.white;
        const events = week.eventsOn(day);
        return (
          <Touchable
            key={day}
            role="tab"
            aria-selected={selected}
            label={t('host.week.day', {
              day: formatDayLong(day),
              count: events.length,
            })}
            onPress={() => week.choose(day)}
            style={[styles.day, selected && styles.selected]}>
            <Text
              variant="pill"
              color={color}
              maxFontSizeMultiplier={BAR_FONT_SCALE}>
              {day === week.today ? t('host.week.today') : formatWeekday(day)}
            </Text>
            <Text
              variant="section"
              color={color}
              maxFontSizeMultiplier={BAR_FONT_SCALE}>
              {Number(day.slice(-2))}
            </Text>
            <View style={styles.dots}>
              {events.slice(0, MAX_DOTS).map(({id}) => (
                <View key={id} style={[styles.dot, {backgroundColor: color}]} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Into the header's padding, so that each day is 44 wide on the narrowest phone.
  strip: {flexDirection: 'row', marginHorizontal: -10},
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.row,
  },
  selected: {backgroundColor: colors.white},
  dots: {height: space.sm, flexDirection: 'row', alignItems: 'center', gap: 2},
  dot: {width: 5, height: 5, borderRadius: radius.round},
});
