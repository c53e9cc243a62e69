import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {test} from 'node:test';
import {until} from '../applications/money.testkit.js';
import {openPostgres} from '../db/postgres.js';
import {CLI, startProduction} from '../production/production.testkit.js';
import {createPostgresDatabase} from '../testkit/database.js';
import {keyOn, officeBrowser, PASSWORD} from './office.testkit.js';

test('operators are added, reset, listed and removed from the command line', async t => {
  const {url, drop} = await createPostgresDatabase();
  const run = (line, input) =>
    new Promise(resolve => {
      const args = [CLI, 'operator', ...line.split(' ')];
      const env = {DATABASE_URL: url};
      execFile(process.execPath, args, {env}, (error, stdout, stderr) =>
        resolve(error ? `failed: ${stderr}` : stdout),
      ).stdin.end(input);
    });

  const [, password] = /only now: (\S+)/.exec(await run('add Mina'));
  const pool = openPostgres(url);
  const server = await startProduction({pool});
  t.after(async () => {
    await server.close();
    await pool.end();
    await drop();
  });
  const office = officeBrowser(server.url);
  assert.equal((await office.signIn('mina', password)).status, 200);

  assert.match(await run('add mina'), /^failed: There is already.*\n$/);
  assert.match(await run('add jun secret'), /^failed: .*never an argument/s);
  assert.match(
    await run('add jun --password-stdin', 'short'),
    /^failed: .*12 to 200/,
  );
  const reset = await run(
    'reset-password mina --password-stdin',
    `${PASSWORD}\n`,
  );
  assert.equal(reset, 'Reset, and signed out.\n');
  await office.signIn('mina');
  const {text} = await office.request('/office/audit');
  assert.match(text, /Password reset mina Command line .* Operator added mina/);

  assert.equal(keyOn(await office.givePassword('mina')), undefined);
  assert.match(await run('reset-totp mina'), /^Reset/);
  assert.ok(keyOn(await office.givePassword('mina')));

  assert.equal(await run('list'), 'mina\n');
  // As when she is signing in at that moment.
  const holder = await pool.connect();
  await holder.query('begin; select from operators for share');
  const removing = run('remove mina');
  const WAITERS = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await until(async () => (await pool.query(WAITERS)).rowCount > 0).finally(
    () => holder.query('select pg_sleep(0.2); commit').finally(holder.release),
  );
  assert.match(await removing, /^Removed/);
  assert.equal(await run('list'), 'There are no operators.\n');
});
