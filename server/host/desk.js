// What the host's screens show of the business as a whole.
import {sql} from 'kysely';
import {isUpcomingSql} from '../eventEnd.js';
import {businessUrl} from '../links/addresses.js';
import {summariseQueue} from './queue.js';

export async function loadDesk(ctx, call) {
  const {viewer, now, origin} = call;
  const {rows} = await sql`
    select b.id as business_id, b.name, b.region, b.logo_photo_id,
      b.rating_avg, b.review_count, upcoming.*,
      (select count(*) from events where business_id = b.id and status = 'draft')
        as draft_count
    from businesses b, lateral (
      select count(*) as upcoming_count, min(starts_at) as next_starts_at
      from events where business_id = b.id and ${isUpcomingSql(now)}
    ) upcoming
    where b.id = ${viewer.businessId}
  `.execute(ctx.db);
  return {
    ...rows[0],
    ...(await summariseQueue(ctx, call)),
    shareUrl: businessUrl(origin, viewer.businessId),
  };
}
