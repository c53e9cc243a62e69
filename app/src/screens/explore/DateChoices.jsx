import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DATE_PRESETS, presetFilter} from '../../../../rules/finding.js';
import {koreaDay} from '../../../../rules/koreaTime.js';
import {Text, Touchable} from '../../components';
import MonthCalendar from '../../components/controls/MonthCalendar';
import useNow from '../../hooks/useNow';
import {colors, radius, size, space} from '../../theme';
import {ANY_DATE, dayPicked} from './filters';

function Preset({title, count, selected, onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={
        count === undefined ? title : `${title}, ${t('explore.count', {count})}`
      }
      onPress={onPress}
      style={[styles.preset, selected && styles.selected]}>
      <Text
        variant="caption"
        bold
        color={selected ? colors.white : colors.brand}>
        {title}
      </Text>
      <Text variant="pill" color={selected ? colors.white : colors.muted}>
        {count ?? ' '}
      </Text>
    </Touchable>
  );
}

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
          <Preset
            key={preset}
            title={t(`explore.presets.${preset}`)}
            count={counts?.presets[preset]}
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
  presets: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  preset: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.pill,
  },
  selected: {backgroundColor: colors.brand},
});
