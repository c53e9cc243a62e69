// Rows in numbers that would take minutes to make through the API.
import {sql} from 'kysely';
import {ticketQr} from '../rules/ticket.js';

/** Adds `count` copies of an event, an hour apart, with titles numbered from 1. */
export const repeatEvent = ({db}, event, count) =>
  sql`
    insert into events (
      business_id, title, type, region, district, venue_name, venue_area, approx_lat, approx_lng,
      starts_at, ends_at, apply_until, answer_by, conditions, fee_krw, refund_rules, capacity,
      status, created_at
    )
    select business_id, title || ' ' || n, type, region, district, venue_name, venue_area,
      approx_lat, approx_lng, starts_at + later, ends_at + later, apply_until + later,
      answer_by + later, conditions, fee_krw, refund_rules, capacity, status, created_at
    from events, generate_series(1, ${count}::int) n, make_interval(hours => n) later
    where id = ${event.id}
  `.execute(db);

/** Approves `count` new guests for a free event, and gives each one's {id, nickname, guestNumber, qr}. */
export async function fillEvent({db}, event, count) {
  const {rows} = await sql`
    with event as (
      update events
      set approved_count = approved_count + ${count}, female_approved = female_approved + ${count}
      where id = ${event.id} returning *
    ), people as (
      insert into users (auth_subject, nickname, birth_date, gender, terms_accepted_at, created_at)
      select gen_random_uuid(), '밤산책하는손님' || lpad(n::text, 5, '0'), '1996-03-05', 'female',
        created_at, created_at
      from event, generate_series(1, ${count}::int) n returning id, nickname
    ), tickets as (
      insert into applications
        (event_id, user_id, status, fee_krw, refund_rules, conditions, check_in_code, created_at,
          guest_number)
      select event.id, people.id, 'approved', 0, refund_rules, conditions,
        md5(gen_random_uuid()::text), created_at, row_number() over (order by nickname) + (
          select coalesce(max(guest_number), 0) from applications where event_id = event.id)
      from event, people returning id, user_id, check_in_code, guest_number
    )
    select tickets.id, nickname, guest_number, check_in_code as code
    from tickets join people on people.id = user_id order by nickname
  `.execute(db);
  await sql`analyze users, applications`.execute(db);
  return rows.map(({code, ...guest}) => ({
    ...guest,
    qr: ticketQr(guest.id, code),
  }));
}
