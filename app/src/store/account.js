import i18n from '../locales';
import {resetPageAddress} from '../services/browser/browserPage';
import {identifyForCrashes, reportCrash} from '../services/device/crashReports';
import {
  keepDeviceCopy,
  readDeviceValue,
  writeDeviceValue,
} from '../services/storage/deviceStore';
import {startLive, stopLive} from '../services/connection/live';
import {
  closeSession,
  openSession,
  sessionInCookie,
} from '../services/signIn/session';
import {keepsTokenAfterWipe} from '../services/signIn/tokenVault';
import {openUserStore, wipeUserStore} from '../services/storage/userStore';
import {api} from './api';
import store from './index';
import {restoreSavedQueries} from './savedQueries';
import {userLeft, userLoaded} from './sessionSlice';

export const USER_KEY = 'user';

// Past this the sign-in screen shows, and a late answer still signs in.
const COOKIE_WAIT_MS = 2000;

let loadFeatures;
let leaving = null;

export const currentUser = () => store.getState().session.user;

/** `load` gives the features whose `logoutWarning` and `onSignOut` take part in signing out. */
export function registerFeatures(load) {
  loadFeatures = load;
}

// One feature's failure must not keep a person signed in.
async function askFeatures(hook, argument) {
  const answers = await Promise.all(
    (await loadFeatures()).map(async feature => {
      try {
        return await feature[hook]?.(argument);
      } catch (error) {
        reportCrash(error);
      }
    }),
  );
  return answers.filter(answer => typeof answer === 'string');
}

async function enter(user, reply) {
  await openSession({
    userId: user.id,
    reply,
    onRefused: ({accountDeleted}) =>
      signOut(
        accountDeleted ? {notice: i18n.t('me.deletion.done')} : {forced: true},
      ),
  });
  await openUserStore(user.id);
  store.dispatch(api.util.resetApiState());
  store.dispatch(restoreSavedQueries());
  identifyForCrashes(user.id);
  startLive();
  store.dispatch(userLoaded(user));
}

async function forgetPerson() {
  stopLive();
  identifyForCrashes(null);
  await Promise.all([
    writeDeviceValue(USER_KEY, null),
    closeSession(),
    wipeUserStore(),
  ]);
}

async function signInByCookie() {
  const reply = await sessionInCookie();
  if (reply && !currentUser()) await signIn(reply);
}

/** Needs no network. Keychain tokens with no user beside them are left from an earlier install. */
export async function restoreAccount() {
  const user = await readDeviceValue(USER_KEY);
  if (user) return enter(user);
  await forgetPerson();
  if (keepsTokenAfterWipe)
    await Promise.race([
      signInByCookie(),
      new Promise(resolve => setTimeout(resolve, COOKIE_WAIT_MS)),
    ]);
}

/** Takes the reply of /auth/google or /auth/signup. */
export async function signIn(reply) {
  await leaving;
  await writeDeviceValue(USER_KEY, reply.user);
  await enter(reply.user, reply);
}

/** Keeps a changed profile or role, for example after joining a business. */
export function updateUser(user) {
  const known = currentUser();
  if (user.id !== known?.id || JSON.stringify(user) === JSON.stringify(known))
    return;
  store.dispatch(userLoaded(user));
  keepDeviceCopy(USER_KEY, user);
}

/** What the person would lose by logging out now, as sentences. */
export const logoutWarnings = () => askFeatures('logoutWarning');

async function leave({forced = false, notice}) {
  const lead = notice ?? (forced ? i18n.t('auth.sessionEnded') : null);
  const notices = [lead, ...(await askFeatures('onSignOut', {forced}))].filter(
    Boolean,
  );
  store.dispatch(userLeft(notices));
  await forgetPerson();
  store.dispatch(api.util.resetApiState());
  // After a forced sign-out the address stays, so that signing in again returns to it.
  if (!forced) resetPageAddress();
}

/** Clears everything of the account from the device, with or without a network. */
export function signOut(options = {}) {
  leaving ??= leave(options).finally(() => {
    leaving = null;
  });
  return leaving;
}
