// MODEL_RUNS and MODEL_SEED make a longer or a different search.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {sql} from 'kysely';
import {assertStatementMatchesGateway} from '../host/statement.testkit.js';
import {
  sandboxDriver,
  standInDriver,
} from '../payments/testkit/modelDrivers.js';
import {STYLES} from '../payments/testkit/standIns.js';
import {hoursAfter} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {
  ACTIONS,
  latestOf,
  newModel,
  placeOf,
  seatsLeft,
  seatTheLine,
  sweep,
} from './model.testkit.js';
import {
  assertSound,
  reread,
  sendApplication,
  sendCancel,
  sendDecision,
} from './money.testkit.js';

const server = await startServer();
after(server.close);

const GENDERS = ['female', 'female', 'female', 'male', 'male'];
const host = await server.host();
const guests = await Promise.all(GENDERS.map(gender => server.guest({gender})));

const seatFields = ({female, male}) => ({
  capacity: female + male,
  genders: {female: {capacity: female}, male: {capacity: male}},
});
const edit = ({event}, changes) =>
  host.send('PATCH', `/host/events/${event.id}`, changes);

const REQUESTS = {
  apply: ({event, at}, {who, waitHour}) =>
    sendApplication(guests[who], event, {
      waitUntil: waitHour ? at(waitHour) : null,
    }),
  pay: ({driver}, step) => driver.pay(guests[step.who], step),
  approve: (run, {application}) => sendDecision(host, application, 'approve'),
  reject: (run, {application}) => sendDecision(host, application, 'reject'),
  cancel: (run, {who, application}) => sendCancel(guests[who], application),
  async refund(run, {who, application, amountKrw}) {
    const {payment} = await guests[who].get(`/applications/${application.id}`);
    return host.send(
      'POST',
      `/payments/${payment?.id ?? application.id}/refund`,
      {amountKrw},
    );
  },
  editFee: (run, {feeKrw, doorFeeKrw}) => edit(run, {feeKrw, doorFeeKrw}),
  editSeats: (run, {seats}) => edit(run, seatFields(seats)),
  postpone: run =>
    edit(run, {
      startsAt: run.at(run.model.startHour),
      endsAt: run.at(run.model.startHour + 3),
    }),
  cancelEvent: ({event}) =>
    host.send('POST', `/host/events/${event.id}/cancel`, {reason: '폭설'}),
  wait: ({at, model, driver}) =>
    driver.whileSweeping(() =>
      server.visitor.send('PUT', '/demo/clock', {
        now: at(model.hour),
        frozen: true,
      }),
    ),
  async setRefundsDown({driver}, {refundsDown}) {
    await driver.setRefundsDown(refundsDown);
    return {status: 200};
  },
};

// Steps aim mostly at someone they can apply to, or a run would be nearly all refusals.
const SUITS = {
  apply: a => !a || !/pending|approved/.test(a.status),
  pay: a => a?.status === 'pending_payment',
  approve: a => a?.status === 'pending_review',
  reject: a => a?.status === 'pending_review',
  cancel: a => /pending|approved/.test(a?.status),
  refund: a => a?.paidKrw > a?.promisedKrw,
};

const WEIGHTS = {
  apply: 18,
  pay: 20,
  approve: 12,
  reject: 5,
  cancel: 6,
  refund: 5,
  editFee: 2,
  editSeats: 3,
  postpone: 1,
  cancelEvent: 1,
  wait: 7,
  setRefundsDown: 3,
};

const anyStep = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  pick: fc.nat(59),
  isAimed: fc.constantFrom(true, true, true, false),
  thenSweep: fc.constantFrom(true, true, false),
  token: fc.constantFrom(
    'sandbox-ok',
    'sandbox-ok',
    'sandbox-declined',
    'sandbox-lost-reply',
  ),
  partKrw: fc.constantFrom(1, 20000, 'the rest'),
  feeKrw: fc.constantFrom(0, 10000, 33333),
  doorFeeKrw: fc.constantFrom(0, 5000, 30000),
  waitHours: fc.constantFrom(0, 4, 24, 24, 60),
  seats: fc.record({female: fc.nat(2), male: fc.integer({min: 1, max: 2})}),
  hours: fc.constantFrom(0.125, 0.125, 4, 4, 20, 24, 28, 48),
  refundsDown: fc.boolean(),
});

function aim(model, {action, pick, isAimed, partKrw, waitHours, token}) {
  const everyone = [...GENDERS.keys()];
  const suited = everyone.filter(who => SUITS[action]?.(latestOf(model, who)));
  const pool = isAimed && suited.length > 0 ? suited : everyone;
  const who = pool[pick % pool.length];
  const application = latestOf(model, who);
  const restKrw = application?.paidKrw - application?.promisedKrw;
  return {
    who,
    application,
    waitHour: waitHours && model.hour + waitHours,
    // A sweep settles open charges side by side, so two would join the line in either order.
    token:
      token === 'sandbox-lost-reply' &&
      model.applications.some(a => a.isOpen && a.waitHour)
        ? 'sandbox-ok'
        : token,
    action: action in SUITS && !application ? 'apply' : action,
    amountKrw: partKrw === 'the rest' ? restKrw || 1 : partKrw,
  };
}

