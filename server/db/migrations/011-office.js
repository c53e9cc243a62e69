import {sql} from 'kysely';

// Times here are real, whatever the product's clock says.
export const up = db =>
  sql`
    create table operators (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      -- Null once removed. The row stays, so that the audit log keeps its name.
      password_hash text,
      created_at timestamptz(3) not null default now()
    );
    create unique index one_operator_per_name on operators (name)
      where password_hash is not null;

    create table operator_sessions (
      token_hash text primary key,
      operator_id uuid not null references operators,
      expires_at timestamptz(3) not null,
      -- What the last action has to say on the page that follows it, encrypted.
      notice text
    );

    create table audit_entries (
      id uuid primary key default gen_random_uuid(),
      -- Null for the command line.
      operator_id uuid references operators,
      action text not null,
      subject_type text not null,
      subject_id uuid not null,
      -- Never a person's name or words: deleting an account does not look here.
      details jsonb not null default '{}',
      -- A digest of the form as it was sent, so that sending it again does nothing.
      submission text unique,
      at timestamptz(3) not null default clock_timestamp()
    );
    create index on audit_entries (at, id);

    create index on businesses (created_at, id);
    create index on staff_invites (business_id);
    create index on users (search_form(nickname));
    create index on users (suspended_at, id) where suspended_at is not null;
  `.execute(db);
