import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {placeNamedIn, placesStartingWith} from '../../../../../rules/places.js';
import {Field, Row, TextField} from '../../../components';
import {placeName} from '../../../utils/places';

const MOST_SUGGESTIONS = 4;

/** The area, with the places that it may mean until one of them fits the chosen district. */
export default function AreaField({form}) {
  const {t, i18n} = useTranslation();
  const {venueArea, region, district} = form.values;
  const suggestions = useMemo(() => {
    if (district && placeNamedIn(venueArea, {region, district})) return [];
    const nearFirst = [region, undefined].flatMap(within =>
      placesStartingWith(venueArea, within),
    );
    return [...new Set(nearFirst)].slice(0, MOST_SUGGESTIONS);
  }, [venueArea, region, district]);

  const pick = place =>
    form.setValues({
      ...form.values,
      region: place.region,
      district: place.district,
      venueArea:
        placeNamedIn(venueArea, place) === place
          ? venueArea
          : place[i18n.language],
      point: '',
    });

  return (
    <Field>
      <TextField
        label={t('host.form.venueArea')}
        placeholder={t('host.form.venueAreaExample')}
        hint={t(
          `host.form.${suggestions.length > 0 ? 'suggestionsHint' : 'venueAreaHint'}`,
        )}
        {...form.text('venueArea')}
      />
      {suggestions.map(place => (
        <Row
          key={place.id}
          icon="location-outline"
          title={place[i18n.language]}
          value={placeName(place)}
          right={null}
          onPress={() => pick(place)}
        />
      ))}
    </Field>
  );
}
