import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import config from '../../config';
import useServerOptions from '../../hooks/useServerOptions';
import {askGoogleForIdToken} from '../../services/signIn/google';

/** `onSignIn` takes a function that resolves the ID token. */
export default function GoogleButton({busy, onSignIn}) {
  const {t} = useTranslation();
  const options = useServerOptions();
  if (options?.demo && !config.googleWebClientId) return null;
  return (
    <Button
      variant="outline"
      icon="logo-google"
      title={t('auth.google')}
      busy={busy}
      onPress={() => onSignIn(askGoogleForIdToken)}
    />
  );
}
