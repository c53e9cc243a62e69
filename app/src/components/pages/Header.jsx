import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {goBack} from '../../navigation/go';
import {BAR_FONT_SCALE, colors, radius, size, space} from '../../theme';
import Doodles from './Doodles';
import IconButton from '../controls/IconButton';
import Surface from './Surface';
import Text from '../content/Text';

/**
 * The patterned navy header. `back` is true or 'close'; `middle` takes the title's place, and
 * `children` go under it; `bare` drops the background, for a page that is navy already.
 */
export default function Header({
  title,
  subtitle,
  back,
  onBack = goBack,
  left,
  middle,
  right,
  bare,
  titleStyle,
  style,
  children,
}) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const closes = back === 'close';
  // An empty side keeps a title centred.
  const keepsSide = content => Boolean(content || !middle);
  return (
    <Surface
      navy
      style={[
        styles.header,
        !bare && styles.filled,
        {paddingTop: top + space.ms},
        style,
      ]}>
      {!bare && <Doodles />}
      {Boolean(title || middle || back || left || right) && (
        <View style={styles.bar}>
          {keepsSide(back || left) && (
            <View style={styles.side}>
              {back ? (
                <IconButton
                  icon={closes ? 'close' : 'chevron-back'}
                  label={t(closes ? 'common.close' : 'common.back')}
                  onPress={() => onBack()}
                />
              ) : (
                left
              )}
            </View>
          )}
          <View style={styles.titles}>
            {middle}
            {Boolean(title) && (
              <Text
                variant="bar"
                heading
                center
                numberOfLines={2}
                maxFontSizeMultiplier={BAR_FONT_SCALE}
                style={titleStyle}>
                {title}
              </Text>
            )}
            {Boolean(subtitle) && (
              <Text
                variant="caption"
                tone="muted"
                center
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_FONT_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
          {keepsSide(right) && (
            <View style={[styles.side, styles.end]}>{right}</View>
          )}
        </View>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.md, paddingBottom: space.ms, gap: space.md},
  filled: {
    paddingBottom: 20,
    backgroundColor: colors.brand,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    gap: space.sm,
  },
  side: {
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  end: {justifyContent: 'flex-end'},
  titles: {flex: 1},
});
