import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Photo, Touchable} from '../index';
import {colors, radius, space} from '../../theme';

/** One photo large, and the rest as thumbnails that take its place. */
export default function Gallery({photoIds}) {
  const {t} = useTranslation();
  const [pickedId, setPickedId] = useState();
  const shownId = photoIds.includes(pickedId) ? pickedId : photoIds[0];
  const labelOf = id =>
    t('event.photo', {
      number: photoIds.indexOf(id) + 1,
      total: photoIds.length,
    });
  return (
    <View style={styles.gallery}>
      <Photo
        id={shownId}
        size="full"
        label={labelOf(shownId)}
        style={styles.shown}
      />
      {photoIds.length > 1 && (
        <View role="radiogroup" style={styles.thumbs}>
          {photoIds.map(id => (
            <Touchable
              key={id}
              role="radio"
              label={labelOf(id)}
              aria-checked={id === shownId}
              onPress={() => setPickedId(id)}
              style={[styles.thumb, id === shownId && styles.picked]}>
              <Photo id={id} style={styles.fill} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {gap: space.sm},
  shown: {aspectRatio: 1.6, borderRadius: radius.card},
  thumbs: {flexDirection: 'row', gap: space.xs},
  thumb: {
    flex: 1,
    maxWidth: 72,
    aspectRatio: 1,
    padding: 2,
    borderRadius: radius.row + 4,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  picked: {borderColor: colors.brand},
  fill: {flex: 1},
});
