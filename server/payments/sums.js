import {sql} from 'kysely';

const total = column => sql`coalesce(sum(${sql.ref(column)}), 0)`;

/** What the payments `p` add up to. */
export const PAYMENT_SUMS = [
  sql`count(*)`.as('paymentCount'),
  total('p.amountKrw').as('chargedKrw'),
  total('p.refundedKrw').as('refundedKrw'),
  total('p.refundOwedKrw').as('owedKrw'),
];

export const withNet = sums => ({
  ...sums,
  netKrw: sums.chargedKrw - sums.refundedKrw - sums.owedKrw,
});
