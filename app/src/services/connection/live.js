import {io} from 'socket.io-client';
import config from '../../config';
import {createObservable} from '../../utils/observable';
import {probeServer} from './http';
import {freshAccessToken} from '../signIn/session';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;
const ACK_TIMEOUT_MS = 15_000;
const HANDSHAKE_WAIT_MS = 2000;

export const liveConnected = createObservable(false);

const listeners = new Set();
let connection = null;

/** Hears a server event, or 'connect', across reconnections. Returns the way to stop. */
export function onLive(name, callback) {
  const listener = {name, callback};
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function tell(name, payload) {
  [...listeners]
    .filter(listener => listener.name === name)
    .forEach(({callback}) => callback(payload));
}

/** Resolves the acknowledgement, or {ok: false, code}. Nothing is ever queued for later. */
export async function emitLive(name, payload) {
  const socket = connection?.socket;
  if (!socket?.connected) {
    hurryLive();
    return {ok: false, code: 'network'};
  }
  try {
    const answer = socket.timeout(ACK_TIMEOUT_MS).emitWithAck(name, payload);
    // A socket that has missed its heartbeat still reads as connected, and buffers.
    socket.sendBuffer = [];
    return await answer;
  } catch {
    return {ok: false, code: 'timeout'};
  }
}

// Socket.IO's own reconnection gives up after a refusal or a server-side disconnect, and cannot
// wait for a token, so one loop here covers every case.
function createConnection() {
  const socket = io(config.apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  let failures = 0;
  let timer = null;
  let refusedToken;
  let closed = false;
  let afterGap = false;
  let turnAtMs = 0;
  let resyncTimer;
  let endWait;
  const handshake = new Promise(resolve => (endWait = resolve));
  const waitTimer = setTimeout(noteGap, HANDSHAKE_WAIT_MS);

  // From here on, reads go ahead with nobody listening for changes.
  function noteGap() {
    clearTimeout(waitTimer);
    afterGap = true;
    endWait();
  }

  function retryLater() {
    noteGap();
    if (closed || timer) return;
    const delayMs = Math.min(
      FIRST_DELAY_MS * 2 ** failures++,
      LONGEST_DELAY_MS,
    );
    timer = setTimeout(
      connect,
      Math.max(delayMs * (0.5 + Math.random() / 2), turnAtMs - Date.now()),
    );
  }

  function startOver() {
    socket.disconnect();
    retryLater();
  }

  async function connect() {
    clearTimeout(timer);
    timer = null;
    turnAtMs = 0;
    try {
      socket.auth = {token: await freshAccessToken(refusedToken)};
      if (closed) return;
      const {engine} = socket.connect().io;
      // Closed before its handshake, Socket.IO would wait out a 20 s timeout.
      engine.once('close', startOver);
      engine.once('open', () => engine.off('close', startOver));
    } catch {
      retryLater();
    }
  }

  socket.onAny(tell);
  socket.on('connect', () => {
    clearTimeout(waitTimer);
    endWait();
    failures = 0;
    liveConnected.set(true);
    tell('connect', {afterGap});
  });
  // The servers lost touch with each other for a while, so events may have been missed.
  socket.on('resync', ({afterMs}) => {
    clearTimeout(resyncTimer);
    resyncTimer = setTimeout(tell, afterMs, 'connect', {afterGap: true});
  });
  // A crowd comes back in turns, so that the doors are not kept waiting.
  socket.on('stopping', ({afterMs}) => (turnAtMs = Date.now() + afterMs));
  socket.on('connect_error', () => {
    // An inactive socket was turned down by the server; an active one never reached it.
    if (!socket.active) refusedToken = socket.auth.token;
    startOver();
  });
  socket.on('disconnect', () => {
    liveConnected.set(false);
    if (!closed) probeServer();
    retryLater();
  });
  connect();

  return {
    socket,
    handshake,
    isWaitingTurn: () => Date.now() < turnAtMs,
    hurry: () => timer && connect(),
    close() {
      closed = true;
      noteGap();
      clearTimeout(timer);
      clearTimeout(resyncTimer);
      socket.disconnect();
    },
  };
}

export function stopLive() {
  connection?.close();
  connection = null;
}

export function startLive() {
  stopLive();
  connection = createConnection();
}

/** Resolves once the first handshake has succeeded, failed or taken too long. */
export const firstHandshake = () => connection?.handshake;

/** Whether a restarting server has asked this app to come back later. */
export const isWaitingTurn = () => connection?.isWaitingTurn();

/** Cuts a backoff short, when the network or the app has just come back. */
export const hurryLive = () => connection?.hurry();
