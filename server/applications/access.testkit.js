import {OWN_STAFF, OWNER_ONLY, SIGNED_IN} from '../testkit/access.js';

export default ({event, ticket}) => {
  const seatAlert = `/events/${event.id}/seat-alert`;
  return {
    'POST /applications': {
      body: {eventId: event.id, conditionsAccepted: true},
      expect: SIGNED_IN,
      door: 409,
    },
    'GET /applications': {expect: SIGNED_IN},
    'GET /applications/:id': {
      path: `/applications/${ticket.id}`,
      expect: OWNER_ONLY,
    },
    'POST /applications/:id/cancel': {
      path: `/applications/${ticket.id}/cancel`,
      expect: OWNER_ONLY,
    },
    'GET /events/:id/line': {
      path: `/events/${event.id}/line`,
      expect: SIGNED_IN,
    },
    'GET /events/:id/seat-alert': {path: seatAlert, expect: SIGNED_IN},
    'PUT /events/:id/seat-alert': {path: seatAlert, expect: [401, 409, 409]},
    'DELETE /events/:id/seat-alert': {path: seatAlert, expect: SIGNED_IN},
    'POST /host/applications/:id/approve': {
      path: `/host/applications/${ticket.id}/approve`,
      expect: OWN_STAFF,
    },
    'POST /host/applications/:id/reject': {
      path: `/host/applications/${ticket.id}/reject`,
      expect: OWN_STAFF,
    },
    'POST /host/events/:id/decisions': {
      path: `/host/events/${event.id}/decisions`,
      body: {decision: 'reject', applicationIds: [ticket.id]},
      expect: OWN_STAFF,
    },
    'POST /host/events/:id/decline-rest': {
      path: `/host/events/${event.id}/decline-rest`,
      expect: OWN_STAFF,
    },
  };
};
