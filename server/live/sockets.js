import {Server} from 'socket.io';
import {loadViewer} from '../auth/viewer.js';
import {asRefusal} from '../http/errors.js';
import {compileCheck} from '../http/validation.js';
import {roomsOf} from './live.js';

const MAX_MESSAGE_BYTES = 16 * 1024;

export const createSocketServer = httpServer =>
  new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });

/** Signs sockets in, and gives the app `onSocketEvent(name, schema, handle)`. */
export function serveSockets(app, io, ctx) {
  const events = new Map();
  app.decorate('socketEvents', events);
  // `handle(ctx, {viewer, now, body})` returns the fields to acknowledge with.
  app.decorate('onSocketEvent', (name, schema, handle) =>
    events.set(name, {schema, check: compileCheck(schema), handle}),
  );

  async function answer(socket, {check, handle}, payload) {
    try {
      const viewer = await loadViewer(ctx, socket.data.sessionId);
      const call = {viewer, now: ctx.clock.now(), body: check(payload)};
      return {ok: true, ...(await handle(ctx, call))};
    } catch (error) {
      return {ok: false, ...asRefusal(error, ctx.log).body};
    }
  }

  io.use(async (socket, next) => {
    try {
      const sessionId = ctx.tokens.sessionOf(socket.handshake.auth.token);
      socket.data = {
        sessionId,
        rooms: roomsOf(await loadViewer(ctx, sessionId)),
      };
      next();
    } catch (error) {
      const {body} = asRefusal(error, ctx.log);
      next(Object.assign(new Error(body.code), {data: body}));
    }
  });

  io.on('connection', socket => {
    socket.join(socket.data.rooms);
    // One at a time, so that a person's messages keep the order they were sent in.
    let lastTurn = Promise.resolve();
    socket.onAny((name, ...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
      lastTurn = lastTurn.then(async () => {
        const reply = events.has(name)
          ? await answer(socket, events.get(name), args[0])
          : {ok: false, code: 'not_found', message: 'No such event.'};
        acknowledge?.(reply);
      });
    });
  });

  app.addHook('preClose', async () => {
    io.engine.close();
  });
}
