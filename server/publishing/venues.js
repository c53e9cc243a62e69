import {sql} from 'kysely';
import {
  VENUE_FIELDS,
  pickFields,
  publicFieldSchemas,
} from '../../rules/eventFields.js';
import {orNull, shape, string} from '../../rules/fields.js';

export const venueSchema = shape(
  pickFields({...publicFieldSchemas, address: orNull(string)}, VENUE_FIELDS),
);

/** The last ten venues among the business's latest 200 events. */
export async function listVenues({db}, {viewer}) {
  const {rows} = await sql`
    select ${sql.join(VENUE_FIELDS.map(sql.ref))} from (
      select distinct on (district, venue_name) *
      from (
        select * from events where business_id = ${viewer.businessId}
        order by starts_at desc limit 200
      ) latest
      order by district, venue_name, starts_at desc
    ) venues order by starts_at desc limit 10
  `.execute(db);
  return {items: rows, nextCursor: null};
}
