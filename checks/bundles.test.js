import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {ROOT} from '../scripts/run.js';
import {
  bundleFor,
  MAX_BUNDLE_BYTES,
  megabytes,
  PLATFORMS,
  SERVER_ADDRESS,
} from './phoneBundle.testkit.js';
import {outputOf, readText, scratchDir} from './tools.testkit.js';

const HERMESC = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
}[`${process.platform} ${process.arch}`];

for (const platform of PLATFORMS) {
  test(`the ${platform} release bundle`, async t => {
    const {file: bundle, bytes} = await bundleFor(platform, scratchDir(t));
    const code = readText(bundle);

    await t.test('is within its size limit', () => {
      t.diagnostic(`${platform}: ${megabytes(bytes)} minified`);
      assert.ok(bytes <= MAX_BUNDLE_BYTES, megabytes(bytes));
    });

    await t.test("takes the server's address from the settings", () => {
      assert.ok(code.includes(SERVER_ADDRESS));
    });

    await t.test("holds the phone's modules and none of the browser's", () => {
      for (const name of [
        'ExpoBackgroundTask',
        'ExpoTaskManager',
        'ExpoCalendar',
      ]) {
        assert.ok(code.includes(name), name);
      }
      assert.ok(!code.includes('workbox'));
    });

    await t.test(
      'compiles to Hermes bytecode',
      {skip: !HERMESC && 'hermesc is not published for this machine'},
      async () => {
        const bytecode = `${bundle}.hbc`;
        const hermesc = path.join(
          ROOT,
          'node_modules/hermes-compiler/hermesc',
          HERMESC,
        );
        await outputOf(hermesc, [
          '-emit-binary',
          '-O',
          '-w',
          '-out',
          bytecode,
          bundle,
        ]);
        t.diagnostic(
          `${platform}: ${megabytes(statSync(bytecode).size)} of bytecode`,
        );
      },
    );
  });
}
