import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, size, space} from '../../theme';
import Dock from './Dock';
import Doodles from './Doodles';
import Header from './Header';
import PageScroll from './PageScroll';

export const BAR_HEIGHT = size.touch + 2 * space.ms;

/**
 * The first child overlaps a navy top, or a `picture` of `pictureHeight`. Once it is scrolled up to
 * the bar, that turns solid and shows `scrolledTitle`. `action` (an ActionCapsule) floats at the bottom.
 * For a list, `children` is a function of {top, onScroll}, which puts `top` first in its header.
 */
export default function DetailPage({
  title,
  scrolledTitle = title,
  picture,
  pictureHeight = BAR_HEIGHT,
  action,
  onRefresh,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const [actionHeight, setActionHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const onScroll = ({nativeEvent}) =>
    setIsScrolled(nativeEvent.contentOffset.y > pictureHeight - BAR_HEIGHT);
  const overlap = picture ? size.pictureOverlap : size.overlap;
  const top = (
    <View
      style={[
        styles.top,
        {height: insets.top + pictureHeight + overlap, marginBottom: -overlap},
      ]}>
      {picture ?? <Doodles />}
    </View>
  );
  return (
    <View style={styles.page}>
      <Header
        back
        bare={Boolean(picture) && !isScrolled}
        title={isScrolled ? scrolledTitle : title}
        style={styles.bar}
        {...headerProps}
      />
      {typeof children === 'function' ? (
        children({top, onScroll})
      ) : (
        <PageScroll
          onRefresh={onRefresh}
          onScroll={onScroll}
          scrollEventThrottle={16}
          extraBottom={action ? actionHeight + space.sm : 0}>
          {top}
          <View style={styles.body}>{children}</View>
        </PageScroll>
      )}
      {Boolean(action) && (
        <Dock
          onLayout={event => setActionHeight(event.nativeEvent.layout.height)}>
          {action}
        </Dock>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingBottom: space.ms,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  top: {
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  body: {paddingHorizontal: space.md, gap: space.ms},
});
