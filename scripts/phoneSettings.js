// node scripts/phoneSettings.js android|ios debug|release
// Gradle and Xcode run this. It reads the settings as the bundler does, from the environment and
// app/.env.local, stops a release build that lacks any, and prints Google's URL scheme for iOS.
// With `link-host` alone, it prints the host whose shared links the app takes.
import {loadProjectEnv} from '@expo/env';
import {APP_DIR, exitWithReason} from './run.js';

const GOOGLE_CLIENT_ID = {
  pattern: /^[\w-]+\.apps\.googleusercontent\.com$/,
  hint: 'a client id that ends in .apps.googleusercontent.com',
};
const EVERY_RELEASE = {
  EXPO_PUBLIC_API_URL: {
    pattern: /^https:\/\/[^\s/]+/,
    hint: "the server's https:// address",
  },
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT_ID,
};
const RELEASE_SETTINGS = {
  android: {
    ...EVERY_RELEASE,
    ANDROID_KEYSTORE_FILE: {
      pattern: /^(?!.*debug\.keystore$)./,
      hint: 'the path of the upload keystore, never the debug one',
    },
    ANDROID_KEYSTORE_PASSWORD: {pattern: /./, hint: "the keystore's password"},
    ANDROID_KEY_ALIAS: {
      pattern: /^(?!androiddebugkey$)./i,
      hint: "the upload key's name, never the debug key's",
    },
    ANDROID_KEY_PASSWORD: {pattern: /./, hint: "the key's password"},
  },
  ios: {...EVERY_RELEASE, EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: GOOGLE_CLIENT_ID},
};

const [platform, build] = process.argv.slice(2);
const isRelease = build !== 'debug';
// Gradle takes the signing settings from the environment alone, so no file may supply them here.
const fromEnvironment = {...process.env};
loadProjectEnv(APP_DIR, {
  mode: isRelease ? 'production' : 'development',
  silent: true,
});
const setting = name =>
  (name.startsWith('EXPO_PUBLIC_') ? process.env : fromEnvironment)[name] ?? '';

const linkHost =
  URL.parse(setting('EXPO_PUBLIC_API_URL'))?.hostname ?? 'localhost';
if (platform === 'link-host') {
  console.log(linkHost);
  process.exit();
}

const problems = Object.entries(isRelease ? RELEASE_SETTINGS[platform] : {})
  .filter(([name, {pattern}]) => !pattern.test(setting(name)))
  .map(
    ([name, {hint}]) =>
      `error: ${name} must be ${hint}. See docs/operators/phones.md.`,
  );
if (problems.length > 0) {
  exitWithReason(new Error(problems.join('\n')));
}
if (platform === 'ios') {
  // Xcode fixes the entitlements before any script runs, so this one can only be checked.
  if (isRelease && setting('LINK_HOST') !== linkHost) {
    console.error(
      `warning: Set the build setting LINK_HOST to ${linkHost}, or shared links will open the browser.`,
    );
  }
  console.log(
    setting('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID').split('.').reverse().join('.'),
  );
}
