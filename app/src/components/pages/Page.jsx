import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import {colors, space} from '../../theme';
import Doodles from './Doodles';
import Header from './Header';
import PageScroll from './PageScroll';
import Surface from './Surface';

/**
 * A header, a body and a `footer` that stays above the keyboard. Other props go to Header.
 * `scroll={false}` is for a body that is a list; `navy` inverts the page for forms and settings.
 */
export default function Page({
  navy,
  patterned,
  scroll = true,
  scrollRef,
  onRefresh,
  headerContent,
  footer,
  children,
  ...headerProps
}) {
  const paddingBottom = useBottomInset();
  return (
    <Surface navy={navy} style={[styles.page, navy && styles.navy]}>
      {patterned && <Doodles />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header bare={navy} {...headerProps}>
          {headerContent}
        </Header>
        {scroll ? (
          <PageScroll
            ref={scrollRef}
            onRefresh={onRefresh}
            contentStyle={styles.body}>
            {children}
          </PageScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={[styles.footer, {paddingBottom}]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  navy: {backgroundColor: colors.brand},
  fill: {flex: 1},
  body: {padding: space.md, gap: space.ms},
  footer: {paddingHorizontal: space.md, paddingTop: space.sm, gap: space.sm},
});
