import {refuseBusy} from '../http/limits.js';

const TICK_MS = 100;
const LATE_MS = 500;
const LATE_TICKS_IN_A_ROW = 3;

/**
 * Refuses requests for as long as the event loop keeps falling behind. One long pause is
 * not overload, though @fastify/under-pressure takes start-up itself for it.
 */
export function shedOverload(app) {
  let lateTicks = 0;
  let lastTickMs = performance.now();
  const timer = setInterval(() => {
    const nowMs = performance.now();
    lateTicks = nowMs - lastTickMs > TICK_MS + LATE_MS ? lateTicks + 1 : 0;
    lastTickMs = nowMs;
  }, TICK_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
  app.addHook('onListen', async () => {
    lateTicks = 0;
  });
  app.addHook('onRequest', (request, reply, done) =>
    lateTicks >= LATE_TICKS_IN_A_ROW ? refuseBusy() : done(),
  );
}
