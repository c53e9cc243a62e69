import {Server} from 'socket.io';
import {isStaff} from '../../rules/staff.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {loadViewer} from '../auth/viewer.js';
import {asRefusal, notFound, refuse} from '../http/errors.js';
import {RATE_LIMITS, requireHeadroom} from '../http/limits.js';
import {compileCheck} from '../http/validation.js';
import {limitArrivals} from './arrivals.js';
import {roomsOf, userRoom} from './live.js';
import {handOutTurns} from './pace.js';

const MAX_MESSAGE_BYTES = 16 * 1024;
const SIGN_IN_WITHIN_MS = 10_000;
// Several door phones may share one account.
const MAX_SOCKETS_PER_USER = 100;

export const createSocketServer = httpServer =>
  new Server(httpServer, {
    serveClient: false,
    connectTimeout: SIGN_IN_WITHIN_MS,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });

/** Signs sockets in, and gives the app `onSocketEvent(name, schema, handle)`. */
export function serveSockets(app, io, ctx, limiter) {
  const countEvent = limiter('socket', RATE_LIMITS.socket);
  const stopWaiting = limitArrivals(io, ctx.settings, limiter);
  const events = new Map();
  app.decorate('io', io);
  app.decorate('socketEvents', events);
  // `handle(ctx, {viewer, now, body})` returns the fields to acknowledge with.
  app.decorate('onSocketEvent', (name, schema, handle) =>
    events.set(name, {schema, check: compileCheck(schema), handle}),
  );

  const refusalOf = error => ({ok: false, ...asRefusal(error, ctx.log).body});

  async function admit(userId) {
    requireHeadroom(ctx);
    await countEvent(userId);
  }

  function requireRoomFor(userId) {
    const max = Math.ceil(MAX_SOCKETS_PER_USER * ctx.settings.rateLimitFactor);
    if (io.sockets.adapter.rooms.get(userRoom(userId))?.size >= max) {
      refuse(429, 'rate_limited', `An account may have ${max} connections.`);
    }
  }

  async function answer(socket, name, payload) {
    const {check, handle} = events.get(name) ?? notFound('event');
    const viewer = await loadViewer(ctx, socket.data.sessionId);
    const call = {viewer, now: ctx.clock.now(), body: check(payload)};
    return {ok: true, ...(await handle(ctx, call))};
  }

  io.use(async (socket, next) => {
    try {
      const {userId, sessionId} =
        ctx.tokens.bearerOf(socket.handshake.auth.token) ?? refuseSignedOut();
      await admit(userId);
      const viewer = await loadViewer(ctx, sessionId);
      requireRoomFor(userId);
      socket.data = {
        userId,
        sessionId,
        rooms: roomsOf(viewer),
        isStaff: isStaff(viewer),
      };
      next();
    } catch (error) {
      const {body} = asRefusal(error, ctx.log);
      next(Object.assign(new Error(body.code), {data: body}));
    }
  });

  io.on('connection', socket => {
    stopWaiting(socket.conn);
    // A client may leave Socket.IO and keep the connection beneath, which no limit would count.
    socket.on('disconnect', () => socket.conn.close());
    socket.join(socket.data.rooms);
    // One at a time, so that a person's messages keep the order they were sent in.
    let lastTurn = Promise.resolve();
    socket.onAny((name, ...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
      // Counted on arrival, so that a flood cannot queue up work.
      const refusal = admit(socket.data.userId).catch(refusalOf);
      lastTurn = lastTurn.then(async () => {
        const reply =
          (await refusal) ??
          (await answer(socket, name, args[0]).catch(refusalOf));
        acknowledge?.(reply);
      });
    });
  });

  app.addHook('preClose', async () => {
    handOutTurns(io, 'stopping');
    io.engine.close();
  });
  // Apps on other servers stay connected, and so would never ask what they missed.
  app.addHook('onClose', async () => ctx.pacer.flush());
}
