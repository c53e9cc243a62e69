import {sql} from 'kysely';
import {
  ACTIVE_STATUSES,
  APPROVED,
  ENDED_STATUSES,
  IN_REVIEW,
  PENDING_STATUSES,
  UNPAID,
} from '../../rules/application.js';

// Literals and not parameters, so that a prepared statement can use the partial indexes.
const statusIn = statuses => table =>
  sql`${sql.ref(`${table}.status`)} in (${sql.join(statuses.map(sql.lit))})`;

const statusWith = (status, column) => table =>
  sql`(${statusIn([status])(table)} and ${sql.ref(`${table}.${column}`)} is not null)`;

/** The predicates of rules/application.js, each given the table's name or alias. */
export const applicationSql = {
  isUnpaid: statusIn([UNPAID]),
  awaitsAnswer: statusIn([IN_REVIEW]),
  hasTicket: statusIn([APPROVED]),
  isPending: statusIn(PENDING_STATUSES),
  isActive: statusIn(ACTIVE_STATUSES),
  isEnded: statusIn(ENDED_STATUSES),
  holdsSeat: statusWith(UNPAID, 'held_until'),
  isOnWaitingList: statusWith(IN_REVIEW, 'wait_until'),
};

/** From 1, among those who wait for the same seats as the application `a` to the event `e`. */
export const WAITING_PLACE = sql`case when ${applicationSql.isOnWaitingList('a')} then (
  select count(*)::integer from applications ahead join users waiter on waiter.id = ahead.user_id
  where ahead.event_id = a.event_id and ${applicationSql.isOnWaitingList('ahead')}
    and ahead.line_seq <= a.line_seq
    and (e.female_capacity is null
      or waiter.gender = (select gender from users where id = a.user_id))) end`;
