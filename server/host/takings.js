import {PAYMENT_SUMS, withNet} from '../payments/sums.js';
import {applicantRows, pageOfApplicants} from './applicants.js';
import {findOwnEvent} from './hostEvents.js';

export const payerRows = (db, eventId) =>
  applicantRows(db, eventId).where('p.id', 'is not', null);

/** The totals of the whole event, and a page of the payments behind them. */
export async function loadTakings(ctx, call) {
  const event = await findOwnEvent(ctx, call);
  const payers = payerRows(ctx.db, event.id);
  const sums = await payers
    .clearSelect()
    .select(PAYMENT_SUMS)
    .executeTakeFirst();
  return {
    ...(await pageOfApplicants(payers, call.query.cursor)),
    totals: withNet(sums),
  };
}
