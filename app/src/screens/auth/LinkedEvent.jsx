import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/content/Icon';
import Text from '../../components/content/Text';
import Touchable from '../../components/controls/Touchable';
import Surface from '../../components/pages/Surface';
import {Cover} from '../../navigation/afterWelcome';
import {openPublicPage} from '../../services/otherApps/publicPages';
import {colors, radius, space} from '../../theme';

/** Names the event that signing in leads to, and opens its public page. */
export default function LinkedEvent({event}) {
  const {t} = useTranslation();
  const {id, title, when, where, price, notice, photoId} = event;
  return (
    <Touchable
      role="link"
      label={[
        title,
        when,
        where,
        notice ?? price,
        t('auth.linked.details'),
      ].join(', ')}
      onPress={() => openPublicPage(`/e/${id}`)}>
      <Surface style={styles.card}>
        <View style={styles.picture}>
          <Cover
            event={{...event, photoIds: photoId ? [photoId] : []}}
            style={styles.cover}
          />
        </View>
        <View style={styles.words}>
          <Text variant="section">{title}</Text>
          <Text>{when}</Text>
          <Text variant="caption" tone="muted">
            {where}
          </Text>
          <Text bold tone={notice ? 'danger' : 'ink'}>
            {notice ?? price}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    marginTop: space.sm,
    padding: space.ms,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  picture: {
    width: 64,
    height: 88,
    borderRadius: radius.row,
    backgroundColor: colors.input,
  },
  cover: {flex: 1},
  words: {flex: 1, gap: 2},
});
