import assert from 'node:assert/strict';
import {test} from 'node:test';
import {waitForOutput} from '../../scripts/localServices.js';
import {checkContract} from './contract.js';
import {createGateway, loadProcessor} from './gateway.js';
import {runCommand} from './testkit/command.js';
import {
  gatewayTo,
  moduleOf,
  payOnPage,
  startStandIn,
  STYLES,
} from './testkit/standIns.js';

async function checkGateway(t, style, module, atCheckout) {
  const {url} = await startStandIn(t, style);
  return runCommand(
    ['check-gateway', moduleOf(module)],
    {PAY_URL: url, PAY_SECRET: 'test'},
    async child => {
      const [, checkoutUrl] = await waitForOutput(child, /Pay at (\S+)\n/);
      await atCheckout(checkoutUrl, child);
    },
  );
}

const inBrowser = choices => async url => (await payOnPage(url, choices))();

for (const style of STYLES) {
  test(`check-gateway passes the ${style} stand-in's module`, async t => {
    const {status, stdout, stderr} = await checkGateway(
      t,
      style,
      style,
      inBrowser(),
    );
    assert.equal(status, 0, stderr);
    assert.match(stdout, /keeps the contract/);
  });
}

test("check-gateway passes the module in 0.1.0's docs, taking the token from a pasted address", async t => {
  const {status, stdout} = await checkGateway(
    t,
    'keyed',
    'firstReleaseModule',
    (url, {stdin}) =>
      stdin.end(
        `oops\n http://localhost/payments/return?paymentKey=${url.split('/').pop()} \n`,
      ),
  );
  assert.equal(status, 0);
  assert.match(stdout, /Try again.*keeps the contract/s);
});

test('check-gateway fails with the check that stopped it', async t => {
  const {status, stderr} = await checkGateway(
    t,
    'keyed',
    'keyed',
    (_, {stdin}) =>
      stdin.end('http://localhost/payments/return?code=CARD_7731\n'),
  );
  assert.equal(status, 1);
  assert.match(stderr, /^FAILED {2}an order that was declined.*CARD_7731/s);
});

test('a module that does not load says why', async () => {
  await assert.rejects(
    loadProcessor(moduleOf('command'), {}),
    /default export is not a function/,
  );
  await assert.rejects(
    loadProcessor('missing.js', {}),
    /missing\.js did not load/,
  );
  assert.match(
    (await runCommand(['check-gateway'], {})).stderr,
    /Name the module/,
  );
});

const altering = (name, alter) => sound => ({
  [name]: async request => alter(await sound[name](request)),
});

const FLAWS = {
  'a return with no fields': () => ({
    readReturn: () => ({reason: 'undefined'}),
  }),
  capturesAtCheckout: () => ({capturesAtCheckout: true}),
  'the same attempt again': ({confirm}, seen = new Set()) => ({
    confirm: async request =>
      seen.has(request.attemptId)
        ? {status: 'declined'}
        : seen.add(request.attemptId) && confirm(request),
  }),
  'a part is refunded': altering(
    'lookUp',
    charge => charge && {...charge, refundedKrw: 0},
  ),
  'a refund above what remains': altering('refund', () => ({
    status: 'refunded',
  })),
  'the rest is refunded': altering('lookUp', charge =>
    charge?.refundedKrw === 1000 ? null : charge,
  ),
  'the order is in': altering('listOrders', () => ({orders: []})),
};

test('the contract names the promise that a module breaks', async t => {
  const sound = await gatewayTo((await startStandIn(t, 'keyed')).url, 'keyed');
  for (const [promise, flaw] of Object.entries(FLAWS)) {
    let last;
    for await (last of checkContract(
      {...sound, ...flaw(sound)},
      {obtainToken: ({checkoutUrl}) => checkoutUrl.split('/').pop()},
    ));
    assert.ok(
      last.error && last.name.startsWith(promise),
      `${promise}: ${last.name}`,
    );
  }
});

test('a confirm has 60 s and a look-up 10 s, and a stop cuts either off after 10 s', async t => {
  t.mock.timers.enable({apis: ['setTimeout']});
  const hang = () => new Promise(() => {});
  const gateway = createGateway({confirm: hang, lookUp: hang});
  const [confirm, lookUp] = [gateway.confirm({}), gateway.lookUp({})];
  t.mock.timers.tick(10_000);
  await assert.rejects(lookUp, /took over 10000 ms/);
  t.mock.timers.tick(50_000);
  await assert.rejects(confirm, /took over 60000 ms/);

  const duringStop = gateway.confirm({});
  gateway.stop();
  t.mock.timers.tick(10_000);
  await assert.rejects(duringStop, /cut off/);
  await assert.rejects(gateway.confirm({}), /stopping/);
});

test('a call that hangs is given up and aborted', async () => {
  let signal;
  const confirm = (request, options) => new Promise(() => ({signal} = options));
  await assert.rejects(
    createGateway({confirm}, {timeoutMs: 1}).confirm({}),
    /took over/,
  );
  assert.ok(signal.aborted);
});

test('an unclear answer is neither a charge, a decline nor a refund', async () => {
  for (const [name, answer] of [
    ['confirm', {status: 'captured'}],
    ['confirm', {status: 'pending', providerRef: 'x'}],
    ['lookUp', undefined],
    ['lookUp', {providerRef: 'x', amountKrw: 1000}],
    ['refund', {status: 'failed'}],
  ]) {
    await assert.rejects(
      createGateway({[name]: async () => answer})[name]({}),
      /wrong shape/,
    );
  }
});
