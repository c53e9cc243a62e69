import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {listFiles} from '../scripts/files.js';
import {APP_DIR, ROOT} from '../scripts/run.js';
import {
  linkedLibraries,
  nodeOutput,
  readJson,
  scratchDir,
} from './tools.testkit.js';

const ANDROID_ONLY = 'react-native-vision-camera-barcode-scanner';

const folderOf = name => path.join(ROOT, 'node_modules', name);
const libraries = Object.keys(readJson('package.json').dependencies).filter(
  name => name !== 'react-native',
);

for (const platform of ['android', 'ios']) {
  test(`every library with ${platform} code is autolinked`, async () => {
    const linked = await linkedLibraries(platform);
    const unlinked = libraries.filter(
      name =>
        existsSync(path.join(folderOf(name), platform)) && !(name in linked),
    );
    assert.deepEqual(unlinked, platform === 'ios' ? [ANDROID_ONLY] : []);
  });
}

test('codegen accepts the specs of every library', async t => {
  const output = scratchDir(t);
  const script = path.join(
    folderOf('react-native'),
    'scripts/generate-codegen-artifacts.js',
  );
  await nodeOutput([
    script,
    '--path',
    APP_DIR,
    '--targetPlatform',
    'all',
    '--outputPath',
    output,
  ]);

  const generated = listFiles(output).map(file => path.basename(file));
  const specs = libraries
    .map(name => readJson(folderOf(name), 'package.json').codegenConfig)
    .filter(config => config && !config.includesGeneratedCode);
  assert.ok(specs.length > 0);
  for (const {name} of specs) {
    assert.ok(
      generated.includes(`${name}-generated.cpp`),
      `${name} for Android`,
    );
    assert.ok(generated.includes(`${name}-generated.mm`), `${name} for iOS`);
  }
});
