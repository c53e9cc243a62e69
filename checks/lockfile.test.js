import assert from 'node:assert/strict';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {isInstalled} from '../scripts/install.js';
import {ROOT} from '../scripts/run.js';
import {readJson, scratchDir} from './tools.testkit.js';

test("the lockfile names no registry host, so it installs from anyone's registry", () => {
  const tied = Object.entries(readJson(ROOT, 'package-lock.json').packages)
    .filter(([, {resolved, link}]) => resolved && !link)
    .map(([place]) => place);
  assert.deepEqual(tied, []);
});

test('an install counts as current only while it matches the lockfile', t => {
  const root = scratchDir(t);
  const write = (file, packages) =>
    writeFileSync(path.join(root, file), JSON.stringify({packages}));
  const wanted = {
    'node_modules/a': {version: '1.0.0'},
    'node_modules/mac-only': {version: '1.0.0', optional: true},
  };
  write('package-lock.json', wanted);
  assert.equal(isInstalled(root), false);

  mkdirSync(path.join(root, 'node_modules'));
  write('node_modules/.package-lock.json', {
    'node_modules/a': {version: '1.0.0'},
  });
  assert.equal(isInstalled(root), true);

  write('package-lock.json', {...wanted, 'node_modules/a': {version: '1.0.1'}});
  assert.equal(isInstalled(root), false);
});
