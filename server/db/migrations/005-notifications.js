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
      read boolean not null default false,
      created_at timestamptz(3) not null
    );
    create index on notifications (user_id, created_at, id);
    create index on notifications (user_id) where not read;
  `.execute(db);
