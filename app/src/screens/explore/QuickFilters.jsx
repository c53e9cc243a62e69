import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components';
import {space} from '../../theme';
import SheetPill from './SheetPill';

/** The lesser filters. Tonight is a date, so once chosen it shows in the date's pill instead. */
export default function QuickFilters({filters, onChange, onOpen}) {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}>
      {!filters.when && !filters.dateFrom && (
        <Chip
          fill
          small
          title={t('explore.presets.tonight')}
          onPress={() => onChange({when: 'tonight'})}
        />
      )}
      {['joinable', 'instant'].map(name => (
        <Chip
          key={name}
          fill
          small
          role="switch"
          title={t(`explore.${name}`)}
          selected={Boolean(filters[name])}
          onPress={() => onChange({[name]: !filters[name]})}
        />
      ))}
      {['time', 'price'].map(kind => (
        <SheetPill
          key={kind}
          small
          kind={kind}
          filters={filters}
          onOpen={onOpen}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {flexGrow: 1, gap: 6, paddingHorizontal: space.md},
});
