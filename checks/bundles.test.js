import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {APP_DIR, ROOT, toolScript} from '../scripts/run.js';
import {nodeOutput, outputOf, readText, scratchDir} from './tools.testkit.js';

const MAX_BUNDLE_BYTES = 4_500_000;
const SERVER_ADDRESS = 'https://party.example';
const HERMESC = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
}[`${process.platform} ${process.arch}`];

const megabytes = file => `${(statSync(file).size / 1e6).toFixed(2)} MB`;

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle`, async t => {
    const bundle = path.join(scratchDir(t), 'main.js');
    await nodeOutput(
      [
        toolScript('expo'),
        'export:embed',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=true',
        `--entry-file=${path.join(APP_DIR, 'index.js')}`,
        `--bundle-output=${bundle}`,
      ],
      {env: {EXPO_PUBLIC_API_URL: SERVER_ADDRESS}},
    );
    const code = readText(bundle);

    await t.test('is within its size limit', () => {
      t.diagnostic(`${platform}: ${megabytes(bundle)} minified`);
      assert.ok(statSync(bundle).size <= MAX_BUNDLE_BYTES, megabytes(bundle));
    });

    await t.test("takes the server's address from the settings", () => {
      assert.ok(code.includes(SERVER_ADDRESS));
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
        t.diagnostic(`${platform}: ${megabytes(bytecode)} of bytecode`);
      },
    );
  });
}
