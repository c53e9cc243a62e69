import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {APP_DIR, EXPO_ENV, toolScript} from '../scripts/run.js';

export const readText = (...parts) =>
  readFileSync(path.resolve(APP_DIR, ...parts), 'utf8');
export const readJson = (...parts) => JSON.parse(readText(...parts));

/** What a program prints. A failure carries its error output. */
export async function outputOf(program, args, {cwd = APP_DIR, env} = {}) {
  const {stdout} = await promisify(execFile)(program, args, {
    cwd,
    env: {...process.env, ...EXPO_ENV, ...env},
    maxBuffer: 256 * 1024 * 1024,
  });
  return stdout;
}

export const nodeOutput = (args, options) =>
  outputOf(process.execPath, args, options);

/** A folder outside the checkout that lasts as long as the test. */
export function scratchDir(t) {
  const dir = mkdtempSync(path.join(tmpdir(), 'offline-party-check-'));
  t.after(() => rmSync(dir, {recursive: true, force: true}));
  return dir;
}

/** The folder of each library that Gradle or CocoaPods would link, by name. */
export async function linkedLibraries(platform) {
  const ask = async (command, target) =>
    JSON.parse(
      await nodeOutput([
        toolScript('expo-modules-autolinking'),
        command,
        '--json',
        '--platform',
        target,
      ]),
    );
  const {dependencies} = await ask('react-native-config', platform);
  const {modules} = await ask(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return Object.fromEntries([
    ...modules.map(({packageName, projects, pods}) => [
      packageName,
      projects?.[0].sourceDir ?? pods[0].podspecDir,
    ]),
    ...Object.values(dependencies).map(({name, root}) => [name, root]),
  ]);
}
