// Two `serve` processes under load, while each part is broken ten times.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  freePort,
  startPostgres,
  startRedis,
  stopProcess,
} from '../scripts/localServices.js';
import {assertSound, until} from '../server/applications/money.testkit.js';
import {queryBuilder} from '../server/db/database.js';
import {openProductionDatabase} from '../server/production/database.js';
import {
  SANDBOX_MODULE,
  spawnServe,
  startProduction,
} from '../server/production/production.testkit.js';
import {
  attend,
  FEE_KRW,
  joinChat,
  patientCaller,
  publishEvent,
  SEATS,
} from './mixedLoad.testkit.js';

const ROUNDS = 10;
const GUESTS_AT_ONCE = SEATS + 3;
const OUTAGE_MS = 500;

const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
const pool = await openProductionDatabase(postgres.url);
const launched = [];
after(async () => {
  await Promise.all(launched.map(({child}) => stopProcess(child, 'SIGKILL')));
  await pool.end();
  await Promise.all([postgres.remove(), redis.remove()]);
});

async function launch(port) {
  const server = await spawnServe({
    PORT: String(port),
    DATABASE_URL: postgres.url,
    REDIS_URL: redis.url,
    GATEWAY_MODULE: SANDBOX_MODULE,
    // A few accounts stand in for a crowd.
    RATE_LIMIT_FACTOR: '100',
  });
  launched.push(server);
  return {...server, port};
}

async function signUpPeople() {
  const signUp = await startProduction({pool});
  const people = [await signUp.host()];
  while (people.length <= GUESTS_AT_ONCE) {
    people.push(await signUp.guest());
  }
  await signUp.close();
  return people;
}

const faultsOf = servers => ({
  async 'a server is killed'(round) {
    const {child, port} = servers[round % 2];
    await stopProcess(child, 'SIGKILL');
    servers[round % 2] = await launch(port);
  },
  // In turn a crash and an ordinary restart.
  'PostgreSQL restarts': round =>
    postgres.restart(round % 2 ? 'SIGINT' : 'SIGQUIT'),
  async 'Redis stops'() {
    await redis.stop('SIGKILL');
    await sleep(OUTAGE_MS);
    await redis.start();
  },
});

// Money is read from the processor's books, which `assertSound` compares with ours.
const STORED = `
  select a.id, a.status, coalesce(c.amount_krw, 0) as "chargedKrw",
    coalesce(c.refunded_krw, 0) as "refundedKrw", a.checked_in_at is not null as "isCheckedIn"
  from applications a left join sandbox_charges c on c.order_id = a.id
  where a.fee_krw > 0 order by a.id`;
const UNSETTLED = `
  select from payments where status = 'authorized' or refund_owed_krw > 0`;

test('two servers under faults', async t => {
  const people = await signUpPeople();
  const servers = await Promise.all(
    [await freePort(), await freePort()].map(launch),
  );
  const urls = servers.map(({url}) => url);
  const tally = {};
  const callers = people.map(person => patientCaller(urls, person, tally));
  const [host, ...guests] = callers;

  const room = await publishEvent(host, {feeKrw: 0});
  const {id} = await guests[0].post('/applications', {
    eventId: room.id,
    conditionsAccepted: true,
  });
  await host.post(`/host/applications/${id}/approve`, {});
  const members = urls.map((url, at) =>
    joinChat(url, people[at], callers[at], room.id),
  );
  t.after(() => members.forEach(({socket}) => socket.off().close()));

  const applications = [];
  const messages = [];
  let isLoading = true;
  async function keepDoing(work) {
    while (isLoading) {
      await work();
    }
  }
  const load = Promise.all([
    keepDoing(async () => {
      const event = await publishEvent(host);
      const visits = guests.map((guest, at) =>
        attend({host, guest, event}, applications.length + at),
      );
      applications.push(...(await Promise.all(visits)).filter(Boolean));
    }),
    ...members.map(member =>
      keepDoing(async () => {
        messages.push(await member.say());
        await sleep(100);
      }),
    ),
  ]);
  t.after(() => (isLoading = false));

  // Back means that applications finish, and that each server hears the other's messages.
  async function untilServiceIsBack() {
    const finishedCount = applications.length;
    const exchanges = [members, members.toReversed()].map(([from, to]) =>
      until(async () => {
        const clientId = await from.say();
        messages.push(clientId);
        await sleep(100);
        return to.heardLive.has(clientId);
      }),
    );
    await Promise.race([
      load,
      Promise.all([
        ...exchanges,
        until(() => applications.length > finishedCount),
      ]),
    ]);
  }

  for (const [name, breakIt] of Object.entries(faultsOf(servers))) {
    await t.test(
      `service returns by itself, ${ROUNDS} times after ${name}`,
      async () => {
        for (let round = 0; round < ROUNDS; round++) {
          await breakIt(round);
          await untilServiceIsBack();
        }
      },
    );
  }
  isLoading = false;
  await load;
  messages.push(await members[0].say());
  await until(async () => (await pool.query(UNSETTLED)).rowCount === 0);
  t.diagnostic(
    `${applications.length} applications, ${messages.length} messages, replies ${JSON.stringify(tally)}`,
  );

  await t.test(
    'the faults were felt, as 503s and cut connections but never a 500',
    () => {
      assert.ok(tally[503] > 0 && tally['cut off'] > 0);
      const failures = launched.flatMap(
        ({output}) => output().match(/.*"request failed".*/g) ?? [],
      );
      assert.deepEqual(failures, []);
      assert.equal(tally[500], undefined);
      assert.equal(
        launched.filter(({child}) => child.exitCode !== null).length,
        0,
      );
    },
  );

  await t.test(
    'every acknowledged write is stored, and was charged and refunded once',
    async () => {
      const {rows} = await pool.query(STORED);
      assert.deepEqual(
        rows,
        applications.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
      );
    },
  );

  await t.test(
    'the books agree, and no event is oversold though many filled',
    async () => {
      assert.ok(applications.some(({refundedKrw}) => refundedKrw === FEE_KRW));
      await assertSound({db: queryBuilder(pool)});
    },
  );

  await t.test('each member sees every message once, with no gap', async () => {
    for (const {shown} of members) {
      await until(() => shown.length >= messages.length);
      assert.deepEqual(
        shown.map(({seq}) => seq),
        messages.map((_, at) => at + 1),
      );
      assert.deepEqual(
        shown.map(({clientId}) => clientId).sort(),
        messages.toSorted(),
      );
    }
  });
});
