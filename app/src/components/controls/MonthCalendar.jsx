import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import late from '../../navigation/late';
import {BAR_FONT_SCALE, colors, radius, size} from '../../theme';
import {formatDayLong, formatMonth, words} from '../../utils/format';
import {holidayOn} from '../../utils/holidays';
import IconButton from './IconButton';
import Text from '../content/Text';
import Touchable from './Touchable';

// The package's index would add its agenda and timeline to the bundle.
const Calendar = late(() => import('react-native-calendars/src/calendar'));

// The library memoises its days, so their state reaches them by context.
const CalendarProps = createContext(null);

const THEME = {weekVerticalMargin: 1, calendarBackground: colors.clear};

function MonthBar({month, addMonth}) {
  const {t} = useTranslation();
  const {minDay} = useContext(CalendarProps);
  const firstDay = month.toString('yyyy-MM-01');
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('common.calendar.previous')}
          disabled={firstDay <= minDay}
          onPress={() => addMonth(-1)}
        />
        <View style={styles.fill}>
          <Text variant="section" center aria-live="polite">
            {formatMonth(firstDay)}
          </Text>
          <View aria-hidden style={[styles.row, styles.legend]}>
            <View style={styles.dot} />
            <Text variant="pill" tone="muted">
              {t('explore.date.holidays')}
            </Text>
          </View>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('common.calendar.next')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {words().weekdays.map(name => (
          <Text
            key={name}
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            variant="caption"
            tone="muted"
            center
            style={styles.fill}>
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Day({date: {dateString, day}}) {
  const {minDay, from, to, days, noteOf, onPick} = useContext(CalendarProps);
  const selected = days
    ? days.includes(dateString)
    : Boolean(from) && from <= dateString && dateString <= to;
  const note = noteOf?.(dateString);
  const holiday = holidayOn(dateString);
  const ink = color => (selected ? colors.white : color);
  return (
    <Touchable
      role="checkbox"
      label={[formatDayLong(dateString), holiday, note?.label]
        .filter(Boolean)
        .join(', ')}
      aria-checked={selected}
      disabled={dateString < minDay}
      onPress={() => onPick(dateString)}
      style={[styles.day, selected && styles.selected]}>
      <Text variant="label" color={ink(holiday ? colors.danger : colors.ink)}>
        {day}
      </Text>
      {Boolean(holiday) && (
        <View
          style={[
            styles.dot,
            styles.corner,
            {backgroundColor: ink(colors.danger)},
          ]}
        />
      )}
      {noteOf && (
        <Text variant="pill" color={ink(colors.muted)}>
          {note?.text ?? ' '}
        </Text>
      )}
    </Touchable>
  );
}

/**
 * A month of YYYY-MM-DD days from `minDay` on, with `from` to `to` selected, or else `days`.
 * `noteOf(day)` may give {text, label}: a small line under the number, and how it is read out.
 */
export default function MonthCalendar({from, to = from, ...props}) {
  return (
    <CalendarProps value={{from, to, ...props}}>
      <Calendar
        current={from > props.minDay ? from : props.minDay}
        hideExtraDays
        customHeader={MonthBar}
        dayComponent={Day}
        theme={THEME}
        style={styles.calendar}
      />
    </CalendarProps>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  day: {
    alignSelf: 'stretch',
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
  },
  dot: {
    width: 5,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  corner: {position: 'absolute', top: 6, right: 6},
  legend: {justifyContent: 'center', gap: 4},
  selected: {backgroundColor: colors.brand},
});
