import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {entries as keychain} from 'react-native-keychain';
import {refusedPresentations} from './nativeModal';
import {fieldCommands} from './nativeTextInput';
import {NotifeeApiModule} from './nativeTray';

// Expo swaps in its native fetch, and the server's test kit needs a working one.
Object.defineProperty(globalThis, 'fetch', {value: globalThis.nodeFetch});

configure({asyncUtilTimeout: 15_000});

// Real replies arrive whenever they do, which is never inside act().
const logError = console.error;
console.error = (message, ...rest) =>
  /not wrapped in act|not configured to support act/.test(message) ||
  logError(message, ...rest);

// Every test starts on a newly installed app.
beforeEach(async () => {
  globalThis.testNetwork.reset();
  keychain.clear();
  fieldCommands.length = 0;
  await NotifeeApiModule.cancelAllNotifications();
  await AsyncStorage.clear();
});

afterEach(() => expect(refusedPresentations.splice(0)).toEqual([]));

// react-native-modal says this in every file that opens a sheet.
const logWarning = console.warn;
console.warn = (message, ...rest) =>
  /^InteractionManager has been deprecated/.test(message) ||
  logWarning(message, ...rest);