async function sweepAndCompare({model, event, driver}) {
  sweep(model);
  await driver.whileSweeping(server.ctx.sweeps.run);
  await assertSound(server);
  const {rows} = await sql`
    select a.status, a.door_fee_krw, coalesce(p.amount_krw, 0) as paid,
      coalesce(p.refunded_krw, 0) as refunded, coalesce(p.refund_owed_krw, 0) as owed
    from applications a left join payments p on p.application_id = a.id and p.paid_at is not null
    where a.event_id = ${event.id} order by a.seq`.execute(server.db);
  assert.equal(rows.length, model.applications.length);
  rows.forEach(({status, doorFeeKrw, paid, refunded, owed}, index) => {
    const expected = model.applications[index];
    assert.deepEqual(
      [paid, refunded + owed, doorFeeKrw],
      [expected.paidKrw, expected.promisedKrw, expected.doorFeeKrw],
    );
    assert.ok(owed === 0 || model.refundsDown, 'a refund is still owed');
    const mayRead = expected.endsRefunded
      ? ['refunded', owed > 0 && expected.status]
      : [expected.status];
    assert.ok(mayRead.includes(status), `${status} instead of ${mayRead}`);
  });
  assert.equal(
    (await host.get(`/events/${event.id}`)).seatsLeft,
    seatsLeft(model),
  );
  const last = model.line.findLast(application => placeOf(model, application));
  if (last) {
    const {waitingPlace} = await reread(guests[last.who], last);
    assert.equal(waitingPlace, placeOf(model, last));
  }
}

const POLICIES = [
  {approval: 'instant', refundInReview: false},
  {approval: 'review', refundInReview: false},
  {approval: 'instant', refundInReview: true},
  {approval: 'review', refundInReview: true},
];

// What the runs together must have come across, or they would prove little.
const FATES = {
  'a hold was paid for': a => a.heldHour && a.paidKrw > 0 && !a.lapsed,
  'a hold lapsed': a => a.heldHour && a.lapsed,
  'a wait won a seat': a => a.wasSeatedFromLine,
  'a paid wait ran out': a => a.waitHour && a.lapsed && a.paidKrw > 0,
};

async function play(driver, model, steps, accepted) {
  const began = await server.now();
  const event = await server.event(host, {
    feeKrw: model.feeKrw,
    doorFeeKrw: model.doorFeeKrw,
    approval: model.approval,
    refundInReview: model.refundInReview,
    waitingList: true,
    ...seatFields(model.seats),
  });
  const run = {model, event, driver, at: hour => hoursAfter(began, hour)};
  await driver.setRefundsDown(false);
  for (const drawn of steps) {
    const step = {...drawn, ...aim(model, drawn)};
    const isAllowed = ACTIONS[step.action](model, step);
    seatTheLine(model);
    const {status, body} = await REQUESTS[step.action](run, step);
    const account = `${step.action}: ${status} ${JSON.stringify(body)}`;
    assert.equal(status === 200, isAllowed, account);
    assert.notEqual(status, 500, account);
    if (isAllowed) {
      accepted.add(step.action);
      if (step.action === 'apply') {
        model.applications.at(-1).id = body.id;
      }
    }
    if (step.thenSweep) {
      await sweepAndCompare(run);
    }
  }
  model.refundsDown = false;
  await driver.setRefundsDown(false);
  await sweepAndCompare(run);
  await assertStatementMatchesGateway(server, host, event.id);
}

async function playHistories(driver, history, usualRuns) {
  const accepted = new Set();
  const models = [];
  await fc.assert(
    fc.asyncProperty(history, steps => {
      models.push(newModel(GENDERS, POLICIES[models.length % POLICIES.length]));
      return play(driver, models.at(-1), steps, accepted);
    }),
    {
      seed: Number(process.env.MODEL_SEED ?? 1),
      numRuns: Number(process.env.MODEL_RUNS ?? usualRuns),
      unbiased: true,
      // The database keeps what a failed run did, so a shrunk run would not be a fair rerun.
      endOnFailure: true,
    },
  );
  // Past every deadline, so that the next processor inherits no refund.
  const later = hoursAfter(await server.now(), 2000);
  await driver.whileSweeping(() => server.setClock(later));
  await assertSound(server);
  return {accepted, applications: models.flatMap(model => model.applications)};
}

test('random histories keep seats and money equal to the model and to the gateway', async () => {
  const {accepted, applications} = await playHistories(
    sandboxDriver(server),
    fc.array(anyStep, {minLength: 40, maxLength: 40}),
    8,
  );
  assert.deepEqual([...accepted].sort(), Object.keys(ACTIONS).sort());
  for (const [fate, befell] of Object.entries(FATES)) {
    assert.ok(applications.some(befell), `never seen: ${fate}`);
  }
});

// These runs are few, so each round of random steps is built around a payment and a refund.
const stepTo = action =>
  anyStep.map(step => ({...step, action, isAimed: true}));
const moneyRound = fc.tuple(
  ...['apply', 'pay', 'pay', 'refund'].map(stepTo),
  anyStep.filter(({action}) => action !== 'editFee'),
  fc.oneof(stepTo('cancel'), stepTo('refund')),
);
const moneyHistory = fc
  .array(moneyRound, {minLength: 5, maxLength: 5})
  .map(rounds => rounds.flat());

const skip =
  !process.env.TEST_DATABASE_URL && 'runs on PostgreSQL, where it is quicker';

for (const style of STYLES) {
  test(
    `and through the ${style} stand-in processor, which loses replies`,
    {skip},
    async t => {
      const driver = await standInDriver(t, server, style);
      await playHistories(driver, moneyHistory, 2);
      t.diagnostic(`${driver.lostRefundReplies} refund replies were lost`);
      assert.ok(driver.lostRefundReplies > 0);
    },
  );
}
