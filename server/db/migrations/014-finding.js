import {sql} from 'kysely';
import {placeNamedIn} from '../../../rules/places.js';
import {districtById} from '../../../rules/regions.js';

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

// Only those that sit at their district's centre: any other point is the host's own.
async function placeUpcomingEvents(db) {
  const {rows} = await sql`
    select id, region, district, venue_area, approx_lat, approx_lng from events
    where status in ('draft', 'open', 'closed')`.execute(db);
  const placed = rows.flatMap(event => {
    const centre = districtById(event.district);
    const place =
      centre?.lat === event.approxLat &&
      centre.lng === event.approxLng &&
      placeNamedIn(event.venueArea, event);
    return place ? {id: event.id, lat: place.lat, lng: place.lng} : [];
  });
  await sql`
    update events set approx_lat = placed.lat, approx_lng = placed.lng
    from json_to_recordset(${JSON.stringify(placed)}::text::json)
      as placed (id uuid, lat float8, lng float8)
    where events.id = placed.id`.execute(db);
}

export async function up(db) {
  await unlockChangeLog(db);
  await createBookmarks(db);
  await placeUpcomingEvents(db);
}
