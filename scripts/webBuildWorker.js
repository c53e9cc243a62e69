import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {listFiles} from './files.js';
import {APP_DIR} from './run.js';

// Each needs those before it.
const WORKBOX = ['core', 'routing', 'strategies', 'precaching'];

const hashOf = (bytes, encoding) =>
  createHash('sha256').update(bytes).digest(encoding);

function entryOf(folder, file) {
  const name = path.relative(folder, file).replaceAll(path.sep, '/');
  const hash = hashOf(readFileSync(file), 'base64');
  return {
    url: name === 'index.html' ? '/' : `/${name}`,
    revision: /^(_expo|assets)\//.test(name) ? null : hash,
    // While servers are upgraded one by one, a file of another build must fail the install.
    integrity: `sha256-${hash}`,
  };
}

/** The service worker of the build in `folder`. Workbox ships these parts ready to run. */
export function serviceWorkerOf(folder) {
  const files = listFiles(folder)
    .filter(file => !/(\.br|\.gz|\bsw\.js)$/.test(file))
    .map(file => entryOf(folder, file));
  const id = hashOf(JSON.stringify(files), 'hex').slice(0, 16);
  const {resolve} = createRequire(import.meta.url);
  return [
    ...WORKBOX.map(part =>
      readFileSync(
        resolve(`workbox-${part}/build/workbox-${part}.prod.js`),
        'utf8',
      ).replace(/\/\/# sourceMappingURL.*/, ''),
    ),
    `const BUILD = ${JSON.stringify({id, files})};`,
    readFileSync(path.join(APP_DIR, 'serviceWorker.js'), 'utf8'),
  ].join('\n');
}
