// People who behave as the app does: they resend with the same key until they get a final answer.
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {io} from 'socket.io-client';
import {newKey, sendApplication} from '../server/applications/money.testkit.js';
import {allOf} from '../server/chat/chat.testkit.js';
import {caller, eventBody, hoursAfter} from '../server/testkit/client.js';

const PAUSE_MS = 50;
const GIVE_UP_MS = 60_000;
const ACK_TIMEOUT_MS = 2000;
export const FEE_KRW = 30_000;
export const SEATS = 3;

/** Calls `attempt(tryCount)` until it gives something. */
async function persist(what, attempt) {
  const giveUpAtMs = performance.now() + GIVE_UP_MS;
  for (let tries = 0; performance.now() < giveUpAtMs; tries++) {
    const result = await attempt(tries);
    if (result) {
      return result;
    }
    await sleep(PAUSE_MS);
  }
  throw new Error(`No final answer to ${what}`);
}

/** A person whose calls go to the servers in turn. `tally` counts every status seen. */
export function patientCaller(urls, {accessToken}, tally) {
  let turn = 0;
  function send(method, path, body) {
    const key = newKey();
    return persist(`${method} ${path}`, async () => {
      const reply = await caller(urls[turn++ % urls.length], accessToken)
        .send(method, path, body, key)
        .catch(() => ({status: 'cut off'}));
      tally[reply.status] = (tally[reply.status] ?? 0) + 1;
      return reply.status < 500 && reply;
    });
  }
  const succeed = method => async (path, body) => {
    const reply = await send(method, path, body);
    if (reply.status !== 200) {
      throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  };
  return {send, get: succeed('GET'), post: succeed('POST')};
}

/** Its doors are open, and cancelling refunds half. */
export const publishEvent = (host, changes) =>
  host.post(
    '/host/events',
    eventBody({
      startsAt: hoursAfter(new Date(), 1),
      capacity: SEATS,
      feeKrw: FEE_KRW,
      refundRules: [{hoursBeforeStart: 0, percent: 50}],
      ...changes,
    }),
  );

// What follows an approval. Each gives what the server has acknowledged.
const ENDINGS = [
  async ({host, event, id}) => {
    await host.post('/checkins', {eventId: event.id, applicationId: id});
    return {isCheckedIn: true};
  },
  async ({host, payment}) => {
    await host.post(`/payments/${payment.id}/refund`, {amountKrw: 1000});
    return {refundedKrw: 1000};
  },
  async ({guest, id}) => {
    await guest.post(`/applications/${id}/cancel`, {});
    return {status: 'refunded', refundedKrw: FEE_KRW / 2};
  },
];

/** One guest from applying to the end. Gives what the database must show, or null if too late. */
export async function attend({host, guest, event}, number) {
  await guest.get('/events');
  const applied = await sendApplication(guest, event);
  if (applied.body.code === 'event_full') {
    return null;
  }
  const {id} = applied.body;
  const acknowledged = {
    id,
    status: 'pending_payment',
    chargedKrw: 0,
    refundedKrw: 0,
    isCheckedIn: false,
  };
  const paid = await guest.send('POST', '/payments', {
    applicationId: id,
    methodToken: number % 4 ? 'sandbox-ok' : 'sandbox-lost-reply',
  });
  if (paid.body.code === 'event_full') {
    return acknowledged;
  }
  acknowledged.chargedKrw = paid.body.amountKrw;
  const approval = await host.send(
    'POST',
    `/host/applications/${id}/approve`,
    {},
  );
  if (approval.body.code === 'event_full') {
    await host.post(`/host/applications/${id}/reject`, {});
    return {...acknowledged, status: 'refunded', refundedKrw: FEE_KRW};
  }
  const ending = ENDINGS[number % ENDINGS.length];
  return {
    ...acknowledged,
    status: 'approved',
    ...(await ending({host, guest, event, id, payment: paid.body})),
  };
}

/** A chat member on one server, who catches up on connecting, on `resync` and on a gap. */
export function joinChat(url, {accessToken}, http, roomId) {
  const socket = io(url, {
    auth: {token: accessToken},
    transports: ['websocket'],
    reconnectionDelay: PAUSE_MS,
    reconnectionDelayMax: 4 * PAUSE_MS,
  });
  const shown = [];
  const heardLive = new Set();
  let lastTurn = Promise.resolve();
  const lastSeq = () => shown.at(-1)?.seq ?? 0;
  const inTurn =
    work =>
    (...args) =>
      (lastTurn = lastTurn.then(() => work(...args)));
  async function catchUp() {
    const missed = await allOf(http, `/chats/${roomId}/messages`, {
      after: lastSeq(),
    });
    shown.push(...missed.reverse());
  }
  async function receive(message) {
    heardLive.add(message.clientId);
    if (message.seq === lastSeq() + 1) {
      shown.push(message);
    } else if (message.seq > lastSeq()) {
      await catchUp();
    }
  }
  socket.on('connect', inTurn(catchUp));
  socket.on('resync', inTurn(catchUp));
  socket.on('message:new', inTurn(receive));
  // Socket.IO does not try again after a refused handshake.
  socket.on(
    'connect_error',
    () => socket.active || setTimeout(() => socket.connect(), PAUSE_MS),
  );

  async function say() {
    const clientId = randomUUID();
    await persist('message:send', async () => {
      const reply =
        socket.connected &&
        (await socket
          .timeout(ACK_TIMEOUT_MS)
          .emitWithAck('message:send', {roomId, clientId, text: '안녕하세요'})
          .catch(() => null));
      return reply?.ok;
    });
    return clientId;
  }
  return {socket, shown, heardLive, say};
}
