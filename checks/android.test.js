import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import {listFiles} from '../scripts/files.js';
import {APP_DIR, ROOT} from '../scripts/run.js';
import {
  linkedLibraries,
  outputOf,
  readJson,
  readText,
} from './tools.testkit.js';

const {parseXMLAsync} = configPlugins.XML;
const MAIN = path.join(APP_DIR, 'android/app/src/main');

const {manifest} = await parseXMLAsync(readText(MAIN, 'AndroidManifest.xml'));
const [application] = manifest.application;
const gradle = readText('android/app/build.gradle');

const permissionsOf = source =>
  (source['uses-permission'] ?? []).map(entry => entry.$);

/** Those in the npm packages. What Gradle downloads from Maven cannot be seen from here. */
async function libraryManifests() {
  const files = Object.values(await linkedLibraries('android')).flatMap(dir =>
    listFiles(dir, ['node_modules', 'example', 'androidTest', 'test', 'debug']),
  );
  const texts = await Promise.all([
    ...files
      .filter(file => /AndroidManifest\w*\.xml$/.test(file))
      .map(file => readText(file)),
    ...files
      .filter(file => file.endsWith('.aar'))
      .map(file => outputOf('unzip', ['-p', file, 'AndroidManifest.xml'])),
  ]);
  return Promise.all(
    texts.map(async text => (await parseXMLAsync(text)).manifest),
  );
}

test('with those that libraries add, the app asks only for the permissions it uses', async () => {
  const own = permissionsOf(manifest);
  const removed = own
    .filter(entry => entry['tools:node'] === 'remove')
    .map(entry => entry['android:name']);
  const fromLibraries = (await libraryManifests()).flatMap(permissionsOf);
  assert.ok(fromLibraries.length > 0);

  const merged = [...own, ...fromLibraries]
    .map(entry => entry['android:name'])
    .filter(name => !removed.includes(name))
    .map(name => name.replace('android.permission.', ''));
  assert.deepEqual([...new Set(merged)].sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('a release allows neither plain HTTP nor backups', () => {
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('a release is signed from the environment, after the settings check', () => {
  assert.match(gradle, /release \{\s+signingConfig signingConfigs\.release/);
  assert.doesNotMatch(gradle, /signingConfigs\.debug|Password ['"]/);
  assert.match(
    gradle,
    /"preReleaseBuild"\) \{\s+task\.dependsOn\(checkReleaseSettings\)/,
  );
  const [, script] = gradle.match(
    /"\$\{projectRoot\}\/(\S+)", "android", "release"/,
  );
  assert.ok(existsSync(path.join(APP_DIR, script)), script);
});

test("the link scheme and the version are the app's", () => {
  const schemes = application.activity[0]['intent-filter']
    .flatMap(filter => filter.data ?? [])
    .map(data => data.$['android:scheme'])
    .filter(Boolean);
  assert.deepEqual(schemes, [readJson('app.json').expo.scheme, 'https']);
  assert.equal(
    gradle.match(/versionName "(.+)"/)[1],
    readJson(ROOT, 'package.json').version,
  );
});

test('every resource that the project or the app names exists', async () => {
  const defined = new Set();
  const named = [];
  for (const file of listFiles(MAIN)) {
    const [kind] = path.basename(path.dirname(file)).split('-');
    defined.add(`${kind}/${path.parse(file).name}`);
    if (file.endsWith('.xml')) {
      const text = readText(file);
      await parseXMLAsync(text);
      for (const [, tag, name] of text.matchAll(
        /<(color|string|style) name="(.+?)"/g,
      )) {
        defined.add(`${tag}/${name}`);
      }
      // AppCompat supplies those that start with abc_.
      named.push(...(text.match(/(?<=[">]@)[a-z]+\/(?!abc_)[\w.]+/g) ?? []));
    }
  }
  for (const file of listFiles('app/src').filter(name =>
    /\.jsx?$/.test(name),
  )) {
    for (const [, icon] of readText(ROOT, file).matchAll(
      /smallIcon: '(\w+)'/g,
    )) {
      named.push(`drawable/${icon}`);
    }
  }
  assert.ok(named.includes('mipmap/ic_launcher'));
  assert.deepEqual(
    named.filter(name => !defined.has(name)),
    [],
  );
});
