import {sql} from 'kysely';
import {lockApplication} from '../applications/locks.js';
import {notFound, refuse} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';
import {bookRefund} from '../payments/bookRefunds.js';
import {IS_TURN_TAKEN} from '../payments/turns.js';

export const refundsPage = {
  view: 'refunds',
  async load({db}, {query: {cursor}}) {
    const owed = db
      .selectFrom('refunds as r')
      .where('r.status', '=', sql.lit('owed'));
    return {
      sums: await owed
        .select([
          sql`count(*)`.as('count'),
          sql`coalesce(sum(r.amount_krw), 0)`.as('krw'),
        ])
        .executeTakeFirstOrThrow(),
      page: await pageByTime(
        owed
          .innerJoin('payments as p', 'p.id', 'r.paymentId')
          .innerJoin('users as u', 'u.id', 'p.userId')
          .innerJoin('applications as a', 'a.id', 'p.applicationId')
          .innerJoin('events as e', 'e.id', 'a.eventId')
          .innerJoin('businesses as b', 'b.id', 'e.businessId')
          .selectAll('r')
          .select([
            'p.userId',
            'p.providerRef',
            'u.nickname',
            'e.title',
            'e.businessId',
            'b.name as businessName',
          ]),
        {cursor, by: ['r.createdAt', 'r.id'], direction: 'asc'},
      ),
    };
  },
};

const selectRefund = ({db}, id) =>
  db
    .selectFrom('refunds as r')
    .innerJoin('payments as p', 'p.id', 'r.paymentId')
    .selectAll('r')
    .select(['p.applicationId', 'p.userId'])
    .where('r.id', '=', id);

const findRefund = async (tx, id) =>
  (await selectRefund(tx, id).executeTakeFirst()) ?? notFound('refund');

const entry = (action, {id, amountKrw, userId}) => ({
  action,
  subjectType: 'refund',
  subjectId: id,
  details: {amountKrw, userId},
});

export const retryRefund = async (tx, {params: {id}}) => ({
  ...entry('refund_retried', await findRefund(tx, id)),
  refundIds: [id],
});

export async function recordPaidByHand(tx, {params: {id}}) {
  const {applicationId} = await findRefund(tx, id);
  const locked = await lockApplication(tx, applicationId, 'shared');
  // Read again under the locks: if the processor has just paid it, the operator must not.
  // A try takes the turn and stamps the row before it calls, so none can start unseen.
  const refund = await selectRefund(tx, id)
    .select(IS_TURN_TAKEN.as('isBeingTried'))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (refund.status !== 'owed') {
    refuse(409, 'refund_paid', 'This refund has been paid.');
  }
  if (refund.isBeingTried) {
    refuse(409, 'refund_in_flight', 'The processor may still pay this refund.');
  }
  await bookRefund(tx, locked, {...refund, isByHand: true});
  return entry('refund_paid_by_hand', refund);
}
