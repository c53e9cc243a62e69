import {statSync} from 'node:fs';
import path from 'node:path';
import {APP_DIR, toolScript} from '../scripts/run.js';
import {nodeOutput} from './tools.testkit.js';

export const PLATFORMS = ['android', 'ios'];
export const MAX_BUNDLE_BYTES = 4_500_000;
export const SERVER_ADDRESS = 'https://party.example';

export const megabytes = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

/** Writes a platform's minified release bundle into a folder, and gives its {file, bytes}. */
export async function bundleFor(platform, folder) {
  const file = path.join(folder, `${platform}.js`);
  await nodeOutput(
    [
      toolScript('expo'),
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      `--entry-file=${path.join(APP_DIR, 'index.js')}`,
      `--bundle-output=${file}`,
    ],
    {env: {EXPO_PUBLIC_API_URL: SERVER_ADDRESS}},
  );
  return {file, bytes: statSync(file).size};
}
