import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {existsSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {listFiles} from '../scripts/files.js';
import {
  freePort,
  stopProcess,
  waitForOutput,
} from '../scripts/localServices.js';
import {ROOT} from '../scripts/run.js';
import {runCoreJob} from './coreJob.testkit.js';
import {outputOf, scratchDir} from './tools.testkit.js';

const NAME = 'offline-party-discovery';

async function servesBrowserApp(origin) {
  const download = async address => {
    const reply = await fetch(origin + address);
    assert.equal(reply.status, 200, address);
    return reply.text();
  };
  const page = await download('/');
  assert.equal(await download('/app/explore'), page);
  const scripts = await Promise.all(
    page.match(/(?<=<script src=")\/_expo\/[^"]+/g).map(download),
  );
  // These sit under a folder named after node_modules, which packing could drop.
  const assets = scripts
    .join('')
    .match(/(?<=")\/assets\/[^"]+\.(ttf|png)(?=")/g);
  assert.ok(
    assets.some(address => address.endsWith('.ttf')),
    'the icon font',
  );
  await Promise.all(assets.map(download));
}

async function installAndUse(t, source) {
  const dir = scratchDir(t);
  const modules = path.join(dir, 'node_modules');
  writeFileSync(path.join(dir, 'package.json'), '{}');
  await outputOf(
    'npm',
    ['install', '--prefer-offline', '--no-audit', '--no-fund', source],
    {cwd: dir},
  );

  await t.test("holds no tests and none of the phone app's libraries", () => {
    const tests = listFiles(path.join(modules, NAME), ['node_modules']).filter(
      file => /\.test\.|testkit/.test(file),
    );
    assert.deepEqual(tests, []);
    assert.equal(existsSync(path.join(modules, 'react-native')), false);
  });

  const port = await freePort();
  const origin = `http://127.0.0.1:${port}`;
  // A bare environment, so that the developer's DATABASE_URL or DATA_DIR is never used.
  const demo = spawn(path.join(modules, '.bin', NAME), ['demo'], {
    cwd: dir,
    env: {PATH: process.env.PATH, PORT: String(port)},
  });
  try {
    await waitForOutput(demo, new RegExp(`http://\\S+:${port}`));
    await t.test('serves the browser app', () => servesBrowserApp(origin));
    await t.test('runs the core job', () => runCoreJob(origin));
  } finally {
    await stopProcess(demo);
  }
}

test('the package installed from npm pack', async t => {
  const dir = scratchDir(t);
  await outputOf('npm', ['pack', '--pack-destination', dir], {cwd: ROOT});
  await installAndUse(t, listFiles(dir)[0]);
});

test('the package installed from a git URL (the last commit)', async t => {
  const commit = await outputOf('git', ['rev-parse', 'HEAD']);
  await installAndUse(
    t,
    `git+${pathToFileURL(path.resolve(ROOT))}#${commit.trim()}`,
  );
});
