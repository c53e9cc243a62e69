import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState} from '../../components';
import {space} from '../../theme';
import {looseningText} from './wording';

const MAX_OFFERS = 3;

/** An empty result, with the closest searches that do find something. */
export default function NothingFound({filters, loosenings = [], onChange}) {
  const {t} = useTranslation();
  const names = Object.keys(filters);
  if (names.length === 0)
    return (
      <EmptyState title={t('home.empty.title')} hint={t('home.empty.hint')} />
    );
  const clearing = Object.fromEntries(names.map(name => [name, null]));
  return (
    <EmptyState
      icon="search-outline"
      title={t('explore.noMatch.title')}
      hint={t('explore.noMatch.hint')}>
      <View style={styles.offers}>
        {loosenings.slice(0, MAX_OFFERS).map((loosening, index) => (
          <Button
            key={loosening.kind}
            small
            round
            variant={index === 0 ? 'primary' : 'outline'}
            title={looseningText(loosening)}
            onPress={() => onChange(loosening.change)}
          />
        ))}
        <Button
          small
          variant="text"
          title={t('explore.noMatch.clear')}
          onPress={() => onChange(clearing)}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  offers: {alignSelf: 'stretch', gap: space.sm, marginTop: space.ms},
});
