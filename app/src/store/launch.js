import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import {reloadWhenOtherTabChanges} from '../services/browser/browserPage';
import {probeServer} from '../services/connection/http';
import {
  hurryLive,
  isWaitingTurn,
  onLive,
  stopLive,
} from '../services/connection/live';
import {online, watchNetwork} from '../services/connection/network';
import {restoreServerClock} from '../services/connection/serverClock';
import {
  loadServerOptions,
  restoreServerOptions,
} from '../services/connection/serverOptions';
import {settleOwedLogout} from '../services/signIn/session';
import {registerFeatures, restoreAccount, USER_KEY} from './account';
import {repeatRunningReads} from './api';
import store from './index';
import {userLeft} from './sessionSlice';

function catchUp(action) {
  store.dispatch(action);
  hurryLive();
  settleOwedLogout();
  loadServerOptions();
}

// Each of these may follow a time in which changes went unheard.
function refreshOnReturn(dispatch, {onFocus, onOnline}) {
  const appState = AppState.addEventListener(
    'change',
    state => state === 'active' && catchUp(onFocus()),
  );
  const stopOnline = online.subscribe(
    isOnline => isOnline && !isWaitingTurn() && catchUp(onOnline()),
  );
  const stopGaps = onLive('connect', ({afterGap}) => {
    if (!afterGap) return;
    dispatch(repeatRunningReads());
    dispatch(onOnline());
  });
  return () => {
    appState.remove();
    stopOnline();
    stopGaps();
  };
}

/** Restores what the device has saved, and keeps it fresh until `stop`. */
export function launch(loadFeatures) {
  registerFeatures(loadFeatures);
  store.dispatch(userLeft());
  const stops = [
    setupListeners(store.dispatch, refreshOnReturn),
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
