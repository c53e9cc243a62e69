import assert from 'node:assert/strict';
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {stopProcess, waitForOutput} from '../scripts/localServices.js';
import {writeMeta} from '../server/db/meta.js';
import {migrate} from '../server/db/migrate.js';
import {officeBrowser} from '../server/office/office.testkit.js';
import {caller, demoClient} from '../server/testkit/client.js';
import {startServer} from '../server/testkit/server.js';

const CLI = fileURLToPath(new URL('../server/cli.js', import.meta.url));
const ARGS = [CLI, 'demo', '--empty'];
const folder = mkdtempSync(path.join(tmpdir(), 'offline-party-demo-'));
after(() => rmSync(folder, {recursive: true}));

const withSettings = settings => ({
  env: {PATH: process.env.PATH, DATA_DIR: folder, PORT: '0', ...settings},
});

async function startDemo(t) {
  const child = spawn(process.execPath, ARGS, withSettings());
  t.after(() => stopProcess(child));
  const [, url, password] = await waitForOutput(
    child,
    /demo: (http:\S+).*name: demo, password: (\S+)\)/s,
  );
  return {child, password, ...demoClient(url)};
}

const assertStopsWith = (message, settings) =>
  assert.rejects(
    promisify(execFile)(process.execPath, ARGS, withSettings(settings)),
    {code: 1, stderr: message},
  );

test('the demo holds its folder alone, and keeps its data, sign-ins, operator and clock even when killed', async t => {
  const first = await startDemo(t);
  const person = await first.guest();
  await first.setClock('2030-01-01T00:00:00.000Z');
  await assertStopsWith(/^Another demo is using .*DATA_DIR.*\n$/);
  first.child.kill('SIGKILL');
  await once(first.child, 'close');

  const second = await startDemo(t);
  const {user} = await caller(second.url, person.accessToken).get('/me');
  assert.equal(user.id, person.id);
  assert.equal(await second.now(), '2030-01-01T00:00:00.000Z');
  const queue = await officeBrowser(second.url).signIn('demo', second.password);
  assert.equal(queue.path, '/office/reports');
});

test('a busy or malformed port gets one plain line', async t => {
  const server = await startServer();
  t.after(server.close);
  await assertStopsWith(/^Port \d+ is in use.*\n$/, {
    PORT: new URL(server.url).port,
  });
  await assertStopsWith(/^PORT .*\n$/, {PORT: 'eighty'});
});

test("the demo and production refuse each other's databases", async t => {
  const {db, close} = await startServer();
  t.after(close);
  await assert.rejects(migrate(db, 'production'), /is a demo database/);
  await writeMeta(db, 'mode', 'production');
  await assert.rejects(migrate(db, 'demo'), /is a production database/);
});
