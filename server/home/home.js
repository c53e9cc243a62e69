import {sql} from 'kysely';
import {earliestUnendedStart} from '../../rules/event.js';
import {EVENT_TYPES} from '../../rules/fields.js';
import {tonightEndsAt} from '../../rules/finding.js';
import {addDays, koreaDay, koreaInstant, toMs} from '../../rules/koreaTime.js';
import {sum} from '../events/countEvents.js';
import {startBrowsing} from '../events/browsing.js';
import {loadEvent} from '../events/loadEvents.js';
import {offeredTo} from '../events/matching.js';
import {toEvents} from '../events/page.js';
import {soonestFirst} from '../events/soonest.js';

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
function leadsSomewhere(shelf, isOffered, {screen, eventId}) {
  const at = shelf.indexOf(eventId);
  return screen !== 'Event' || (at !== -1 && isOffered(at));
}

function countCategories({columns}, isOffered, now) {
  const {typeNumber, startsMs} = columns;
  const nightEndMs = toMs(tonightEndsAt(now));
  const categories = EVENT_TYPES.map(type => ({
    type,
    count: 0,
    tonightCount: 0,
  }));
  for (let at = 0; at < typeNumber.length; at++) {
    if (isOffered(at)) {
      const category = categories[typeNumber[at]];
      category.count++;
      category.tonightCount += startsMs[at] < nightEndMs ? 1 : 0;
    }
  }
  return categories;
}

// A ticket is on Home all through its day. One for the small hours shows the day before too.
async function nextTicket(ctx, viewer, now) {
  const dayEnd = koreaInstant(addDays(koreaDay(now), 1), '06:00');
  const {
    rows: [ticket],
  } = await sql`
    select a.id as application_id, a.checked_in_at, a.event_id
    from applications a join events e on e.id = a.event_id
    where a.user_id = ${viewer.id} and a.status = 'approved' and e.ends_at >= ${now}
      and a.event_starts_at >= ${earliestUnendedStart(now)} and a.event_starts_at < ${dayEnd}
    order by a.checked_in_at is not null, e.starts_at, e.id limit 1
  `.execute(ctx.db);
  return ticket
    ? {...ticket, event: await loadEvent(ctx, {viewer, now}, ticket.eventId)}
    : null;
}

export async function loadHome(ctx, call) {
  const browsing = await startBrowsing(ctx, call);
  const [banners, ticket] = await Promise.all([
    currentBanners(ctx, call.now),
    nextTicket(ctx, browsing.viewer, call.now),
  ]);
  const {shelf} = browsing;
  const isOffered = offeredTo(browsing);
  const categories = countCategories(shelf, isOffered, call.now);
  const upcoming = soonestFirst(shelf, isOffered, {limit: UPCOMING_EVENTS});
  return {
    banners: banners
      .filter(({target}) => leadsSomewhere(shelf, isOffered, target))
      .slice(0, MAX_BANNERS),
    categories,
    tonightCount: sum(categories.map(category => category.tonightCount)),
    events: toEvents(browsing, upcoming),
    nextTicket: ticket,
  };
}
