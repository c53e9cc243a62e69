import {useTranslation} from 'react-i18next';
import {ruleOf} from '../../../../../rules/eventFields.js';
import {districtAt, mayLieIn} from '../../../../../rules/eventPlace.js';
import {REGION_IDS} from '../../../../../rules/fields.js';
import {regionById} from '../../../../../rules/regions.js';
import {readPoint} from '../../../../../rules/typedPoint.js';
import {Choice, TextField} from '../../../components';
import {useHostVenuesQuery} from '../../../store/hostApi';
import {districtName, placeName, regionName} from '../../../utils/places';
import AreaField from './AreaField';
import {pointText, venueValues} from './formValues';
import Pair from './Pair';
import PickerField from './PickerField';
import Switch from './Switch';

function EarlierVenues({form}) {
  const {t} = useTranslation();
  const venues = useHostVenuesQuery().currentData?.items ?? [];
  if (venues.length === 0) return null;
  const {district, venueName} = form.values;
  const hasNamesake = venue =>
    venues.some(
      other => other !== venue && other.venueName === venue.venueName,
    );
  return (
    <Choice
      label={t('host.form.earlierVenues')}
      options={venues.map((venue, value) => ({
        value,
        icon: 'time-outline',
        label: hasNamesake(venue)
          ? `${venue.venueName} (${districtName(venue.district)})`
          : venue.venueName,
      }))}
      value={venues.findIndex(
        venue => venue.district === district && venue.venueName === venueName,
      )}
      onChange={index =>
        form.setValues({...form.values, ...venueValues(venues[index])})
      }
    />
  );
}

function PlacePicker({form, name, ids, nameOf, changeFor}) {
  const {t} = useTranslation();
  const value = form.values[name];
  return (
    <PickerField
      label={t(`host.form.${name}`)}
      shown={nameOf(value)}
      error={form.errorOf(name)}>
      {close => (
        <Choice
          hint={ids.length === 0 && t('host.form.regionFirst')}
          options={ids.map(id => ({value: id, label: nameOf(id)}))}
          value={value}
          onChange={id => {
            if (id !== value)
              form.setValues({...form.values, ...changeFor(id)});
            close();
          }}
        />
      )}
    </PickerField>
  );
}

export default function VenueFields({form}) {
  const {t} = useTranslation();
  const {values} = form;
  const districts = regionById(values.region)?.districts ?? [];
  const pin = readPoint(values.point);

  function changePoint(point) {
    const read = readPoint(point);
    const isElsewhere =
      read && !(values.district && mayLieIn(read, values.district));
    form.setValues({...values, point, ...(isElsewhere && districtAt(read))});
  }

  return (
    <>
      <EarlierVenues form={form} />
      <AreaField form={form} />
      <Pair>
        <PlacePicker
          form={form}
          name="region"
          ids={REGION_IDS}
          nameOf={regionName}
          changeFor={region => ({region, district: ''})}
        />
        <PlacePicker
          form={form}
          name="district"
          ids={districts.map(({id}) => id)}
          nameOf={districtName}
          changeFor={district => ({district})}
        />
      </Pair>
      <TextField label={t('host.form.venueName')} {...form.text('venueName')} />
      <TextField
        label={t('host.form.address')}
        hint={t(
          `host.form.${values.addressPublic ? 'venueAreaHint' : 'addressHint'}`,
        )}
        limit={ruleOf('address').maxLength}
        {...form.text('address')}
      />
      <Switch form={form} name="addressPublic" />
      <TextField
        label={t('host.form.point')}
        placeholder={t('host.form.example', {example: '37.5563, 126.9236'})}
        hint={t(`host.form.${pin ? 'pointRead' : 'pointHint'}`, {
          point: pointText(pin),
          place: placeName(values),
        })}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.text('point')}
        onChangeText={changePoint}
      />
    </>
  );
}
