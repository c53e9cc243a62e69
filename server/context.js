import {createTokens} from './auth/tokens.js';
import {queryBuilder} from './db/database.js';
import {queuedPools} from './db/queuedPools.js';
import {createTransactions} from './db/transactions.js';
import {createListings} from './events/listings/listings.js';
import {createLive} from './live/live.js';
import {createPacer} from './live/pace.js';
import {createSweeps} from './sweeps.js';

/** The same calls as `live`, held in `pending` until the transaction commits. */
const heldBack = (live, pending) =>
  Object.fromEntries(
    Object.keys(live).map(method => [
      method,
      (...args) => void pending.push([method, ...args]),
    ]),
  );

function databaseOn(pool, ctx) {
  const outerDb = queryBuilder(pool);
  const inTransaction = createTransactions(outerDb);

  /**
   * `work` may run again after a rollback, so it changes nothing but through `tx`.
   * `tx.beforeCommit(step)` is for a step that locks a row which many others want.
   */
  async function transaction(work, options) {
    let pending;
    const result = await inTransaction(async db => {
      pending = [];
      const lastSteps = [];
      const tx = {
        ...ctx,
        db,
        pool: null,
        live: heldBack(ctx.live, pending),
        transaction: innerWork => innerWork(tx),
        beforeCommit: step => lastSteps.push(step),
      };
      const answer = await work(tx);
      for (const step of lastSteps) {
        await step();
      }
      return answer;
    }, options);
    ctx.pacer.send(pending);
    return result;
  }

  return {db: outerDb, pool, transaction};
}

/**
 * All that a decision may use. A transaction's context has no `pool`, which would bypass
 * it. `atDoor` is the same context, first in line for the database.
 */
export function createContext({
  io,
  log,
  pool,
  clock,
  gateway,
  googleKeys,
  settings,
}) {
  const {ordinary, ahead} = queuedPools(pool);
  const ctx = {
    clock,
    gateway,
    googleKeys,
    settings,
    log,
    tokens: createTokens(settings.tokenSecret),
    live: createLive(io),
  };
  ctx.pacer = createPacer(ctx.live, log);
  Object.assign(ctx, databaseOn(ordinary, ctx));
  ctx.listings = createListings(ctx);
  ctx.sweeps = createSweeps(ctx);
  ctx.atDoor = {...ctx, ...databaseOn(ahead, ctx)};
  return ctx;
}
