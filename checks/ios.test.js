import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import sharp from 'sharp';
import {listFiles} from '../scripts/files.js';
import {APP_DIR, ROOT} from '../scripts/run.js';
import {outputOf, readJson, readText} from './tools.testkit.js';

const TARGET = path.join(APP_DIR, 'ios/OfflineParty');

const info = plist.default.parse(readText(TARGET, 'Info.plist'));
const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj(APP_DIR);
const usageKeys = Object.keys(info).filter(key =>
  key.endsWith('UsageDescription'),
);

test('the app asks only for the permissions it uses, and for approximate location', () => {
  assert.deepEqual(usageKeys, [
    'NSCameraUsageDescription',
    // The geolocation library requires this text. The app asks for "when in use" only.
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // For "Save Image" in the share sheet.
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.equal(info.NSLocationDefaultAccuracyReduced, true);
});

test("the only background work is the library's task, under its own identifier", () => {
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  const [identifier, ...others] = info.BGTaskSchedulerPermittedIdentifiers;
  assert.deepEqual(others, []);
  const sources = listFiles(
    path.join(ROOT, 'node_modules/expo-background-task/ios'),
  );
  assert.ok(sources.some(file => readText(file).includes(`"${identifier}"`)));
});

test('the name and each reason are given in Korean and English', () => {
  assert.deepEqual(info.CFBundleLocalizations, ['ko', 'en']);
  for (const [language, letters] of [
    ['ko', '[가-힣]'],
    ['en', '[a-z]'],
  ]) {
    const strings = readText(
      TARGET,
      `Supporting/${language}.lproj/InfoPlist.strings`,
    );
    for (const key of ['CFBundleDisplayName', ...usageKeys]) {
      assert.match(strings, new RegExp(`^${key} = ".*${letters}.*";$`, 'm'));
    }
  }
});

test('a release allows no plain HTTP', () => {
  assert.deepEqual(
    {...info.NSAppTransportSecurity},
    {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false},
  );
});

test('the app uses the scene life cycle, without which an Xcode 27 build crashes at launch', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(
    readText(TARGET, 'AppDelegate.swift'),
    /ExpoReactNativeFactoryProvider/,
  );
});

test("the link scheme, the icon font and the version are the app's", () => {
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [
    readJson('app.json').expo.scheme,
  ]);
  assert.deepEqual(
    info.UIAppFonts,
    listFiles('node_modules/@react-native-vector-icons/ionicons/fonts').map(
      file => path.basename(file),
    ),
  );
  for (const build of ['Debug', 'Release']) {
    assert.equal(
      project.getBuildProperty('MARKETING_VERSION', build),
      readJson(ROOT, 'package.json').version,
    );
  }
});

test("a build phase checks the settings and fills in Google's URL scheme", async () => {
  const phases = project
    .getFirstTarget()
    .firstTarget.buildPhases.map(
      ({value}) =>
        project.hash.project.objects.PBXShellScriptBuildPhase[value]
          ?.shellScript,
    );
  assert.ok(
    phases.some(script => script?.includes('$SRCROOT/apply-settings.sh')),
  );
  await outputOf('sh', ['-n', 'ios/apply-settings.sh']);
  const [, index] = readText('ios/apply-settings.sh').match(
    /:CFBundleURLTypes:(\d):CFBundleURLSchemes:0/,
  );
  assert.equal(info.CFBundleURLTypes[index].CFBundleURLName, 'google-sign-in');
});

test('the pictures exist, and the icon is one that the App Store takes', async () => {
  const assets = path.join(TARGET, 'Images.xcassets');
  const pictureOf = set =>
    path.join(
      assets,
      set,
      readJson(assets, set, 'Contents.json').images[0].filename,
    );
  const [, splash] = readText(TARGET, 'SplashScreen.storyboard').match(
    / image="(\w+)"/,
  );
  assert.ok(existsSync(pictureOf(`${splash}.imageset`)));
  const {width, height, hasAlpha} = await sharp(
    pictureOf('AppIcon.appiconset'),
  ).metadata();
  assert.deepEqual(
    {width, height, hasAlpha},
    {width: 1024, height: 1024, hasAlpha: false},
  );
});
