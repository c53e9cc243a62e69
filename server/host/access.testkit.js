import {ANY_STAFF, OWN_STAFF} from '../testkit/access.js';

export default function hostAccess({event, ticket, holder}) {
  const own = (method, tail, more) => ({
    [`${method} /host/events/:id${tail}`]: {
      path: `/host/events/${event.id}${tail}`,
      expect: OWN_STAFF,
      ...more,
    },
  });
  const ofMarch = path => ({path: `${path}?month=2027-03`, expect: ANY_STAFF});
  const banPath = `/host/bans/${holder.id}`;
  return {
    'GET /host/desk': {expect: ANY_STAFF, door: 200},
    'GET /host/week': {expect: ANY_STAFF, door: 200},
    'GET /host/events': {expect: ANY_STAFF, door: 200},
    ...own('GET', '', {door: 200}),
    ...own('GET', '/applications'),
    ...own('POST', '/notice', {body: {text: '남의 이벤트'}}),
    ...own('GET', '/takings'),
    ...own('GET', '/guests.csv'),
    ...own('GET', '/applicants.csv'),
    ...own('GET', '/takings.csv'),
    'GET /host/queue': {expect: ANY_STAFF},
    'POST /host/applications/:id/remove': {
      path: `/host/applications/${ticket.id}/remove`,
      body: {reason: '남의 손님'},
      expect: OWN_STAFF,
    },
    'GET /host/bans': {expect: ANY_STAFF},
    'PUT /host/bans/:userId': {path: banPath, expect: OWN_STAFF},
    'DELETE /host/bans/:userId': {path: banPath, expect: ANY_STAFF},
    'GET /host/statement': ofMarch('/host/statement'),
    'GET /host/statement.csv': ofMarch('/host/statement.csv'),
  };
}
