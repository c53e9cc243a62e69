import {sql} from 'kysely';

const createEvents = db =>
  sql`
    create table events (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      title text not null,
      description text not null default '',
      type text not null
        check (type in ('solo_party', 'rotation_date', 'solo_bar', 'guesthouse')),
      region text not null,
      district text not null,
      venue_name text not null,
      venue_area text not null,
      address text,
      approx_lat double precision not null,
      approx_lng double precision not null,
      starts_at timestamptz(3) not null,
      ends_at timestamptz(3) not null check (ends_at > starts_at),
      apply_until timestamptz(3) not null check (apply_until <= ends_at),
      answer_by timestamptz(3) not null check (answer_by <= ends_at),
      conditions text not null,
      fee_krw integer not null check (fee_krw >= 0),
      refund_rules jsonb not null,
      capacity integer not null check (capacity > 0),
      approved_count integer not null default 0,
      female_capacity integer,
      female_approved integer not null default 0,
      female_fee_krw integer check (female_fee_krw >= 0),
      female_born_from integer,
      female_born_to integer,
      male_capacity integer,
      male_approved integer not null default 0,
      male_fee_krw integer check (male_fee_krw >= 0),
      male_born_from integer,
      male_born_to integer,
      photo_ids uuid[] not null default '{}',
      status text not null
        check (status in ('draft', 'open', 'closed', 'cancelled', 'finished')),
      cancel_reason text,
      hidden boolean not null default false,
      -- Hidden by the operator, for good.
      removed boolean not null default false,
      -- Raised by every edit, and by edits to what a guest agrees to.
      version integer not null default 1,
      terms_version integer not null default 1,
      created_at timestamptz(3) not null,
      constraint never_oversold check (
        approved_count = female_approved + male_approved
        and approved_count <= capacity
        and female_approved between 0 and coalesce(female_capacity, capacity)
        and male_approved between 0 and coalesce(male_capacity, capacity)
      ),
      constraint gender_seats_add_up check (
        num_nulls(female_capacity, male_capacity) <> 1
        and female_capacity + male_capacity = capacity
      )
    );
    create index on events (business_id, starts_at, id);
    create index draft_events on events (business_id, starts_at, id) where status = 'draft';
  `.execute(db);

// lower() follows the database's locale, and under "C" it knows only A to Z.
const CAPITALS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZÆØÐÞŒŁĐΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ';
const smallLetters = [...CAPITALS].map(letter => letter.toLowerCase()).join('');

// Text without its width, case, accents and spaces, for looking up names.
const createSearchForm = db =>
  sql`
    create function search_form(text) returns text
      language sql immutable parallel safe
      return translate(
        normalize(regexp_replace(normalize($1, nfkd), '[\\u0300-\\u036f \\t\\r\\n]', '', 'g'), nfc),
        ${sql.lit(`ς${CAPITALS}`)}, ${sql.lit(`σ${smallLetters}`)});
  `.execute(db);

// Each server follows this log to keep its listings exact, whoever writes.
const createChangeLog = db =>
  sql`
    create table listing_changes (
      seq bigint generated always as identity primary key,
      -- Tells this entry from one that took its number after a restore or a failover.
      mark uuid not null default gen_random_uuid(),
      -- An event or a business. Only the first entry has none.
      subject_id uuid
    );
    insert into listing_changes default values;

    -- The lock makes entries appear in the order of their numbers. It is the last that a
    -- transaction takes, as it commits, so it is brief and cannot deadlock.
    create function log_listing_change() returns trigger language plpgsql as $$
      begin
        perform pg_advisory_xact_lock(hashtext('listing_changes'));
        insert into listing_changes (subject_id) values (coalesce(new.id, old.id));
        return null;
      end $$;
    create constraint trigger log_change after insert or update or delete on events
      initially deferred for each row execute function log_listing_change();
    create constraint trigger log_change after update on businesses
      initially deferred for each row execute function log_listing_change();
  `.execute(db);

export async function up(db) {
  await createEvents(db);
  await createSearchForm(db);
  await createChangeLog(db);
}
