// How the model-based test pays, and makes refunds fail, with each processor.
import {sendPayment, setRefundsDown} from '../../applications/money.testkit.js';
import {down, loseReply} from './processor.js';
import {finishPaying, payOnPage, sendCheckout, useStandIn} from './standIns.js';

export const sandboxDriver = server => ({
  pay: (guest, {application, token}) => sendPayment(guest, application, token),
  setRefundsDown: isDown => setRefundsDown(server, isDown),
  whileSweeping: sweep => sweep(),
});

// Into the sandbox's table, where the assertions read a processor's books.
async function copyBooks({db}, {books}) {
  const rows = [...books.charges].map(([orderId, {id, amount, refunded}]) => ({
    orderId,
    providerRef: id,
    method: 'card',
    amountKrw: amount,
    refundedKrw: refunded,
  }));
  if (rows.length > 0) {
    await db
      .insertInto('sandboxCharges')
      .values(rows)
      .onConflict(conflict =>
        conflict
          .column('orderId')
          .doUpdateSet({refundedKrw: row => row.ref('excluded.refundedKrw')}),
      )
      .execute();
  }
}

/** Every refund that a request sends loses its reply, and its key has expired by the sweep. */
export async function standInDriver(t, server, style) {
  const processor = await useStandIn(t, server, style);
  const {faults} = processor;
  const captures = server.ctx.gateway.capturesAtCheckout;
  const driver = {lostRefundReplies: 0};
  let areRefundsDown = false;
  let isSweeping = false;

  faults.refund = act => {
    processor.expireKeys();
    if (areRefundsDown || isSweeping) {
      return areRefundsDown ? down() : act();
    }
    driver.lostRefundReplies++;
    return loseReply(act);
  };

  async function pay(guest, {application, token, thenSweep}) {
    const {status, body} = await sendCheckout(guest, application);
    if (status !== 200) {
      return sendPayment(guest, application, 'from-an-earlier-checkout');
    }
    const card = token === 'sandbox-declined' ? 'empty' : 'good';
    const comeBack = await payOnPage(body.checkoutUrl, {card});
    const isLost = token === 'sandbox-lost-reply';
    if (isLost && captures && thenSweep) {
      return {status: 'the browser closed'};
    }
    const confirming = captures ? 'lookUp' : 'confirm';
    faults[confirming] = isLost ? loseReply : null;
    const reply = await finishPaying(guest, application, comeBack);
    faults[confirming] = null;
    return reply;
  }

  return Object.assign(driver, {
    pay,
    setRefundsDown(isDown) {
      areRefundsDown = isDown;
    },
    async whileSweeping(sweep) {
      isSweeping = true;
      const result = await sweep();
      isSweeping = false;
      await copyBooks(server, processor);
      return result;
    },
  });
}
