import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {stopProcess, waitForOutput} from '../../scripts/localServices.js';
import {
  gatewayBooks,
  newKey,
  reread,
  sendPayment,
  unpaidApplication,
  until,
} from '../applications/money.testkit.js';
import {openPostgres} from '../db/postgres.js';
import {caller, demoClient} from '../testkit/client.js';
import {createPostgresDatabase} from '../testkit/database.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

test('a server killed between the charge and its record restarts to one charge, in review', async t => {
  const database = await createPostgresDatabase();
  const pool = openPostgres(database.url);
  let child;
  t.after(async () => {
    await stopProcess(child);
    await pool.end();
    await database.drop();
  });
  async function start() {
    child = spawn(process.execPath, [CLI, 'demo', '--empty'], {
      env: {PORT: '0', DATABASE_URL: database.url},
    });
    const [url] = await waitForOutput(child, /http:\S+/);
    return demoClient(url);
  }
  const attempts = async () =>
    (await pool.query('select status from payments')).rows.map(
      row => row.status,
    );

  const before = await start();
  const {guest, application} = await unpaidApplication(before);
  const key = newKey();
  const cutOff = assert.rejects(
    sendPayment(guest, application, 'sandbox-slow', key),
  );
  await until(async () => (await gatewayBooks(before, application))[0] > 0);
  await stopProcess(child, 'SIGKILL');
  await cutOff;
  assert.deepEqual(await attempts(), ['authorized']);

  const restarted = await start();
  const again = caller(restarted.url, guest.accessToken);
  await until(async () => (await attempts())[0] !== 'authorized');
  assert.equal((await reread(again, application)).status, 'pending_review');
  assert.equal(
    (await sendPayment(again, application, 'sandbox-slow', key)).body.status,
    'captured',
  );
  assert.deepEqual(await attempts(), ['captured']);
  assert.deepEqual(await gatewayBooks(restarted, application), [30000, 0]);
});
