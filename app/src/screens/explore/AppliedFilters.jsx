import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components';
import {colors, space} from '../../theme';
import {appliedValues} from './wording';

/** The applied values, each removable, then the filters that take one tap. */
export default function AppliedFilters({filters, onChange}) {
  const {t} = useTranslation();
  const shortcuts = [
    !filters.when &&
      !filters.dateFrom && ['presets.tonight', {when: 'tonight'}],
    !filters.joinable && ['joinable.short', {joinable: true}],
    !filters.free && ['free.short', {free: true}],
  ].filter(Boolean);
  return (
    <View style={styles.chips}>
      {appliedValues(filters).map(({title, removal}) => (
        <Chip
          key={title}
          small
          selected
          removable
          title={title}
          label={t('explore.remove', {title})}
          onPress={() => onChange(removal)}
        />
      ))}
      {shortcuts.map(([name, change]) => (
        <Chip
          key={name}
          small
          icon="add"
          iconColor={colors.muted}
          title={t(`explore.${name}`)}
          label={t(`explore.${name}`)}
          onPress={() => onChange(change)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
});
