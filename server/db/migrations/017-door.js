import {sql} from 'kysely';

export const up = db =>
  sql`
    -- Counts check-ins and undos, so that a phone can tell which of two reports is the newer.
    alter table applications add check_in_revision integer not null default 0;
    create function revise_check_in() returns trigger language plpgsql as $$
    begin
      new.check_in_revision := old.check_in_revision + 1;
      return new;
    end $$;
    create trigger revise_check_in before update of checked_in_at on applications
      for each row execute function revise_check_in();

    -- A random name that the device gives itself for as long as one person is signed in.
    alter table door_log add device_id uuid;
  `.execute(db);
