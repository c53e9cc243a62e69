import assert from 'node:assert/strict';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {koreaDay} from '../../rules/koreaTime.js';
import {sendApplication, sendCancel} from '../applications/money.testkit.js';
import {runPostgresTool} from '../db/backup.testkit.js';
import {openPostgres} from '../db/postgres.js';
import {openProductionDatabase} from '../production/database.js';
import {
  productionEnv,
  startProduction,
} from '../production/production.testkit.js';
import {eventBody, hoursAfter} from '../testkit/client.js';
import {createPostgresDatabase} from '../testkit/database.js';
import {loadProcessor} from './gateway.js';
import {runCommand} from './testkit/command.js';
import {reject} from './testkit/processor.js';
import {moduleOf, pay, startStandIn} from './testkit/standIns.js';

const folder = await mkdtemp(path.join(tmpdir(), 'offline-party-reconcile-'));
after(() => rm(folder, {recursive: true}));

const PERIOD = ['--from', koreaDay(new Date())];
const BOOKS = `
  select a.status, p.amount_krw, p.refunded_krw, p.refund_owed_krw
  from applications a left join payments p on p.application_id = a.id order by a.seq`;

/** Sells seats, takes a backup, sells and refunds more, and restores the backup. */
async function restoredAfterLoss(t, style) {
  const standIn = await startStandIn(t, style);
  const [live, restored] = [
    await createPostgresDatabase(),
    await createPostgresDatabase(),
  ];
  const env = productionEnv({
    DATABASE_URL: restored.url,
    GATEWAY_MODULE: moduleOf(style),
    PAY_URL: standIn.url,
  });
  const pools = [
    await openProductionDatabase(live.url),
    openPostgres(restored.url),
  ];
  const server = await startProduction({
    pool: pools[0],
    processor: await loadProcessor(env.GATEWAY_MODULE, env),
  });
  t.after(async () => {
    await server.close();
    await Promise.all(pools.map(pool => pool.end()));
    await Promise.all([live.drop(), restored.drop()]);
  });

  const host = await server.host();
  const event = await host.post(
    '/host/events',
    eventBody({
      startsAt: hoursAfter(new Date(), 100),
      feeKrw: 30000,
      approval: 'instant',
    }),
  );
  async function applicant() {
    const guest = await server.guest();
    return [guest, (await sendApplication(guest, event)).body];
  }
  const [leaver, owed, payer] = [
    await applicant(),
    await applicant(),
    await applicant(),
  ];
  await pay(...leaver);
  const {body: payment} = await pay(...owed);
  standIn.faults.refund = () => reject('BUSY');
  await host.post(`/payments/${payment.id}/refund`, {amountKrw: 5000});
  standIn.faults.refund = null;

  const dump = path.join(folder, 'party.dump');
  await runPostgresTool('pg_dump', '-Fc', `--file=${dump}`, live.url);
  await runPostgresTool('pg_restore', `--dbname=${restored.url}`, dump);

  const stranger = await applicant();
  await pay(...payer);
  await pay(...stranger);
  await sendCancel(...leaver);
  standIn.refundInConsole(owed[1], 5000);
  standIn.calls.length = 0;
  return {
    standIn,
    lostOrder: stranger[1],
    reconcile: (...args) => runCommand(['reconcile', ...PERIOD, ...args], env),
    books: async () => (await pools[1].query(BOOKS)).rows.map(Object.values),
  };
}

const REPAIRED = [
  ['refunded', 30000, 30000, 0],
  ['approved', 30000, 5000, 0],
  ['approved', 30000, 0, 0],
];

test('after a restore, reconcile books what was lost, names what it cannot, and sends no money', async t => {
  const {standIn, lostOrder, reconcile, books} = await restoredAfterLoss(
    t,
    'keyed',
  );
  const before = await books();
  assert.match((await reconcile('--dry-run')).stdout, /To repair: 3\./);
  assert.deepEqual(await books(), before);

  const {status, stdout, stderr} = await reconcile();
  assert.equal(status, 2);
  assert.match(stderr, /Listed 4 .*Compared 0 of 4/s);
  assert.match(
    stdout,
    new RegExp(`NEEDS YOU\t${lostOrder.id}.*charged 30000, refunded 0`),
  );
  assert.deepEqual(await books(), REPAIRED);

  standIn.refundInConsole(lostOrder, 30000);
  const again = await reconcile();
  assert.deepEqual(
    [again.status, again.stdout],
    [0, 'Orders: 4. Repaired: 0. Left for you: 0.\n'],
  );
  assert.deepEqual([...new Set(standIn.calls)], ['lookUp']);
});

test('a processor with no list is reconciled from a file of its orders', async t => {
  const {standIn, reconcile, books} = await restoredAfterLoss(t, 'referenced');
  const file = path.join(folder, 'orders.csv');
  const lines = [...standIn.books.charges].map(
    ([orderId, {id}]) => `"${orderId}","${id}"\r\n`,
  );
  await writeFile(file, ['\ufeff주문번호,거래번호\r\n', ...lines]);
  assert.match(
    (await reconcile('--orders', file)).stdout,
    /Repaired: 3\. Left for you: 1\./,
  );
  assert.deepEqual(await books(), REPAIRED);
});

test('reconcile names a period that makes no sense', async () => {
  const {status, stderr} = await runCommand(
    ['reconcile', '--from', '2027-02-30'],
    {},
  );
  assert.equal(status, 1);
  assert.match(stderr, /^--from needs a day that exists/);
});
