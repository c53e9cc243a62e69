import {existsSync} from 'node:fs';
import {readdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {fingerprint, listFiles, readStamp} from './files.js';
import {APP_DIR, EXPO_ENV, ROOT, runTool} from './run.js';
import {cutIconFont} from './webBuildIcons.js';
import {serviceWorkerOf} from './webBuildWorker.js';

const WEB_DIR = path.join(ROOT, 'dist', 'web');
const STAMP = path.join(ROOT, 'dist', 'web.stamp');
const STAGING_DIR = path.join(ROOT, 'dist', 'web.next');
const CHUNKS = '_expo/static/js/web';

const NOT_BUNDLED = ['android', 'ios', 'node_modules', 'dist', '.expo'];
const TEST_FILE = /\.(test|testkit)\.jsx?$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
// The highest level would add seconds to every rebuild.
const BROTLI = {params: {[zlib.constants.BROTLI_PARAM_QUALITY]: 9}};

const listSources = () =>
  [...listFiles('app', NOT_BUNDLED), ...listFiles('rules')].filter(
    file => !TEST_FILE.test(file),
  );

function currentStamp() {
  const settings = Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort();
  return JSON.stringify({
    sources: fingerprint([
      'package-lock.json',
      ...listFiles('scripts').filter(file => file.includes('webBuild')),
      ...listSources(),
    ]),
    settings,
  });
}

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(
    `${file}.br`,
    await promisify(zlib.brotliCompress)(bytes, BROTLI),
  );
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, {level: 9}));
}

/**
 * Expo has the page load first whatever two later chunks share, which is most of the app. The page
 * now only names it, with the guests' screens, as the download that follows the sign-in screen.
 */
async function putOffSharedCode() {
  const page = path.join(STAGING_DIR, 'index.html');
  const tags = (await readdir(path.join(STAGING_DIR, CHUNKS)))
    .filter(name => /^(__common|restOfApp)-/.test(name))
    .map(name => `<meta name="second-download" content="/${CHUNKS}/${name}">`);
  await writeFile(
    page,
    (await readFile(page, 'utf8'))
      .replace(/<script src="[^"]*\/__common-[^>]*><\/script>/, '')
      .replace('</head>', `${tags.join('')}</head>`),
  );
}

/** Builds dist/web unless it is current. A failed build leaves the earlier one in place. */
export async function buildWebIfStale() {
  const stamp = currentStamp();
  if (existsSync(WEB_DIR) && readStamp(STAMP) === stamp) {
    return;
  }
  console.log(
    'Building the browser app. The first build takes about a minute.',
  );
  await runTool(
    'expo',
    ['export', '--platform', 'web', '--output-dir', STAGING_DIR],
    {
      cwd: APP_DIR,
      env: {...EXPO_ENV, CUT_ICONS_DIR: await cutIconFont(listSources())},
    },
  );
  await rm(path.join(STAGING_DIR, 'metadata.json'));
  await putOffSharedCode();
  await writeFile(
    path.join(STAGING_DIR, 'sw.js'),
    serviceWorkerOf(STAGING_DIR),
  );
  await Promise.all(
    listFiles(STAGING_DIR)
      .filter(file => COMPRESSIBLE.test(file))
      .map(precompress),
  );
  await rm(WEB_DIR, {recursive: true, force: true});
  await rename(STAGING_DIR, WEB_DIR);
  await writeFile(STAMP, stamp);
}
