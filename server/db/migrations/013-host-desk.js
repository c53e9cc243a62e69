import {sql} from 'kysely';

export const up = db =>
  sql`
    create table bans (
      business_id uuid not null references businesses,
      user_id uuid not null references users,
      -- The managers' note to themselves. The person never sees it.
      reason text,
      created_at timestamptz(3) not null,
      primary key (user_id, business_id)
    );
    create index on bans (business_id, created_at, user_id);

    -- How often a host has written to an event's waiting applicants.
    create table waiting_notices (
      event_id uuid primary key references events on delete cascade,
      sent_count integer not null
    );
  `.execute(db);
