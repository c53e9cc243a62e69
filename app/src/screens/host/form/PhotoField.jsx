import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {ruleOf} from '../../../../../rules/eventFields.js';
import {
  Field,
  Icon,
  Photo,
  Pill,
  Text,
  Touchable,
  chooseAction,
} from '../../../components';
import {colors, radius, space} from '../../../theme';
import {errorText} from '../../../utils/errors';

const MAX_PHOTOS = ruleOf('photoIds').maxItems;

export default function PhotoField({form, upload}) {
  const {t} = useTranslation();
  const [uploadError, setUploadError] = useState();
  const {photoIds} = form.values;
  const change = update =>
    form.setValues(values => ({...values, photoIds: update(values.photoIds)}));

  async function addPhotos() {
    const picked = await upload.pick(MAX_PHOTOS - photoIds.length);
    setUploadError(picked.error);
    change(ids => [...ids, ...picked.photoIds]);
  }

  async function editPhoto(id, index) {
    const choice = await chooseAction({
      title: t('host.form.photo', {number: index + 1}),
      options: [
        index > 0 && {
          value: 'cover',
          label: t('host.form.makeCover'),
          icon: 'star-outline',
        },
        {
          value: 'remove',
          label: t('host.form.removePhoto'),
          icon: 'trash-outline',
          danger: true,
        },
      ].filter(Boolean),
    });
    if (!choice) return;
    const first = choice === 'cover' ? [id] : [];
    change(ids => [...first, ...ids.filter(other => other !== id)]);
  }

  return (
    <Field
      label={t('host.form.photoIds')}
      hint={t('host.form.photosHint', {limit: MAX_PHOTOS})}
      error={errorText(uploadError, 'host') ?? form.errorOf('photoIds')}>
      <View style={styles.tiles}>
        {photoIds.map((id, index) => (
          <Touchable
            key={id}
            label={t('host.form.photo', {number: index + 1})}
            onPress={() => editPhoto(id, index)}
            style={styles.tile}>
            <Photo id={id} style={StyleSheet.absoluteFill} />
            {index === 0 && (
              <Pill label={t('host.form.cover')} style={styles.cover} />
            )}
          </Touchable>
        ))}
        {photoIds.length < MAX_PHOTOS && (
          <Touchable
            label={t(`host.form.${upload.busy ? 'uploading' : 'addPhotos'}`)}
            disabled={upload.busy}
            onPress={addPhotos}
            style={styles.tile}>
            {upload.busy ? (
              <ActivityIndicator aria-hidden color={colors.white} />
            ) : (
              <Icon name="camera-outline" size={24} />
            )}
            <Text variant="caption">{`${photoIds.length}/${MAX_PHOTOS}`}</Text>
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  tile: {
    width: 82,
    height: 82,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    backgroundColor: colors.navyRow,
    overflow: 'hidden',
  },
  cover: {position: 'absolute', left: space.xs, bottom: space.xs},
});
