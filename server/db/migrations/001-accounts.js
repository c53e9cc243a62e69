import {sql} from 'kysely';

export const up = db =>
  sql`
    create table meta (name text primary key, value text not null);

    create table businesses (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      description text not null default '',
      region text not null,
      -- What Korean law requires a seller to show.
      legal_name text,
      representative text,
      registration_number text,
      mail_order_number text,
      address text,
      phone text,
      email text,
      logo_photo_id uuid,
      rating_sum integer not null default 0,
      review_count integer not null default 0,
      rating_avg double precision generated always as
        (coalesce(round(rating_sum::numeric / nullif(review_count, 0), 2), 0)) stored,
      created_at timestamptz(3) not null
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_subject text unique,
      nickname text,
      birth_date date,
      birth_year integer generated always as (extract(year from birth_date)) stored,
      gender text check (gender in ('female', 'male')),
      business_id uuid references businesses,
      hidden boolean not null default false,
      terms_accepted_at timestamptz(3) not null,
      created_at timestamptz(3) not null,
      suspended_at timestamptz(3),
      deleted_at timestamptz(3),
      constraint profile_until_deleted check (
        num_nulls(auth_subject, nickname, birth_date, gender)
          = case when deleted_at is null then 0 else 4 end
      )
    );
    create index on users (business_id) where business_id is not null;

    create table suspended_subjects (
      subject_hash text primary key,
      -- The deleted account, so that the operator can still lift the suspension.
      user_id uuid not null unique references users
    );

    create table staff_invites (
      code_hash text primary key,
      business_id uuid not null references businesses,
      expires_at timestamptz(3) not null,
      used_by uuid references users
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users
    );
    create index on sessions (user_id);

    create table refresh_tokens (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      expires_at timestamptz(3) not null,
      rotated_at timestamptz(3)
    );
    create index on refresh_tokens (session_id);
    create index on refresh_tokens (expires_at);

    -- Who may act right now. Every signed-in request reads it.
    create view viewers as
      select s.id as session_id, u.id, u.nickname, u.gender, u.birth_year, u.business_id
      from sessions s join users u on u.id = s.user_id
      where u.suspended_at is null and u.deleted_at is null;

    create table idempotency_keys (
      user_id uuid not null,
      key text not null,
      fingerprint text not null,
      outcome jsonb,
      -- The ids beside each nickname in the outcome, by which deletion finds it.
      named_ids jsonb generated always as (nullif(jsonb_path_query_array(outcome,
        'strict $.** ? (exists(@.nickname)).* ? (@ like_regex "^[0-9a-f-]{36}$")'), '[]')) stored,
      created_at timestamptz(3) not null default now(),
      primary key (user_id, key)
    );
    create index on idempotency_keys (created_at);
    create index on idempotency_keys using gin (named_ids jsonb_path_ops)
      where named_ids is not null;
  `.execute(db);
