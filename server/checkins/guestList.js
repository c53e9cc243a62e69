import {sql} from 'kysely';
import {countArrivals} from '../../rules/scan.js';
import {applicationSql} from '../applications/predicates.js';
import {VISIT_COUNT} from '../guests/visits.js';
import {loadDoorEvent} from './doorEvents.js';
import {guestOf, TICKET_COLUMNS} from './tickets.js';

/**
 * Whole, not paged, because the phone must hold all of it when the signal goes. It has
 * everyone who was ever given a ticket, so that the phone can say why it refuses one.
 */
export async function loadGuestList(ctx, call) {
  const event = await loadDoorEvent(ctx, call);
  const {rows} = await sql`
    select ${TICKET_COLUMNS}, ${sql.raw(VISIT_COUNT)} as visit_count,
      encode(sha256(convert_to(a.check_in_code, 'UTF8')), 'hex') as code_hash
    from applications a join users u on u.id = a.user_id
    where a.event_id = ${event.id}
      and (${applicationSql.hasTicket('a')} or a.guest_number is not null)
    order by a.created_at, a.id`.execute(ctx.db);
  const guests = rows.map(row => ({...row, ...guestOf(row)}));
  return {event, readAt: call.now, counts: countArrivals(guests), guests};
}
