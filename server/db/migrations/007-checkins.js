import {sql} from 'kysely';

export const up = db =>
  sql`
    -- Every scan and undo. It has no foreign keys: checking one would lock the event
    -- after the application, and so deadlock with a cancellation.
    create table door_log (
      id bigint generated always as identity,
      event_id uuid not null,
      application_id uuid,
      staff_id uuid not null,
      -- 'admitted', 'undone' or a refusal's code.
      result text not null,
      method text not null check (method in ('qr', 'code', 'list')),
      offline boolean not null default false,
      -- The phone's name for the scan, so that sending it again is harmless.
      scan_id uuid,
      happened_at timestamptz(3) not null,
      primary key (event_id, id)
    );
    create unique index on door_log (application_id, result, scan_id) where offline;
    create index on door_log using brin (happened_at);

    -- Repeated from the log, so that a scan never has to read it.
    alter table applications add checked_in_by uuid, add check_in_scan_id uuid;
    create index on applications (left(check_in_code, 8));
  `.execute(db);
