import {randomUUID} from 'expo-crypto';
import {readValue, writeValue} from '../../services/storage/userStore';

const KEY = 'door:deviceId';

/** Tells the server which scans came from one door. It is random, and lasts until logout. */
export function deviceId() {
  // On a full disk it lasts until the app closes.
  if (!readValue(KEY)) writeValue(KEY, randomUUID()).catch(() => {});
  return readValue(KEY);
}
