import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {colors, radius} from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** A picture when there is a `uri`, over an icon or the name's first letter. */
export default function Avatar({
  name,
  uri,
  icon,
  size = 44,
  color = colors.navyRow,
  style,
}) {
  const [initial] = Array.from(name ?? '');
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: color},
        style,
      ]}>
      {icon || !initial ? (
        <Icon name={icon ?? 'person'} size={size * 0.48} color={colors.white} />
      ) : (
        <Text
          bold
          allowFontScaling={false}
          color={colors.white}
          style={{fontSize: size * 0.4, lineHeight: size * 0.6}}>
          {initial.toUpperCase()}
        </Text>
      )}
      {Boolean(uri) && (
        <Image
          source={{uri}}
          alt=""
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
