import {sql} from 'kysely';

export const up = db =>
  sql`
    -- One row for each attempt. It is 'authorized' until the processor's answer is known.
    create table payments (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      application_id uuid not null references applications,
      user_id uuid not null references users,
      amount_krw integer not null check (amount_krw > 0),
      status text not null check (status in (
        'authorized', 'captured', 'failed', 'refunded', 'partially_refunded'
      )),
      method_token text,
      method text,
      provider_ref text,
      failure_reason text,
      refunded_krw integer not null default 0 check (refunded_krw >= 0),
      refund_owed_krw integer not null default 0 check (refund_owed_krw >= 0),
      created_at timestamptz(3) not null,
      paid_at timestamptz(3),
      -- Real time, not the product's clock: it spaces out calls to the processor.
      tried_at timestamptz not null default now(),
      retry_count integer not null default 0,
      constraint never_over_refunded check (
        refunded_krw + refund_owed_krw
          <= case when status in ('authorized', 'failed') then 0 else amount_krw end
      )
    );
    create unique index charged_once on payments (application_id) where status <> 'failed';
    create index on payments (application_id, seq);
    create index on payments using brin (created_at);
    create index on payments (user_id, created_at, id);
    create index open_charges on payments (tried_at) where status = 'authorized';

    create table refunds (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      payment_id uuid not null references payments,
      amount_krw integer not null check (amount_krw > 0),
      reason text not null,
      status text not null default 'owed' check (status in ('owed', 'paid')),
      created_at timestamptz(3) not null,
      paid_at timestamptz(3),
      tried_at timestamptz not null default now(),
      retry_count integer not null default 0,
      -- In the gateway module's words, for the operator only.
      last_failure text
    );
    create index on refunds (payment_id, seq);
    create index owed_refunds on refunds (tried_at) where status = 'owed';
  `.execute(db);
