import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP_DIR = path.join(ROOT, 'app');

/** Runs a Node script on this terminal, and rejects unless it exits with 0. */
export async function runNode(args, {name, cwd = ROOT, env = {}}) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: {...process.env, ...env},
    stdio: 'inherit',
  });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) {
    throw new Error(`${name} failed (${signal ?? `exit code ${code}`}).`);
  }
}

/** The script behind a package's command: node_modules/.bin needs a shell on Windows. */
export function toolScript(packageName) {
  const dir = path.join(ROOT, 'node_modules', packageName);
  const {bin} = JSON.parse(readFileSync(path.join(dir, 'package.json')));
  return path.join(
    dir,
    typeof bin === 'string'
      ? bin
      : (bin[path.basename(packageName)] ?? Object.values(bin)[0]),
  );
}

export function runTool(packageName, args, options = {}) {
  return runNode([toolScript(packageName), ...args], {
    name: packageName,
    ...options,
  });
}

// app/.env.local is for phone builds: a browser build talks to the server that serves it.
export const EXPO_ENV = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
};

/** Ends a failed script with its reason alone, since the tool has printed the details. */
export function exitWithReason(error) {
  console.error(error.message);
  process.exit(1);
}
