import {MESSAGE_BURST, messageText} from '../../rules/chat.js';
import {id, integer, shape, text} from '../../rules/fields.js';
import {createLimiters} from '../http/limits.js';
import {cursorField, idParams, pageQuery, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {listMessages, markRoomRead, seqField} from './history.js';
import {listMembers, memberSchema} from './members.js';
import {messageSchema} from './message.js';
import {listRooms, loadRoom, roomSchema} from './rooms.js';
import {sendMessage} from './send.js';
import {listUnreadRooms, unreadRoomsSchema} from './unread.js';

export default function chatRoutes(app) {
  const limiter = createLimiters(app.ctx.settings, app.redis);
  const countMessage = limiter('message', MESSAGE_BURST);

  app.get('/chats', {
    schema: {
      summary: 'My chats, most recently active first',
      querystring: pageQuery,
      response: {200: pageSchema(roomSchema)},
    },
    handler: read(listRooms),
  });

  app.get('/chats/unread', {
    schema: {
      summary: 'My chats that hold unread messages, up to 100',
      response: {200: unreadRoomsSchema},
    },
    handler: read(listUnreadRooms),
  });

  app.get('/chats/:id', {
    schema: {
      summary: 'One chat, by the id of its event',
      params: idParams,
      response: {200: roomSchema},
    },
    handler: read((ctx, call) => loadRoom(ctx, call, call.params.id)),
  });

  app.get('/chats/:id/messages', {
    schema: {
      summary: 'Messages, newest first',
      params: idParams,
      querystring: shape({}, {cursor: cursorField, after: seqField}),
      response: {
        200: pageSchema(messageSchema, {lastSeq: integer, revision: integer}),
      },
    },
    handler: read(listMessages),
  });

  app.get('/chats/:id/members', {
    schema: {
      summary: 'The members of a chat',
      params: idParams,
      querystring: pageQuery,
      response: {200: pageSchema(memberSchema)},
    },
    handler: read(listMembers),
  });

  app.post('/chats/:id/read', {
    schema: {
      summary: 'Mark a chat as read up to a message',
      params: idParams,
      body: shape({seq: seqField}),
      response: {200: shape({})},
    },
    handler: write(markRoomRead),
  });

  // Delivery goes to people, not to rooms, so joining only answers whether one may.
  app.onSocketEvent('room:join', shape({roomId: id}), async (ctx, call) => ({
    room: await loadRoom(ctx, call, call.body.roomId),
  }));

  app.onSocketEvent(
    'message:send',
    shape({roomId: id, text: messageText, clientId: text(1, 100)}),
    async (ctx, call) => {
      await countMessage(call.viewer.id);
      return sendMessage(ctx, call);
    },
  );
}
