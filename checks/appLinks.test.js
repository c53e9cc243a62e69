import assert from 'node:assert/strict';
import {test} from 'node:test';
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import {APP_DIR} from '../scripts/run.js';
import {APP_LINK_PREFIXES} from '../server/links/installedApps.js';
import {nodeOutput, readText} from './tools.testkit.js';

test("Android claims the paths that the server gives iOS, on the server's host", async () => {
  const {manifest} = await configPlugins.XML.parseXMLAsync(
    readText('android/app/src/main/AndroidManifest.xml'),
  );
  const {data} = manifest.application[0].activity[0]['intent-filter'].find(
    filter => filter.$?.['android:autoVerify'] === 'true',
  );
  const values = name => data.flatMap(({$}) => $[`android:${name}`] ?? []);
  assert.deepEqual(values('scheme'), ['https']);
  assert.deepEqual(values('host'), ['${linkHost}']);
  assert.deepEqual(values('pathPrefix'), APP_LINK_PREFIXES);

  assert.match(
    readText('android/app/build.gradle'),
    /manifestPlaceholders\["linkHost"\] = .*phoneSettings\.js", "link-host"/,
  );
  for (const [url, host] of [
    ['https://party.example:8443/', 'party.example'],
    ['', 'localhost'],
  ]) {
    assert.equal(
      await nodeOutput(['../scripts/phoneSettings.js', 'link-host'], {
        env: {EXPO_PUBLIC_API_URL: url},
      }),
      `${host}\n`,
    );
  }
});

test('iOS claims the host in its LINK_HOST build setting', () => {
  const entitlements = plist.default.parse(
    readText('ios/OfflineParty/OfflineParty.entitlements'),
  );
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    'applinks:$(LINK_HOST)',
  ]);
  const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj(APP_DIR);
  for (const build of ['Debug', 'Release']) {
    assert.ok(project.getBuildProperty('LINK_HOST', build));
  }
});
