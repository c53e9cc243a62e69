import {sql} from 'kysely';

export const up = db =>
  sql`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      kind text not null,
      target_id uuid not null,
      -- The person who caused it, so that blocks can hide it.
      actor_id uuid references users,
      data jsonb not null,
      -- A 'message' notice stands for its room's messages from this number on.
      from_seq integer,
      read boolean not null default false,
      created_at timestamptz(3) not null
    );
    create index on notifications (user_id, created_at, id);
    create index on notifications (user_id) where not read;
    create index on notifications using brin (created_at);
    create unique index one_notice_per_room on notifications (user_id, target_id)
      where kind = 'message';

    -- Apart from the notices, so that a deleted reminder is not sent again.
    create table sent_reminders (
      application_id uuid not null references applications,
      starts_at timestamptz(3) not null,
      hours_before integer not null,
      primary key (application_id, starts_at, hours_before)
    );
  `.execute(db);
