import {createTokens} from './auth/tokens.js';
import {queryBuilder} from './db/database.js';
import {createListings} from './events/listings/listings.js';
import {createLive} from './live/live.js';
import {createSweeps} from './sweeps.js';

/** The same calls as `live`, held in `pending` until the transaction commits. */
const heldBack = (live, pending) =>
  Object.fromEntries(
    Object.entries(live).map(([name, send]) => [
      name,
      (...args) => void pending.push(() => send(...args)),
    ]),
  );

/**
 * All that a decision may use. `pool` is for named prepared statements on hot
 * reads; a transaction's context has none, because it would bypass the transaction.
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
  const ctx = {
    db: queryBuilder(pool),
    pool,
    clock,
    gateway,
    googleKeys,
    settings,
    log,
    tokens: createTokens(settings.tokenSecret),
    live: createLive(io),
    async transaction(work) {
      const pending = [];
      const result = await ctx.db.transaction().execute(db => {
        const tx = {
          ...ctx,
          db,
          pool: null,
          live: heldBack(ctx.live, pending),
          transaction: innerWork => innerWork(tx),
        };
        return work(tx);
      });
      pending.forEach(send => send());
      return result;
    },
  };
  ctx.listings = createListings(ctx.db);
  ctx.sweeps = createSweeps(ctx);
  return ctx;
}
