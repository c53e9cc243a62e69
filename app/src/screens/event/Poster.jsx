import {LinearGradient} from 'expo-linear-gradient';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Photo, Pill, Touchable} from '../../components';
import {BAR_HEIGHT} from '../../components/pages/DetailPage';
import {go} from '../../navigation/go';
import {colors, size, space} from '../../theme';
import Scene from '../../components/event/Scene';

/** How much of it shows above the card that overlaps it. */
export const posterHeight = ({photoIds}) => (photoIds.length > 0 ? 380 : 180);

/** The top of an event's page: its drawing, or its first photo whole, which opens them all. */
export default function Poster({event: {id, type, businessId, photoIds}}) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const [firstId] = photoIds;
  return (
    <>
      {firstId ? (
        <Photo id={firstId} blurRadius={24} style={styles.blurred} />
      ) : (
        <View aria-hidden style={styles.scene}>
          <Scene type={type} businessId={businessId} />
        </View>
      )}
      <LinearGradient
        colors={[colors.shade, colors.shadeClear]}
        style={[styles.shade, {height: top + size.overlap}]}
      />
      {Boolean(firstId) && (
        <Touchable
          label={t('event.photos.open', {count: photoIds.length})}
          onPress={() => go('EventPhotos', {eventId: id})}
          style={[styles.whole, {top: top + BAR_HEIGHT}]}>
          <Photo
            id={firstId}
            size="full"
            contentFit="contain"
            style={styles.photo}
          />
          <Pill icon="expand" label={photoIds.length} style={styles.count} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  blurred: {flex: 1, opacity: 0.6, transform: [{scale: 1.2}]},
  scene: {flex: 1},
  // Keeps the bar's white buttons readable on any picture.
  shade: {position: 'absolute', top: 0, left: 0, right: 0},
  whole: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: size.pictureOverlap + space.ms,
  },
  photo: {flex: 1, borderRadius: 0, backgroundColor: colors.clear},
  count: {position: 'absolute', right: 0, bottom: 0},
});
