// What the server relies on from a gateway module, checked with one small real payment.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';

const AMOUNT_KRW = 1000;
const PART_KRW = 300;

function contractOf(gateway, obtainToken) {
  const order = {orderId: randomUUID(), amountKrw: AMOUNT_KRW};
  const attempt = {...order, attemptId: randomUUID()};
  const part = {refundId: randomUUID(), amountKrw: PART_KRW};
  let checkoutUrl;
  let providerRef;

  const lookUp = () => gateway.lookUp({orderId: order.orderId});
  const refund = details => gateway.refund({...order, providerRef, ...details});
  async function expectBooks(refundedKrw) {
    const charge = await lookUp();
    assert.deepEqual(
      [charge?.providerRef, charge?.amountKrw, charge?.refundedKrw],
      [providerRef, AMOUNT_KRW, refundedKrw],
    );
  }

  return {
    'an unknown order is looked up as null': async () => {
      assert.equal(await lookUp(), null);
    },
    'a made-up token is declined, not thrown, and charges nothing':
      async () => {
        const madeUp = {
          ...order,
          attemptId: randomUUID(),
          methodToken: 'made-up',
        };
        assert.equal((await gateway.confirm(madeUp)).status, 'declined');
        assert.equal(await lookUp(), null);
      },
    'a checkout opens for an order that was declined before': async () => {
      ({checkoutUrl} = await gateway.openCheckout({
        ...order,
        orderName: 'Gateway check',
        method: 'card',
        language: 'ko',
        returnUrl: 'http://localhost/payments/return?to=check',
      }));
    },
    "the checkout's token charges the amount": async () => {
      attempt.methodToken = await obtainToken({...order, checkoutUrl});
      const answer = await gateway.confirm(attempt);
      assert.equal(answer.status, 'captured');
      providerRef = answer.providerRef;
      await expectBooks(0);
    },
    'the same attempt again gives the same charge': async () => {
      assert.equal((await gateway.confirm(attempt)).providerRef, providerRef);
      await expectBooks(0);
    },
    'a refund sent twice at once, and once more, is paid once': async () => {
      await Promise.allSettled([refund(part), refund(part)]);
      await refund(part);
      await expectBooks(PART_KRW);
    },
    'a refund above what remains throws': async () => {
      await assert.rejects(
        refund({refundId: randomUUID(), amountKrw: AMOUNT_KRW}),
      );
      await expectBooks(PART_KRW);
    },
    'the rest is refunded, and saying so again succeeds': async () => {
      const rest = {refundId: randomUUID(), amountKrw: AMOUNT_KRW - PART_KRW};
      await refund(rest);
      await refund(rest);
      await expectBooks(AMOUNT_KRW);
    },
  };
}

/** Yields `{name, error?}` for each check, and stops at a failure: later ones build on it. */
export async function* checkContract(gateway, obtainToken) {
  for (const [name, check] of Object.entries(
    contractOf(gateway, obtainToken),
  )) {
    try {
      await check();
    } catch (error) {
      yield {name, error};
      return;
    }
    yield {name};
  }
}
