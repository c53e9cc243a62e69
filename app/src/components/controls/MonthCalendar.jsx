import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
// The package's index would add its agenda and timeline to the bundle.
import Calendar from 'react-native-calendars/src/calendar';
import {colors, radius, size} from '../../theme';
import {formatDayLong, formatMonth} from '../../utils/format';
import IconButton from './IconButton';
import Text from '../content/Text';
import Touchable from './Touchable';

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
        <Text variant="section" center aria-live="polite" style={styles.fill}>
          {formatMonth(firstDay)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('common.calendar.next')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {t('common.time.weekdays')
          .split(' ')
          .map(name => (
            <Text
              key={name}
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
  const {minDay, from, to, noteOf, onPick} = useContext(CalendarProps);
  const selected = Boolean(from) && from <= dateString && dateString <= to;
  const note = noteOf?.(dateString);
  return (
    <Touchable
      role="checkbox"
      label={[formatDayLong(dateString), note?.label]
        .filter(Boolean)
        .join(', ')}
      aria-checked={selected}
      disabled={dateString < minDay}
      onPress={() => onPick(dateString)}
      style={[styles.day, selected && styles.selected]}>
      <Text variant="label" color={selected ? colors.white : colors.ink}>
        {day}
      </Text>
      {noteOf && (
        <Text variant="pill" color={selected ? colors.white : colors.muted}>
          {note?.text ?? ' '}
        </Text>
      )}
    </Touchable>
  );
}

/**
 * A month of YYYY-MM-DD days from `minDay` on, with `from` to `to` selected.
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
  selected: {backgroundColor: colors.brand},
});
