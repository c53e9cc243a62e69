import {sql} from 'kysely';

export const up = db =>
  sql`
    -- A room's id is its event's. The row appears with the first message.
    create table chat_rooms (
      id uuid primary key references events,
      last_seq integer not null,
      -- Raised whenever messages already sent show differently.
      revision integer not null default 0
    );

    create table messages (
      id uuid primary key default gen_random_uuid(),
      room_id uuid not null references chat_rooms,
      seq integer not null,
      sender_id uuid not null references users,
      from_staff boolean not null,
      client_id text not null,
      text text not null,
      -- Removed by the operator; hidden by reports until the operator decides.
      removed boolean not null default false,
      hidden boolean not null default false,
      sent_at timestamptz(3) not null,
      unique (room_id, seq),
      unique (sender_id, room_id, client_id)
    );
    create index on messages using brin (sent_at);

    create table chat_reads (
      user_id uuid not null references users,
      room_id uuid not null references events,
      read_seq integer not null,
      primary key (user_id, room_id)
    );
    -- Deleting a draft looks here for rows that refer to it.
    create index on chat_reads (room_id);

    -- Derived, so that nothing has to remember to add or remove a member.
    create view chat_members as
      select e.id as room_id, u.id as user_id, true as is_staff, e.created_at as joined_at,
        e.starts_at
      from events e join users u on u.business_id = e.business_id
      where e.status <> 'draft' and u.deleted_at is null
      union all
      select e.id, u.id, false, a.created_at, a.event_starts_at
      from applications a
      join events e on e.id = a.event_id
      join users u on u.id = a.user_id
      where a.status = 'approved' and e.status <> 'cancelled' and u.deleted_at is null
        and u.business_id is distinct from e.business_id;
  `.execute(db);
