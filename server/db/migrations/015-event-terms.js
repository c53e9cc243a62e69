import {sql} from 'kysely';

export const up = db =>
  sql`
    alter table events
      add approval text not null default 'review' check (approval in ('review', 'instant')),
      add waiting_list boolean not null default false,
      add questions jsonb not null default '[]',
      add door_fee_krw integer not null default 0 check (door_fee_krw >= 0),
      add female_door_fee_krw integer check (female_door_fee_krw >= 0),
      add male_door_fee_krw integer check (male_door_fee_krw >= 0),
      add refund_in_review boolean not null default false,
      add address_public boolean not null default false,
      -- Shared by an event, its copies and theirs. No foreign key, since any of them may be deleted.
      add series_id uuid;
    create index on events (series_id, starts_at) where series_id is not null;
  `.execute(db);
