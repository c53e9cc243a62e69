import assert from 'node:assert/strict';
import {test} from 'node:test';
import {nodeOutput} from './tools.testkit.js';

const COMPLETE = {
  EXPO_PUBLIC_API_URL: 'https://party.example',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  ANDROID_KEYSTORE_FILE: '/keys/upload.jks',
  ANDROID_KEYSTORE_PASSWORD: 'store-password',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'key-password',
};
const NOTHING = Object.fromEntries(
  Object.keys(COMPLETE).map(name => [name, '']),
);

const check = (platform, build, settings) =>
  nodeOutput(['../scripts/phoneSettings.js', platform, build], {env: settings});

const refusedNames = (platform, settings) =>
  check(platform, 'release', settings).then(
    () => [],
    error => error.stderr.match(/(?<=^error: )\w+/gm),
  );

test("complete settings pass, and give Google's URL scheme for iOS", async () => {
  assert.equal(await check('android', 'release', COMPLETE), '');
  assert.equal(
    await check('ios', 'release', COMPLETE),
    'com.googleusercontent.apps.1-ios\n',
  );
});

test('a debug build needs no settings', async () => {
  assert.equal(await check('ios', 'debug', NOTHING), '\n');
});

test('a release names every setting that it lacks', async () => {
  const names = Object.keys(COMPLETE);
  assert.deepEqual(
    await refusedNames('android', NOTHING),
    names.filter(name => !name.includes('_IOS_')),
  );
  assert.deepEqual(
    await refusedNames('ios', NOTHING),
    names.filter(name => !name.startsWith('ANDROID_')),
  );
});

for (const [platform, name, value] of [
  ['android', 'EXPO_PUBLIC_API_URL', 'http://party.example'],
  ['ios', 'EXPO_PUBLIC_API_URL', 'http://party.example'],
  [
    'ios',
    'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
    'com.googleusercontent.apps.1-ios',
  ],
  ['android', 'ANDROID_KEYSTORE_FILE', '/home/me/.android/debug.keystore'],
  ['android', 'ANDROID_KEY_ALIAS', 'AndroidDebugKey'],
]) {
  test(`an ${platform} release refuses ${name}=${value}`, async () => {
    assert.deepEqual(
      await refusedNames(platform, {...COMPLETE, [name]: value}),
      [name],
    );
  });
}
