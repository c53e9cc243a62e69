import {sql} from 'kysely';
import {applicationSql} from '../applications/predicates.js';

/** For managers only: whether someone with a ticket to the event has blocked the applicant of `a`. */
export const BLOCKED_BY_GUEST = sql`(${applicationSql.isActive('a')} and exists (
  select from blocks join applications guest on guest.user_id = blocks.blocker_id
  where blocks.blocked_id = a.user_id and guest.event_id = a.event_id
    and ${applicationSql.hasTicket('guest')}))`;
