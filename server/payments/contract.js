// What the server relies on from a gateway module, checked with one small real payment.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {HOUR_MS, MINUTE_MS} from '../../rules/koreaTime.js';
import {listAllOrders} from './reconcile.js';

const AMOUNT_KRW = 1000;
const PART_KRW = 300;

const fromNow = ms => new Date(Date.now() + ms);

/** The calls about one order, which remember what the processor has said of it. */
function trialOrder(gateway, returnUrl) {
  const order = {orderId: randomUUID(), checkoutRef: null, providerRef: null};
  const lookUp = () => gateway.lookUp({...order});
  return {
    order,
    lookUp,
    async open(device) {
      const checkout = await gateway.openCheckout({
        orderId: order.orderId,
        orderName: 'Gateway check',
        amountKrw: AMOUNT_KRW,
        method: 'card',
        language: 'ko',
        device,
        returnUrl,
        expiresAt: fromNow(30 * MINUTE_MS).toISOString(),
      });
      assert.notEqual(checkout.status, 'declined', checkout.reason);
      order.checkoutRef = checkout.checkoutRef ?? null;
      return checkout;
    },
    confirm: attempt =>
      gateway.confirm({...order, amountKrw: AMOUNT_KRW, ...attempt}),
    refund: (amountKrw, balanceKrw) =>
      gateway.refund({...order, refundId: randomUUID(), amountKrw, balanceKrw}),
    async expectBooks(refundedKrw) {
      const charge = await lookUp();
      assert.deepEqual(
        [charge?.providerRef, charge?.amountKrw, charge?.refundedKrw],
        [order.providerRef, AMOUNT_KRW, refundedKrw],
      );
    },
  };
}

const checkoutChecks = (gateway, {lookUp, open, confirm}) => ({
  'an unknown order is looked up as null': async () => {
    assert.equal(await lookUp(), null);
  },
  'checkouts open for phones, and are looked up as null until paid':
    async () => {
      await open('app');
      await open('mobile');
      assert.equal(await lookUp(), null);
    },
  'a return with no fields has no token and no failure': async () => {
    assert.deepEqual(await gateway.readReturn({}), {});
  },
  'a made-up token is declined, not thrown, and charges nothing': async () => {
    const madeUp = {attemptId: randomUUID(), methodToken: 'made-up'};
    assert.equal((await confirm(madeUp)).status, 'declined');
    assert.equal(await lookUp(), null);
  },
});

function chargeChecks(gateway, trial, obtainToken) {
  const {order, lookUp, open, confirm, expectBooks} = trial;
  const attempt = {attemptId: randomUUID()};
  return {
    'an order that was declined before is checked out, and returns a token':
      async () => {
        attempt.methodToken = await obtainToken({
          ...(await open('desktop')),
          orderId: order.orderId,
          amountKrw: AMOUNT_KRW,
        });
        assert.ok(attempt.methodToken, 'No token came back');
      },
    'capturesAtCheckout says whether the money has moved by now': async () => {
      assert.equal(gateway.capturesAtCheckout, (await lookUp()) !== null);
    },
    "the checkout's token charges the amount": async () => {
      const answer = await confirm(attempt);
      assert.equal(answer.status, 'captured');
      assert.equal(answer.amountKrw ?? AMOUNT_KRW, AMOUNT_KRW);
      order.providerRef = answer.providerRef;
      await expectBooks(0);
    },
    'the same attempt again gives the same charge, or throws': async () => {
      const {providerRef} = await confirm(attempt).catch(() => order);
      assert.equal(providerRef, order.providerRef);
      await expectBooks(0);
    },
  };
}

const refundChecks = ({refund, expectBooks}) => ({
  'a part is refunded, and the next look-up shows it': async () => {
    assert.equal((await refund(PART_KRW, AMOUNT_KRW)).status, 'refunded');
    await expectBooks(PART_KRW);
  },
  'a refund above what remains is declined, or throws': async () => {
    const answer = await refund(AMOUNT_KRW, AMOUNT_KRW - PART_KRW).catch(
      () => null,
    );
    assert.notEqual(answer?.status, 'refunded');
    await expectBooks(PART_KRW);
  },
  'the rest is refunded, and the charge is still looked up': async () => {
    const restKrw = AMOUNT_KRW - PART_KRW;
    assert.equal((await refund(restKrw, restKrw)).status, 'refunded');
    await expectBooks(AMOUNT_KRW);
  },
});

const listChecks = (gateway, {order}) => ({
  "the order is in the processor's list": async () => {
    const period = {from: fromNow(-HOUR_MS), to: fromNow(HOUR_MS)};
    const orders = await listAllOrders(gateway, period);
    assert.ok(orders.some(({orderId}) => orderId === order.orderId));
  },
});

/** Yields `{name, error?}` for each check, and stops at a failure: later ones build on it. */
export async function* checkContract(gateway, {returnUrl, obtainToken}) {
  const trial = trialOrder(gateway, returnUrl);
  for (const [name, check] of Object.entries({
    ...checkoutChecks(gateway, trial),
    ...chargeChecks(gateway, trial, obtainToken),
    ...refundChecks(trial),
    ...(gateway.listOrders && listChecks(gateway, trial)),
  })) {
    try {
      await check();
    } catch (error) {
      yield {name, error};
      return;
    }
    yield {name};
  }
}
