import {ANY_STAFF, OWN_STAFF} from '../testkit/access.js';

export default ({event, ticket}) => ({
  'POST /checkins': {
    body: {eventId: event.id, qr: ticket.qr},
    expect: OWN_STAFF,
    door: 422,
  },
  'DELETE /checkins/:id': {
    path: `/checkins/${ticket.id}`,
    expect: OWN_STAFF,
    door: 409,
  },
  'GET /host/doors': {expect: ANY_STAFF, door: 200},
  'GET /host/events/:id/door': {
    path: `/host/events/${event.id}/door`,
    expect: OWN_STAFF,
    door: 200,
  },
  'GET /host/events/:id/door/applicants': {
    path: `/host/events/${event.id}/door/applicants`,
    expect: OWN_STAFF,
    door: 200,
  },
  'POST /host/applications/:id/admit': {
    path: `/host/applications/${ticket.id}/admit`,
    expect: OWN_STAFF,
    door: 422,
  },
  'GET /host/events/:id/scans': {
    path: `/host/events/${event.id}/scans`,
    expect: OWN_STAFF,
    door: 200,
  },
  'POST /host/events/:id/scans': {
    path: `/host/events/${event.id}/scans`,
    body: {scans: []},
    expect: OWN_STAFF,
    door: 200,
  },
});
