import {GoogleSigninButton} from '@react-native-google-signin/google-signin';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import config from '../../config';
import useServerOptions from '../../hooks/useServerOptions';
import {askGoogleForIdToken} from '../../services/signIn/google';

/**
 * Drawn by Google's own library, because its branding rules forbid a restyled logo.
 * `onSignIn` takes a function that resolves the ID token.
 */
export default function GoogleButton({busy, onSignIn}) {
  const {t} = useTranslation();
  const options = useServerOptions();
  if (options?.demo && !config.googleWebClientId) return null;
  return (
    <GoogleSigninButton
      accessibilityLabel={t('auth.google')}
      size={GoogleSigninButton.Size.Wide}
      color="light"
      disabled={busy}
      onPress={() => onSignIn(askGoogleForIdToken)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {width: '100%'}});
