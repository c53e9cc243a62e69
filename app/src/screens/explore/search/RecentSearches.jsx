import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Icon, Text, Touchable} from '../../../components';
import {colors, radius, size, space} from '../../../theme';
import ChipRow from './ChipRow';

export default function RecentSearches({terms, onSearch, onChange}) {
  const {t} = useTranslation();
  if (terms.length === 0) return null;
  return (
    <View>
      <View style={styles.line}>
        <Text variant="section" heading style={styles.title}>
          {t('explore.search.recent')}
        </Text>
        <Button
          small
          variant="text"
          title={t('explore.search.forgetAll')}
          onPress={() => onChange([])}
        />
      </View>
      <ChipRow>
        {terms.map(term => (
          <View key={term} style={styles.line}>
            <View style={styles.capsule} />
            <Touchable onPress={() => onSearch(term)} style={styles.term}>
              <Text variant="caption" bold tone="brand" numberOfLines={1}>
                {term}
              </Text>
            </Touchable>
            <Touchable
              label={t('explore.search.forget', {term})}
              onPress={() =>
                onChange(last => last.filter(each => each !== term))
              }
              style={styles.forget}>
              <Icon name="close" size={14} />
            </Touchable>
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const TARGET = {
  minWidth: size.touch,
  minHeight: size.touch,
  justifyContent: 'center',
};

const styles = StyleSheet.create({
  line: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
  // Drawn as small as a chip, behind two full-size buttons.
  capsule: {
    ...StyleSheet.absoluteFill,
    marginVertical: 6,
    marginRight: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.pill,
  },
  term: {...TARGET, flexShrink: 1, paddingLeft: 14, paddingVertical: space.sm},
  forget: {...TARGET, alignItems: 'center'},
});
