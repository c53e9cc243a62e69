import {existsSync} from 'node:fs';
import {BUILD_FOLDER} from '../http/browserApp.js';
import {ANYONE, everyoneGets} from '../testkit/access.js';

// `npm test` does not build the browser app.
const ifBuilt = existsSync(`${BUILD_FOLDER}/sw.js`)
  ? ANYONE
  : everyoneGets(404);

export default function rows({event}) {
  const open = (route, id) => [
    `GET ${route}`,
    {path: route.replace(':id', id), expect: ANYONE},
  ];
  return {
    ...Object.fromEntries([
      open('/e/:id', event.id),
      open('/e/:id/cover.jpg', event.id),
      open('/e/:id/summary', event.id),
      open('/b/:id', event.businessId),
      open('/b/:id/cover.jpg', event.businessId),
    ]),
    'GET /manifest.webmanifest': {expect: ifBuilt},
    'GET /sw.js': {expect: ifBuilt},
    'GET /icons/*': {path: '/icons/192.png', expect: ifBuilt},
    // Until the operator names the apps.
    'GET /.well-known/apple-app-site-association': {expect: everyoneGets(404)},
    'GET /.well-known/assetlinks.json': {expect: everyoneGets(404)},
  };
}
