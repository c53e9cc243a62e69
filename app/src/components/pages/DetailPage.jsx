import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import {colors, size, space} from '../../theme';
import Header from './Header';
import PageScroll from './PageScroll';

/** The first child overlaps the header, and `action` (an ActionCapsule) floats at the bottom. */
export default function DetailPage({
  action,
  onRefresh,
  children,
  ...headerProps
}) {
  const bottom = useBottomInset();
  const [actionHeight, setActionHeight] = useState(0);
  return (
    <View style={styles.page}>
      <Header back style={styles.header} {...headerProps} />
      <PageScroll
        onRefresh={onRefresh}
        extraBottom={action ? actionHeight + space.md : 0}
        contentStyle={styles.body}>
        {children}
      </PageScroll>
      {Boolean(action) && (
        <View
          onLayout={event => setActionHeight(event.nativeEvent.layout.height)}
          style={[styles.action, {bottom}]}>
          {action}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  // On the scroll view the margin would count twice in browsers, which style its refresh wrapper too.
  header: {paddingBottom: size.overlap + space.ms, marginBottom: -size.overlap},
  body: {paddingHorizontal: space.md, gap: space.ms},
  action: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    gap: space.sm,
  },
});
