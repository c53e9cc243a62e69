import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {sql} from 'kysely';
import {stopProcess, waitForOutput} from '../../scripts/localServices.js';
import {caller, hoursAfter} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {
  assertSound,
  FEE,
  newKey,
  reread,
  sendApplication,
  sendCancel,
  sendPayment,
  unpaidApplication,
  until,
} from './money.testkit.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const INSTANT = {...FEE, approval: 'instant'};

const server = await startServer({frozenAt: null});
const child = spawn(process.execPath, [CLI, 'demo', '--empty'], {
  env: {PORT: '0', DATABASE_URL: server.databaseUrl},
});
after(async () => {
  await stopProcess(child);
  await server.close();
});
const [otherUrl] = await waitForOutput(child, /http:\S+/);
const host = await server.host();
const crowd = await Promise.all(
  Array.from({length: 500}, () => server.guest()),
);

async function book(guest, event, methodToken) {
  const {body: application} = await sendApplication(guest, event, {}, newKey());
  return (
    application.code ??
    (await sendPayment(guest, application, methodToken, newKey())).body.status
  );
}

const rush = (event, methodToken) =>
  Promise.all(
    crowd.map((guest, index) =>
      book(
        index % 2 ? guest : caller(otherUrl, guest.accessToken),
        event,
        methodToken,
      ).catch(() => 'cut off'),
    ),
  );

async function booksOf(event) {
  const {rows} = await sql`
    select count(distinct a.guest_number) filter (where a.status = 'approved') as tickets,
      count(c.order_id) as charges, coalesce(sum(c.refunded_krw), 0) as refunded_krw,
      min(e.female_held + e.male_held) as held
    from events e left join applications a on a.event_id = e.id
    left join sandbox_charges c on c.order_id = a.id
    where e.id = ${event.id}`.execute(server.db);
  return rows[0];
}

const SOLD_OUT = {tickets: 40, charges: 40, refundedKrw: 0, held: 0};

test('500 guests rush 40 instant seats on two servers: 40 tickets, 40 charges, no refund', async () => {
  const event = await server.event(host, {...INSTANT, capacity: 40});
  const outcomes = await rush(event, 'sandbox-ok');
  const count = outcome => outcomes.filter(each => each === outcome).length;
  assert.deepEqual([count('captured'), count('event_full')], [40, 460]);
  assert.deepEqual(await booksOf(event), SOLD_OUT);
  await assertSound(server);
});

test('holds cancelled while their charges land end with no seat and all the money back', async () => {
  const event = await server.event(host, INSTANT);
  await Promise.all(
    crowd.slice(0, 20).map(async (guest, index) => {
      const {body: application} = await sendApplication(guest, event);
      const paying = sendPayment(guest, application, 'sandbox-ok');
      await sleep(index * 5);
      const other = caller(otherUrl, guest.accessToken);
      assert.equal((await sendCancel(other, application)).status, 200);
      assert.ok([200, 409].includes((await paying).status));
    }),
  );
  const {charges, ...rest} = await booksOf(event);
  assert.ok(charges > 0);
  assert.deepEqual(rest, {
    tickets: 0,
    refundedKrw: charges * FEE.feeKrw,
    held: 0,
  });
  await assertSound(server);
});

test('a server killed in the rush leaks no hold and loses no charge', async () => {
  const event = await server.event(host, {...INSTANT, capacity: 40});
  const onOther = async () =>
    caller(otherUrl, (await server.guest()).accessToken);
  // Whatever the race gives it, the doomed server has one hold unpaid and one charge open.
  await sendApplication(await onOther(), event);
  await book(await onOther(), event, 'sandbox-lost-reply');
  const rushing = rush(event, 'sandbox-slow');
  await until(async () => {
    const {held, tickets} = await booksOf(event);
    return held + tickets > 10;
  });
  await stopProcess(child, 'SIGKILL');
  await rushing;

  await server.setClock(hoursAfter(await server.now(), 1));
  const {tickets, ...rest} = await booksOf(event);
  assert.deepEqual(rest, {charges: tickets, refundedKrw: 0, held: 0});
  assert.ok(tickets < 40);
  await Promise.all(crowd.map(guest => book(guest, event, 'sandbox-ok')));
  assert.deepEqual(await booksOf(event), SOLD_OUT);
  await assertSound(server);
});

test('an event that stays locked holds up no other event’s deadlines', async () => {
  const stuck = await unpaidApplication(server, INSTANT);
  const other = await unpaidApplication(server, INSTANT);
  const statuses = () =>
    Promise.all(
      [stuck, other].map(
        async ({guest, application}) =>
          (await reread(guest, application)).status,
      ),
    );
  await server.ctx.transaction(async ({db}) => {
    await sql`select from events where id = ${stuck.event.id} for update`.execute(
      db,
    );
    await server.setClock(other.application.heldUntil);
  });
  assert.deepEqual(await statuses(), ['pending_payment', 'cancelled']);
  await server.ctx.sweeps.run();
  assert.deepEqual(await statuses(), ['cancelled', 'cancelled']);
});
