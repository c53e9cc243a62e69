import {sql} from 'kysely';

export const up = db =>
  sql`
    create table applications (
      id uuid primary key default gen_random_uuid(),
      event_id uuid not null references events,
      user_id uuid not null references users,
      message text,
      status text not null check (status in (
        'pending_payment', 'pending_review', 'approved', 'rejected', 'cancelled', 'refunded'
      )),
      end_reason text,
      -- The terms as they stood when the guest applied.
      fee_krw integer not null check (fee_krw >= 0),
      refund_rules jsonb not null,
      conditions text not null,
      check_in_code text not null check (check_in_code ~ '^[0-9a-f]{32}$'),
      checked_in_at timestamptz(3),
      created_at timestamptz(3) not null
    );
    create unique index one_active_application on applications (user_id, event_id)
      where status in ('pending_payment', 'pending_review', 'approved');
    create index on applications (event_id, status, created_at, id);
    create index on applications (user_id, event_id, created_at);
  `.execute(db);
