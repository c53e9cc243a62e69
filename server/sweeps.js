import {isLockTimeout} from './db/outage.js';

/** Runs every step, and only then reports those that failed. */
async function runAll(steps) {
  const failures = [];
  for (const step of steps) {
    await step().catch(error => failures.push(error));
  }
  if (failures.length > 0) {
    throw new AggregateError(failures, 'A sweep failed');
  }
}

/**
 * For a sweep: `work(tx, item)` in a transaction for each item, so that none holds up the
 * rest. A locked one is left for the next run.
 */
export const sweepEach = (ctx, items, work) =>
  runAll(
    items.map(
      item => () =>
        ctx
          .transaction(tx => work(tx, item), {waitMs: 0})
          .catch(error => isLockTimeout(error) || Promise.reject(error)),
    ),
  );

/**
 * Work that falls due with time. A sweep is `(ctx, now) => Promise`, finishes all
 * that is due, and must be safe on every server at once.
 */
export function createSweeps(ctx) {
  const entries = [];
  let timer;

  async function runOne(entry) {
    await entry.sweep(ctx, ctx.clock.now());
    entry.cleanRunAtMs = performance.now();
  }

  // Side by side, so that a slow processor does not delay the deadlines.
  function runIdleOnes() {
    for (const entry of entries) {
      entry.running ??= runOne(entry)
        .catch(err => ctx.log.error({err}, 'sweep failed'))
        .finally(() => (entry.running = null));
    }
  }

  return {
    add: (...sweeps) =>
      entries.push(
        ...sweeps.map(sweep => ({sweep, cleanRunAtMs: performance.now()})),
      ),
    run: () => runAll(entries.map(entry => () => runOne(entry))),
    msSinceCleanRun: () =>
      performance.now() - Math.min(...entries.map(entry => entry.cleanRunAtMs)),
    start(intervalMs) {
      timer = setInterval(runIdleOnes, intervalMs);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(entries.map(entry => entry.running));
    },
  };
}
