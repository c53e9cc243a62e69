import {sql} from 'kysely';

export const up = db =>
  sql`
    -- The role is derived, so that nobody holds one without a business.
    alter table users
      add column door_only boolean not null default false,
      add column staff_role text generated always as (case
        when business_id is null then null when door_only then 'door' else 'manager' end) stored;

    create or replace view viewers as
      select s.id as session_id, u.id, u.nickname, u.gender, u.birth_year, u.business_id,
        u.staff_role
      from sessions s join users u on u.id = s.user_id
      where u.suspended_at is null and u.deleted_at is null;

    alter table staff_invites
      add column id uuid not null unique default gen_random_uuid(),
      add column staff_role text not null default 'manager'
        check (staff_role in ('manager', 'door')),
      -- Null for the operator's.
      add column invited_by uuid references users;

    alter table operators
      -- Null until they enrol. The authenticator's key is made from it and TOKEN_SECRET.
      add column totp_seed text,
      -- The 30-second step of the last code accepted, so that no code works twice.
      add column totp_step integer not null default 0;
    -- False between the password and the authenticator's code.
    alter table operator_sessions add column confirmed boolean not null default false;

    drop index notifications_user_id_idx;
    create index unread_notifications on notifications (user_id, target_id) where not read;
  `.execute(db);
