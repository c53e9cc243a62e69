import NetInfo from '@react-native-community/netinfo';
import config from '../../config';
import {createObservable} from '../../utils/observable';

const PROBE_EVERY_MS = 3000;

/** Whether our own server answers. Every reply and every failed call updates it. */
export const online = createObservable(true);

/** `probe` calls the server; it runs when the device's link changes, and repeatedly while offline. */
export function watchNetwork(probe) {
  NetInfo.configure({
    reachabilityUrl: `${config.apiUrl}/health`,
    // The app's own calls are the measure, so NetInfo need not poll beside them.
    reachabilityShouldRun: () => false,
  });
  let wasConnected = true;
  const stopNetInfo = NetInfo.addEventListener(({isConnected}) => {
    const connected = isConnected !== false;
    if (connected !== wasConnected) probe();
    wasConnected = connected;
  });
  const timer = setInterval(() => online.get() || probe(), PROBE_EVERY_MS);
  return () => {
    stopNetInfo();
    clearInterval(timer);
  };
}
