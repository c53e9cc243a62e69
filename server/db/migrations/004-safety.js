import {sql} from 'kysely';

export const up = db =>
  sql`
    create table blocks (
      blocker_id uuid not null references users,
      blocked_id uuid not null references users check (blocked_id <> blocker_id),
      created_at timestamptz(3) not null,
      primary key (blocker_id, blocked_id)
    );

    create table reports (
      id uuid primary key default gen_random_uuid(),
      reporter_id uuid not null references users,
      target_type text not null
        check (target_type in ('user', 'message', 'review', 'event')),
      target_id uuid not null,
      reason text not null
        check (reason in ('abuse', 'sexual', 'spam', 'fraud', 'other')),
      detail text,
      status text not null default 'open'
        check (status in ('open', 'actioned', 'dismissed')),
      created_at timestamptz(3) not null,
      unique (reporter_id, target_type, target_id)
    );
    create index on reports (target_id);
  `.execute(db);
