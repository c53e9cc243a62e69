import {sql} from 'kysely';

// An entry names its transaction, so a reader can tell which entries it has not seen,
// in whatever order they committed, and writers need not queue for one lock.
const unlockChangeLog = db =>
  sql`
    set constraints all immediate;
    alter table listing_changes add xid xid8 not null default '0';
    alter table listing_changes alter xid set default pg_current_xact_id();
    create index on listing_changes (xid);

    create or replace function log_listing_change() returns trigger language plpgsql as $$
      begin
        insert into listing_changes (subject_id) values (coalesce(new.id, old.id));
        return null;
      end $$;
    drop trigger log_change on events;
    drop trigger log_change on businesses;
    create trigger log_change after insert or update or delete on events
      for each row execute function log_listing_change();
    create trigger log_change after update on businesses
      for each row execute function log_listing_change();
  `.execute(db);

const createBookmarks = db =>
  sql`
    create table saved_events (
      user_id uuid not null references users,
      event_id uuid not null references events on delete cascade,
      primary key (user_id, event_id)
    );
    create index on saved_events (event_id);

    create table follows (
      user_id uuid not null references users,
      business_id uuid not null references businesses,
      created_at timestamptz(3) not null,
      primary key (user_id, business_id)
    );
    create index on follows (business_id);
  `.execute(db);

export async function up(db) {
  await unlockChangeLog(db);
  await createBookmarks(db);
}
