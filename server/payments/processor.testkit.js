// A gateway module as an operator would write one. `FLAW` breaks one promise of the contract.
export default function createProcessor({FLAW}) {
  const charges = new Map();
  const refundIds = new Set();
  return {
    tokenParameter: 'paymentKey',
    openCheckout: async ({orderId}) => ({
      checkoutUrl: `https://pay.invalid/${orderId}`,
    }),
    async confirm({orderId, methodToken, amountKrw}) {
      if (methodToken !== 'good') {
        return {status: 'declined', reason: 'invalid_token'};
      }
      if (!charges.has(orderId) || FLAW === 'charges-twice') {
        charges.set(orderId, {
          providerRef: `ref-${Math.random()}`,
          amountKrw,
          refundedKrw: 0,
        });
      }
      return {status: 'captured', ...charges.get(orderId)};
    },
    lookUp: async ({orderId}) => charges.get(orderId) ?? null,
    async refund({refundId, orderId, amountKrw}) {
      const charge = charges.get(orderId);
      if (!refundIds.has(refundId) || FLAW === 'refunds-twice') {
        if (charge.refundedKrw + amountKrw > charge.amountKrw) {
          throw new Error('More than remains');
        }
        refundIds.add(refundId);
        charge.refundedKrw += amountKrw;
      }
      return {status: 'refunded'};
    },
  };
}
