// An app answers most live events by fetching, so a crowd told at once would come at once.
import {setTimeout as sleep} from 'node:timers/promises';
import {inBatches} from '../db/batches.js';

// More than an ordinary party's change sends.
const SENT_AT_ONCE = 300;
const SENT_PER_TICK = 10;
const TICK_MS = 10;
export const TURN_MS = 8;

/** Runs the first of `sends` now, and the rest of a very large event's little by little. */
export async function sendPaced(sends) {
  sends.slice(0, SENT_AT_ONCE).forEach(send => send());
  for (const some of inBatches(sends.slice(SENT_AT_ONCE), SENT_PER_TICK)) {
    await sleep(TICK_MS, null, {ref: false});
    some.forEach(send => send());
  }
}

/** Gives each of this server's sockets its own time to catch up, as `afterMs`. Staff go first. */
export function handOutTurns(io, name) {
  let guestCount = 0;
  for (const socket of io.sockets.sockets.values()) {
    const afterMs = socket.data.isStaff ? 0 : TURN_MS * guestCount++;
    socket.emit(name, {afterMs});
  }
}
