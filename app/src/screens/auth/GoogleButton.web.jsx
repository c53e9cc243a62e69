import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {inAppBrowserOf} from '../../../../rules/inAppBrowsers.js';
import Notice from '../../components/feedback/Notice';
import useServerOptions from '../../hooks/useServerOptions';
import {drawGoogleButton} from '../../services/signIn/google';
import {size} from '../../theme';
import InAppBrowser from './InAppBrowser';

function DrawnByGoogle({onSignIn}) {
  const {t, i18n} = useTranslation();
  const clientId = useServerOptions()?.googleWebClientId;
  const slot = useRef(null);
  const [failed, setFailed] = useState(false);
  const hear = useEffectEvent(idToken => onSignIn(async () => idToken));

  useEffect(() => {
    if (!clientId || failed) return;
    drawGoogleButton(slot.current, {
      clientId,
      locale: i18n.language,
      onIdToken: idToken => hear(idToken),
    }).catch(() => setFailed(true));
  }, [clientId, failed, i18n.language]);

  if (failed)
    return (
      <Notice
        tone="danger"
        text={t('errors.google_failed')}
        action={{title: t('common.retry'), onPress: () => setFailed(false)}}
      />
    );
  return clientId ? <View ref={slot} style={styles.slot} /> : null;
}

export default function GoogleButton({onSignIn}) {
  const app = inAppBrowserOf(navigator.userAgent);
  return app ? (
    <InAppBrowser app={app} />
  ) : (
    <DrawnByGoogle onSignIn={onSignIn} />
  );
}

const styles = StyleSheet.create({
  slot: {minHeight: size.touch, alignItems: 'center'},
});
