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
  `.execute(db);

// lower() follows the database's locale, and under "C" it knows only A to Z.
const CAPITALS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZÆØÐÞŒŁĐΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ';
const smallLetters = [...CAPITALS].map(letter => letter.toLowerCase()).join('');

const seatsOpen = (row, gender) =>
  sql.raw(`(${row}.approved_count < ${row}.capacity and
    ${row}.${gender}_approved < coalesce(${row}.${gender}_capacity, ${row}.capacity))`);

// `listings` holds only what can be found, in narrow rows, so that past events cost
// nothing. Triggers keep it exact inside the transaction that changes the event.
const createListings = db =>
  sql`
    -- Text without its width, case, accents and spaces.
    create function search_form(text) returns text
      language sql immutable parallel safe
      return translate(
        normalize(regexp_replace(normalize($1, nfkd), '[\\u0300-\\u036f \\t\\r\\n]', '', 'g'), nfc),
        ${sql.lit(`ς${CAPITALS}`)}, ${sql.lit(`σ${smallLetters}`)});

    create view listable_events as
      select e.starts_at,
        case when e.answer_by < e.starts_at then least(e.apply_until, e.answer_by)
          else e.apply_until end as closes_at,
        e.approx_lat as lat, e.approx_lng as lng, e.id, e.business_id,
        (e.starts_at at time zone interval '9 hours')::date as day,
        -- Grids of 0.05 and 0.25 degrees, which nearMe.js reads.
        (floor(e.approx_lat * 20) * 10000 + floor(e.approx_lng * 20))::integer as cell,
        (floor(e.approx_lat * 4) * 10000 + floor(e.approx_lng * 4))::integer as wide_cell,
        coalesce(e.female_born_from, 0) as female_born_from,
        coalesce(e.female_born_to, 9999) as female_born_to,
        coalesce(e.male_born_from, 0) as male_born_from,
        coalesce(e.male_born_to, 9999) as male_born_to,
        ${seatsOpen('e', 'female')} as female_seat,
        ${seatsOpen('e', 'male')} as male_seat,
        coalesce(e.female_fee_krw, e.fee_krw) = 0 as female_free,
        coalesce(e.male_fee_krw, e.fee_krw) = 0 as male_free,
        e.type collate "C" as type,
        e.region collate "C" as region,
        e.district collate "C" as district,
        -- A search word holds no space, so it cannot match across two fields.
        concat_ws(' ', search_form(e.title), search_form(b.name),
          search_form(e.venue_name), search_form(e.venue_area)) collate "C" as search_text
      from events e join businesses b on b.id = e.business_id
      where e.status = 'open' and not e.hidden;

    create table listings as select * from listable_events;
    alter table listings add primary key (id);
    create index on listings (starts_at, id);
    create index on listings (region, starts_at, id);
    create index on listings (district, starts_at, id);
    create index on listings (cell, starts_at, id);
    create index on listings (wide_cell, starts_at, id);
    create index on listings (business_id);

    -- As part of a key, the name cannot change while relist_event holds its lock, which
    -- stops no other update of the business. So a rename and a save take turns.
    alter table businesses add unique (id, name);

    create function relist_event() returns trigger language plpgsql as $$
      begin
        perform from businesses where id = new.business_id for key share;
        delete from listings where id = old.id;
        insert into listings select * from listable_events where id = new.id;
        return null;
      end $$;
    create trigger relist_when_added after insert on events
      for each row when (new.status = 'open') execute function relist_event();
    create trigger relist_when_edited
      after delete or update of business_id, title, type, region, district, venue_name,
        venue_area, approx_lat, approx_lng, starts_at, apply_until, answer_by, fee_krw,
        capacity, female_capacity, female_fee_krw, female_born_from, female_born_to,
        male_capacity, male_fee_krw, male_born_from, male_born_to, status, hidden
      on events for each row execute function relist_event();
    create trigger relist_when_filled_or_freed after update on events for each row
      when (${seatsOpen('old', 'female')} <> ${seatsOpen('new', 'female')}
        or ${seatsOpen('old', 'male')} <> ${seatsOpen('new', 'male')})
      execute function relist_event();

    create function relist_business() returns trigger language plpgsql as $$
      begin
        update listings l
          set search_text = (select search_text from listable_events e where e.id = l.id)
          where l.business_id = new.id;
        return null;
      end $$;
    create trigger relist_when_renamed after update of name on businesses
      for each row when (old.name <> new.name) execute function relist_business();
  `.execute(db);

export async function up(db) {
  await createEvents(db);
  await createListings(db);
}
