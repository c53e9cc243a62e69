import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {Button, Header, IconButton, Surface, Text} from '../../components';
import {modalStack} from '../../components/modals/modalStack';
import useIsOnScreen from '../../hooks/useIsOnScreen';
import {keepAwake} from '../../services/device/keepAwake';
import {colors, space} from '../../theme';
import {createRepeatGate, TICK_MS} from './repeatGate';
import Scanner from './scanner/Scanner';

/** The camera under the door's header. `onQr` gets each QR once for as long as it stays in view. */
export default function Viewfinder({
  camera,
  onCamera,
  onQr,
  title,
  subtitle,
  children,
}) {
  const {t} = useTranslation();
  const onScreen = useIsOnScreen();
  const {problem, hasTorch} = camera;
  const [torch, setTorch] = useState(false);
  const [tries, setTries] = useState(0);
  const [gate] = useState(createRepeatGate);

  useEffect(() => (onScreen ? keepAwake() : undefined), [onScreen]);
  useEffect(() => {
    const timer = setInterval(gate.tick, TICK_MS);
    return () => clearInterval(timer);
  }, [gate]);

  function readFrame(texts) {
    // Behind a sheet or a dialog, nobody would see the verdict.
    if (modalStack.get().length > 0) texts.forEach(gate.keepKnown);
    else texts.filter(gate.isNew).forEach(text => onQr(text));
  }

  const hasSettings = problem === 'denied' && Platform.OS !== 'web';
  const allowIn = hasSettings ? 'allowInSettings' : 'allowInBrowser';
  const remedy = hasSettings
    ? {
        title: t('door.camera.openSettings'),
        onPress: () => Linking.openSettings(),
      }
    : {title: t('common.retry'), onPress: () => setTries(tries + 1)};

  return (
    <Surface navy style={styles.view}>
      <Scanner
        key={tries}
        active={onScreen}
        torch={torch}
        onState={onCamera}
        onCodes={readFrame}
      />
      <Header
        bare
        back
        title={title}
        subtitle={subtitle}
        style={styles.header}
        right={
          hasTorch && (
            <IconButton
              role="switch"
              aria-checked={torch}
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              color={torch ? colors.amber : undefined}
              label={t('door.camera.torch')}
              onPress={() => setTorch(!torch)}
            />
          )
        }>
        {children}
      </Header>
      {problem ? (
        <ScrollView contentContainerStyle={styles.problem}>
          <Text variant="bar" center>
            {t(`door.camera.${problem}`)}
          </Text>
          <Text tone="muted" center>
            {t(
              problem === 'denied'
                ? `door.camera.${allowIn}`
                : 'door.camera.otherWays',
            )}
          </Text>
          <Button small round {...remedy} />
        </ScrollView>
      ) : (
        <View style={styles.aim}>
          <View style={styles.frame} />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    minHeight: 230,
    backgroundColor: colors.brandDeep,
  },
  header: {gap: 0, paddingBottom: space.xs, backgroundColor: colors.scrim},
  problem: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
  aim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
  },
  frame: {
    height: '100%',
    maxHeight: 240,
    aspectRatio: 1,
    borderWidth: 4,
    borderRadius: 28,
    borderColor: colors.white,
  },
});
