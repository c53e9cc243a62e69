import {handOverUrl} from '../../rules/inAppBrowsers.js';
import {loadBusiness} from '../businesses/business.js';
import {businessUrl, eventUrl, originOf} from './addresses.js';
import {describeEvent, describeRefunds} from './facts.js';
import {openEventsOf, publishedEvent} from './published.js';

const MAX_OTHER_DATES = 6;
const MAX_SCHEDULE = 30;

// From a chat app's own browser the button leaves for the system's, where Google allows sign-in.
const intoApp = (request, path) =>
  handOverUrl(
    request.headers['user-agent'],
    `${originOf(request)}/app/${path}`,
  ) ?? `/app/${path}`;

function appPathOf({id, businessId, state}) {
  if (state === 'open' || state === 'waiting_list') {
    return `events/${id}/apply`;
  }
  return state === 'event_full' ? `events/${id}` : `businesses/${businessId}`;
}

// Chat apps keep a picture by its address, so the address changes with the picture.
const imageOf = (url, {photoId, type}) =>
  `${url}/cover.jpg?v=${photoId ?? type}`;

/** What an event's cover is drawn from. */
export const coverOfEvent = ({type, businessId, photoIds}) => ({
  type,
  businessId,
  photoId: photoIds[0],
});

/** A business borrows the cover of its next event. */
export const coverOfBusiness = ({id}, [next]) =>
  next ? coverOfEvent(next) : {type: 'solo_party', businessId: id};

export async function eventPage(ctx, request, words) {
  const now = ctx.clock.now();
  const event = await publishedEvent(ctx, request.params.id, now);
  const [business, schedule] = await Promise.all([
    loadBusiness(ctx, event.businessId),
    openEventsOf(ctx, event.businessId, {now, limit: MAX_OTHER_DATES + 1}),
  ]);
  const shown = describeEvent(event, words, now);
  const url = eventUrl(originOf(request), event.id);
  const {notice, action} = words.states[shown.state];
  return {
    event,
    business,
    shown,
    notice,
    refunds: describeRefunds(event, words, now),
    otherDates: schedule
      .filter(({id}) => id !== event.id)
      .slice(0, MAX_OTHER_DATES)
      .map(other => describeEvent(other, words, now)),
    preview: {
      url,
      title: event.title,
      text: [notice, shown.when, event.venueArea, shown.price]
        .filter(Boolean)
        .join(' · '),
      image: imageOf(url, coverOfEvent(event)),
    },
    capsule: {
      title: shown.seats ? shown.lowestPrice : business.name,
      action,
      href: intoApp(request, appPathOf(shown)),
    },
  };
}

export async function businessPage(ctx, request, words) {
  const now = ctx.clock.now();
  const business = await loadBusiness(ctx, request.params.id);
  const schedule = await openEventsOf(ctx, business.id, {
    now,
    limit: MAX_SCHEDULE + 1,
  });
  const url = businessUrl(originOf(request), business.id);
  const cover = coverOfBusiness(business, schedule);
  return {
    business,
    cover,
    events: schedule
      .slice(0, MAX_SCHEDULE)
      .map(event => describeEvent(event, words, now)),
    hasMore: schedule.length > MAX_SCHEDULE,
    preview: {
      url,
      title: business.name,
      text: business.description || words.schedule.title,
      image: imageOf(url, cover),
    },
    capsule: {
      title: business.name,
      action: words.openInApp,
      href: intoApp(request, `businesses/${business.id}`),
    },
  };
}
