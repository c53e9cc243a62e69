import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DATE_PRESETS, presetFilter} from '../../../../rules/finding.js';
import {koreaDay} from '../../../../rules/koreaTime.js';
import {Chip} from '../../components';
import MonthCalendar from '../../components/MonthCalendar';
import useNow from '../../hooks/useNow';
import {ANY_DATE, dayPicked} from './filters';

export default function DateChoices({draft, counts, onEdit}) {
  const {t} = useTranslation();
  const now = useNow();
  const today = koreaDay(now);
  const {dateFrom, dateTo} = draft.when ? presetFilter(draft.when, now) : draft;
  const noteOf = day => {
    const count = counts?.days[day];
    return count && day >= today
      ? {text: count, label: t('explore.count', {count})}
      : undefined;
  };
  return (
    <>
      <View role="radiogroup" style={styles.presets}>
        {DATE_PRESETS.map(preset => (
          <Chip
            key={preset}
            small
            role="radio"
            title={t(`explore.presets.${preset}`)}
            count={counts && `(${counts.presets[preset]})`}
            selected={draft.when === preset}
            onPress={() =>
              onEdit({...ANY_DATE, when: draft.when !== preset && preset})
            }
          />
        ))}
      </View>
      <MonthCalendar
        minDay={today}
        from={dateFrom}
        to={dateTo}
        noteOf={noteOf}
        onPick={day => onEdit(dayPicked(draft, day))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -6,
  },
});
