import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Button, Doodles, Header, Surface, Text} from '../../components';
import useBottomInset from '../../hooks/useBottomInset';
import {chooseLanguage, LANGUAGES} from '../../locales';
import {colors, radius, space} from '../../theme';

/** The patterned navy page with a white panel at its foot, which every sign-in step shares. */
export default function SignInPanel({title, text, hero, onBack, children}) {
  const {i18n} = useTranslation();
  const paddingBottom = useBottomInset() + space.sm;
  const other = LANGUAGES.find(({value}) => value !== i18n.language);
  return (
    <Surface navy style={styles.page}>
      <Doodles />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={styles.scroll}>
          <Header
            bare
            back={Boolean(onBack)}
            onBack={onBack}
            right={
              <Button
                small
                round
                variant="secondary"
                icon="globe-outline"
                title={other.label}
                onPress={() => chooseLanguage(other.value)}
              />
            }
          />
          <View style={styles.hero}>
            <Text variant="screen" heading style={styles.title}>
              {title}
            </Text>
            <Text tone="muted" style={styles.text}>
              {text}
            </Text>
            {hero}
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
