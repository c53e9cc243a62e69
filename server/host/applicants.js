// All that a host may know of an applicant is selected here: never a birth date or a ticket's code.
import {ACTIVE_STATUSES, ENDED_STATUSES} from '../../rules/application.js';
import {pageByTime} from '../http/paging.js';
import {nameHolds} from '../nameSearch.js';
import {findOwnEvent} from './hostEvents.js';

export const STATUS_FILTERS = [...ACTIVE_STATUSES, ...ENDED_STATUSES, 'ended'];

/** An event's applications, each with its one successful payment if it has one. */
export const applicantRows = (db, eventId) =>
  db
    .selectFrom('applications as a')
    // A left join, which PostgreSQL drops where only sums are asked for.
    .leftJoin('users as u', 'u.id', 'a.userId')
    .leftJoin('payments as p', join =>
      join.onRef('p.applicationId', '=', 'a.id').on('p.paidAt', 'is not', null),
    )
    .where('a.eventId', '=', eventId)
    .select([
      'a.id',
      'a.eventId',
      'a.userId',
      'a.status',
      'a.endReason',
      'a.message',
      'a.feeKrw',
      'a.createdAt',
      'a.checkedInAt',
      'u.nickname',
      'u.gender',
      'u.birthYear',
      'p.id as paymentId',
      'p.status as paymentStatus',
      'p.providerRef',
      'p.amountKrw',
      'p.refundedKrw',
      'p.refundOwedKrw',
      'p.paidAt',
    ]);

// The response schemas pick each part's fields from the flat row.
const toApplicant = row => ({
  ...row,
  guest: {...row, id: row.userId},
  payment: row.paymentId && {
    ...row,
    id: row.paymentId,
    status: row.paymentStatus,
  },
});

export async function pageOfApplicants(rows, cursor) {
  const {items, nextCursor} = await pageByTime(rows, {
    cursor,
    by: ['a.createdAt', 'a.id'],
    direction: 'asc',
  });
  return {items: items.map(toApplicant), nextCursor};
}

/** First come, first listed. */
export async function listApplicants(ctx, call) {
  const {status, gender, q, cursor} = call.query;
  const event = await findOwnEvent(ctx, call);
  const statuses = status === 'ended' ? ENDED_STATUSES : [status];
  return pageOfApplicants(
    applicantRows(ctx.db, event.id)
      .$if(Boolean(status), rows => rows.where('a.status', 'in', statuses))
      .$if(Boolean(gender), rows => rows.where('u.gender', '=', gender))
      .$if(Boolean(q), rows => rows.where(nameHolds('u.nickname', q))),
    cursor,
  );
}
