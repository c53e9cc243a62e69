import {ANY_STAFF, OWN_STAFF} from '../testkit/access.js';

export default async function hostAccess({server, owner}) {
  const event = await server.event(owner);
  const own = (method, tail, body) => ({
    [`${method} /host/events/:id${tail}`]: {
      path: `/host/events/${event.id}${tail}`,
      body,
      expect: OWN_STAFF,
    },
  });
  return {
    'GET /host/desk': {expect: ANY_STAFF},
    'GET /host/events': {expect: ANY_STAFF},
    ...own('GET', ''),
    ...own('GET', '/applications'),
    ...own('GET', '/takings'),
    ...own('GET', '/guests.csv'),
    ...own('GET', '/takings.csv'),
  };
}
