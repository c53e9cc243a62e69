import {Image} from 'expo-image';
import {StyleSheet} from 'react-native';
import {colors, radius} from '../../theme';
import photoUrl from '../../utils/photoUrl';

/** An uploaded photo in its 'list' or 'full' size. Without a `label` it is decoration. */
export default function Photo({id, size, label = '', style, ...imageProps}) {
  return (
    <Image
      source={{uri: photoUrl(id, size)}}
      accessibilityLabel={label}
      accessible={Boolean(label)}
      recyclingKey={id}
      cachePolicy="memory-disk"
      style={[styles.photo, style]}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    borderRadius: radius.row,
    backgroundColor: colors.input,
    overflow: 'hidden',
  },
});
