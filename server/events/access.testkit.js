import {OWNER_ONLY, SIGNED_IN} from '../testkit/access.js';

export default async ({server, owner}) => {
  const draft = await server.event(owner, {status: 'draft'});
  return {
    'GET /events': {expect: SIGNED_IN},
    'GET /events/counts': {expect: SIGNED_IN},
    'GET /events/:id': {
      path: `/events/${draft.id}`,
      expect: OWNER_ONLY,
      door: 200,
    },
    'GET /businesses/:id/events': {
      path: `/businesses/${owner.business.id}/events`,
      expect: SIGNED_IN,
    },
  };
};
