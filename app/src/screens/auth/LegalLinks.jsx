import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../components/content/Text';
import Touchable from '../../components/controls/Touchable';
import {openPublicPage} from '../../services/otherApps/publicPages';
import {size, space} from '../../theme';

export default function LegalLinks({style}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.links, style]}>
      {['terms', 'privacy'].map(page => (
        <Touchable
          key={page}
          role="link"
          onPress={() => openPublicPage(`/${page}`)}
          style={styles.link}>
          <Text variant="caption" tone="muted" style={styles.text}>
            {t(`auth.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    marginVertical: -space.sm,
  },
  link: {minHeight: size.touch, minWidth: size.touch, justifyContent: 'center'},
  text: {textDecorationLine: 'underline'},
});
