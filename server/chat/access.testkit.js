import {OWNER_ONLY, SIGNED_IN} from '../testkit/access.js';

export default async ({server, owner}) => {
  const event = await server.event(owner);
  const room = `/chats/${event.id}`;
  return {
    'GET /chats': {expect: SIGNED_IN},
    'GET /chats/unread': {expect: SIGNED_IN},
    'GET /chats/:id': {path: room, expect: OWNER_ONLY, door: 200},
    'GET /chats/:id/messages': {
      path: `${room}/messages`,
      expect: OWNER_ONLY,
      door: 200,
    },
    'GET /chats/:id/members': {
      path: `${room}/members`,
      expect: OWNER_ONLY,
      door: 200,
    },
    'POST /chats/:id/read': {
      path: `${room}/read`,
      body: {seq: 1},
      expect: OWNER_ONLY,
      door: 200,
    },
  };
};
