import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {createGateway} from './gateway.js';

const fileAt = path => fileURLToPath(new URL(path, import.meta.url));
const MODULE = fileAt('processor.testkit.js');

const checkGateway = (args, env) =>
  spawnSync(process.execPath, [fileAt('../cli.js'), 'check-gateway', ...args], {
    env,
    encoding: 'utf8',
    input:
      'oops\n http://localhost/payments/return?to=check&paymentKey=good \n',
  });

test('check-gateway passes a sound module, taking the token from a pasted address', () => {
  const {status, stdout} = checkGateway([MODULE], {});
  assert.equal(status, 0);
  assert.match(stdout, /Pay at https:.*Try again.*keeps the contract/s);
});

test('check-gateway names the promise that a module breaks, or why it did not load', () => {
  for (const [args, FLAW, message] of [
    [[MODULE], 'charges-twice', /^FAILED {2}the same attempt again/],
    [[MODULE], 'refunds-twice', /^FAILED {2}a refund sent twice/],
    [[fileAt('contract.js')], '', /default export is not a function/],
    [['missing.js'], '', /missing\.js did not load/],
    [[], '', /Name the module/],
  ]) {
    const {status, stderr} = checkGateway(args, {FLAW});
    assert.equal(status, 1);
    assert.match(stderr, message);
  }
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
    ['refund', {status: 'failed'}],
  ]) {
    await assert.rejects(
      createGateway({[name]: async () => answer})[name]({}),
      /wrong shape/,
    );
  }
});
