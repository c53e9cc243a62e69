import {
  AppState,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import {withoutQueries} from '../device/crashReports';
import {findRoughPosition} from './location';

// The installed library's own JavaScript runs, over a stand-in for its native half.
jest.mock('@react-native-community/geolocation', () => {
  require('react-native').NativeModules.RNCGeolocation = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
  };
  return jest.requireActual('@react-native-community/geolocation');
});

const native = NativeModules.RNCGeolocation;
const CITY_HALL = {coords: {latitude: 37.56649, longitude: 126.97812}};

function onAndroid(answer) {
  jest.replaceProperty(Platform, 'OS', 'android');
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
}

afterEach(() => {
  jest.useRealTimers();
  Platform.OS = 'ios';
  native.getCurrentPosition.mockReset();
});

test('Android is asked for approximate location only, and the fix is rounded', async () => {
  const request = onAndroid('granted');
  native.getCurrentPosition.mockImplementation((options, found) =>
    found(CITY_HALL),
  );
  expect(await findRoughPosition()).toEqual({
    position: {lat: 37.57, lng: 126.98},
  });
  expect(request).toHaveBeenLastCalledWith(
    'android.permission.ACCESS_COARSE_LOCATION',
  );
  expect(native.setConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  expect(native.getCurrentPosition.mock.lastCall[0].enableHighAccuracy).toBe(
    false,
  );
});

test('a refusal on Android never reaches the library', async () => {
  onAndroid('never_ask_again');
  expect(await findRoughPosition()).toEqual({failure: 'denied'});
  expect(native.getCurrentPosition).not.toHaveBeenCalled();
});

test('iOS asks for use in front only, and reports a refusal', async () => {
  native.getCurrentPosition.mockImplementation((options, found, failed) =>
    failed({code: 1}),
  );
  expect(await findRoughPosition()).toEqual({failure: 'denied'});
  expect(native.setConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
  });
});

test('no fix in 10 s fails, not counting the time that the permission question is up', async () => {
  jest.useFakeTimers();
  const listen = jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({remove() {}});
  const settled = jest.fn();
  findRoughPosition().then(settled);
  const [, setAppState] = listen.mock.lastCall;
  setAppState('inactive');
  await jest.advanceTimersByTimeAsync(30_000);
  setAppState('active');
  await jest.advanceTimersByTimeAsync(9_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith({failure: 'unavailable'});
});

test("a near-me request leaves no position in a crash report's trail", () => {
  const report = url => ({breadcrumbs: [{category: 'xhr', data: {url}}]});
  expect(withoutQueries(report('/events?lat=37.57&lng=126.98'))).toEqual(
    report('/events'),
  );
});
