import {sql} from 'kysely';
import {applicantRows, pageOfApplicants} from './applicants.js';
import {findOwnEvent} from './hostEvents.js';

export const payerRows = (db, eventId) =>
  applicantRows(db, eventId).where('p.id', 'is not', null);

const total = column => sql`coalesce(sum(${sql.ref(column)}), 0)`;

/** The totals of the whole event, and a page of the payments behind them. */
export async function loadTakings(ctx, call) {
  const event = await findOwnEvent(ctx, call);
  const payers = payerRows(ctx.db, event.id);
  const sums = await payers
    .clearSelect()
    .select([
      sql`count(*)`.as('paymentCount'),
      total('p.amountKrw').as('chargedKrw'),
      total('p.refundedKrw').as('refundedKrw'),
      total('p.refundOwedKrw').as('owedKrw'),
    ])
    .executeTakeFirst();
  return {
    ...(await pageOfApplicants(payers, call.query.cursor)),
    totals: {
      ...sums,
      netKrw: sums.chargedKrw - sums.refundedKrw - sums.owedKrw,
    },
  };
}
