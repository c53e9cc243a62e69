// An app answers most live events by fetching, so a crowd told at once would come at once.

// Of each kind. More than an ordinary party's change sends.
const SENT_AT_ONCE = 150;
const SENT_PER_TICK = 10;
const TICK_MS = 10;
export const TURN_MS = 8;

function onePerPerson(call) {
  const [method, audience, ...event] = call;
  return method === 'toUsers' && audience.length > SENT_AT_ONCE
    ? audience.map(userId => [method, [userId], ...event])
    : [call];
}

/**
 * `send(calls)` makes one transaction's calls of `live`, each `[method, ...arguments]`.
 * A kind that is numerous follows little by little. The others, such as a disconnection or
 * the staff's news of a cancellation, do not wait behind it.
 */
export function createPacer(live, log) {
  const backlogs = new Set();

  function make([method, ...args]) {
    try {
      live[method](...args);
    } catch (err) {
      log.error({err}, 'live event lost');
    }
  }

  function trickle(backlog) {
    backlogs.add(backlog);
    const timer = setInterval(() => {
      backlog.splice(0, SENT_PER_TICK).forEach(make);
      if (backlog.length === 0) {
        clearInterval(timer);
        backlogs.delete(backlog);
      }
    }, TICK_MS);
  }

  return {
    send(calls) {
      const counts = {};
      const backlog = [];
      for (const call of calls.flatMap(onePerPerson)) {
        const [method, , eventName] = call;
        const kind = `${method} ${eventName}`;
        counts[kind] = (counts[kind] ?? 0) + 1;
        if (counts[kind] > SENT_AT_ONCE) {
          backlog.push(call);
        } else {
          make(call);
        }
      }
      if (backlog.length > 0) {
        trickle(backlog);
      }
    },
    flush: () => backlogs.forEach(backlog => backlog.splice(0).forEach(make)),
  };
}

/** Gives each of this server's sockets its own time to catch up, as `afterMs`. Staff go first. */
export function handOutTurns(io, name) {
  let guestCount = 0;
  for (const socket of io.sockets.sockets.values()) {
    const afterMs = socket.data.isStaff ? 0 : TURN_MS * guestCount++;
    socket.emit(name, {afterMs});
  }
}
