import {sql} from 'kysely';
import {countArrivals} from '../../rules/scan.js';
import {loadDoorEvent} from './doorEvents.js';
import {guestOf, TICKET_COLUMNS} from './tickets.js';

// Ended applications are listed only so that a phone with no signal can say why it refuses.
const MAX_ENDED = 300;

/** Whole, not paged, because the phone must hold all of it when the signal goes. */
export async function loadGuestList(ctx, call) {
  const event = await loadDoorEvent(ctx, call);
  const {rows} = await sql`
    select ${TICKET_COLUMNS},
      encode(sha256(convert_to(a.check_in_code, 'UTF8')), 'hex') as "codeHash"
    from applications a join users u on u.id = a.user_id
    where a.event_id = ${event.id} and (
      a.status = 'approved' or a.checked_in_at is not null or a.id in (
        select id from applications
        where event_id = ${event.id} and status in ('cancelled', 'refunded')
        order by ended_at desc limit ${MAX_ENDED}
      )
    )
    order by a.created_at, a.id`.execute(ctx.db);
  const guests = rows.map(row => ({...row, ...guestOf(row)}));
  return {event, counts: countArrivals(guests), guests};
}
