import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, size, space} from '../../theme';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import Surface from '../pages/Surface';
import Text from '../content/Text';

export default function SheetFrame({
  title,
  onClose,
  onReset,
  footer,
  scroll = true,
  style,
  children,
}) {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const side = onReset ? styles.wideSide : styles.side;
  return (
    <Surface style={[styles.sheet, {paddingBottom: bottom}, style]}>
      <View style={styles.bar}>
        <View style={side}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => onClose()}
          />
        </View>
        <Text
          variant="bar"
          heading
          center
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        <View style={side}>
          {onReset && (
            <Button
              small
              variant="text"
              title={t('common.reset')}
              onPress={onReset}
            />
          )}
        </View>
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Surface>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.white,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  side: {minWidth: size.touch},
  wideSide: {minWidth: 68},
  title: {flex: 1},
  body: {padding: space.md, gap: space.ms},
  footer: {padding: space.md, paddingTop: space.sm, gap: space.sm},
});
