import {ANY_STAFF, OWN_STAFF} from '../testkit/access.js';

export default ({event, ticket}) => ({
  'POST /checkins': {
    body: {eventId: event.id, qr: ticket.qr},
    expect: OWN_STAFF,
  },
  'DELETE /checkins/:id': {path: `/checkins/${ticket.id}`, expect: OWN_STAFF},
  'GET /host/doors': {expect: ANY_STAFF},
  'GET /host/events/:id/door': {
    path: `/host/events/${event.id}/door`,
    expect: OWN_STAFF,
  },
  'GET /host/events/:id/scans': {
    path: `/host/events/${event.id}/scans`,
    expect: OWN_STAFF,
  },
  'POST /host/events/:id/scans': {
    path: `/host/events/${event.id}/scans`,
    body: {scans: []},
    expect: OWN_STAFF,
  },
});
