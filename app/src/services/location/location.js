import Geolocation from '@react-native-community/geolocation';
import {AppState, PermissionsAndroid, Platform} from 'react-native';
import {FIX_OPTIONS, readFailure, readFix} from './locationFix';

// The library's own timer runs on while iOS shows its permission question, so it is only a backstop.
const BACKSTOP_MS = 120_000;

// Left to itself, the library would ask Android for precise location too.
async function askAndroid() {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const answer = await PermissionsAndroid.request(
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  return answer === RESULTS.GRANTED;
}

/** Resolves {position}, rounded to about 1 km, or {failure: 'denied' | 'unavailable'}. */
export async function findRoughPosition() {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && !(await askAndroid())) return {failure: 'denied'};
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  let timer;
  let listener;
  const outcome = await new Promise(resolve => {
    const timeWhile = appState => {
      clearTimeout(timer);
      if (appState === 'active')
        timer = setTimeout(
          () => resolve({failure: 'unavailable'}),
          FIX_OPTIONS.timeout,
        );
    };
    timeWhile('active');
    listener = AppState.addEventListener('change', timeWhile);
    Geolocation.getCurrentPosition(
      fix => resolve(readFix(fix)),
      error => resolve(readFailure(error)),
      {...FIX_OPTIONS, timeout: BACKSTOP_MS},
    );
  });
  clearTimeout(timer);
  listener.remove();
  return outcome;
}
