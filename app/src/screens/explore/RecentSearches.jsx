import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, IconButton, Row, Text} from '../../components';
import {colors, radius} from '../../theme';

export default function RecentSearches({terms, onSearch, onChange}) {
  const {t} = useTranslation();
  if (terms.length === 0)
    return (
      <EmptyState
        icon="search-outline"
        title={t('explore.search.introTitle')}
        hint={t('explore.search.introHint')}
      />
    );
  return (
    <>
      <View style={styles.line}>
        <Text variant="section" heading style={styles.fill}>
          {t('explore.search.recent')}
        </Text>
        <Button
          small
          variant="text"
          title={t('explore.search.forgetAll')}
          onPress={() => onChange([])}
        />
      </View>
      {terms.map(term => (
        <View key={term} style={[styles.line, styles.term]}>
          <Row
            icon="time-outline"
            title={term}
            label={term}
            right={null}
            onPress={() => onSearch(term)}
            style={styles.fill}
          />
          <IconButton
            icon="close"
            color={colors.muted}
            label={t('explore.search.forget', {term})}
            onPress={() => onChange(terms.filter(each => each !== term))}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  term: {borderRadius: radius.row, backgroundColor: colors.white},
  fill: {flex: 1},
});
