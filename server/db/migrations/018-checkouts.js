import {sql} from 'kysely';

export const up = db =>
  sql`
    -- A row lasts until its application is charged, or its page is long out of date.
    create table checkouts (
      id uuid primary key,
      seq bigint generated always as identity,
      application_id uuid not null references applications,
      checkout_ref text,
      return_url text not null,
      language text not null,
      -- For the processor's script, where the checkout starts from a page of ours.
      page_data jsonb,
      -- Of what the browser came back with, so that a token finds its own checkout.
      return_digest text,
      expires_at timestamptz(3) not null,
      -- Money may be moving on the processor's page, so the guest's hold must not lapse.
      keeps_hold boolean not null,
      tried_at timestamptz not null default now(),
      retry_count integer not null default 0
    );
    create index on checkouts (application_id, seq);

    alter table payments
      add checkout_ref text,
      -- Who may send the processor a charge or refund of this payment, and until when.
      add turn_id uuid,
      add turn_until timestamptz not null default 'epoch',
      -- The part of refunded_krw that the processor's books do not show.
      add refunded_by_hand_krw integer not null default 0;

    alter table refunds add sent_at timestamptz;
    update refunds set sent_at = tried_at where status = 'owed';

    update payments set refunded_by_hand_krw = by_hand.krw
    from (
      select payment_id, sum(amount_krw) as krw from refunds
      where id in (select subject_id from audit_entries where action = 'refund_paid_by_hand')
      group by payment_id
    ) by_hand
    where payments.id = by_hand.payment_id;
  `.execute(db);
