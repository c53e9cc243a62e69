import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components';
import {space} from '../../theme';
import SheetPill from './SheetPill';

/** Region, date, type and near me. They wrap rather than cut a long value or large text. */
export default function FilterPills({filters, nearMe, onOpen, onToggleNear}) {
  const {t} = useTranslation();
  return (
    <View style={styles.pills}>
      {['region', 'date', 'type'].map(kind => (
        <SheetPill key={kind} kind={kind} filters={filters} onOpen={onOpen} />
      ))}
      <Chip
        fill
        role="switch"
        icon="navigate"
        title={t('explore.near.title')}
        selected={nearMe.isOn}
        busy={nearMe.isOn && !nearMe.near}
        onPress={onToggleNear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: space.md,
    paddingTop: space.ms,
    paddingBottom: space.xs,
  },
});
