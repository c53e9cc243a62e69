import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {
  gatewayBooks,
  outage,
  paidApplication,
  reread,
  sendDecision,
  sendPayment,
  setRefundsDown,
  unpaidApplication,
} from '../applications/money.testkit.js';
import {startServer} from '../testkit/server.js';
import {settleRefunds} from './refunds.js';

const server = await startServer();
after(server.close);
const {db, gateway, sweeps} = server.ctx;
gateway.retryAfterMs = 15_000;

/** Sweeps as if the last try had been `seconds` ago. */
async function sweepAfter(table, seconds) {
  await db
    .updateTable(table)
    .set({triedAt: sql`now() - ${seconds} * interval '1 second'`})
    .execute();
  await sweeps.run();
}

test('a refused refund is tried ever more rarely, stays on show with its cause, and is paid in the end', async t => {
  const {host, guest, application} = await paidApplication(server);
  await setRefundsDown(server, true);
  await sendDecision(host, application, 'reject');
  const {mock} = t.mock.method(gateway, 'refund');
  for (const [seconds, tryCount] of [
    [15, 4],
    [30, 8],
    [60, 12],
  ]) {
    for (let turn = 0; turn < 6; turn++) {
      await sweepAfter('refunds', seconds);
    }
    assert.equal(mock.callCount(), tryCount);
  }
  assert.equal((await reread(guest, application)).refundOwedKrw, 30000);
  assert.deepEqual(
    await db.selectFrom('refunds').select('lastFailure').execute(),
    [{lastFailure: 'The sandbox is failing refunds'}],
  );

  await db.updateTable('refunds').set({retryCount: 100_000}).execute();
  await setRefundsDown(server, false);
  await sweepAfter('refunds', 4 * 3600);
  assert.deepEqual(await gatewayBooks(server, application), [30000, 0]);
  await sweepAfter('refunds', 5 * 3600);
  assert.deepEqual(await gatewayBooks(server, application), [30000, 30000]);
});

test('a try that a request makes also counts as the latest, so no sweep follows it at once', async t => {
  const {host, application} = await paidApplication(server);
  const {mock} = t.mock.method(gateway, 'refund', outage);
  await sendDecision(host, application, 'reject');
  const [{refundId}] = mock.calls[0].arguments;
  await db
    .updateTable('refunds')
    .set({triedAt: sql`now() - interval '1 hour'`})
    .execute();
  await settleRefunds(server.ctx, [refundId]);
  await sweeps.run();
  assert.equal(mock.callCount(), 2);
  mock.restore();
  await sweepAfter('refunds', 15);
  assert.deepEqual(await gatewayBooks(server, application), [30000, 30000]);
});

test('an unanswered charge backs off too, but not for the guest who asks again', async t => {
  const {guest, application} = await unpaidApplication(server);
  const {mock} = t.mock.method(gateway, 'confirm', outage);
  await sendPayment(guest, application, 'sandbox-ok');
  for (let turn = 0; turn < 6; turn++) {
    await sweepAfter('payments', 15);
  }
  assert.equal(mock.callCount(), 1 + 4);
  mock.restore();
  const {body} = await sendPayment(guest, application, 'sandbox-ok');
  assert.equal(body.status, 'captured');
});
