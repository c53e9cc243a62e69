// Only the device is faked.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@notifee/react-native', () => {
  const {NotifeeApiModule} = require('./nativeTray');
  Object.assign(require('react-native').NativeModules, {NotifeeApiModule});
  const library = jest.requireActual('@notifee/react-native');
  for (const watched of ['requestPermission', 'createTriggerNotification'])
    library.default[watched] = jest.fn(library.default[watched]);
  return library;
});
jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  return {tasks, defineTask: (name, work) => tasks.set(name, work)};
});
jest.mock('expo-background-task', () => {
  const registered = new Set();
  return {
    registered,
    BackgroundTaskResult: {Success: 1, Failed: 2},
    registerTaskAsync: async name => registered.add(name),
    unregisterTaskAsync: async name => registered.delete(name),
  };
});

jest.mock('react-native/Libraries/Modal/Modal', () => require('./nativeModal'));
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
for (const kind of ['Android', 'RCTSingeline', 'RCTMultiline'])
  jest.doMock(
    `react-native/Libraries/Components/TextInput/${kind}TextInputNativeComponent`,
    () => {
      const {commands, NativeTextInput} = require('./nativeTextInput');
      return {__esModule: true, default: NativeTextInput, Commands: commands};
    },
  );

jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock').default;
  return {...mock, __esModule: true};
});
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(() => ({languageTag: 'ko'})),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));
jest.mock('expo-crypto', () => {
  const {createHash, randomUUID} = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
    digestStringAsync: async (algorithm, text) =>
      createHash(algorithm.replace('-', '')).update(text).digest('hex'),
  };
});
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    entries,
    ACCESSIBLE: {},
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, {service}) =>
      entries.set(service, {username, password}),
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
});
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
  getIsolationScope: () => ({clearBreadcrumbs: jest.fn()}),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSigninButton: Object.assign(
    props => require('react').createElement('RNGoogleSigninButton', props),
    {Size: {}},
  ),
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({}));

// Nothing is laid out here, so FlashList is given a tall screen of short rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({x: 0, y: 0, width: 400, height: 900});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({x: 0, y: 0, width: 400, height: 60}),
  };
});
