import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useObservable from '../../hooks/useObservable';
import useStoredValue from '../../hooks/useStoredValue';
import {wayToHomeScreen} from '../../services/browser/homeScreen';
import {space} from '../../theme';
import {Button, Card, Text} from '../index';

/** Goes beside a ticket. Draws nothing once answered, or where the app cannot be added. */
export default function HomeScreenOffer({style}) {
  const {t} = useTranslation();
  const way = useObservable(wayToHomeScreen);
  const [isDismissed, setDismissed] = useStoredValue(
    'homeScreenOffer:dismissed',
    false,
  );
  if (!way || isDismissed) return null;
  return (
    <Card title={t('common.homeScreen.title')} style={style}>
      <Text>
        {t(way.ask ? 'common.homeScreen.why' : 'common.homeScreen.how')}
      </Text>
      <View style={styles.buttons}>
        <Button
          small
          variant="text"
          title={t('common.homeScreen.dismiss')}
          onPress={() => setDismissed(true)}
        />
        {way.ask && (
          <Button small title={t('common.homeScreen.add')} onPress={way.ask} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
