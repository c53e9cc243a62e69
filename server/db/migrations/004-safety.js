import {sql} from 'kysely';

export const up = db =>
  sql`
    create table blocks (
      blocker_id uuid not null references users,
      blocked_id uuid not null references users check (blocked_id <> blocker_id),
      created_at timestamptz(3) not null,
      primary key (blocker_id, blocked_id)
    );
    -- Without blocked_id, or the planner may scan it to look up a single block.
    create index on blocks (blocker_id, created_at);
    create index on blocks (blocked_id);

    create table reports (
      id uuid primary key default gen_random_uuid(),
      reporter_id uuid not null references users,
      target_type text not null
        check (target_type in ('user', 'message', 'review', 'event')),
      target_id uuid not null,
      -- The reported person, or whoever wrote the message or review.
      author_id uuid references users,
      -- The target as it read: title, text and rating, where it has them. No names.
      snapshot jsonb not null default '{}',
      counts_towards_hiding boolean not null default true,
      reason text not null
        check (reason in ('abuse', 'sexual', 'spam', 'fraud', 'other')),
      detail text,
      status text not null default 'open'
        check (status in ('open', 'actioned', 'dismissed')),
      created_at timestamptz(3) not null,
      resolved_at timestamptz(3)
    );
    -- A standing report hides its target from the reporter.
    create unique index one_standing_report on reports (reporter_id, target_type, target_id)
      where status <> 'dismissed';
    create index on reports (target_id);
    create index on reports (author_id);
    create index on reports (reporter_id, created_at, id);
    create index on reports (created_at, id) where status = 'open';
    create index on reports (resolved_at) where resolved_at is not null;
  `.execute(db);
