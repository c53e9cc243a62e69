import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../components/controls/Button';
import Doodles from '../../components/pages/Doodles';
import IconButton from '../../components/controls/IconButton';
import Surface from '../../components/pages/Surface';
import Text from '../../components/content/Text';
import {chooseLanguage, LANGUAGES} from '../../locales';
import {colors, radius, space} from '../../theme';
import LinkedEvent from './LinkedEvent';

/** The patterned navy page with a white panel at its foot, which every sign-in step shares. */
export default function SignInPanel({
  title,
  text,
  hero,
  event,
  onBack,
  children,
}) {
  const {t, i18n} = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, space.md) + space.sm;
  const other = LANGUAGES.find(({value}) => value !== i18n.language);
  return (
    <Surface navy style={styles.page}>
      <Doodles />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={styles.scroll}>
          <View style={[styles.bar, {marginTop: insets.top}]}>
            {onBack && (
              <IconButton
                icon="chevron-back"
                label={t('common.back')}
                onPress={onBack}
              />
            )}
            <Button
              small
              round
              variant="secondary"
              icon="globe-outline"
              title={other.label}
              onPress={() => chooseLanguage(other.value)}
              style={styles.language}
            />
          </View>
          <View style={styles.hero}>
            <Text variant="screen" heading style={styles.title}>
              {title}
            </Text>
            <Text tone="muted" style={styles.text}>
              {text}
            </Text>
            {event ? <LinkedEvent event={event} /> : hero}
          </View>
          <Surface style={[styles.panel, {paddingBottom}]}>{children}</Surface>
        </ScrollView>
      </KeyboardAvoidingView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.brand},
  fill: {flex: 1},
  scroll: {flexGrow: 1},
  bar: {flexDirection: 'row', padding: space.ms},
  language: {marginLeft: 'auto'},
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
  },
  title: {fontSize: 30, lineHeight: 42},
  text: {fontSize: 16, lineHeight: 24},
  panel: {
    padding: space.lg,
    gap: space.ms,
    backgroundColor: colors.white,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
});
