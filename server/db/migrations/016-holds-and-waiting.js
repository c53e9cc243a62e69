import {sql} from 'kysely';

const countHeldSeats = db =>
  sql`
    alter table events
      add female_held integer not null default 0,
      add male_held integer not null default 0,
      add constraint never_overheld check (
        least(female_held, male_held) >= 0
        and approved_count + female_held + male_held <= capacity
        and female_approved + female_held <= coalesce(female_capacity, capacity)
        and male_approved + male_held <= coalesce(male_capacity, capacity)
      );
  `.execute(db);

const widenApplications = db =>
  sql`
    alter table applications
      add door_fee_krw integer not null default 0 check (door_fee_krw >= 0),
      add refund_in_review boolean not null default false,
      add questions jsonb not null default '[]',
      add answers jsonb not null default '[]',
      -- When, where and what the event was as the guest applied.
      add agreed jsonb,
      add held_until timestamptz(3),
      add wait_until timestamptz(3),
      -- Drawn on joining the waiting list, so that a slow payer overtakes nobody.
      add line_seq bigint,
      add guest_number integer,
      -- Why the host declined or removed the guest.
      add host_reason text;
    create sequence line_order owned by applications.line_seq;
    create index waiting_list on applications (event_id, line_seq)
      where status = 'pending_review' and wait_until is not null;
    create unique index one_guest_number on applications (event_id, guest_number)
      where guest_number is not null;
    create index failed_charges on payments (user_id, tried_at) where status = 'failed';

    -- Volatile, so it sees what was committed while its statement waited for the event's row.
    create function last_guest_number(event uuid) returns integer language plpgsql volatile as $$
    begin
      return (select coalesce(max(guest_number), 0) from applications where event_id = event);
    end $$;

    update applications set guest_number = numbered.guest_number
    from (
      select id, row_number() over (partition by event_id order by seq) as guest_number
      from applications a
      where status = 'approved' or exists (
        select from application_steps where application_id = a.id and kind = 'approved')
    ) numbered
    where applications.id = numbered.id;
  `.execute(db);

const recordWhatWasAgreed = db =>
  sql`
    create function agreed_to(e events) returns jsonb language sql stable as $$
      select jsonb_build_object(
        'startsAt', e.starts_at, 'endsAt', e.ends_at, 'type', e.type,
        'region', e.region, 'district', e.district,
        'venueName', e.venue_name, 'venueArea', e.venue_area, 'address', e.address,
        'approxLat', e.approx_lat, 'approxLng', e.approx_lng)
    $$;

    create or replace function read_event_start() returns trigger language plpgsql as $$
    begin
      select e.starts_at, agreed_to(e) into new.event_starts_at, new.agreed
      from events e where e.id = new.event_id;
      return new;
    end $$;

    update applications a set agreed = agreed_to(e) from events e
    where e.id = a.event_id and e.status in ('open', 'closed')
      and a.status in ('pending_payment', 'pending_review', 'approved');
  `.execute(db);

export async function up(db) {
  await countHeldSeats(db);
  await widenApplications(db);
  await recordWhatWasAgreed(db);
}
