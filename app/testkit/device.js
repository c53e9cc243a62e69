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
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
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
