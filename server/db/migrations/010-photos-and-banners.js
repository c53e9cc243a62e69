import {sql} from 'kysely';

export const up = db =>
  sql`
    create table photos (
      id uuid primary key default gen_random_uuid(),
      -- Null for the operator's own, which banners use.
      business_id uuid references businesses,
      -- When the sweep next looks whether anything still shows it.
      check_at timestamptz(3) not null,
      seen_in_use boolean not null default false,
      list_image bytea not null,
      full_image bytea not null
    );
    -- The images are compressed already.
    alter table photos
      alter list_image set storage external, alter full_image set storage external;
    create index on photos (check_at);
    create index on photos (business_id) where not seen_in_use;
    create index on events using gin (photo_ids) where photo_ids <> '{}';

    create table banners (
      id uuid primary key default gen_random_uuid(),
      title text not null,
      subtitle text,
      title_en text,
      subtitle_en text,
      photo_id uuid references photos,
      target jsonb not null,
      starts_at timestamptz(3) not null,
      ends_at timestamptz(3) not null check (ends_at > starts_at),
      position integer not null default 0,
      created_at timestamptz(3) not null
    );
    create index on banners (ends_at);
  `.execute(db);
