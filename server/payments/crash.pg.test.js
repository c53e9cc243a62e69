import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {after, test} from 'node:test';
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
import {startServer} from '../testkit/server.js';
import {
  checkOut,
  finishPaying,
  gatewayTo,
  moduleOf,
  pay,
  STYLES,
  useStandIn,
} from './testkit/standIns.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

const survivor = await startServer();
after(survivor.close);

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

for (const style of STYLES) {
  test(`${style}: a server killed in a charge and two refunds leaves each paid once`, async t => {
    const processor = await useStandIn(t, survivor, style);
    const child = spawn(process.execPath, [
      moduleOf('doomedServer'),
      survivor.databaseUrl,
      processor.url,
      style,
    ]);
    t.after(() => stopProcess(child));
    const [, url] = await waitForOutput(child, /listening at (\S+)/);
    const doomed = person => caller(url, person.accessToken);

    const cutOff = [];
    /** Gives what the processor was asked to do, once it has the call. It never answers. */
    const hangIn = (name, request) =>
      new Promise(resolve => {
        processor.faults[name] = act => {
          processor.faults[name] = null;
          resolve(act);
          return new Promise(() => {});
        };
        cutOff.push(assert.rejects(request()));
      });
    async function hangingRefund() {
      const scene = await unpaidApplication(survivor);
      const {body} = await pay(scene.guest, scene.application);
      const refund = (host, amountKrw) =>
        host.post(`/payments/${body.id}/refund`, {amountKrw});
      const land = await hangIn('refund', () =>
        refund(doomed(scene.host), 10000),
      );
      await refund(scene.host, 3000);
      return {...scene, land};
    }

    const [landsLate, neverLands] = [
      await hangingRefund(),
      await hangingRefund(),
    ];
    const {guest, application} = await unpaidApplication(survivor, {
      approval: 'instant',
    });
    const comeBack = await checkOut(doomed(guest), application);
    const charge = await hangIn(
      style === 'capturing' ? 'lookUp' : 'confirm',
      () => finishPaying(doomed(guest), application, comeBack),
    );
    charge();
    await stopProcess(child, 'SIGKILL');
    await Promise.all(cutOff);

    await survivor.ctx.sweeps.run();
    assert.equal((await reread(guest, application)).status, 'approved');
    assert.deepEqual(processor.booksOf(application), [30000, 0]);
    assert.deepEqual(processor.booksOf(landsLate.application), [30000, 0]);

    landsLate.land();
    processor.expireKeys();
    await survivor.ctx.pool.query(
      "update payments set turn_until = turn_until - interval '2 minutes'",
    );
    await survivor.ctx.sweeps.run();
    for (const scene of [landsLate, neverLands]) {
      const {payment} = await reread(scene.guest, scene.application);
      assert.deepEqual(
        [payment.refundedKrw, payment.refundOwedKrw],
        [13000, 0],
      );
      assert.deepEqual(processor.booksOf(scene.application), [30000, 13000]);
    }
  });
}

test('a stopping server cuts off a confirm that hangs, and another finds the charge', async t => {
  const processor = await useStandIn(t, survivor, 'referenced');
  const pool = openPostgres(survivor.databaseUrl);
  const stopping = await startServer({pool});
  stopping.ctx.gateway = await gatewayTo(processor.url, 'referenced', {
    patienceMs: 50,
  });
  const {guest, application} = await unpaidApplication(survivor);
  processor.faults.confirm = act => new Promise(() => act());
  await pay(caller(stopping.url, guest.accessToken), application);
  await until(() => processor.booksOf(application)[0] > 0);
  await stopping.close();
  await pool.end();
  assert.match(stopping.logs.join(''), /confirm was cut off by a stop/);
  await survivor.ctx.sweeps.run();
  assert.equal((await reread(guest, application)).status, 'pending_review');
});
