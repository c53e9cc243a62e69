import {earliestUnendedStart} from '../../rules/event.js';
import {EVENT_TYPES} from '../../rules/fields.js';
import {tonightEndsAt} from '../../rules/finding.js';
import {addDays, koreaDay, koreaInstant} from '../../rules/koreaTime.js';
import {isOffered} from '../events/conditions.js';
import {listEvents} from '../events/listEvents.js';
import {loadEvent} from '../events/loadEvents.js';
import {selectForViewer} from '../events/statement.js';

const MAX_BANNERS = 10;
const UPCOMING_EVENTS = 10;

// A banner is not shown to someone for whom the event it leads to is gone.
const selectBanners = now => `
  select id, title, subtitle, title_en as "titleEn", subtitle_en as "subtitleEn",
    photo_id as "photoId", target
  from banners
  where starts_at <= ${now} and ends_at > ${now} and (
    target->>'screen' <> 'Event' or exists (
      select from listings l
      where l.id = (target->>'eventId')::uuid and l.closes_at > ${now}
        and l.id <> all(v.reported_events)))
  order by position, created_at desc, id limit ${MAX_BANNERS}`;

// A ticket is on Home all through its day. One for the small hours shows the day before too.
const selectTicket = (now, earliestStart, dayEnd) => `
  select a.id as "applicationId", a.checked_in_at as "checkedInAt", e.id as "eventId"
  from applications a join events e on e.id = a.event_id
  where a.user_id = v.id and a.status = 'approved'
    and a.event_starts_at >= ${earliestStart} and a.event_starts_at < ${dayEnd}
    and e.ends_at >= ${now}
  order by a.checked_in_at is not null, e.starts_at, e.id limit 1`;

function selectHome(bind, now) {
  const instant = value => bind(value, 'timestamptz');
  const nightEnd = tonightEndsAt(now);
  const dayEnd = koreaInstant(addDays(koreaDay(now), 1), '06:00');
  return `
    select v.id as "viewerId",
      to_json(array(
        select banner from (${selectBanners(instant(now))}) banner
      )) as banners,
      to_json(array(
        select json_build_object('type', l.type, 'count', count(*),
          'tonightCount', count(*) filter (where l.starts_at < ${instant(nightEnd)}))
        from listings l where ${isOffered(bind, now)} group by l.type
      )) as categories,
      (select to_json(ticket)
        from (${selectTicket(...[now, earliestUnendedStart(now), dayEnd].map(instant))}) ticket) as ticket
    from v`;
}

export async function loadHome(ctx, {sessionId, now}) {
  const [[{viewerId, banners, categories, ticket}], upcoming] =
    await Promise.all([
      selectForViewer(ctx, sessionId, bind => selectHome(bind, now)),
      listEvents(ctx, {sessionId, now, query: {}}),
    ]);
  return {
    banners,
    categories: EVENT_TYPES.map(type => ({
      type,
      count: 0,
      tonightCount: 0,
      ...categories.find(category => category.type === type),
    })),
    tonightCount: categories.reduce((sum, one) => sum + one.tonightCount, 0),
    events: upcoming.items.slice(0, UPCOMING_EVENTS),
    nextTicket: ticket && {
      applicationId: ticket.applicationId,
      checkedInAt: ticket.checkedInAt && new Date(ticket.checkedInAt),
      event: await loadEvent(
        ctx,
        {viewer: {id: viewerId}, now},
        ticket.eventId,
      ),
    },
  };
}
