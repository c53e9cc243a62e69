import {sql} from 'kysely';

export const up = db =>
  sql`
    create table applications (
      id uuid primary key default gen_random_uuid(),
      -- Orders a person's applications even when they share a timestamp.
      seq bigint generated always as identity,
      event_id uuid not null references events,
      -- A copy, kept by the triggers below, so that one index orders a person's events.
      event_starts_at timestamptz(3) not null,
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
      full_refund_offered boolean not null default false,
      check_in_code text not null check (check_in_code ~ '^[0-9a-f]{32}$'),
      checked_in_at timestamptz(3),
      review_since timestamptz(3),
      ended_at timestamptz(3),
      created_at timestamptz(3) not null
    );
    -- A decline counts, because it bars the guest from applying again.
    create unique index one_active_application on applications (user_id, event_id)
      where status in ('pending_payment', 'pending_review', 'approved')
        or end_reason = 'declined';
    create index on applications (event_id, status, created_at, id);
    create index on applications (event_id, created_at, id);
    create index on applications (user_id, event_id, seq);
    create index on applications (user_id, event_starts_at, id);
    create index on applications (user_id, created_at, id);
    create index on applications (user_id, ended_at, id) where ended_at is not null;
    create index waiting_applications on applications (event_id)
      where status in ('pending_payment', 'pending_review');

    -- The event's lock makes applying and moving the start take turns.
    create function read_event_start() returns trigger language plpgsql as $$
    begin
      select starts_at into new.event_starts_at from events where id = new.event_id;
      return new;
    end $$;
    create trigger read_event_start before insert on applications
      for each row execute function read_event_start();

    create function spread_event_start() returns trigger language plpgsql as $$
    begin
      update applications set event_starts_at = new.starts_at where event_id = new.id;
      return null;
    end $$;
    create trigger spread_event_start after update of starts_at on events
      for each row when (old.starts_at <> new.starts_at)
      execute function spread_event_start();

    -- The audit trail. No actor means the clock or the payment processor.
    create table application_steps (
      application_id uuid not null references applications,
      seq bigint generated always as identity,
      kind text not null,
      actor_id uuid,
      amount_krw integer,
      at timestamptz(3) not null,
      primary key (application_id, seq)
    );

    create table seat_alerts (
      event_id uuid not null references events,
      user_id uuid not null references users,
      primary key (event_id, user_id)
    );
    create index on seat_alerts (user_id);

    create index unfinished_events on events (ends_at) where status in ('open', 'closed');
  `.execute(db);
