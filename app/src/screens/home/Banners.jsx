import {LinearGradient} from 'expo-linear-gradient';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon, Photo, Surface, Text, Touchable} from '../../components';
import Cover from '../../components/event/Cover';
import {go} from '../../navigation/go';
import {colors, radius, size, space} from '../../theme';

const ACROSS = {start: {x: 0, y: 0}, end: {x: 1, y: 0}};

function Banner({banner, width}) {
  const {i18n} = useTranslation();
  const {screen, ...params} = banner.target;
  const worded = name =>
    (i18n.language === 'en' && banner[`${name}En`]) || banner[name];
  const hasPhoto = Boolean(banner.photoId);
  return (
    <Touchable
      onPress={() =>
        go(screen, screen === 'Explore' ? {...params, all: true} : params)
      }
      style={[styles.slide, {width}]}>
      <Surface navy={hasPhoto} style={styles.banner}>
        {hasPhoto && (
          <Photo id={banner.photoId} size="full" style={styles.photo} />
        )}
        <LinearGradient
          {...ACROSS}
          colors={
            hasPhoto
              ? [colors.brandDeep, colors.scrim]
              : [colors.accent, colors.blush]
          }
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.words}>
          <Text variant="section">{worded('title')}</Text>
          {Boolean(worded('subtitle')) && (
            <Text variant="caption" tone="muted">
              {worded('subtitle')}
            </Text>
          )}
        </View>
        {!hasPhoto &&
          (params.type ? (
            <Cover event={params} style={styles.cover} />
          ) : (
            <Icon name="heart" color={colors.time} size={36} />
          ))}
      </Surface>
    </Touchable>
  );
}

/** Swiped one by one. The counter is a button too, for those who cannot swipe. */
export default function Banners({banners}) {
  const {t} = useTranslation();
  const scroll = useRef(null);
  const column = Math.min(useWindowDimensions().width, size.column);
  // Known before layout, so that a banner is not swapped from under a finger.
  const [width, setWidth] = useState(column - 2 * space.md);
  const [scrolledTo, setScrolledTo] = useState(0);
  const total = banners.length;
  const number = Math.min(scrolledTo + 1, total);
  return (
    <View
      onLayout={({nativeEvent}) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
      style={styles.frame}>
      <ScrollView
        ref={scroll}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({nativeEvent}) =>
          setScrolledTo(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {banners.map(banner => (
          <Banner key={banner.id} banner={banner} width={width} />
        ))}
      </ScrollView>
      {total > 1 && (
        <Touchable
          label={t('home.nextBanner', {number, total})}
          onPress={() =>
            scroll.current?.scrollTo({x: (number % total) * width})
          }
          style={styles.next}>
          <Text variant="pill" color={colors.white} style={styles.counter}>
            {`${number} / ${total}`}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radius.card, overflow: 'hidden'},
  slide: {flexGrow: 1},
  banner: {
    flexGrow: 1,
    minHeight: 92,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.md,
    paddingRight: 60,
  },
  photo: {...StyleSheet.absoluteFill, borderRadius: 0},
  cover: {width: 60, height: 60},
  words: {flex: 1},
  next: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'flex-end',
    padding: space.sm,
  },
  counter: {
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.row,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
});
