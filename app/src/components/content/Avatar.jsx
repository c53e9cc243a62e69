import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius} from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** The picture at `uri`, on white in case it is transparent. Failing that, an icon or the name's first letter. */
export default function Avatar({
  name,
  uri,
  icon,
  size = 44,
  color = colors.navyRow,
  style,
}) {
  const [initial] = Array.from(name ?? '');
  const [failedUri, setFailedUri] = useState();
  const hasPicture = Boolean(uri) && uri !== failedUri;
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: hasPicture ? colors.white : color,
        },
        style,
      ]}>
      {hasPicture ? (
        <Image
          source={{uri}}
          alt=""
          recyclingKey={uri}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : icon || !initial ? (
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
