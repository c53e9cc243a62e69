import {sql} from 'kysely';
import {PAYMENT_SUMS, withNet} from '../payments/sums.js';
import {applicantsOf, pageOfApplicants} from './applicants.js';
import {findOwnEvent} from './hostEvents.js';

export const TOTAL_NAMES = [
  'paymentCount',
  'chargedKrw',
  'refundedKrw',
  'owedKrw',
  'netKrw',
  'checkedInCount',
  'doorKrw',
];

export const payerRows = (db, eventId) =>
  applicantsOf(db, eventId).where('p.id', 'is not', null);

/** One row: what an event took in the app, and the door fees of those who came. */
export function totalsOf(db, eventId) {
  const applications = db
    .selectFrom('applications as a')
    .where('a.eventId', '=', eventId);
  const inApp = applications
    .innerJoin('payments as p', 'p.applicationId', 'a.id')
    .where('p.paidAt', 'is not', null)
    .select(PAYMENT_SUMS);
  const atDoor = applications
    .where('a.checkedInAt', 'is not', null)
    .select([
      sql`count(*)`.as('checkedInCount'),
      sql`coalesce(sum(a.door_fee_krw), 0)`.as('doorKrw'),
    ]);
  return db.selectFrom([inApp.as('inApp'), atDoor.as('atDoor')]).selectAll();
}

/** The totals of the whole event, and a page of the payments behind them. */
export async function loadTakings(ctx, call) {
  const {id} = await findOwnEvent(ctx, call);
  return {
    ...(await pageOfApplicants(payerRows(ctx.db, id), call.query.cursor)),
    totals: withNet(await totalsOf(ctx.db, id).executeTakeFirst()),
  };
}
