import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, Notice, Text} from '../../../components';
import ChipRow from './ChipRow';
import {nameOfPlace} from './meanings';
import useSuggestions from './useSuggestions';

/** Where to start when nothing is typed. */
export default function BusiestPlaces({onExplore}) {
  const {t} = useTranslation();
  const places = useSuggestions('');
  return (
    <>
      {places.length > 0 && (
        <View>
          <Text variant="section" heading>
            {t('explore.search.busiest')}
          </Text>
          <ChipRow>
            {places.map(({id, count}) => (
              <Chip
                key={id}
                small
                title={nameOfPlace(id)}
                count={count}
                onPress={() => onExplore({q: nameOfPlace(id), when: 'week'})}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <Notice icon="bulb-outline" text={t('explore.search.tip')} />
    </>
  );
}
