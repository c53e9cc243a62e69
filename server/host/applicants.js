// All that a host may know of an applicant is selected here: never a birth date or a ticket's code.
import {sql} from 'kysely';
import {applicationStatus} from '../../rules/application.js';
import {WAITING_PLACE, applicationSql} from '../applications/predicates.js';
import {isBanned} from '../guests/bans.js';
import {BLOCKED_BY_GUEST} from '../guests/blockedMark.js';
import {NO_SHOW_COUNT, VISIT_COUNT} from '../guests/visits.js';
import {pageByTime} from '../http/paging.js';
import {nameHolds} from '../nameSearch.js';
import {NEEDS_ANSWER} from './counts.js';
import {findOwnEvent} from './hostEvents.js';

export const STATUS_FILTERS = {
  ...Object.fromEntries(
    applicationStatus.enum.map(status => [
      status,
      sql`a.status = ${sql.lit(status)}`,
    ]),
  ),
  to_answer: NEEDS_ANSWER,
  waiting_list: applicationSql.isOnWaitingList('a'),
  ended: applicationSql.isEnded('a'),
};

const HELD_UNTIL = sql`case when ${applicationSql.isUnpaid('a')} then a.held_until end`;

/** Applications, each with its one successful payment if it has one. */
export const applicantRows = db =>
  db
    .selectFrom('applications as a')
    .innerJoin('events as e', 'e.id', 'a.eventId')
    .innerJoin('users as u', 'u.id', 'a.userId')
    .leftJoin('payments as p', join =>
      join.onRef('p.applicationId', '=', 'a.id').on('p.paidAt', 'is not', null),
    )
    .select([
      'a.id',
      'a.eventId',
      'a.userId',
      'a.status',
      'a.endReason',
      'a.message',
      'a.questions',
      'a.answers',
      'a.hostReason',
      'a.feeKrw',
      'a.doorFeeKrw',
      'a.guestNumber',
      HELD_UNTIL.as('heldUntil'),
      'a.waitUntil',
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

export const applicantsOf = (db, eventId) =>
  applicantRows(db).where('a.eventId', '=', eventId);

/** Adds what helps a host decide. Each costs a look-up, so this is for one page of rows. */
export const withRecord = rows =>
  rows.select([
    WAITING_PLACE.as('waitingPlace'),
    sql.raw(VISIT_COUNT).as('visitCount'),
    sql.raw(NO_SHOW_COUNT).as('noShowCount'),
    BLOCKED_BY_GUEST.as('blockedByGuest'),
    isBanned(sql.ref('e.businessId'), sql.ref('a.userId')).as('banned'),
  ]);

// The response schemas pick each part's fields from the flat row.
export const toApplicant = row => ({
  ...row,
  guest: {...row, id: row.userId},
  payment: row.paymentId && {
    ...row,
    id: row.paymentId,
    status: row.paymentStatus,
  },
});

export async function pageOfApplicants(rows, cursor) {
  const {items, nextCursor} = await pageByTime(withRecord(rows), {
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
  return pageOfApplicants(
    applicantsOf(ctx.db, event.id)
      .$if(Boolean(status), rows => rows.where(STATUS_FILTERS[status]))
      .$if(Boolean(gender), rows => rows.where('u.gender', '=', gender))
      .$if(Boolean(q), rows => rows.where(nameHolds('u.nickname', q))),
    cursor,
  );
}
