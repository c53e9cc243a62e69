import {existsSync} from 'node:fs';
import {ANYONE, everyoneGets} from '../testkit/access.js';

// `npm test` does not build the browser app, so its public files may be absent.
const builtFile = name =>
  existsSync(new URL(`../../dist/web/${name}`, import.meta.url))
    ? ANYONE
    : everyoneGets(404);

export default () => ({
  'GET /health': {expect: ANYONE},
  'GET /openapi.json': {expect: ANYONE},
  'GET /': {expect: builtFile('index.html')},
  'GET /app': {expect: builtFile('index.html')},
  'GET /app/*': {path: '/app/home', expect: builtFile('index.html')},
  'GET /favicon.ico': {expect: builtFile('favicon.ico')},
  'GET /_expo/*': {path: '/_expo/none.js', expect: everyoneGets(404)},
  'GET /assets/*': {path: '/assets/none.png', expect: everyoneGets(404)},
});
