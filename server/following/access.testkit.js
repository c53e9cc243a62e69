import {SIGNED_IN} from '../testkit/access.js';

export default async ({server, owner}) => {
  const {id} = await server.event(owner);
  const saved = {path: `/events/${id}/saved`, expect: SIGNED_IN};
  const follow = {
    path: `/businesses/${owner.business.id}/follow`,
    expect: SIGNED_IN,
  };
  return {
    'PUT /events/:id/saved': saved,
    'DELETE /events/:id/saved': saved,
    'PUT /businesses/:id/follow': follow,
    'DELETE /businesses/:id/follow': follow,
    'GET /follows': {expect: SIGNED_IN},
  };
};
