// What the host's screens show of the business as a whole.
import {sql} from 'kysely';
import {applicationSql} from '../applications/predicates.js';
import {isUpcomingSql} from '../eventEnd.js';

export async function loadDesk({db}, {viewer, now}) {
  const {rows} = await sql`
    select b.id as business_id, b.name, b.region, b.logo_photo_id,
      b.rating_avg, b.review_count,
      (select count(*) from events where business_id = b.id and ${isUpcomingSql(now)})
        as upcoming_count,
      (select count(*) from events where business_id = b.id and status = 'draft')
        as draft_count,
      (select count(*) from events join applications a on a.event_id = events.id
        where business_id = b.id and ${isUpcomingSql(now)} and ${applicationSql.awaitsAnswer('a')})
        as pending_count
    from businesses b where b.id = ${viewer.businessId}
  `.execute(db);
  return rows[0];
}
