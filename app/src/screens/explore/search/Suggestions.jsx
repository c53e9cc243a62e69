import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {placeById} from '../../../../../rules/places.js';
import {districtById} from '../../../../../rules/regions.js';
import {Card, Icon, Row} from '../../../components';
import {dotted, starredRating} from '../../../components/event/wording';
import i18n from '../../../locales';
import {go} from '../../../navigation/go';
import {colors, radius, space} from '../../../theme';
import {districtName, placeName, regionName} from '../../../utils/places';
import {nameOfPlace} from './meanings';
import useSuggestions from './useSuggestions';

const whole = region => i18n.t('explore.region.whole', {region});

function whereIs(place) {
  const otherNames = i18n.language === 'ko' && place.otherNames.slice(0, 2);
  return dotted(placeName(place), otherNames && otherNames.join(', '));
}

const ROWS = {
  region: ({id}) => ({
    icon: 'map',
    title: whole(regionName(id)),
    filters: {region: [id]},
  }),
  place: ({id}) => ({
    icon: 'location',
    title: nameOfPlace(id),
    subtitle: whereIs(placeById(id)),
    filters: {q: nameOfPlace(id)},
  }),
  district: ({id}) => ({
    icon: 'map',
    title: whole(districtName(id)),
    subtitle: regionName(districtById(id).region),
    filters: {district: [id]},
  }),
  business: business => ({
    icon: 'storefront',
    title: business.name,
    subtitle: starredRating(business),
  }),
};

export default function Suggestions({term, onExplore}) {
  const {t} = useTranslation();
  const rows = useSuggestions(term).map(item => ({
    ...item,
    ...ROWS[item.kind](item),
  }));
  if (rows.length === 0) return null;
  return (
    <Card style={styles.card}>
      {rows.map(({id, icon, title, subtitle, count, filters}) => (
        <Row
          key={`${icon}:${id}`}
          left={
            <View style={styles.disc}>
              <Icon name={icon} size={18} color={filters && colors.place} />
            </View>
          }
          title={title}
          subtitle={subtitle}
          value={t('explore.shortCount', {count})}
          right={null}
          onPress={() =>
            filters ? onExplore(filters) : go('Business', {businessId: id})
          }
          style={styles.row}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: space.sm, gap: 0},
  row: {paddingHorizontal: 0, paddingVertical: space.sm},
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.input,
  },
});
