import {ANY_STAFF, OWN_STAFF} from '../testkit/access.js';
import {eventBody, hoursAfter} from '../testkit/client.js';

export default async function publishingAccess({server, owner}) {
  const event = await server.event(owner);
  const draft = await server.event(owner, {status: 'draft'});
  const own = (method, tail, body) => ({
    [`${method} /host/events/:id${tail}`]: {
      path: `/host/events/${(method === 'DELETE' ? draft : event).id}${tail}`,
      body,
      expect: OWN_STAFF,
    },
  });
  return {
    'GET /host/venues': {expect: ANY_STAFF},
    'POST /host/events': {
      body: eventBody({startsAt: hoursAfter(await server.now(), 100)}),
      expect: ANY_STAFF,
    },
    ...own('PATCH', '', {title: '남의 이벤트'}),
    ...own('GET', '/copies'),
    ...own('POST', '/copies', {days: ['2100-01-01'], status: 'draft'}),
    'POST /host/copies': {
      body: {eventIds: [event.id], weeks: 1, status: 'draft'},
      expect: OWN_STAFF,
    },
    ...own('DELETE', ''),
    ...own('GET', '/cancel-preview'),
    ...own('POST', '/cancel', {reason: '남의 이벤트'}),
  };
}
