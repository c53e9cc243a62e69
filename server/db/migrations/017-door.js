import {sql} from 'kysely';

export const up = db =>
  sql`
    -- Given on approval and never reused, so it also marks everyone who has held a ticket.
    alter table applications add guest_number integer check (guest_number > 0);
    update applications a set guest_number = numbered.guest_number
    from (
      select a.id, row_number() over (partition by a.event_id order by s.seq, a.seq) as guest_number
      from applications a
      left join application_steps s on s.application_id = a.id and s.kind = 'approved'
      where s.seq is not null or a.status = 'approved' or a.checked_in_at is not null
    ) numbered
    where a.id = numbered.id;
    create unique index on applications (event_id, guest_number) where guest_number is not null;

    -- Approvals take turns on their event's seats, so no two read the same maximum.
    create function number_guest() returns trigger language plpgsql as $$
    begin
      select coalesce(max(guest_number), 0) + 1 into new.guest_number
      from applications where event_id = new.event_id and guest_number is not null;
      return new;
    end $$;
    create trigger number_guest before insert or update of status on applications
      for each row when (new.status = 'approved' and new.guest_number is null)
      execute function number_guest();

    -- Counts check-ins and undos, so that a phone can tell which of two reports is the newer.
    alter table applications add check_in_revision integer not null default 0;
    create function revise_check_in() returns trigger language plpgsql as $$
    begin
      new.check_in_revision := old.check_in_revision + 1;
      return new;
    end $$;
    create trigger revise_check_in before update of checked_in_at on applications
      for each row execute function revise_check_in();

    -- A random name that the phone gives itself for as long as one person is signed in.
    alter table door_log add device_id uuid;
  `.execute(db);
