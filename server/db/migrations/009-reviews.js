import {sql} from 'kysely';

// Triggers keep each business's rating equal to its visible reviews, whoever writes.
export const up = db =>
  sql`
    create table reviews (
      id uuid primary key default gen_random_uuid(),
      application_id uuid not null unique references applications,
      event_id uuid not null references events,
      business_id uuid not null references businesses,
      user_id uuid not null references users,
      rating integer not null check (rating between 1 and 5),
      text text not null,
      hidden boolean not null default false,
      -- Hidden by the operator, for good.
      removed boolean not null default false,
      author_hidden boolean not null default false,
      visible boolean generated always as (not hidden and not author_hidden) stored,
      created_at timestamptz(3) not null
    );
    create index on reviews (business_id, created_at, id) where visible;
    create index on reviews (user_id);
    -- Deleting a draft looks here for rows that refer to it.
    create index on reviews (event_id);

    create function read_author_hidden() returns trigger language plpgsql as $$
    begin
      -- The lock makes a review and the hiding of its author take turns.
      select hidden into new.author_hidden from users where id = new.user_id for share;
      return new;
    end $$;
    create trigger read_author_hidden before insert on reviews
      for each row execute function read_author_hidden();

    create function spread_author_hidden() returns trigger language plpgsql as $$
    begin
      update reviews set author_hidden = new.hidden where user_id = new.id;
      return null;
    end $$;
    create trigger spread_author_hidden after update of hidden on users
      for each row when (old.hidden <> new.hidden)
      execute function spread_author_hidden();

    create function tally_reviews() returns trigger language plpgsql as $$
    declare
      direction integer := tg_argv[0];
    begin
      update businesses b
      set rating_sum = b.rating_sum + direction * t.rating_sum,
        review_count = b.review_count + direction * t.review_count
      from (
        select business_id, sum(rating) as rating_sum, count(*) as review_count
        from changed where visible group by business_id
      ) t
      where b.id = t.business_id;
      return null;
    end $$;
    create trigger add_inserted after insert on reviews
      referencing new table as changed execute function tally_reviews('1');
    create trigger add_updated after update on reviews
      referencing new table as changed execute function tally_reviews('1');
    create trigger subtract_updated after update on reviews
      referencing old table as changed execute function tally_reviews('-1');
    create trigger subtract_deleted after delete on reviews
      referencing old table as changed execute function tally_reviews('-1');
  `.execute(db);
