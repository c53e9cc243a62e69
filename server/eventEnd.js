// When an event is over, as conditions on the events table or its alias.
import {sql} from 'kysely';
import {earliestUnendedStart} from '../rules/event.js';

export const hasEndedSql = (now, table = 'events') =>
  sql`(${sql.table(table)}.ends_at <= ${now})`;

/** The door admits at the very instant of the end, so a ticket outlasts its event by that much. */
export const hasDoorClosedSql = (now, table = 'events') =>
  sql`(${sql.table(table)}.ends_at < ${now})`;

// Literal statuses select the partial index, and the bound on the start keeps a scan off history.
export const isUpcomingSql = (now, table = 'events') => sql`(
  ${sql.table(table)}.status in ('open', 'closed') and not ${hasEndedSql(now, table)}
  and ${sql.table(table)}.starts_at > ${earliestUnendedStart(now)}
)`;
