import {GoogleSignin} from '@react-native-google-signin/google-signin';
import config from '../../config';

/** Shows Google's account picker. Resolves the ID token, or null if the person backs out. */
export async function askGoogleForIdToken() {
  GoogleSignin.configure({
    webClientId: config.googleWebClientId,
    iosClientId: config.googleIosClientId || undefined,
  });
  await GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: true});
  const answer = await GoogleSignin.signIn();
  if (answer.type !== 'success') return null;
  // Only the token is needed. Forgetting the account brings the picker back after a logout.
  await GoogleSignin.signOut();
  return answer.data.idToken;
}
