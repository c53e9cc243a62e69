import {sql} from 'kysely';
import {earliestUnendedStart} from '../../rules/event.js';
import {EVENT_TYPES} from '../../rules/fields.js';
import {addDays, koreaDay, koreaInstant} from '../../rules/koreaTime.js';
import {applicationSql} from '../applications/predicates.js';
import {hasDoorClosedSql} from '../eventEnd.js';
import {catchUpWithViewer, startBrowsing} from '../events/browsing.js';
import {loadEvent} from '../events/loadEvents.js';
import {among, tonight} from '../events/matching.js';
import {soonestEvents} from '../events/page.js';

const MAX_BANNERS = 10;
const UPCOMING_EVENTS = 10;

const currentBanners = ({db}, now) =>
  db
    .selectFrom('banners')
    .select([
      'id',
      'title',
      'subtitle',
      'titleEn',
      'subtitleEn',
      'photoId',
      'target',
    ])
    .where('startsAt', '<=', now)
    .where('endsAt', '>', now)
    .orderBy('position')
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();

// A banner is not shown to someone for whom the event it leads to is gone.
const leadsSomewhere = ({listings, offered}, {screen, eventId}) =>
  screen !== 'Event' || offered.intersects(listings.withIds([eventId]));

// A ticket is on Home all through its day. One for the small hours shows the day before too.
async function nextTicket(ctx, call) {
  const {viewer, now} = call;
  const dayEnd = koreaInstant(addDays(koreaDay(now), 1), '06:00');
  const {
    rows: [ticket],
  } = await sql`
    select a.id as application_id, a.checked_in_at, a.event_id
    from applications a join events e on e.id = a.event_id
    where a.user_id = ${viewer.id} and ${applicationSql.hasTicket('a')}
      and not ${hasDoorClosedSql(now, 'e')}
      and a.event_starts_at >= ${earliestUnendedStart(now)} and a.event_starts_at < ${dayEnd}
    order by a.checked_in_at is not null, e.starts_at, e.id limit 1
  `.execute(ctx.db);
  return ticket
    ? {...ticket, event: await loadEvent(ctx, call, ticket.eventId)}
    : null;
}

export async function loadHome(ctx, call) {
  const viewer = await catchUpWithViewer(ctx, call);
  const [banners, ticket] = await Promise.all([
    currentBanners(ctx, call.now),
    nextTicket(ctx, {...call, viewer}),
  ]);
  const browsing = startBrowsing(ctx, call, viewer);
  const {offered} = browsing;
  const offeredTonight = tonight(browsing).intersection(offered);
  return {
    banners: banners
      .filter(({target}) => leadsSomewhere(browsing, target))
      .slice(0, MAX_BANNERS),
    categories: EVENT_TYPES.map(type => {
      const ofType = among(browsing, 'type', [type]);
      return {
        type,
        count: ofType.intersection_size(offered),
        tonightCount: ofType.intersection_size(offeredTonight),
      };
    }),
    tonightCount: offeredTonight.size(),
    events: soonestEvents(browsing, offered, {limit: UPCOMING_EVENTS}),
    nextTicket: ticket,
  };
}
