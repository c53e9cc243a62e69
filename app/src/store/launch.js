import {AppState} from 'react-native';
import {reloadWhenOtherTabChanges} from '../services/browser/browserPage';
import {probeServer} from '../services/connection/http';
import {hurryLive, onLive, stopLive} from '../services/connection/live';
import {online, watchNetwork} from '../services/connection/network';
import {restoreServerClock} from '../services/connection/serverClock';
import {
  loadServerOptions,
  restoreServerOptions,
} from '../services/connection/serverOptions';
import {settleOwedLogout} from '../services/signIn/session';
import {registerFeatures, restoreAccount, USER_KEY} from './account';
import {api, refreshWatched} from './api';
import store from './index';
import {userLeft} from './sessionSlice';

const {onFocus, onOnline} = api.internalActions;

function catchUp(action) {
  store.dispatch(action);
  hurryLive();
  settleOwedLogout();
  loadServerOptions();
}

/** Restores what the device has saved, and keeps it fresh until `stop`. */
export function launch(features) {
  registerFeatures(features);
  store.dispatch(userLeft());
  const appState = AppState.addEventListener(
    'change',
    state => state === 'active' && catchUp(onFocus()),
  );
  const stops = [
    () => appState.remove(),
    online.subscribe(isOnline => isOnline && catchUp(onOnline())),
    onLive(
      'connect',
      ({afterGap}) => afterGap && store.dispatch(refreshWatched()),
    ),
    watchNetwork(probeServer),
    reloadWhenOtherTabChanges(USER_KEY),
    stopLive,
  ];
  return {
    restored: Promise.all([restoreServerClock(), restoreServerOptions()])
      .then(restoreAccount)
      .then(settleOwedLogout),
    stop: () => stops.forEach(stop => stop()),
  };
}
